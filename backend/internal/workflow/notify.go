package workflow

import (
	"bytes"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/platform/postgres"
)

const reminderDelay = 48 * time.Hour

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

// subject is the request that a notification is about.
type subject struct {
	orgID, requestID                   uuid.UUID
	submitterName, templateName, title string
}

func (s subject) formatName() string {
	if s.title == s.templateName {
		return "“" + s.title + "”"
	}
	return "“" + s.title + "” (" + s.templateName + ")"
}

func (s subject) newApprovalMessage() notifications.Message {
	return notifications.Message{
		Kind: api.NotificationKindApproval, Title: "Approval needed", Body: s.submitterName + " sent " + s.formatName() + ".",
	}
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
	message := notifications.Message{
		Kind: api.NotificationKindRequestUpdate, Title: titlesByState[stored.State],
		Body: event.Actor.Name + " " + verbsByEvent[event.Type] + " " + subject.formatName() + ".",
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

// RemindApprovers notifies, once, the approvers of each request that has been with them for reminderDelay.
func (s *Service) RemindApprovers(ctx context.Context) error {
	for {
		err := s.database.RunInTx(ctx, func(tx *postgres.Tx) error { return s.sendNextReminder(ctx, tx) })
		if err != nil {
			return postgres.ReplaceNoRows(err, nil)
		}
	}
}

func (s *Service) sendNextReminder(ctx context.Context, tx *postgres.Tx) error {
	due, err := tx.TakeDueReminder(ctx, s.now())
	if err != nil {
		return err
	}
	stored, err := s.loadRecord(ctx, tx.Queries, due.OrgID, due.ID)
	if err != nil {
		return err
	}
	subject := stored.toSubject()
	return s.notify(ctx, tx, subject, notifications.Message{
		Kind: api.NotificationKindReminder, Title: "Still waiting for your approval",
		Body: subject.formatName() + " from " + subject.submitterName + " needs a decision.",
	}, uuid.Nil, stored.currentApproverIDs)
}
