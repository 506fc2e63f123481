package geo

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func TestMeasureDistance(t *testing.T) {
	tests := map[string]struct {
		a, b      Point
		expectedM float64
	}{
		"same point":              {Point{25.2, 55.3}, Point{25.2, 55.3}, 0},
		"along a meridian":        {Point{0, 10}, Point{0.018, 10}, 2001.5},
		"along the 60th parallel": {Point{60, 10}, Point{60, 10.018}, 1000.8},
		"across the antimeridian": {Point{0, 179.991}, Point{0, -179.991}, 2001.5},
		"antipodes":               {Point{10, 20}, Point{-10, -160}, 20_015_086.8},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.InDelta(t, test.expectedM, MeasureDistance(test.a, test.b), 0.5)
		})
	}
}

func TestConvertToLatitudeSpanInvertsMeasureDistance(t *testing.T) {
	assert.InDelta(t, 1100, MeasureDistance(Point{48, 2}, Point{48 + ConvertToLatitudeSpan(1100), 2}), 0.001)
}

func TestIsValid(t *testing.T) {
	assert.True(t, Point{-90, 180}.IsValid())
	assert.False(t, Point{91, 0}.IsValid())
	assert.False(t, Point{0, -180.1}.IsValid())
}

func TestIsWithinDistanceAgreesWithMeasureDistance(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		a := Point{rapid.Float64Range(-89, 89).Draw(t, "lat"), rapid.Float64Range(-179, 179).Draw(t, "lng")}
		b := Point{a.Lat + rapid.Float64Range(-0.01, 0.01).Draw(t, "latOffset"), a.Lng + rapid.Float64Range(-0.01, 0.01).Draw(t, "lngOffset")}
		distanceM := MeasureDistance(a, b)

		assert.True(t, IsWithinDistance(a, b, distanceM+0.01))
		assert.False(t, IsWithinDistance(a, b, distanceM-0.01))
	})
}
