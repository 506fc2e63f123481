package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/text"
)

// maxPreviewLength keeps a push within the 4 kB that the platforms accept. It counts code points.
const maxPreviewLength = 200

// notifyMembers sends a mention to the inbox, muted or not, and a push alone to the other members who have not muted.
func (s *Service) notifyMembers(ctx context.Context, tx *postgres.Tx, thread lockedThread, message db.MessageDetail) error {
	link := &api.Link{Type: api.LinkTypeThread, ID: &thread.ID}
	// The inbox outlives a deletion and a removal from the thread, so it holds no text of the message.
	mention := notifications.Message{Kind: api.NotificationKindChat, Link: link, Title: message.SenderName + " mentioned you", Body: "In a chat"}
	preview := notifications.Message{Kind: api.NotificationKindChat, Link: link, Title: message.SenderName, Body: describeContent(message)}
	if thread.Title != nil {
		mention.Body = "In " + *thread.Title
		preview.Title += " in " + *thread.Title
	}
	if err := s.notifier.Notify(ctx, tx, thread.OrgID, message.MentionIds, mention); err != nil {
		return err
	}
	var recipientIDs []uuid.UUID
	for _, member := range thread.members {
		if member.Active && !member.IsMuted && member.ID != message.SenderID && !slices.Contains(message.MentionIds, member.ID) {
			recipientIDs = append(recipientIDs, member.ID)
		}
	}
	return s.notifier.PushWithoutInbox(ctx, tx, thread.OrgID, recipientIDs, preview)
}

// describeContent names no shared record, because a recipient may be unable to open it.
func describeContent(message db.MessageDetail) string {
	switch {
	case message.Body != "":
		return TruncatePreview(message.Body)
	case message.ImageFileID != nil:
		return "Sent a photo"
	case api.CardType(*message.CardType) == api.CardTypeOpportunity:
		return "Shared an opportunity"
	default:
		return "Shared a " + *message.CardType
	}
}

// TruncatePreview shortens the body of a notification.
func TruncatePreview(body string) string {
	return text.Truncate(body, maxPreviewLength)
}
