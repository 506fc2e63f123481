package workflow_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestSubmittedRequestKeepsItsFlow(t *testing.T) {
	team := apitest.New(t).NewTeam()
	form := createForm(team.Admin, buildMemberStep(team.Manager), buildMemberStep(team.Director))
	request := submitForm(team.Worker, form, nil)
	team.Admin.Put("/approval-flows/"+form.FlowID.String(), JSON{"name": "Flow", "steps": []JSON{buildMemberStep(team.OtherManager)}}).RequireSuccess()

	require.Equal(t, api.RequestStateApproved, team.Director.Approve(team.Manager.Approve(request)).State)
	require.Equal(t, []string{"Oli Other"}, submitForm(team.Worker, form, nil).ApproverNames)
}

func TestRoleStepExcludesSubmitter(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := submitForm(team.Manager, createForm(team.Admin, JSON{"type": "role", "ref": "manager"}), nil)
	team.Manager.Act(request, approve).RequireStatus(http.StatusForbidden)
	require.Equal(t, []string{"Dina Director", "Oli Other"}, request.ApproverNames)
}

func TestStepWithoutEligibleApproverFallsToAdmins(t *testing.T) {
	team := apitest.New(t).NewTeam()
	for _, step := range []JSON{managerStep, {"type": "role", "ref": "hr"}, buildMemberStep(team.OtherManager)} {
		request := submitForm(team.OtherManager, createForm(team.Admin, step), nil)
		require.Equal(t, []string{"Ana Admin"}, request.ApproverNames)
		require.Equal(t, api.ApproverFallbackAdmins, team.Admin.LoadRequest(request).Detail.Chain[0].Fallback)
	}
}

func TestSoleAdminApprovesOwnRequestAndChainSaysSo(t *testing.T) {
	admin := apitest.New(t).Register()
	request := admin.Approve(submitGeneral(admin, "Laptop"))
	admin.AddMember("Bo Admin", JSON{"role": "admin"})
	require.Equal(t, api.ApproverFallbackSoleAdmin, admin.LoadRequest(request).Detail.Chain[0].Fallback)
}

func TestSecondAdminEndsSelfApproval(t *testing.T) {
	admin := apitest.New(t).Register()
	request := submitGeneral(admin, "Laptop")
	secondAdmin := admin.AddMember("Bo Admin", JSON{"role": "admin"})
	admin.Act(request, approve).RequireStatus(http.StatusForbidden)
	secondAdmin.Approve(request)
}

func TestConditionsSelectSteps(t *testing.T) {
	team := apitest.New(t).NewTeam()
	form := createForm(team.Admin, JSON{"type": "member", "ref": team.Director.ID, "min_amount_minor": 1000})
	require.Equal(t, []string{"Dina Director"}, submitForm(team.Worker, form, JSON{"amount": 1000}).ApproverNames)

	chain := team.Manager.LoadRequest(submitForm(team.Worker, form, JSON{"amount": 999})).Detail.Chain
	require.Equal(t, []string{"skipped", "current"}, listStepStates(chain))
	require.Equal(t, api.ApproverFallbackManager, chain[1].Fallback)
}

func TestDeactivatedApproversRequestMovesToAdmins(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := submitForm(team.Worker, createForm(team.Admin, buildMemberStep(team.OtherManager)), nil)
	team.Admin.PatchMember(team.OtherManager, JSON{"active": false}).RequireSuccess()
	require.Equal(t, []string{"Approval needed"}, listNotificationTitles(team.Admin))
	team.Admin.Approve(request)
}

func TestSubmissionDuringDeactivationIsNeverStranded(t *testing.T) {
	team := apitest.New(t).NewTeam()
	form := createForm(team.Admin, buildMemberStep(team.OtherManager))
	submit := func() *apitest.Response { return team.Worker.SubmitForm(form, nil) }
	deactivate := func() *apitest.Response { return team.Admin.PatchMember(team.OtherManager, JSON{"active": false}) }
	apitest.SendConcurrently(submit, submit, deactivate, submit, submit)
	require.Len(t, listTitles(team.Admin, "view=to_approve"), 4)
}

func TestManagerChangeMovesPendingRequest(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := submitGeneral(team.Worker, "Parking")
	team.Admin.PatchMember(team.Worker, JSON{"manager_id": team.OtherManager.ID}).RequireSuccess()
	require.Equal(t, []string{"Oli Other"}, team.Manager.LoadRequest(request).ApproverNames)
	team.Manager.Act(request, approve).RequireStatus(http.StatusForbidden)
}

func TestPermissionChangeMovesRoleStep(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := submitForm(team.Worker, createForm(team.Admin, JSON{"type": "role", "ref": "finance"}), nil)
	team.Admin.PatchMember(team.Colleague, JSON{"permissions": []string{"finance"}}).RequireSuccess()
	require.Equal(t, []string{"Cal Colleague"}, team.Worker.LoadRequest(request).ApproverNames)
	team.Admin.PatchMember(team.Colleague, JSON{"permissions": []string{}}).RequireSuccess()
	team.Colleague.Act(request, approve).RequireStatus(http.StatusForbidden)
}

func TestDeactivatedSubmittersRequestIsDecidedButNotReturned(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := submitGeneral(team.Worker, "Parking")
	team.Admin.PatchMember(team.Worker, JSON{"active": false}).RequireSuccess()
	team.Manager.Act(request, returnAction).RequireError(http.StatusConflict, "submitter_inactive")
	team.Manager.Approve(request)
}

func TestReminderIsSentOncePerWait(t *testing.T) {
	env := apitest.NewIsolated(t)
	team := env.NewTeam()
	request := submitForm(team.Worker, createForm(team.Admin, managerStep, buildMemberStep(team.Director)), nil)
	remindAfter := func(elapsed time.Duration) {
		env.Clock.Set(apitest.StartTime.Add(elapsed))
		env.RunScheduledJob("remind_approvers")
	}
	expected := []string{"Still waiting for your approval", "Approval needed"}

	remindAfter(48*time.Hour - time.Second)
	require.Len(t, team.Manager.ListNotifications(), 1)
	remindAfter(48 * time.Hour)
	remindAfter(97 * time.Hour)
	require.Equal(t, expected, listNotificationTitles(team.Manager))

	team.Manager.Approve(request)
	remindAfter(145 * time.Hour)
	require.Equal(t, expected, listNotificationTitles(team.Director))
}
