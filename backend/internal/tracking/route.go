package tracking

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/attendance"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
)

// GetRoute is for the member, their manager chain and admins.
func (s *Service) GetRoute(ctx context.Context, request api.GetRouteRequestObject) (api.GetRouteResponseObject, error) {
	caller, queries, now := organisation.GetCaller(ctx), s.database.Queries, s.now()
	memberID := optional.Get(request.Params.MemberID, caller.MemberID)
	if err := organisation.RequireInScope(ctx, queries, caller, memberID); err != nil {
		return nil, err
	}
	date := optional.Get(request.Params.Date, api.Date{Time: calendar.GetDate(now, caller.Location)}).Time
	timeline, err := attendance.LoadClockTimeline(ctx, queries, caller, memberID, calendar.NewDayRange(date), now)
	if err != nil {
		return nil, err
	}
	route, err := LoadRoute(ctx, queries, caller.OrgID, timeline, timeline.ComputeDay(date))
	return api.GetRoute200JSONResponse(route), err
}

// LoadRoute returns the route of a day of timeline. It checks no permission.
func LoadRoute(ctx context.Context, queries *db.Queries, orgID uuid.UUID, timeline attendance.Timeline, day api.AttendanceDay) (api.Route, error) {
	// A clock-in that a correction has replaced keeps its session.
	sessions, err := loadSessions(ctx, queries, orgID, slices.Concat(day.Records, optional.Get(day.ReplacedRecords, nil)))
	if err != nil {
		return api.Route{}, err
	}
	route := api.Route{
		Date: day.Date, Records: slices.Clone(day.Records), Points: []api.RoutePoint{}, Sessions: []api.TrackSession{}, Visits: []api.Visit{},
		TrackingStatus: computeTrackingStatus(sessions, timeline, day),
	}
	for _, session := range sessions {
		points, err := loadPoints(ctx, queries, session, getDeadline(session))
		if err != nil {
			return api.Route{}, err
		}
		addSession(&route, session, points, timeline.Now)
	}
	removeExpiredPositions(&route, getRetentionCutoff(timeline.Now))
	return route, nil
}

func loadSessions(ctx context.Context, queries *db.Queries, orgID uuid.UUID, records []api.ClockRecord) ([]db.TrackSession, error) {
	var clockInIDs []uuid.UUID
	for _, record := range records {
		if record.Type == api.ClockTypeIn {
			clockInIDs = append(clockInIDs, record.ID)
		}
	}
	if len(clockInIDs) == 0 {
		return nil, nil
	}
	return queries.ListTrackSessions(ctx, orgID, clockInIDs)
}

// computeTrackingStatus describes the open clock-in while the member is on duty, and the whole day afterwards.
func computeTrackingStatus(sessions []db.TrackSession, timeline attendance.Timeline, day api.AttendanceDay) api.TrackingStatus {
	if len(sessions) == 0 {
		return api.TrackingStatusOff
	}
	latest := sessions[len(sessions)-1]
	switch {
	case timeline.ComputePresence(day) != api.PresenceIn:
		return api.TrackingStatusEnded
	case latest.Paused || latest.ID != day.Records[len(day.Records)-1].ID:
		return api.TrackingStatusOff
	case isOpen(latest, timeline.Now):
		return api.TrackingStatusActive
	default:
		return api.TrackingStatusEnded
	}
}

func addSession(route *api.Route, session db.TrackSession, points []api.RoutePoint, now time.Time) {
	summary := api.TrackSession{ID: session.ID, StartedAt: session.StartedAt, DistanceM: session.DistanceM}
	if session.EndedAt == nil {
		summary.DistanceM = measureRoute(points)
	}
	if !isOpen(session, now) {
		summary.EndedAt = new(getDeadline(session))
	}
	route.Sessions = append(route.Sessions, summary)
	route.DistanceM += summary.DistanceM
	route.DurationS += max(int(optional.Get(summary.EndedAt, now).Sub(session.StartedAt).Seconds()), 0)

	// A session that starts at the instant when the previous one ends shares that point with it.
	if len(points) > 0 && len(route.Points) > 0 && route.Points[len(route.Points)-1].At.Equal(points[0].At) {
		points = points[1:]
	}
	route.Points = append(route.Points, points...)
}

// removeExpiredPositions applies retention whether or not the job has run.
func removeExpiredPositions(route *api.Route, cutoff time.Time) {
	route.Points = slices.DeleteFunc(route.Points, func(point api.RoutePoint) bool { return point.At.Before(cutoff) })
	for index := range route.Records {
		if record := &route.Records[index]; record.At.Before(cutoff) {
			record.Lat, record.Lng, record.AccuracyM = nil, nil, nil
		}
	}
}
