// Package expenses owns the lines, mileage, categories and payments of expense claims. A claim is a request of the kind `expense`.
package expenses

import (
	"time"

	"daymark/backend/internal/notifications"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/realtime"
	"daymark/backend/internal/workflow"
)

// Service implements the operations tagged `expenses`.
type Service struct {
	database      *postgres.Database
	now           func() time.Time
	hub           *realtime.Hub
	notifier      *notifications.Service
	targetLookups map[TargetKey]workflow.Lookup
}

// NewService returns the service.
func NewService(database *postgres.Database, now func() time.Time, hub *realtime.Hub, notifier *notifications.Service) *Service {
	return &Service{database: database, now: now, hub: hub, notifier: notifier, targetLookups: map[TargetKey]workflow.Lookup{}}
}
