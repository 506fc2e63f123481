package apitest

import (
	"maps"
	"net/url"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
)

// Password is the password of every member that this package creates.
const Password = "correct horse"

// GenerateEmail returns an unused email address.
func GenerateEmail() string {
	return uuid.NewString() + "@acme.test"
}

// Register creates an organisation in UTC and USD, and returns its admin.
func (e *Env) Register() *Client {
	return e.RegisterIn("UTC", "USD")
}

// RegisterIn creates an organisation and returns its admin.
func (e *Env) RegisterIn(timezone, currency string) *Client {
	e.T.Helper()
	return e.NewClient(e.NewAnonymousClient().Post("/auth/register", JSON{
		"email": GenerateEmail(), "password": Password, "name": "Ana Admin",
		"organisation": JSON{"name": "Acme", "timezone": timezone, "currency": currency},
	}))
}

// NewClient returns a client for a response that holds an api.AuthSession.
func (e *Env) NewClient(response *Response) *Client {
	e.T.Helper()
	session := Decode[api.AuthSession](response)
	return &Client{Member: session.Member, Env: e, Token: session.Token}
}

// AddMember invites a member into the admin's organisation and returns them signed in.
// inviteFields may set role, which defaults to employee, is_field and manager_id.
func (c *Client) AddMember(name string, inviteFields JSON) *Client {
	c.Env.T.Helper()
	body := JSON{"role": api.RoleEmployee}
	maps.Copy(body, inviteFields)
	invite := Decode[api.Invite](c.Post("/invites", body))
	return c.Env.NewClient(c.Env.NewAnonymousClient().Post("/invites/accept", JSON{
		"code": invite.Code, "email": GenerateEmail(), "password": Password, "name": name,
	}))
}

// LookUpInvite looks code up without a token.
func (e *Env) LookUpInvite(code string) *Response {
	return e.NewAnonymousClient().Post("/invites/lookup", JSON{"code": code})
}

// PatchMember changes member as this client.
func (c *Client) PatchMember(member *Client, patch JSON) *Response {
	return c.Patch("/members/"+member.ID.String(), patch)
}

// GetCaller returns the client's member as a caller, for a test that calls a service directly.
func (c *Client) GetCaller() organisation.Caller {
	c.Env.T.Helper()
	me := Decode[api.Me](c.Get("/me"))
	return organisation.Caller{OrgID: me.Organisation.ID, MemberID: c.ID, Name: me.Member.Name, Role: me.Member.Role, Permissions: me.Member.Permissions}
}

// Login signs the member in once more and returns a client with the new token.
func (c *Client) Login() *Client {
	c.Env.T.Helper()
	return c.Env.NewClient(c.Post("/auth/login", JSON{"email": c.Email, "password": Password}))
}

// FindMember returns the only active member whose profile matches search.
func (c *Client) FindMember(search string) api.Member {
	c.Env.T.Helper()
	members := Decode[api.MemberPage](c.Get("/members?q=" + url.QueryEscape(search))).Items
	require.Len(c.Env.T, members, 1, "members that match %q", search)
	return members[0]
}

// SetSubscription stores a plan for the client's organisation, as the operator would. paidThrough is YYYY-MM-DD.
func (c *Client) SetSubscription(seatLimit int, paidThrough string) {
	require.NoError(c.Env.T, c.Env.Database.SetSubscription(c.Env.T.Context(), db.SetSubscriptionParams{
		OrgID: c.OrgID, Plan: "Team", SeatLimit: &seatLimit, PaidThrough: new(ParseTime(paidThrough + "T00:00:00Z")),
	}))
}
