// Package chat owns threads and messages. Only a thread's members may read it or write to it; anyone else gets a 404.
package chat

import (
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/files"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/realtime"
)

// Service implements the operations tagged `chat`.
type Service struct {
	database    *postgres.Database
	now         func() time.Time
	hub         *realtime.Hub
	notifier    *notifications.Service
	files       *files.Service
	cardLoaders map[api.CardType]CardLoader
}

// NewService returns the service, with no card type registered.
func NewService(database *postgres.Database, now func() time.Time, hub *realtime.Hub, notifier *notifications.Service, filesService *files.Service) *Service {
	return &Service{database: database, now: now, hub: hub, notifier: notifier, files: filesService, cardLoaders: map[api.CardType]CardLoader{}}
}

func (s *Service) publishChange(tx *postgres.Tx, orgID, threadID uuid.UUID, memberIDs []uuid.UUID) {
	s.hub.Publish(tx, orgID, memberIDs, api.LiveEvent{Topic: api.LiveTopicChat, ID: &threadID})
}
