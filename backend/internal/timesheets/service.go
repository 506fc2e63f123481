// Package timesheets totals attendance for payroll, and locks the figures of a period.
package timesheets

import (
	"context"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/postgres"
)

// Service implements the operations tagged `timesheets`.
type Service struct {
	database *postgres.Database
	now      func() time.Time
}

// NewService returns the service.
func NewService(database *postgres.Database, now func() time.Time) *Service {
	return &Service{database: database, now: now}
}

// requireReviewer returns the caller, or a 403 unless they are a manager, hr or an admin.
func requireReviewer(ctx context.Context) (organisation.Caller, error) {
	caller := organisation.GetCaller(ctx)
	if !caller.IsManager() && !caller.HasPermission(api.PermissionHr) {
		return organisation.Caller{}, apperror.ErrForbidden
	}
	return caller, nil
}

// loadReviewPeriod reads the locks of the dates from and to for a manager, hr or an admin.
func (s *Service) loadReviewPeriod(ctx context.Context, from, to api.Date) (period, error) {
	caller, err := requireReviewer(ctx)
	if err != nil {
		return period{}, err
	}
	return loadPeriod(ctx, s.database.Queries, caller, from.Time, to.Time, s.now())
}
