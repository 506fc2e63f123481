package realtime

import (
	"encoding/json"
	"slices"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
)

const (
	channelName = "daymark_live"
	notifySQL   = "SELECT pg_notify($1, unnest($2::text[]))"
	// PostgreSQL requires a NOTIFY payload to be shorter than 8,000 bytes.
	maxPayloadBytes = 7999
	// A member id takes 39 bytes of JSON, so a message of this many fits one payload.
	maxMembersPerMessage = 150
)

type messageType string

const (
	typeEvent          messageType = "event"
	typeReauthenticate messageType = "reauthenticate"
	// typeResync tells every connection of every organisation that messages were lost.
	typeResync messageType = "resync"
)

// message is what replicas send each other.
type message struct {
	Type  messageType `json:"type"`
	OrgID uuid.UUID   `json:"org_id,omitzero"`
	// MemberIDs is empty for the whole organisation.
	MemberIDs []uuid.UUID   `json:"member_ids,omitempty"`
	Event     api.LiveEvent `json:"event,omitzero"`
}

// splitByMembers addresses copies of template to memberIDs, so that each copy fits one payload.
func splitByMembers(template message, memberIDs []uuid.UUID) []message {
	var messages []message
	for template.MemberIDs = range slices.Chunk(slices.Clone(memberIDs), maxMembersPerMessage) {
		messages = append(messages, template)
	}
	return messages
}

// encodePayloads packs messages into NOTIFY payloads, one message a line, and leaves out duplicates.
func encodePayloads(messages []message) []string {
	var payloads []string
	var payload strings.Builder
	isEncoded := map[string]bool{}
	for _, outgoing := range messages {
		encoded, _ := json.Marshal(outgoing) // Strings and ids always marshal.
		line := string(encoded) + "\n"
		if isEncoded[line] {
			continue
		}
		isEncoded[line] = true
		if payload.Len()+len(line) > maxPayloadBytes {
			payloads = append(payloads, payload.String())
			payload.Reset()
		}
		payload.WriteString(line)
	}
	if payload.Len() > 0 {
		payloads = append(payloads, payload.String())
	}
	return payloads
}

func decodePayload(payload string) ([]message, error) {
	var messages []message
	for line := range strings.Lines(payload) {
		var incoming message
		if err := json.Unmarshal([]byte(line), &incoming); err != nil {
			return nil, err
		}
		messages = append(messages, incoming)
	}
	return messages, nil
}
