package apitest

import (
	"fmt"
	"maps"
	"slices"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
)

// SubmitLeave requests leave of the default type, unless fields name another.
func (c *Client) SubmitLeave(startDate, endDate string, fields ...JSON) *Response {
	c.Env.T.Helper()
	data := JSON{"start_date": startDate, "end_date": endDate}
	for _, extra := range fields {
		maps.Copy(data, extra)
	}
	return c.Submit(api.RequestKindLeave, data)
}

// GrantLeave submits leave as member and approves it as this client.
func (c *Client) GrantLeave(member *Client, startDate, endDate string, fields ...JSON) api.Request {
	c.Env.T.Helper()
	return c.Approve(Decode[api.Request](member.SubmitLeave(startDate, endDate, fields...)))
}

// GrantRequest submits data on the form of kind as member and approves it as this client.
func (c *Client) GrantRequest(member *Client, kind api.RequestKind, data JSON) api.Request {
	c.Env.T.Helper()
	return c.Approve(Decode[api.Request](member.Submit(kind, data)))
}

// GetLeaveBalance returns the client's own balance of the type with typeName.
func (c *Client) GetLeaveBalance(typeName string, year int) api.LeaveBalance {
	c.Env.T.Helper()
	balances := Decode[api.LeaveBalances](c.Get(fmt.Sprintf("/leave/balances?year=%d", year))).Balances
	index := slices.IndexFunc(balances, func(balance api.LeaveBalance) bool { return balance.LeaveType.Name == typeName })
	require.NotEqual(c.Env.T, -1, index, "no balance has typeName %q", typeName)
	return balances[index]
}

// FindLeaveType returns the leave type with name.
func (c *Client) FindLeaveType(name string) api.LeaveType {
	c.Env.T.Helper()
	return c.GetLeaveBalance(name, StartTime.Year()).LeaveType
}

// AddHoliday creates a holiday on date.
func (c *Client) AddHoliday(date string) api.Holiday {
	c.Env.T.Helper()
	return Decode[api.Holiday](c.Post("/holidays", JSON{"date": date, "name": "Founders’ Day"}))
}

// AddHRMember adds an employee who has the hr permission and no manager.
func (c *Client) AddHRMember() *Client {
	c.Env.T.Helper()
	member := c.AddMember("Hana HR", nil)
	c.PatchMember(member, JSON{"permissions": []string{"hr"}}).RequireSuccess()
	return member
}
