package workflow_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/page"
)

// submitInOrder has the worker submit a request with each title, a minute apart.
func submitInOrder(team apitest.Team, titles ...string) []api.Request {
	clock := team.Worker.Env.Clock
	return page.Map(titles, func(title string) api.Request {
		defer clock.Set(clock.Now().Add(time.Minute))
		return submitGeneral(team.Worker, title)
	})
}

func TestEachViewPagesInItsOrder(t *testing.T) {
	team := apitest.New(t).NewTeam()
	requests := submitInOrder(team, "A", "B", "C", "D")
	for _, request := range []api.Request{requests[1], requests[0]} {
		team.Manager.Approve(request)
		team.Manager.Env.Clock.Set(team.Manager.Env.Clock.Now().Add(time.Minute))
	}
	for _, view := range []struct {
		client         *apitest.Client
		name, expected string
	}{{team.Worker, "mine", "ABDC"}, {team.Manager, "to_approve", "CD"}, {team.Manager, "done", "AB"}, {team.Admin, "all_pending", "CD"}} {
		titles := ""
		for cursor := new(""); cursor != nil; {
			result := apitest.Decode[api.RequestPage](view.client.Get("/requests?limit=1&view=" + view.name + "&cursor=" + *cursor))
			titles, cursor = titles+result.Items[0].Title, result.NextCursor
		}
		require.Equal(t, view.expected, titles, view.name)
	}
}

func TestListFilters(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Manager.Approve(submitInOrder(team, "Café", "Desk")[1])
	require.Equal(t, []string{"Café"}, listTitles(team.Worker, "q=CAFE"))
	require.Equal(t, []string{"Desk"}, listTitles(team.Worker, "state=approved&kinds=general&kinds=leave"))
	require.Empty(t, listTitles(team.Worker, "kinds=expense"))
}

func TestAllPendingIsForAdmins(t *testing.T) {
	apitest.New(t).NewTeam().Manager.Get("/requests?view=all_pending").RequireStatus(http.StatusForbidden)
}

func TestPortalCountsPendingApprovalsAndUnreadNotifications(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Manager.Approve(submitInOrder(team, "A", "B")[0])
	portal := apitest.Decode[api.Portal](team.Manager.Get("/portal"))
	require.Equal(t, []int{1, 2}, []int{portal.PendingApprovalCount, portal.UnreadNotificationCount})
}
