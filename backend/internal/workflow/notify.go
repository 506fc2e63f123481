package workflow

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/platform/idlist"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/text"
)

// maxQuotedCommentLength is 200 code points and an ellipsis, which keeps a notification within the payload limit of push services.
const maxQuotedCommentLength = 201

var (
	verbsByEvent = map[api.RequestEventType]string{
		api.RequestEventTypeApprove:  "approved",
		api.RequestEventTypeReject:   "rejected",
		api.RequestEventTypeReturn:   "returned",
		api.RequestEventTypeWithdraw: "withdrew",
		api.RequestEventTypeCancel:   "cancelled",
		api.RequestEventTypeComment:  "commented on",
	}
	titlesByState = map[api.RequestState]string{
		api.RequestStatePending:   "Request moved to the next approver",
		api.RequestStateApproved:  "Request approved",
		api.RequestStateRejected:  "Request rejected",
		api.RequestStateReturned:  "Request returned for changes",
		api.RequestStateWithdrawn: "Request withdrawn",
		api.RequestStateCancelled: "Request cancelled",
	}
)

// notifyApprovers asks approverIDs, except the submitter, for a decision.
func (s *Service) notifyApprovers(ctx context.Context, tx *postgres.Tx, subject subject, approverIDs []uuid.UUID) error {
	facts, err := subject.loadFacts(ctx, tx.Queries, s.now())
	if err != nil {
		return err
	}
	message := notifications.Message{Kind: api.NotificationKindApproval, Title: "Approval needed", Body: subject.describeForApprover(facts)}
	return s.notify(ctx, tx, subject, message, subject.submitterID, approverIDs)
}

// notify sends message, with a link to the request, to each of memberIDs except excludedID.
func (s *Service) notify(ctx context.Context, tx *postgres.Tx, subject subject, message notifications.Message, excludedID uuid.UUID, memberIDs []uuid.UUID) error {
	memberIDs = idlist.Subtract(memberIDs, excludedID)
	message.Link = &api.Link{Type: api.LinkTypeRequest, ID: &subject.requestID}
	return s.notifications.Notify(ctx, tx, subject.orgID, memberIDs, message)
}

// notifyEvent tells memberIDs, except its actor, about an event that stored already reflects.
func (s *Service) notifyEvent(ctx context.Context, tx *postgres.Tx, stored *record, event api.RequestEvent, memberIDs ...uuid.UUID) error {
	subject := stored.toSubject()
	facts, err := subject.loadFacts(ctx, tx.Queries, s.now())
	if err != nil {
		return err
	}
	message := notifications.Message{
		Kind: api.NotificationKindRequestUpdate, Title: titlesByState[stored.State],
		Body: event.Actor.Name + " " + verbsByEvent[event.Type] + " " + subject.describeInSentence(facts) + ".",
	}
	if event.Type == api.RequestEventTypeComment {
		message.Title = "New comment"
	}
	if event.Comment != nil {
		message.Body += " " + text.Truncate(*event.Comment, maxQuotedCommentLength)
	}
	return s.notify(ctx, tx, subject, message, event.Actor.ID, memberIDs)
}

// publishChange makes the apps of memberIDs refetch the request once tx commits.
func (s *Service) publishChange(tx *postgres.Tx, orgID, requestID uuid.UUID, memberIDs ...uuid.UUID) {
	s.hub.Publish(tx, orgID, idlist.Deduplicate(memberIDs), api.LiveEvent{Topic: api.LiveTopicRequests, ID: &requestID})
}
