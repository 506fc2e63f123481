package notifications_test

import (
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/platform/jobs"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/push"
)

var rejection = notifications.Message{
	Kind: api.NotificationKindRequestUpdate, Title: "Leave rejected", Body: "Too many people are away.",
	Link: &api.Link{Type: api.LinkTypeRequest, ID: new(uuid.New())},
}

// fixture calls the service as another domain does. The jobs that it inserts run on env.Server.
type fixture struct {
	*apitest.Env
	service *notifications.Service
	admin   *apitest.Client
	orgID   uuid.UUID
}

func newFixture(env *apitest.Env) fixture {
	return newFixtureWithSender(env, env.Pushes.Send)
}

func newFixtureWithSender(env *apitest.Env, sendPush push.Sender) fixture {
	queue, err := jobs.NewQueue(env.Database, slog.New(slog.DiscardHandler))
	require.NoError(env.T, err)
	admin := env.Register()
	service := notifications.NewService(env.Database, env.Clock.Now, queue, env.Server.Hub, sendPush)
	return fixture{Env: env, service: service, admin: admin, orgID: admin.GetCaller().OrgID}
}

func (f fixture) runInTx(run func(tx *postgres.Tx) error) {
	require.NoError(f.T, f.Database.RunInTx(f.T.Context(), run))
}

func (f fixture) notifyMembers(message notifications.Message, memberIDs ...uuid.UUID) {
	f.runInTx(func(tx *postgres.Tx) error { return f.service.Notify(f.T.Context(), tx, f.orgID, memberIDs, message) })
}

func (f fixture) countUnread(client *apitest.Client) int {
	return apitest.Decode[api.Portal](client.Get("/portal")).UnreadNotificationCount
}

func TestOnlyTheRecipientGetsTheEntryAndOnlyOnce(t *testing.T) {
	f := newFixture(apitest.New(t))
	ben := f.admin.AddMember("Ben", nil)

	f.notifyMembers(rejection, ben.ID, ben.ID)

	inbox := ben.ListNotifications()
	require.Len(t, inbox, 1)
	require.Equal(t, rejection, notifications.Message{Kind: inbox[0].Kind, Title: inbox[0].Title, Body: inbox[0].Body, Link: inbox[0].Link})
	require.Empty(t, f.admin.ListNotifications())
}

func TestNotifyEachGivesEachMemberTheirMessage(t *testing.T) {
	f := newFixture(apitest.New(t))
	ben := f.admin.AddMember("Ben", nil)

	f.runInTx(func(tx *postgres.Tx) error {
		return f.service.NotifyEach(t.Context(), tx, f.orgID, map[uuid.UUID]notifications.Message{
			f.admin.ID: rejection, ben.ID: {Kind: api.NotificationKindSchedule, Title: "3 new shifts"},
		})
	})

	require.Equal(t, rejection.Title, f.admin.ListNotifications()[0].Title)
	require.Equal(t, "3 new shifts", ben.ListNotifications()[0].Title)
	require.Nil(t, ben.ListNotifications()[0].Link)
}

func TestRollbackLeavesNoEntryAndNoPush(t *testing.T) {
	f := newFixture(apitest.New(t))
	f.admin.RegisterDevice()
	errRefused := errors.New("refused")

	err := f.Database.RunInTx(t.Context(), func(tx *postgres.Tx) error {
		require.NoError(t, f.service.Notify(t.Context(), tx, f.orgID, []uuid.UUID{f.admin.ID}, rejection))
		return errRefused
	})

	require.ErrorIs(t, err, errRefused)
	require.Empty(t, f.admin.ListNotifications())
	require.Empty(t, f.listPushJobArgs())
}

func TestNewEntrySendsALiveEvent(t *testing.T) {
	f := newFixture(apitest.New(t))
	socket := f.admin.OpenSocket()

	f.notifyMembers(rejection, f.admin.ID)

	require.Equal(t, api.LiveEvent{Topic: api.LiveTopicNotifications}, socket.ReadEvent())
}

