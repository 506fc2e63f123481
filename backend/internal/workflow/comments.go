package workflow

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

var errDraftComment = apperror.NewConflict("not_submitted", "Submit the request before you comment on it.")

// CommentOnRequest is for anyone who may see the request.
func (s *Service) CommentOnRequest(ctx context.Context, request api.CommentOnRequestRequestObject) (api.CommentOnRequestResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	event := s.newEvent(caller, api.RequestEventTypeComment, &request.Body.Comment)
	event.ID = optional.GetID(request.Body.ID)
	comment, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.RequestEvent, error) {
		stored, err := s.loadVisibleRecord(ctx, tx.Queries, caller, request.ID)
		if err != nil {
			return event, err
		}
		if stored.State == api.RequestStateDraft {
			return event, errDraftComment
		}
		isAdded, err := addEvent(ctx, tx, stored, event)
		if err != nil {
			return event, err
		}
		if !isAdded {
			return loadOwnComment(ctx, tx.Queries, caller, stored.ID, event.ID)
		}
		s.publishChange(tx, stored.OrgID, stored.ID, append(stored.approverIDs, stored.MemberID)...)
		return event, s.notifyEvent(ctx, tx, stored, event, slices.Concat(stored.currentApproverIDs, stored.deciderIDs, []uuid.UUID{stored.MemberID})...)
	})
	return api.CommentOnRequest201JSONResponse(comment), err
}

// loadOwnComment returns the stored comment of a repeated id to its author, and a 409 to anyone else.
func loadOwnComment(ctx context.Context, queries *db.Queries, caller organisation.Caller, requestID, eventID uuid.UUID) (api.RequestEvent, error) {
	events, err := queries.ListRequestEvents(ctx, caller.OrgID, requestID)
	if err != nil {
		return api.RequestEvent{}, err
	}
	for _, event := range events {
		if event.ID == eventID && event.ActorID == caller.MemberID && event.Type == api.RequestEventTypeComment {
			return toEvent(event), nil
		}
	}
	return api.RequestEvent{}, apperror.ErrIDConflict
}
