package tracking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/page"
)

const retentionDuration = 90 * 24 * time.Hour

// startJourney stores a route of about 2 km, with points at 10:00, 10:30 and 11:00.
func startJourney(env *apitest.Env) duty {
	duty := startDuty(env)
	duty.upload(buildPoint(getTime(1, 10, 0), 0), buildPoint(getTime(1, 10, 30), 0.009), buildPoint(getTime(1, 11, 0), 0.018))
	return duty
}

// expirePointsBefore moves the clock so that instant is the retention cutoff, and replaces the expired tokens.
func (d *duty) expirePointsBefore(instant time.Time) {
	d.env.Clock.Set(instant.Add(retentionDuration))
	d.Worker, d.Manager = d.Worker.Login(), d.Manager.Login()
}

func TestSessionEndsAfter14HoursWithOrWithoutTheJob(t *testing.T) {
	duty := startJourney(apitest.NewIsolated(t))
	duty.env.Clock.Set(getTime(1, 23, 30))

	require.Equal(t, api.TrackBatchResult{DroppedCount: 1}, duty.upload(buildPoint(getTime(1, 23, 1), 0)))
	route := getRoute(duty.Worker)
	require.Equal(t, api.TrackingStatusEnded, route.TrackingStatus)
	require.Equal(t, 14*3600, route.DurationS)

	duty.env.RunScheduledJob("end_overdue_track_sessions")

	session, err := duty.env.Database.GetTrackSession(t.Context(), duty.Worker.OrgID, duty.Worker.ID, duty.sessionID)
	require.NoError(t, err)
	require.Equal(t, new(getTime(1, 23, 0)), session.EndedAt)
	require.Equal(t, route, getRoute(duty.Worker))
}

func TestExpiredPositionsLeaveResponsesBeforeTheJobRuns(t *testing.T) {
	duty := startJourney(apitest.New(t))
	duty.Worker.ClockAt("out", getTime(1, 12, 0), apitest.BuildFix(0.018))
	duty.expirePointsBefore(getTime(1, 12, 1))

	route := getRoute(duty.Worker)
	require.Empty(t, route.Points)
	require.Nil(t, route.Records[1].Lat)
	require.InDelta(t, 2001.5, route.DistanceM, 1)
	require.Nil(t, getWorkerLocation(duty.Team).Point)
}

func TestRetentionDeletesOnlyExpiredPointsAndKeepsTheTotal(t *testing.T) {
	duty := startJourney(apitest.NewIsolated(t))

	duty.expirePointsBefore(getTime(1, 10, 30))
	duty.env.RunScheduledJob("delete_expired_track_points")
	require.Equal(t, 2, countStoredPoints(t, duty.Worker))
	// A late point must not make the server recompute the total from the remaining points.
	require.Equal(t, 1, duty.upload(buildPoint(getTime(1, 11, 30), 0.018)).AcceptedCount)

	duty.expirePointsBefore(getTime(2, 0, 0))
	duty.env.RunScheduledJob("delete_expired_track_points")
	require.Zero(t, countStoredPoints(t, duty.Worker))
	require.InDelta(t, 2001.5, getRoute(duty.Worker).DistanceM, 1)
}

func TestRetentionContinuesPastOneBatch(t *testing.T) {
	env := apitest.NewIsolated(t)
	worker := env.Register().AddMember("Wen", JSON{"is_field": true})
	for minute := range 101 {
		worker.ClockAt("in", getTime(1, 9, 2*minute), trackingOn, apitest.BuildFix(0))
		worker.ClockAt("out", getTime(1, 9, 2*minute+1))
	}
	require.Equal(t, 101, countStoredPoints(t, worker))
	env.Clock.Advance(retentionDuration + time.Minute)

	env.RunScheduledJob("delete_expired_track_points")

	require.Zero(t, countStoredPoints(t, worker))
}

// startStop stores the visits of a session that stands still from 10:00 to 10:30.
func startStop(env *apitest.Env) duty {
	duty := startDuty(env)
	duty.upload(buildPoint(getTime(1, 10, 0), 0), buildPoint(getTime(1, 10, 30), 0))
	env.RunScheduledJob("store_running_visits")
	return duty
}

// listStoredArrivals reads the table, because reading a route also stores its visits.
func (d duty) listStoredArrivals(t *testing.T) []time.Time {
	visits, err := d.env.Database.ListStoredVisits(t.Context(), d.Worker.OrgID, d.sessionID)
	require.NoError(t, err)
	return page.Map(visits, func(visit db.Visit) time.Time { return visit.ArrivedAt })
}

func TestVisitJobSkipsASessionWithoutNewPoints(t *testing.T) {
	duty := startStop(apitest.NewIsolated(t))
	deleted, err := duty.env.Database.Pool.Exec(t.Context(), "DELETE FROM visits")
	require.NoError(t, err)
	require.EqualValues(t, 1, deleted.RowsAffected())

	duty.env.RunScheduledJob("store_running_visits")

	require.Empty(t, duty.listStoredArrivals(t))
}

func TestVisitJobIncludesAPointOlderThanTheLastFix(t *testing.T) {
	duty := startStop(apitest.NewIsolated(t))
	duty.upload(buildPoint(getTime(1, 9, 45), 0))

	duty.env.RunScheduledJob("store_running_visits")

	require.Equal(t, []time.Time{getTime(1, 9, 45)}, duty.listStoredArrivals(t))
}

func TestRouteShowsTheVisitsThatTheJobStored(t *testing.T) {
	duty := startStop(apitest.NewIsolated(t))

	visits := getRoute(duty.Worker).Visits

	require.Len(t, visits, 1)
	require.Equal(t, getTime(1, 10, 30), visits[0].DepartedAt)
}

func TestRouteIncludesPointsThatTheJobHasNotProcessed(t *testing.T) {
	duty := startStop(apitest.NewIsolated(t))
	duty.upload(buildPoint(getTime(1, 10, 45), 0))

	visits := getRoute(duty.Worker).Visits

	require.Len(t, visits, 1)
	require.Equal(t, getTime(1, 10, 45), visits[0].DepartedAt)
}
