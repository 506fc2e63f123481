package scheduling_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/page"
)

func listRowNames(schedule api.ScheduleWeek) []string {
	return page.Map(schedule.Items, func(row api.ScheduleRow) string { return row.Name })
}

func TestGridShowsEachRoleItsTeam(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Admin.PatchMember(team.Colleague, JSON{"permissions": []string{"hr"}}).RequireSuccess()

	for client, expected := range map[*apitest.Client]struct {
		rowCount int
		canEdit  bool
	}{team.Admin: {6, true}, team.Manager: {3, true}, team.Worker: {3, false}, team.Colleague: {6, false}, team.Outsider: {1, true}} {
		rows := getSchedule(client, "").Items
		require.Len(t, rows, expected.rowCount, client.Name)
		require.Equal(t, expected.canEdit, rows[0].CanEdit, client.Name)
	}
}

func TestGridFilters(t *testing.T) {
	team := apitest.New(t).NewTeam()
	site := team.Admin.AddSite(0)
	team.Admin.AddShift(team.Worker, weekStart, team.Admin.AddTemplate("06:00", "14:00", &site.ID))

	for query, expectedNames := range map[string][]string{
		"&site_id=" + site.ID.String():            {"Wen Worker"},
		"&manager_id=" + team.Manager.ID.String(): {"Cal Colleague", "Max Manager", "Wen Worker"},
		"&member_id=" + team.Director.ID.String(): {"Dina Director"},
		"&q=OLI": {"Oli Other"},
	} {
		require.Equal(t, expectedNames, listRowNames(getSchedule(team.Admin, query)), query)
	}
	require.Empty(t, getSchedule(team.OtherManager, "&manager_id="+team.Manager.ID.String()).Items)
}

func TestManagerSeesTheirOwnManagersTeamOnRequest(t *testing.T) {
	team := apitest.New(t).NewTeam()

	schedule := getSchedule(team.Manager, "&manager_id="+team.Director.ID.String())

	require.Equal(t, []string{"Cal Colleague", "Dina Director", "Max Manager", "Wen Worker"}, listRowNames(schedule))
	require.False(t, schedule.Items[1].CanEdit)
}

func TestOnlyTheFirstGridPageHasCoverageAndItCountsEveryPage(t *testing.T) {
	team := apitest.New(t).NewTeam()
	runAutofill(team.Manager, nil)

	first := getSchedule(team.Manager, "&limit=2")
	second := getSchedule(team.Manager, "&cursor="+*first.NextCursor)

	require.Equal(t, []string{"Wen Worker"}, listRowNames(second))
	require.Equal(t, getSchedule(team.Manager, "").Coverage, first.Coverage)
	require.Empty(t, second.Coverage)
}

func TestOrganisationCoverageCountsTheActiveMembersOfEveryPage(t *testing.T) {
	env := apitest.New(t)
	team := env.NewTeam()
	for _, member := range []*apitest.Client{team.Worker, team.Colleague, team.OtherManager} {
		team.Admin.AddShift(member, weekStart, getDayTemplate(team.Admin))
	}
	env.Clock.Set(apitest.GetMarchTime(8, 12, 0)) // Deactivation keeps a shift that has started.
	admin := team.Admin.Login()
	admin.PatchMember(team.Colleague, JSON{"active": false}).RequireSuccess()

	require.Equal(t, 2, getSchedule(admin, "&limit=1").Coverage[0].AssignedCount)
}

func TestCoverageOmitsLeaveAndWhatOtherTeamsStaff(t *testing.T) {
	team := apitest.New(t).NewTeam()
	template := getDayTemplate(team.Admin)
	setHeadcount(team.Admin, template, 3, 0, 0, 0, 0, 0, 0)
	for _, member := range []*apitest.Client{team.Worker, team.Colleague, team.OtherManager} {
		team.Admin.AddShift(member, weekStart, template)
	}
	takeLeave(team.Worker, team.Manager, weekStart)

	all, own := getSchedule(team.Admin, ""), getSchedule(team.Manager, "")

	monday := own.Coverage[0].Date
	require.Equal(t, api.DayCoverage{Date: monday, AssignedCount: 2, RequiredCount: 3}, all.Coverage[0])
	require.Equal(t, api.DayCoverage{Date: monday, AssignedCount: 1, RequiredCount: 2}, own.Coverage[0])
	require.Equal(t, []api.Date{monday}, own.Items[2].LeaveDates)
}

func TestOptionsWarnOfLeaveRestAndASeventhShift(t *testing.T) {
	admin := apitest.New(t).Register()
	worker, template := admin.AddMember("Wen", nil), getDayTemplate(admin)
	admin.AddTemplate("22:00", "06:00", nil)
	takeLeave(worker, admin, weekStart)
	for dayOfMonth := 9; dayOfMonth <= 14; dayOfMonth++ {
		admin.AddShift(worker, fmt.Sprintf("2027-03-%02d", dayOfMonth), template)
	}
	path := "/schedule/options?member_id=" + worker.ID.String() + "&date="

	options := apitest.Decode[api.ShiftOptions](admin.Get(path + weekStart)).Options

	require.ElementsMatch(t, []api.ShiftWarning{"on_leave", "seventh_shift"}, options[0].Warnings)
	require.ElementsMatch(t, []api.ShiftWarning{"on_leave", "seventh_shift", "short_rest"}, options[1].Warnings)
	require.Empty(t, apitest.Decode[api.ShiftOptions](admin.Get(path + "2027-03-14")).Options[0].Warnings, "a cell's own shift is replaced")
}

func TestOptionsAreForTheMembersManagers(t *testing.T) {
	team := apitest.New(t).NewTeam()
	path := "/schedule/options?date=" + weekStart + "&member_id=" + team.Worker.ID.String()

	team.Worker.Get(path).RequireStatus(http.StatusForbidden)
	team.OtherManager.Get(path).RequireStatus(http.StatusForbidden)
	team.Outsider.Get(path).RequireStatus(http.StatusNotFound)
}

func TestOnlyAdminsChangeTheMinimumRest(t *testing.T) {
	team := apitest.New(t).NewTeam()

	team.Manager.Put("/schedule/settings", JSON{"min_rest_hours": 8}).RequireStatus(http.StatusForbidden)
	team.Admin.Put("/schedule/settings", JSON{"min_rest_hours": 25}).RequireFieldError("min_rest_hours")
	require.Equal(t, 11, *apitest.Decode[api.ScheduleSettings](team.Worker.Get("/schedule/settings")).MinRestHours)
}
