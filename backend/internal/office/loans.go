package office

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

var errInvalidHolder = apperror.NewInvalidField("member_id", "Choose an active member.")

func newIssuedError(asset db.AssetDetail) error {
	return apperror.NewConflict("asset_issued", *asset.HolderName+" still has this. Record its return first.")
}

// IssueAsset is for hr and admins. Issuing it to its holder changes nothing.
func (s *Service) IssueAsset(ctx context.Context, request api.IssueAssetRequestObject) (api.IssueAssetResponseObject, error) {
	holderID := request.Body.MemberID
	asset, err := s.changeAsset(ctx, request.ID, func(tx *postgres.Tx, caller organisation.Caller) error {
		if _, err := tx.LockActiveHolder(ctx, caller.OrgID, holderID); err != nil {
			return postgres.ReplaceNoRows(err, errInvalidHolder)
		}
		stored, err := lockAsset(ctx, tx, caller.OrgID, request.ID)
		switch {
		case err != nil:
			return err
		case stored.HolderID == nil:
			return s.openLoans(ctx, tx, caller.OrgID, holderID, []uuid.UUID{request.ID}, stored.Name)
		case *stored.HolderID != holderID:
			return newIssuedError(stored)
		default:
			return nil
		}
	})
	return api.IssueAsset200JSONResponse(asset), err
}

// ReturnAsset is for hr and admins. Returning an asset that nobody holds changes nothing.
func (s *Service) ReturnAsset(ctx context.Context, request api.ReturnAssetRequestObject) (api.ReturnAssetResponseObject, error) {
	asset, err := s.changeAsset(ctx, request.ID, func(tx *postgres.Tx, caller organisation.Caller) error {
		if err := tx.LockAsset(ctx, caller.OrgID, request.ID); err != nil {
			return err
		}
		return tx.CloseAssetLoans(ctx, db.CloseAssetLoansParams{
			OrgID: caller.OrgID, AssetIds: []uuid.UUID{request.ID}, ReturnedAt: s.now(), ReturnNote: optional.Trim(request.Body.Comment),
		})
	})
	return api.ReturnAsset200JSONResponse(asset), err
}

func (s *Service) handOverAssets(ctx context.Context, tx *postgres.Tx, change organisation.MemberChange) error {
	member := change.After
	assetIDs, err := tx.LockHeldAssets(ctx, member.OrgID, member.ID)
	if err != nil || len(assetIDs) == 0 {
		return err
	}
	err = tx.CloseAssetLoans(ctx, db.CloseAssetLoansParams{
		OrgID: member.OrgID, AssetIds: assetIDs, ReturnedAt: s.now(), ReturnNote: "Handed over on leaving",
	})
	if err != nil {
		return err
	}
	return s.openLoans(ctx, tx, member.OrgID, change.SuccessorID, assetIDs, "Handed over from "+member.Name)
}

func (s *Service) openLoans(ctx context.Context, tx *postgres.Tx, orgID, holderID uuid.UUID, assetIDs []uuid.UUID, notificationBody string) error {
	if err := tx.OpenAssetLoans(ctx, db.OpenAssetLoansParams{OrgID: orgID, AssetIds: assetIDs, MemberID: holderID, IssuedAt: s.now()}); err != nil {
		return err
	}
	return s.notifier.Notify(ctx, tx, orgID, []uuid.UUID{holderID}, notifications.Message{
		Kind: api.NotificationKindReminder, Title: "Equipment issued to you", Body: notificationBody, Link: &api.Link{Type: api.LinkTypeAssets},
	})
}

func toLoan(row db.ListAssetLoansRow) api.AssetLoan {
	return api.AssetLoan{
		Member: api.MemberRef{ID: row.MemberID, Name: row.MemberName}, IssuedAt: row.IssuedAt, ReturnedAt: row.ReturnedAt, ReturnNote: row.ReturnNote,
	}
}
