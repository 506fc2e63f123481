package workflow_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestOffboardingGivesANamedStepToTheSuccessor(t *testing.T) {
	team := apitest.New(t).NewTeam()
	form := team.Admin.FindFormByName("General request")
	team.Admin.Put("/approval-flows/"+form.FlowID.String(), JSON{"name": "Named", "steps": []JSON{{"type": "member", "ref": team.OtherManager.ID}}}).RequireSuccess()
	request := apitest.Decode[api.Request](team.Worker.SubmitForm(form, JSON{"subject": "Permit"}))

	team.Admin.Post("/members/"+team.OtherManager.ID.String()+"/offboard", JSON{"successor_id": team.Director.ID}).RequireSuccess()

	require.Equal(t, []string{team.Director.Name}, team.Worker.LoadRequest(request).ApproverNames)
}

func TestOffboardingNeverGivesTheSuccessorTheirOwnRequest(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := apitest.Decode[api.Request](team.Manager.SubmitForm(team.Admin.FindFormByName("General request"), JSON{"subject": "Permit"}))

	team.Admin.Post("/members/"+team.Director.ID.String()+"/offboard", JSON{"successor_id": team.Manager.ID}).RequireSuccess()

	require.Equal(t, []string{team.Admin.Name}, team.Manager.LoadRequest(request).ApproverNames)
}
