package tracking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

// The view track_session_dates repeats attendance's work-date rule for queries over many sessions.
func TestSessionDateViewAgreesWithTheRouteDate(t *testing.T) {
	type shift struct{ date, start, end string }
	early, night, morning := shift{"2027-03-03", "01:00", "09:00"}, shift{"2027-03-02", "22:00", "06:00"}, shift{"2027-03-03", "06:00", "14:00"}
	tests := map[string]struct {
		shifts                  []shift
		localTime, expectedDate string
	}{
		"no shift":                    {nil, "03T00:30:00", "2027-03-03"},
		"start of the window":         {[]shift{early}, "02T21:00:00", "2027-03-03"},
		"before the window":           {[]shift{early}, "02T20:59:59", "2027-03-02"},
		"end of the window":           {[]shift{night}, "03T06:00:00", "2027-03-02"},
		"after the window":            {[]shift{night}, "03T06:00:01", "2027-03-03"},
		"two windows":                 {[]shift{night, morning}, "03T02:00:01", "2027-03-03"},
		"two equally distant windows": {[]shift{night, morning}, "03T02:00:00", "2027-03-02"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			env := apitest.New(t)
			admin := env.RegisterIn("Asia/Tokyo", "JPY")
			admin.PatchMember(admin, JSON{"is_field": true}).RequireSuccess()
			for _, shift := range test.shifts {
				admin.AddShift(admin, shift.date, admin.AddTemplate(shift.start, shift.end, nil))
			}
			clockIn := admin.ClockAt("in", apitest.ParseTime("2027-03-"+test.localTime+"+09:00"), trackingOn)

			var viewDate time.Time
			row := env.Database.Pool.QueryRow(t.Context(), "SELECT work_date FROM track_session_dates WHERE id = $1", clockIn.ID)
			require.NoError(t, row.Scan(&viewDate))

			require.Equal(t, test.expectedDate, viewDate.Format(time.DateOnly))
			require.Len(t, apitest.Decode[api.Route](admin.Get("/route?date="+test.expectedDate)).Sessions, 1)
		})
	}
}
