package projects

import (
	"context"
	"math"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/chat"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/idlist"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

// ListTaskComments is for those who may open the task.
func (s *Service) ListTaskComments(ctx context.Context, request api.ListTaskCommentsRequestObject) (api.ListTaskCommentsResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	before, err := page.Parse(request.Params.Cursor, request.Params.Limit, math.MaxInt)
	if err != nil {
		return nil, err
	}
	if _, err := loadVisibleTask(ctx, s.database.Queries, caller, request.ID); err != nil {
		return nil, err
	}
	rows, err := s.database.ListTaskComments(ctx, db.ListTaskCommentsParams{
		OrgID: caller.OrgID, TaskID: request.ID, BeforeSequence: before.Key, RowLimit: before.RowLimit(),
	})
	rows, nextCursor := page.Cut(rows, before, func(row db.ListTaskCommentsRow) (int, uuid.UUID) { return int(row.Sequence), row.ID })
	items := page.Map(rows, func(row db.ListTaskCommentsRow) api.TaskComment {
		return api.TaskComment{ID: row.ID, Author: api.MemberRef{ID: row.AuthorID, Name: row.AuthorName}, Body: row.Body, At: row.At}
	})
	return api.ListTaskComments200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// CommentOnTask is for those who may open the task.
func (s *Service) CommentOnTask(ctx context.Context, request api.CommentOnTaskRequestObject) (api.CommentOnTaskResponseObject, error) {
	caller, commentID := organisation.GetCaller(ctx), optional.GetID(request.Body.ID)
	comment, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (db.TaskComment, error) {
		task, err := lockWritableTask(ctx, tx, caller, request.ID)
		if err != nil {
			return db.TaskComment{}, err
		}
		rowCount, err := tx.CreateTaskComment(ctx, db.CreateTaskCommentParams{
			OrgID: caller.OrgID, ID: commentID, TaskID: task.ID, AuthorID: caller.MemberID, Body: strings.TrimSpace(request.Body.Body), At: s.now(),
		})
		if err != nil {
			return db.TaskComment{}, err
		}
		stored, err := tx.GetTaskComment(ctx, caller.OrgID, commentID)
		switch {
		case err != nil:
			return stored, err
		case stored.AuthorID != caller.MemberID || stored.TaskID != task.ID:
			return stored, apperror.ErrIDConflict
		case rowCount == 0:
			return stored, nil
		}
		return stored, s.notifyComment(ctx, tx, caller, task, stored.Body)
	})
	author := api.MemberRef{ID: caller.MemberID, Name: caller.Name}
	return api.CommentOnTask201JSONResponse{ID: comment.ID, Author: author, Body: comment.Body, At: comment.At}, err
}

// notifyComment tells the task's author, its assignee and earlier commenters.
func (s *Service) notifyComment(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, task db.TaskDetail, body string) error {
	commenterIDs, err := tx.ListTaskCommenterIDs(ctx, caller.OrgID, task.ID)
	if err != nil {
		return err
	}
	recipientIDs := idlist.Subtract(append(commenterIDs, listParticipantIDs(task)...), caller.MemberID)
	message := buildTaskMessage(task.ID, caller.Name+" commented on "+task.Title, chat.TruncatePreview(body))
	if err := s.notifier.Notify(ctx, tx, caller.OrgID, recipientIDs, message); err != nil {
		return err
	}
	return s.publishTaskChange(ctx, tx, task)
}
