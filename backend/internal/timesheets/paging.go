package timesheets

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/platform/page"
)

// itemKey is the sort key of a derived item. Suffix orders the items of one member.
type itemKey struct {
	MemberName string `json:"member_name"`
	Suffix     string `json:"suffix"`
}

// collectPage reads batches of members from the cursor's on, until their items fill a page.
// loadItems returns items in the order of its members and then of Suffix. getKey also returns the item's member id.
func collectPage[Item any](
	ctx context.Context, source period, cursor *string, limit *int,
	loadItems func(context.Context, []member) ([]Item, error), getKey func(Item) (itemKey, uuid.UUID),
) ([]Item, *string, error) {
	after, err := page.Parse(cursor, limit, itemKey{})
	if err != nil {
		return nil, nil, err
	}
	isOnEarlierPage := func(item Item) bool {
		key, memberID := getKey(item)
		return memberID == after.ID && key.Suffix <= after.Key.Suffix
	}
	items, filter := []Item{}, memberFilter{firstName: after.Key.MemberName, firstID: after.ID}
	for len(items) < after.RowLimit() {
		members, err := source.listMembers(ctx, filter, source.getBatchSize())
		if err != nil {
			return nil, nil, err
		}
		if len(members) == 0 {
			break
		}
		batchItems, err := loadItems(ctx, members)
		if err != nil {
			return nil, nil, err
		}
		items = append(items, slices.DeleteFunc(batchItems, isOnEarlierPage)...)
		last := members[len(members)-1]
		filter = memberFilter{firstName: last.Name, firstID: last.ID, skipsFirst: true}
	}
	items, nextCursor := page.Cut(items, after, getKey)
	return items, nextCursor, nil
}
