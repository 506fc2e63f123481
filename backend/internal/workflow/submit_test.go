package workflow_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestSubmissionResponseEqualsStoredRequest(t *testing.T) {
	team := apitest.New(t).NewTeam()
	submitted := submitForm(team.Worker, team.Worker.FindFormByName("Business trip"), JSON{
		"destination": " Leeds ", "start_date": "2027-03-05", "end_date": "2027-03-08", "purpose": "Audit", "estimated_cost": 1999,
	})
	stored := team.Worker.LoadRequest(submitted)
	stored.Detail = nil
	require.Equal(t, stored, submitted)
	require.Equal(t, []any{"Leeds", 4.0, 1999}, []any{submitted.Title, *submitted.DayCount, submitted.TotalMinor})
}

func TestInvalidSubmissionNamesEachFieldAndStoresNothing(t *testing.T) {
	admin := apitest.New(t).Register()
	body := admin.SubmitForm(admin.FindFormByName("Business trip"), JSON{
		"destination": " ", "start_date": "2027-03-05", "end_date": "2027-03-04", "estimated_cost": 12.5,
	}).RequireError(http.StatusUnprocessableEntity, "invalid")
	require.ElementsMatch(t, []string{"data.destination", "data.end_date", "data.purpose", "data.estimated_cost"}, slices.Collect(maps.Keys(body.Fields)))
	require.Empty(t, listTitles(admin, ""))
}

func TestRepeatedSubmissionIsStoredOnce(t *testing.T) {
	team := apitest.New(t).NewTeam()
	input := JSON{"id": uuid.New(), "template_id": createForm(team.Admin, managerStep).ID}
	submit := func() *apitest.Response { return team.Worker.Post("/requests", input) }
	require.Equal(t, []int{201, 201, 201}, apitest.ListStatuses(apitest.SendConcurrently(submit, submit, submit)))
	require.Len(t, team.Manager.ListNotifications(), 1)
	team.Colleague.Post("/requests", input).RequireError(http.StatusConflict, "id_conflict")
}

func TestMemberFieldIsLabelledAndLimitedToOrganisation(t *testing.T) {
	team := apitest.New(t).NewTeam()
	form := createForm(team.Admin, managerStep)
	team.Worker.SubmitForm(form, JSON{"buddy": team.Outsider.ID}).RequireFieldError("data.buddy")
	request := submitForm(team.Worker, form, JSON{"buddy": team.Colleague.ID})
	require.Equal(t, map[string]string{team.Colleague.ID.String(): "Cal Colleague"}, team.Manager.LoadRequest(request).Detail.Labels)
}

func TestPreviewReportsChainAndErrorsWithoutStoring(t *testing.T) {
	team := apitest.New(t).NewTeam()
	input := JSON{"template_id": team.Worker.FindFormByName("Purchase").ID, "data": JSON{"amount": 29}}
	preview := apitest.Decode[api.RequestPreview](team.Worker.Post("/request-previews", input))
	require.Equal(t, 29, preview.TotalMinor)
	require.Equal(t, map[string]string{"data.item": "This is required."}, preview.Fields)
	require.Equal(t, "Max Manager", preview.Chain[0].Approvers[0].Name)
	require.Empty(t, listTitles(team.Worker, ""))
}

func TestDraftIsPrivateUntilSubmitted(t *testing.T) {
	team := apitest.New(t).NewTeam()
	id, form := uuid.New(), team.Worker.FindFormByName("General request")
	path, input := "/requests/"+id.String(), JSON{"id": id, "template_id": form.ID, "data": JSON{"details": "Unfinished"}}
	team.Worker.Put(path+"/draft", input).RequireSuccess()
	team.Admin.Get(path).RequireStatus(http.StatusNotFound)
	team.Admin.Put(path+"/draft", input).RequireStatus(http.StatusConflict)
	team.Admin.Delete(path + "/draft").RequireStatus(http.StatusNotFound)

	input["data"] = JSON{"subject": "Finished"}
	require.Equal(t, 1, apitest.Decode[api.Request](team.Worker.Post("/requests", input)).Revision)
	require.Equal(t, []string{"Finished"}, listTitles(team.Manager, "view=to_approve"))
	team.Worker.Put(path+"/draft", input).RequireError(http.StatusConflict, "not_draft")
	team.Worker.Delete(path + "/draft").RequireStatus(http.StatusNotFound)
}

func TestDeletingDraftReleasesItsPhoto(t *testing.T) {
	admin := apitest.New(t).Register()
	form, data, path := createForm(admin, managerStep), JSON{"photo": admin.UploadPhoto().ID}, "/requests/"+uuid.NewString()+"/draft"
	admin.Put(path, JSON{"template_id": form.ID, "data": data}).RequireSuccess()
	admin.Delete(path).RequireSuccess()
	admin.SubmitForm(form, data).RequireSuccess()
}

func TestPhotoFieldTakesOnlyOwnPhoto(t *testing.T) {
	team := apitest.New(t).NewTeam()
	form := createForm(team.Admin, managerStep)
	for _, file := range []api.StoredFile{team.Colleague.UploadPhoto(), team.Worker.UploadDocument()} {
		team.Worker.SubmitForm(form, JSON{"photo": file.ID}).RequireFieldError("data.photo")
	}
}

func TestRequestAndAttachmentHaveSameViewers(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Admin.PatchMember(team.Colleague, JSON{"permissions": []string{"hr", "finance"}}).RequireSuccess()
	photo := team.Worker.UploadPhoto()
	request := submitForm(team.Worker, createForm(team.Admin, buildMemberStep(team.OtherManager)), JSON{"photo": photo.ID})
	team.OtherManager.Approve(request)
	for client, expected := range map[*apitest.Client]int{
		team.Worker: 200, team.Manager: 200, team.Director: 200, team.Admin: 200, team.OtherManager: 200, team.Colleague: 403, team.Outsider: 404,
	} {
		client.Get("/requests/" + request.ID.String()).RequireStatus(expected)
		client.Download(photo.ID).RequireStatus(expected)
	}
	team.Colleague.PostToRequest(request, "comments", JSON{"comment": "Hello"}).RequireStatus(http.StatusForbidden)
}

func TestCurrencyIsFixedOnceAmountIsStored(t *testing.T) {
	admin := apitest.New(t).Register()
	form := createForm(admin, managerStep)
	submitForm(admin, form, nil)
	admin.Patch("/organisation", JSON{"currency": "JPY"}).RequireSuccess()
	submitForm(admin, form, JSON{"amount": 1200})
	admin.Patch("/organisation", JSON{"currency": "KWD"}).RequireFieldError("currency")
}

func TestCurrencyIsFixedByFlowCondition(t *testing.T) {
	admin := apitest.New(t).Register()
	createFlow(admin, JSON{"type": "manager", "min_amount_minor": 100})
	admin.Patch("/organisation", JSON{"currency": "JPY"}).RequireFieldError("currency")
}
