package sales

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/idlist"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/projects"
)

var pipelineStages = []api.OpportunityStage{
	api.OpportunityStageLead, api.OpportunityStageQualified, api.OpportunityStageProposal, api.OpportunityStageWon, api.OpportunityStageLost,
}

type stageSum = db.SumOpportunitiesByStageRow

// ListOpportunities is open to every member, for the opportunities that they see.
func (s *Service) ListOpportunities(ctx context.Context, request api.ListOpportunitiesRequestObject) (api.ListOpportunitiesResponseObject, error) {
	caller, params, queries := organisation.GetCaller(ctx), request.Params, s.database.Queries
	after, err := page.Parse(params.Cursor, params.Limit, page.MaxTime)
	if err != nil {
		return nil, err
	}
	rows, err := queries.ListOpportunities(ctx, db.ListOpportunitiesParams{
		OrgID: caller.OrgID, ScopeID: caller.ScopeID(), CustomerID: params.CustomerID, OwnerID: getOwnerFilter(caller, params.MemberID, params.MineOnly),
		Stages: page.Map(optional.Get(params.Stages, nil), func(stage api.OpportunityStage) string { return string(stage) }),
		Search: optional.Trim(params.Q), AfterAt: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.OpportunitySummary) (time.Time, uuid.UUID) { return row.UpdatedAt, row.ID })
	items, err := toOpportunities(ctx, queries, caller, rows...)
	return api.ListOpportunities200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetOpportunity is for its owner, their manager chain, and anyone who sees its customer.
func (s *Service) GetOpportunity(ctx context.Context, request api.GetOpportunityRequestObject) (api.GetOpportunityResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	row, err := loadVisibleOpportunity(ctx, s.database.Queries, caller, request.ID)
	if err != nil {
		return nil, err
	}
	items, err := toOpportunities(ctx, s.database.Queries, caller, row)
	return api.GetOpportunity200JSONResponse(items[0]), err
}

// GetPipeline is open to every member, for the opportunities that they see.
func (s *Service) GetPipeline(ctx context.Context, request api.GetPipelineRequestObject) (api.GetPipelineResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	rows, err := sumStages(ctx, s.database.Queries, caller, getOwnerFilter(caller, request.Params.MemberID, request.Params.MineOnly))
	totals := page.Map(pipelineStages, func(stage api.OpportunityStage) api.StageTotal {
		total := api.StageTotal{Stage: stage}
		if index := slices.IndexFunc(rows, func(row stageSum) bool { return row.Stage == stage }); index >= 0 {
			total.OpportunityCount, total.TotalMinor = rows[index].OpportunityCount, rows[index].TotalMinor
		}
		return total
	})
	return api.GetPipeline200JSONResponse{Stages: totals}, err
}

// sumStages reads the stored totals when it selects every opportunity of the organisation.
func sumStages(ctx context.Context, queries *db.Queries, caller organisation.Caller, ownerID *uuid.UUID) ([]stageSum, error) {
	if !caller.IsAdmin() || ownerID != nil {
		return queries.SumOpportunitiesByStage(ctx, caller.OrgID, caller.ScopeID(), ownerID)
	}
	rows, err := queries.ListPipelineTotals(ctx, caller.OrgID)
	return page.Map(rows, func(row db.ListPipelineTotalsRow) stageSum { return stageSum(row) }), err
}

// ListDueFollowUps returns the caller's opportunities whose follow-up date is today or earlier, oldest first.
func ListDueFollowUps(ctx context.Context, queries *db.Queries, caller organisation.Caller, now time.Time, rowLimit int) ([]api.Opportunity, error) {
	rows, err := queries.ListDueFollowUps(ctx, db.ListDueFollowUpsParams{
		OrgID: caller.OrgID, OwnerID: caller.MemberID, Today: calendar.GetDate(now, caller.Location), RowLimit: rowLimit,
	})
	if err != nil {
		return nil, err
	}
	return toOpportunities(ctx, queries, caller, rows...)
}

// LoadOpportunityCards is the chat.CardLoader of opportunities.
func LoadOpportunityCards(ctx context.Context, queries *db.Queries, reader organisation.Caller, ids []uuid.UUID) (map[uuid.UUID]api.Card, error) {
	rows, err := queries.ListOpportunitiesByID(ctx, reader.ScopeID(), reader.OrgID, ids)
	cards := make(map[uuid.UUID]api.Card, len(rows))
	for _, row := range rows {
		if opportunity := row.OpportunitySummary; row.IsVisible {
			cards[opportunity.ID] = api.Card{
				Title: &opportunity.Title, Subtitle: &opportunity.CustomerName,
				AmountMinor: &opportunity.AmountMinor, Stage: &opportunity.Stage,
			}
		}
	}
	return cards, err
}

// getOwnerFilter returns the owner that the parameters member_id and mine_only select, or nil for every owner.
func getOwnerFilter(caller organisation.Caller, memberID *uuid.UUID, isMineOnly *bool) *uuid.UUID {
	if memberID == nil && optional.Get(isMineOnly, false) {
		return &caller.MemberID
	}
	return memberID
}

// loadVisibleOpportunity returns a 403 for an opportunity that caller does not see.
func loadVisibleOpportunity(ctx context.Context, queries *db.Queries, caller organisation.Caller, id uuid.UUID) (db.OpportunitySummary, error) {
	rows, err := queries.ListOpportunitiesByID(ctx, caller.ScopeID(), caller.OrgID, []uuid.UUID{id})
	switch {
	case err != nil:
		return db.OpportunitySummary{}, err
	case len(rows) == 0:
		return db.OpportunitySummary{}, apperror.ErrNotFound
	case !rows[0].IsVisible:
		return db.OpportunitySummary{}, apperror.ErrForbidden
	default:
		return rows[0].OpportunitySummary, nil
	}
}

// toOpportunities returns an item for each row, also beside an error. It names only the projects that caller may open.
func toOpportunities(ctx context.Context, queries *db.Queries, caller organisation.Caller, rows ...db.OpportunitySummary) ([]api.Opportunity, error) {
	projectIDs := idlist.Collect(rows, func(row db.OpportunitySummary) *uuid.UUID { return row.ProjectID })
	openableIDs, err := projects.FilterVisibleProjects(ctx, queries, caller, projectIDs)
	return page.Map(rows, func(row db.OpportunitySummary) api.Opportunity {
		opportunity := api.Opportunity{
			ID: row.ID, CustomerID: row.CustomerID, CustomerName: row.CustomerName, Title: row.Title, Stage: row.Stage,
			AmountMinor: row.AmountMinor, OwnerID: row.OwnerID, OwnerName: row.OwnerName, LostReason: row.LostReason, UpdatedAt: row.UpdatedAt,
			ExpectedCloseDate: optional.ToDate(row.ExpectedCloseDate), FollowUpDate: optional.ToDate(row.FollowUpDate), HasProject: row.ProjectID != nil,
			IsArchived: row.Archived,
		}
		if row.ProjectID != nil && slices.Contains(openableIDs, *row.ProjectID) {
			opportunity.ProjectID = row.ProjectID
		}
		return opportunity
	}), err
}
