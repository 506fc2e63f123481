package leave_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestWeekendAndHolidayAreNotCharged(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Admin.AddHoliday("2027-03-08")

	request := submitLeave(team.Worker, "2027-03-05", "2027-03-09")

	require.Equal(t, 2.0, *request.DayCount)
	require.Equal(t, "Annual leave", request.Title)
	require.Equal(t, 2.0, team.Worker.GetLeaveBalance("Annual", 2027).PendingDays)
}

func TestOnlyShiftDatesAreChargedInAWeekWithShifts(t *testing.T) {
	team := apitest.New(t).NewTeam()
	template := team.Admin.AddTemplate("09:00", "17:00", nil)
	team.Admin.AddShift(team.Worker, "2027-03-08", template)
	team.Admin.AddShift(team.Worker, "2027-03-14", template)

	// Sunday 14 has a shift; Monday 15 and Tuesday 16 are in a week without shifts.
	require.Equal(t, 3.0, *submitLeave(team.Worker, "2027-03-11", "2027-03-16").DayCount)
	require.Equal(t, 0.0, *submitLeave(team.Worker, "2027-03-10", "2027-03-10").DayCount)
}

func TestWorkingDaysDecideTheCharge(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Admin.Put("/leave/working-days", JSON{"weekdays": []int{7, 1, 2, 3, 4}}).RequireSuccess()

	require.Equal(t, 1.0, *submitLeave(team.Worker, "2027-03-05", "2027-03-07").DayCount)
}

func TestEachDayIsChargedToItsOwnYear(t *testing.T) {
	team := apitest.New(t).NewTeam()

	team.Manager.GrantLeave(team.Worker, "2027-12-30", "2028-01-05")

	require.Equal(t, 2.0, team.Worker.GetLeaveBalance("Annual", 2027).TakenDays)
	require.Equal(t, 3.0, team.Worker.GetLeaveBalance("Annual", 2028).TakenDays)
}

func TestInvalidLeaveGetsAFieldError(t *testing.T) {
	team := apitest.New(t).NewTeam()
	submitLeave(team.Worker, "2027-04-05", "2027-04-06")
	tests := []struct {
		startDate, endDate string
		fields             JSON
		expectedPath       string
	}{
		{"", "2027-03-02", nil, "data.start_date"},
		{"2027-02-30", "2027-03-02", nil, "data.start_date"},
		{"1999-03-02", "1999-03-02", nil, "data.start_date"},
		{"2027-03-03", "2027-03-02", nil, "data.end_date"},
		{"2027-05-03", "2029-03-02", nil, "data.end_date"},
		{"2027-05-03", "2027-05-31", nil, "data.end_date"},
		{"2027-04-06", "2027-04-06", JSON{"half_day_period": "pm"}, "data.start_date"},
		{"2027-03-02", "2027-03-03", JSON{"half_day_period": "am"}, "data.half_day_period"},
		{"2027-03-02", "2027-03-02", JSON{"half_day_period": "noon"}, "data.half_day_period"},
		{"2027-03-02", "2027-03-02", JSON{"leave_type_id": 7}, "data.leave_type_id"},
		{"2027-03-02", "2027-03-02", JSON{"leave_type_id": team.Outsider.FindLeaveType("Sick").ID}, "data.leave_type_id"},
	}
	for _, test := range tests {
		team.Worker.SubmitLeave(test.startDate, test.endDate, test.fields).RequireFieldError(test.expectedPath)
	}
	require.Equal(t, 18.0, getRemainingDays(team.Worker, 2027))
}

func TestTwoHalfDaysOfDifferentTypesAreIndependent(t *testing.T) {
	team := apitest.New(t).NewTeam()
	sickFields := JSON{"half_day_period": "pm", "leave_type_id": team.Worker.FindLeaveType("Sick").ID}
	morning := team.Manager.GrantLeave(team.Worker, "2027-03-02", "2027-03-02", JSON{"half_day_period": "am"})
	team.Manager.GrantLeave(team.Worker, "2027-03-02", "2027-03-02", sickFields)
	require.Equal(t, api.AttendanceStatusLeave, *team.Worker.GetDay("2027-03-02").Status)
	require.Equal(t, 19.5, getRemainingDays(team.Worker, 2027))

	team.Worker.PostToRequest(morning, "cancel", JSON{}).RequireSuccess()

	require.Equal(t, 20.0, getRemainingDays(team.Worker, 2027))
	require.Equal(t, 0.5, team.Worker.GetLeaveBalance("Sick", 2027).TakenDays)
	require.Contains(t, team.Worker.GetDay("2027-03-02").Flags, api.AttendanceFlagHalfDayLeave)
}

func TestStartedLeaveIsCancelledOnlyByHR(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := team.Manager.GrantLeave(team.Worker, "2027-03-01", "2027-03-03")

	team.Worker.PostToRequest(request, "cancel", JSON{}).RequireStatus(http.StatusForbidden)
	team.Manager.PostToRequest(request, "cancel", JSON{}).RequireStatus(http.StatusForbidden)
	team.Admin.AddHRMember().PostToRequest(request, "cancel", JSON{}).RequireSuccess()

	require.Equal(t, 20.0, getRemainingDays(team.Worker, 2027))
}

