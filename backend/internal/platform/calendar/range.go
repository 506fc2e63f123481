package calendar

import (
	"fmt"
	"time"

	"daymark/backend/internal/platform/apperror"
)

// Range is the dates from From to To, inclusive.
type Range struct {
	From, To time.Time
}

// NewRange validates the query parameters from and to.
func NewRange(from, to time.Time) (Range, error) {
	dates := Range{From: from, To: to}
	if to.Before(from) {
		return Range{}, apperror.NewInvalidField("to", "Choose an end date on or after the start date.")
	}
	if dates.CountDays() > MaxRangeDays {
		return Range{}, apperror.NewInvalidField("to", fmt.Sprintf("Choose a range of at most %d days.", MaxRangeDays))
	}
	return dates, nil
}

// NewDayRange returns the range that holds only date.
func NewDayRange(date time.Time) Range {
	return Range{From: date, To: date}
}

// NewMonthRange returns the month that starts on firstDate.
func NewMonthRange(firstDate time.Time) Range {
	return Range{From: firstDate, To: firstDate.AddDate(0, 1, -1)}
}

// Extend returns the range with dayCount more dates at each end.
func (r Range) Extend(dayCount int) Range {
	return Range{From: AddDays(r.From, -dayCount), To: AddDays(r.To, dayCount)}
}

// CountDays returns the number of dates in the range.
func (r Range) CountDays() int {
	return int(r.To.Sub(r.From)/day) + 1
}

// FindIndex returns the zero-based index of date in the range, and whether the range contains it.
func (r Range) FindIndex(date time.Time) (int, bool) {
	return int(date.Sub(r.From) / day), !date.Before(r.From) && !date.After(r.To)
}
