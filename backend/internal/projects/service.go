// Package projects owns projects and tasks.
package projects

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/chat"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/idlist"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/realtime"
)

// Service implements the operations tagged `projects`, except listProjectCosts.
type Service struct {
	database *postgres.Database
	now      func() time.Time
	hub      *realtime.Hub
	notifier *notifications.Service
	chat     *chat.Service
}

// NewService returns the service.
func NewService(database *postgres.Database, now func() time.Time, hub *realtime.Hub, notifier *notifications.Service, chatService *chat.Service) *Service {
	return &Service{database: database, now: now, hub: hub, notifier: notifier, chat: chatService}
}

// publishChange sends a `tasks` event for recordID to memberIDs, and to those who see the project, if there is one.
func (s *Service) publishChange(ctx context.Context, tx *postgres.Tx, orgID, recordID uuid.UUID, projectID *uuid.UUID, memberIDs ...uuid.UUID) error {
	if projectID != nil {
		viewerIDs, err := tx.ListProjectViewerIDs(ctx, orgID, *projectID)
		if err != nil {
			return err
		}
		memberIDs = slices.Concat(viewerIDs, memberIDs)
	}
	s.hub.Publish(tx, orgID, idlist.Deduplicate(memberIDs), api.LiveEvent{Topic: api.LiveTopicTasks, ID: &recordID})
	return nil
}

// runAssignment runs a transaction that may give work to a member. It excludes a concurrent deactivation,
// whose handover would miss that work.
func runAssignment[Result any](ctx context.Context, database *postgres.Database, assign func(*postgres.Tx) (Result, error)) (Result, error) {
	return postgres.QueryInTx(ctx, database, func(tx *postgres.Tx) (result Result, err error) {
		if err := tx.ShareOrganisationLock(ctx, organisation.GetCaller(ctx).OrgID); err != nil {
			return result, err
		}
		return assign(tx)
	})
}
