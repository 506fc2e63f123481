package attendance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

type presenceByName = map[string]api.Presence

func listPresence(client *apitest.Client, query string) presenceByName {
	result := presenceByName{}
	for _, item := range apitest.Decode[api.TeamAttendancePage](client.Get("/team/attendance" + query)).Items {
		result[item.Name] = item.Presence
	}
	return result
}

func TestTeamAttendanceListsActiveMembersBelowTheCaller(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Admin.PatchMember(team.Colleague, JSON{"active": false}).RequireSuccess()
	team.Admin.AddShift(team.Manager, "2027-03-01", team.Admin.AddTemplate("07:00", "15:00", nil))
	team.Worker.ClockAt("in", apitest.StartTime)

	require.Equal(t, presenceByName{"Max Manager": "missing", "Wen Worker": "in"}, listPresence(team.Director, ""))
	require.Len(t, listPresence(team.Admin, ""), 4)
	require.Empty(t, listPresence(team.OtherManager, ""))
	require.Empty(t, listPresence(team.Outsider, ""))
	team.Worker.Get("/team/attendance").RequireStatus(http.StatusForbidden)
}

func TestTeamAttendanceIsPagedByName(t *testing.T) {
	manager := apitest.New(t).NewTeam().Manager

	first := apitest.Decode[api.TeamAttendancePage](manager.Get("/team/attendance?limit=1"))

	require.Equal(t, "Cal Colleague", first.Items[0].Name)
	require.Equal(t, presenceByName{"Wen Worker": "off"}, listPresence(manager, "?cursor="+*first.NextCursor))
}

func TestNightShiftIsCurrentAfterMidnight(t *testing.T) {
	env := apitest.New(t)
	team := env.NewTeam()
	team.Admin.AddShift(team.Worker, "2027-03-01", team.Admin.AddTemplate("22:00", "06:00", nil))
	team.Worker.ClockAt("in", getTime(1, 22, 0))
	env.Clock.Set(getTime(2, 2, 0))

	require.Equal(t, api.PresenceIn, listPresence(team.Manager, "")["Wen Worker"])
	require.Equal(t, api.PresenceOff, listPresence(team.Manager, "?date=2027-03-02")["Wen Worker"])
}
