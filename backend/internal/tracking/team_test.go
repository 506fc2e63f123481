package tracking_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func listLocations(client *apitest.Client, query string) api.TeamLocationPage {
	return apitest.Decode[api.TeamLocationPage](client.Get("/team/locations" + query))
}

// getWorkerLocation returns the second of Manager's two reports.
func getWorkerLocation(team apitest.Team) api.TeamLocation {
	return listLocations(team.Manager, "").Items[1]
}

func TestTeamMapListsActiveMembersBelowTheCaller(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Admin.PatchMember(team.Colleague, JSON{"active": false}).RequireSuccess()

	for client, expectedCount := range map[*apitest.Client]int{
		team.Manager: 1, team.Director: 2, team.Admin: 4, team.OtherManager: 0, team.Outsider: 0,
	} {
		require.Len(t, listLocations(client, "").Items, expectedCount, client.Name)
	}
	team.Worker.Get("/team/locations").RequireStatus(http.StatusForbidden)
}

func TestTeamMapIsPagedByName(t *testing.T) {
	team := apitest.New(t).NewTeam()

	second := listLocations(team.Manager, "?cursor="+*listLocations(team.Manager, "?limit=1").NextCursor)

	require.Equal(t, []api.TeamLocation{{MemberID: team.Worker.ID, Name: "Wen Worker", IsField: true, Status: "off_duty"}}, second.Items)
}

func TestLateUploadDoesNotReplaceANewerPosition(t *testing.T) {
	duty := startDuty(apitest.New(t))
	duty.upload(buildPoint(getTime(1, 11, 55), 0.009))
	duty.upload(buildPoint(getTime(1, 10, 0), 0))

	location := getWorkerLocation(duty.Team)
	require.Equal(t, api.LocationStatusOnDuty, location.Status)
	require.Equal(t, &api.Position{At: getTime(1, 11, 55), Lat: 0.009, Lng: 10, AccuracyM: 10}, location.Point)
}

func TestLateClockOutRemovesALaterPosition(t *testing.T) {
	duty := startDuty(apitest.New(t))
	duty.upload(buildPoint(getTime(1, 11, 55), 0.009))

	duty.Worker.ClockAt("out", getTime(1, 11, 0), apitest.BuildFix(0))

	require.Equal(t, getTime(1, 11, 0), getWorkerLocation(duty.Team).Point.At)
}

func TestStatusAgesWithTheClockIn(t *testing.T) {
	duty := startDuty(apitest.New(t))
	duty.upload(buildPoint(getTime(1, 11, 45), 0))
	require.Equal(t, api.LocationStatusNoSignal, getWorkerLocation(duty.Team).Status)

	duty.env.Clock.Set(getTime(1, 23, 0))
	require.Equal(t, api.LocationStatusTrackingOff, getWorkerLocation(duty.Team).Status)

	duty.env.Clock.Set(getTime(2, 1, 1))
	require.Equal(t, api.LocationStatusOffDuty, getWorkerLocation(duty.Team).Status)
}

func TestPausedMemberHasNoPointOnOrOffDuty(t *testing.T) {
	duty := startDuty(apitest.New(t))
	duty.upload(buildPoint(getTime(1, 11, 55), 0))
	putTracking(duty.Worker, duty.sessionID, false).RequireSuccess()

	location := getWorkerLocation(duty.Team)
	require.Equal(t, api.LocationStatusTrackingOff, location.Status)
	require.Nil(t, location.Point)

	duty.Worker.ClockAt("out", getTime(1, 12, 0), apitest.BuildFix(0))
	require.Nil(t, getWorkerLocation(duty.Team).Point)
}

func TestUntrackedClockInHidesTheEarlierSessionsPoint(t *testing.T) {
	duty := startDuty(apitest.New(t))
	duty.Worker.ClockAt("out", getTime(1, 12, 0), apitest.BuildFix(0))
	duty.Worker.ClockAt("in", getTime(1, 12, 5), apitest.BuildFix(0.009))

	location := getWorkerLocation(duty.Team)
	require.Equal(t, api.LocationStatusTrackingOff, location.Status)
	require.Nil(t, location.Point)
}

func TestAdminsTeamMapIsPagedByName(t *testing.T) {
	team := apitest.New(t).NewTeam()
	listNames := func(path string) (names []string, nextCursor *string) {
		result := apitest.Decode[api.TeamLocationPage](team.Admin.Get(path))
		for _, location := range result.Items {
			names = append(names, location.Name)
		}
		return names, result.NextCursor
	}

	allNames, _ := listNames("/team/locations")
	firstNames, nextCursor := listNames("/team/locations?limit=2")
	laterNames, _ := listNames("/team/locations?cursor=" + *nextCursor)

	require.IsIncreasing(t, allNames)
	require.Equal(t, allNames, append(firstNames, laterNames...))
}

func TestOfficeMemberIsOnDutyWithoutAPoint(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Colleague.ClockAt("in", getTime(1, 9, 0), apitest.BuildFix(0))

	expected := api.TeamLocation{MemberID: team.Colleague.ID, Name: "Cal Colleague", Status: "on_duty", ClockedInAt: new(getTime(1, 9, 0))}
	require.Equal(t, expected, listLocations(team.Manager, "").Items[0])
}

func TestEnablingAReplacedClockInStartsNoTracking(t *testing.T) {
	env := apitest.New(t)
	team := env.NewTeam()
	original := team.Worker.ClockAt("in", getTime(1, 9, 0))
	env.Clock.Set(getTime(1, 11, 0))
	team.Manager.Approve(apitest.Decode[api.Request](team.Worker.Submit(api.RequestKindCorrection, JSON{
		"date": "2027-03-01", "reason": "Phone was flat", "clock_in_at": getTime(1, 8, 30), "replaced_record_ids": []any{original.ID},
	})))
	putTracking(team.Worker, original.ID, true).RequireSuccess()

	team.Worker.ClockAt("out", getTime(1, 17, 0))
	env.Clock.Set(getTime(1, 18, 0))
	postBatch(team.Worker, original.ID, buildPoint(getTime(1, 18, 0), 0))

	expected := api.TeamLocation{MemberID: team.Worker.ID, Name: "Wen Worker", IsField: true, Status: "off_duty"}
	require.Equal(t, expected, getWorkerLocation(team))
}
