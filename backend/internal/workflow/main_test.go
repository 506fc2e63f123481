package workflow_test

import (
	"testing"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/page"
)

type JSON = apitest.JSON

const (
	approve      = api.ApprovalActionTypeApprove
	reject       = api.ApprovalActionTypeReject
	returnAction = api.ApprovalActionTypeReturn
)

var managerStep = JSON{"type": "manager"}

func TestMain(m *testing.M) { apitest.RunMain(m) }

func buildMemberStep(member *apitest.Client) JSON {
	return JSON{"type": "member", "ref": member.ID}
}

func buildField(key, fieldType string) JSON {
	return JSON{"key": key, "label": key, "type": fieldType, "required": false}
}

func createFlow(admin *apitest.Client, steps ...JSON) api.ApprovalFlow {
	return apitest.Decode[api.ApprovalFlow](admin.Post("/approval-flows", JSON{"name": "Flow", "steps": steps}))
}

func postForm(admin *apitest.Client, flowID uuid.UUID, kind string, fields ...JSON) *apitest.Response {
	return admin.Post("/form-templates", JSON{"name": "Form", "kind": kind, "flow_id": flowID, "fields": append([]JSON{}, fields...)})
}

// createForm returns a general form with the optional fields subject, amount, photo and buddy, on a new flow of steps.
func createForm(admin *apitest.Client, steps ...JSON) api.FormTemplate {
	return apitest.Decode[api.FormTemplate](postForm(admin, createFlow(admin, steps...).ID, "general",
		buildField("subject", "text"), buildField("amount", "money"), buildField("photo", "photo"), buildField("buddy", "member")))
}

func submitForm(submitter *apitest.Client, form api.FormTemplate, data JSON) api.Request {
	return apitest.Decode[api.Request](submitter.SubmitForm(form, data))
}

// submitGeneral submits the preset general request, which goes to the manager.
func submitGeneral(submitter *apitest.Client, subject string) api.Request {
	return submitForm(submitter, submitter.FindFormByName("General request"), JSON{"subject": subject})
}

func listTitles(client *apitest.Client, query string) []string {
	return page.Map(apitest.Decode[api.RequestPage](client.Get("/requests?"+query)).Items, func(request api.Request) string { return request.Title })
}

func listNotificationTitles(client *apitest.Client) []string {
	return page.Map(client.ListNotifications(), func(notification api.Notification) string { return notification.Title })
}

func listStepStates(chain []api.ChainStep) []string {
	return page.Map(chain, func(step api.ChainStep) string { return string(step.State) })
}
