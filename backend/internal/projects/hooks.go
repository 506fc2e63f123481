package projects

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/idlist"
	"daymark/backend/internal/platform/postgres"
)

// HandOverWork gives a deactivated member's projects and open tasks to their successor, who joins those projects.
func (s *Service) HandOverWork(ctx context.Context, tx *postgres.Tx, change organisation.MemberChange) error {
	if !change.IsDeactivation() {
		return nil
	}
	member, successorID := change.After, change.SuccessorID
	ownedProjectIDs, err := tx.HandOverProjects(ctx, successorID, member.OrgID, member.ID)
	if err != nil {
		return err
	}
	taskProjectIDs, err := tx.HandOverTasks(ctx, successorID, member.OrgID, member.ID)
	if err != nil || len(ownedProjectIDs)+len(taskProjectIDs) == 0 {
		return err
	}
	projectIDs := append(idlist.Collect(taskProjectIDs, func(id *uuid.UUID) *uuid.UUID { return id }), ownedProjectIDs...)
	if err := tx.JoinProjects(ctx, member.OrgID, successorID, projectIDs); err != nil {
		return err
	}
	s.hub.PublishToOrganisation(tx, member.OrgID, api.LiveEvent{Topic: api.LiveTopicTasks})
	return s.notifier.Notify(ctx, tx, member.OrgID, []uuid.UUID{successorID}, notifications.Message{
		Kind: api.NotificationKindTask, Title: "Work handed over to you", Body: member.Name + "’s projects and open tasks are now yours.",
	})
}
