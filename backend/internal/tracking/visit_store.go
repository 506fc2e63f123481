package tracking

import (
	"context"
	"errors"
	"math"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/geo"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

// maxGeofenceRadiusM is the largest radius of a site or a customer.
const maxGeofenceRadiusM = 1000

// storeDetectedVisits stores the visits of each of the running sessions. It records the upload count that was read before the points,
// so a session that fails, or that has received an upload in the meantime, stays unprocessed.
func (s *Service) storeDetectedVisits(ctx context.Context, sessions []db.TrackSession, detected [][]db.Visit) error {
	var orgIDs, sessionIDs []uuid.UUID
	var uploadCounts []int
	var failures []error
	for index, session := range sessions {
		if err := s.refreshVisits(ctx, session, detected[index]); err != nil {
			failures = append(failures, err)
			continue
		}
		orgIDs, sessionIDs = append(orgIDs, session.OrgID), append(sessionIDs, session.ID)
		uploadCounts = append(uploadCounts, session.UploadCount)
	}
	failures = append(failures, s.database.SetProcessedUploadCounts(ctx, orgIDs, sessionIDs, uploadCounts))
	return errors.Join(failures...)
}

// refreshVisits stores the visits of a running session, if detected differs from the stored ones.
func (s *Service) refreshVisits(ctx context.Context, session db.TrackSession, detected []db.Visit) error {
	stored, err := s.database.ListStoredVisits(ctx, session.OrgID, session.ID)
	if err != nil || slices.EqualFunc(mergeVisits(stored, detected, getDeadline(session)), stored, isSameVisit) {
		return err
	}
	return s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		// A clock-out may have ended the session and stored its visits since the detection.
		locked, err := tx.LockTrackSession(ctx, session.OrgID, session.ID)
		if err != nil || locked.EndedAt != nil {
			return err
		}
		points, err := loadPoints(ctx, tx.Queries, locked, getDeadline(locked))
		if err != nil {
			return err
		}
		return storeVisits(ctx, tx, locked, points)
	})
}

// storeVisits replaces the visits of a locked session with those in points.
func storeVisits(ctx context.Context, tx *postgres.Tx, session db.TrackSession, points []api.RoutePoint) error {
	detected, err := detectSessionVisits(ctx, tx.Queries, session, points)
	if err != nil {
		return err
	}
	stored, err := tx.LockStoredVisits(ctx, session.OrgID, session.ID)
	if err != nil || len(stored)+len(detected) == 0 {
		return err
	}
	columns := db.ReplaceVisitsParams{OrgID: session.OrgID, MemberID: session.MemberID, SessionID: session.ID}
	for _, visit := range mergeVisits(stored, detected, getDeadline(session)) {
		columns.Ids = append(columns.Ids, visit.ID)
		columns.SiteIds = append(columns.SiteIds, optional.Get(visit.SiteID, uuid.Nil))
		columns.CustomerIds = append(columns.CustomerIds, optional.Get(visit.CustomerID, uuid.Nil))
		columns.Lats = append(columns.Lats, optional.Get(visit.Lat, 0))
		columns.Lngs = append(columns.Lngs, optional.Get(visit.Lng, 0))
		columns.Arrivals = append(columns.Arrivals, visit.ArrivedAt)
		columns.Departures = append(columns.Departures, visit.DepartedAt)
		columns.OngoingFlags = append(columns.OngoingFlags, visit.IsOngoing && session.EndedAt == nil)
		columns.Notes = append(columns.Notes, optional.Get(visit.Note, ""))
	}
	return tx.ReplaceVisits(ctx, columns)
}

func detectSessionVisits(ctx context.Context, queries *db.Queries, session db.TrackSession, points []api.RoutePoint) ([]db.Visit, error) {
	if len(points) < 2 {
		return nil, nil
	}
	rows, err := queries.ListGeofences(ctx, computeSearchBox(session.OrgID, points))
	return detectVisits(points, page.Map(rows, toGeofence)), err
}

