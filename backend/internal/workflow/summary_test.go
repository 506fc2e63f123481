package workflow_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestStepNumberAndCountLeaveOutSkippedSteps(t *testing.T) {
	team := apitest.New(t).NewTeam()
	skippedStep := JSON{"type": "role", "ref": "admin", "min_amount_minor": 1000}
	form := createForm(team.Admin, skippedStep, managerStep, skippedStep, buildMemberStep(team.OtherManager), skippedStep)
	getPosition := func(request api.Request) [3]int { return [3]int{request.Step, request.StepNumber, request.StepCount} }

	request := submitForm(team.Worker, form, nil)

	require.Equal(t, [3]int{1, 1, 2}, getPosition(request))
	require.Equal(t, [3]int{1, 1, 2}, getPosition(team.Worker.LoadRequest(request)))
	require.Equal(t, [3]int{3, 2, 2}, getPosition(team.Manager.Approve(request)))
}

func TestListShowsTheCommentOfTheLatestReturnOrRejection(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := submitGeneral(team.Worker, "Parking")
	getComment := func() *string {
		return apitest.Decode[api.RequestPage](team.Worker.Get("/requests")).Items[0].DecisionComment
	}

	team.Manager.PostToRequest(request, "actions", JSON{"action": returnAction, "step": 0, "comment": "Which car park?"}).RequireSuccess()
	team.Worker.PostToRequest(request, "comments", JSON{"comment": "I’ll check."}).RequireSuccess()
	require.Equal(t, new("Which car park?"), getComment())

	team.Worker.PostToRequest(request, "resubmit", JSON{"data": JSON{"subject": "North car park"}}).RequireSuccess()
	require.Nil(t, getComment())

	team.Manager.PostToRequest(request, "actions", JSON{"action": reject, "step": 0}).RequireSuccess()
	require.Nil(t, getComment())
}

func TestListNamesTheCurrentApproversAfterEachChange(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := submitForm(team.Worker, createForm(team.Admin, managerStep, buildMemberStep(team.OtherManager)), nil)
	listApproverNames := func() []string {
		return apitest.Decode[api.RequestPage](team.Worker.Get("/requests")).Items[0].ApproverNames
	}
	require.Equal(t, []string{team.Manager.Name}, listApproverNames())

	request = team.Manager.Approve(request)
	require.Equal(t, []string{team.OtherManager.Name}, listApproverNames())

	team.Admin.PatchMember(team.OtherManager, JSON{"active": false}).RequireSuccess()
	require.Equal(t, []string{team.Admin.Name}, listApproverNames())

	team.Admin.Approve(request)
	require.Empty(t, listApproverNames())
}
