// Package portal assembles the home screen from the domains below it. It owns no table.
package portal

import (
	"time"

	"daymark/backend/internal/platform/postgres"
)

// Service implements the operations tagged `portal`.
type Service struct {
	database *postgres.Database
	now      func() time.Time
}

// NewService returns the service.
func NewService(database *postgres.Database, now func() time.Time) *Service {
	return &Service{database: database, now: now}
}
