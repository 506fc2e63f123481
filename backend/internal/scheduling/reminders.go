package scheduling

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/postgres"
)

const (
	// startReminderLead is how long before its start a shift is announced.
	startReminderLead = 30 * time.Minute
	// A clock-out is overdue from minOverdueDuration after the shift's end. Past maxOverdueDuration no reminder is sent.
	minOverdueDuration = 30 * time.Minute
	maxOverdueDuration = 4 * time.Hour
	// reminderRetention is how long a sent reminder is kept to refuse a second one.
	reminderRetention = 24 * time.Hour
)

// SendShiftReminders reminds members, once each, of a shift that starts soon and of an overdue clock-out.
func (s *Service) SendShiftReminders(ctx context.Context) error {
	now := s.now()
	return errors.Join(
		s.sendReminders(ctx, api.ClockTypeIn, now, now.Add(startReminderLead)),
		s.sendReminders(ctx, api.ClockTypeOut, now.Add(-maxOverdueDuration), now.Add(-minOverdueDuration)),
		s.database.DeleteExpiredShiftReminders(ctx, now.Add(-reminderRetention)),
	)
}

// sendReminders covers the shifts whose record of clockType is due in the interval (dueAfter, dueUntil].
func (s *Service) sendReminders(ctx context.Context, clockType api.ClockType, dueAfter, dueUntil time.Time) error {
	return s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		rows, err := tx.ClaimShiftReminders(ctx, db.ClaimShiftRemindersParams{
			ClockType: string(clockType), DueAfter: dueAfter, DueUntil: dueUntil,
			// The dates are there for the index. They cover every timezone, and a shift that ends the next day.
			FromDate: calendar.AddDays(calendar.GetDate(dueAfter, time.UTC), -2), ToDate: calendar.AddDays(calendar.GetDate(dueUntil, time.UTC), 1),
		})
		if err != nil {
			return err
		}
		messagesByOrg := map[uuid.UUID]map[uuid.UUID]notifications.Message{}
		for _, row := range rows {
			if messagesByOrg[row.OrgID] == nil {
				messagesByOrg[row.OrgID] = map[uuid.UUID]notifications.Message{}
			}
			if messagesByOrg[row.OrgID][row.MemberID], err = buildReminder(clockType, row); err != nil {
				return err
			}
		}
		for orgID, messages := range messagesByOrg {
			if err := s.notifier.NotifyEach(ctx, tx, orgID, messages); err != nil {
				return err
			}
		}
		return nil
	})
}

func buildReminder(clockType api.ClockType, row db.ClaimShiftRemindersRow) (notifications.Message, error) {
	location, err := organisation.LoadLocation(row.Timezone)
	if err != nil {
		return notifications.Message{}, err
	}
	dueTime := row.DueAt.In(location).Format(timeLayout)
	message := notifications.Message{Kind: api.NotificationKindReminder, Link: &api.Link{Type: api.LinkTypeClock}}
	if clockType == api.ClockTypeIn {
		shift := api.Shift{Name: row.Name, StartsAt: row.StartsAt, EndsAt: row.EndsAt, SiteName: row.SiteName}
		message.Title, message.Body = "Your shift starts at "+dueTime, describeWork(shift, location)
	} else {
		message.Title, message.Body = "Still at work?", fmt.Sprintf("Your shift ended at %s and you haven’t clocked out.", dueTime)
	}
	return message, nil
}
