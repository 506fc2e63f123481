// Package hr imports, exports and offboards members.
package hr

import (
	"context"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/auth"
	"daymark/backend/internal/db"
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

func (s *Service) recordAudit(ctx context.Context, queries *db.Queries, caller organisation.Caller, category api.AuditCategory, summary string) error {
	return audit.Record(ctx, queries, audit.Entry{OrgID: caller.OrgID, ActorID: caller.MemberID, At: s.now(), Category: category, Summary: summary})
}
