// Package calendar converts between local dates and instants.
//
// A date is a time.Time at midnight UTC, as pgx and the generated API types decode one.
package calendar

import (
	"time"
	_ "time/tzdata" // The binary must not depend on the host's timezone database.
)

// MaxRangeDays is the number of dates that one query may cover.
const MaxRangeDays = 366

const day = 24 * time.Hour

const minYear, maxYear = 1900, 2200

// IsSupportedDate reports whether date is in the years that the API accepts.
func IsSupportedDate(date time.Time) bool {
	return date.Year() >= minYear && date.Year() <= maxYear
}

// GetDate returns the date of instant in location.
func GetDate(instant time.Time, location *time.Location) time.Time {
	year, month, dayOfMonth := instant.In(location).Date()
	return time.Date(year, month, dayOfMonth, 0, 0, 0, 0, time.UTC)
}

// AddDays returns the date dayCount days after date.
func AddDays(date time.Time, dayCount int) time.Time {
	return date.AddDate(0, 0, dayCount)
}

// ResolveLocalTime returns the instant, in UTC, at which clocks in location show minuteOfDay on date.
// A time in a daylight-saving gap moves forward by the gap, and a repeated time takes its first occurrence.
// time.Date guarantees neither.
func ResolveLocalTime(date time.Time, minuteOfDay int, location *time.Location) time.Time {
	wallClock := date.Add(time.Duration(minuteOfDay) * time.Minute)
	offsetBefore := getOffset(wallClock.Add(-day), location)
	offsetAfter := getOffset(wallClock.Add(day), location)
	instantBefore, instantAfter := wallClock.Add(-offsetBefore), wallClock.Add(-offsetAfter)

	if getOffset(instantBefore, location) != offsetBefore && getOffset(instantAfter, location) == offsetAfter {
		return instantAfter
	}
	return instantBefore
}

func getOffset(instant time.Time, location *time.Location) time.Duration {
	_, offsetSeconds := instant.In(location).Zone()
	return time.Duration(offsetSeconds) * time.Second
}
