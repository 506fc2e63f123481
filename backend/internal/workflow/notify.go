package workflow

import (
	"bytes"
	"context"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/platform/postgres"
)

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
	memberIDs = slices.DeleteFunc(slices.Clone(memberIDs), func(id uuid.UUID) bool { return id == excludedID })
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
		message.Body += " " + shortenComment(*event.Comment)
	}
	return s.notify(ctx, tx, subject, message, event.Actor.ID, memberIDs)
}

// shortenComment keeps a notification within the payload limit of push services.
func shortenComment(comment string) string {
	if runes := []rune(comment); len(runes) > MaxNameLength {
		return string(runes[:MaxNameLength]) + "…"
	}
	return comment
}

// publishChange makes the apps of memberIDs refetch the request once tx commits.
func (s *Service) publishChange(tx *postgres.Tx, orgID, requestID uuid.UUID, memberIDs ...uuid.UUID) {
	s.hub.Publish(tx, orgID, listDistinct(memberIDs), api.LiveEvent{Topic: api.LiveTopicRequests, ID: &requestID})
}

func listDistinct(ids []uuid.UUID) []uuid.UUID {
	return slices.Compact(slices.SortedFunc(slices.Values(ids), func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) }))
}
