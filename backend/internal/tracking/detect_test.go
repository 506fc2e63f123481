package tracking

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/geo"
	"daymark/backend/internal/platform/page"
)

var stayStart = time.Date(2027, time.March, 1, 10, 0, 0, 0, time.UTC)

// buildFixes returns a point every interval from stayStart, each at its distance north of the equator.
func buildFixes(interval time.Duration, distancesM ...float64) []api.RoutePoint {
	points := make([]api.RoutePoint, len(distancesM))
	for index, distanceM := range distancesM {
		points[index] = api.RoutePoint{At: stayStart.Add(time.Duration(index) * interval), Lat: geo.ConvertToLatitudeSpan(distanceM)}
	}
	return points
}

func buildCustomerGeofence(distanceM, radiusM float64) geofence {
	return geofence{customerID: new(uuid.New()), centre: geo.Point{Lat: geo.ConvertToLatitudeSpan(distanceM)}, radiusM: radiusM}
}

func TestDetectVisitDurations(t *testing.T) {
	for name, testCase := range map[string]struct {
		points          []api.RoutePoint
		expectedMinutes []float64
	}{
		"one stray fix does not split a visit": {buildFixes(5*time.Minute, 0, 0, 0, 0, 0, 0, 350, 0, 0, 0, 0, 0, 0), []float64{60}},
		"two fixes outside split a visit":      {buildFixes(5*time.Minute, 0, 0, 350, 700, 0, 0), []float64{5, 5}},
		"a long trip is not a stray":           {buildFixes(time.Hour, 0, 20_000, 0), []float64{}},
		"under five minutes is no visit":       {buildFixes(299*time.Second, 0, 0, 900), []float64{}},
		"ten minutes elsewhere is a stop":      {buildFixes(5*time.Minute, 900, 910, 900, 2000, 2000), []float64{10}},
	} {
		t.Run(name, func(t *testing.T) {
			visits := detectVisits(testCase.points, []geofence{buildCustomerGeofence(0, 100)})
			require.Equal(t, testCase.expectedMinutes, page.Map(visits, func(visit db.Visit) float64 { return visit.DepartedAt.Sub(visit.ArrivedAt).Minutes() }))
		})
	}
}

func TestVisitBelongsToNearestOfOverlappingGeofences(t *testing.T) {
	geofences := []geofence{buildCustomerGeofence(0, 100), buildCustomerGeofence(60, 100)}
	visits := detectVisits(buildFixes(5*time.Minute, 10, 60, 60, 25, 60), geofences)
	require.Len(t, visits, 1)
	require.Equal(t, geofences[1].customerID, visits[0].CustomerID)
}

func TestJoinedVisitsKeepBothNotes(t *testing.T) {
	stored := []db.Visit{
		{ID: uuid.New(), ArrivedAt: stayStart, DepartedAt: stayStart.Add(10 * time.Minute), Note: new("First")},
		{ID: uuid.New(), ArrivedAt: stayStart.Add(30 * time.Minute), DepartedAt: stayStart.Add(time.Hour), Note: new("Second")},
	}
	merged := mergeVisits(stored, []db.Visit{{ArrivedAt: stayStart, DepartedAt: stayStart.Add(time.Hour)}}, stayStart.Add(time.Hour))
	require.Len(t, merged, 1)
	require.Equal(t, []any{stored[0].ID, "First\nSecond"}, []any{merged[0].ID, *merged[0].Note})
}
