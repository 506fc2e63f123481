package workflow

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
)

const maxSummaryApprovers = 3

// selectListedApprovers returns the approvers that a summary names.
func selectListedApprovers[Approver any](approvers []Approver) []Approver {
	return approvers[:min(len(approvers), maxSummaryApprovers)]
}

// listedRequest is a summary with its sort key in one view.
type listedRequest = db.ListDecidedRequestsRow

// ListRequests is open to every member; the view all_pending is for admins.
func (s *Service) ListRequests(ctx context.Context, request api.ListRequestsRequestObject) (api.ListRequestsResponseObject, error) {
	caller, params := organisation.GetCaller(ctx), request.Params
	view := optional.Get(params.View, api.RequestViewMine)
	if view == api.RequestViewAllPending && !caller.IsAdmin() {
		return nil, apperror.ErrForbidden
	}
	startKey := page.MaxTime
	if view == api.RequestViewToApprove || view == api.RequestViewAllPending {
		startKey = time.Time{}
	}
	after, err := page.Parse(params.Cursor, params.Limit, startKey)
	if err != nil {
		return nil, err
	}
	rows, err := s.queryView(ctx, view, db.ListOwnRequestsParams{
		OrgID: caller.OrgID, MemberID: caller.MemberID, AfterAt: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
		Kinds: page.Map(optional.Get(params.Kinds, nil), func(kind api.RequestKind) string { return string(kind) }),
		State: string(optional.Get(params.State, "")), Search: optional.Trim(params.Q),
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row listedRequest) (time.Time, uuid.UUID) { return *row.SortAt, row.RequestSummary.ID })
	items := page.Map(rows, func(row listedRequest) api.Request { return ToRequest(row.RequestSummary) })
	return api.ListRequests200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func (s *Service) queryView(ctx context.Context, view api.RequestView, params db.ListOwnRequestsParams) ([]listedRequest, error) {
	switch view {
	case api.RequestViewDone:
		return s.database.ListDecidedRequests(ctx, db.ListDecidedRequestsParams(params))
	case api.RequestViewToApprove:
		rows, err := s.database.ListRequestsToApprove(ctx, db.ListRequestsToApproveParams(params))
		return page.Map(rows, keyByWait), err
	case api.RequestViewAllPending:
		rows, err := s.database.ListPendingRequests(ctx, db.ListPendingRequestsParams{
			OrgID: params.OrgID, Kinds: params.Kinds, State: params.State, Search: params.Search,
			AfterAt: params.AfterAt, AfterID: params.AfterID, RowLimit: params.RowLimit,
		})
		return page.Map(rows, keyByWait), err
	default:
		rows, err := s.database.ListOwnRequests(ctx, params)
		return page.Map(rows, keyByUpdate), err
	}
}

func keyByWait(row db.RequestSummary) listedRequest {
	return listedRequest{RequestSummary: row, SortAt: row.WaitingSince}
}

func keyByUpdate(row db.RequestSummary) listedRequest {
	return listedRequest{RequestSummary: row, SortAt: new(row.UpdatedAt)}
}

func loadSummary(ctx context.Context, queries *db.Queries, orgID, requestID uuid.UUID) (api.Request, error) {
	row, err := queries.GetRequestSummary(ctx, orgID, requestID)
	return ToRequest(row), err
}

// ToRequest converts a row to its response, without the detail.
func ToRequest(row db.RequestSummary) api.Request {
	return api.Request{
		ID: row.ID, TemplateID: row.TemplateID, TemplateName: row.TemplateName, Kind: api.RequestKind(row.Kind),
		MemberID: row.MemberID, MemberName: row.MemberName, Title: row.Title, State: api.RequestState(row.State),
		Step: row.Step, StepNumber: row.StepNumber, StepCount: row.StepCount, Revision: row.Revision, ApproverNames: row.ApproverNames,
		TotalMinor: row.TotalMinor, DayCount: row.DayCount, StartDate: optional.ToDate(row.StartDate), EndDate: optional.ToDate(row.EndDate),
		WaitingSince: row.WaitingSince, SubmittedAt: row.SubmittedAt, UpdatedAt: row.UpdatedAt, PaidOn: optional.ToDate(row.PaidOn),
		DecisionComment: row.DecisionComment,
	}
}
