package chat

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/files"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/idlist"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

// FileOwnerType is the owner type of the images that messages hold.
const FileOwnerType = "message"

var (
	errEmptyMessage = apperror.NewInvalidField("body", "Write a message or add a photo.")
	errInvalidReply = apperror.NewInvalidField("reply_to_id", "The message you’re replying to isn’t in this chat.")
	errInvalidCard  = apperror.NewInvalidField("card", "You can only share something that you can open.")
)

// SendMessage is for the thread's members. It also marks the thread read for the sender.
func (s *Service) SendMessage(ctx context.Context, request api.SendMessageRequestObject) (api.SendMessageResponseObject, error) {
	caller, input := organisation.GetCaller(ctx), *request.Body
	messageID := optional.GetID(input.ID)
	row, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (db.MessageDetail, error) {
		thread, err := lockJoinedThread(ctx, tx, caller, request.ID)
		if err != nil {
			return db.MessageDetail{}, err
		}
		stored, err := tx.GetMessage(ctx, caller.OrgID, messageID)
		if postgres.IsNoRows(err) {
			return s.storeMessage(ctx, tx, caller, thread, messageID, input)
		}
		if err == nil && (stored.SenderID != caller.MemberID || stored.ThreadID != thread.ID) {
			err = apperror.ErrIDConflict
		}
		return stored, err
	})
	if err != nil {
		return nil, err
	}
	messages, err := s.buildMessages(ctx, s.database.Queries, caller, []db.MessageDetail{row})
	if err != nil {
		return nil, err
	}
	return api.SendMessage201JSONResponse(messages[0]), nil
}

func (s *Service) storeMessage(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, thread lockedThread, messageID uuid.UUID, input api.MessageInput) (db.MessageDetail, error) {
	message := db.MessageDetail{
		OrgID: caller.OrgID, ID: messageID, ThreadID: thread.ID, Sequence: thread.LastSequence + 1, Version: thread.Version + 1,
		SenderID: caller.MemberID, SenderName: caller.Name, At: s.now().UTC().Truncate(time.Microsecond),
		Body: optional.Trim(input.Body), ImageFileID: input.ImageFileID, ReplyToID: input.ReplyToID,
		// A mention of someone who has left is dropped, because a refusal would fail every retry.
		MentionIds: slices.DeleteFunc(idlist.Subtract(optional.Get(input.MentionIds, nil), caller.MemberID), func(id uuid.UUID) bool { return !thread.hasMember(id) }),
	}
	if input.Card != nil {
		message.CardType, message.CardID = new(string(input.Card.Type)), &input.Card.ID
	}
	if err := s.checkMessage(ctx, tx.Queries, caller, message); err != nil {
		return message, err
	}
	if message.ImageFileID != nil {
		if err := files.AttachPhoto(ctx, tx, caller, files.Owner{Type: FileOwnerType, ID: message.ID}, message.ImageFileID, "image_file_id"); err != nil {
			return message, err
		}
	}
	rowCount, err := tx.CreateMessage(ctx, db.CreateMessageParams{
		OrgID: message.OrgID, ID: message.ID, ThreadID: message.ThreadID, Sequence: message.Sequence, Version: message.Version,
		SenderID: message.SenderID, At: message.At, Body: message.Body, ImageFileID: message.ImageFileID, ReplyToID: message.ReplyToID,
		MentionIds: message.MentionIds, CardType: message.CardType, CardID: message.CardID,
	})
	if err != nil {
		return message, err
	}
	if rowCount == 0 {
		return message, apperror.ErrIDConflict
	}
	s.publishChange(tx, thread.OrgID, thread.ID, thread.listMemberIDs())
	return message, s.notifyMembers(ctx, tx, thread, message)
}

func (s *Service) checkMessage(ctx context.Context, queries *db.Queries, caller organisation.Caller, message db.MessageDetail) error {
	if message.Body == "" && message.ImageFileID == nil && message.CardID == nil {
		return errEmptyMessage
	}
	if message.ReplyToID != nil {
		quoted, err := queries.GetMessage(ctx, caller.OrgID, *message.ReplyToID)
		if err != nil {
			return postgres.ReplaceNoRows(err, errInvalidReply)
		}
		if quoted.ThreadID != message.ThreadID {
			return errInvalidReply
		}
	}
	if message.CardID == nil {
		return nil
	}
	cards, err := s.LoadCards(ctx, queries, caller, api.CardType(*message.CardType), []uuid.UUID{*message.CardID})
	if err == nil && len(cards) == 0 {
		return errInvalidCard
	}
	return err
}

// DeleteMessage is for its sender, while they are a member of the thread.
func (s *Service) DeleteMessage(ctx context.Context, request api.DeleteMessageRequestObject) (api.DeleteMessageResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	err := s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		thread, err := lockJoinedThread(ctx, tx, caller, request.ID)
		if err != nil {
			return err
		}
		message, err := tx.GetMessage(ctx, caller.OrgID, request.MessageID)
		switch {
		case err != nil:
			return err
		case message.ThreadID != thread.ID:
			return apperror.ErrNotFound
		case message.SenderID != caller.MemberID:
			return apperror.ErrForbidden
		case message.IsDeleted:
			return nil
		}
		if err := tx.EraseMessage(ctx, caller.OrgID, message.ID); err != nil {
			return err
		}
		if err := s.files.DeleteOwnedFiles(ctx, tx, caller.OrgID, files.Owner{Type: FileOwnerType, ID: message.ID}); err != nil {
			return err
		}
		s.publishChange(tx, thread.OrgID, thread.ID, thread.listMemberIDs())
		return tx.BumpMessageVersions(ctx, caller.OrgID, thread.ID, message.ID)
	})
	return api.DeleteMessage204Response{}, err
}

// CanSeeMessage is the files.AccessCheck of FileOwnerType: an image follows its thread.
func (s *Service) CanSeeMessage(ctx context.Context, caller organisation.Caller, messageID uuid.UUID) (bool, error) {
	return s.database.CanSeeMessage(ctx, caller.OrgID, messageID, caller.MemberID)
}
