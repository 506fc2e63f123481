package hr

import (
	"context"

	"daymark/backend/internal/api"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/postgres"
)

// GetHoldings is for admins.
func (s *Service) GetHoldings(ctx context.Context, request api.GetHoldingsRequestObject) (api.GetHoldingsResponseObject, error) {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	row, err := s.database.CountHoldings(ctx, s.now(), caller.OrgID, request.ID)
	return api.GetHoldings200JSONResponse{
		ReportCount: row.ReportCount, ApprovalCount: row.ApprovalCount, TaskCount: row.TaskCount, ProjectCount: row.ProjectCount,
		CustomerCount: row.CustomerCount, OpportunityCount: row.OpportunityCount, AssetCount: row.AssetCount,
		ShiftCount: row.ShiftCount, BookingCount: row.BookingCount,
	}, err
}

// OffboardMember is for admins.
func (s *Service) OffboardMember(ctx context.Context, request api.OffboardMemberRequestObject) (api.OffboardMemberResponseObject, error) {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	member, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Member, error) {
		if err := s.organisations.Offboard(ctx, tx, caller, request.ID, request.Body.SuccessorID); err != nil {
			return api.Member{}, err
		}
		return organisation.LoadMember(ctx, tx.Queries, caller.OrgID, request.ID)
	})
	return api.OffboardMember200JSONResponse(member), err
}
