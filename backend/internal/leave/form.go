package leave

import (
	"fmt"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/workflow"
)

// The built-in keys of a leave form.
const (
	leaveTypeKey = "leave_type_id"
	startDateKey = "start_date"
	endDateKey   = "end_date"
	periodKey    = "half_day_period"
)

// minYear is the first year that has a balance.
const minYear = 2000

// form holds the built-in values of a leave request.
type form struct {
	leaveTypeID *uuid.UUID
	// dates is nil when a date is missing or invalid.
	dates   *calendar.Range
	periods periodRange
}

// periodRange is the part of each date that leave covers.
type periodRange struct{ first, last api.HalfDayPeriod }

func (p periodRange) countDays() float64 {
	if p.first == p.last {
		return halfDay
	}
	return 1
}

func readForm(values workflow.Values) form {
	dates := readDates(values)
	return form{leaveTypeID: values.GetID(leaveTypeKey), dates: dates, periods: readPeriods(values, dates)}
}

func readDates(values workflow.Values) *calendar.Range {
	values.Require(startDateKey, endDateKey)
	start, end := values.GetDate(startDateKey), values.GetDate(endDateKey)
	if start == nil || end == nil {
		return nil
	}
	dates := calendar.Range{From: *start, To: *end}
	switch {
	case start.Year() < minYear:
		values.AddError(startDateKey, "That date is too far in the past.")
	case end.Before(*start):
		values.AddError(endDateKey, "Choose an end date on or after the start date.")
	case dates.CountDays() > calendar.MaxRangeDays:
		values.AddError(endDateKey, fmt.Sprintf("One request covers at most %d days.", calendar.MaxRangeDays))
	default:
		return &dates
	}
	return nil
}

func readPeriods(values workflow.Values, dates *calendar.Range) periodRange {
	switch period := values.GetText(periodKey, workflow.MaxNameLength); {
	case period == nil:
	case !api.HalfDayPeriod(*period).Valid():
		values.AddError(periodKey, "Choose morning or afternoon.")
	case dates != nil && dates.CountDays() > 1:
		values.AddError(periodKey, "A half day must start and end on the same date.")
	default:
		values.SetText(periodKey, *period) // The absences view reads the stored value, so it must be trimmed.
		return periodRange{first: api.HalfDayPeriod(*period), last: api.HalfDayPeriod(*period)}
	}
	return periodRange{first: api.HalfDayPeriodAm, last: api.HalfDayPeriodPm}
}
