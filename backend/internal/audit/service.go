// Package audit records who changed what.
package audit

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

// Service implements the operations tagged `audit`.
type Service struct {
	database *postgres.Database
}

// NewService returns the service.
func NewService(database *postgres.Database) *Service {
	return &Service{database: database}
}

// ListAuditEntries is for admins.
func (s *Service) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	before, err := page.Parse(request.Params.Cursor, request.Params.Limit, page.MaxTime)
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListAuditEntries(ctx, db.ListAuditEntriesParams{
		OrgID: caller.OrgID, Category: string(optional.Get(request.Params.Category, "")),
		BeforeAt: before.Key, BeforeID: before.ID, RowLimit: before.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	entries, nextCursor := page.Cut(page.Map(rows, toEntry), before, func(entry api.AuditEntry) (time.Time, uuid.UUID) { return entry.At, entry.ID })
	err = resolveMentions(ctx, s.database.Queries, caller.OrgID, entries)
	return api.ListAuditEntries200JSONResponse{Items: entries, NextCursor: nextCursor}, err
}

func toEntry(row db.ListAuditEntriesRow) api.AuditEntry {
	return api.AuditEntry{ID: row.ID, Category: row.Category, ActorName: row.ActorName, Summary: row.Summary, At: row.At}
}
