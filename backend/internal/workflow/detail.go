package workflow

import (
	"context"
	"encoding/json"
	"slices"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/page"
)

var stepStatesByDecision = map[api.RequestEventType]api.ChainStepState{
	api.RequestEventTypeApprove: api.ChainStepStateApproved,
	api.RequestEventTypeReject:  api.ChainStepStateRejected,
	api.RequestEventTypeReturn:  api.ChainStepStateReturned,
}

// GetRequest is for the submitter, past and current approvers, the submitter's manager chain, admins,
// and holders of the kind's ViewerPermission. A draft is for its author alone.
func (s *Service) GetRequest(ctx context.Context, request api.GetRequestRequestObject) (api.GetRequestResponseObject, error) {
	caller, queries := organisation.GetCaller(ctx), s.database.Queries
	stored, err := s.loadVisibleRecord(ctx, queries, caller, request.ID)
	if err != nil {
		return nil, err
	}
	response, err := loadSummary(ctx, queries, caller.OrgID, stored.ID)
	if err != nil {
		return nil, err
	}
	response.Detail, err = s.loadDetail(ctx, queries, caller, stored)
	return api.GetRequest200JSONResponse(response), err
}

func (s *Service) loadDetail(ctx context.Context, queries *db.Queries, caller organisation.Caller, stored *record) (*api.RequestDetail, error) {
	events, err := queries.ListRequestEvents(ctx, stored.OrgID, stored.ID)
	if err != nil {
		return nil, err
	}
	chain, err := stored.route.loadChain(ctx, queries, stored.OrgID)
	if err != nil {
		return nil, err
	}
	markProgress(chain, stored, events)
	detail := &api.RequestDetail{
		Fields: stored.Fields, Data: stored.data, Items: []api.ExpenseItem{}, Chain: chain,
		History: page.Map(events, toEvent), AllowedOperations: listOperations(caller, stored, s.now()),
	}
	if err := json.Unmarshal(stored.Labels, &detail.Labels); err != nil {
		return nil, err
	}
	if stored.kind.AddDetail == nil {
		return detail, nil
	}
	return detail, stored.kind.AddDetail(ctx, queries, caller, stored.toKindRequest(), detail)
}

// markProgress marks the current step, and shows each decided step of this revision with the member who decided it.
func markProgress(chain []api.ChainStep, stored *record, events []db.ListRequestEventsRow) {
	if stored.State == api.RequestStatePending {
		chain[stored.Step].State = api.ChainStepStateCurrent
	}
	for _, event := range events {
		state, isDecision := stepStatesByDecision[event.Type]
		if !isDecision || event.Revision != stored.Revision {
			continue
		}
		actor, decided := api.MemberRef{ID: event.ActorID, Name: event.ActorName}, &chain[event.Step]
		decided.State, decided.Actor, decided.ActedAt = state, &actor, &event.At
		decided.Fallback, decided.Approvers, decided.ApproverCount = stored.route.steps[event.Step].Fallback, []api.MemberRef{actor}, 1
	}
}

func listOperations(caller organisation.Caller, stored *record, now time.Time) []api.RequestOperation {
	isSubmitter, isPending := stored.MemberID == caller.MemberID, stored.State == api.RequestStatePending
	operations := []api.RequestOperation{}
	if slices.Contains(stored.currentApproverIDs, caller.MemberID) {
		operations = append(operations, api.RequestOperationDecide)
	}
	if isSubmitter && isPending {
		operations = append(operations, api.RequestOperationWithdraw)
	}
	if isSubmitter && (stored.State == api.RequestStateDraft || stored.State == api.RequestStateReturned) {
		operations = append(operations, api.RequestOperationEdit)
	}
	if stored.State == api.RequestStateApproved && stored.canCancel(caller, now) {
		operations = append(operations, api.RequestOperationCancel)
	}
	if caller.IsAdmin() && isPending && !stored.route.steps[stored.Step].IsLeading {
		operations = append(operations, api.RequestOperationReassign)
	}
	return operations
}

func toEvent(row db.ListRequestEventsRow) api.RequestEvent {
	return api.RequestEvent{ID: row.ID, Type: row.Type, Actor: api.MemberRef{ID: row.ActorID, Name: row.ActorName}, Comment: row.Comment, At: row.At}
}
