package tracking

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

// track is a session with its points.
type track struct {
	session db.TrackSession
	points  []api.RoutePoint
}

// ListSessionIDs returns the ids that the track sessions of day can have: those of its clock-ins.
func ListSessionIDs(day api.AttendanceDay) []uuid.UUID {
	return page.Map(listClockIns(day), func(clockIn api.ClockRecord) uuid.UUID { return clockIn.ID })
}

// listClockIns includes the clock-ins that a correction has replaced, because each keeps its session.
func listClockIns(day api.AttendanceDay) []api.ClockRecord {
	records := slices.Concat(day.Records, optional.Get(day.ReplacedRecords, nil))
	return slices.DeleteFunc(records, func(record api.ClockRecord) bool { return record.Type != api.ClockTypeIn })
}

// loadTracks returns the tracks of day in time order. A session starts at its clock-in, so one round trip reads sessions and points.
func loadTracks(ctx context.Context, queries *db.Queries, orgID uuid.UUID, day api.AttendanceDay) ([]track, error) {
	clockIns := listClockIns(day)
	if len(clockIns) == 0 {
		return nil, nil
	}
	slices.SortFunc(clockIns, func(a, b api.ClockRecord) int { return a.At.Compare(b.At) })
	first, last := clockIns[0], clockIns[len(clockIns)-1]

	var sessions []db.TrackSession
	var rows []db.ListTrackPointsRow
	err := postgres.RunPipelined(ctx, queries,
		func(queries *db.Queries) (err error) {
			sessions, err = queries.ListTrackSessions(ctx, orgID, ListSessionIDs(day))
			return err
		},
		func(queries *db.Queries) (err error) {
			rows, err = queries.ListTrackPoints(ctx, db.ListTrackPointsParams{
				OrgID: orgID, MemberID: first.MemberID, FromInstant: first.At, ToInstant: last.At.Add(maxSessionDuration),
			})
			return err
		})
	return page.Map(sessions, func(session db.TrackSession) track {
		return track{session: session, points: selectPoints(rows, session.StartedAt, getDeadline(session))}
	}), err
}

// loadPoints returns the points of session up to endedAt, expired ones included, with outliers marked.
func loadPoints(ctx context.Context, queries *db.Queries, session db.TrackSession, endedAt time.Time) ([]api.RoutePoint, error) {
	rows, err := queries.ListTrackPoints(ctx, db.ListTrackPointsParams{
		OrgID: session.OrgID, MemberID: session.MemberID, FromInstant: session.StartedAt, ToInstant: endedAt,
	})
	return selectPoints(rows, session.StartedAt, endedAt), err
}

// selectPoints returns the rows from startedAt to endedAt inclusive, with outliers marked.
func selectPoints(rows []db.ListTrackPointsRow, startedAt, endedAt time.Time) []api.RoutePoint {
	points := make([]api.RoutePoint, 0, len(rows))
	for _, row := range rows {
		if !row.At.Before(startedAt) && !row.At.After(endedAt) {
			points = append(points, api.RoutePoint{At: row.At, Lat: row.Lat, Lng: row.Lng, AccuracyM: row.AccuracyM})
		}
	}
	markOutliers(points)
	return points
}
