package tracking

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/geo"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

// recentVisitDuration is how long a visit without a note stays in ListVisitsWithoutNote.
const recentVisitDuration = 3 * 24 * time.Hour

// ListVisitsWithoutNote returns the caller's recent visits to customers that they may open, newest first.
func ListVisitsWithoutNote(ctx context.Context, queries *db.Queries, caller organisation.Caller, now time.Time, rowLimit int) ([]api.Visit, error) {
	rows, err := queries.ListVisitsWithoutNote(ctx, db.ListVisitsWithoutNoteParams{
		OrgID: caller.OrgID, MemberID: caller.MemberID, ScopeID: caller.ScopeID(), Since: now.Add(-recentVisitDuration), RowLimit: rowLimit,
	})
	return page.Map(rows, func(row db.ListVisitsWithoutNoteRow) api.Visit {
		return toVisit(db.ListSessionVisitsRow{Visit: row.Visit, CustomerName: &row.CustomerName}, now)
	}), err
}

// ConvertStopsToVisits turns the unnamed stops inside a customer's geofence into visits to that customer.
func ConvertStopsToVisits(ctx context.Context, tx *postgres.Tx, orgID, customerID uuid.UUID, position api.CustomerPosition) error {
	area := geofence{centre: geo.Point{Lat: *position.Lat, Lng: *position.Lng}, radiusM: float64(position.RadiusM)}
	latMargin := geo.ConvertToLatitudeSpan(area.radiusM)
	stops, err := tx.ListStopsByLatitude(ctx, orgID, area.centre.Lat-latMargin, area.centre.Lat+latMargin)
	if err != nil {
		return err
	}
	var stopIDs []uuid.UUID
	for _, stop := range stops {
		if area.contains(geo.Point{Lat: *stop.Lat, Lng: *stop.Lng}) {
			stopIDs = append(stopIDs, stop.ID)
		}
	}
	return tx.AssignStopsToCustomer(ctx, customerID, orgID, stopIDs)
}

// listDayVisits returns the stored visits of day as viewer may see them.
func listDayVisits(ctx context.Context, queries *db.Queries, viewer organisation.Caller, day api.AttendanceDay, now time.Time) ([]api.Visit, error) {
	sessionIDs := ListSessionIDs(day)
	if len(sessionIDs) == 0 {
		return []api.Visit{}, nil
	}
	rows, err := queries.ListSessionVisits(ctx, viewer.ScopeID(), viewer.OrgID, sessionIDs)
	return page.Map(rows, func(row db.ListSessionVisitsRow) api.Visit { return toVisit(row, now) }), err
}

// updateVisits processes the uploads of tracks that stored, the visits of day, does not include yet.
// Storing the result gives every visit that a client sees a lasting id.
func (s *Service) updateVisits(ctx context.Context, viewer organisation.Caller, day api.AttendanceDay, tracks []track, stored []api.Visit) ([]api.Visit, error) {
	var sessions []db.TrackSession
	var detected [][]db.Visit
	for _, track := range tracks {
		if session := track.session; session.EndedAt == nil && session.UploadCount > session.ProcessedUploadCount {
			visits, err := detectSessionVisits(ctx, s.database.Queries, session, track.points)
			if err != nil {
				return nil, err
			}
			sessions, detected = append(sessions, session), append(detected, visits)
		}
	}
	if len(sessions) == 0 {
		return stored, nil
	}
	if err := s.storeDetectedVisits(ctx, sessions, detected); err != nil {
		return nil, err
	}
	return listDayVisits(ctx, s.database.Queries, viewer, day, s.now())
}

// toVisit applies retention whether or not the job has run.
func toVisit(row db.ListSessionVisitsRow, now time.Time) api.Visit {
	stored := row.Visit
	visit := api.Visit{
		ID: stored.ID, Type: api.VisitTypeStop, ArrivedAt: stored.ArrivedAt, DepartedAt: stored.DepartedAt,
		DurationS: int(stored.DepartedAt.Sub(stored.ArrivedAt).Seconds()), Note: stored.Note,
	}
	if !stored.ArrivedAt.Before(GetRetentionCutoff(now)) {
		visit.Lat, visit.Lng = stored.Lat, stored.Lng
	}
	switch {
	case stored.SiteID != nil:
		visit.Type, visit.SiteID, visit.Name = api.VisitTypeSite, stored.SiteID, row.SiteName
	case row.CustomerName != nil:
		visit.Type, visit.CustomerID, visit.Name = api.VisitTypeCustomer, stored.CustomerID, row.CustomerName
	case stored.CustomerID != nil:
		visit.Type = api.VisitTypeCustomer
	}
	return visit
}
