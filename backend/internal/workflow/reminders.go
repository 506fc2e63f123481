package workflow

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/platform/postgres"
)

const reminderDelay = 48 * time.Hour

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
	facts, err := subject.loadFacts(ctx, tx.Queries, s.now())
	if err != nil {
		return err
	}
	return s.notify(ctx, tx, subject, notifications.Message{
		Kind: api.NotificationKindReminder, Title: "Still waiting for your approval", Body: subject.describeForApprover(facts),
	}, uuid.Nil, stored.currentApproverIDs)
}
