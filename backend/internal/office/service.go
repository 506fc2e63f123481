// Package office owns announcements, bookings, assets and documents, and implements the `service` request kind.
package office

import (
	"context"
	"time"

	"daymark/backend/internal/notifications"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/postgres"
)

// Service implements the operations tagged `office`.
type Service struct {
	database *postgres.Database
	now      func() time.Time
	notifier *notifications.Service
}

// NewService returns the service.
func NewService(database *postgres.Database, now func() time.Time, notifier *notifications.Service) *Service {
	return &Service{database: database, now: now, notifier: notifier}
}

// ReleaseOfficeHoldings cancels a deactivated member's future bookings, and issues their assets to their successor.
func (s *Service) ReleaseOfficeHoldings(ctx context.Context, tx *postgres.Tx, change organisation.MemberChange) error {
	if !change.IsDeactivation() {
		return nil
	}
	if err := tx.DeleteFutureMemberBookings(ctx, change.After.OrgID, change.After.ID, s.now()); err != nil {
		return err
	}
	return s.handOverAssets(ctx, tx, change)
}
