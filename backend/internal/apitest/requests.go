package apitest

import (
	"slices"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
)

// FindForm returns the organisation's first form of kind, by name.
func (c *Client) FindForm(kind api.RequestKind) api.FormTemplate {
	c.Env.T.Helper()
	return c.findForm(func(form api.FormTemplate) bool { return form.Kind == kind })
}

// FindFormByName returns the organisation's form with name.
func (c *Client) FindFormByName(name string) api.FormTemplate {
	c.Env.T.Helper()
	return c.findForm(func(form api.FormTemplate) bool { return form.Name == name })
}

func (c *Client) findForm(matches func(api.FormTemplate) bool) api.FormTemplate {
	c.Env.T.Helper()
	forms := Decode[api.FormTemplatePage](c.Get("/form-templates?limit=200")).Items
	index := slices.IndexFunc(forms, matches)
	require.NotEqual(c.Env.T, -1, index, "no form matches")
	return forms[index]
}

// Submit submits data on the first form of kind.
func (c *Client) Submit(kind api.RequestKind, data JSON) *Response {
	c.Env.T.Helper()
	return c.SubmitForm(c.FindForm(kind), data)
}

// SubmitForm submits data on form.
func (c *Client) SubmitForm(form api.FormTemplate, data JSON) *Response {
	return c.Post("/requests", JSON{"template_id": form.ID, "data": data})
}

// Act takes action on the step and revision that request has.
func (c *Client) Act(request api.Request, action api.ApprovalActionType) *Response {
	return c.PostToRequest(request, "actions", JSON{"action": action, "step": request.Step, "revision": request.Revision})
}

// Approve requires that the approval succeeds, and returns the changed request.
func (c *Client) Approve(request api.Request) api.Request {
	c.Env.T.Helper()
	return Decode[api.Request](c.Act(request, api.ApprovalActionTypeApprove))
}

// PostToRequest calls an operation of request, such as withdraw, resubmit, cancel, reassign or comments.
func (c *Client) PostToRequest(request api.Request, operation string, body any) *Response {
	return c.Post("/requests/"+request.ID.String()+"/"+operation, body)
}

// LoadRequest returns request as it is now, with its detail.
func (c *Client) LoadRequest(request api.Request) api.Request {
	c.Env.T.Helper()
	return Decode[api.Request](c.Get("/requests/" + request.ID.String()))
}
