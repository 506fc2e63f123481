// Package account owns subscriptions, and exporting and deleting accounts.
// Exports and deletions cover every domain's tables, so this package alone writes to tables that it does not own.
package account

import (
	"context"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/auth"
	"daymark/backend/internal/files"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/jobs"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/realtime"
)

// Dependencies are the services below this one.
type Dependencies struct {
	Queue         *jobs.Queue
	Hub           *realtime.Hub
	Organisations *organisation.Service
	Auth          *auth.Service
	Files         *files.Service
}

// Service implements the operations tagged `account`.
type Service struct {
	database     *postgres.Database
	now          func() time.Time
	dependencies Dependencies
}

// NewService returns the service and registers its job.
func NewService(database *postgres.Database, now func() time.Time, dependencies Dependencies) *Service {
	service := &Service{database: database, now: now, dependencies: dependencies}
	jobs.Handle(dependencies.Queue, service.purgeOrganisation)
	return service
}

// GetSubscription is for admins.
func (s *Service) GetSubscription(ctx context.Context, _ api.GetSubscriptionRequestObject) (api.GetSubscriptionResponseObject, error) {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	usage, err := s.database.GetSeatUsage(ctx, s.now(), caller.OrgID)
	subscription := api.GetSubscription200JSONResponse{
		Plan: usage.Plan, SeatLimit: usage.SeatLimit, UsedSeatCount: usage.MemberCount + usage.InviteCount, IsExpired: caller.IsReadOnly,
	}
	subscription.PaidThrough = optional.ToDate(usage.PaidThrough)
	return subscription, err
}
