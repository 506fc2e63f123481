package tracking_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestClockFixesAreTheEndsOfTheRoute(t *testing.T) {
	worker := apitest.New(t).NewTeam().Worker
	worker.ClockAt("in", getTime(1, 9, 0), trackingOn, apitest.BuildFix(0))
	require.Equal(t, api.TrackingStatusActive, getRoute(worker).TrackingStatus)

	worker.ClockAt("out", getTime(1, 10, 0), apitest.BuildFix(0.009))

	route := getRoute(worker)
	require.Equal(t, api.TrackingStatusEnded, route.TrackingStatus)
	require.Equal(t, []float64{0, 0.009}, listLatitudes(route))
	require.Equal(t, 3600, route.DurationS)
}

func TestClockInWithoutTrackingStoresNoPoint(t *testing.T) {
	worker := apitest.New(t).NewTeam().Worker
	worker.ClockAt("in", getTime(1, 9, 0), apitest.BuildFix(0))
	worker.ClockAt("out", getTime(1, 10, 0), apitest.BuildFix(0.009))

	require.Equal(t, api.TrackingStatusOff, getRoute(worker).TrackingStatus)
	require.Zero(t, countStoredPoints(t, worker))
}

func TestLateClockOutDeletesThePointsAfterIt(t *testing.T) {
	duty := startDuty(apitest.New(t))
	duty.upload(buildPoint(getTime(1, 10, 0), 0), buildPoint(getTime(1, 11, 30), 0.018))

	duty.Worker.PostClock("out", getTime(1, 11, 0)).RequireSuccess()

	require.Equal(t, 1, countStoredPoints(t, duty.Worker))
	require.Zero(t, getRoute(duty.Worker).DistanceM)
}

func TestClockInOfTheNextDateEndsAnOpenSession(t *testing.T) {
	worker := apitest.New(t).NewTeam().Worker
	worker.ClockAt("in", getTime(1, 20, 0), trackingOn)
	worker.ClockAt("in", getTime(2, 7, 0))

	require.Equal(t, new(getTime(2, 7, 0)), getRoute(worker).Sessions[0].EndedAt)
}

func listPermutations(values []int) [][]int {
	if len(values) == 1 {
		return [][]int{values}
	}
	var permutations [][]int
	for index, first := range values {
		rest := append(append([]int{}, values[:index]...), values[index+1:]...)
		for _, tail := range listPermutations(rest) {
			permutations = append(permutations, append([]int{first}, tail...))
		}
	}
	return permutations
}

func TestEveryArrivalOrderGivesTheSameSessionsAndDay(t *testing.T) {
	records := []struct {
		clockType string
		hour      int
		lat       float64
	}{{"in", 9, 0}, {"out", 12, 0.009}, {"in", 13, 0.045}, {"out", 17, 0.063}}

	for _, order := range listPermutations([]int{0, 1, 2, 3}) {
		t.Run(fmt.Sprint(order), func(t *testing.T) {
			env := apitest.New(t)
			worker := env.Register().AddMember("Wen", JSON{"is_field": true})
			env.Clock.Set(getTime(1, 20, 0))
			ids := []uuid.UUID{uuid.New(), uuid.New(), uuid.New(), uuid.New()}
			// The second pass resends a clock-in that was refused while the other one was open.
			for _, index := range append(order, order...) {
				record := records[index]
				worker.PostClock(record.clockType, getTime(1, record.hour, 0), apitest.BuildFix(record.lat), trackingOn, JSON{"id": ids[index]})
			}

			route := getRoute(worker)
			require.Equal(t, []float64{0, 0.009, 0.045, 0.063}, listLatitudes(route))
			require.InDelta(t, 3002.3, route.DistanceM, 1)
			require.Equal(t, 7*3600, route.DurationS)
			require.Equal(t, 420, worker.GetDay("2027-03-01").WorkedMin)
		})
	}
}

func TestPauseTurnsTrackingOffAndKeepsQueuedPoints(t *testing.T) {
	duty := startDuty(apitest.New(t))

	putTracking(duty.Worker, duty.sessionID, false).RequireSuccess()
	require.Equal(t, 1, duty.upload(buildPoint(getTime(1, 10, 0), 0)).AcceptedCount)
	require.Equal(t, api.TrackingStatusOff, getRoute(duty.Worker).TrackingStatus)

	putTracking(duty.Worker, duty.sessionID, true).RequireSuccess()
	require.Equal(t, api.TrackingStatusActive, getRoute(duty.Worker).TrackingStatus)
}

func TestClockOutWhilePausedAddsNoPoint(t *testing.T) {
	duty := startDuty(apitest.New(t))
	putTracking(duty.Worker, duty.sessionID, false).RequireSuccess()

	duty.Worker.ClockAt("out", getTime(1, 17, 0), apitest.BuildFix(1))

	require.Zero(t, countStoredPoints(t, duty.Worker))
}

func TestEnablingOpensTheSessionOfAnUntrackedClockIn(t *testing.T) {
	worker := apitest.New(t).NewTeam().Worker
	clockIn := worker.ClockAt("in", getTime(1, 9, 0))

	putTracking(worker, clockIn.ID, true).RequireSuccess()

	require.Equal(t, api.TrackingStatusActive, getRoute(worker).TrackingStatus)
}

func TestEnablingConcurrentWithAClockOutLeavesNoOpenSession(t *testing.T) {
	worker := apitest.New(t).NewTeam().Worker
	clockIn := worker.ClockAt("in", getTime(1, 9, 0))
	worker.Env.Clock.Set(getTime(1, 10, 0))

	apitest.SendConcurrently(
		func() *apitest.Response { return putTracking(worker, clockIn.ID, true) },
		func() *apitest.Response { return worker.PostClock("out", getTime(1, 10, 0)) },
	)

	require.Equal(t, new(getTime(1, 10, 0)), getRoute(worker).Sessions[0].EndedAt)
}

func TestTrackingStopsWhenTheMemberBecomesIneligible(t *testing.T) {
	for _, field := range []string{"active", "is_field"} {
		t.Run(field, func(t *testing.T) {
			duty := startDuty(apitest.New(t))

			duty.Admin.PatchMember(duty.Worker, JSON{field: false}).RequireSuccess()

			route := apitest.Decode[api.Route](duty.Admin.Get("/route?member_id=" + duty.Worker.ID.String()))
			require.Equal(t, new(getTime(1, 12, 0)), route.Sessions[0].EndedAt)
		})
	}
}
