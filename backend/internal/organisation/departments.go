package organisation

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

var (
	errUnknownDepartment   = apperror.NewInvalidField("department_id", "Choose one of your departments.")
	errDuplicateDepartment = apperror.NewInvalidField("name", "There is already a department with this name.")
)

// ListDepartments is open to every member.
func (s *Service) ListDepartments(ctx context.Context, request api.ListDepartmentsRequestObject) (api.ListDepartmentsResponseObject, error) {
	after, err := page.Parse(request.Params.Cursor, request.Params.Limit, "")
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListDepartments(ctx, db.ListDepartmentsParams{
		OrgID: GetCaller(ctx).OrgID, AfterName: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.ListDepartmentsRow) (string, uuid.UUID) { return row.Name, row.ID })
	return api.ListDepartments200JSONResponse{Items: page.Map(rows, toDepartment), NextCursor: nextCursor}, nil
}

// CreateDepartment is for hr and admins.
func (s *Service) CreateDepartment(ctx context.Context, request api.CreateDepartmentRequestObject) (api.CreateDepartmentResponseObject, error) {
	id := optional.GetID(request.Body.ID)
	department, err := s.saveDepartment(ctx, id, func(tx *postgres.Tx, caller Caller) error {
		_, err := tx.CreateDepartment(ctx, db.CreateDepartmentParams{
			OrgID: caller.OrgID, ID: id, Name: strings.TrimSpace(request.Body.Name), CreatedBy: caller.MemberID,
		})
		return postgres.ReplaceNoRows(err, apperror.ErrIDConflict)
	})
	return api.CreateDepartment201JSONResponse(department), err
}

// UpdateDepartment is for hr and admins.
func (s *Service) UpdateDepartment(ctx context.Context, request api.UpdateDepartmentRequestObject) (api.UpdateDepartmentResponseObject, error) {
	department, err := s.saveDepartment(ctx, request.ID, func(tx *postgres.Tx, caller Caller) error {
		if err := tx.RenameDepartment(ctx, caller.OrgID, request.ID, strings.TrimSpace(request.Body.Name)); err != nil {
			return err
		}
		return tx.RefreshDepartmentSearch(ctx, caller.OrgID, &request.ID)
	})
	return api.UpdateDepartment200JSONResponse(department), err
}

// ArchiveDepartment is for hr and admins.
func (s *Service) ArchiveDepartment(ctx context.Context, request api.ArchiveDepartmentRequestObject) (api.ArchiveDepartmentResponseObject, error) {
	return api.ArchiveDepartment204Response{}, s.changeDepartments(ctx, func(tx *postgres.Tx, caller Caller) error {
		if _, err := tx.ArchiveDepartment(ctx, caller.OrgID, request.ID); err != nil {
			return err
		}
		return tx.ClearMemberDepartments(ctx, caller.OrgID, &request.ID)
	})
}

func (s *Service) saveDepartment(ctx context.Context, id uuid.UUID, write func(*postgres.Tx, Caller) error) (api.Department, error) {
	err := s.changeDepartments(ctx, write)
	if postgres.IsViolation(err, "departments_name_key") {
		err = errDuplicateDepartment
	}
	if err != nil {
		return api.Department{}, err
	}
	row, err := s.database.GetCurrentDepartment(ctx, GetCaller(ctx).OrgID, id)
	return toDepartment(db.ListDepartmentsRow(row)), err
}

// changeDepartments runs write for hr or an admin, under the lock that member updates and imports hold.
func (s *Service) changeDepartments(ctx context.Context, write func(*postgres.Tx, Caller) error) error {
	caller, err := RequirePermission(ctx, api.PermissionHr)
	if err != nil {
		return err
	}
	return s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		if _, err := tx.LockOrganisation(ctx, caller.OrgID); err != nil {
			return err
		}
		return write(tx, caller)
	})
}

func toDepartment(row db.ListDepartmentsRow) api.Department {
	return api.Department{ID: row.ID, Name: row.Name, MemberCount: row.MemberCount}
}
