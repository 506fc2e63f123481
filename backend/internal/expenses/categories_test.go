package expenses_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/page"
)

func listCategories(client *apitest.Client) []api.ExpenseCategory {
	return apitest.Decode[api.ExpenseCategoryPage](client.Get("/expense-categories")).Items
}

func TestNewOrganisationHasPresetCategories(t *testing.T) {
	names := page.Map(listCategories(apitest.New(t).Register()), func(category api.ExpenseCategory) string { return category.Name })
	require.Equal(t, []string{"Lodging", "Meals", "Mileage", "Other", "Supplies", "Transport"}, names)
}

func TestCategoryNameIsUniqueWithoutRegardToCase(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.Post("/expense-categories", JSON{"name": " meals "}).RequireFieldError("name")
	admin.Put("/expense-categories/"+listCategories(admin)[0].ID.String(), JSON{"name": "MEALS"}).RequireFieldError("name")
}

func TestCategoryCanRequireReceipt(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.Post("/expense-categories", JSON{"name": "Fuel", "requires_receipt": true}).RequireSuccess()
	postClaim(admin, buildItem(100, JSON{"category": "Fuel"})).RequireFieldError("items.0.receipt_file_id")
	submitClaim(admin, buildItem(100, JSON{"category": "Fuel", "receipt_file_id": admin.UploadDocument().ID}))
}

func TestLastCategoryCannotBeArchived(t *testing.T) {
	admin := apitest.New(t).Register()
	categories := listCategories(admin)
	for _, category := range categories[1:] {
		admin.Delete("/expense-categories/" + category.ID.String()).RequireSuccess()
	}
	admin.Delete("/expense-categories/"+categories[0].ID.String()).RequireError(http.StatusConflict, "last_category")
}
