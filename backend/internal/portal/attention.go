package portal

import (
	"context"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/sales"
	"daymark/backend/internal/tracking"
	"daymark/backend/internal/workflow"
)

const maxAttentionItems = 20

// GetAttention is open to every member.
func (s *Service) GetAttention(ctx context.Context, _ api.GetAttentionRequestObject) (api.GetAttentionResponseObject, error) {
	caller, queries := organisation.GetCaller(ctx), s.database.Queries
	approvals, err := queries.ListRequestsToApprove(ctx, db.ListRequestsToApproveParams{
		OrgID: caller.OrgID, MemberID: caller.MemberID, Kinds: []string{}, RowLimit: maxAttentionItems,
	})
	if err != nil {
		return nil, err
	}
	attention := api.Attention{Approvals: page.Map(approvals, workflow.ToRequest)}
	if attention.Tasks, err = s.domains.Projects.ListDueTasks(ctx, queries, caller, maxAttentionItems); err != nil {
		return nil, err
	}
	if attention.Mentions, err = s.domains.Chat.ListUnreadMentions(ctx, queries, caller, maxAttentionItems); err != nil {
		return nil, err
	}
	if attention.FollowUps, err = sales.ListDueFollowUps(ctx, queries, caller, s.now(), maxAttentionItems); err != nil {
		return nil, err
	}
	attention.Visits, err = tracking.ListVisitsWithoutNote(ctx, queries, caller, s.now(), maxAttentionItems)
	return api.GetAttention200JSONResponse(attention), err
}
