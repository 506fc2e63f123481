package tracking

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

// initialPointCapacity exceeds the 168 points of a member who stands still for a whole session.
const initialPointCapacity = 256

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
	var points []api.RoutePoint
	err := postgres.RunPipelined(ctx, queries,
		func(queries *db.Queries) (err error) {
			sessions, err = queries.ListTrackSessions(ctx, orgID, ListSessionIDs(day))
			return err
		},
		func(queries *db.Queries) (err error) {
			points, err = queryPoints(ctx, queries, orgID, first.MemberID, first.At, last.At.Add(maxSessionDuration))
			return err
		})
	return page.Map(sessions, func(session db.TrackSession) track {
		return track{session: session, points: selectPoints(points, session.StartedAt, getDeadline(session))}
	}), err
}

// loadPoints returns the points of session up to endedAt, expired ones included, with outliers marked.
func loadPoints(ctx context.Context, queries *db.Queries, session db.TrackSession, endedAt time.Time) ([]api.RoutePoint, error) {
	points, err := queryPoints(ctx, queries, session.OrgID, session.MemberID, session.StartedAt, endedAt)
	markOutliers(points)
	return points, err
}

// queryPoints returns a member's points from one instant to another inclusive, in time order.
// It does not use sqlc, which allocates twice for each row.
func queryPoints(ctx context.Context, queries *db.Queries, orgID, memberID uuid.UUID, from, to time.Time) ([]api.RoutePoint, error) {
	rows, err := queries.GetConn().Query(ctx, `SELECT at, lat, lng, accuracy_m FROM track_points
		WHERE org_id = $1 AND member_id = $2 AND at BETWEEN $3 AND $4 ORDER BY at`, orgID, memberID, from, to)
	if err != nil {
		return nil, err
	}
	var point api.RoutePoint
	points := make([]api.RoutePoint, 0, initialPointCapacity)
	_, err = pgx.ForEachRow(rows, []any{&point.At, &point.Lat, &point.Lng, &point.AccuracyM}, func() error {
		points = append(points, point)
		return nil
	})
	return points, err
}

// selectPoints returns a copy of the points from startedAt to endedAt inclusive, with outliers marked.
func selectPoints(points []api.RoutePoint, startedAt, endedAt time.Time) []api.RoutePoint {
	selected := slices.DeleteFunc(slices.Clone(points), func(point api.RoutePoint) bool {
		return point.At.Before(startedAt) || point.At.After(endedAt)
	})
	markOutliers(selected)
	return selected
}
