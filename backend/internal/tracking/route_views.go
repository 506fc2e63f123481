package tracking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/page"
)

const (
	// repeatedViewDuration is how long further views of one route by one viewer count as the same view.
	repeatedViewDuration  = 30 * time.Minute
	viewRetentionDuration = 365 * 24 * time.Hour
)

// ListRouteViews is open to every member, for their own routes.
func (s *Service) ListRouteViews(ctx context.Context, request api.ListRouteViewsRequestObject) (api.ListRouteViewsResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	after, err := page.Parse(request.Params.Cursor, request.Params.Limit, page.MaxTime)
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListRouteViews(ctx, db.ListRouteViewsParams{
		OrgID: caller.OrgID, MemberID: caller.MemberID, Cutoff: s.now().Add(-viewRetentionDuration),
		AfterAt: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	rows, nextCursor := page.Cut(rows, after, func(row db.ListRouteViewsRow) (time.Time, uuid.UUID) { return row.At, row.ID })
	items := page.Map(rows, func(row db.ListRouteViewsRow) api.RouteView {
		return api.RouteView{Viewer: api.MemberRef{ID: row.ViewerID, Name: row.ViewerName}, RouteDate: api.Date{Time: row.RouteDate}, At: row.At}
	})
	return api.ListRouteViews200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// DeleteExpiredRouteViews deletes the views that are older than a year.
func (s *Service) DeleteExpiredRouteViews(ctx context.Context) error {
	return s.database.DeleteExpiredRouteViews(ctx, s.now().Add(-viewRetentionDuration))
}

func (s *Service) recordRouteView(ctx context.Context, viewer organisation.Caller, memberID uuid.UUID, routeDate time.Time) error {
	now := s.now()
	// Concurrent views derive the same id, so the primary key collapses those that cannot see each other's row.
	id := uuid.NewSHA1(viewer.MemberID, fmt.Appendf(nil, "%d/%d", routeDate.Unix(), now.Truncate(repeatedViewDuration).Unix()))
	return s.database.CreateRouteView(ctx, db.CreateRouteViewParams{
		OrgID: viewer.OrgID, MemberID: memberID, ID: id, ViewerID: viewer.MemberID, RouteDate: routeDate,
		At: now, RepeatedAfter: now.Add(-repeatedViewDuration),
	})
}
