package expenses

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/bojanz/currency"
	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/workflow"
)

const maxLineAmountMinor = 10_000_000

// claimRules is what an organisation requires of the lines of a claim.
type claimRules struct {
	categories   []db.ExpenseCategory
	currencyCode string
	mileage      mileageRules
	// latestDate is tomorrow, because a member may be in a timezone ahead of the organisation's.
	latestDate time.Time
}

// checkItems adds each problem to fieldErrors, and returns the lines as they are stored.
func (r claimRules) checkItems(inputs []api.ExpenseItemInput, fieldErrors map[string]string) []api.ExpenseItem {
	if len(inputs) == 0 {
		fieldErrors["items"] = "Add at least one expense."
	}
	items := make([]api.ExpenseItem, len(inputs))
	for index, input := range inputs {
		items[index] = r.checkItem(input, func(field, message string) { fieldErrors[formatItemPath(index, field)] = message })
	}
	return items
}

func (r claimRules) checkItem(input api.ExpenseItemInput, addError func(field, message string)) api.ExpenseItem {
	item := api.ExpenseItem{
		Category: strings.TrimSpace(input.Category), AmountMinor: input.AmountMinor, Date: input.Date,
		Note: new(optional.Trim(input.Note)), ReceiptFileID: input.ReceiptFileID,
	}
	if input.Mileage != nil {
		r.mileage.applyToItem(&item, *input.Mileage, addError)
	}
	categoryIndex := slices.IndexFunc(r.categories, func(category db.ExpenseCategory) bool { return strings.EqualFold(category.Name, item.Category) })
	if categoryIndex < 0 {
		addError("category", "Choose a category.")
	} else {
		item.Category = r.categories[categoryIndex].Name
		if r.categories[categoryIndex].RequiresReceipt && item.ReceiptFileID == nil && item.Mileage == nil {
			addError("receipt_file_id", "Add a receipt for this category.")
		}
	}
	if item.AmountMinor <= 0 && item.Mileage == nil {
		addError("amount_minor", "Enter an amount above zero.")
	}
	if item.AmountMinor > maxLineAmountMinor {
		limit, _ := currency.NewAmountFromInt64(maxLineAmountMinor, r.currencyCode) // An organisation's currency is valid.
		addError("amount_minor", fmt.Sprintf("One expense can be at most %s.", limit))
	}
	if !calendar.IsSupportedDate(item.Date.Time) {
		addError("date", "Enter a valid date.")
	} else if item.Date.After(r.latestDate) {
		addError("date", "That date is in the future.")
	}
	if utf8.RuneCountInString(*item.Note) > workflow.MaxNoteLength {
		addError("note", fmt.Sprintf("Use at most %d characters.", workflow.MaxNoteLength))
	}
	return item
}

func formatItemPath(index int, field string) string {
	return fmt.Sprintf("items.%d.%s", index, field)
}

// sumItems leaves out the invalid amounts that a draft or a preview may hold, so it cannot overflow.
func sumItems(items []api.ExpenseItem) int {
	totalMinor := 0
	for _, item := range items {
		if item.AmountMinor > 0 && item.AmountMinor <= maxLineAmountMinor {
			totalMinor += item.AmountMinor
		}
	}
	return totalMinor
}

// replaceItems makes items the lines of claim.
func replaceItems(ctx context.Context, tx *postgres.Tx, claim workflow.Request, items []api.ExpenseItem) error {
	if err := tx.DeleteExpenseItems(ctx, claim.OrgID, claim.ID); err != nil {
		return err
	}
	params := db.CreateExpenseItemsParams{OrgID: claim.OrgID, RequestID: claim.ID, MemberID: claim.MemberID}
	for _, item := range items {
		params.Categories = append(params.Categories, item.Category)
		params.AmountsMinor = append(params.AmountsMinor, item.AmountMinor)
		params.Dates = append(params.Dates, item.Date.Time)
		params.Notes = append(params.Notes, optional.Get(item.Note, ""))
		params.ReceiptFileIds = append(params.ReceiptFileIds, optional.Get(item.ReceiptFileID, uuid.Nil))
	}
	return tx.CreateExpenseItems(ctx, params)
}

// findDuplicateIndexes returns the indexes of the items that repeat a line of another of the member's claims.
func findDuplicateIndexes(ctx context.Context, queries *db.Queries, orgID, memberID, requestID uuid.UUID, items []api.ExpenseItem) ([]int, error) {
	claimed, err := queries.ListClaimedItems(ctx, db.ListClaimedItemsParams{
		OrgID: orgID, MemberID: memberID, RequestID: requestID,
		Dates: page.Map(items, func(item api.ExpenseItem) time.Time { return item.Date.Time }),
	})
	indexes := []int{}
	for index, item := range items {
		isRepeated := slices.ContainsFunc(claimed, func(other db.ListClaimedItemsRow) bool {
			return other.Date.Equal(item.Date.Time) && other.Category == item.Category && other.AmountMinor == item.AmountMinor
		})
		if isRepeated {
			indexes = append(indexes, index)
		}
	}
	return indexes, err
}

func toItem(row db.ExpenseItem) api.ExpenseItem {
	return api.ExpenseItem{
		Category: row.Category, AmountMinor: row.AmountMinor, Date: api.Date{Time: row.Date}, Note: row.Note, ReceiptFileID: row.ReceiptFileID,
	}
}
