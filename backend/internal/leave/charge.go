package leave

import (
	"slices"
	"time"

	"daymark/backend/internal/platform/calendar"
)

// workPattern decides which dates a member would have worked.
type workPattern struct {
	// weekdays are the organisation's working days; 1 is Monday.
	weekdays     []int
	holidayDates []time.Time
	// shiftDates cover every week that the leave touches.
	shiftDates []time.Time
}

// listChargedDates returns the dates with a shift in a week that has shifts, and otherwise the working days less holidays.
func (p workPattern) listChargedDates(dates calendar.Range) []time.Time {
	chargedDates := []time.Time{} // A nil slice would reach SQL as NULL.
	for date := dates.From; !date.After(dates.To); date = calendar.AddDays(date, 1) {
		if p.isWorkingDate(date) {
			chargedDates = append(chargedDates, date)
		}
	}
	return chargedDates
}

func (p workPattern) isWorkingDate(date time.Time) bool {
	weekday := (int(date.Weekday())+6)%7 + 1
	week := calendar.Range{From: calendar.AddDays(date, 1-weekday), To: calendar.AddDays(date, 7-weekday)}
	hasShiftInWeek := slices.ContainsFunc(p.shiftDates, func(shiftDate time.Time) bool {
		_, isInWeek := week.FindIndex(shiftDate)
		return isInWeek
	})
	if hasShiftInWeek {
		return slices.ContainsFunc(p.shiftDates, date.Equal)
	}
	return slices.Contains(p.weekdays, weekday) && !slices.ContainsFunc(p.holidayDates, date.Equal)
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
