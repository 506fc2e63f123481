// Package geo measures distances on the Earth's surface.
package geo

import "math"

const (
	earthRadiusM     = 6_371_000
	radiansPerDegree = math.Pi / 180
	metresPerDegree  = earthRadiusM * radiansPerDegree
)

// Point is a position in degrees.
type Point struct {
	Lat, Lng float64
}

// IsValid reports whether the latitude and longitude are in range.
func (p Point) IsValid() bool {
	return math.Abs(p.Lat) <= 90 && math.Abs(p.Lng) <= 180
}

// MeasureDistance returns the haversine distance between a and b in metres.
func MeasureDistance(a, b Point) float64 {
	sinLat := math.Sin((b.Lat - a.Lat) * radiansPerDegree / 2)
	sinLng := math.Sin((b.Lng - a.Lng) * radiansPerDegree / 2)
	haversine := sinLat*sinLat + math.Cos(a.Lat*radiansPerDegree)*math.Cos(b.Lat*radiansPerDegree)*sinLng*sinLng
	// Rounding can push the haversine of antipodes above 1, where Asin is NaN.
	return 2 * earthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}

// IsWithinDistance reports whether MeasureDistance(a, b) is at most distanceM. Most calls need no trigonometry.
func IsWithinDistance(a, b Point, distanceM float64) bool {
	northSouthM, maxEastWestM := math.Abs(b.Lat-a.Lat)*metresPerDegree, math.Abs(b.Lng-a.Lng)*metresPerDegree
	return northSouthM <= distanceM && (northSouthM+maxEastWestM <= distanceM || MeasureDistance(a, b) <= distanceM)
}

// ConvertToLatitudeSpan returns the degrees of latitude that distanceM covers along a meridian.
func ConvertToLatitudeSpan(distanceM float64) float64 {
	return distanceM / metresPerDegree
}
