package leave

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

const (
	unknownTypeMessage = "That leave type isn’t available. Choose another."
	halfDaysMessage    = "Enter whole or half days, such as 20 or 12.5."
)

var (
	errDuplicateTypeName = apperror.NewInvalidField("name", "There is already a leave type with that name.")
	errDefaultRequired   = apperror.NewInvalidField("is_default", "Make another leave type the default instead.")
	errArchiveDefault    = apperror.NewConflict("default_leave_type", "Make another leave type the default before you archive this one.")
)

// ListLeaveTypes is open to every member.
func (s *Service) ListLeaveTypes(ctx context.Context, request api.ListLeaveTypesRequestObject) (api.ListLeaveTypesResponseObject, error) {
	after, err := page.Parse(request.Params.Cursor, request.Params.Limit, "")
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListLeaveTypes(ctx, db.ListLeaveTypesParams{
		OrgID: organisation.GetCaller(ctx).OrgID, AfterName: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.LeaveType) (string, uuid.UUID) { return row.Name, row.ID })
	return api.ListLeaveTypes200JSONResponse{Items: page.Map(rows, toLeaveType), NextCursor: nextCursor}, nil
}

// CreateLeaveType is for hr and admins.
func (s *Service) CreateLeaveType(ctx context.Context, request api.CreateLeaveTypeRequestObject) (api.CreateLeaveTypeResponseObject, error) {
	input, id := *request.Body, optional.GetID(request.Body.ID)
	row, err := s.changeType(ctx, func(tx *postgres.Tx, caller organisation.Caller) (db.LeaveType, error) {
		stored, err := tx.GetLeaveType(ctx, caller.OrgID, id)
		if err == nil && stored.CreatedBy != caller.MemberID {
			return db.LeaveType{}, apperror.ErrIDConflict
		}
		if !postgres.IsNoRows(err) {
			return stored, err
		}
		if err := prepareType(ctx, tx, caller.OrgID, input); err != nil {
			return db.LeaveType{}, err
		}
		created, err := tx.InsertLeaveType(ctx, db.InsertLeaveTypeParams{
			OrgID: caller.OrgID, ID: id, Name: strings.TrimSpace(input.Name), IsDefault: optional.Get(input.IsDefault, false),
			AllowanceDays: input.AllowanceDays, CarryOverCapDays: optional.Get(input.CarryOverCapDays, 0),
			CreatedBy: caller.MemberID, CreatedAt: s.now(),
		})
		if err != nil {
			return created, err
		}
		return created, s.auditType(ctx, tx, caller, "Added", created)
	})
	return api.CreateLeaveType201JSONResponse(toLeaveType(row)), err
}

// UpdateLeaveType is for hr and admins.
func (s *Service) UpdateLeaveType(ctx context.Context, request api.UpdateLeaveTypeRequestObject) (api.UpdateLeaveTypeResponseObject, error) {
	input := *request.Body
	row, err := s.changeType(ctx, func(tx *postgres.Tx, caller organisation.Caller) (db.LeaveType, error) {
		stored, err := tx.GetLeaveType(ctx, caller.OrgID, request.ID)
		if err != nil {
			return db.LeaveType{}, err
		}
		isDefault := optional.Get(input.IsDefault, stored.IsDefault)
		if stored.IsDefault && !isDefault {
			return db.LeaveType{}, errDefaultRequired
		}
		if err := prepareType(ctx, tx, caller.OrgID, input); err != nil {
			return db.LeaveType{}, err
		}
		updated, err := tx.UpdateLeaveType(ctx, db.UpdateLeaveTypeParams{
			OrgID: caller.OrgID, ID: request.ID, Name: strings.TrimSpace(input.Name), IsDefault: isDefault,
			AllowanceDays: input.AllowanceDays, CarryOverCapDays: optional.Get(input.CarryOverCapDays, stored.CarryOverCapDays),
			PreviousYear: s.getCurrentYear(caller) - 1,
		})
		if err != nil {
			return updated, err
		}
		return updated, s.auditTypeUpdate(ctx, tx, caller, stored, updated)
	})
	return api.UpdateLeaveType200JSONResponse(toLeaveType(row)), err
}

// ArchiveLeaveType is for hr and admins.
func (s *Service) ArchiveLeaveType(ctx context.Context, request api.ArchiveLeaveTypeRequestObject) (api.ArchiveLeaveTypeResponseObject, error) {
	_, err := s.changeType(ctx, func(tx *postgres.Tx, caller organisation.Caller) (db.LeaveType, error) {
		stored, err := tx.GetLeaveType(ctx, caller.OrgID, request.ID)
		if err != nil {
			return db.LeaveType{}, err
		}
		if stored.IsDefault {
			return db.LeaveType{}, errArchiveDefault
		}
		if err := tx.ArchiveLeaveType(ctx, caller.OrgID, request.ID); err != nil || stored.Archived {
			return stored, err
		}
		return stored, s.auditType(ctx, tx, caller, "Archived", stored)
	})
	return api.ArchiveLeaveType204Response{}, err
}

// changeType runs change for hr and admins. The lock on the organisation keeps exactly one default type.
func (s *Service) changeType(ctx context.Context, change func(*postgres.Tx, organisation.Caller) (db.LeaveType, error)) (db.LeaveType, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionHr)
	if err != nil {
		return db.LeaveType{}, err
	}
	row, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (db.LeaveType, error) {
		if _, err := tx.LockOrganisation(ctx, caller.OrgID); err != nil {
			return db.LeaveType{}, err
		}
		return change(tx, caller)
	})
	if postgres.IsViolation(err, "leave_types_name_key") {
		return db.LeaveType{}, errDuplicateTypeName
	}
	return row, err
}

// prepareType validates input, and clears the previous default when input replaces it.
func prepareType(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, input api.LeaveTypeInput) error {
	switch {
	case !isHalfDayMultiple(optional.Get(input.AllowanceDays, 0)):
		return apperror.NewInvalidField("allowance_days", halfDaysMessage)
	case !isHalfDayMultiple(optional.Get(input.CarryOverCapDays, 0)):
		return apperror.NewInvalidField("carry_over_cap_days", halfDaysMessage)
	case optional.Get(input.IsDefault, false):
		return tx.ClearDefaultLeaveType(ctx, orgID)
	default:
		return nil
	}
}

func toLeaveType(row db.LeaveType) api.LeaveType {
	return api.LeaveType{
		ID: row.ID, Name: row.Name, AllowanceDays: row.AllowanceDays, CarryOverCapDays: row.CarryOverCapDays, IsDefault: row.IsDefault,
	}
}
