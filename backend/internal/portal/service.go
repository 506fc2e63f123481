// Package portal assembles the home screen, the attention list and search from the domains below it. It owns no table.
package portal

import (
	"time"

	"daymark/backend/internal/chat"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/projects"
	"daymark/backend/internal/workflow"
)

// Service implements the operations tagged `portal`.
type Service struct {
	database *postgres.Database
	now      func() time.Time
	domains  Domains
}

// Domains are the services that the portal reads from.
type Domains struct {
	Organisation *organisation.Service
	Workflow     *workflow.Service
	Chat         *chat.Service
	Projects     *projects.Service
}

// NewService returns the service.
func NewService(database *postgres.Database, now func() time.Time, domains Domains) *Service {
	return &Service{database: database, now: now, domains: domains}
}
