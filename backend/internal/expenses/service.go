// Package expenses owns the lines, mileage, categories and payments of expense claims. A claim is a request of the kind `expense`.
package expenses

import (
	"context"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/realtime"
	"daymark/backend/internal/workflow"
)

// Service implements the operations tagged `expenses`.
type Service struct {
	database      *postgres.Database
	now           func() time.Time
	hub           *realtime.Hub
	notifications *notifications.Service
	targetLookups map[TargetKey]workflow.Lookup
}

// NewService returns the service.
func NewService(database *postgres.Database, now func() time.Time, hub *realtime.Hub, notifier *notifications.Service) *Service {
	return &Service{database: database, now: now, hub: hub, notifications: notifier, targetLookups: map[TargetKey]workflow.Lookup{}}
}

func (s *Service) recordAudit(ctx context.Context, queries *db.Queries, actor organisation.Caller, category api.AuditCategory, summary string) error {
	return audit.Record(ctx, queries, audit.Entry{OrgID: actor.OrgID, ActorID: actor.MemberID, At: s.now(), Category: category, Summary: summary})
}
