package scheduling

import (
	"fmt"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/calendar"
)

// computePeriod returns the start and end of template's shift on date. An end that is not after the start is on the next day.
func computePeriod(template db.ShiftTemplate, date time.Time, location *time.Location) (startsAt, endsAt time.Time) {
	endDate := date
	if template.EndMin <= template.StartMin {
		endDate = calendar.AddDays(date, 1)
	}
	startsAt = calendar.ResolveLocalTime(date, template.StartMin, location)
	endsAt = calendar.ResolveLocalTime(endDate, template.EndMin, location)
	// A start in a daylight-saving gap can move past the end of a short shift.
	if endsAt.Before(startsAt) {
		return startsAt, startsAt
	}
	return startsAt, endsAt
}

// parseTimeOfDay returns the minutes after midnight of an HH:MM value.
func parseTimeOfDay(value string) (int, error) {
	parsed, err := time.Parse("15:04", value)
	if err != nil {
		return 0, fmt.Errorf("parse time of day: %w", err)
	}
	return parsed.Hour()*60 + parsed.Minute(), nil
}

func formatTimeOfDay(minuteOfDay int) string {
	return fmt.Sprintf("%02d:%02d", minuteOfDay/60, minuteOfDay%60)
}

// buildShift returns the shift that a template gives on date, without an id, a member or the grace.
func buildShift(row db.ListActiveShiftTemplatesRow, date time.Time, location *time.Location) api.Shift {
	template := row.ShiftTemplate
	startsAt, endsAt := computePeriod(template, date, location)
	return api.Shift{
		Date: api.Date{Time: date}, TemplateID: template.ID, Name: template.Name, StartsAt: startsAt, EndsAt: endsAt,
		SiteID: template.SiteID, SiteName: row.SiteName,
	}
}
