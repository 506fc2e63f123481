package attendance_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestMonthListsEveryDate(t *testing.T) {
	days := apitest.Decode[api.AttendanceMonth](apitest.New(t).Register().Get("/attendance?month=2028-02")).Days

	require.Len(t, days, 29)
	require.Equal(t, "2028-02-29", days[28].Date.String())
	require.Nil(t, days[28].Status)
}

func TestMonthIsValidated(t *testing.T) {
	admin := apitest.New(t).Register()

	admin.Get("/attendance?month=2027-13").RequireFieldError("month")
	admin.Get("/attendance").RequireStatus(http.StatusBadRequest)
	admin.Get("/attendance?month=0000-01").RequireSuccess()
	admin.Get("/attendance?month=9999-12").RequireSuccess()
}

func TestMonthIsVisibleWithinTheManagerChain(t *testing.T) {
	team := apitest.New(t).NewTeam()

	for client, expectedStatus := range map[*apitest.Client]int{
		team.Worker: 200, team.Manager: 200, team.Director: 200, team.Admin: 200,
		team.Colleague: 403, team.OtherManager: 403, team.Outsider: 404,
	} {
		client.Get("/attendance?month=2027-03&member_id=" + team.Worker.ID.String()).RequireStatus(expectedStatus)
	}
}

func TestNightShiftLeavesTheNextDateWithoutRecords(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.AddShift(admin, "2027-03-01", admin.AddTemplate("22:00", "06:00", nil))
	admin.AddShift(admin, "2027-03-02", admin.AddTemplate("18:00", "22:00", nil))
	admin.ClockAt("in", getTime(1, 21, 58))
	admin.ClockAt("out", getTime(2, 6, 10))

	day := admin.GetDay("2027-03-01")
	require.Equal(t, api.AttendanceStatusNormal, *day.Status)
	require.Equal(t, 492, day.WorkedMin)
	require.Empty(t, admin.GetDay("2027-03-02").Records)
}

func TestPairAcrossTheEndOfAMonthCountsOnce(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.ClockAt("in", getTime(1, 0, 0).Add(-2*time.Hour))
	admin.ClockAt("out", getTime(1, 6, 0))

	require.Equal(t, 480, admin.GetDay("2027-02-28").WorkedMin)
	require.Empty(t, admin.GetDay("2027-03-01").Records)
}

func TestWorkedTimeFollowsDaylightSaving(t *testing.T) {
	for date, test := range map[string]struct {
		clockIn, clockOut string
		expectedMin       int
	}{
		"2027-03-27": {"2027-03-27T22:00:00+01:00", "2027-03-28T06:00:00+02:00", 420},
		"2027-10-30": {"2027-10-30T22:00:00+02:00", "2027-10-31T06:00:00+01:00", 540},
	} {
		t.Run(date, func(t *testing.T) {
			env := apitest.New(t)
			env.Clock.Set(apitest.ParseTime(test.clockIn))
			admin := env.RegisterIn("Europe/Berlin", "EUR")
			admin.AddShift(admin, date, admin.AddTemplate("22:00", "06:00", nil))
			admin.ClockAt("in", apitest.ParseTime(test.clockIn))
			admin.ClockAt("out", apitest.ParseTime(test.clockOut))

			day := admin.GetDay(date)
			require.Equal(t, api.AttendanceStatusNormal, *day.Status)
			require.Equal(t, test.expectedMin, day.WorkedMin)
		})
	}
}

func TestStatusUsesTheOrganisationsTimezoneAndNotThePhones(t *testing.T) {
	admin := apitest.New(t).RegisterIn("Asia/Dubai", "AED")
	admin.AddShift(admin, "2027-03-01", admin.AddTemplate("09:00", "18:00", nil))
	admin.ClockAt("in", apitest.ParseTime("2027-03-01T10:37:00+05:30"))

	day := admin.GetDay("2027-03-01")
	require.Equal(t, api.AttendanceStatusLate, *day.Status)
	require.Equal(t, 7, day.LateMin)
}

func TestUploadOnTheNextMorningTurnsAbsentIntoNormal(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	admin.AddShift(admin, "2027-03-01", admin.AddTemplate("09:00", "18:00", nil))
	env.Clock.Set(getTime(2, 8, 0))
	require.Equal(t, api.AttendanceStatusAbsent, *admin.GetDay("2027-03-01").Status)

	admin.PostClock("in", getTime(1, 9, 0)).RequireSuccess()
	admin.PostClock("out", getTime(1, 18, 0)).RequireSuccess()

	require.Equal(t, api.AttendanceStatusNormal, *admin.GetDay("2027-03-01").Status)
}

func TestForgottenClockOutDoesNotBlockTheNextDay(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.ClockAt("in", getTime(1, 9, 0), apitest.BuildFix(0))
	admin.ClockAt("in", getTime(2, 8, 55), apitest.BuildFix(0))

	monday := admin.GetDay("2027-03-01")
	require.Equal(t, flagList{"missing_clock_out"}, monday.Flags)
	require.Zero(t, monday.WorkedMin)
	require.Empty(t, admin.GetDay("2027-03-02").Flags)
}
