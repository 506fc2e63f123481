package tracking

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/geo"
)

const (
	minVisitDuration = 5 * time.Minute
	minStopDuration  = 10 * time.Minute
	stopRadiusM      = 100
	// A single fix outside a geofence is a stray if it is within maxStrayDistanceM of the edge,
	// or if its neighbours are within maxStrayDuration of each other.
	maxStrayDistanceM = 1000
	maxStrayDuration  = 15 * time.Minute
)

// geofence is the circle around a site or a customer. It has neither id around an unnamed stop.
type geofence struct {
	siteID, customerID *uuid.UUID
	centre             geo.Point
	radiusM            float64
}

func (g geofence) contains(position geo.Point) bool {
	return geo.IsWithinDistance(g.centre, position, g.radiusM)
}

// findGeofence returns the smallest geofence that contains position, the nearest of equal ones, or nil.
func findGeofence(geofences []geofence, position geo.Point) *geofence {
	var best *geofence
	for index := range geofences {
		candidate := &geofences[index]
		if !candidate.contains(position) {
			continue
		}
		if best == nil || cmp.Or(
			cmp.Compare(candidate.radiusM, best.radiusM),
			cmp.Compare(geo.MeasureDistance(candidate.centre, position), geo.MeasureDistance(best.centre, position)),
		) < 0 {
			best = candidate
		}
	}
	return best
}

// fix is a point with the result of findGeofence.
type fix struct {
	geo.Point
	at       time.Time
	geofence *geofence
}

// detectVisits returns the visits and stops in one session's points, in time order and without ids.
// A visit that includes the last point is marked as ongoing.
func detectVisits(points []api.RoutePoint, geofences []geofence) []db.Visit {
	fixes := make([]fix, 0, len(points))
	for _, point := range points {
		if position := (geo.Point{Lat: point.Lat, Lng: point.Lng}); !point.IsOutlier {
			fixes = append(fixes, fix{Point: position, at: point.At, geofence: findGeofence(geofences, position)})
		}
	}
	var visits []db.Visit
	for len(fixes) > 0 {
		area, minDuration := geofence{centre: fixes[0].Point, radiusM: stopRadiusM}, minStopDuration
		if fixes[0].geofence != nil {
			area, minDuration = *fixes[0].geofence, minVisitDuration
		}
		stay := fixes[:countStayingFixes(fixes, area)]
		arrivedAt, departedAt := stay[0].at, stay[len(stay)-1].at
		if departedAt.Sub(arrivedAt) < minDuration {
			fixes = fixes[1:]
			continue
		}
		// Where geofences overlap, the member may have entered through a neighbour's.
		position := computeMedianPosition(stay)
		area = *cmp.Or(findGeofence(geofences, position), &area)
		fixes = fixes[len(stay):]
		visits = append(visits, db.Visit{
			SiteID: area.siteID, CustomerID: area.customerID, Lat: &position.Lat, Lng: &position.Lng,
			ArrivedAt: arrivedAt, DepartedAt: departedAt, IsOngoing: len(fixes) == 0,
		})
	}
	return visits
}

// countStayingFixes returns how many leading fixes stay in area, strays between them included.
// Entering a smaller geofence ends a stay, and entering any geofence ends an unnamed stop.
func countStayingFixes(fixes []fix, area geofence) int {
	isStop := fixes[0].geofence == nil
	isStaying := func(next fix) bool {
		return area.contains(next.Point) && (next.geofence == nil || !isStop && next.geofence.radiusM >= area.radiusM)
	}
	fixCount := 1
	for fixCount < len(fixes) {
		switch {
		case isStaying(fixes[fixCount]):
			fixCount++
		case fixCount+1 < len(fixes) && isStaying(fixes[fixCount+1]) && isStray(fixes[fixCount-1], fixes[fixCount], fixes[fixCount+1], area):
			fixCount += 2
		default:
			return fixCount
		}
	}
	return fixCount
}

func isStray(previous, outside, next fix, area geofence) bool {
	return next.at.Sub(previous.at) <= maxStrayDuration || geo.MeasureDistance(area.centre, outside.Point) <= area.radiusM+maxStrayDistanceM
}

func computeMedianPosition(fixes []fix) geo.Point {
	lats, lngs := make([]float64, len(fixes)), make([]float64, len(fixes))
	for index, fix := range fixes {
		lats[index], lngs[index] = fix.Lat, fix.Lng
	}
	slices.Sort(lats)
	slices.Sort(lngs)
	return geo.Point{Lat: lats[len(lats)/2], Lng: lngs[len(lngs)/2]}
}
