package organisation

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

// ListSites is open to every member.
func (s *Service) ListSites(ctx context.Context, request api.ListSitesRequestObject) (api.ListSitesResponseObject, error) {
	after, err := page.Parse(request.Params.Cursor, request.Params.Limit, "")
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListSites(ctx, db.ListSitesParams{
		OrgID: GetCaller(ctx).OrgID, AfterName: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.Site) (string, uuid.UUID) { return row.Name, row.ID })
	return api.ListSites200JSONResponse{Items: page.Map(rows, ToSite), NextCursor: nextCursor}, nil
}

// CreateSite is for admins.
func (s *Service) CreateSite(ctx context.Context, request api.CreateSiteRequestObject) (api.CreateSiteResponseObject, error) {
	caller, err := RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	input := request.Body
	row, err := s.database.CreateSite(ctx, db.CreateSiteParams{
		OrgID: caller.OrgID, ID: optional.GetID(input.ID), CreatedBy: caller.MemberID,
		Name: strings.TrimSpace(input.Name), Lat: *input.Lat, Lng: *input.Lng, RadiusM: input.RadiusM,
	})
	return api.CreateSite201JSONResponse(ToSite(row)), postgres.ReplaceNoRows(err, apperror.ErrIDConflict)
}

// UpdateSite is for admins.
func (s *Service) UpdateSite(ctx context.Context, request api.UpdateSiteRequestObject) (api.UpdateSiteResponseObject, error) {
	caller, err := RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	input := request.Body
	row, err := s.database.UpdateSite(ctx, db.UpdateSiteParams{
		OrgID: caller.OrgID, ID: request.ID,
		Name: strings.TrimSpace(input.Name), Lat: *input.Lat, Lng: *input.Lng, RadiusM: input.RadiusM,
	})
	return api.UpdateSite200JSONResponse(ToSite(row)), err
}

// ArchiveSite is for admins.
func (s *Service) ArchiveSite(ctx context.Context, request api.ArchiveSiteRequestObject) (api.ArchiveSiteResponseObject, error) {
	caller, err := RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	err = s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		// The lock stops concurrent calls from archiving the last two sites of a required geofence.
		if _, err := tx.LockOrganisation(ctx, caller.OrgID); err != nil {
			return err
		}
		if _, err := tx.ArchiveSite(ctx, caller.OrgID, request.ID); err != nil {
			return err
		}
		for _, hook := range s.Hooks.OnSiteArchive {
			if err := hook(ctx, tx, caller.OrgID, request.ID); err != nil {
				return err
			}
		}
		return nil
	})
	return api.ArchiveSite204Response{}, err
}

// ToSite converts a row to its response.
func ToSite(row db.Site) api.Site {
	return api.Site{ID: row.ID, Name: row.Name, Lat: row.Lat, Lng: row.Lng, RadiusM: row.RadiusM}
}
