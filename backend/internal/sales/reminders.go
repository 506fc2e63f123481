package sales

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/platform/postgres"
)

// maxPromptAge is the age from which a visit is no longer worth a notification.
const maxPromptAge = 12 * time.Hour

// SendFollowUpReminders notifies each owner once, from 09:00 on an opportunity's follow-up date.
func (s *Service) SendFollowUpReminders(ctx context.Context) error {
	return s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		rows, err := tx.ClaimDueFollowUpReminders(ctx, s.now())
		if err != nil {
			return err
		}
		for _, row := range rows {
			err := s.notifyMember(ctx, tx, row.OrgID, row.OwnerID, notifications.Message{
				Title: "Follow up with " + row.CustomerName, Body: row.Title, Link: &api.Link{Type: api.LinkTypeOpportunity, ID: &row.ID},
			})
			if err != nil {
				return err
			}
		}
		return nil
	})
}

// PromptVisitNotes asks each member once for a note on a customer visit that has just finished.
func (s *Service) PromptVisitNotes(ctx context.Context) error {
	return s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		rows, err := tx.ClaimVisitPrompts(ctx, s.now().Add(-maxPromptAge))
		if err != nil {
			return err
		}
		for _, row := range rows {
			err := s.notifyMember(ctx, tx, row.OrgID, row.MemberID, notifications.Message{
				Title: "How did it go?", Body: "Add a note to your visit to " + row.CustomerName + ".",
				Link: &api.Link{Type: api.LinkTypeCustomer, ID: &row.CustomerID},
			})
			if err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) notifyMember(ctx context.Context, tx *postgres.Tx, orgID, memberID uuid.UUID, message notifications.Message) error {
	message.Kind = api.NotificationKindSales
	memberIDs := []uuid.UUID{memberID}
	s.hub.Publish(tx, orgID, memberIDs, api.LiveEvent{Topic: api.LiveTopicSales})
	return s.notifier.Notify(ctx, tx, orgID, memberIDs, message)
}