func TestConcurrentSubmitsCannotOverdraw(t *testing.T) {
	team := apitest.New(t).NewTeam()
	setAnnualPolicy(team.Admin, 2, 0)
	form := team.Worker.FindForm(api.RequestKindLeave)
	var senders []func() *apitest.Response
	for _, date := range []string{"2027-03-08", "2027-03-09", "2027-03-10", "2027-03-11", "2027-03-11"} {
		senders = append(senders, func() *apitest.Response {
			return team.Worker.SubmitForm(form, JSON{"start_date": date, "end_date": date})
		})
	}

	statuses := apitest.ListStatuses(apitest.SendConcurrently(senders...))

	require.ElementsMatch(t, []int{201, 201, 422, 422, 422}, statuses)
	require.Zero(t, getRemainingDays(team.Worker, 2027))
}

func TestApproverSeesBalanceShiftsAndWhoElseIsAway(t *testing.T) {
	team := apitest.New(t).NewTeam()
	shift := team.Admin.AddShift(team.Worker, "2027-03-09", team.Admin.AddTemplate("09:00", "17:00", nil))
	submitLeave(team.Colleague, "2027-03-10", "2027-03-12")
	team.Admin.GrantLeave(team.OtherManager, "2027-03-09", "2027-03-09")

	detail := team.Manager.LoadRequest(submitLeave(team.Worker, "2027-03-08", "2027-03-10")).Detail

	require.Equal(t, 19.0, *detail.Leave.Balances[0].RemainingDays)
	require.Equal(t, []api.Shift{shift}, detail.Leave.Shifts)
	require.Len(t, detail.Leave.OthersAway, 1)
	require.Equal(t, "Cal Colleague", detail.Leave.OthersAway[0].MemberName)
	require.Equal(t, "Annual", detail.Labels[team.Worker.FindLeaveType("Annual").ID.String()])
}

func TestPreviewReservesNothingAndHidesAColleaguesLeaveType(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Manager.GrantLeave(team.Colleague, "2027-03-08", "2027-03-08")
	submitLeave(team.Colleague, "2027-03-09", "2027-03-09")

	preview := apitest.Decode[api.RequestPreview](team.Worker.Post("/request-previews", JSON{
		"template_id": team.Worker.FindForm(api.RequestKindLeave).ID, "data": JSON{"start_date": "2027-03-08", "end_date": "2027-03-09"},
	}))

	require.Equal(t, 2.0, *preview.DayCount)
	require.Equal(t, 20.0, getRemainingDays(team.Worker, 2027))
	require.Len(t, preview.Leave.OthersAway, 1)
	require.Nil(t, preview.Leave.OthersAway[0].LeaveTypeName)
}

func TestAbsencesFollowTheCallersScope(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Manager.GrantLeave(team.Worker, "2027-03-08", "2027-03-08", JSON{"half_day_period": "pm"})
	submitLeave(team.Worker, "2027-03-09", "2027-03-09")
	listAbsences := func(client *apitest.Client) []api.Absence {
		return apitest.Decode[api.AbsencePage](client.Get("/leave/absences?from=2027-03-01&to=2027-03-31")).Items
	}

	require.Len(t, listAbsences(team.Director), 2)
	require.Equal(t, "Annual", *listAbsences(team.Admin.AddHRMember())[1].LeaveTypeName)
	require.Empty(t, listAbsences(team.OtherManager))
	require.Empty(t, listAbsences(team.Outsider))
	date := api.Date{Time: apitest.GetMarchTime(8, 0, 0)}
	require.Equal(t, []api.Absence{
		{MemberID: team.Worker.ID, MemberName: "Wen Worker", StartDate: date, EndDate: date, HalfDayPeriod: new(api.HalfDayPeriodPm)},
	}, listAbsences(team.Colleague))
}

func TestPreviewShowsEachYearsBalanceAfterTheLeave(t *testing.T) {
	team := apitest.New(t).NewTeam()

	preview := apitest.Decode[api.RequestPreview](team.Worker.Post("/request-previews", JSON{
		"template_id": team.Worker.FindForm(api.RequestKindLeave).ID, "data": JSON{"start_date": "2027-12-30", "end_date": "2028-01-03"},
	}))

	require.Equal(t, 18.0, *preview.Leave.Balances[0].RemainingDays)
	require.Equal(t, 19.0, *preview.Leave.Balances[1].RemainingDays)
}

func TestRepeatedSubmissionDoesNotOverlapItself(t *testing.T) {
	worker := apitest.New(t).NewTeam().Worker
	input := JSON{
		"id": uuid.New(), "template_id": worker.FindForm(api.RequestKindLeave).ID, "data": JSON{"start_date": "2027-03-10", "end_date": "2027-03-11"},
	}
	submit := func() *apitest.Response { return worker.Post("/requests", input) }

	require.Equal(t, []int{201, 201, 201}, apitest.ListStatuses(apitest.SendConcurrently(submit, submit, submit)))
	require.InDelta(t, 18, getRemainingDays(worker, 2027), 0)
}
