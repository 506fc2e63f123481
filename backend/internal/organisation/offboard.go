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
	errAlreadyInactive     = apperror.NewConflict("member_inactive", "This member has already been deactivated.")
	errInvalidSuccessor    = apperror.NewInvalidField("successor_id", "Choose another active member.")
	errSuccessorIsEmployee = apperror.NewInvalidField("successor_id", "This member has a team, so choose a manager or an admin.")
)

// Offboard deactivates a member and makes successorID take over. It does not check the caller's access.
func (s *Service) Offboard(ctx context.Context, tx *postgres.Tx, caller Caller, memberID, successorID uuid.UUID) error {
	member, err := lockMember(ctx, tx, caller.OrgID, memberID)
	if err != nil {
		return err
	}
	if !member.Active {
		return errAlreadyInactive
	}
	successor, err := tx.GetMember(ctx, caller.OrgID, successorID)
	if err != nil {
		return postgres.ReplaceNoRows(err, errInvalidSuccessor)
	}
	if !successor.Active || successor.ID == member.ID {
		return errInvalidSuccessor
	}
	if err := transferReports(ctx, tx, member, successor); err != nil {
		return err
	}
	change, err := s.applyPatch(ctx, tx, caller, member, api.MemberPatch{Active: new(false)})
	if err != nil {
		return err
	}
	change.SuccessorID, change.IsOffboarding = successor.ID, true
	return s.RunUpdateHooks(ctx, tx, change)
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
