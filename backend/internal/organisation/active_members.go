package organisation

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/idlist"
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
	if len(activeMembers) < len(idlist.Deduplicate(memberIDs)) {
		return apperror.NewInvalidField(fieldPath, "Choose from the active members of your organisation.")
	}
	return nil
}
