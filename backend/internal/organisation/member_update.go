package organisation

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

var (
	errInvalidManager  = apperror.NewInvalidField("manager_id", "Choose an active manager or admin.")
	errManagerCycle    = apperror.NewInvalidField("manager_id", "A member can’t report to themselves or to someone in their own team.")
	errLastAdmin       = apperror.NewInvalid("last_admin", "Make someone else an admin first. An organisation needs at least one.")
	errActiveElsewhere = apperror.NewInvalidField("active", "This person has since joined another organisation.")
)

// MemberChange is a member's row before and after an update.
type MemberChange struct {
	Before, After db.Member
	// SuccessorID takes over what a deactivated member holds.
	SuccessorID uuid.UUID
}

// IsDeactivation reports whether the update deactivated the member.
func (c MemberChange) IsDeactivation() bool {
	return c.Before.Active && !c.After.Active
}

// UpdateMember is for admins.
func (s *Service) UpdateMember(ctx context.Context, request api.UpdateMemberRequestObject) (api.UpdateMemberResponseObject, error) {
	caller, err := RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	err = s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		change, err := patchMember(ctx, tx, caller.OrgID, request.ID, *request.Body)
		if err != nil {
			return err
		}
		change.SuccessorID = optional.Get(change.After.ManagerID, caller.MemberID)
		for _, hook := range s.Hooks.OnMemberUpdate {
			if err := hook(ctx, tx, change); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	row, err := s.database.GetMemberProfile(ctx, caller.OrgID, request.ID)
	return api.UpdateMember200JSONResponse(toMember(row)), err
}

// GetManager returns the member with managerID, or a 422 on manager_id unless they can have reports.
func GetManager(ctx context.Context, queries *db.Queries, orgID, managerID uuid.UUID) (db.Member, error) {
	manager, err := queries.GetMember(ctx, orgID, managerID)
	if err == nil && !canHaveReports(manager) {
		err = errInvalidManager
	}
	return manager, postgres.ReplaceNoRows(err, errInvalidManager)
}

func canHaveReports(member db.Member) bool {
	return member.Active && member.Role != api.RoleEmployee
}

func patchMember(ctx context.Context, tx *postgres.Tx, orgID, memberID uuid.UUID, patch api.MemberPatch) (MemberChange, error) {
	// The lock stops concurrent updates from forming a cycle or removing every admin between them.
	if _, err := tx.LockOrganisation(ctx, orgID); err != nil {
		return MemberChange{}, err
	}
	before, err := tx.GetMember(ctx, orgID, memberID)
	if err != nil {
		return MemberChange{}, err
	}
	if patch.ManagerID.IsSpecified() {
		if err := moveMember(ctx, tx, before, optional.Apply(patch.ManagerID, before.ManagerID)); err != nil {
			return MemberChange{}, err
		}
	}
	after, err := tx.UpdateMember(ctx, db.UpdateMemberParams{
		OrgID: orgID, ID: memberID, Role: optional.Get(patch.Role, before.Role), Permissions: optional.Get(patch.Permissions, before.Permissions),
		IsField: optional.Get(patch.IsField, before.IsField), Active: optional.Get(patch.Active, before.Active),
	})
	if postgres.IsViolation(err, "members_active_user_key") {
		return MemberChange{}, errActiveElsewhere
	}
	if err != nil {
		return MemberChange{}, err
	}
	if canHaveReports(before) && !canHaveReports(after) {
		if err := tx.HandOverReports(ctx, memberID, after.ManagerID, orgID); err != nil {
			return MemberChange{}, err
		}
	}
	hasAdmin, err := tx.HasActiveAdmin(ctx, orgID)
	if err == nil && !hasAdmin {
		err = errLastAdmin
	}
	return MemberChange{Before: before, After: after}, err
}

// moveMember puts member, with everyone below them, under managerID; nil means no manager.
func moveMember(ctx context.Context, tx *postgres.Tx, member db.Member, managerID *uuid.UUID) error {
	parentScopeIDs := []uuid.UUID{member.OrgID}
	if managerID != nil {
		manager, err := GetManager(ctx, tx.Queries, member.OrgID, *managerID)
		if err != nil {
			return err
		}
		if slices.Contains(manager.ScopeIDs, member.ID) {
			return errManagerCycle
		}
		parentScopeIDs = manager.ScopeIDs
	}
	return tx.MoveMember(ctx, db.MoveMemberParams{
		OrgID: member.OrgID, MemberID: member.ID, ManagerID: managerID, ParentScopeIDs: parentScopeIDs,
	})
}
