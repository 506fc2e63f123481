package workflow_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/postgres"
)

// countWaitingSQL counts the backends that wait for this one, directly or behind another.
const countWaitingSQL = `
	WITH RECURSIVE waiting AS (
		SELECT pg_backend_pid() AS pid
		UNION
		SELECT l.pid FROM pg_locks l JOIN waiting w ON w.pid = ANY (pg_blocking_pids(l.pid)) WHERE NOT l.granted
	)
	SELECT count(*) - 1 FROM waiting`

// sendBehindLock starts each sender once the one before it waits for the lock that lockSQL takes, then commits and returns the statuses.
func sendBehindLock(t *testing.T, env *apitest.Env, lockSQL string, id uuid.UUID, senders ...func() *apitest.Response) []int {
	responses := make([]*apitest.Response, len(senders))
	var group sync.WaitGroup
	err := env.Database.RunInTx(t.Context(), func(tx *postgres.Tx) error {
		_, err := tx.GetConn().Exec(t.Context(), lockSQL, id)
		for index, send := range senders {
			group.Go(func() { responses[index] = send() })
			env.WaitUntil(func() bool {
				var waitingCount int
				return tx.GetConn().QueryRow(t.Context(), countWaitingSQL).Scan(&waitingCount) == nil && waitingCount > index
			})
		}
		return err
	})
	group.Wait()
	require.NoError(t, err)
	return apitest.ListStatuses(responses)
}

func TestSubmissionSurvivesConcurrentDeletionOfItsDraft(t *testing.T) {
	env, id := apitest.New(t), uuid.New()
	admin := env.Register()
	input, draftPath := JSON{"id": id, "template_id": createForm(admin, managerStep).ID}, "/requests/"+id.String()+"/draft"
	admin.Put(draftPath, input).RequireSuccess()

	statuses := sendBehindLock(t, env, "SELECT FROM requests WHERE id = $1 FOR UPDATE", id,
		func() *apitest.Response { return admin.Delete(draftPath) },
		func() *apitest.Response { return admin.Post("/requests", input) })

	require.ElementsMatch(t, []int{http.StatusNoContent, http.StatusCreated}, statuses)
}

func TestTwoMembersCannotSubmitOneIDConcurrently(t *testing.T) {
	env := apitest.New(t)
	team := env.NewTeam()
	form := createForm(team.Admin, managerStep)
	input := JSON{"id": uuid.New(), "template_id": form.ID}

	// An insert checks its foreign key after it has taken the id.
	statuses := sendBehindLock(t, env, "SELECT FROM form_templates WHERE id = $1 FOR UPDATE", form.ID,
		func() *apitest.Response { return team.Worker.Post("/requests", input) },
		func() *apitest.Response { return team.Colleague.Post("/requests", input) })

	require.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, statuses)
	require.Len(t, team.Manager.ListNotifications(), 1)
}
