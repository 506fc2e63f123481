package demo

import (
	"math"
	"time"

	"daymark/backend/internal/platform/geo"
)

const (
	// The app's sampling rule keeps a point per 100 m or per 5 minutes.
	pointSpacingM      = 110
	stationaryInterval = 5 * time.Minute
	blockLengthM       = 700
	// returnDuration is reserved for the drive back to the site.
	returnDuration = 45 * time.Minute
	// minJobDuration is the least time for one more drive and stop.
	minJobDuration = time.Hour
)

type trackPoint struct {
	At        time.Time `json:"at"`
	Lat       float64   `json:"lat"`
	Lng       float64   `json:"lng"`
	AccuracyM float64   `json:"accuracy_m"`
	Speed     float64   `json:"speed"`
}

// leg is one drive. The member stays at its destination until the next leg departs.
type leg struct {
	destination           place
	departedAt, arrivedAt time.Time
}

// route is built by moving a position through time.
type route struct {
	points []trackPoint
	legs   []leg

	random   random
	position geo.Point
	at       time.Time
}

// drawRoute returns a round trip from the duty's site, with long stops at customer places.
func drawRoute(duty duty) *route {
	site := duty.member.template.site
	random := newRandom("route", duty.member.name, duty.date.Format(time.DateOnly))
	r := &route{random: random, position: site.Point, at: duty.clockInAt}
	returnAt := duty.clockOutAt.Add(-returnDuration)

	r.stayUntil(r.at.Add(random.drawMinutes(10, 20)))
	for _, index := range random.Perm(len(customerPlaces)) {
		if returnAt.Sub(r.at) < minJobDuration {
			break
		}
		r.driveTo(customerPlaces[index])
		r.stayUntil(r.at.Add(min(random.drawMinutes(40, 95), returnAt.Sub(r.at))))
	}
	r.driveTo(site)
	r.stayUntil(duty.clockOutAt)
	return r
}

func (r *route) stayUntil(departure time.Time) {
	for departure.Sub(r.at) > stationaryInterval {
		r.at = r.at.Add(stationaryInterval)
		r.recordPoint(0)
	}
}

// driveTo alternates between east-west and north-south streets.
func (r *route) driveTo(destination place) {
	origin, departedAt := r.position, r.at
	blockCount := math.Ceil(geo.MeasureDistance(origin, destination.Point) / blockLengthM)
	for block := 1.0; block <= blockCount; block++ {
		junction := destination.Point
		if block < blockCount {
			junction = drawNearbyPoint(r.random, interpolatePoint(origin, destination.Point, block/blockCount), 140)
		}
		r.driveStraightTo(drawNearbyPoint(r.random, geo.Point{Lat: r.position.Lat, Lng: junction.Lng}, 45))
		r.driveStraightTo(junction)
	}
	r.legs = append(r.legs, leg{destination: destination, departedAt: departedAt, arrivedAt: r.at})
}

func (r *route) driveStraightTo(target geo.Point) {
	origin := r.position
	distanceM := geo.MeasureDistance(origin, target)
	pointCount := max(1, math.Floor(distanceM/pointSpacingM))
	speed := r.random.drawFloat(3.5, 8)
	for index := 1.0; index <= pointCount; index++ {
		r.position = interpolatePoint(origin, target, index/pointCount)
		r.at = r.at.Add(time.Duration(math.Ceil(distanceM/pointCount/speed)) * time.Second)
		r.recordPoint(speed)
	}
}

func (r *route) recordPoint(speed float64) {
	fix := drawNearbyPoint(r.random, r.position, 4)
	r.points = append(r.points, trackPoint{
		At: r.at, Lat: fix.Lat, Lng: fix.Lng, AccuracyM: math.Round(r.random.drawFloat(8, 22)), Speed: speed,
	})
}

func interpolatePoint(from, to geo.Point, fraction float64) geo.Point {
	return geo.Point{Lat: from.Lat + (to.Lat-from.Lat)*fraction, Lng: from.Lng + (to.Lng-from.Lng)*fraction}
}

// drawNearbyPoint moves centre by at most maxOffsetM along each axis, and rounds to six decimals.
func drawNearbyPoint(random random, centre geo.Point, maxOffsetM float64) geo.Point {
	span := geo.ConvertToLatitudeSpan(maxOffsetM)
	drawCoordinate := func(value float64) float64 { return math.Round((value+random.drawFloat(-span, span))*1e6) / 1e6 }
	return geo.Point{Lat: drawCoordinate(centre.Lat), Lng: drawCoordinate(centre.Lng)}
}
