package projects

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/postgres"
)

// reminderMinuteOfDay is 08:00 in the organisation's timezone.
const reminderMinuteOfDay = 8 * 60

// SendTaskReminders reminds the assignee of each open task, once, from the morning of its due date.
func (s *Service) SendTaskReminders(ctx context.Context) error {
	// The date after the one in UTC covers every timezone.
	tasks, err := s.database.ListUnremindedTasks(ctx, calendar.AddDays(calendar.GetDate(s.now(), time.UTC), 1))
	for _, task := range tasks {
		err = errors.Join(err, s.sendReminder(ctx, task))
	}
	return err
}

func (s *Service) sendReminder(ctx context.Context, task db.ListUnremindedTasksRow) error {
	location, err := organisation.LoadLocation(task.Timezone)
	if err != nil || s.now().Before(calendar.ResolveLocalTime(*task.Due, reminderMinuteOfDay, location)) {
		return err
	}
	title := "Task due today"
	if task.Due.Before(calendar.GetDate(s.now(), location)) {
		title = "Task overdue"
	}
	return s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		claimed, err := tx.ClaimTaskReminder(ctx, task.OrgID, task.ID, *task.Due)
		if err != nil {
			return postgres.ReplaceNoRows(err, nil) // The task has changed since it was listed.
		}
		return s.notifier.Notify(ctx, tx, task.OrgID, []uuid.UUID{*claimed.AssigneeID}, buildTaskMessage(task.ID, title, claimed.Title))
	})
}
