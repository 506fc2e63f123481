package organisation

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/postgres"
)

var (
	errInvalidManager      = apperror.NewInvalidField("manager_id", "Choose an active manager or admin.")
	errManagerCycle        = apperror.NewInvalidField("manager_id", "A member can’t report to themselves or to someone in their own team.")
	errSuccessorIsEmployee = apperror.NewInvalidField("successor_id", "This member has a team, so choose a manager or an admin.")
)

// GetManager returns the member with managerID, or a 422 on manager_id unless they can have reports.
func GetManager(ctx context.Context, queries *db.Queries, orgID, managerID uuid.UUID) (db.Member, error) {
	manager, err := queries.GetMember(ctx, orgID, managerID)
	if err == nil && !CanHaveReports(manager) {
		err = errInvalidManager
	}
	return manager, postgres.ReplaceNoRows(err, errInvalidManager)
}

// CanHaveReports reports whether member is an active manager or admin.
func CanHaveReports(member db.Member) bool {
	return member.Active && member.Role != api.RoleEmployee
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

// transferReports first moves a successor from the member's own team up beside the member, so that no cycle forms.
func transferReports(ctx context.Context, tx *postgres.Tx, member, successor db.Member) error {
	if slices.Contains(successor.ScopeIDs, member.ID) {
		if err := moveMember(ctx, tx, successor, member.ManagerID); err != nil {
			return err
		}
		successor.ScopeIDs = append(slices.Clone(member.ScopeIDs[:len(member.ScopeIDs)-1]), successor.ID)
	}
	if CanHaveReports(successor) {
		return tx.HandOverReports(ctx, db.HandOverReportsParams{
			OrgID: member.OrgID, MemberID: member.ID, NewManagerID: &successor.ID, ParentScopeIDs: successor.ScopeIDs,
		})
	}
	profile, err := tx.GetMemberProfile(ctx, member.OrgID, member.ID)
	if err == nil && profile.ReportCount > 0 {
		return errSuccessorIsEmployee
	}
	return err
}
