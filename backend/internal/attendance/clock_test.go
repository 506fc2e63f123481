package attendance_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

type flagList = []api.AttendanceFlag

var getTime = apitest.GetMarchTime

func TestRecordSentThreeTimesAtOnceIsStoredOnce(t *testing.T) {
	worker := apitest.New(t).NewTeam().Worker
	fields := JSON{"id": uuid.New(), "tracking_enabled": true}
	send := func() *apitest.Response { return worker.PostClock("in", apitest.StartTime, fields) }

	require.Equal(t, []int{201, 201, 201}, apitest.ListStatuses(apitest.SendConcurrently(send, send, send)))
	worker.PostClock("in", apitest.StartTime.Add(2*time.Second)).RequireError(http.StatusConflict, "already_clocked_in")

	route := apitest.Decode[api.Route](worker.Get("/route"))
	require.Len(t, route.Records, 1)
	require.Len(t, route.Sessions, 1)
}

func TestOneOfSeveralConcurrentClockInsWins(t *testing.T) {
	admin := apitest.New(t).Register()
	var senders []func() *apitest.Response
	for index := range time.Duration(5) {
		senders = append(senders, func() *apitest.Response { return admin.PostClock("in", apitest.StartTime.Add(index*time.Second)) })
	}

	require.ElementsMatch(t, []int{201, 409, 409, 409, 409}, apitest.ListStatuses(apitest.SendConcurrently(senders...)))
}

func TestConcurrentClockOutsAreAllStored(t *testing.T) {
	admin := apitest.New(t).Register()
	send := func() *apitest.Response { return admin.PostClock("out", apitest.StartTime) }

	apitest.SendConcurrently(slices.Repeat([]func() *apitest.Response{send}, 6)...)

	require.Len(t, admin.GetDay("2027-03-01").Records, 6)
}

func TestResentRecordIsReturnedAfterTheRuleAndTheTimeChange(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	at := getTime(1, 9, 0).Add(123456789).In(time.FixedZone("", 19800))
	stored := admin.ClockAt("in", at, apitest.BuildFix(1), JSON{"note": "Gate 2"})
	admin.ClockAt("out", getTime(1, 12, 0))
	admin.AddSite(0)
	admin.PutRule(JSON{"require_geofence": true}).RequireSuccess()

	resent := admin.PostClock("in", at, apitest.BuildFix(1), JSON{"id": stored.ID, "sent_at": getTime(1, 2, 0)})

	require.Equal(t, stored, apitest.Decode[api.ClockRecord](resent))
}

func TestAnotherMembersRecordIDConflicts(t *testing.T) {
	team := apitest.New(t).NewTeam()
	record := team.Worker.ClockAt("in", apitest.StartTime)

	team.Colleague.PostClock("in", apitest.StartTime, JSON{"id": record.ID}).RequireError(http.StatusConflict, "id_conflict")
}

func TestWrongPhoneClockIsCorrected(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	admin.AddShift(admin, "2027-03-01", admin.AddTemplate("09:00", "18:00", nil))
	env.Clock.Set(getTime(1, 9, 40))
	phoneTime := getTime(1, 8, 55)

	record := apitest.Decode[api.ClockRecord](admin.PostClock("in", phoneTime, apitest.BuildFix(0), JSON{"sent_at": phoneTime}))

	require.Equal(t, getTime(1, 9, 40), record.At)
	require.Equal(t, &phoneTime, record.DeviceAt)
	day := admin.GetDay("2027-03-01")
	require.Equal(t, api.AttendanceStatusLate, *day.Status)
	require.Equal(t, flagList{"clock_skew"}, day.Flags)
}

func TestQueuedRecordKeepsItsOriginalTime(t *testing.T) {
	admin := apitest.New(t).Register()

	record := apitest.Decode[api.ClockRecord](admin.PostClock("in", getTime(1, 6, 0), JSON{"sent_at": apitest.StartTime}))

	require.Equal(t, getTime(1, 6, 0), record.At)
	require.Equal(t, flagList{"no_location", "uploaded_late"}, record.Flags)
}

func TestMockLocationIsFlagged(t *testing.T) {
	record := apitest.New(t).Register().ClockAt("in", apitest.StartTime, apitest.BuildFix(0), JSON{"is_mock": true})

	require.Equal(t, flagList{"mock_location"}, record.Flags)
}

