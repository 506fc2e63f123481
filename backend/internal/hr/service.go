// Package hr imports, exports and offboards members.
package hr

import (
	"time"

	"daymark/backend/internal/auth"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/postgres"
)

// Service implements the operations tagged `hr`.
type Service struct {
	database      *postgres.Database
	now           func() time.Time
	organisations *organisation.Service
	auth          *auth.Service
}

// NewService returns the service.
func NewService(database *postgres.Database, now func() time.Time, organisations *organisation.Service, authService *auth.Service) *Service {
	return &Service{database: database, now: now, organisations: organisations, auth: authService}
}
