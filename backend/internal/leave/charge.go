package leave

import (
	"slices"
	"time"

	"daymark/backend/internal/platform/calendar"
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

func filterDates(dates calendar.Range, isIncluded func(time.Time) bool) []time.Time {
	includedDates := []time.Time{} // A nil slice would reach SQL as NULL.
	for date := dates.From; !date.After(dates.To); date = calendar.AddDays(date, 1) {
		if isIncluded(date) {
			includedDates = append(includedDates, date)
		}
	}
	return includedDates
}

// totalByYear charges daysPerDate for each of chargedDates, which are in order, to its own year.
func totalByYear(chargedDates []time.Time, daysPerDate float64) []yearTotal {
	var totals []yearTotal
	for _, date := range chargedDates {
		if len(totals) == 0 || totals[len(totals)-1].Year != date.Year() {
			totals = append(totals, yearTotal{Year: date.Year()})
		}
		totals[len(totals)-1].PendingDays += daysPerDate
	}
	return totals
}
