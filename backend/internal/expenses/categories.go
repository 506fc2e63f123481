package expenses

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

var (
	presetCategoryNames = []string{"Meals", "Transport", "Lodging", "Mileage", "Supplies", "Other"}

	errCategoryNameTaken = apperror.NewInvalidField("name", "There is already a category with this name.")
	errLastCategory      = apperror.NewConflict("last_category", "Claims need at least one category. Add another first.")
)

// CreatePresetCategories gives a new organisation its categories, none of which requires a receipt.
func CreatePresetCategories(ctx context.Context, tx *postgres.Tx, caller organisation.Caller) error {
	for _, name := range presetCategoryNames {
		params := db.CreateExpenseCategoryParams{OrgID: caller.OrgID, ID: uuid.New(), Name: name, CreatedBy: caller.MemberID}
		if _, err := tx.CreateExpenseCategory(ctx, params); err != nil {
			return err
		}
	}
	return nil
}

// ListExpenseCategories is open to every member.
func (s *Service) ListExpenseCategories(ctx context.Context, request api.ListExpenseCategoriesRequestObject) (api.ListExpenseCategoriesResponseObject, error) {
	after, err := page.Parse(request.Params.Cursor, request.Params.Limit, "")
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListExpenseCategories(ctx, db.ListExpenseCategoriesParams{
		OrgID: organisation.GetCaller(ctx).OrgID, AfterName: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.ExpenseCategory) (string, uuid.UUID) { return row.Name, row.ID })
	return api.ListExpenseCategories200JSONResponse{Items: page.Map(rows, toCategory), NextCursor: nextCursor}, nil
}

// CreateExpenseCategory is for finance and admins.
func (s *Service) CreateExpenseCategory(ctx context.Context, request api.CreateExpenseCategoryRequestObject) (api.CreateExpenseCategoryResponseObject, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionFinance)
	if err != nil {
		return nil, err
	}
	input := request.Body
	row, err := s.database.CreateExpenseCategory(ctx, db.CreateExpenseCategoryParams{
		OrgID: caller.OrgID, ID: optional.GetID(input.ID), CreatedBy: caller.MemberID,
		Name: strings.TrimSpace(input.Name), RequiresReceipt: optional.Get(input.RequiresReceipt, false),
	})
	return api.CreateExpenseCategory201JSONResponse(toCategory(row)), postgres.ReplaceNoRows(replaceNameViolation(err), apperror.ErrIDConflict)
}

// UpdateExpenseCategory is for finance and admins. Stored lines keep the name that they were claimed under.
func (s *Service) UpdateExpenseCategory(ctx context.Context, request api.UpdateExpenseCategoryRequestObject) (api.UpdateExpenseCategoryResponseObject, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionFinance)
	if err != nil {
		return nil, err
	}
	row, err := s.database.UpdateExpenseCategory(ctx, db.UpdateExpenseCategoryParams{
		OrgID: caller.OrgID, ID: request.ID, Name: strings.TrimSpace(request.Body.Name), RequiresReceipt: request.Body.RequiresReceipt,
	})
	return api.UpdateExpenseCategory200JSONResponse(toCategory(row)), replaceNameViolation(err)
}

// ArchiveExpenseCategory is for finance and admins.
func (s *Service) ArchiveExpenseCategory(ctx context.Context, request api.ArchiveExpenseCategoryRequestObject) (api.ArchiveExpenseCategoryResponseObject, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionFinance)
	if err != nil {
		return nil, err
	}
	err = s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		// The lock stops concurrent calls from archiving the last two categories.
		if _, err := tx.LockOrganisation(ctx, caller.OrgID); err != nil {
			return err
		}
		if _, err := tx.ArchiveExpenseCategory(ctx, caller.OrgID, request.ID); err != nil {
			return err
		}
		remaining, err := tx.ListActiveExpenseCategories(ctx, caller.OrgID)
		if err == nil && len(remaining) == 0 {
			return errLastCategory
		}
		return err
	})
	return api.ArchiveExpenseCategory204Response{}, err
}

func replaceNameViolation(err error) error {
	if postgres.IsViolation(err, "expense_categories_name_key") {
		return errCategoryNameTaken
	}
	return err
}

func toCategory(row db.ExpenseCategory) api.ExpenseCategory {
	return api.ExpenseCategory{ID: row.ID, Name: row.Name, RequiresReceipt: row.RequiresReceipt}
}
