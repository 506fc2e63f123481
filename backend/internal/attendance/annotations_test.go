package attendance_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestLeaveApprovedAfterWorkIsFlagged(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Worker.ClockAt("in", getTime(1, 9, 0), apitest.BuildFix(0))
	team.Worker.ClockAt("out", getTime(1, 17, 0), apitest.BuildFix(0))
	request := apitest.Decode[api.Request](team.Worker.SubmitLeave("2027-03-01", "2027-03-01"))
	require.Equal(t, api.AttendanceStatusNormal, *team.Worker.GetDay("2027-03-01").Status)

	team.Manager.Approve(request)

	day := team.Worker.GetDay("2027-03-01")
	require.Equal(t, api.AttendanceStatusLeave, *day.Status)
	require.Equal(t, []api.AttendanceFlag{api.AttendanceFlagWorkedOnLeave}, day.Flags)
	require.Equal(t, []api.DayLeave{
		{RequestID: request.ID, LeaveTypeID: team.Worker.FindLeaveType("Annual").ID, LeaveTypeName: "Annual", DayCount: 1},
	}, *day.Leave)
}

func TestHolidayIsNamedOnItsDay(t *testing.T) {
	admin := apitest.New(t).Register()
	holiday := admin.AddHoliday("2027-03-08")

	day := admin.GetDay("2027-03-08")

	require.Equal(t, holiday.Name, *day.HolidayName)
	require.Equal(t, []api.AttendanceFlag{api.AttendanceFlagHoliday}, day.Flags)
}

func TestTeamViewsShowWhoIsOnLeave(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Admin.AddShift(team.Worker, "2027-03-01", team.Admin.AddTemplate("07:00", "15:00", nil))

	team.Manager.GrantLeave(team.Worker, "2027-03-01", "2027-03-01")

	require.Equal(t, presenceByName{"Wen Worker": "leave", "Cal Colleague": "off"}, listPresence(team.Manager, ""))
	require.Equal(t, api.TeamSummary{MemberCount: 2, LeaveCount: 1, LeaveNames: []string{team.Worker.Name}}, *apitest.Decode[api.Portal](team.Manager.Get("/portal")).Team)
}

func TestHRSeesAttendanceWithoutCoordinates(t *testing.T) {
	team := apitest.New(t).NewTeam()
	hr := team.Admin.AddHRMember()
	original := team.Worker.ClockAt("in", getTime(1, 9, 20), apitest.BuildFix(1))
	clockOut := team.Worker.ClockAt("out", getTime(1, 17, 0), apitest.BuildFix(1))
	team.Manager.Approve(submitCorrection(team.Worker, JSON{"clock_in_at": getTime(1, 9, 0), "replaced_record_ids": []any{original.ID}}))

	for _, path := range []string{"/attendance?month=2027-03&member_id=" + team.Worker.ID.String(), "/team/attendance"} {
		body := string(hr.Get(path).Body)
		require.Contains(t, body, original.ID.String())
		require.Contains(t, body, clockOut.ID.String())
		require.NotContains(t, body, `"lat"`)
		require.Contains(t, string(team.Manager.Get(path).Body), `"lat"`)
	}
	hr.Get("/route?member_id=" + team.Worker.ID.String()).RequireStatus(http.StatusForbidden)
}

func TestOvertimeCountsOnlyWhileApproved(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := apitest.Decode[api.Request](team.Worker.Submit(api.RequestKindOvertime, JSON{"date": "2027-03-01", "minutes": 90}))
	require.Nil(t, team.Worker.GetDay("2027-03-01").OvertimeMin)

	team.Manager.Approve(request)
	require.Equal(t, 90, *team.Worker.GetDay("2027-03-01").OvertimeMin)

	team.Worker.PostToRequest(request, "cancel", JSON{}).RequireSuccess()
	require.Nil(t, team.Worker.GetDay("2027-03-01").OvertimeMin)
}

func TestDateHasOneOvertimeRequestAtATime(t *testing.T) {
	team := apitest.New(t).NewTeam()
	data := JSON{"date": "2027-03-01", "minutes": 90}
	request := apitest.Decode[api.Request](team.Worker.Submit(api.RequestKindOvertime, data))
	team.Worker.Submit(api.RequestKindOvertime, data).RequireFieldError("data.date")

	team.Manager.Act(request, api.ApprovalActionTypeReject).RequireSuccess()
	team.Manager.GrantRequest(team.Worker, api.RequestKindOvertime, data)

	team.Worker.Submit(api.RequestKindOvertime, data).RequireFieldError("data.date")
}

func TestOvertimeMinutesAreAWholeNumberWithinADay(t *testing.T) {
	admin := apitest.New(t).Register()
	for _, minutes := range []any{nil, 0, 1.5, 1441, "90"} {
		admin.Submit(api.RequestKindOvertime, JSON{"date": "2027-03-01", "minutes": minutes}).RequireFieldError("data.minutes")
	}
}

func TestOvertimeDraftWithoutMinutesHasItsDate(t *testing.T) {
	admin := apitest.New(t).Register()
	input := JSON{"template_id": admin.FindForm(api.RequestKindOvertime).ID, "data": JSON{"date": "2027-03-01"}}

	draft := apitest.Decode[api.Request](admin.Put("/requests/"+uuid.NewString()+"/draft", input))

	require.Equal(t, "2027-03-01", draft.StartDate.String())
}
