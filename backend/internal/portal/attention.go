package portal

import (
	"context"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/sales"
	"daymark/backend/internal/tracking"
	"daymark/backend/internal/workflow"
)

const maxAttentionItems = 20

// GetAttention is open to every member.
func (s *Service) GetAttention(ctx context.Context, _ api.GetAttentionRequestObject) (api.GetAttentionResponseObject, error) {
	caller, now := organisation.GetCaller(ctx), s.now()
	var attention api.Attention
	err := postgres.RunPipelined(ctx, s.database.Queries,
		func(queries *db.Queries) error {
			approvals, err := queries.ListRequestsToApprove(ctx, db.ListRequestsToApproveParams{
				OrgID: caller.OrgID, MemberID: caller.MemberID, Kinds: []string{}, RowLimit: maxAttentionItems,
			})
			attention.Approvals = page.Map(approvals, workflow.ToRequest)
			return err
		},
		func(queries *db.Queries) (err error) {
			attention.Tasks, err = s.domains.Projects.ListDueTasks(ctx, queries, caller, maxAttentionItems)
			return err
		},
		func(queries *db.Queries) (err error) {
			attention.Mentions, err = s.domains.Chat.ListUnreadMentions(ctx, queries, caller, maxAttentionItems)
			return err
		},
		func(queries *db.Queries) (err error) {
			attention.FollowUps, err = sales.ListDueFollowUps(ctx, queries, caller, now, maxAttentionItems)
			return err
		},
		func(queries *db.Queries) (err error) {
			attention.Visits, err = tracking.ListVisitsWithoutNote(ctx, queries, caller, now, maxAttentionItems)
			return err
		},
	)
	return api.GetAttention200JSONResponse(attention), err
}
