package expenses

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/workflow"
)

// totalledStatuses are the statuses of ClaimTotals, in their order.
var totalledStatuses = []api.ClaimStatus{
	api.ClaimStatusDraft, api.ClaimStatusPending, api.ClaimStatusReturned, api.ClaimStatusToPay, api.ClaimStatusPaid,
}

// ListClaims is open to every member for their own claims, and to finance and admins for everyone's.
func (s *Service) ListClaims(ctx context.Context, request api.ListClaimsRequestObject) (api.ListClaimsResponseObject, error) {
	caller, params := organisation.GetCaller(ctx), request.Params
	isForEveryone := optional.Get(params.Everyone, false)
	if isForEveryone && !caller.HasPermission(api.PermissionFinance) {
		return nil, apperror.ErrForbidden
	}
	after, err := page.Parse(params.Cursor, params.Limit, page.MaxTime)
	if err != nil {
		return nil, err
	}
	status, search := string(optional.Get(params.Status, "")), strings.TrimSpace(optional.Get(params.Q, ""))
	var rows []db.RequestSummary
	switch {
	case !isForEveryone:
		rows, err = s.database.ListOwnClaims(ctx, db.ListOwnClaimsParams{
			OrgID: caller.OrgID, MemberID: caller.MemberID, Status: status, Search: search, AfterAt: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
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

// GetClaimTotals is open to every member for their own claims, and to finance and admins for everyone's.
func (s *Service) GetClaimTotals(ctx context.Context, request api.GetClaimTotalsRequestObject) (api.GetClaimTotalsResponseObject, error) {
	caller, isForEveryone := organisation.GetCaller(ctx), optional.Get(request.Params.Everyone, false)
	if isForEveryone && !caller.HasPermission(api.PermissionFinance) {
		return nil, apperror.ErrForbidden
	}
	rows, err := s.sumClaims(ctx, caller, isForEveryone)
	totals := page.Map(totalledStatuses, func(status api.ClaimStatus) api.ClaimTotal {
		total := api.ClaimTotal{Status: status}
		if index := slices.IndexFunc(rows, func(row db.SumOwnClaimsRow) bool { return row.Status == string(status) }); index >= 0 {
			total.ClaimCount, total.TotalMinor = rows[index].ClaimCount, rows[index].TotalMinor
		}
		return total
	})
	return api.GetClaimTotals200JSONResponse{Totals: totals}, err
}

func (s *Service) sumClaims(ctx context.Context, caller organisation.Caller, isForEveryone bool) ([]db.SumOwnClaimsRow, error) {
	yearStart := time.Date(s.now().In(caller.Location).Year(), time.January, 1, 0, 0, 0, 0, time.UTC)
	yearEnd := yearStart.AddDate(1, 0, -1)
	if !isForEveryone {
		return s.database.SumOwnClaims(ctx, db.SumOwnClaimsParams{OrgID: caller.OrgID, MemberID: caller.MemberID, YearStart: yearStart, YearEnd: yearEnd})
	}
	rows, err := s.database.SumSubmittedClaims(ctx, caller.OrgID, yearStart, yearEnd)
	return page.Map(rows, func(row db.SumSubmittedClaimsRow) db.SumOwnClaimsRow { return db.SumOwnClaimsRow(row) }), err
}
