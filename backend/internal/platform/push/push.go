// Package push delivers push notifications through a gateway that speaks gorush's API.
package push

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
)

// ErrUnregistered means that the token no longer reaches a device, so a retry cannot succeed.
var ErrUnregistered = errors.New("push token is unregistered")

// Message is one push to one device.
type Message struct {
	ID       uuid.UUID          `json:"id"`
	Token    string             `json:"token"`
	Platform api.DevicePlatform `json:"platform"`
	Title    string             `json:"title"`
	Body     string             `json:"body"`
	Link     *api.Link          `json:"link,omitempty"`
}

// Sender delivers a message.
type Sender func(ctx context.Context, message Message) error
