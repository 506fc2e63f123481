package leave

import (
	"slices"
	"time"

	"daymark/backend/internal/scheduling"
)

// workPattern decides which dates a member would have worked.
type workPattern struct {
	// weekdays are the organisation's working days; 1 is Monday.
	weekdays     []int
	holidayDates []time.Time
	// shiftDates cover every week that the leave touches.
	shiftDates []time.Time
}

// isCharged reports whether date has a shift or, in a week without shifts, is a working day and no holiday.
func (p workPattern) isCharged(date time.Time) bool {
	return slices.ContainsFunc(p.shiftDates, date.Equal) || p.dependsOnHoliday(date) && !slices.ContainsFunc(p.holidayDates, date.Equal)
}

// dependsOnHoliday reports whether date is a working day in a week without shifts.
func (p workPattern) dependsOnHoliday(date time.Time) bool {
	week := scheduling.GetWeek(date)
	dayIndex, _ := week.FindIndex(date)
	hasShiftInWeek := slices.ContainsFunc(p.shiftDates, func(shiftDate time.Time) bool {
		_, isInWeek := week.FindIndex(shiftDate)
		return isInWeek
	})
	return !hasShiftInWeek && slices.Contains(p.weekdays, dayIndex+1)
}
