// Package tracking owns the routes of field members: track sessions, their points, their visits and their retention.
package tracking

import (
	"time"

	"daymark/backend/internal/platform/postgres"
)

// Service implements the operations tagged `tracking`.
type Service struct {
	database *postgres.Database
	now      func() time.Time
}

// NewService returns the service.
func NewService(database *postgres.Database, now func() time.Time) *Service {
	return &Service{database: database, now: now}
}
