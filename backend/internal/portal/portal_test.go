package portal_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

var getTime = apitest.GetMarchTime

func getPortal(client *apitest.Client) api.Portal {
	return apitest.Decode[api.Portal](client.Get("/portal"))
}

func TestPortalNeedsAToken(t *testing.T) {
	apitest.New(t).NewAnonymousClient().Get("/portal").RequireStatus(http.StatusUnauthorized)
}

func TestNewOrganisationHasAnEmptyPortal(t *testing.T) {
	portal := getPortal(apitest.New(t).Register())

	require.Equal(t, &api.SetupProgress{}, portal.Setup)
	require.Equal(t, "2027-03-01", portal.Today.Date.String())
	require.Equal(t, 5, portal.Rule.LateGraceMin)
	require.Empty(t, portal.Shifts)
	require.Nil(t, portal.LastRecord)
	require.Nil(t, portal.Team)
}

func TestSetupProgressFollowsTheOrganisation(t *testing.T) {
	admin := apitest.New(t).Register()
	site := admin.AddSite(0)
	admin.Post("/invites", JSON{"role": "employee"}).RequireSuccess()
	admin.AddShift(admin, "2027-03-01", admin.AddTemplate("09:00", "18:00", nil))

	portal := getPortal(admin)

	require.Equal(t, &api.SetupProgress{HasSite: true, HasTeam: true, HasShift: true}, portal.Setup)
	require.Equal(t, []api.Site{site}, portal.Sites)
}

func TestEmployeeSeesNoSetupAndNoTeam(t *testing.T) {
	portal := getPortal(apitest.New(t).NewTeam().Worker)

	require.Nil(t, portal.Setup)
	require.Nil(t, portal.Team)
}

func TestShiftsRunFromYesterdayToSevenDaysAhead(t *testing.T) {
	admin := apitest.New(t).Register()
	template := admin.AddTemplate("09:00", "18:00", nil)
	var shifts []api.Shift
	for _, date := range []string{"2027-02-27", "2027-02-28", "2027-03-08", "2027-03-09"} {
		shifts = append(shifts, admin.AddShift(admin, date, template))
	}

	require.Equal(t, shifts[1:3], getPortal(admin).Shifts)
}

func TestTodayIsTheWorkDateOfTheOpenClockIn(t *testing.T) {
	env := apitest.New(t)
	worker := env.NewTeam().Worker
	clockIn := worker.ClockAt("in", getTime(1, 22, 0), apitest.BuildFix(0), JSON{"tracking_enabled": true})
	env.Clock.Set(getTime(2, 2, 0))
	point := JSON{"at": getTime(2, 1, 0), "lat": 0.009, "lng": 10, "accuracy_m": 10}
	worker.Post("/track/batch", JSON{"session_id": clockIn.ID, "points": []JSON{point}}).RequireSuccess()

	portal := getPortal(worker)

	require.Equal(t, "2027-03-01", portal.Today.Date.String())
	require.Equal(t, &clockIn, portal.LastRecord)
	require.InDelta(t, 1000.8, portal.DistanceM, 1)
}

func TestForgottenClockInIsTheLastRecordFor24Hours(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	clockIn := admin.ClockAt("in", getTime(1, 9, 0))

	env.Clock.Set(getTime(2, 9, 0))
	portal := getPortal(admin)
	require.Equal(t, &clockIn, portal.LastRecord)
	require.Equal(t, "2027-03-02", portal.Today.Date.String())

	env.Clock.Set(getTime(2, 9, 1))
	require.Nil(t, getPortal(admin).LastRecord)
}

func TestTeamSummaryCountsTheCallersTeam(t *testing.T) {
	team := apitest.New(t).NewTeam()
	template := team.Admin.AddTemplate("09:00", "18:00", nil)
	for _, member := range []*apitest.Client{team.Manager, team.Worker, team.Colleague, team.OtherManager} {
		team.Admin.AddShift(member, "2027-03-01", template)
	}
	team.Manager.ClockAt("in", getTime(1, 9, 0))
	team.Worker.ClockAt("in", getTime(1, 9, 30))

	require.Equal(t, &api.TeamSummary{MemberCount: 3, InCount: 2, LateCount: 1, AbsentCount: 1, LeaveNames: []string{}}, getPortal(team.Director).Team)
}

func TestPortalHasTheOrganisationsDistanceUnit(t *testing.T) {
	admin := apitest.New(t).Register()
	require.Equal(t, api.DistanceUnitKm, apitest.Decode[api.Portal](admin.Get("/portal")).DistanceUnit)

	admin.Put("/mileage/settings", JSON{"unit": "mi", "rate_minor": 45}).RequireSuccess()

	require.Equal(t, api.DistanceUnitMi, apitest.Decode[api.Portal](admin.Get("/portal")).DistanceUnit)
}
