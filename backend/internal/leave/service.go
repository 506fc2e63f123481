// Package leave owns leave types, balances, working days and holidays, and implements the `leave` request kind.
package leave

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/postgres"
)

const presetAnnualDays = 20.0

// Service implements the operations tagged `leave`.
type Service struct {
	database *postgres.Database
	now      func() time.Time
}

// NewService returns the service.
func NewService(database *postgres.Database, now func() time.Time) *Service {
	return &Service{database: database, now: now}
}

// CreateLeavePresets gives a new organisation its leave types and working days.
func (s *Service) CreateLeavePresets(ctx context.Context, tx *postgres.Tx, caller organisation.Caller) error {
	for _, preset := range []db.InsertLeaveTypeParams{
		{Name: "Annual", AllowanceDays: new(presetAnnualDays), IsDefault: true}, {Name: "Sick"}, {Name: "Unpaid"},
	} {
		preset.OrgID, preset.ID, preset.CreatedBy, preset.CreatedAt = caller.OrgID, uuid.New(), caller.MemberID, s.now()
		if _, err := tx.InsertLeaveType(ctx, preset); err != nil {
			return err
		}
	}
	return tx.SetWorkingWeekdays(ctx, caller.OrgID, []int{1, 2, 3, 4, 5})
}

func (s *Service) getCurrentYear(caller organisation.Caller) int {
	return s.now().In(caller.Location).Year()
}
