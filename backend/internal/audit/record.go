package audit

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
)

// Entry is one audited change.
type Entry struct {
	OrgID    uuid.UUID
	ActorID  uuid.UUID
	At       time.Time
	Category api.AuditCategory
	// Summary is shown to admins, as in "Locked 1 Feb – 28 Feb 2027". It names members with MentionMember.
	Summary string
}

// NewEntry returns the entry of a change that actor made.
func NewEntry(actor organisation.Caller, at time.Time, category api.AuditCategory, summary string) Entry {
	return Entry{OrgID: actor.OrgID, ActorID: actor.MemberID, At: at, Category: category, Summary: summary}
}

// Record stores entry. Pass the queries of the transaction that makes the change.
func Record(ctx context.Context, queries *db.Queries, entry Entry) error {
	// Version 7 ids keep entries with the same instant in their order of creation.
	return queries.CreateAuditEntry(ctx, db.CreateAuditEntryParams{
		OrgID: entry.OrgID, At: entry.At, ID: uuid.Must(uuid.NewV7()), Category: entry.Category, ActorID: entry.ActorID, Summary: entry.Summary,
	})
}
