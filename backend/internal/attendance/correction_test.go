package attendance_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func postCorrection(member *apitest.Client, fields JSON) *apitest.Response {
	data := JSON{"date": "2027-03-01", "reason": "Phone was flat"}
	maps.Copy(data, fields)
	return member.Submit(api.RequestKindCorrection, data)
}

func submitCorrection(member *apitest.Client, fields JSON) api.Request {
	member.Env.T.Helper()
	return apitest.Decode[api.Request](postCorrection(member, fields))
}

func listFirstOfMarchSessions(member *apitest.Client) []api.TrackSession {
	return apitest.Decode[api.Route](member.Get("/route?date=2027-03-01")).Sessions
}

func TestCorrectionReplacesARecordAndKeepsTheOriginalVisible(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Admin.AddShift(team.Worker, "2027-03-01", team.Admin.AddTemplate("09:00", "17:00", nil))
	original := team.Worker.ClockAt("in", getTime(1, 9, 20), apitest.BuildFix(0))
	team.Worker.ClockAt("out", getTime(1, 17, 0), apitest.BuildFix(0))
	request := submitCorrection(team.Worker, JSON{"clock_in_at": getTime(1, 9, 0), "replaced_record_ids": []any{original.ID}})
	require.Equal(t, api.AttendanceStatusLate, *team.Worker.GetDay("2027-03-01").Status)

	team.Manager.Approve(request)

	day := team.Worker.GetDay("2027-03-01")
	require.Equal(t, api.AttendanceStatusNormal, *day.Status)
	require.Equal(t, 480, day.WorkedMin)
	require.Equal(t, []api.AttendanceFlag{api.AttendanceFlagCorrected}, day.Flags)
	require.Equal(t, api.Correction{RequestID: request.ID, ApproverName: "Max Manager", ApprovedAt: getTime(1, 17, 0)}, *day.Records[0].Correction)
	require.Equal(t, []api.ClockRecord{original}, *day.ReplacedRecords)
}

func TestCorrectionDetailShowsTheDayWithoutCoordinates(t *testing.T) {
	env := apitest.New(t)
	team := env.NewTeam()
	clockIn := team.Worker.ClockAt("in", getTime(1, 9, 0), apitest.BuildFix(1))
	env.Clock.Set(getTime(2, 8, 0))

	day := team.Manager.LoadRequest(submitCorrection(team.Worker, JSON{"clock_out_at": getTime(1, 17, 0)})).Detail.Day

	require.Equal(t, clockIn.ID, day.Records[0].ID)
	require.Nil(t, day.Records[0].Lat)
}

func TestInvalidCorrectionGetsAFieldError(t *testing.T) {
	team := apitest.New(t).NewTeam()
	colleagueRecord := team.Colleague.ClockAt("in", getTime(1, 9, 0))
	team.Worker.ClockAt("in", getTime(1, 9, 0))
	team.Worker.Env.Clock.Set(getTime(1, 18, 0))
	tests := []struct {
		fields       JSON
		expectedPath string
	}{
		{JSON{}, "data.clock_in_at"},
		{JSON{"clock_out_at": "17:00"}, "data.clock_out_at"},
		{JSON{"clock_out_at": getTime(1, 19, 0)}, "data.clock_out_at"},
		{JSON{"clock_in_at": getTime(1, 8, 0)}, "data.clock_in_at"},
		{JSON{"clock_in_at": getTime(1, 7, 0), "clock_out_at": getTime(1, 6, 0)}, "data.clock_out_at"},
		{JSON{"clock_out_at": getTime(1, 17, 0), "date": "2027-02-20"}, "data.clock_out_at"},
		{JSON{"clock_out_at": getTime(1, 17, 0), "date": nil}, "data.date"},
		{JSON{"clock_out_at": getTime(1, 17, 0), "reason": " "}, "data.reason"},
		{JSON{"clock_out_at": getTime(1, 17, 0), "replaced_record_ids": []uuid.UUID{colleagueRecord.ID}}, "data.replaced_record_ids"},
	}
	for _, test := range tests {
		postCorrection(team.Worker, test.fields).RequireFieldError(test.expectedPath)
	}
}

func TestDuplicateCorrectionIsAppliedOnce(t *testing.T) {
	env := apitest.New(t)
	team := env.NewTeam()
	env.Clock.Set(getTime(2, 8, 0))
	fields := JSON{"clock_in_at": getTime(1, 9, 0), "clock_out_at": getTime(1, 17, 0)}
	first, second := submitCorrection(team.Worker, fields), submitCorrection(team.Worker, fields)

	team.Manager.Approve(first)
	team.Manager.Act(second, api.ApprovalActionTypeApprove).RequireError(http.StatusConflict, "correction_outdated")

	require.Len(t, team.Worker.GetDay("2027-03-01").Records, 2)
}

func TestReplacedClockInDoesNotBlockANewOne(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Worker.ClockAt("in", getTime(1, 8, 0))
	team.Worker.ClockAt("out", getTime(1, 9, 0))
	mistaken := team.Worker.ClockAt("in", getTime(1, 12, 0))
	fields := JSON{"clock_in_at": getTime(1, 10, 0), "clock_out_at": getTime(1, 11, 0), "replaced_record_ids": []any{mistaken.ID}}
	team.Manager.Approve(submitCorrection(team.Worker, fields))

	team.Worker.ClockAt("in", getTime(1, 13, 0))

	require.Len(t, team.Worker.GetDay("2027-03-01").Records, 5)
}

func TestCorrectedClockOutEndsTracking(t *testing.T) {
	env := apitest.New(t)
	team := env.NewTeam()
	team.Worker.ClockAt("in", getTime(1, 9, 0), JSON{"tracking_enabled": true})
	env.Clock.Set(getTime(1, 20, 0))

	team.Manager.Approve(submitCorrection(team.Worker, JSON{"clock_out_at": getTime(1, 17, 0)}))

	require.Equal(t, getTime(1, 17, 0), *listFirstOfMarchSessions(team.Worker)[0].EndedAt)
}

func TestLaterClockOutDoesNotExtendTracking(t *testing.T) {
	env := apitest.New(t)
	team := env.NewTeam()
	team.Worker.ClockAt("in", getTime(1, 9, 0), JSON{"tracking_enabled": true})
	original := team.Worker.ClockAt("out", getTime(1, 12, 0))
	env.Clock.Set(getTime(1, 20, 0))

	team.Manager.Approve(submitCorrection(team.Worker, JSON{"clock_out_at": getTime(1, 17, 0), "replaced_record_ids": []any{original.ID}}))

	require.Equal(t, getTime(1, 12, 0), *listFirstOfMarchSessions(team.Worker)[0].EndedAt)
}

func TestReplacingAnOpenClockInEndsItsTrackingAndKeepsTheRoute(t *testing.T) {
	env := apitest.New(t)
	team := env.NewTeam()
	original := team.Worker.ClockAt("in", getTime(1, 9, 0), JSON{"tracking_enabled": true})
	env.Clock.Set(getTime(1, 11, 0))

	team.Manager.Approve(submitCorrection(team.Worker, JSON{"clock_in_at": getTime(1, 9, 30), "replaced_record_ids": []any{original.ID}}))

	sessions := listFirstOfMarchSessions(team.Worker)
	require.Len(t, sessions, 1)
	require.Equal(t, getTime(1, 11, 0), *sessions[0].EndedAt)
}
