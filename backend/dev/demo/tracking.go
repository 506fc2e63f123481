package demo

import (
	"slices"
	"time"

	"daymark/backend/internal/api"
)

const (
	// noSignalDuration is the age of the newest point in scenarioNoSignal.
	noSignalDuration = 40 * time.Minute
	// gapLegIndex is the leg that the field engineer drives without a signal on gapWeekday.
	gapLegIndex = 3
	gapWeekday  = time.Friday
	gapMargin   = 8 * time.Minute
)

// planRoutes uploads each route in one batch, just before the clock-out or, for a duty in progress, now.
func planRoutes(s *seeder) {
	for _, duty := range s.duties {
		if !duty.isTracked || duty.clockInAt.After(s.now) {
			continue
		}
		uploadedAt := duty.clockOutAt.Add(-time.Second)
		lastPointAt := uploadedAt
		if uploadedAt.After(s.now) {
			uploadedAt, lastPointAt = s.now, s.now
			if s.getScenario(duty.member, duty.date) == scenarioNoSignal {
				lastPointAt = s.now.Add(-noSignalDuration)
			}
		}
		s.addEvent(uploadedAt, duty.member, func() error {
			points := slices.DeleteFunc(listPoints(duty), func(p trackPoint) bool { return p.At.After(lastPointAt) })
			return duty.member.post("/track/batch", object{"session_id": duty.getRecordID(api.ClockTypeIn), "points": points})
		})
	}
}

func listPoints(duty duty) []trackPoint {
	route := drawRoute(duty)
	if duty.member.name != fieldEngineerName || duty.date.Weekday() != gapWeekday || len(route.legs) <= gapLegIndex {
		return route.points
	}
	leg := route.legs[gapLegIndex]
	return slices.DeleteFunc(route.points, func(p trackPoint) bool {
		return p.At.After(leg.departedAt.Add(-gapMargin)) && p.At.Before(leg.arrivedAt.Add(gapMargin))
	})
}
