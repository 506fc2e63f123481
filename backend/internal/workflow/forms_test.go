package workflow_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestNewOrganisationHasPresetFormsOnManagerFlow(t *testing.T) {
	flows := apitest.Decode[api.ApprovalFlowPage](apitest.New(t).Register().Get("/approval-flows")).Items
	require.Len(t, flows, 1)
	require.Equal(t, []api.FlowStep{{Type: api.StepTypeManager}}, flows[0].Steps)
	require.Subset(t, flows[0].FormNames, []string{"Business trip", "Expense claim", "General request", "Purchase"})
}

func TestOnlyAdminsConfigureFormsAndFlows(t *testing.T) {
	team := apitest.New(t).NewTeam()
	form, manager := createForm(team.Admin, managerStep), team.Manager
	formPath, flowPath := "/form-templates/"+form.ID.String(), "/approval-flows/"+form.FlowID.String()
	flow := JSON{"name": "Flow", "steps": []JSON{managerStep}, "member_id": manager.ID}
	for _, response := range []*apitest.Response{
		manager.Get("/approval-flows"), manager.Post("/approval-flows", flow), manager.Put(flowPath, flow), manager.Delete(flowPath),
		manager.Post("/approval-flow-previews", flow), manager.Post("/form-templates", form), manager.Put(formPath, form), manager.Delete(formPath),
	} {
		response.RequireStatus(http.StatusForbidden)
	}
}

func TestOtherOrganisationCannotUseFormOrFlow(t *testing.T) {
	team := apitest.New(t).NewTeam()
	form := createForm(team.Admin, managerStep)
	team.Outsider.SubmitForm(form, nil).RequireStatus(http.StatusNotFound)
	team.Outsider.Delete("/form-templates/" + form.ID.String()).RequireStatus(http.StatusNotFound)
	postForm(team.Outsider, form.FlowID, "general").RequireFieldError("flow_id")
}

func TestFlowRefusesInvalidRefs(t *testing.T) {
	team := apitest.New(t).NewTeam()
	for _, step := range []JSON{{"type": "role"}, {"type": "role", "ref": "king"}, {"type": "member", "ref": "x"}, buildMemberStep(team.Outsider)} {
		team.Admin.Post("/approval-flows", JSON{"name": "Flow", "steps": []JSON{managerStep, step}}).RequireFieldError("steps.1.ref")
	}
}

func TestFlowNamesItsMembers(t *testing.T) {
	admin := apitest.New(t).Register()
	require.Equal(t, "Ana Admin", *createFlow(admin, buildMemberStep(admin)).Steps[0].RefName)
}

func TestFlowPreviewAppliesEitherCondition(t *testing.T) {
	team := apitest.New(t).NewTeam()
	chain := apitest.Decode[api.FlowPreview](team.Admin.Post("/approval-flow-previews", JSON{
		"member_id": team.Worker.ID, "day_count": 3,
		"steps": []JSON{{"type": "manager", "min_days": 3, "min_amount_minor": 100}, {"type": "role", "ref": "admin", "min_days": 3.5}},
	})).Chain
	require.Equal(t, []string{"waiting", "skipped"}, listStepStates(chain))
	require.Equal(t, team.Manager.ID, chain[0].Approvers[0].ID)
}

func TestFlowIsArchivedOnlyAfterItsForms(t *testing.T) {
	admin := apitest.New(t).Register()
	form := createForm(admin, managerStep)
	admin.Delete("/approval-flows/"+form.FlowID.String()).RequireError(http.StatusConflict, "flow_in_use")
	admin.Delete("/form-templates/" + form.ID.String()).RequireSuccess()
	admin.Delete("/approval-flows/" + form.FlowID.String()).RequireSuccess()
}

func TestFormRefusesInvalidFields(t *testing.T) {
	admin := apitest.New(t).Register()
	flowID := createFlow(admin, managerStep).ID
	postForm(admin, flowID, "general", buildField("a.b", "text")).RequireFieldError("fields.0.key")
	postForm(admin, flowID, "expense", buildField("title", "text")).RequireFieldError("fields.0.key")
	postForm(admin, flowID, "general", buildField("size", "choice")).RequireFieldError("fields.0.options")
	postForm(admin, flowID, "general", buildField("a", "text"), buildField("a", "date")).RequireFieldError("fields")
	postForm(admin, flowID, "swap").RequireFieldError("kind")
}

func TestFormKindIsFixed(t *testing.T) {
	admin := apitest.New(t).Register()
	form := createForm(admin, managerStep)
	form.Kind = api.RequestKindExpense
	admin.Put("/form-templates/"+form.ID.String(), form).RequireFieldError("kind")
}

func TestSubmittedRequestKeepsItsFields(t *testing.T) {
	admin := apitest.New(t).Register()
	form := createForm(admin, managerStep)
	request, submittedFields := submitForm(admin, form, nil), form.Fields
	form.Fields = form.Fields[:1]
	require.Len(t, apitest.Decode[api.FormTemplate](admin.Put("/form-templates/"+form.ID.String(), form)).Fields, 1)
	require.Equal(t, submittedFields, admin.LoadRequest(request).Detail.Fields)
}

func TestArchivedFormTakesNoNewRequest(t *testing.T) {
	admin := apitest.New(t).Register()
	form := createForm(admin, managerStep)
	admin.Delete("/form-templates/" + form.ID.String()).RequireSuccess()
	admin.SubmitForm(form, nil).RequireFieldError("template_id")
}

func TestLastFormOfKindCannotBeArchived(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.Delete("/form-templates/"+admin.FindForm(api.RequestKindExpense).ID.String()).RequireError(http.StatusConflict, "last_form")
}
