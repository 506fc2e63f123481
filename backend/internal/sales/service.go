// Package sales owns customers, their opportunities and their activity log.
package sales

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/realtime"
	"daymark/backend/internal/projects"
)

// Service implements the operations tagged `sales`, and the costs of a project.
type Service struct {
	database *postgres.Database
	now      func() time.Time
	hub      *realtime.Hub
	notifier *notifications.Service
	projects *projects.Service
}

// NewService returns the service.
func NewService(database *postgres.Database, now func() time.Time, hub *realtime.Hub, notifier *notifications.Service, projectsService *projects.Service) *Service {
	return &Service{database: database, now: now, hub: hub, notifier: notifier, projects: projectsService}
}

// publishChange tells everyone who sees the customer or one of its opportunities at this point of tx.
func (s *Service) publishChange(ctx context.Context, tx *postgres.Tx, orgID, customerID uuid.UUID) error {
	memberIDs, err := tx.ListCustomerAudience(ctx, orgID, customerID)
	s.hub.Publish(tx, orgID, memberIDs, api.LiveEvent{Topic: api.LiveTopicSales})
	return err
}
