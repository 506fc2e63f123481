package portal_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func getAttention(client *apitest.Client) api.Attention {
	return apitest.Decode[api.Attention](client.Get("/attention"))
}

func TestPortalCountsUnreadMessagesOutsideMutedThreads(t *testing.T) {
	team := apitest.New(t).NewTeam()
	direct, group := team.Manager.OpenDirectThread(team.Worker), team.Manager.CreateGroup(team.Worker)
	team.Worker.Put("/threads/"+group.ID.String()+"/mute", JSON{"is_muted": true}).RequireSuccess()

	for _, thread := range []api.Thread{direct, direct, group} {
		team.Manager.SendText(thread, "Hello")
	}

	require.Equal(t, 2, getPortal(team.Worker).UnreadChatCount)
}

func TestPortalShowsTheThreeMostUrgentTasks(t *testing.T) {
	admin := apitest.New(t).Register()
	var tasks []api.Task
	for _, due := range []string{"2027-02-01", "2027-03-01", "2027-04-01", "2027-05-01"} {
		tasks = append(tasks, admin.CreateTask(JSON{"due": due}))
	}

	require.Equal(t, tasks[:3], getPortal(admin).Tasks)
}

func TestAttentionListsApprovals(t *testing.T) {
	team := apitest.New(t).NewTeam()

	team.Worker.Submit(api.RequestKindLeave, JSON{"start_date": "2027-03-08", "end_date": "2027-03-08"}).RequireSuccess()

	require.Len(t, getAttention(team.Manager).Approvals, 1)
	require.Empty(t, getAttention(team.Worker).Approvals)
}

func TestAttentionListsOnlyOpenTasksThatAreDue(t *testing.T) {
	admin := apitest.New(t).Register()
	dueTask := admin.CreateTask(JSON{"due": "2027-03-01"})
	admin.CreateTask(JSON{"due": "2027-03-02"})
	admin.CreateTask(JSON{"due": "2027-03-01", "state": "done"})
	admin.CreateTask(nil)

	require.Equal(t, []api.Task{dueTask}, getAttention(admin).Tasks)
}

func TestAttentionListsAMentionUntilItIsRead(t *testing.T) {
	team := apitest.New(t).NewTeam()
	group := team.Manager.CreateGroup(team.Worker)
	message := apitest.Decode[api.Message](team.Manager.PostMessage(group, JSON{"body": "@Wen", "mention_ids": apitest.ListMemberIDs(team.Worker)}))

	require.Equal(t, []api.MessageMatch{{Message: message, ThreadName: "Crew"}}, getAttention(team.Worker).Mentions)
	team.Worker.Put("/threads/"+group.ID.String()+"/read", JSON{"sequence": message.Sequence}).RequireSuccess()
	require.Empty(t, getAttention(team.Worker).Mentions)
}
