package leave

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/workflow"
)

var errDuplicateHoliday = apperror.NewInvalidField("date", "That date is already a holiday.")

// ListHolidays is open to every member.
func (s *Service) ListHolidays(ctx context.Context, request api.ListHolidaysRequestObject) (api.ListHolidaysResponseObject, error) {
	params := request.Params
	dates, err := calendar.NewRange(params.From.Time, params.To.Time)
	if err != nil {
		return nil, err
	}
	after, err := page.Parse(params.Cursor, params.Limit, time.Time{})
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListHolidays(ctx, db.ListHolidaysParams{
		OrgID: organisation.GetCaller(ctx).OrgID, FromDate: dates.From, ToDate: dates.To, AfterDate: after.Key, RowLimit: after.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.Holiday) (time.Time, uuid.UUID) { return row.Date, row.ID })
	return api.ListHolidays200JSONResponse{Items: page.Map(rows, toHoliday), NextCursor: nextCursor}, nil
}

// CreateHoliday is for hr and admins. Leave that was charged for its date gets the day back.
func (s *Service) CreateHoliday(ctx context.Context, request api.CreateHolidayRequestObject) (api.CreateHolidayResponseObject, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionHr)
	if err != nil {
		return nil, err
	}
	input := request.Body
	id := optional.GetID(input.ID)
	row, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (db.Holiday, error) {
		// The lock makes concurrent calls with one id record one audit entry.
		if _, err := tx.LockOrganisation(ctx, caller.OrgID); err != nil {
			return db.Holiday{}, err
		}
		isRepeated, err := tx.HasHoliday(ctx, caller.OrgID, id)
		if err != nil {
			return db.Holiday{}, err
		}
		row, err := tx.CreateHoliday(ctx, db.CreateHolidayParams{
			OrgID: caller.OrgID, ID: id, Date: input.Date.Time, Name: strings.TrimSpace(input.Name), CreatedBy: caller.MemberID,
		})
		if err != nil || isRepeated {
			return row, err
		}
		if err := s.updateHolidayCharges(ctx, tx, caller, row, false); err != nil {
			return row, err
		}
		return row, s.auditHoliday(ctx, tx, caller, "Added", row)
	})
	if postgres.IsViolation(err, "holidays_date_key") {
		return nil, errDuplicateHoliday
	}
	return api.CreateHoliday201JSONResponse(toHoliday(row)), postgres.ReplaceNoRows(err, apperror.ErrIDConflict)
}

// DeleteHoliday is for hr and admins. Leave that covers its date is charged for it, even past the balance.
func (s *Service) DeleteHoliday(ctx context.Context, request api.DeleteHolidayRequestObject) (api.DeleteHolidayResponseObject, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionHr)
	if err != nil {
		return nil, err
	}
	err = s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		if _, err := tx.LockOrganisation(ctx, caller.OrgID); err != nil {
			return err
		}
		row, err := tx.DeleteHoliday(ctx, caller.OrgID, request.ID)
		if err != nil {
			return err
		}
		if err := s.updateHolidayCharges(ctx, tx, caller, row, true); err != nil {
			return err
		}
		return s.auditHoliday(ctx, tx, caller, "Removed", row)
	})
	return api.DeleteHoliday204Response{}, err
}

// updateHolidayCharges gives pending and approved leave the charge that it would have had, had the change preceded its submission.
func (s *Service) updateHolidayCharges(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, holiday db.Holiday, isDeleted bool) error {
	if err := workflow.LockRequests(ctx, tx, caller.OrgID); err != nil {
		return err
	}
	change := " became a holiday"
	if isDeleted {
		change = " is no longer a holiday"
	}
	entries, err := tx.SetHolidayCharges(ctx, db.SetHolidayChargesParams{
		OrgID: caller.OrgID, Date: holiday.Date, IsCharged: isDeleted,
		Note: holiday.Name + " on " + audit.DescribeDate(holiday.Date) + change, ActorID: caller.MemberID, At: s.now(),
	})
	if err != nil {
		return err
	}
	dayCountsByRequest := make(map[uuid.UUID]float64, len(entries))
	for _, entry := range entries {
		dayCountsByRequest[*entry.RequestID] = -entry.Days
	}
	return workflow.AddDayCounts(ctx, tx, caller.OrgID, dayCountsByRequest)
}

func toHoliday(row db.Holiday) api.Holiday {
	return api.Holiday{ID: row.ID, Date: api.Date{Time: row.Date}, Name: row.Name}
}
