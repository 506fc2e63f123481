package scheduling_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

const marchShiftsPath = "/shifts?from=2027-03-01&to=2027-03-31"

func listShifts(client *apitest.Client, query string) api.ShiftPage {
	return apitest.Decode[api.ShiftPage](client.Get(marchShiftsPath + query))
}

func buildShift(member *apitest.Client, template api.ShiftTemplate) JSON {
	return JSON{"id": uuid.New(), "member_id": member.ID, "date": "2027-03-10", "template_id": template.ID}
}

func TestShiftUsesTheOrganisationsTimezone(t *testing.T) {
	admin := apitest.New(t).RegisterIn("Asia/Dubai", "AED")

	shift := admin.AddShift(admin, "2027-03-01", admin.AddTemplate("22:00", "06:00", nil))

	require.Equal(t, apitest.GetMarchTime(1, 18, 0), shift.StartsAt)
	require.Equal(t, apitest.GetMarchTime(2, 2, 0), shift.EndsAt)
}

func TestManagersScheduleTheirTeamAndThemselves(t *testing.T) {
	team := apitest.New(t).NewTeam()
	template := team.Admin.AddTemplate("09:00", "17:00", nil)
	team.Manager.AddShift(team.Manager, "2027-03-01", template)
	path := "/shifts/" + team.Director.AddShift(team.Worker, "2027-03-01", template).ID.String()

	for client, expectedStatus := range map[*apitest.Client]int{
		team.Worker: http.StatusForbidden, team.OtherManager: http.StatusForbidden, team.Outsider: http.StatusNotFound,
	} {
		client.Post("/shifts", buildShift(team.Worker, template)).RequireStatus(expectedStatus)
		client.Patch(path, JSON{"template_id": template.ID}).RequireStatus(expectedStatus)
		client.Delete(path).RequireStatus(expectedStatus)
	}
	team.Manager.Delete(path).RequireSuccess()
	require.Empty(t, listShifts(team.Worker, "").Items)
}

func TestAnotherOrganisationsTemplateIsNotFound(t *testing.T) {
	env := apitest.New(t)
	admin, foreign := env.Register(), env.Register().AddTemplate("09:00", "17:00", nil)
	shift := admin.AddShift(admin, "2027-03-01", admin.AddTemplate("09:00", "17:00", nil))

	admin.Post("/shifts", buildShift(admin, foreign)).RequireStatus(http.StatusNotFound)
	admin.Patch("/shifts/"+shift.ID.String(), JSON{"template_id": foreign.ID}).RequireStatus(http.StatusNotFound)
}

func TestShiftsAreVisibleWithinTheManagerChain(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Admin.AddShift(team.Worker, "2027-03-01", team.Admin.AddTemplate("09:00", "17:00", nil))

	for client, expectedCount := range map[*apitest.Client]int{
		team.Worker: 1, team.Manager: 1, team.Director: 1, team.Admin: 1, team.Colleague: 0, team.OtherManager: 0, team.Outsider: 0,
	} {
		require.Len(t, listShifts(client, "").Items, expectedCount, client.Name)
	}
	team.Colleague.Get(marchShiftsPath + "&member_id=" + team.Worker.ID.String()).RequireStatus(http.StatusForbidden)
	team.Outsider.Get(marchShiftsPath + "&member_id=" + team.Worker.ID.String()).RequireStatus(http.StatusNotFound)
}

func TestShiftPagesCoverEachShiftOnce(t *testing.T) {
	admin := apitest.New(t).Register()
	manager, template := admin.AddMember("Max", JSON{"role": "manager"}), admin.AddTemplate("09:00", "17:00", nil)
	worker := admin.AddMember("Wen", JSON{"manager_id": manager.ID})
	for _, date := range []string{"2027-02-28", "2027-03-01", "2027-03-02", "2027-03-31", "2027-04-01"} {
		admin.AddShift(manager, date, template)
		admin.AddShift(worker, date, template)
	}

	for _, test := range []struct {
		client        *apitest.Client
		filter        string
		expectedCount int
	}{{admin, "", 6}, {manager, "", 6}, {admin, "&member_id=" + worker.ID.String(), 3}} {
		current := listShifts(test.client, test.filter+"&limit=1")
		paged := current.Items
		for current.NextCursor != nil {
			current = listShifts(test.client, test.filter+"&limit=1&cursor="+*current.NextCursor)
			paged = append(paged, current.Items...)
		}
		require.Len(t, paged, test.expectedCount)
		require.Equal(t, listShifts(test.client, test.filter).Items, paged)
	}
}

