package attendance

import (
	"time"

	"daymark/backend/internal/api"
)

// computeStatus returns the first status that applies to day, or nil when there is nothing to judge.
func computeStatus(day *api.AttendanceDay, now time.Time) *api.AttendanceStatus {
	isUnattended := day.Shift != nil && findFirstClockIn(day) == nil
	switch {
	case day.Shift == nil && len(day.Records) == 0, isUnattended && now.Before(day.Shift.EndsAt):
		return nil
	case isUnattended:
		return new(api.AttendanceStatusAbsent)
	case day.LateMin > 0:
		return new(api.AttendanceStatusLate)
	case day.EarlyMin > 0:
		return new(api.AttendanceStatusEarly)
	default:
		return new(api.AttendanceStatusNormal)
	}
}

// ComputePresence returns where the member stands now in a day of this timeline.
func (t Timeline) ComputePresence(day api.AttendanceDay) api.Presence {
	switch {
	case len(day.Records) > 0 && t.isOnDuty(day.Records[len(day.Records)-1]):
		return api.PresenceIn
	case day.Status != nil && *day.Status == api.AttendanceStatusAbsent:
		return api.PresenceAbsent
	case len(day.Records) > 0:
		return api.PresenceOut
	case day.Shift == nil:
		return api.PresenceOff
	case countMinutesPastGrace(t.Now.Sub(day.Shift.StartsAt), day.Shift.LateGraceMin) > 0:
		return api.PresenceMissing
	default:
		return api.PresenceExpected
	}
}

func countLateMinutes(day *api.AttendanceDay) int {
	clockIn := findFirstClockIn(day)
	if day.Shift == nil || clockIn == nil {
		return 0
	}
	return countMinutesPastGrace(clockIn.At.Sub(day.Shift.StartsAt), day.Shift.LateGraceMin)
}

// countEarlyMinutes ignores a clock-out that a clock-in follows, because that was a break.
func countEarlyMinutes(day *api.AttendanceDay) int {
	if day.Shift == nil || len(day.Records) == 0 {
		return 0
	}
	last := day.Records[len(day.Records)-1]
	if last.Type != api.ClockTypeOut {
		return 0
	}
	return countMinutesPastGrace(day.Shift.EndsAt.Sub(last.At), day.Shift.EarlyGraceMin)
}

// countMinutesPastGrace returns 0 while deviation is within graceMin, and otherwise all of its whole minutes, at least 1.
func countMinutesPastGrace(deviation time.Duration, graceMin int) int {
	if deviation <= time.Duration(graceMin)*time.Minute {
		return 0
	}
	return max(int(deviation/time.Minute), 1)
}

func findFirstClockIn(day *api.AttendanceDay) *api.ClockRecord {
	for index := range day.Records {
		if day.Records[index].Type == api.ClockTypeIn {
			return &day.Records[index]
		}
	}
	return nil
}
