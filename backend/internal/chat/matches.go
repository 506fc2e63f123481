package chat

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/page"
)

// SearchMessages returns the latest messages of caller's threads that contain term.
func (s *Service) SearchMessages(ctx context.Context, queries *db.Queries, caller organisation.Caller, term string, limit int) ([]api.MessageMatch, error) {
	messageIDs, err := queries.SearchMessageIDs(ctx, db.SearchMessageIDsParams{OrgID: caller.OrgID, MemberID: caller.MemberID, Search: term, RowLimit: limit})
	if err != nil || len(messageIDs) == 0 {
		return []api.MessageMatch{}, err
	}
	rows, err := queries.ListMessagesByID(ctx, caller.OrgID, messageIDs)
	if err != nil {
		return nil, err
	}
	return s.buildMatches(ctx, queries, caller, rows)
}

// ListUnreadMentions returns the latest unread messages that mention caller.
func (s *Service) ListUnreadMentions(ctx context.Context, queries *db.Queries, caller organisation.Caller, limit int) ([]api.MessageMatch, error) {
	rows, err := queries.ListUnreadMentions(ctx, caller.OrgID, caller.MemberID, limit)
	if err != nil {
		return nil, err
	}
	return s.buildMatches(ctx, queries, caller, rows)
}

func (s *Service) buildMatches(ctx context.Context, queries *db.Queries, caller organisation.Caller, rows []db.MessageDetail) ([]api.MessageMatch, error) {
	if len(rows) == 0 {
		return []api.MessageMatch{}, nil
	}
	messages, err := s.buildMessages(ctx, queries, caller, rows)
	if err != nil {
		return nil, err
	}
	threadIDs := page.Map(rows, func(row db.MessageDetail) uuid.UUID { return row.ThreadID })
	threads, err := queries.ListThreadNames(ctx, caller.OrgID, caller.MemberID, threadIDs)
	namesByID := make(map[uuid.UUID]string, len(threads))
	for _, thread := range threads {
		namesByID[thread.ID] = thread.Name
	}
	return page.Map(messages, func(message api.Message) api.MessageMatch {
		return api.MessageMatch{Message: message, ThreadName: namesByID[message.ThreadID]}
	}), err
}
