package organisation

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/postgres"
)

var (
	errAlreadyInactive  = apperror.NewConflict("member_inactive", "This member has already been deactivated.")
	errInvalidSuccessor = apperror.NewInvalidField("successor_id", "Choose another active member.")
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
