package auth

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

var (
	errAlreadyJoined   = apperror.NewConflict("member_joined", "This person has already joined.")
	errOtherEmail      = apperror.NewInvalidField("email", "This code is for another email address. Use the one that your organisation has for you.")
	errInviteeImported = apperror.NewInvalidField("email", "This person is already in the directory. Invite them from their profile.")
	errJoinerImported  = apperror.NewInvalidField("email", "You’re already in this organisation’s directory. Ask your admin for your own code.")
)

// RenewMemberInvite is for admins, and for hr when the member is an employee without a permission.
func (s *Service) RenewMemberInvite(ctx context.Context, request api.RenewMemberInviteRequestObject) (api.RenewMemberInviteResponseObject, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionHr)
	if err != nil {
		return nil, err
	}
	invite, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Invite, error) {
		return s.renewInvite(ctx, tx, caller, request.ID)
	})
	return api.RenewMemberInvite201JSONResponse(invite), err
}

func (s *Service) renewInvite(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, memberID uuid.UUID) (api.Invite, error) {
	// The lock orders this call with a promotion of the member.
	if _, err := tx.LockOrganisation(ctx, caller.OrgID); err != nil {
		return api.Invite{}, err
	}
	member, err := tx.GetMember(ctx, caller.OrgID, memberID)
	switch {
	case err != nil:
		return api.Invite{}, err
	case isPrivileged(member) && !caller.IsAdmin():
		return api.Invite{}, apperror.ErrForbidden
	case !member.Active:
		return api.Invite{}, errInactiveMember
	case member.UserID != nil:
		return api.Invite{}, errAlreadyJoined
	}
	if err := tx.DeleteMemberInvite(ctx, member.OrgID, member.ID); err != nil {
		return api.Invite{}, err
	}
	invites, err := s.InviteImportedMembers(ctx, tx, caller.OrgID, caller.MemberID, member.ID)
	if err != nil {
		return api.Invite{}, err
	}
	return toInvite(invites[0], &member.Name), s.recordAccess(ctx, tx, caller, "Issued a new invite code for "+audit.MentionMember(member.ID))
}

// InviteImportedMembers binds an invite to each of memberIDs, who must have none, and mails it when mail is on.
func (s *Service) InviteImportedMembers(ctx context.Context, tx *postgres.Tx, orgID, creatorID uuid.UUID, memberIDs ...uuid.UUID) ([]db.Invite, error) {
	invites, err := tx.CreateMemberInvites(ctx, db.CreateMemberInvitesParams{
		OrgID: orgID, CreatedBy: creatorID, ExpiresAt: s.now().Add(inviteLifetime),
		MemberIDs: memberIDs, Codes: page.Map(memberIDs, func(uuid.UUID) string { return generateCode() }),
	})
	if err != nil {
		return nil, err
	}
	return invites, s.enqueueInviteMail(ctx, tx, invites...)
}

// revokeOutdatedInvites ends every code that someone knows and may no longer issue.
func (s *Service) revokeOutdatedInvites(ctx context.Context, tx *postgres.Tx, change organisation.MemberChange) error {
	before, after := change.Before, change.After
	if (isActiveAdmin(before) && !isActiveAdmin(after)) || (canInvite(before) && !canInvite(after)) {
		if err := tx.DeleteUnusedInvitesByCreator(ctx, after.OrgID, after.ID); err != nil {
			return err
		}
	}
	switch {
	case after.InvitedEmail == nil:
		return nil
	case !after.Active:
		return tx.DeleteMemberInvite(ctx, after.OrgID, after.ID)
	case isPrivileged(before) || !isPrivileged(after):
		return nil
	}
	// hr may know the code, which would now give them the member's new access.
	deletedCount, err := tx.DeleteMemberInviteFromHR(ctx, after.OrgID, after.ID)
	if err == nil && deletedCount > 0 {
		_, err = s.InviteImportedMembers(ctx, tx, after.OrgID, change.ActorID, after.ID)
	}
	return err
}

// refuseImportedEmail returns refusal when email is that of an imported member who has not joined.
func refuseImportedEmail(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, email string, refusal error) error {
	isImported, err := tx.HasImportedEmail(ctx, orgID, email)
	if err == nil && isImported {
		return refusal
	}
	return err
}

func (s *Service) recordAccess(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, summary string) error {
	return audit.Record(ctx, tx.Queries, audit.NewEntry(caller, s.now(), api.AuditCategoryAccess, summary))
}

func isPrivileged(member db.Member) bool {
	return member.Role != api.RoleEmployee || len(member.Permissions) > 0
}

func isActiveAdmin(member db.Member) bool {
	return member.Active && member.Role == api.RoleAdmin
}

func canInvite(member db.Member) bool {
	return isActiveAdmin(member) || (member.Active && slices.Contains(member.Permissions, api.PermissionHr))
}