func TestInboxPagesNewestFirst(t *testing.T) {
	f := newFixture(apitest.New(t))
	for _, title := range []string{"first", "second", "third"} {
		f.notifyMembers(notifications.Message{Kind: api.NotificationKindReminder, Title: title}, f.admin.ID)
	}

	firstPage := apitest.Decode[api.NotificationPage](f.admin.Get("/notifications?limit=2"))
	lastPage := apitest.Decode[api.NotificationPage](f.admin.Get("/notifications?limit=2&cursor=" + *firstPage.NextCursor))

	require.Equal(t, []string{"third", "second", "first"}, []string{firstPage.Items[0].Title, firstPage.Items[1].Title, lastPage.Items[0].Title})
	require.Nil(t, lastPage.NextCursor)
}

func TestMarkingReadTakesTheListedEntriesOrAll(t *testing.T) {
	f := newFixture(apitest.New(t))
	for range 3 {
		f.notifyMembers(rejection, f.admin.ID)
	}

	f.admin.Post("/notifications/read", JSON{"ids": []uuid.UUID{}}).RequireSuccess()
	require.Equal(t, 3, f.countUnread(f.admin))
	f.admin.Post("/notifications/read", JSON{"ids": []uuid.UUID{f.admin.ListNotifications()[0].ID}}).RequireSuccess()
	require.Equal(t, 2, f.countUnread(f.admin))
	f.admin.Post("/notifications/read", JSON{}).RequireSuccess()
	require.Zero(t, f.countUnread(f.admin))
}

func TestNobodyMarksAnotherMembersEntryRead(t *testing.T) {
	f := newFixture(apitest.New(t))
	ben := f.admin.AddMember("Ben", nil)
	f.notifyMembers(rejection, ben.ID)

	f.admin.Post("/notifications/read", JSON{"ids": []uuid.UUID{ben.ListNotifications()[0].ID}}).RequireSuccess()

	require.Equal(t, 1, f.countUnread(ben))
}

func TestEntriesAreDeletedAfter90Days(t *testing.T) {
	f := newFixture(apitest.NewIsolated(t))
	f.notifyMembers(rejection, f.admin.ID)
	f.Clock.Advance(2 * time.Hour)
	f.notifyMembers(rejection, f.admin.ID)
	f.Clock.Advance(90*24*time.Hour - time.Hour)

	f.RunScheduledJob("delete_old_notifications")

	require.Len(t, f.admin.Login().ListNotifications(), 1)
}

func TestSettingsAreStored(t *testing.T) {
	admin := apitest.New(t).Register()
	require.Empty(t, apitest.Decode[api.NotificationSettings](admin.Get("/notification-settings")).MutedKinds)
	settings := api.NotificationSettings{MutedKinds: []api.NotificationKind{api.NotificationKindSchedule}}

	admin.Put("/notification-settings", settings).RequireSuccess()

	require.Equal(t, settings, apitest.Decode[api.NotificationSettings](admin.Get("/notification-settings")))
}

func TestInvalidInputIsRefused(t *testing.T) {
	admin := apitest.New(t).Register()

	admin.Put("/notification-settings", JSON{"muted_kinds": []string{"weather"}}).RequireFieldError("muted_kinds.0")
	admin.Put("/notification-settings", JSON{}).RequireFieldError("muted_kinds")
	admin.Put("/device", JSON{"token": "abc"}).RequireFieldError("platform")
	admin.Post("/notifications/read", JSON{"ids": make([]uuid.UUID, 201)}).RequireFieldError("ids")
}

func TestMarkingByLinkLeavesOtherEntriesUnread(t *testing.T) {
	f := newFixture(apitest.New(t))
	other := rejection
	other.Link = &api.Link{Type: api.LinkTypeRequest, ID: new(uuid.New())}
	f.notifyMembers(rejection, f.admin.ID)
	f.notifyMembers(other, f.admin.ID)

	f.admin.Post("/notifications/read", apitest.JSON{"link": rejection.Link}).RequireSuccess()

	entries := f.admin.ListNotifications()
	require.Equal(t, []bool{false, true}, []bool{entries[0].IsRead, entries[1].IsRead})
}
