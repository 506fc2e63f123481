package audit

import (
	"context"
	"fmt"
	"strings"
	"time"

	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/calendar"
)

// Setting is one value before and after an update, as admins read it.
type Setting struct {
	Label, Before, After string
}

// NewSetting returns the Setting of two values that describe turns into text.
func NewSetting[Value any](label string, before, after Value, describe func(Value) string) Setting {
	return Setting{Label: label, Before: describe(before), After: describe(after)}
}

// RecordSettings is Record with the settings that differ appended to the summary. It stores nothing when none differs.
func RecordSettings(ctx context.Context, queries *db.Queries, entry Entry, settings ...Setting) error {
	var changes []string
	for _, setting := range settings {
		if setting.Before != setting.After {
			changes = append(changes, fmt.Sprintf("%s from %s to %s", setting.Label, setting.Before, setting.After))
		}
	}
	if len(changes) == 0 {
		return nil
	}
	entry.Summary += ": " + strings.Join(changes, "; ")
	return Record(ctx, queries, entry)
}

// DescribeDate returns a date as in "1 Feb 2027".
func DescribeDate(date time.Time) string {
	return date.Format("2 Jan 2006")
}

// DescribeDates returns a range as in "1 Feb – 28 Feb 2027".
func DescribeDates(dates calendar.Range) string {
	switch {
	case dates.From.Equal(dates.To):
		return DescribeDate(dates.To)
	case dates.From.Year() == dates.To.Year():
		return dates.From.Format("2 Jan") + " – " + DescribeDate(dates.To)
	default:
		return DescribeDate(dates.From) + " – " + DescribeDate(dates.To)
	}
}

// DescribeSwitch returns "on" or "off".
func DescribeSwitch(isOn bool) string {
	if isOn {
		return "on"
	}
	return "off"
}

// DescribeDays returns a count as in "1 day" or "2.5 days".
func DescribeDays(dayCount float64) string {
	if dayCount == 1 {
		return "1 day"
	}
	return fmt.Sprintf("%g days", dayCount)
}
