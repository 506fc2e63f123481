package office

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

// ListResources is open to every member.
func (s *Service) ListResources(ctx context.Context, request api.ListResourcesRequestObject) (api.ListResourcesResponseObject, error) {
	after, err := page.Parse(request.Params.Cursor, request.Params.Limit, "")
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListResources(ctx, db.ListResourcesParams{
		OrgID: organisation.GetCaller(ctx).OrgID, AfterName: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	rows, nextCursor := page.Cut(rows, after, func(row db.Resource) (string, uuid.UUID) { return row.Name, row.ID })
	return api.ListResources200JSONResponse{Items: page.Map(rows, toResource), NextCursor: nextCursor}, err
}

// CreateResource is for admins.
func (s *Service) CreateResource(ctx context.Context, request api.CreateResourceRequestObject) (api.CreateResourceResponseObject, error) {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	input := request.Body
	row, err := s.database.CreateResource(ctx, db.CreateResourceParams{
		OrgID: caller.OrgID, ID: optional.GetID(input.ID), CreatedBy: caller.MemberID,
		Name: strings.TrimSpace(input.Name), Type: input.Type, Description: optional.Trim(input.Description),
	})
	return api.CreateResource201JSONResponse(toResource(row)), postgres.ReplaceNoRows(err, apperror.ErrIDConflict)
}

// UpdateResource is for admins.
func (s *Service) UpdateResource(ctx context.Context, request api.UpdateResourceRequestObject) (api.UpdateResourceResponseObject, error) {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	input := request.Body
	row, err := s.database.UpdateResource(ctx, db.UpdateResourceParams{
		OrgID: caller.OrgID, ID: request.ID, Name: strings.TrimSpace(input.Name), Type: input.Type, Description: optional.Trim(input.Description),
	})
	return api.UpdateResource200JSONResponse(toResource(row)), err
}

// ArchiveResource is for admins.
func (s *Service) ArchiveResource(ctx context.Context, request api.ArchiveResourceRequestObject) (api.ArchiveResourceResponseObject, error) {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	err = s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		name, err := tx.ArchiveResource(ctx, caller.OrgID, request.ID)
		if err != nil {
			return err
		}
		bookings, err := tx.DeleteFutureResourceBookings(ctx, caller.OrgID, request.ID, s.now())
		if err != nil {
			return err
		}
		for _, booking := range bookings {
			if err := s.notifyCancellation(ctx, tx, caller, booking, name+" can no longer be booked."); err != nil {
				return err
			}
		}
		return nil
	})
	return api.ArchiveResource204Response{}, err
}

func toResource(row db.Resource) api.Resource {
	return api.Resource{ID: row.ID, Name: row.Name, Type: row.Type, Description: row.Description}
}
