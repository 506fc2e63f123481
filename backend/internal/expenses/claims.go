package expenses

import (
	"context"
	"slices"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/workflow"
)

// minIndexedSearchLength is the length of a trigram. A shorter term filters the list in its order instead.
const minIndexedSearchLength = 3

// totalledStatuses are the statuses of ClaimTotals, in their order.
var totalledStatuses = []api.ClaimStatus{
	api.ClaimStatusDraft, api.ClaimStatusPending, api.ClaimStatusReturned, api.ClaimStatusToPay, api.ClaimStatusPaid,
}

// ListClaims is open to a member and their manager chain for that member's claims, and to finance and admins for everyone's.
func (s *Service) ListClaims(ctx context.Context, request api.ListClaimsRequestObject) (api.ListClaimsResponseObject, error) {
	caller, params := organisation.GetCaller(ctx), request.Params
	claimantID, err := s.resolveClaimant(ctx, caller, params.Everyone, params.MemberID)
	if err != nil {
		return nil, err
	}
	after, err := page.Parse(params.Cursor, params.Limit, page.MaxTime)
	if err != nil {
		return nil, err
	}
	status, search := string(optional.Get(params.Status, "")), optional.Trim(params.Q)
	var rows []db.RequestSummary
	switch {
	case claimantID != nil:
		rows, err = s.database.ListMemberClaims(ctx, db.ListMemberClaimsParams{
			OrgID: caller.OrgID, MemberID: *claimantID, IncludesDrafts: *claimantID == caller.MemberID,
			Status: status, Search: search, AfterAt: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
		})
	case utf8.RuneCountInString(search) >= minIndexedSearchLength:
		rows, err = s.database.SearchSubmittedClaims(ctx, db.SearchSubmittedClaimsParams{
			OrgID: caller.OrgID, Status: status, Search: search, AfterAt: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
		})
	case status == "":
		rows, err = s.database.ListSubmittedClaims(ctx, db.ListSubmittedClaimsParams{
			OrgID: caller.OrgID, Search: search, AfterAt: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
		})
	default:
		rows, err = s.database.ListSubmittedClaimsByStatus(ctx, db.ListSubmittedClaimsByStatusParams{
			OrgID: caller.OrgID, Status: status, Search: search, AfterAt: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
		})
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.RequestSummary) (time.Time, uuid.UUID) { return row.UpdatedAt, row.ID })
	return api.ListClaims200JSONResponse{Items: page.Map(rows, workflow.ToRequest), NextCursor: nextCursor}, err
}

// GetClaimTotals is open to a member and their manager chain for that member's claims, and to finance and admins for everyone's.
func (s *Service) GetClaimTotals(ctx context.Context, request api.GetClaimTotalsRequestObject) (api.GetClaimTotalsResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	claimantID, err := s.resolveClaimant(ctx, caller, request.Params.Everyone, request.Params.MemberID)
	if err != nil {
		return nil, err
	}
	rows, err := s.sumClaims(ctx, caller, claimantID)
	totals := page.Map(totalledStatuses, func(status api.ClaimStatus) api.ClaimTotal {
		total := api.ClaimTotal{Status: status}
		if index := slices.IndexFunc(rows, func(row db.SumMemberClaimsRow) bool { return row.Status == string(status) }); index >= 0 {
			total.ClaimCount, total.TotalMinor = rows[index].ClaimCount, rows[index].TotalMinor
		}
		return total
	})
	return api.GetClaimTotals200JSONResponse{Totals: totals}, err
}

func (s *Service) sumClaims(ctx context.Context, caller organisation.Caller, claimantID *uuid.UUID) ([]db.SumMemberClaimsRow, error) {
	yearStart := time.Date(s.now().In(caller.Location).Year(), time.January, 1, 0, 0, 0, 0, time.UTC)
	yearEnd := yearStart.AddDate(1, 0, -1)
	if claimantID != nil {
		return s.database.SumMemberClaims(ctx, db.SumMemberClaimsParams{
			OrgID: caller.OrgID, MemberID: *claimantID, IncludesDrafts: *claimantID == caller.MemberID, YearStart: yearStart, YearEnd: yearEnd,
		})
	}
	rows, err := s.database.SumSubmittedClaims(ctx, caller.OrgID, yearStart, yearEnd)
	return page.Map(rows, func(row db.SumSubmittedClaimsRow) db.SumMemberClaimsRow { return db.SumMemberClaimsRow(row) }), err
}

// resolveClaimant returns the member whose claims the parameters select, or nil for everyone.
func (s *Service) resolveClaimant(ctx context.Context, caller organisation.Caller, isForEveryone *bool, memberID *uuid.UUID) (*uuid.UUID, error) {
	if memberID != nil || !optional.Get(isForEveryone, false) {
		claimantID := optional.Get(memberID, caller.MemberID)
		return &claimantID, organisation.RequireInScopeWith(ctx, s.database.Queries, caller, api.PermissionFinance, claimantID)
	}
	if !caller.HasPermission(api.PermissionFinance) {
		return nil, apperror.ErrForbidden
	}
	return nil, nil
}
