// Package scheduling owns shift templates and the shifts assigned from them.
package scheduling

import (
	"time"

	"daymark/backend/internal/platform/postgres"
)

// Service implements the operations tagged `scheduling`.
type Service struct {
	database *postgres.Database
	now      func() time.Time
}

// NewService returns the service.
func NewService(database *postgres.Database, now func() time.Time) *Service {
	return &Service{database: database, now: now}
}
