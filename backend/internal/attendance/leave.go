package attendance

import (
	"slices"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/optional"
)

// maxHalfDayOverlapMin is how much of an excused half can be worked without a flag, since nobody clocks exactly at mid-shift.
const maxHalfDayOverlapMin = 15

// isFullDayLeave reports whether one request or two half days cover day.
func isFullDayLeave(day *api.AttendanceDay) bool {
	return day.Leave != nil && findHalfDayLeave(day) == nil
}

// findHalfDayLeave returns the leave of a day that is only half covered, or nil.
func findHalfDayLeave(day *api.AttendanceDay) *api.DayLeave {
	if leave := optional.Get(day.Leave, nil); len(leave) == 1 && leave[0].HalfDayPeriod != nil {
		return &leave[0]
	}
	return nil
}

// splitShift cuts shift in the middle. The half that period names is excused: `am` is the first, on a night shift too.
func splitShift(shift api.DayShift, period api.HalfDayPeriod) (excused, due api.DayShift) {
	first, second := shift, shift
	first.EndsAt = shift.StartsAt.Add(shift.EndsAt.Sub(shift.StartsAt) / 2)
	second.StartsAt = first.EndsAt
	if period == api.HalfDayPeriodAm {
		return first, second
	}
	return second, first
}

// findDueShift returns the part of the shift that leave does not excuse, or nil.
func findDueShift(day *api.AttendanceDay) *api.DayShift {
	if day.Shift == nil || day.Leave == nil {
		return day.Shift
	}
	leave := findHalfDayLeave(day)
	if leave == nil {
		return nil
	}
	_, due := splitShift(*day.Shift, *leave.HalfDayPeriod)
	return &due
}

// countExcusedWorkMinutes returns the part of worked_min that leave covers.
func countExcusedWorkMinutes(day *api.AttendanceDay) int {
	if isFullDayLeave(day) {
		return day.WorkedMin
	}
	leave := findHalfDayLeave(day)
	if leave == nil || day.Shift == nil {
		return 0
	}
	excused, _ := splitShift(*day.Shift, *leave.HalfDayPeriod)
	var overlap time.Duration
	for index := 1; index < len(day.Records); index++ {
		if clockIn, clockOut := day.Records[index-1], day.Records[index]; isPair(clockIn, clockOut) {
			start, end := max(clockIn.At.Sub(excused.StartsAt), 0), min(clockOut.At.Sub(excused.StartsAt), excused.EndsAt.Sub(excused.StartsAt))
			overlap += max(end-start, 0)
		}
	}
	return min(int(overlap/time.Minute), day.WorkedMin)
}

// CountWorkedOnLeaveMinutes returns the part of worked_min that charged leave already accounts for.
func CountWorkedOnLeaveMinutes(day api.AttendanceDay) int {
	if !slices.ContainsFunc(optional.Get(day.Leave, nil), func(leave api.DayLeave) bool { return leave.DayCount > 0 }) {
		return 0
	}
	return countExcusedWorkMinutes(&day)
}

func addLeaveFlags(day *api.AttendanceDay) {
	if findHalfDayLeave(day) != nil {
		addFlags(day, api.AttendanceFlagHalfDayLeave)
	}
	if isFullDayLeave(day) && len(day.Records) > 0 || countExcusedWorkMinutes(day) > maxHalfDayOverlapMin {
		addFlags(day, api.AttendanceFlagWorkedOnLeave)
	}
}
