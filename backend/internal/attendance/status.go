package attendance

import (
	"time"

	"daymark/backend/internal/api"
)

// computeStatus returns the first status that applies to day, or nil when there is nothing to judge.
func computeStatus(day *api.AttendanceDay, now time.Time) *api.AttendanceStatus {
	shift := findDueShift(day)
	isUnattended := shift != nil && findFirstClockIn(day) == nil
	switch {
	case isFullDayLeave(day):
		return new(api.AttendanceStatusLeave)
	case shift == nil && len(day.Records) == 0, isUnattended && now.Before(shift.EndsAt):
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
	shift := findDueShift(&day)
	switch {
	case len(day.Records) > 0 && t.isOnDuty(day.Records[len(day.Records)-1]):
		return api.PresenceIn
	case isFullDayLeave(&day):
		return api.PresenceLeave
	case day.Status != nil && *day.Status == api.AttendanceStatusAbsent:
		return api.PresenceAbsent
	case len(day.Records) > 0:
		return api.PresenceOut
	case shift == nil:
		return api.PresenceOff
	case countMinutesPastGrace(t.Now.Sub(shift.StartsAt), shift.LateGraceMin) > 0:
		return api.PresenceMissing
	default:
		return api.PresenceExpected
	}
}

func countLateMinutes(day *api.AttendanceDay) int {
	shift, clockIn := findDueShift(day), findFirstClockIn(day)
	if shift == nil || clockIn == nil {
		return 0
	}
	return countMinutesPastGrace(limitToShift(clockIn.At.Sub(shift.StartsAt), shift), shift.LateGraceMin)
}

// countEarlyMinutes ignores a clock-out that a clock-in follows, because that was a break.
func countEarlyMinutes(day *api.AttendanceDay) int {
	shift := findDueShift(day)
	if shift == nil || len(day.Records) == 0 {
		return 0
	}
	last := day.Records[len(day.Records)-1]
	if last.Type != api.ClockTypeOut {
		return 0
	}
	return countMinutesPastGrace(limitToShift(shift.EndsAt.Sub(last.At), shift), shift.EarlyGraceMin)
}

// limitToShift keeps a record outside shift from missing more minutes than shift has.
func limitToShift(deviation time.Duration, shift *api.DayShift) time.Duration {
	return min(deviation, shift.EndsAt.Sub(shift.StartsAt))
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
