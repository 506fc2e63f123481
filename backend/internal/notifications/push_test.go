package notifications_test

import (
	"context"
	"crypto/rand"
	"errors"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"daymark/backend/dev/standin"
	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/push"
	"daymark/backend/internal/server"
)

func withSender(sendPush push.Sender) apitest.Option {
	return func(options *server.Options) { options.SendPush = sendPush }
}

func (f fixture) listPushJobArgs() []string {
	rows, _ := f.Database.Pool.Query(f.T.Context(), "SELECT args::text FROM river_job WHERE kind = 'push' AND args->>'org_id' = $1", f.orgID.String())
	argsList, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(f.T, err)
	return argsList
}

func (f fixture) waitForPendingPushes() {
	f.WaitUntil(func() bool {
		var hasPending bool
		err := f.Database.Pool.QueryRow(f.T.Context(), "SELECT EXISTS (SELECT FROM pending_pushes)").Scan(&hasPending)
		return err == nil && !hasPending
	})
}

func TestEveryDeviceOfTheMemberGetsThePush(t *testing.T) {
	f := newFixture(apitest.NewIsolated(t))
	tokens := []string{f.admin.RegisterDevice(), f.admin.Login().RegisterDevice()}

	f.notifyMembers(rejection, f.admin.ID)
	f.StartJobs()

	for _, token := range tokens {
		message := f.WaitForPush(token)
		require.Equal(t, push.Message{
			ID: message.ID, Token: token, Platform: api.DevicePlatformIos, Title: rejection.Title, Body: rejection.Body, Link: rejection.Link,
		}, message)
	}
}

func TestJobHoldsOnlyIDs(t *testing.T) {
	f := newFixture(apitest.New(t))
	f.admin.RegisterDevice()

	f.notifyMembers(rejection, f.admin.ID)

	require.Regexp(t, `^\{"org_id": "[-0-9a-f]+", "push_id": "[-0-9a-f]+"\}$`, f.listPushJobArgs()[0])
}

func TestPushWithoutInboxStoresNoEntry(t *testing.T) {
	f := newFixture(apitest.New(t))
	f.admin.RegisterDevice()

	f.runInTx(func(tx *postgres.Tx) error {
		return f.service.PushWithoutInbox(t.Context(), tx, f.orgID, []uuid.UUID{f.admin.ID}, rejection)
	})

	require.Len(t, f.listPushJobArgs(), 1)
	require.Empty(t, f.admin.ListNotifications())
}

func TestNoJobIsQueuedWithoutAGateway(t *testing.T) {
	f := newFixtureWithSender(apitest.New(t), nil)
	f.admin.RegisterDevice()

	f.notifyMembers(rejection, f.admin.ID)

	require.Empty(t, f.listPushJobArgs())
}

func TestMutedKindReachesOnlyTheInbox(t *testing.T) {
	f := newFixture(apitest.New(t))
	f.admin.RegisterDevice()
	f.admin.Put("/notification-settings", JSON{"muted_kinds": []api.NotificationKind{rejection.Kind}}).RequireSuccess()

	f.notifyMembers(rejection, f.admin.ID)

	require.Empty(t, f.listPushJobArgs())
	require.Len(t, f.admin.ListNotifications(), 1)
}

func TestTokenLeavesItsEarlierSignInOfAnyOrganisation(t *testing.T) {
	f := newFixture(apitest.New(t))
	token := f.admin.RegisterDevice()

	f.Register().Put("/device", JSON{"token": token, "platform": "ios"}).RequireSuccess()
	f.notifyMembers(rejection, f.admin.ID)

	require.Empty(t, f.listPushJobArgs())
}

func TestTokenLengthLimit(t *testing.T) {
	admin := apitest.New(t).Register()
	token := ""
	for len(token) <= 4096 {
		token += rand.Text() // Random text defeats the compression of index entries.
	}

	admin.Put("/device", JSON{"token": token[:4096], "platform": "android"}).RequireSuccess()
	admin.Put("/device", JSON{"token": token[:4097], "platform": "android"}).RequireFieldError("token")
}

func TestSignOutCancelsAQueuedPush(t *testing.T) {
	f := newFixture(apitest.NewIsolated(t))
	f.admin.RegisterDevice()
	f.notifyMembers(rejection, f.admin.ID)

	f.admin.Post("/auth/logout", nil).RequireSuccess()
	f.StartJobs()

	f.waitForPendingPushes()
	require.Empty(t, f.Pushes.ListMessages())
}

func TestPushIsRetriedAfterTheGatewayWasDown(t *testing.T) {
	var attemptCount atomic.Int32
	var delivered standin.Recorder[push.Message]
	f := newFixture(apitest.NewIsolated(t, withSender(func(ctx context.Context, message push.Message) error {
		if attemptCount.Add(1) == 1 {
			return errors.New("connection refused")
		}
		return delivered.Send(ctx, message)
	})))
	f.admin.RegisterDevice()

	f.notifyMembers(rejection, f.admin.ID)
	f.StartJobs()

	f.waitForPendingPushes()
	require.Len(t, delivered.ListMessages(), 1)
}

func TestHangingGatewayBlocksNothingAndLosesNothing(t *testing.T) {
	const pushCount = 20 // More than there are workers.
	recovered := make(chan struct{})
	var attemptCount atomic.Int32
	var delivered standin.Recorder[push.Message]
	f := newFixture(apitest.NewIsolated(t, withSender(func(ctx context.Context, message push.Message) error {
		attemptCount.Add(1)
		select {
		case <-recovered:
			return delivered.Send(ctx, message)
		case <-ctx.Done():
			return ctx.Err()
		}
	})))
	f.admin.RegisterDevice()
	f.StartJobs()

	for range pushCount {
		f.notifyMembers(rejection, f.admin.ID)
	}
	f.WaitUntil(func() bool { return attemptCount.Load() > 0 })
	require.Len(t, f.admin.ListNotifications(), pushCount)
	f.admin.Post("/invites", JSON{"role": "employee", "email": apitest.GenerateEmail()}).RequireSuccess()
	f.WaitUntil(func() bool { return len(f.Mail.ListMessages()) == 1 })

	close(recovered)
	f.waitForPendingPushes()
	require.Len(t, delivered.ListMessages(), pushCount)
}

func TestUnregisteredTokenIsDeleted(t *testing.T) {
	f := newFixture(apitest.NewIsolated(t, withSender(func(context.Context, push.Message) error { return push.ErrUnregistered })))
	f.admin.RegisterDevice()
	f.notifyMembers(rejection, f.admin.ID)
	f.StartJobs()
	f.waitForPendingPushes()

	f.notifyMembers(rejection, f.admin.ID)

	require.Len(t, f.listPushJobArgs(), 1)
}
