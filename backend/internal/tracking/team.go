package tracking

import (
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/attendance"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/geo"
	"daymark/backend/internal/platform/page"
)

// maxCurrentPointAge is the age from which a point no longer shows where a member is.
const maxCurrentPointAge = 15 * time.Minute

// ListTeamLocations is for managers and admins.
func (s *Service) ListTeamLocations(ctx context.Context, request api.ListTeamLocationsRequestObject) (api.ListTeamLocationsResponseObject, error) {
	caller, err := organisation.RequireManager(ctx)
	if err != nil {
		return nil, err
	}
	after, err := page.Parse(request.Params.Cursor, request.Params.Limit, "")
	if err != nil {
		return nil, err
	}
	now := s.now()
	rows, err := s.database.ListTeamLocations(ctx, db.ListTeamLocationsParams{
		OrgID: caller.OrgID, ScopeID: caller.ScopeID(), CallerID: caller.MemberID,
		AfterName: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
		ClockedSince: now.Add(-attendance.MaxDutyDuration),
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.ListTeamLocationsRow) (string, uuid.UUID) { return row.Name, row.ID })
	items := page.Map(rows, func(row db.ListTeamLocationsRow) api.TeamLocation { return toTeamLocation(row, now) })
	err = s.addOngoingVisits(ctx, caller, items)
	return api.ListTeamLocations200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// addOngoingVisits sets the visit of each location whose point belongs to one.
func (s *Service) addOngoingVisits(ctx context.Context, caller organisation.Caller, locations []api.TeamLocation) error {
	locationsByMember := make(map[uuid.UUID]*api.TeamLocation, len(locations))
	for index := range locations {
		if location := &locations[index]; location.Point != nil && location.ClockedInAt != nil {
			locationsByMember[location.MemberID] = location
		}
	}
	if len(locationsByMember) == 0 {
		return nil
	}
	rows, err := s.database.ListOngoingVisits(ctx, caller.ScopeID(), caller.OrgID, slices.Collect(maps.Keys(locationsByMember)))
	for _, row := range rows {
		location, visit := locationsByMember[row.Visit.MemberID], toVisit(db.ListSessionVisitsRow(row), s.now())
		if point := location.Point; isPartOfVisit(*point, visit) {
			visit.DepartedAt, visit.DurationS = point.At, int(point.At.Sub(visit.ArrivedAt).Seconds())
			location.Visit = &visit
		}
	}
	return err
}

// isPartOfVisit also accepts a point that has arrived since visit was stored, if it is at the same position.
func isPartOfVisit(point api.Position, visit api.Visit) bool {
	if !point.At.After(visit.DepartedAt) {
		return point.At.Equal(visit.DepartedAt)
	}
	return visit.Lat != nil && geo.MeasureDistance(geo.Point{Lat: point.Lat, Lng: point.Lng}, geo.Point{Lat: *visit.Lat, Lng: *visit.Lng}) <= stopRadiusM
}

// toTeamLocation leaves out the point of a member who has turned sharing off.
func toTeamLocation(row db.ListTeamLocationsRow, now time.Time) api.TeamLocation {
	location := api.TeamLocation{MemberID: row.ID, Name: row.Name, IsField: row.IsField, Status: computeLocationStatus(row, now)}
	if row.IsClockedIn {
		location.ClockedInAt = new(row.ClockedAt)
	}
	hasPoint := row.Fix != nil && !row.PointAt.Before(GetRetentionCutoff(now))
	if hasPoint && !row.Paused && location.Status != api.LocationStatusTrackingOff {
		location.Point = &api.Position{At: row.PointAt, Lat: row.Fix[0], Lng: row.Fix[1], AccuracyM: row.Fix[2]}
	}
	return location
}

func computeLocationStatus(row db.ListTeamLocationsRow, now time.Time) api.LocationStatus {
	switch {
	case !row.IsClockedIn:
		return api.LocationStatusOffDuty
	case !row.IsField:
		return api.LocationStatusOnDuty
	case !row.HasOpenSession || row.Paused || now.Sub(row.ClockedAt) >= maxSessionDuration:
		return api.LocationStatusTrackingOff
	case row.Fix == nil || now.Sub(row.PointAt) >= maxCurrentPointAge:
		return api.LocationStatusNoSignal
	default:
		return api.LocationStatusOnDuty
	}
}
