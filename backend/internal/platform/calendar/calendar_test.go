package calendar

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

var newYear = time.Date(2027, 1, 1, 0, 0, 0, 0, time.UTC)

func loadLocation(t require.TestingT, name string) *time.Location {
	location, err := time.LoadLocation(name)
	require.NoError(t, err)
	return location
}

func TestResolveLocalTime(t *testing.T) {
	tests := map[string]struct{ zone, local, expected string }{
		"fixed offset":           {"Asia/Dubai", "2027-03-01 09:00", "2027-03-01T09:00:00+04:00"},
		"gap west of UTC":        {"America/New_York", "2027-03-14 02:30", "2027-03-14T03:30:00-04:00"},
		"gap east of UTC":        {"Europe/Berlin", "2027-03-28 02:30", "2027-03-28T03:30:00+02:00"},
		"gap at midnight":        {"America/Santiago", "2027-09-05 00:00", "2027-09-05T01:00:00-03:00"},
		"gap of half an hour":    {"Australia/Lord_Howe", "2027-10-03 02:15", "2027-10-03T02:45:00+11:00"},
		"first minute after gap": {"Europe/Berlin", "2027-03-28 03:00", "2027-03-28T03:00:00+02:00"},
		"repeat west of UTC":     {"America/New_York", "2027-11-07 01:30", "2027-11-07T01:30:00-04:00"},
		"repeat east of UTC":     {"Europe/Berlin", "2027-10-31 02:30", "2027-10-31T02:30:00+02:00"},
		"after the repeat":       {"Europe/Berlin", "2027-10-31 03:00", "2027-10-31T03:00:00+01:00"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			location := loadLocation(t, test.zone)
			local, err := time.Parse("2006-01-02 15:04", test.local)
			require.NoError(t, err)

			instant := ResolveLocalTime(GetDate(local, time.UTC), local.Hour()*60+local.Minute(), location)

			assert.Equal(t, test.expected, instant.In(location).Format(time.RFC3339))
		})
	}
}

func TestMinuteZeroIsTheFirstInstantOfItsDate(t *testing.T) {
	zones := []string{"America/Santiago", "America/Havana", "Asia/Beirut", "Pacific/Kiritimati", "Pacific/Pago_Pago"}
	rapid.Check(t, func(t *rapid.T) {
		location := loadLocation(t, rapid.SampledFrom(zones).Draw(t, "zone"))
		date := AddDays(newYear, rapid.IntRange(0, 730).Draw(t, "dayIndex"))

		start := ResolveLocalTime(date, 0, location)

		assert.Equal(t, date, GetDate(start, location))
		assert.Equal(t, AddDays(date, -1), GetDate(start.Add(-time.Second), location))
	})
}

func TestNewRangeLimitsItsLength(t *testing.T) {
	for daysAfterFrom, expectedValid := range map[int]bool{-1: false, 0: true, 365: true, 366: false, 2_000_000: false} {
		_, err := NewRange(newYear, AddDays(newYear, daysAfterFrom))
		assert.Equal(t, expectedValid, err == nil, "to is %d days after from", daysAfterFrom)
	}
}

func TestMonthRangeIncludesTheLeapDay(t *testing.T) {
	assert.Equal(t, 29, NewMonthRange(time.Date(2028, 2, 1, 0, 0, 0, 0, time.UTC)).CountDays())
}
