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
	"daymark/backend/internal/platform/postgres"
)

// GetRoute is for the member, their manager chain and admins.
func (s *Service) GetRoute(ctx context.Context, request api.GetRouteRequestObject) (api.GetRouteResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	memberID := optional.Get(request.Params.MemberID, caller.MemberID)
	date := optional.Get(request.Params.Date, api.Date{Time: calendar.GetDate(s.now(), caller.Location)}).Time
	route, err := s.ViewRoute(ctx, caller, memberID, date)
	return api.GetRoute200JSONResponse(route), err
}

// ViewRoute returns the route of memberID on date, if caller may see it. It records the view of another member's route.
func (s *Service) ViewRoute(ctx context.Context, caller organisation.Caller, memberID uuid.UUID, date time.Time) (api.Route, error) {
	queries, now := s.database.Queries, s.now()
	if err := organisation.RequireInScope(ctx, queries, caller, memberID); err != nil {
		return api.Route{}, err
	}
	timeline, err := attendance.LoadClockTimeline(ctx, queries, caller, memberID, calendar.NewDayRange(date), now)
	if err != nil {
		return api.Route{}, err
	}
	day := timeline.ComputeDay(date)
	var route api.Route
	var tracks []track
	var visits []api.Visit
	// The visits are read after the sessions, so they include every upload that a session counts as processed.
	err = postgres.RunPipelined(ctx, queries,
		func(queries *db.Queries) (err error) {
			route, tracks, err = loadRouteWithTracks(ctx, queries, caller.OrgID, timeline, day)
			return err
		},
		func(queries *db.Queries) (err error) {
			visits, err = listDayVisits(ctx, queries, caller, day, now)
			return err
		})
	if err != nil {
		return api.Route{}, err
	}
	if route.Visits, err = s.updateVisits(ctx, caller, day, tracks, visits); err != nil {
		return api.Route{}, err
	}
	if memberID == caller.MemberID {
		route.CanClaimMileage, err = canClaimMileage(ctx, queries, caller.OrgID, tracks)
	} else {
		err = s.recordRouteView(ctx, caller, memberID, date)
	}
	return route, err
}

func canClaimMileage(ctx context.Context, queries *db.Queries, orgID uuid.UUID, tracks []track) (bool, error) {
	var endedIDs []uuid.UUID
	for _, track := range tracks {
		if track.session.EndedAt != nil {
			endedIDs = append(endedIDs, track.session.ID)
		}
	}
	if len(endedIDs) == 0 {
		return false, nil
	}
	sessions, err := queries.ListClaimableSessions(ctx, orgID, endedIDs)
	return len(sessions) > 0, err
}

// LoadRoute returns the route of a day of timeline, without visits. It checks no permission.
func LoadRoute(ctx context.Context, queries *db.Queries, orgID uuid.UUID, timeline attendance.Timeline, day api.AttendanceDay) (api.Route, error) {
	route, _, err := loadRouteWithTracks(ctx, queries, orgID, timeline, day)
	return route, err
}

func loadRouteWithTracks(ctx context.Context, queries *db.Queries, orgID uuid.UUID, timeline attendance.Timeline, day api.AttendanceDay) (api.Route, []track, error) {
	tracks, err := loadTracks(ctx, queries, orgID, day)
	if err != nil {
		return api.Route{}, nil, err
	}
	route := api.Route{
		Date: day.Date, Records: slices.Clone(day.Records), Points: []api.RoutePoint{}, Sessions: []api.TrackSession{}, Visits: []api.Visit{},
		TrackingStatus: computeTrackingStatus(tracks, timeline, day),
	}
	for _, track := range tracks {
		addSession(&route, track.session, track.points, timeline.Now)
	}
	removeExpiredPositions(&route, GetRetentionCutoff(timeline.Now))
	return route, tracks, nil
}

// computeTrackingStatus describes the open clock-in while the member is on duty, and the whole day afterwards.
func computeTrackingStatus(tracks []track, timeline attendance.Timeline, day api.AttendanceDay) api.TrackingStatus {
	if len(tracks) == 0 {
		return api.TrackingStatusOff
	}
	latest := tracks[len(tracks)-1].session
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
