package auth

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

const inviteLifetime = 7 * 24 * time.Hour

// CreateInvite is for admins.
func (s *Service) CreateInvite(ctx context.Context, request api.CreateInviteRequestObject) (api.CreateInviteResponseObject, error) {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	input := request.Body
	if input.ManagerID != nil {
		if _, err := organisation.GetManager(ctx, s.database.Queries, caller.OrgID, *input.ManagerID); err != nil {
			return nil, err
		}
	}
	params := db.CreateInviteParams{
		OrgID: caller.OrgID, ID: optional.GetID(input.ID), Code: generateCode(), Role: input.Role,
		IsField: optional.Get(input.IsField, false), ManagerID: input.ManagerID,
		ExpiresAt: s.now().Add(inviteLifetime), CreatedBy: caller.MemberID,
	}
	if input.Email != nil {
		params.Email = new(normaliseEmail(*input.Email))
	}
	invite, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (db.Invite, error) {
		return s.storeInvite(ctx, tx, caller, params)
	})
	return api.CreateInvite201JSONResponse(toInvite(invite, nil)), err
}

func (s *Service) storeInvite(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, params db.CreateInviteParams) (db.Invite, error) {
	if _, err := tx.LockOrganisation(ctx, caller.OrgID); err != nil {
		return db.Invite{}, err
	}
	invite, err := tx.CreateInvite(ctx, params)
	if isRepeat := invite.Code != params.Code; err != nil || isRepeat {
		return invite, postgres.ReplaceNoRows(err, apperror.ErrIDConflict)
	}
	if err := organisation.RequireSeats(ctx, tx, caller.OrgID, s.now()); err != nil {
		return invite, err
	}
	if err := refuseImportedEmail(ctx, tx, caller.OrgID, optional.Get(invite.Email, ""), errInviteeImported); err != nil {
		return invite, err
	}
	if invite.Role != api.RoleEmployee {
		if err := s.recordAccess(ctx, tx, caller, "Created an invite with the role "+string(invite.Role)); err != nil {
			return invite, err
		}
	}
	return invite, s.enqueueInviteMail(ctx, tx, invite)
}

// ListInvites is for admins, and for hr the invites that they created. revokeOutdatedInvites relies on that limit.
func (s *Service) ListInvites(ctx context.Context, request api.ListInvitesRequestObject) (api.ListInvitesResponseObject, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionHr)
	if err != nil {
		return nil, err
	}
	after, err := page.Parse(request.Params.Cursor, request.Params.Limit, page.MaxTime)
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListUsableInvites(ctx, db.ListUsableInvitesParams{
		OrgID: caller.OrgID, IsAdmin: caller.IsAdmin(), CallerID: caller.MemberID, Search: optional.Trim(request.Params.Q),
		Now: s.now(), AfterExpiresAt: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.ListUsableInvitesRow) (time.Time, uuid.UUID) { return row.Invite.ExpiresAt, row.Invite.ID })
	items := page.Map(rows, func(row db.ListUsableInvitesRow) api.Invite { return toInvite(row.Invite, row.MemberName) })
	return api.ListInvites200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// RevokeInvite is for those who may list the invite.
func (s *Service) RevokeInvite(ctx context.Context, request api.RevokeInviteRequestObject) (api.RevokeInviteResponseObject, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionHr)
	if err != nil {
		return nil, err
	}
	_, err = s.database.DeleteUnusedInvite(ctx, db.DeleteUnusedInviteParams{
		OrgID: caller.OrgID, ID: request.ID, IsAdmin: caller.IsAdmin(), CallerID: caller.MemberID,
	})
	return api.RevokeInvite204Response{}, err
}

func toInvite(row db.Invite, memberName *string) api.Invite {
	return api.Invite{
		ID: row.ID, Code: row.Code, Role: row.Role, Email: row.Email,
		IsField: row.IsField, ManagerID: row.ManagerID, ExpiresAt: row.ExpiresAt, MemberName: memberName,
	}
}
