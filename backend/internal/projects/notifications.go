package projects

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/idlist"
	"daymark/backend/internal/platform/postgres"
)

// applyAssignment adds a new assignee to the task's project, and notifies them unless they are caller.
func (s *Service) applyAssignment(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, task db.TaskDetail) error {
	if task.AssigneeID == nil {
		return nil
	}
	assigneeIDs := []uuid.UUID{*task.AssigneeID}
	if task.ProjectID != nil {
		project, err := tx.GetProject(ctx, caller.OrgID, *task.ProjectID)
		if err != nil {
			return err
		}
		if err := s.changeMembers(ctx, tx, caller, project, assigneeIDs, nil); err != nil {
			return err
		}
	}
	message := buildTaskMessage(task.ID, caller.Name+" assigned you a task", task.Title)
	return s.notifier.Notify(ctx, tx, caller.OrgID, idlist.Subtract(assigneeIDs, caller.MemberID), message)
}

func (s *Service) publishTaskChange(ctx context.Context, tx *postgres.Tx, task db.TaskDetail, otherMemberIDs ...uuid.UUID) error {
	return s.publishChange(ctx, tx, task.OrgID, task.ID, task.ProjectID, append(listParticipantIDs(task), otherMemberIDs...)...)
}

func buildTaskMessage(taskID uuid.UUID, title, body string) notifications.Message {
	return notifications.Message{Kind: api.NotificationKindTask, Title: title, Body: body, Link: &api.Link{Type: api.LinkTypeTask, ID: &taskID}}
}
