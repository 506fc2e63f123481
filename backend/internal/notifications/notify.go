package notifications

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/postgres"
)

// Message is what a member is told.
type Message struct {
	Kind  api.NotificationKind
	Title string
	Body  string
	// Link is the screen that a tap opens. It may be nil.
	Link *api.Link
}

// Notify stores message in the inbox of each active member of memberIDs, once each.
// The live event and the pushes follow the commit of tx.
func (s *Service) Notify(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, memberIDs []uuid.UUID, message Message) error {
	return s.NotifyEach(ctx, tx, orgID, repeatMessage(memberIDs, message))
}

// NotifyEach is Notify with a different message for each member.
func (s *Service) NotifyEach(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, messagesByMember map[uuid.UUID]Message) error {
	if len(messagesByMember) == 0 {
		return nil
	}
	batch, err := newMessageBatch(messagesByMember)
	if err != nil {
		return err
	}
	// Version 7 ids keep entries with the same instant in their order of creation.
	ids := make([]uuid.UUID, len(batch.memberIDs))
	for index := range ids {
		ids[index] = uuid.Must(uuid.NewV7())
	}
	err = tx.Deferred.CreateNotifications(ctx, db.CreateNotificationsParams{
		OrgID: orgID, At: s.now(), Ids: ids,
		MemberIDs: batch.memberIDs, Kinds: batch.kinds, Titles: batch.titles, Bodies: batch.bodies, Links: batch.links,
	})
	if err != nil {
		return err
	}
	s.hub.Publish(tx, orgID, batch.memberIDs, api.LiveEvent{Topic: api.LiveTopicNotifications})
	return s.enqueuePushes(ctx, tx, orgID, batch)
}

// PushWithoutInbox is Notify without the inbox entry and the live event, for a record that has its own unread state.
func (s *Service) PushWithoutInbox(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, memberIDs []uuid.UUID, message Message) error {
	batch, err := newMessageBatch(repeatMessage(memberIDs, message))
	if err != nil {
		return err
	}
	return s.enqueuePushes(ctx, tx, orgID, batch)
}

func repeatMessage(memberIDs []uuid.UUID, message Message) map[uuid.UUID]Message {
	messagesByMember := make(map[uuid.UUID]Message, len(memberIDs))
	for _, memberID := range memberIDs {
		messagesByMember[memberID] = message
	}
	return messagesByMember
}

// messageBatch holds one array a column, for unnest.
type messageBatch struct {
	memberIDs                    []uuid.UUID
	kinds, titles, bodies, links []string
}

func newMessageBatch(messagesByMember map[uuid.UUID]Message) (messageBatch, error) {
	var batch messageBatch
	for memberID, message := range messagesByMember {
		link, err := json.Marshal(message.Link)
		if err != nil {
			return messageBatch{}, err
		}
		batch.memberIDs = append(batch.memberIDs, memberID)
		batch.kinds = append(batch.kinds, string(message.Kind))
		batch.titles = append(batch.titles, message.Title)
		batch.bodies = append(batch.bodies, message.Body)
		batch.links = append(batch.links, string(link))
	}
	return batch, nil
}
