package chat

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/files"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/idlist"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
)

// buildMessages converts rows, with one query for each kind of content that they refer to.
func (s *Service) buildMessages(ctx context.Context, queries *db.Queries, caller organisation.Caller, rows []db.MessageDetail) ([]api.Message, error) {
	messages := page.Map(rows, toMessage)
	if err := addImages(ctx, queries, caller.OrgID, rows, messages); err != nil {
		return nil, err
	}
	if err := addQuotes(ctx, queries, caller.OrgID, rows, messages); err != nil {
		return nil, err
	}
	return messages, s.addCards(ctx, queries, caller, rows, messages)
}

func addImages(ctx context.Context, queries *db.Queries, orgID uuid.UUID, rows []db.MessageDetail, messages []api.Message) error {
	fileIDs := idlist.Collect(rows, func(row db.MessageDetail) *uuid.UUID { return row.ImageFileID })
	if len(fileIDs) == 0 {
		return nil
	}
	images, err := files.ListByID(ctx, queries, orgID, fileIDs)
	for _, image := range images {
		for index, row := range rows {
			if optional.Get(row.ImageFileID, uuid.Nil) == image.ID {
				messages[index].Image = &image
			}
		}
	}
	return err
}

// addQuotes reads each quote from the quoted message, so deleting that message erases it.
func addQuotes(ctx context.Context, queries *db.Queries, orgID uuid.UUID, rows []db.MessageDetail, messages []api.Message) error {
	quotedIDs := idlist.Collect(rows, func(row db.MessageDetail) *uuid.UUID { return row.ReplyToID })
	if len(quotedIDs) == 0 {
		return nil
	}
	quotedRows, err := queries.ListMessagesByID(ctx, orgID, quotedIDs)
	for _, quoted := range quotedRows {
		quote := api.MessageQuote{
			ID: quoted.ID, SenderName: quoted.SenderName, Body: quoted.Body, HasImage: quoted.ImageFileID != nil, IsDeleted: quoted.IsDeleted,
		}
		for index, row := range rows {
			if optional.Get(row.ReplyToID, uuid.Nil) == quoted.ID {
				messages[index].ReplyTo = &quote
			}
		}
	}
	return err
}

func toMessage(row db.MessageDetail) api.Message {
	return api.Message{
		ID: row.ID, ThreadID: row.ThreadID, Sequence: row.Sequence, Version: row.Version, At: row.At,
		SenderID: row.SenderID, SenderName: row.SenderName, Body: row.Body, MentionIds: row.MentionIds, IsDeleted: row.IsDeleted,
	}
}
