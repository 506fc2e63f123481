package hr

import (
	"context"
	"fmt"
	"slices"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

// AuditMemberChange records each change of a member's role, permissions, manager, field flag and active flag.
func (s *Service) AuditMemberChange(ctx context.Context, tx *postgres.Tx, change organisation.MemberChange) error {
	for _, summary := range describeMemberChange(change) {
		err := audit.Record(ctx, tx.Queries, audit.Entry{
			OrgID: change.After.OrgID, ActorID: change.ActorID, At: s.now(), Category: api.AuditCategoryAccess, Summary: summary,
		})
		if err != nil {
			return err
		}
	}
	return nil
}

var permissionNames = map[api.Permission]string{api.PermissionHr: "HR", api.PermissionFinance: "finance"}

func describeMemberChange(change organisation.MemberChange) []string {
	before, after, name := change.Before, change.After, audit.MentionMember(change.After.ID)
	var summaries []string
	addIf := func(applies bool, format string, args ...any) {
		if applies {
			summaries = append(summaries, fmt.Sprintf(format, args...))
		}
	}
	addIf(before.Role != after.Role, "Changed the role of %s from %s to %s", name, before.Role, after.Role)
	for _, permission := range after.Permissions {
		addIf(!slices.Contains(before.Permissions, permission), "Gave %s %s access", name, permissionNames[permission])
	}
	for _, permission := range before.Permissions {
		addIf(!slices.Contains(after.Permissions, permission), "Removed %s access from %s", permissionNames[permission], name)
	}
	addIf(!before.IsField && after.IsField, "Added %s to field staff", name)
	addIf(before.IsField && !after.IsField, "Removed %s from field staff", name)
	addIf(!before.Active && after.Active, "Reactivated %s", name)
	addIf(change.IsDeactivation() && !change.IsOffboarding, "Deactivated %s", name)
	addIf(before.ManagerID != nil && after.ManagerID == nil, "Removed the manager of %s", name)
	if after.ManagerID != nil && !optional.IsEqual(before.ManagerID, after.ManagerID) {
		summaries = append(summaries, fmt.Sprintf("Made %s the manager of %s", audit.MentionMember(*after.ManagerID), name))
	}
	addIf(change.IsOffboarding, "Offboarded %s and handed over to %s", name, audit.MentionMember(change.SuccessorID))
	return summaries
}
