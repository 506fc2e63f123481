// Package page implements keyset pagination. A list is ordered by a sort key of type K and then by id.
package page

import (
	"encoding/base64"
	"encoding/json"
	"net/http"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
)

const defaultLimit = 50

// MaxTime is the start key of a list that is ordered newest first.
var MaxTime = time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)

var errInvalidCursor = apperror.New(http.StatusBadRequest, "invalid_cursor", "This list has changed. Refresh it.")

// Request selects the rows that follow (Key, ID) in the list's order.
type Request[K any] struct {
	Key   K         `json:"key"`
	ID    uuid.UUID `json:"id"`
	limit int
}

// Parse reads the cursor and limit parameters. startKey precedes every row in the list's order.
func Parse[K any](cursor *string, limit *int, startKey K) (Request[K], error) {
	request := Request[K]{Key: startKey, limit: optional.Get(limit, defaultLimit)}
	if optional.Get(cursor, "") == "" {
		return request, nil
	}
	decoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(decoded, &request) != nil {
		return request, errInvalidCursor
	}
	return request, nil
}

// Limit is the size of the page.
func (r Request[K]) Limit() int {
	return r.limit
}

// RowLimit is the LIMIT of the query. The one extra row shows whether another page follows.
func (r Request[K]) RowLimit() int {
	return r.limit + 1
}

// Cut returns the rows of this page and the cursor of the next one, which is nil on the last page.
func Cut[Row, K any](rows []Row, request Request[K], getKey func(Row) (K, uuid.UUID)) ([]Row, *string) {
	if len(rows) <= request.limit {
		return rows, nil
	}
	rows = rows[:request.limit]
	return rows, EncodeCursor(getKey(rows[len(rows)-1]))
}

// EncodeCursor returns the cursor of the rows that follow (key, id).
func EncodeCursor[K any](key K, id uuid.UUID) *string {
	encoded, _ := json.Marshal(Request[K]{Key: key, ID: id}) // Stored strings, numbers and times always marshal.
	return new(base64.RawURLEncoding.EncodeToString(encoded))
}

// Map converts rows to response items. The result is never nil, so it is encoded as [].
func Map[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = convert(row)
	}
	return items
}
