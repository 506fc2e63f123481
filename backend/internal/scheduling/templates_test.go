package scheduling_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func listTemplates(client *apitest.Client, query string) api.ShiftTemplatePage {
	return apitest.Decode[api.ShiftTemplatePage](client.Get("/shift-templates" + query))
}

func TestNewOrganisationHasTheDayTemplate(t *testing.T) {
	items := listTemplates(apitest.New(t).Register(), "").Items

	require.Len(t, items, 1)
	require.Equal(t, api.ShiftTemplate{ID: items[0].ID, Name: "Day", Start: "09:00", End: "18:00", RequiredHeadcount: make([]int, 7)}, items[0])
}

func TestTemplatesArePagedByStartTime(t *testing.T) {
	admin := apitest.New(t).Register()
	night, midnight := admin.AddTemplate("22:00", "06:00", nil), admin.AddTemplate("00:00", "08:00", nil)

	first := listTemplates(admin, "?limit=2")

	require.Equal(t, midnight, first.Items[0])
	require.Equal(t, api.ShiftTemplatePage{Items: []api.ShiftTemplate{night}}, listTemplates(admin, "?cursor="+*first.NextCursor))
}

func TestOnlyAdminsOfTheOrganisationChangeTemplates(t *testing.T) {
	team := apitest.New(t).NewTeam()
	path := "/shift-templates/" + team.Admin.AddTemplate("06:00", "14:00", nil).ID.String()

	team.Manager.Post("/shift-templates", JSON{"name": "Late", "start": "14:00", "end": "22:00"}).RequireStatus(http.StatusForbidden)
	team.Manager.Patch(path, JSON{"name": "Early"}).RequireStatus(http.StatusForbidden)
	team.Manager.Delete(path).RequireStatus(http.StatusForbidden)
	team.Outsider.Patch(path, JSON{"name": "Early"}).RequireStatus(http.StatusNotFound)
	team.Outsider.Delete(path).RequireStatus(http.StatusNotFound)
	require.Len(t, listTemplates(team.Worker, "").Items, 2)
}

func TestRepeatedTemplateIDReturnsTheStoredOneToItsCreatorOnly(t *testing.T) {
	admin := apitest.New(t).Register()
	input := JSON{"id": uuid.New(), "name": "Late", "start": "14:00", "end": "22:00"}
	stored := apitest.Decode[api.ShiftTemplate](admin.Post("/shift-templates", input))
	input["name"] = "Other"

	require.Equal(t, stored, apitest.Decode[api.ShiftTemplate](admin.Post("/shift-templates", input)))
	admin.AddMember("Eve", JSON{"role": "admin"}).Post("/shift-templates", input).RequireError(http.StatusConflict, "id_conflict")
}

func TestInvalidTemplateFields(t *testing.T) {
	env := apitest.New(t)
	admin, foreignSite := env.Register(), env.Register().AddSite(0)
	path := "/shift-templates/" + admin.AddTemplate("06:00", "14:00", nil).ID.String()

	for field, value := range (JSON{"name": " ", "start": "24:00", "end": "9:00", "site_id": foreignSite.ID}) {
		input := JSON{"name": "Late", "start": "14:00", "end": "22:00"}
		input[field] = value
		admin.Post("/shift-templates", input).RequireFieldError(field)
		admin.Patch(path, JSON{field: value}).RequireFieldError(field)
	}
	admin.Post("/shift-templates", JSON{"name": "Late"}).RequireFieldError("start")
}

func TestTemplatePatchKeepsAnAbsentSiteAndClearsANullOne(t *testing.T) {
	admin := apitest.New(t).Register()
	site := admin.AddSite(0)
	path := "/shift-templates/" + admin.AddTemplate("06:00", "14:00", &site.ID).ID.String()

	require.Equal(t, &site.Name, apitest.Decode[api.ShiftTemplate](admin.Patch(path, JSON{"end": "15:00"})).SiteName)
	require.Nil(t, apitest.Decode[api.ShiftTemplate](admin.Patch(path, JSON{"site_id": nil})).SiteID)
}

func TestTemplateEditChangesOnlyShiftsThatHaveNotStarted(t *testing.T) {
	admin := apitest.New(t).Register()
	template := admin.AddTemplate("08:00", "16:00", nil)
	started := admin.AddShift(admin, "2027-03-01", template)
	upcoming := admin.AddShift(admin, "2027-03-02", template)

	admin.Patch("/shift-templates/"+template.ID.String(), JSON{"name": "Night", "start": "22:00", "end": "06:00"}).RequireSuccess()

	upcoming.Name, upcoming.StartsAt, upcoming.EndsAt = "Night", apitest.GetMarchTime(2, 22, 0), apitest.GetMarchTime(3, 6, 0)
	require.Equal(t, []api.Shift{started, upcoming}, listShifts(admin, "").Items)
}

func TestArchivedTemplateKeepsItsShiftsAndTakesNoMore(t *testing.T) {
	admin := apitest.New(t).Register()
	template := admin.AddTemplate("08:00", "16:00", nil)
	shift := admin.AddShift(admin, "2027-03-02", template)

	admin.Delete("/shift-templates/" + template.ID.String()).RequireSuccess()

	require.NotContains(t, listTemplates(admin, "").Items, template)
	require.Equal(t, []api.Shift{shift}, listShifts(admin, "").Items)
	admin.Post("/shifts", buildShift(admin, template)).RequireFieldError("template_id")
}

func TestSiteCannotBeArchivedWhileScheduled(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	site := admin.AddSite(0)
	sitePath, template := "/sites/"+site.ID.String(), admin.AddTemplate("22:00", "06:00", &site.ID)
	admin.Delete(sitePath).RequireError(http.StatusConflict, "site_in_use")

	shift := admin.AddShift(admin, "2027-03-01", template)
	admin.Delete("/shift-templates/" + template.ID.String()).RequireSuccess()
	env.Clock.Set(apitest.GetMarchTime(2, 5, 59))
	admin.Delete(sitePath).RequireError(http.StatusConflict, "site_in_use")

	env.Clock.Set(shift.EndsAt)
	admin.Delete(sitePath).RequireSuccess()
}
