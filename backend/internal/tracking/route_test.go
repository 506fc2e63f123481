package tracking_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestRouteIsVisibleWithinTheManagerChain(t *testing.T) {
	team := apitest.New(t).NewTeam()

	for client, expectedStatus := range map[*apitest.Client]int{
		team.Worker: 200, team.Manager: 200, team.Director: 200, team.Admin: 200,
		team.Colleague: 403, team.OtherManager: 403, team.Outsider: 404,
	} {
		client.Get("/route?member_id=" + team.Worker.ID.String()).RequireStatus(expectedStatus)
	}
}

func TestRouteRejectsAMalformedDate(t *testing.T) {
	apitest.New(t).Register().Get("/route?date=2027-02-30").RequireStatus(http.StatusBadRequest)
}

func TestRoutePastMidnightBelongsToItsWorkDate(t *testing.T) {
	worker := apitest.New(t).NewTeam().Worker
	worker.ClockAt("in", getTime(1, 22, 0), trackingOn, apitest.BuildFix(0))
	worker.ClockAt("out", getTime(2, 6, 0), apitest.BuildFix(0.009))

	require.Len(t, getRoute(worker).Points, 2)
	require.Empty(t, apitest.Decode[api.Route](worker.Get("/route")).Points)
}

func TestOutlierIsListedAndAddsNoDistance(t *testing.T) {
	duty := startDuty(apitest.New(t))
	duty.upload(buildPoint(getTime(1, 9, 5), 0), buildPoint(getTime(1, 9, 10), 5), buildPoint(getTime(1, 9, 15), 0.009))

	route := getRoute(duty.Worker)
	require.True(t, route.Points[1].IsOutlier)
	require.InDelta(t, 1000.8, route.DistanceM, 1)
}

func TestUntrackedClockInAfterABreakShowsTrackingOff(t *testing.T) {
	duty := startDuty(apitest.New(t))
	duty.Worker.ClockAt("out", getTime(1, 12, 0))
	duty.Worker.ClockAt("in", getTime(1, 13, 0))

	require.Equal(t, api.TrackingStatusOff, getRoute(duty.Worker).TrackingStatus)
}

func TestAdjacentSessionsListTheirSharedPointOnce(t *testing.T) {
	duty := startDuty(apitest.New(t))
	duty.Worker.ClockAt("out", getTime(1, 12, 0), apitest.BuildFix(0))
	duty.Worker.ClockAt("in", getTime(1, 12, 0), trackingOn, apitest.BuildFix(0))

	route := getRoute(duty.Worker)
	require.Len(t, route.Sessions, 2)
	require.Len(t, route.Points, 1)
}
