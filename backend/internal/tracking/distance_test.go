package tracking

import (
	"math"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/geo"
)

var sessionStart = time.Date(2027, 3, 1, 9, 0, 0, 0, time.UTC)

// newRoute returns marked points five minutes apart along a meridian.
func newRoute(accuracyM float64, northOffsetsM ...float64) []api.RoutePoint {
	points := make([]api.RoutePoint, len(northOffsetsM))
	for index, northM := range northOffsetsM {
		at := sessionStart.Add(time.Duration(index) * 5 * time.Minute)
		points[index] = api.RoutePoint{At: at, Lat: geo.ConvertToLatitudeSpan(northM), Lng: 10, AccuracyM: accuracyM}
	}
	markOutliers(points)
	return points
}

func TestMeasureRoute(t *testing.T) {
	tests := map[string]struct {
		points                 []api.RoutePoint
		expectedM              float64
		expectedOutlierIndexes []int
	}{
		"no points":                      {nil, 0, nil},
		"one point":                      {newRoute(10, 0), 0, nil},
		"out and back":                   {newRoute(10, 0, 100, 200, 100, 0), 400, nil},
		"96 alternating fixes are drift": {newRoute(80, slices.Repeat([]float64{0, 60}, 48)...), 0, nil},
		"short steps accumulate":         {newRoute(5, 0, 15, 30, 45, 60), 60, nil},
		"396 km/h is reachable":          {newRoute(10, 0, 33_000, 0), 66_000, nil},
		"408 km/h is an outlier":         {newRoute(10, 0, 34_000, 500), 500, []int{1}},
		"two unrelated outliers":         {newRoute(10, 0, 500_000, -900_000, 500), 500, []int{1, 2}},
		"first point is an outlier":      {newRoute(10, 500_000, 0, 500), 500, []int{0}},
		"last point is an outlier":       {newRoute(10, 0, 500, 500_000), 500, []int{2}},
		"route continues after a jump":   {newRoute(10, 0, 500, 500_000, 500_500), 500_500, nil},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			var outlierIndexes []int
			for index, point := range test.points {
				if point.IsOutlier {
					outlierIndexes = append(outlierIndexes, index)
				}
			}
			assert.Equal(t, test.expectedOutlierIndexes, outlierIndexes)
			assert.InDelta(t, test.expectedM, measureRoute(test.points), 0.01)
		})
	}
}

func TestFixesWithinTheirAccuracyOfOnePositionAddNoDistance(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		accuracyM := rapid.Float64Range(1, 200).Draw(t, "accuracyM")
		offsetsM := rapid.SliceOf(rapid.Float64Range(-accuracyM*0.99, accuracyM*0.99)).Draw(t, "offsetsM")

		require.Zero(t, measureRoute(newRoute(accuracyM, offsetsM...)))
	})
}

func TestOneOutlierLeavesTheDistanceUnchanged(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		offsetsM := rapid.SliceOfN(rapid.Float64Range(-5000, 5000), 2, 50).Draw(t, "offsetsM")
		outlierIndex := rapid.IntRange(0, len(offsetsM)).Draw(t, "outlierIndex")
		withOutlier := slices.Insert(slices.Clone(offsetsM), outlierIndex, 1_000_000)

		differenceM := measureRoute(newRoute(10, withOutlier...)) - measureRoute(newRoute(10, offsetsM...))

		require.Less(t, math.Abs(differenceM), 0.01)
	})
}
