package scheduling

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

var (
	errShiftExists     = apperror.NewConflict("shift_exists", "This person already has a shift on that date.")
	errInactiveMember  = apperror.NewInvalidField("member_id", "Choose an active member.")
	errInvalidTemplate = apperror.NewInvalidField("template_id", "That shift template has been removed. Choose another.")
)

// CreateShift is for managers, for their team and themselves, and for admins.
func (s *Service) CreateShift(ctx context.Context, request api.CreateShiftRequestObject) (api.CreateShiftResponseObject, error) {
	caller, err := organisation.RequireManager(ctx)
	if err != nil {
		return nil, err
	}
	id := optional.GetID(request.Body.ID)
	insertErr := s.database.RunInTx(ctx, func(tx *postgres.Tx) error { return s.insertShift(ctx, tx, caller, id, *request.Body) })

	// A stored row outranks insertErr, because a repeated request must succeed.
	row, err := s.database.GetShift(ctx, caller.OrgID, id)
	if err != nil {
		return nil, cmp.Or(insertErr, err)
	}
	if row.CreatedBy != caller.MemberID {
		return nil, apperror.ErrIDConflict
	}
	return api.CreateShift201JSONResponse(toShift(row)), nil
}

// UpdateShift has the permissions of CreateShift.
func (s *Service) UpdateShift(ctx context.Context, request api.UpdateShiftRequestObject) (api.UpdateShiftResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	err := s.editShift(ctx, request.ID, func(tx *postgres.Tx, shift db.ShiftDetail) error {
		return s.reassignShift(ctx, tx, shift, request.Body.TemplateID, caller.Location)
	})
	if err != nil {
		return nil, err
	}
	row, err := s.database.GetShift(ctx, caller.OrgID, request.ID)
	return api.UpdateShift200JSONResponse(toShift(row)), err
}

// DeleteShift has the permissions of CreateShift.
func (s *Service) DeleteShift(ctx context.Context, request api.DeleteShiftRequestObject) (api.DeleteShiftResponseObject, error) {
	return api.DeleteShift204Response{}, s.editShift(ctx, request.ID, func(tx *postgres.Tx, shift db.ShiftDetail) error {
		return tx.DeleteShift(ctx, shift.OrgID, shift.ID)
	})
}

// editShift runs edit in a transaction if the caller may schedule the shift's member.
func (s *Service) editShift(ctx context.Context, id uuid.UUID, edit func(*postgres.Tx, db.ShiftDetail) error) error {
	caller, err := organisation.RequireManager(ctx)
	if err != nil {
		return err
	}
	return s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		if err := tx.LockScheduleShared(ctx, caller.OrgID); err != nil {
			return err
		}
		shift, err := tx.GetShift(ctx, caller.OrgID, id)
		if err != nil {
			return err
		}
		if err := organisation.RequireInScope(ctx, tx.Queries, caller, shift.MemberID); err != nil {
			return err
		}
		if err := s.recordChanges(ctx, tx, caller, cell{shift.MemberID, shift.Date}); err != nil {
			return err
		}
		return edit(tx, shift)
	})
}

func (s *Service) insertShift(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, id uuid.UUID, input api.ShiftInput) error {
	// The lock makes a concurrent deactivation wait, so that it releases this shift too.
	member, err := tx.LockSchedulableMember(ctx, caller.OrgID, input.MemberID)
	switch {
	case err != nil:
		return err
	case !slices.Contains(member.ScopeIDs, caller.ScopeID()):
		return apperror.ErrForbidden
	case !member.Active:
		return errInactiveMember
	}
	if err := tx.LockScheduleShared(ctx, caller.OrgID); err != nil {
		return err
	}
	source, err := lockShiftSource(ctx, tx, caller.OrgID, input.TemplateID)
	if err != nil {
		return err
	}
	if err := s.recordChanges(ctx, tx, caller, cell{input.MemberID, input.Date.Time}); err != nil {
		return err
	}
	template := source.ShiftTemplate
	startsAt, endsAt := computePeriod(template, input.Date.Time, caller.Location)
	err = tx.InsertShift(ctx, db.InsertShiftParams{
		OrgID: caller.OrgID, ID: id, CreatedBy: caller.MemberID, MemberID: input.MemberID, Date: input.Date.Time,
		TemplateID: template.ID, Name: template.Name, SiteID: template.SiteID, StartsAt: startsAt, EndsAt: endsAt,
		LateGraceMin: source.LateGraceMin, EarlyGraceMin: source.EarlyGraceMin,
	})
	if postgres.IsViolation(err, "shifts_member_date_key") {
		return errShiftExists
	}
	return err
}

func (s *Service) reassignShift(ctx context.Context, tx *postgres.Tx, shift db.ShiftDetail, templateID uuid.UUID, location *time.Location) error {
	source, err := lockShiftSource(ctx, tx, shift.OrgID, templateID)
	if err != nil {
		return err
	}
	template := source.ShiftTemplate
	startsAt, endsAt := computePeriod(template, shift.Date, location)
	if !startsAt.After(s.now()) {
		// A started shift keeps the grace that applied on its date.
		source.LateGraceMin, source.EarlyGraceMin = shift.LateGraceMin, shift.EarlyGraceMin
	}
	return tx.ReassignShift(ctx, db.ReassignShiftParams{
		OrgID: shift.OrgID, ID: shift.ID,
		TemplateID: template.ID, Name: template.Name, SiteID: template.SiteID, StartsAt: startsAt, EndsAt: endsAt,
		LateGraceMin: source.LateGraceMin, EarlyGraceMin: source.EarlyGraceMin,
	})
}

// lockShiftSource returns the template and the grace that a shift copies.
func lockShiftSource(ctx context.Context, tx *postgres.Tx, orgID, templateID uuid.UUID) (db.LockShiftSourceRow, error) {
	source, err := tx.LockShiftSource(ctx, orgID, templateID)
	if err == nil && source.ShiftTemplate.Archived {
		err = errInvalidTemplate
	}
	return source, err
}
