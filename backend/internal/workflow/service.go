// Package workflow is the approval engine for every kind of request. It also owns forms and approval flows.
package workflow

import (
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/realtime"
)

// Service implements the operations tagged `workflow`.
type Service struct {
	database      *postgres.Database
	now           func() time.Time
	hub           *realtime.Hub
	notifications *notifications.Service
	kinds         map[api.RequestKind]Kind
	lookups       map[api.FieldType]Lookup
}

// NewService returns the service, with the general kind and the member field type registered.
func NewService(database *postgres.Database, now func() time.Time, hub *realtime.Hub, notifier *notifications.Service) *Service {
	return &Service{
		database: database, now: now, hub: hub, notifications: notifier,
		kinds:   map[api.RequestKind]Kind{api.RequestKindGeneral: generalKind},
		lookups: map[api.FieldType]Lookup{api.FieldTypeMember: lookUpMembers},
	}
}
