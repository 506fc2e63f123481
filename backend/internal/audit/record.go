package audit

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
)

// Entry is one audited change.
type Entry struct {
	OrgID    uuid.UUID
	ActorID  uuid.UUID
	At       time.Time
	Category api.AuditCategory
	// Summary is shown to admins, as in "Locked 1 Feb – 28 Feb 2027".
	Summary string
}

// Record stores entry. Pass the queries of the transaction that makes the change.
func Record(ctx context.Context, queries *db.Queries, entry Entry) error {
	return queries.CreateAuditEntry(ctx, db.CreateAuditEntryParams{
		OrgID: entry.OrgID, At: entry.At, ID: uuid.New(), Category: entry.Category, ActorID: entry.ActorID, Summary: entry.Summary,
	})
}
