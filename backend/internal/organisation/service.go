// Package organisation owns organisations, their members, departments and sites. Every other domain builds on it.
package organisation

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/postgres"
)

// Service implements the operations tagged `organisation`.
type Service struct {
	database *postgres.Database
	now      func() time.Time

	// Hooks is filled in by the server before the first request.
	Hooks Hooks
}

// Hooks lets the domains above this one take part in its transactions. An error cancels the change.
type Hooks struct {
	// OnCreate installs the presets of a new organisation. The caller is its first admin.
	OnCreate []func(ctx context.Context, tx *postgres.Tx, caller Caller) error
	// OnUpdate runs after a change of the organisation's name, timezone or currency.
	OnUpdate []func(ctx context.Context, tx *postgres.Tx, before, after db.Organisation) error
	// OnMemberAdd runs after a member has joined, the first admin included.
	OnMemberAdd []func(ctx context.Context, tx *postgres.Tx, member db.Member) error
	// OnMemberUpdate runs after a member was edited, offboarded or deleted, or after an import changed their access.
	OnMemberUpdate []func(ctx context.Context, tx *postgres.Tx, change MemberChange) error
	// OnPhotoChange runs before the caller's photo is replaced. fileID is nil when the photo is removed.
	OnPhotoChange []func(ctx context.Context, tx *postgres.Tx, caller Caller, fileID *uuid.UUID) error
	// OnSiteArchive runs after a site has been archived.
	OnSiteArchive []func(ctx context.Context, tx *postgres.Tx, orgID, siteID uuid.UUID) error
}

// NewService returns the service.
func NewService(database *postgres.Database, now func() time.Time) *Service {
	return &Service{database: database, now: now}
}
