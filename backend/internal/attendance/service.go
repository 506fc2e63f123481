// Package attendance owns clock records and the attendance rule, derives each day's status,
// and implements the `correction` and `overtime` request kinds.
package attendance

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/postgres"
)

// Service implements the operations tagged `attendance`.
type Service struct {
	database  *postgres.Database
	now       func() time.Time
	clockHook ClockHook
}

// ClockHook runs in the transaction of a record that starts tracking or follows an open clock-in,
// and in that of an approved correction.
type ClockHook func(ctx context.Context, tx *postgres.Tx, event ClockEvent) error

// ClockEvent describes a new record. Records arrive in any order.
type ClockEvent struct {
	Record db.ClockRecord
	// OpenClockInID is the clock-in that was open at the record's instant, or nil.
	OpenClockInID *uuid.UUID
	// StartsTracking is set for a field member's clock-in with tracking enabled.
	StartsTracking bool
	// IsLatest is set when no stored record of the member is later.
	IsLatest bool
}

// NewService returns the service.
func NewService(database *postgres.Database, now func() time.Time, clockHook ClockHook) *Service {
	return &Service{database: database, now: now, clockHook: clockHook}
}
