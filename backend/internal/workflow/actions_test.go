package workflow_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/page"
)

func TestRequestAdvancesStepByStep(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := submitForm(team.Worker, createForm(team.Admin, managerStep, buildMemberStep(team.OtherManager)), nil)
	require.Equal(t, []string{"Max Manager"}, request.ApproverNames)
	team.OtherManager.Act(request, approve).RequireStatus(http.StatusForbidden)

	request = team.Manager.Approve(request)
	require.Equal(t, []string{"approved", "current"}, listStepStates(team.Worker.LoadRequest(request).Detail.Chain))

	require.Equal(t, api.RequestStateApproved, team.OtherManager.Approve(request).State)
	require.Equal(t, []string{"Request approved", "Request moved to the next approver"}, listNotificationTitles(team.Worker))
}

func TestRejectionEndsRequestAndNotifiesSubmitter(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := submitGeneral(team.Worker, "Parking")
	team.Manager.PostToRequest(request, "actions", JSON{"action": reject, "step": 0, "comment": " No spaces left. "}).RequireSuccess()

	require.Equal(t, api.RequestStateRejected, team.Worker.LoadRequest(request).State)
	notification := team.Worker.ListNotifications()[0]
	require.Equal(t, "Max Manager rejected “Parking” (General request). No spaces left.", notification.Body)
	require.Equal(t, request.ID, *notification.Link.ID)
}

func TestSecondActionOnStepIsConflict(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := submitForm(team.Worker, createForm(team.Admin, managerStep, buildMemberStep(team.Manager)), nil)
	team.Manager.Approve(request)
	team.Manager.Act(request, approve).RequireError(http.StatusConflict, "step_not_current")
	require.Equal(t, api.RequestStatePending, team.Worker.LoadRequest(request).State)
}

func TestConcurrentApproveAndRejectHaveOneWinner(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := submitForm(team.Worker, createForm(team.Admin, JSON{"type": "role", "ref": "manager"}), nil)
	responses := apitest.SendConcurrently(
		func() *apitest.Response { return team.Manager.Act(request, approve) },
		func() *apitest.Response { return team.OtherManager.Act(request, reject) },
	)
	require.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, apitest.ListStatuses(responses))
	require.Len(t, team.Worker.ListNotifications(), 1)
}

func TestResubmissionTakesCurrentFlowAndKeepsHistory(t *testing.T) {
	team := apitest.New(t).NewTeam()
	form := createForm(team.Admin, managerStep, buildMemberStep(team.Director))
	request := team.Manager.Approve(submitForm(team.Worker, form, nil))
	team.Director.Act(request, returnAction).RequireSuccess()
	team.Admin.Put("/approval-flows/"+form.FlowID.String(), JSON{"name": "Flow", "steps": []JSON{buildMemberStep(team.OtherManager)}}).RequireSuccess()

	team.Worker.PostToRequest(request, "resubmit", JSON{"data": JSON{"subject": "Edited"}}).RequireSuccess()

	request = team.Director.LoadRequest(request)
	require.Equal(t, []any{"Edited", 0, 2, []string{"Oli Other"}}, []any{request.Title, request.Step, request.Revision, request.ApproverNames})
	require.Equal(t, []string{"current"}, listStepStates(request.Detail.Chain))
	eventTypes := page.Map(request.Detail.History, func(event api.RequestEvent) string { return string(event.Type) })
	require.Equal(t, []string{"submit", "approve", "return", "submit"}, eventTypes)
}

func TestActionOnEarlierRevisionIsConflict(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := submitGeneral(team.Worker, "First")
	team.Manager.Act(request, returnAction).RequireSuccess()
	team.Worker.PostToRequest(request, "resubmit", JSON{"data": JSON{"subject": "Second"}}).RequireSuccess()
	team.Manager.Act(request, approve).RequireError(http.StatusConflict, "step_not_current")
}

func TestOnlySubmitterResubmitsAndOnlyAfterReturn(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request, content := submitGeneral(team.Worker, "First"), JSON{"data": JSON{"subject": "Second"}}
	team.Worker.PostToRequest(request, "resubmit", content).RequireError(http.StatusConflict, "not_returned")
	team.Manager.Act(request, returnAction).RequireSuccess()
	team.Admin.PostToRequest(request, "resubmit", content).RequireStatus(http.StatusForbidden)
}

func TestOnlySubmitterWithdrawsAndOnlyWhilePending(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := submitGeneral(team.Worker, "Parking")
	team.Admin.PostToRequest(request, "withdraw", nil).RequireStatus(http.StatusForbidden)
	team.Worker.PostToRequest(request, "withdraw", nil).RequireSuccess()
	team.Worker.PostToRequest(request, "withdraw", nil).RequireError(http.StatusConflict, "not_pending")
	require.Empty(t, listTitles(team.Manager, "view=to_approve"))
}

func TestGeneralRequestCannotBeCancelled(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := team.Manager.Approve(submitGeneral(team.Worker, "Parking"))
	team.Admin.PostToRequest(request, "cancel", JSON{}).RequireStatus(http.StatusForbidden)
}

func TestReassignmentMovesCurrentStep(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := submitGeneral(team.Worker, "Parking")
	team.Admin.PostToRequest(request, "reassign", JSON{"member_id": team.OtherManager.ID, "step": 0}).RequireSuccess()

	team.Manager.Act(request, approve).RequireStatus(http.StatusForbidden)
	require.Equal(t, []string{"Approval needed"}, listNotificationTitles(team.OtherManager))
	team.OtherManager.Approve(request)
	require.Equal(t, api.ApproverFallbackReassigned, team.Worker.LoadRequest(request).Detail.Chain[0].Fallback)
}

func TestReassignmentRefusesBadInput(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := submitGeneral(team.Worker, "Parking")
	team.Manager.PostToRequest(request, "reassign", JSON{"member_id": team.Director.ID, "step": 0}).RequireStatus(http.StatusForbidden)
	team.Admin.PostToRequest(request, "reassign", JSON{"member_id": team.Director.ID, "step": 1}).RequireStatus(http.StatusConflict)
	for _, assignee := range []*apitest.Client{team.Worker, team.Outsider} {
		team.Admin.PostToRequest(request, "reassign", JSON{"member_id": assignee.ID, "step": 0}).RequireFieldError("member_id")
	}
}

func TestRepeatedCommentIsStoredOnce(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request, comment := submitGeneral(team.Worker, "Parking"), JSON{"id": uuid.New(), "comment": "Which car?"}
	for range 2 {
		team.Manager.PostToRequest(request, "comments", comment).RequireStatus(http.StatusCreated)
	}
	team.Worker.PostToRequest(request, "comments", comment).RequireError(http.StatusConflict, "id_conflict")
	require.Equal(t, []string{"New comment"}, listNotificationTitles(team.Worker))
}

func TestDetailListsCallersOperations(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := submitGeneral(team.Worker, "Parking")
	for client, expected := range map[*apitest.Client][]api.RequestOperation{
		team.Worker: {"withdraw"}, team.Manager: {"decide"}, team.Director: {}, team.Admin: {"reassign"},
	} {
		require.Equal(t, expected, client.LoadRequest(request).Detail.AllowedOperations, client.Name)
	}
}

func TestSubmissionReachesApproversSocket(t *testing.T) {
	team := apitest.New(t).NewTeam()
	socket := team.Manager.OpenSocket()
	request := submitGeneral(team.Worker, "Parking")
	require.Equal(t, request.ID, *socket.WaitForEvent(api.LiveTopicRequests).ID)
}
