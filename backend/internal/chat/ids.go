package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/apperror"
)

// RequireActiveMembers returns a 422 for fieldPath unless each of memberIDs is an active member of the organisation.
func RequireActiveMembers(ctx context.Context, queries *db.Queries, orgID uuid.UUID, fieldPath string, memberIDs ...uuid.UUID) error {
	if len(memberIDs) == 0 {
		return nil
	}
	members, err := queries.ListMembersByID(ctx, orgID, memberIDs)
	if err != nil {
		return err
	}
	activeMembers := slices.DeleteFunc(members, func(member db.ListMembersByIDRow) bool { return !member.Active })
	if len(activeMembers) < len(SubtractIDs(memberIDs)) {
		return apperror.NewInvalidField(fieldPath, "Choose from the active members of your organisation.")
	}
	return nil
}

// SubtractIDs returns the distinct ids that are not among excludedIDs, in their order. The result is never nil.
func SubtractIDs(ids []uuid.UUID, excludedIDs ...uuid.UUID) []uuid.UUID {
	result := make([]uuid.UUID, 0, len(ids))
	for _, id := range ids {
		if !slices.Contains(excludedIDs, id) && !slices.Contains(result, id) {
			result = append(result, id)
		}
	}
	return result
}

// CollectIDs returns the values of an optional id column of rows.
func CollectIDs[Row any](rows []Row, getID func(Row) *uuid.UUID) []uuid.UUID {
	var ids []uuid.UUID
	for _, row := range rows {
		if id := getID(row); id != nil {
			ids = append(ids, *id)
		}
	}
	return ids
}
