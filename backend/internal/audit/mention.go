package audit

import (
	"cmp"
	"context"
	"regexp"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
)

var mentionPattern = regexp.MustCompile(`\{member:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\}`)

// MentionMember returns the text that stands for a member in a summary. It becomes their current name when the
// log is read, so deleting an account removes the name without editing any entry.
func MentionMember(memberID uuid.UUID) string {
	return "{member:" + memberID.String() + "}"
}

// resolveMentions replaces the mentions in the summaries of entries.
func resolveMentions(ctx context.Context, queries *db.Queries, orgID uuid.UUID, entries []api.AuditEntry) error {
	var memberIDs []uuid.UUID
	for _, entry := range entries {
		for _, match := range mentionPattern.FindAllStringSubmatch(entry.Summary, -1) {
			memberIDs = append(memberIDs, uuid.MustParse(match[1]))
		}
	}
	members, err := queries.ListMembersByID(ctx, orgID, memberIDs)
	if err != nil {
		return err
	}
	namesByMention := make(map[string]string, len(members))
	for _, member := range members {
		namesByMention[MentionMember(member.ID)] = member.Name
	}
	for index, entry := range entries {
		entries[index].Summary = mentionPattern.ReplaceAllStringFunc(entry.Summary, func(mention string) string {
			return cmp.Or(namesByMention[mention], mention)
		})
	}
	return nil
}
