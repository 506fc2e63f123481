package apitest

import (
	"maps"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/page"
)

// ListMemberIDs returns the member id of each client.
func ListMemberIDs(clients ...*Client) []uuid.UUID {
	return page.Map(clients, func(client *Client) uuid.UUID { return client.ID })
}

// OpenDirectThread returns the client's direct thread with other.
func (c *Client) OpenDirectThread(other *Client) api.Thread {
	c.Env.T.Helper()
	return Decode[api.Thread](c.Post("/threads", JSON{"member_ids": ListMemberIDs(other)}))
}

// CreateGroup creates a group, titled Crew, of the client and others.
func (c *Client) CreateGroup(others ...*Client) api.Thread {
	c.Env.T.Helper()
	return Decode[api.Thread](c.Post("/threads", JSON{"title": "Crew", "member_ids": ListMemberIDs(others...)}))
}

// PostMessage sends a message to thread.
func (c *Client) PostMessage(thread api.Thread, fields JSON) *Response {
	return c.Post("/threads/"+thread.ID.String()+"/messages", fields)
}

// SendText requires that a text message is accepted, and returns it.
func (c *Client) SendText(thread api.Thread, body string) api.Message {
	c.Env.T.Helper()
	return Decode[api.Message](c.PostMessage(thread, JSON{"body": body}))
}

// CreateProject creates a project, named Refit, of the client and others.
func (c *Client) CreateProject(others ...*Client) api.Project {
	c.Env.T.Helper()
	return Decode[api.Project](c.Post("/projects", JSON{"name": "Refit", "member_ids": ListMemberIDs(others...)}))
}

// CreateTask creates a task. Its title defaults to "Order parts".
func (c *Client) CreateTask(fields JSON) api.Task {
	c.Env.T.Helper()
	body := JSON{"title": "Order parts"}
	maps.Copy(body, fields)
	return Decode[api.Task](c.Post("/tasks", body))
}
