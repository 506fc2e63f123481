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

const maxListedLoans = 50

var errDuplicateTag = apperror.NewInvalidField("tag", "Another asset already has this tag.")

// ListAssets is for hr and admins, and for every other member for the assets that they hold.
func (s *Service) ListAssets(ctx context.Context, request api.ListAssetsRequestObject) (api.ListAssetsResponseObject, error) {
	caller, params := organisation.GetCaller(ctx), request.Params
	if !caller.HasPermission(api.PermissionHr) {
		if optional.Get(params.HolderID, caller.MemberID) != caller.MemberID {
			return nil, apperror.ErrForbidden
		}
		params.HolderID = &caller.MemberID
	}
	after, err := page.Parse(params.Cursor, params.Limit, "")
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListAssets(ctx, db.ListAssetsParams{
		OrgID: caller.OrgID, HolderID: params.HolderID, IsIssued: params.IsIssued, Search: optional.Trim(params.Q),
		AfterName: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	rows, nextCursor := page.Cut(rows, after, func(row db.AssetDetail) (string, uuid.UUID) { return row.Name, row.ID })
	return api.ListAssets200JSONResponse{Items: page.Map(rows, toAsset), NextCursor: nextCursor}, err
}

// GetAsset is for its holder, hr and admins.
func (s *Service) GetAsset(ctx context.Context, request api.GetAssetRequestObject) (api.GetAssetResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	asset, err := loadAsset(ctx, s.database.Queries, caller.OrgID, request.ID)
	if err != nil {
		return nil, err
	}
	if !caller.HasPermission(api.PermissionHr) && (asset.Holder == nil || asset.Holder.ID != caller.MemberID) {
		return nil, apperror.ErrForbidden
	}
	return api.GetAsset200JSONResponse(asset), nil
}

// CreateAsset is for hr and admins.
func (s *Service) CreateAsset(ctx context.Context, request api.CreateAssetRequestObject) (api.CreateAssetResponseObject, error) {
	input, id := request.Body, optional.GetID(request.Body.ID)
	asset, err := s.changeAsset(ctx, id, func(tx *postgres.Tx, caller organisation.Caller) error {
		_, err := tx.CreateAsset(ctx, db.CreateAssetParams{
			OrgID: caller.OrgID, ID: id, CreatedBy: caller.MemberID,
			Name: strings.TrimSpace(input.Name), Tag: optional.Trim(input.Tag), Note: optional.Trim(input.Note),
		})
		return postgres.ReplaceNoRows(err, apperror.ErrIDConflict)
	})
	return api.CreateAsset201JSONResponse(asset), err
}

// UpdateAsset is for hr and admins.
func (s *Service) UpdateAsset(ctx context.Context, request api.UpdateAssetRequestObject) (api.UpdateAssetResponseObject, error) {
	input := request.Body
	asset, err := s.changeAsset(ctx, request.ID, func(tx *postgres.Tx, caller organisation.Caller) error {
		return tx.UpdateAsset(ctx, db.UpdateAssetParams{
			OrgID: caller.OrgID, ID: request.ID, Name: strings.TrimSpace(input.Name), Tag: optional.Trim(input.Tag), Note: optional.Trim(input.Note),
		})
	})
	return api.UpdateAsset200JSONResponse(asset), err
}

// ArchiveAsset is for hr and admins.
func (s *Service) ArchiveAsset(ctx context.Context, request api.ArchiveAssetRequestObject) (api.ArchiveAssetResponseObject, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionHr)
	if err != nil {
		return nil, err
	}
	err = s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		asset, err := lockAsset(ctx, tx, caller.OrgID, request.ID)
		if err != nil {
			return err
		}
		if asset.HolderID != nil {
			return newIssuedError(asset)
		}
		return tx.ArchiveAsset(ctx, caller.OrgID, request.ID)
	})
	return api.ArchiveAsset204Response{}, err
}

// changeAsset runs change for hr and admins, and returns the asset as it then is.
func (s *Service) changeAsset(ctx context.Context, id uuid.UUID, change func(*postgres.Tx, organisation.Caller) error) (api.Asset, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionHr)
	if err != nil {
		return api.Asset{}, err
	}
	asset, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Asset, error) {
		if err := change(tx, caller); err != nil {
			return api.Asset{}, err
		}
		return loadAsset(ctx, tx.Queries, caller.OrgID, id)
	})
	if postgres.IsViolation(err, "assets_tag_key") {
		return asset, errDuplicateTag
	}
	return asset, err
}

// lockAsset reads in a second statement, which sees the loans that committed while it waited for the lock.
func lockAsset(ctx context.Context, tx *postgres.Tx, orgID, id uuid.UUID) (db.AssetDetail, error) {
	if err := tx.LockAsset(ctx, orgID, id); err != nil {
		return db.AssetDetail{}, err
	}
	return tx.GetAsset(ctx, orgID, id)
}

func loadAsset(ctx context.Context, queries *db.Queries, orgID, id uuid.UUID) (api.Asset, error) {
	row, err := queries.GetAsset(ctx, orgID, id)
	if err != nil {
		return api.Asset{}, err
	}
	loans, err := queries.ListAssetLoans(ctx, orgID, id, maxListedLoans)
	asset := toAsset(row)
	asset.History = new(page.Map(loans, toLoan))
	return asset, err
}

func toAsset(row db.AssetDetail) api.Asset {
	asset := api.Asset{ID: row.ID, Name: row.Name, Tag: row.Tag, Note: row.Note, IssuedAt: row.IssuedAt}
	if row.HolderID != nil {
		asset.Holder = &api.MemberRef{ID: *row.HolderID, Name: *row.HolderName}
	}
	return asset
}
