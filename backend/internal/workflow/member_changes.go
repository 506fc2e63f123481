package workflow

import (
	"context"
	"encoding/json"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/idlist"
	"daymark/backend/internal/platform/postgres"
)

// ReassignAfterMemberUpdate moves each pending request to the members who are now its approvers.
// A deactivated member's own requests stay pending, because they may still be owed money or time.
func (s *Service) ReassignAfterMemberUpdate(ctx context.Context, tx *postgres.Tx, change organisation.MemberChange) error {
	before, after := change.Before, change.After
	if before.Active == after.Active && before.Role == after.Role && slices.Equal(before.Permissions, after.Permissions) &&
		slices.Equal(before.ScopeIDs, after.ScopeIDs) {
		return nil
	}
	if change.IsDeactivation() {
		if err := s.handOverApprovals(ctx, tx, change); err != nil {
			return err
		}
	}
	return s.reassignPendingRequests(ctx, tx, after.OrgID)
}

// handOverApprovals gives an offboarded member's successor the forms that they fulfil and the steps that wait for them alone.
// After a plain deactivation those forms have no fulfiller, and those steps fall to the admins.
func (s *Service) handOverApprovals(ctx context.Context, tx *postgres.Tx, change organisation.MemberChange) error {
	orgID, memberID, successorID := change.After.OrgID, change.After.ID, change.SuccessorID
	if err := tx.LockApprovers(ctx, orgID); err != nil {
		return err
	}
	if !change.IsOffboarding {
		return tx.HandOverForms(ctx, nil, orgID, memberID)
	}
	requestIDs, err := tx.ListRequestsOfApprover(ctx, orgID, memberID)
	if err != nil {
		return err
	}
	for _, requestID := range requestIDs {
		stored, err := s.loadRecord(ctx, tx.Queries, orgID, requestID)
		if err != nil {
			return err
		}
		current := &stored.route.steps[stored.Step]
		if len(stored.currentApproverIDs) > 1 || current.IsLeading || stored.MemberID == successorID {
			continue
		}
		current.AssigneeID = &successorID
		if err := s.assignCurrentStep(ctx, tx, stored); err != nil {
			return err
		}
	}
	return tx.HandOverForms(ctx, &successorID, orgID, memberID)
}

// ReassignAfterMemberAdd gives a new member the pending steps of their role, and ends a sole admin's self-approval.
func (s *Service) ReassignAfterMemberAdd(ctx context.Context, tx *postgres.Tx, member db.Member) error {
	return s.reassignPendingRequests(ctx, tx, member.OrgID)
}

func (s *Service) reassignPendingRequests(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID) error {
	if err := tx.LockApprovers(ctx, orgID); err != nil {
		return err
	}
	requestIDs, err := listMisassignedRequests(ctx, tx.Queries, orgID)
	if err != nil {
		return err
	}
	for _, requestID := range requestIDs {
		stored, err := s.loadRecord(ctx, tx.Queries, orgID, requestID)
		if err != nil {
			return err
		}
		if err := s.assignCurrentStep(ctx, tx, stored); err != nil {
			return err
		}
	}
	return nil
}

// listMisassignedRequests returns the pending requests whose stored approvers differ from those that their step has now.
func listMisassignedRequests(ctx context.Context, queries *db.Queries, orgID uuid.UUID) ([]uuid.UUID, error) {
	rows, err := queries.ListPendingAssignments(ctx, orgID)
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	routes := make([]route, len(rows))
	for index, row := range rows {
		routes[index] = route{submitterID: row.MemberID, managerID: row.ManagerID}
		if err := json.Unmarshal(row.Steps, &routes[index].steps); err != nil {
			return nil, err
		}
	}
	candidates, err := loadCandidates(ctx, queries, orgID, routes...)
	var requestIDs []uuid.UUID
	for index, row := range rows {
		assigned := routes[index].assignStep(row.Step, candidates)
		if assigned.fallback != routes[index].steps[row.Step].Fallback ||
			len(assigned.approvers) != len(row.CurrentApproverIds) || len(idlist.Subtract(assigned.listIDs(), row.CurrentApproverIds...)) > 0 {
			requestIDs = append(requestIDs, row.ID)
		}
	}
	return requestIDs, err
}
