package chat

import (
	"context"
	"math"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/page"
)

const maxChangeCount = 200

// sequenceRange is inclusive. Sequences start at 1 and have no gaps, so a page is such a range.
type sequenceRange struct{ first, last int }

// ListMessages is for the thread's members. The range ends at the last message that existed
// when membership was read, so a member never gets a message sent after their removal.
func (s *Service) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	caller, queries := organisation.GetCaller(ctx), s.database.Queries
	thread, err := queries.GetJoinedThreadCounters(ctx, caller.OrgID, request.ID, caller.MemberID)
	if err != nil {
		return nil, err
	}
	sequences, err := selectRange(ctx, queries, caller.OrgID, request, thread.LastSequence)
	if err != nil {
		return nil, err
	}
	rows, err := queries.ListMessages(ctx, db.ListMessagesParams{
		OrgID: caller.OrgID, ThreadID: request.ID, FirstSequence: sequences.first, LastSequence: sequences.last,
	})
	if err != nil {
		return nil, err
	}
	result := api.MessagePage{HasNewer: sequences.last < thread.LastSequence, Version: thread.Version}
	if sequences.first > 1 {
		result.NextCursor = page.EncodeCursor(sequences.first, uuid.Nil)
	}
	result.Items, err = s.buildMessages(ctx, queries, caller, rows)
	return api.ListMessages200JSONResponse(result), err
}

// selectRange returns the page that request asks for, in a thread that ends at lastSequence.
func selectRange(ctx context.Context, queries *db.Queries, orgID uuid.UUID, request api.ListMessagesRequestObject, lastSequence int) (sequenceRange, error) {
	params := request.Params
	before, err := page.Parse(params.Cursor, params.Limit, math.MaxInt)
	if err != nil {
		return sequenceRange{}, err
	}
	last := max(before.Key, 1) - 1
	switch {
	case params.AroundID != nil:
		message, err := queries.GetMessage(ctx, orgID, *params.AroundID)
		if err != nil {
			return sequenceRange{}, err
		}
		if message.ThreadID != request.ID {
			return sequenceRange{}, apperror.ErrNotFound
		}
		last = message.Sequence + before.Limit()/2
	case params.AfterSequence != nil:
		after := min(*params.AfterSequence, lastSequence)
		return sequenceRange{first: after + 1, last: min(after+before.Limit(), lastSequence)}, nil
	}
	last = min(last, lastSequence)
	return sequenceRange{first: last - before.Limit() + 1, last: last}, nil
}

// ListMessageChanges is for the thread's members. It checks membership after it has read the rows,
// so a member never gets a message sent after their removal.
func (s *Service) ListMessageChanges(ctx context.Context, request api.ListMessageChangesRequestObject) (api.ListMessageChangesResponseObject, error) {
	caller, queries := organisation.GetCaller(ctx), s.database.Queries
	rows, err := queries.ListMessageChanges(ctx, db.ListMessageChangesParams{
		OrgID: caller.OrgID, ThreadID: request.ID, AfterVersion: request.Params.AfterVersion, RowLimit: maxChangeCount + 1,
	})
	if err != nil {
		return nil, err
	}
	if err := requireThreadMember(ctx, queries, caller, request.ID); err != nil {
		return nil, err
	}
	messages, err := s.buildMessages(ctx, queries, caller, rows[:min(len(rows), maxChangeCount)])
	return api.ListMessageChanges200JSONResponse{Items: messages, HasMore: len(rows) > maxChangeCount}, err
}