func TestShiftRangeIsLimited(t *testing.T) {
	admin := apitest.New(t).Register()

	admin.Get("/shifts?from=2027-01-01&to=2028-01-02").RequireFieldError("to")
	admin.Get("/shifts?from=2027-01-02&to=2027-01-01").RequireFieldError("to")
	admin.Get("/shifts?from=2027-02-30&to=2027-03-01").RequireStatus(http.StatusBadRequest)
}

func TestShiftNeedsEachField(t *testing.T) {
	admin := apitest.New(t).Register()
	template := admin.AddTemplate("09:00", "17:00", nil)

	for _, field := range []string{"member_id", "date", "template_id"} {
		input := buildShift(admin, template)
		delete(input, field)
		admin.Post("/shifts", input).RequireFieldError(field)
	}
}

func TestOneShiftPerMemberAndDate(t *testing.T) {
	admin := apitest.New(t).Register()
	template := admin.AddTemplate("09:00", "17:00", nil)
	admin.Post("/shifts", buildShift(admin, template)).RequireSuccess()

	admin.Post("/shifts", buildShift(admin, template)).RequireError(http.StatusConflict, "shift_exists")
}

func TestRepeatedShiftIDReturnsTheStoredOneToItsCreatorOnly(t *testing.T) {
	team := apitest.New(t).NewTeam()
	input := buildShift(team.Worker, team.Admin.AddTemplate("09:00", "17:00", nil))
	send := func() *apitest.Response { return team.Manager.Post("/shifts", input) }

	require.Equal(t, []int{201, 201, 201}, apitest.ListStatuses(apitest.SendConcurrently(send, send, send)))
	require.Len(t, listShifts(team.Admin, "").Items, 1)
	team.Admin.Post("/shifts", input).RequireError(http.StatusConflict, "id_conflict")
}

func TestReassignedShiftThatHasStartedKeepsItsGrace(t *testing.T) {
	admin := apitest.New(t).Register()
	shift := admin.AddShift(admin, "2027-03-01", admin.AddTemplate("07:00", "15:00", nil))
	admin.PutRule(JSON{"late_grace_min": 30}).RequireSuccess()
	early := admin.AddTemplate("06:00", "14:00", nil)

	updated := apitest.Decode[api.Shift](admin.Patch("/shifts/"+shift.ID.String(), JSON{"template_id": early.ID}))

	shift.TemplateID, shift.StartsAt, shift.EndsAt = early.ID, apitest.GetMarchTime(1, 6, 0), apitest.GetMarchTime(1, 14, 0)
	require.Equal(t, shift, updated)
}

func TestDeactivationReleasesUpcomingShifts(t *testing.T) {
	admin := apitest.New(t).Register()
	worker, template := admin.AddMember("Wen", nil), admin.AddTemplate("07:00", "15:00", nil)
	started := admin.AddShift(worker, "2027-03-01", template)
	admin.AddShift(worker, "2027-03-02", template)

	admin.PatchMember(worker, JSON{"active": false}).RequireSuccess()

	require.Equal(t, []api.Shift{started}, listShifts(admin, "").Items)
	admin.Post("/shifts", buildShift(worker, template)).RequireFieldError("member_id")
}

func TestTimezoneIsFixedOnceAShiftExists(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.Patch("/organisation", JSON{"timezone": "Asia/Dubai"}).RequireSuccess()
	admin.AddShift(admin, "2027-03-01", admin.AddTemplate("09:00", "17:00", nil))

	admin.Patch("/organisation", JSON{"timezone": "UTC"}).RequireFieldError("timezone")
	admin.Patch("/organisation", JSON{"name": "Acme Gulf", "timezone": "Asia/Dubai"}).RequireSuccess()
}
