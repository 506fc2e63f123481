package workflow_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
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

func TestSwapApprovalDoesNotDeadlockWithDepartmentRename(t *testing.T) {
	env := apitest.New(t)
	team := env.NewTeam()
	department := apitest.Decode[api.Department](team.Admin.Post("/departments", JSON{"name": "Field"}))
	for _, member := range []*apitest.Client{team.Colleague, team.Worker} {
		team.Admin.PatchMember(member, JSON{"department_id": department.ID}).RequireSuccess()
	}
	shift := team.Admin.AddShift(team.Worker, "2027-03-10", team.Admin.AddTemplate("09:00", "17:00", nil))
	offer := team.Worker.Submit(api.RequestKindSwap, JSON{"shift_id": shift.ID, "colleague_id": team.Colleague.ID})
	request := team.Colleague.Approve(apitest.Decode[api.Request](offer))

	// The rename holds the colleague's row and waits for the submitter's, which the approval holds.
	// The approval's foreign-key checks on the colleague take FOR KEY SHARE, which the rename does not block.
	statuses := sendBehindLock(t, env, "SELECT FROM schedule_settings WHERE org_id = $1 FOR UPDATE", team.Admin.GetCaller().OrgID,
		func() *apitest.Response { return team.Manager.Act(request, api.ApprovalActionTypeApprove) },
		func() *apitest.Response {
			return team.Admin.Put("/departments/"+department.ID.String(), JSON{"name": "Service"})
		})

	require.ElementsMatch(t, []int{http.StatusOK, http.StatusOK}, statuses)
}
