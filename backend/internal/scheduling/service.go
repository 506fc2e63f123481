// Package scheduling owns shift templates, the shifts assigned from them, auto-fill and shift swaps.
package scheduling

import (
	"time"

	"daymark/backend/internal/notifications"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/realtime"
)

// Service implements the operations tagged `scheduling`.
type Service struct {
	database *postgres.Database
	now      func() time.Time
	hub      *realtime.Hub
	notifier *notifications.Service
}

// NewService returns the service.
func NewService(database *postgres.Database, now func() time.Time, hub *realtime.Hub, notifier *notifications.Service) *Service {
	return &Service{database: database, now: now, hub: hub, notifier: notifier}
}
