package attendance_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

// newTeamWithDeactivatedWorker returns a team whose worker left without clocking out, and the fields that add the clock-out.
func newTeamWithDeactivatedWorker(t *testing.T) (apitest.Team, JSON) {
	env := apitest.New(t)
	team := env.NewTeam()
	team.Worker.ClockAt("in", getTime(1, 9, 0), apitest.BuildFix(0))
	env.Clock.Set(getTime(2, 12, 0))
	team.Admin.Patch("/members/"+team.Worker.ID.String(), JSON{"active": false}).RequireSuccess()
	return team, JSON{"member_id": team.Worker.ID, "clock_out_at": getTime(1, 17, 0)}
}

func TestHRCorrectsTheDayOfADeactivatedMember(t *testing.T) {
	team, fields := newTeamWithDeactivatedWorker(t)

	team.Admin.Approve(submitCorrection(team.Admin.AddHRMember(), fields))

	month := apitest.Decode[api.AttendanceMonth](team.Admin.Get("/attendance?month=2027-03&member_id=" + team.Worker.ID.String()))
	require.Equal(t, 480, month.Days[0].WorkedMin)
}

func TestApproverSeesTheDayOfTheDeactivatedMember(t *testing.T) {
	team, fields := newTeamWithDeactivatedWorker(t)

	day := team.Admin.LoadRequest(submitCorrection(team.Admin.AddHRMember(), fields)).Detail.Day

	require.Equal(t, team.Worker.ID, day.Records[0].MemberID)
}

func TestManagerCannotCorrectAnotherMembersDay(t *testing.T) {
	team, fields := newTeamWithDeactivatedWorker(t)

	postCorrection(team.Manager, fields).RequireFieldError("data.member_id")
}

func TestHRCannotCorrectTheDayOfAnActiveMember(t *testing.T) {
	team, fields := newTeamWithDeactivatedWorker(t)
	fields["member_id"] = team.Colleague.ID

	postCorrection(team.Admin.AddHRMember(), fields).RequireFieldError("data.member_id")
}

func TestDraftThatNamesAnotherMemberShowsNoDay(t *testing.T) {
	team, fields := newTeamWithDeactivatedWorker(t)
	fields["date"] = "2027-03-01"
	input := JSON{"template_id": team.Colleague.FindForm(api.RequestKindCorrection).ID, "data": fields}

	draft := apitest.Decode[api.Request](team.Colleague.Put("/requests/"+uuid.NewString()+"/draft", input))

	require.Nil(t, team.Colleague.LoadRequest(draft).Detail.Day)
}

func TestPendingCorrectionIsAnExceptionOfTheDeactivatedMember(t *testing.T) {
	team, fields := newTeamWithDeactivatedWorker(t)
	request := submitCorrection(team.Admin.AddHRMember(), fields)

	exceptions := apitest.Decode[api.TimesheetExceptionPage](team.Admin.Get("/timesheets/exceptions?from=2027-03-01&to=2027-03-01")).Items

	require.Len(t, exceptions, 2) // The other is the missing clock-out.
	require.Equal(t, []any{team.Worker.ID, &request.ID}, []any{exceptions[1].MemberID, exceptions[1].RequestID})
}