func TestInvalidClockFields(t *testing.T) {
	admin := apitest.New(t).Register()
	for _, test := range []struct {
		path   string
		fields JSON
	}{
		{"type", JSON{"type": "lunch"}},
		{"at", JSON{"at": nil}},
		{"at", JSON{"at": apitest.StartTime.Add(5*time.Minute + time.Second)}},
		{"at", JSON{"at": "1970-01-01T00:00:00Z"}},
		{"at", JSON{"sent_at": "0001-01-01T00:00:00Z"}},
		{"lng", JSON{"lat": 1, "accuracy_m": 5}},
		{"accuracy_m", JSON{"lat": 0, "lng": 0}},
		{"lat", apitest.BuildFix(91)},
		{"note", JSON{"note": strings.Repeat("é", 4001)}},
	} {
		admin.PostClock("in", apitest.StartTime, test.fields).RequireFieldError(test.path)
	}
	admin.PostClock("in", apitest.StartTime, JSON{"note": "\x00"}).RequireStatus(http.StatusUnprocessableEntity)
	require.Empty(t, admin.GetDay("2027-03-01").Records)
}

func TestRequiredGeofenceRefusesAClockIn(t *testing.T) {
	admin := apitest.New(t).Register()
	site := admin.AddSite(0)
	admin.PutRule(JSON{"require_geofence": true}).RequireSuccess()

	refusal := admin.PostClock("in", apitest.StartTime, apitest.BuildFix(0.018)).RequireError(http.StatusUnprocessableEntity, "outside_site")
	require.Equal(t, "Outside site", refusal.Message)
	admin.PostClock("in", apitest.StartTime).RequireError(http.StatusUnprocessableEntity, "location_required")

	record := admin.ClockAt("in", apitest.StartTime, apitest.BuildFix(0.0009))
	require.True(t, record.InFence)
	require.Equal(t, &site.Name, record.SiteName)
}

func TestLargestGeofenceIncludesItsAccuracyAllowance(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.Post("/sites", JSON{"name": "Port", "lat": 0, "lng": 10, "radius_m": 1000}).RequireSuccess()

	require.True(t, admin.ClockAt("in", apitest.StartTime, JSON{"lat": 0.00988, "lng": 10, "accuracy_m": 500}).InFence)
}

func TestGeofenceIsTheShiftsSite(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.AddSite(0)
	shiftSite := admin.AddSite(0.005)
	admin.AddShift(admin, "2027-03-01", admin.AddTemplate("09:00", "18:00", &shiftSite.ID))

	record := admin.ClockAt("in", apitest.StartTime, apitest.BuildFix(0))

	require.False(t, record.InFence)
	require.Equal(t, flagList{"outside_site"}, record.Flags)
}

func TestExemptionCoversOnlyFieldMembers(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Admin.AddSite(0)
	team.Admin.PutRule(JSON{"require_geofence": true}).RequireSuccess()
	team.Worker.PostClock("in", apitest.StartTime, apitest.BuildFix(1)).RequireStatus(http.StatusUnprocessableEntity)

	team.Admin.PutRule(JSON{"require_geofence": true, "exempt_field_members": true}).RequireSuccess()

	team.Worker.PostClock("in", apitest.StartTime, apitest.BuildFix(1)).RequireSuccess()
	team.Colleague.PostClock("in", apitest.StartTime, apitest.BuildFix(1)).RequireStatus(http.StatusUnprocessableEntity)
}

func TestClockOutIsNeverRefused(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.AddSite(0)
	admin.PutRule(JSON{"require_geofence": true}).RequireSuccess()

	admin.ClockAt("out", getTime(1, 17, 0), apitest.BuildFix(1))
	admin.ClockAt("out", getTime(1, 18, 0))

	require.ElementsMatch(t, flagList{"outside_site", "no_location", "missing_clock_in"}, admin.GetDay("2027-03-01").Flags)
}

func TestNightShiftBlocksASecondClockInAfterMidnight(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	admin.AddShift(admin, "2027-03-01", admin.AddTemplate("22:00", "06:00", nil))
	admin.ClockAt("in", getTime(1, 22, 0))
	env.Clock.Set(getTime(2, 1, 0))

	admin.PostClock("in", getTime(2, 1, 0)).RequireError(http.StatusConflict, "already_clocked_in")
}
