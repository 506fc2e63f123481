package office_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func putFulfiller(admin, fulfiller *apitest.Client) *apitest.Response {
	form := admin.FindFormByName("Repair")
	return admin.Put("/form-templates/"+form.ID.String(), JSON{
		"name": form.Name, "kind": form.Kind, "flow_id": form.FlowID, "fields": form.Fields, "fulfiller_id": fulfiller.ID,
	})
}

func submitRepair(member *apitest.Client) api.Request {
	return apitest.Decode[api.Request](member.SubmitForm(member.FindFormByName("Repair"), JSON{"item": "Kitchen tap", "needed_by": "2027-03-05"}))
}

func TestApprovedServiceRequestBecomesATaskOfTheFulfiller(t *testing.T) {
	team := apitest.New(t).NewTeam()
	putFulfiller(team.Admin, team.Colleague).RequireSuccess()

	request := team.Manager.Approve(submitRepair(team.Worker))

	require.Equal(t, team.Colleague.Name, *team.Worker.LoadRequest(request).Detail.Task.AssigneeName)
	task := apitest.Decode[api.Task](team.Colleague.Get("/tasks/" + team.Manager.LoadRequest(request).Detail.Task.ID.String()))
	require.Equal(t, "Repair request from Wen Worker\nWhat needs fixing: Kitchen tap\nNeeded by: 5 Mar 2027", task.Description)
	require.Equal(t, "2027-03-05", task.Due.String())
}

func TestFinalApproverGetsTheTaskOnceTheFulfillerIsDeactivated(t *testing.T) {
	team := apitest.New(t).NewTeam()
	putFulfiller(team.Admin, team.OtherManager).RequireSuccess()
	team.Admin.PatchMember(team.OtherManager, JSON{"active": false}).RequireSuccess()

	request := team.Manager.Approve(submitRepair(team.Worker))

	require.Equal(t, team.Manager.Name, *team.Worker.LoadRequest(request).Detail.Task.AssigneeName)
}

func TestFulfillerMustBeAnActiveMember(t *testing.T) {
	team := apitest.New(t).NewTeam()

	putFulfiller(team.Admin, team.Outsider).RequireFieldError("fulfiller_id")
}

func TestOffboardingGivesFormsToTheSuccessor(t *testing.T) {
	team := apitest.New(t).NewTeam()
	putFulfiller(team.Admin, team.Colleague).RequireSuccess()

	offboard(team.Admin, team.Colleague, team.Worker)

	require.Equal(t, team.Worker.ID, team.Admin.FindFormByName("Repair").Fulfiller.ID)
}
