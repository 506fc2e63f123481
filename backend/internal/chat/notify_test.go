package chat_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestMessageSentThroughOneReplicaArrivesOnAnother(t *testing.T) {
	env := apitest.New(t)
	f := newFixture(env)
	receiver := f.cal.On(env.NewReplica())
	socket := receiver.OpenSocket()

	sent := f.ben.SendText(f.group, "On my way")

	require.Equal(t, &f.group.ID, socket.WaitForEvent(api.LiveTopicChat).ID)
	require.Equal(t, []api.Message{sent}, f.listChanges(receiver, f.group.Version).Items)
}

func TestMessageIsPushedWithoutAnInboxEntry(t *testing.T) {
	env := apitest.NewIsolated(t)
	f := newFixture(env)
	token := f.cal.RegisterDevice()
	env.StartJobs()

	f.ben.SendText(f.group, "On my way")

	delivered := env.WaitForPush(token)
	require.Equal(t, []string{"Ben in Crew", "On my way"}, []string{delivered.Title, delivered.Body})
	require.Empty(t, f.cal.ListNotifications())
}

func TestMutedThreadPushesOnlyAMention(t *testing.T) {
	env := apitest.New(t)
	f := newFixture(env)
	f.cal.RegisterDevice()
	f.cal.Put(f.path+"/mute", JSON{"is_muted": true}).RequireSuccess()

	f.ben.SendText(f.group, "Plain")
	f.ben.PostMessage(f.group, JSON{"body": "@Cal", "mention_ids": apitest.ListMemberIDs(f.cal)}).RequireSuccess()

	var titles []string
	row := env.Database.Pool.QueryRow(t.Context(), "SELECT array_agg(title) FROM pending_pushes WHERE org_id = $1", f.cal.OrgID)
	require.NoError(t, row.Scan(&titles))
	require.Equal(t, []string{"Ben mentioned you"}, titles)
}

func TestMentionReachesOnlyTheInboxesOfThreadMembers(t *testing.T) {
	f := newFixture(apitest.New(t))

	f.ben.PostMessage(f.group, JSON{"body": "@Cal @Ana", "mention_ids": apitest.ListMemberIDs(f.cal, f.cal, f.admin)}).RequireSuccess()

	require.Len(t, f.cal.ListNotifications(), 1)
	require.True(t, f.getThread(f.cal).HasUnreadMention)
	require.Empty(t, f.admin.ListNotifications())
}