// computeSearchBox returns a box around the centre of every geofence that can contain one of points.
func computeSearchBox(orgID uuid.UUID, points []api.RoutePoint) db.ListGeofencesParams {
	minLat, maxLat, minLng, maxLng := 90.0, -90.0, 180.0, -180.0
	for _, point := range points {
		if !point.IsOutlier {
			minLat, maxLat, minLng, maxLng = min(minLat, point.Lat), max(maxLat, point.Lat), min(minLng, point.Lng), max(maxLng, point.Lng)
		}
	}
	latMargin := geo.ConvertToLatitudeSpan(maxGeofenceRadiusM)
	lngMargin := latMargin / math.Cos(min(max(-minLat, maxLat)+latMargin, 90)*math.Pi/180)
	box := db.ListGeofencesParams{OrgID: orgID, MinLat: minLat - latMargin, MaxLat: maxLat + latMargin, MinLng: minLng - lngMargin, MaxLng: maxLng + lngMargin}
	if box.MinLng < -180 || box.MaxLng > 180 {
		box.MinLng, box.MaxLng = -180, 180
	}
	return box
}

func toGeofence(row db.ListGeofencesRow) geofence {
	result := geofence{centre: geo.Point{Lat: row.Lat, Lng: row.Lng}, radiusM: float64(row.RadiusM)}
	if row.IsCustomer {
		result.customerID = &row.ID
	} else {
		result.siteID = &row.ID
	}
	return result
}

// mergeVisits gives each detected visit the id and the notes of the stored ones that it overlaps, or else a new id.
// A stored visit that is no longer detected stays only if it has a note and ends by deadline.
func mergeVisits(stored, detected []db.Visit, deadline time.Time) []db.Visit {
	merged, predecessors := slices.Clone(detected), make([][]db.Visit, len(detected))
	for _, visit := range stored {
		if index := findSuccessor(visit, detected); index >= 0 {
			predecessors[index] = append(predecessors[index], visit)
		} else if visit.Note != nil && !visit.DepartedAt.After(deadline) {
			visit.IsOngoing = false
			merged = append(merged, visit)
		}
	}
	for index := range detected {
		inheritIdentity(&merged[index], predecessors[index])
	}
	slices.SortStableFunc(merged, func(a, b db.Visit) int { return a.ArrivedAt.Compare(b.ArrivedAt) })
	return merged
}

// findSuccessor returns the index of the first detected visit that overlaps stored, or -1.
// One at the same site or customer takes precedence.
func findSuccessor(stored db.Visit, detected []db.Visit) int {
	overlaps := func(visit db.Visit) bool {
		return !visit.ArrivedAt.After(stored.DepartedAt) && !stored.ArrivedAt.After(visit.DepartedAt)
	}
	if index := slices.IndexFunc(detected, func(visit db.Visit) bool { return overlaps(visit) && isSameLocation(visit, stored) }); index >= 0 {
		return index
	}
	return slices.IndexFunc(detected, overlaps)
}

func inheritIdentity(visit *db.Visit, predecessors []db.Visit) {
	if len(predecessors) == 0 {
		visit.ID = uuid.New()
		return
	}
	first := predecessors[0]
	visit.ID = first.ID
	// Moving or archiving a site or a customer does not turn its past visits into stops.
	if visit.SiteID == nil && visit.CustomerID == nil {
		visit.SiteID, visit.CustomerID = first.SiteID, first.CustomerID
	}
	var notes []string
	for _, predecessor := range predecessors {
		if predecessor.Note != nil {
			notes = append(notes, *predecessor.Note)
		}
	}
	if len(notes) > 0 {
		visit.Note = new(strings.Join(notes, "\n"))
	}
}

func isSameLocation(a, b db.Visit) bool {
	return optional.Get(a.SiteID, uuid.Nil) == optional.Get(b.SiteID, uuid.Nil) && optional.Get(a.CustomerID, uuid.Nil) == optional.Get(b.CustomerID, uuid.Nil)
}

func isSameVisit(a, b db.Visit) bool {
	return a.ID == b.ID && isSameLocation(a, b) && a.ArrivedAt.Equal(b.ArrivedAt) && a.DepartedAt.Equal(b.DepartedAt) && a.IsOngoing == b.IsOngoing
}
