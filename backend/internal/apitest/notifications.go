package apitest

import (
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/push"
)

// ListNotifications returns the client's inbox, newest first.
func (c *Client) ListNotifications() []api.Notification {
	c.Env.T.Helper()
	return Decode[api.NotificationPage](c.Get("/notifications?limit=200")).Items
}

// RegisterDevice registers a new push token for the client's sign-in, and returns it.
func (c *Client) RegisterDevice() string {
	c.Env.T.Helper()
	token := uuid.NewString()
	c.Put("/device", JSON{"token": token, "platform": api.DevicePlatformIos}).RequireSuccess()
	return token
}

// WaitForPush returns the first push to token. It requires StartJobs.
func (e *Env) WaitForPush(token string) push.Message {
	e.T.Helper()
	isForToken := func(message push.Message) bool { return message.Token == token }
	e.WaitUntil(func() bool { return slices.ContainsFunc(e.Pushes.ListMessages(), isForToken) })
	messages := e.Pushes.ListMessages()
	return messages[slices.IndexFunc(messages, isForToken)]
}
