// Package idlist builds the lists of ids that queries take.
package idlist

import "github.com/google/uuid"

// Deduplicate returns the distinct ids, in their order. The result is never nil.
func Deduplicate(ids []uuid.UUID) []uuid.UUID {
	return Subtract(ids)
}

// Subtract is Deduplicate without excludedIDs.
func Subtract(ids []uuid.UUID, excludedIDs ...uuid.UUID) []uuid.UUID {
	isSkipped := map[uuid.UUID]bool{}
	for _, id := range excludedIDs {
		isSkipped[id] = true
	}
	result := make([]uuid.UUID, 0, len(ids))
	for _, id := range ids {
		if !isSkipped[id] {
			isSkipped[id] = true
			result = append(result, id)
		}
	}
	return result
}

// Collect returns the values of an optional id column of rows.
func Collect[Row any](rows []Row, getID func(Row) *uuid.UUID) []uuid.UUID {
	var ids []uuid.UUID
	for _, row := range rows {
		if id := getID(row); id != nil {
			ids = append(ids, *id)
		}
	}
	return ids
}
