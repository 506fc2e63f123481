package server_test

import (
	"context"
	"fmt"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/jobs"
	"daymark/backend/internal/platform/mail"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/server"
)

type probeArgs struct{}

func (probeArgs) Kind() string { return "probe" }

func TestHangingMailServerBlocksNoRequestOrJobAndLosesNoMail(t *testing.T) {
	const inviteCount = 20 // More than any queue has workers.
	recovered := make(chan struct{})
	env := apitest.NewIsolated(t, func(options *server.Options) {
		recordMail := options.SendMail
		options.SendMail = func(ctx context.Context, message mail.Message) error {
			select {
			case <-recovered:
				return recordMail(ctx, message)
			case <-ctx.Done():
				return ctx.Err()
			}
		}
	})
	var hasProbeRun atomic.Bool
	jobs.Handle(env.Server.Jobs, func(context.Context, probeArgs) error {
		hasProbeRun.Store(true)
		return nil
	})
	env.StartJobs()
	admin := env.Register()

	for index := range inviteCount {
		admin.Post("/invites", JSON{"role": "employee", "email": fmt.Sprintf("invitee%d@acme.test", index)}).RequireSuccess()
	}
	require.NoError(t, env.Database.RunInTx(t.Context(), func(tx *postgres.Tx) error {
		return env.Server.Jobs.Enqueue(t.Context(), tx, probeArgs{})
	}))

	env.WaitUntil(hasProbeRun.Load)
	close(recovered)
	env.WaitUntil(func() bool { return len(env.Mail.ListMessages()) == inviteCount })
}
