package tracking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

// buildPoints returns points one second apart from 09:01.
func buildPoints(pointCount int) []JSON {
	points := make([]JSON, pointCount)
	for index := range points {
		points[index] = buildPoint(getTime(1, 9, 1).Add(time.Duration(index)*time.Second), 0)
	}
	return points
}

func TestDistanceFollowsTimeOrderAndNotUploadOrder(t *testing.T) {
	duty := startDuty(apitest.New(t))
	duty.upload(buildPoint(getTime(1, 9, 15), 0.018))
	duty.upload(buildPoint(getTime(1, 9, 5), 0))
	duty.upload(buildPoint(getTime(1, 9, 10), 0.009))

	route := getRoute(duty.Worker)
	require.Equal(t, []float64{0, 0.009, 0.018}, listLatitudes(route))
	require.InDelta(t, 2001.5, route.DistanceM, 1)
}

func TestInvalidPointDoesNotFailItsBatch(t *testing.T) {
	duty, points := startDuty(apitest.New(t)), buildPoints(100)
	points[40]["lat"] = 91
	points[41]["speed"], points[42]["speed"] = -1, 3.5

	require.Equal(t, api.TrackBatchResult{AcceptedCount: 99, DroppedCount: 1, SessionOpen: true}, duty.upload(points...))
}

func TestRepeatedPointsAreStoredOnce(t *testing.T) {
	duty, points := startDuty(apitest.New(t)), buildPoints(3)
	duty.upload(points[0])

	require.Equal(t, api.TrackBatchResult{AcceptedCount: 2, DuplicateCount: 2, SessionOpen: true}, duty.upload(append(points, points[2])...))
}

func TestPointRepeatedInOneNewBatchIsStoredOnce(t *testing.T) {
	duty, points := startDuty(apitest.New(t)), buildPoints(2)

	require.Equal(t, api.TrackBatchResult{AcceptedCount: 2, DuplicateCount: 1, SessionOpen: true}, duty.upload(append(points, points[1])...))
}

func TestBatchHoldsAtMost2000Points(t *testing.T) {
	duty := startDuty(apitest.New(t))

	postBatch(duty.Worker, duty.sessionID, buildPoints(2001)...).RequireFieldError("points")
	require.Equal(t, 2000, duty.upload(buildPoints(2000)...).AcceptedCount)
}

func TestSessionBelongsToItsMember(t *testing.T) {
	duty := startDuty(apitest.New(t))

	for _, client := range []*apitest.Client{duty.Colleague, duty.Admin, duty.Outsider} {
		postBatch(client, duty.sessionID, buildPoints(1)...).RequireStatus(http.StatusNotFound)
		putTracking(client, duty.sessionID, false).RequireStatus(http.StatusNotFound)
	}
	postBatch(duty.Worker, uuid.New(), buildPoints(1)...).RequireStatus(http.StatusNotFound)
}

func TestMemberWhoIsNotFieldStaffIsNeverTracked(t *testing.T) {
	admin := apitest.New(t).Register()
	clockIn := admin.ClockAt("in", getTime(1, 9, 0), trackingOn, apitest.BuildFix(0))

	result := apitest.Decode[api.TrackBatchResult](postBatch(admin, clockIn.ID, buildPoints(2)...))

	require.Equal(t, api.TrackBatchResult{DroppedCount: 2}, result)
	putTracking(admin, clockIn.ID, true).RequireStatus(http.StatusForbidden)
	require.Zero(t, countStoredPoints(t, admin))
}

func TestLatePointsInsideAnEndedSessionUpdateItsDistance(t *testing.T) {
	duty := startDuty(apitest.New(t))
	duty.Worker.ClockAt("out", getTime(1, 11, 0), apitest.BuildFix(0.009))
	duty.env.Clock.Set(getTime(1, 12, 0))

	result := duty.upload(buildPoint(getTime(1, 10, 0), 0), buildPoint(getTime(1, 11, 1), 0.018))

	require.Equal(t, api.TrackBatchResult{AcceptedCount: 1, DroppedCount: 1}, result)
	require.InDelta(t, 1000.8, getRoute(duty.Worker).DistanceM, 1)
}

func TestPointsTakeTheClockOffsetOfTheirClockIn(t *testing.T) {
	env := apitest.New(t)
	worker, phoneTime := env.NewTeam().Worker, getTime(1, 8, 55)
	env.Clock.Set(getTime(1, 9, 40))
	clockIn := apitest.Decode[api.ClockRecord](worker.PostClock("in", phoneTime, trackingOn, JSON{"sent_at": phoneTime}))

	for _, uploadTime := range []time.Time{getTime(1, 9, 45), getTime(1, 11, 0)} {
		env.Clock.Set(uploadTime)
		postBatch(worker, clockIn.ID, buildPoint(getTime(1, 9, 0), 0)).RequireSuccess()
	}

	require.Equal(t, []api.RoutePoint{{At: getTime(1, 9, 45), Lng: 10, AccuracyM: 10}}, getRoute(worker).Points)
}

func TestUploadConcurrentWithAClockOutStoresNoLaterPoint(t *testing.T) {
	duty := startDuty(apitest.New(t))
	senders := []func() *apitest.Response{func() *apitest.Response { return duty.Worker.PostClock("out", getTime(1, 9, 0).Add(time.Second)) }}
	for _, point := range buildPoints(10) {
		senders = append(senders, func() *apitest.Response { return postBatch(duty.Worker, duty.sessionID, point) })
	}

	for _, response := range apitest.SendConcurrently(senders...) {
		response.RequireSuccess()
	}

	require.Zero(t, countStoredPoints(t, duty.Worker))
}
