// Package notifications owns the inbox and push delivery.
package notifications

import (
	"context"
	"time"

	"daymark/backend/internal/platform/jobs"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/push"
	"daymark/backend/internal/platform/realtime"
)

const (
	inboxRetention = 90 * 24 * time.Hour
	// pendingPushRetention is longer than the retries of a push job last.
	pendingPushRetention = 3 * 24 * time.Hour
)

// Service implements the operations tagged `notifications`.
type Service struct {
	database *postgres.Database
	now      func() time.Time
	queue    *jobs.Queue
	hub      *realtime.Hub
	sendPush push.Sender
}

// NewService returns the service and registers its jobs. sendPush is nil when the deployment has no push gateway.
func NewService(database *postgres.Database, now func() time.Time, queue *jobs.Queue, hub *realtime.Hub, sendPush push.Sender) *Service {
	service := &Service{database: database, now: now, queue: queue, hub: hub, sendPush: sendPush}
	if sendPush != nil {
		jobs.Handle(queue, service.deliverPush)
	}
	queue.Schedule("delete_old_notifications", "@daily", service.deleteOldNotifications)
	return service
}

func (s *Service) deleteOldNotifications(ctx context.Context) error {
	if err := s.database.DeleteOldPendingPushes(ctx, s.now().Add(-pendingPushRetention)); err != nil {
		return err
	}
	return s.database.DeleteOldNotifications(ctx, s.now().Add(-inboxRetention))
}
