// Package expenses owns the lines, categories and payments of expense claims. A claim is a request of the kind `expense`.
package expenses

import (
	"time"

	"daymark/backend/internal/notifications"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/realtime"
)

// Service implements the operations tagged `expenses`.
type Service struct {
	database      *postgres.Database
	now           func() time.Time
	hub           *realtime.Hub
	notifications *notifications.Service
}

// NewService returns the service.
func NewService(database *postgres.Database, now func() time.Time, hub *realtime.Hub, notifier *notifications.Service) *Service {
	return &Service{database: database, now: now, hub: hub, notifications: notifier}
}
