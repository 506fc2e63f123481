// Package workflow is the approval engine for every kind of request. It also owns forms and approval flows.
package workflow

import (
	"time"

	lru "github.com/hashicorp/golang-lru/v2"

	"daymark/backend/internal/api"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/realtime"
)

const maxCachedFormCount = 4096

// Service implements the operations tagged `workflow`.
type Service struct {
	database      *postgres.Database
	now           func() time.Time
	hub           *realtime.Hub
	notifications *notifications.Service
	kinds         map[api.RequestKind]Kind
	lookups       map[api.FieldType]Lookup
	kindsByForm   *lru.Cache[formKey, api.RequestKind]
}

// NewService returns the service, with the general kind and the member field type registered.
func NewService(database *postgres.Database, now func() time.Time, hub *realtime.Hub, notifier *notifications.Service) *Service {
	kindsByForm, _ := lru.New[formKey, api.RequestKind](maxCachedFormCount) // Only a size below 1 is an error.
	return &Service{
		database: database, now: now, hub: hub, notifications: notifier, kindsByForm: kindsByForm,
		kinds:   map[api.RequestKind]Kind{api.RequestKindGeneral: generalKind},
		lookups: map[api.FieldType]Lookup{api.FieldTypeMember: lookUpMembers},
	}
}
