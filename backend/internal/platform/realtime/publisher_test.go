package realtime

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
)

func buildMessage(memberCount int) message {
	event := api.LiveEvent{Topic: api.LiveTopicNotifications, ID: new(uuid.New())}
	return message{Type: typeEvent, OrgID: uuid.New(), MemberIDs: make([]uuid.UUID, memberCount), Event: event}
}

func TestPayloadsFitTheLimitAndKeepEveryMessage(t *testing.T) {
	var messages, decoded []message
	for memberCount := 1; memberCount <= maxMembersPerMessage; memberCount++ {
		messages = append(messages, buildMessage(memberCount))
	}

	for _, payload := range encodePayloads(messages) {
		require.Less(t, len(payload), 8000)
		part, err := decodePayload(payload)
		require.NoError(t, err)
		decoded = append(decoded, part...)
	}

	require.Equal(t, messages, decoded)
}

func TestEqualMessagesAreCoalesced(t *testing.T) {
	repeated := buildMessage(1)

	require.Equal(t, encodePayloads([]message{repeated}), encodePayloads([]message{repeated, repeated}))
}

func TestFullOutboxBecomesOneResync(t *testing.T) {
	queue := newOutbox()
	queue.setOpen(true)

	queue.add(make([]message, maxOutboxMessages+1)...)

	require.Equal(t, []message{{Type: typeResync}}, queue.takeAll())
}
