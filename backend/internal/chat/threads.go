package chat

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/idlist"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

var errNoRecipient = apperror.NewInvalidField("member_ids", "Choose at least one colleague.")

// ListThreads is open to every member, and lists their own threads.
func (s *Service) ListThreads(ctx context.Context, request api.ListThreadsRequestObject) (api.ListThreadsResponseObject, error) {
	caller, params := organisation.GetCaller(ctx), request.Params
	after, err := page.Parse(params.Cursor, params.Limit, page.MaxTime)
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListThreads(ctx, db.ListThreadsParams{
		OrgID: caller.OrgID, MemberID: caller.MemberID, Search: optional.Trim(params.Q),
		AfterAt: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.ThreadSummary) (time.Time, uuid.UUID) { return row.UpdatedAt, row.ID })
	threads, err := s.buildThreads(ctx, s.database.Queries, caller, rows)
	return api.ListThreads200JSONResponse{Items: threads, NextCursor: nextCursor}, err
}

// GetThread is for the thread's members.
func (s *Service) GetThread(ctx context.Context, request api.GetThreadRequestObject) (api.GetThreadResponseObject, error) {
	thread, err := s.loadThread(ctx, s.database.Queries, organisation.GetCaller(ctx), request.ID)
	return api.GetThread200JSONResponse(thread), err
}

// CreateThread is open to every member.
func (s *Service) CreateThread(ctx context.Context, request api.CreateThreadRequestObject) (api.CreateThreadResponseObject, error) {
	caller, input := organisation.GetCaller(ctx), request.Body
	otherIDs := idlist.Subtract(input.MemberIds, caller.MemberID)
	params := db.CreateThreadParams{OrgID: caller.OrgID, ID: optional.GetID(input.ID), CreatedBy: caller.MemberID, UpdatedAt: s.now()}
	switch {
	case input.Title != nil:
		params.Title = new(strings.TrimSpace(*input.Title))
	case len(otherIDs) == 0:
		return nil, errNoRecipient
	case len(otherIDs) == 1:
		params.DirectKey = new(buildDirectKey(caller.MemberID, otherIDs[0]))
	}
	thread, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Thread, error) {
		threadID, err := s.storeThread(ctx, tx, params, otherIDs)
		if err != nil {
			return api.Thread{}, err
		}
		return s.loadThread(ctx, tx.Queries, caller, threadID)
	})
	return api.CreateThread201JSONResponse(thread), err
}

// CreateGroup creates a group of caller and memberIDs, and returns its id.
func (s *Service) CreateGroup(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, title string, memberIDs []uuid.UUID) (uuid.UUID, error) {
	params := db.CreateThreadParams{OrgID: caller.OrgID, ID: uuid.New(), Title: &title, CreatedBy: caller.MemberID, UpdatedAt: s.now()}
	return s.storeThread(ctx, tx, params, idlist.Subtract(memberIDs, caller.MemberID))
}

// storeThread returns the id of the new thread, or of the stored one for a repeated id or pair.
func (s *Service) storeThread(ctx context.Context, tx *postgres.Tx, params db.CreateThreadParams, otherIDs []uuid.UUID) (uuid.UUID, error) {
	rowCount, err := tx.CreateThread(ctx, params)
	if err != nil {
		return uuid.Nil, err
	}
	if rowCount == 0 {
		threadID, err := tx.FindExistingThread(ctx, db.FindExistingThreadParams{
			OrgID: params.OrgID, ID: params.ID, DirectKey: params.DirectKey, CreatedBy: params.CreatedBy,
		})
		return threadID, postgres.ReplaceNoRows(err, apperror.ErrIDConflict)
	}
	emptyThread := lockedThread{Thread: db.Thread{OrgID: params.OrgID, ID: params.ID}}
	return params.ID, s.addMembers(ctx, tx, emptyThread, append(otherIDs, params.CreatedBy))
}

func buildDirectKey(firstID, secondID uuid.UUID) string {
	first, second := firstID.String(), secondID.String()
	return min(first, second) + ":" + max(first, second)
}

func (s *Service) loadThread(ctx context.Context, queries *db.Queries, caller organisation.Caller, threadID uuid.UUID) (api.Thread, error) {
	row, err := queries.GetThreadSummary(ctx, caller.OrgID, caller.MemberID, threadID)
	if err != nil {
		return api.Thread{}, err
	}
	threads, err := s.buildThreads(ctx, queries, caller, []db.ThreadSummary{row})
	if err != nil {
		return api.Thread{}, err
	}
	members, err := queries.ListThreadMembers(ctx, caller.OrgID, threadID)
	threads[0].Members = new(page.Map(members, func(member db.ListThreadMembersRow) api.ThreadMember {
		return api.ThreadMember{ID: member.ID, Name: member.Name, Active: member.Active, ReadSequence: member.ReadSequence}
	}))
	return threads[0], err
}

// buildThreads converts rows, and adds the last message and the project of each.
func (s *Service) buildThreads(ctx context.Context, queries *db.Queries, caller organisation.Caller, rows []db.ThreadSummary) ([]api.Thread, error) {
	threads := page.Map(rows, toThread)
	threadIDs := page.Map(rows, func(row db.ThreadSummary) uuid.UUID { return row.ID })
	messageRows, err := queries.ListLastMessages(ctx, threadIDs, page.Map(rows, func(row db.ThreadSummary) int { return row.LastSequence }), caller.OrgID)
	if err != nil {
		return nil, err
	}
	messages, err := s.buildMessages(ctx, queries, caller, messageRows)
	if err != nil {
		return nil, err
	}
	for _, message := range messages {
		threads[slices.Index(threadIDs, message.ThreadID)].LastMessage = &message
	}
	projectRows, err := queries.ListThreadProjects(ctx, caller.OrgID, threadIDs, caller.ScopeID())
	for _, project := range projectRows {
		threads[slices.Index(threadIDs, *project.ThreadID)].ProjectID = &project.ID
	}
	return threads, err
}

func toThread(row db.ThreadSummary) api.Thread {
	return api.Thread{
		ID: row.ID, Title: row.Title, Name: row.Name, IsDirect: row.DirectKey != nil, MemberIds: row.MemberIDs, OwnerID: row.OwnerID,
		IsMuted: row.IsMuted, UnreadCount: row.UnreadCount, HasUnreadMention: row.HasUnreadMention, Version: row.Version, UpdatedAt: row.UpdatedAt,
	}
}
