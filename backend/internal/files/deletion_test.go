package files_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/apitest"
)

// runRemovalJobs runs the removals that are due, and the orphan checks without their delay.
func runRemovalJobs(env *apitest.Env) {
	ctx, pool := env.T.Context(), env.Database.Pool
	_, err := pool.Exec(ctx, "UPDATE river_job SET state = 'available', scheduled_at = now() WHERE kind = 'remove_file_content'")
	require.NoError(env.T, err)
	env.StartJobs()
	env.WaitUntil(func() bool {
		var isDone bool
		err := pool.QueryRow(ctx, "SELECT bool_and(state = 'completed') FROM river_job WHERE kind = 'remove_file_content'").Scan(&isDone)
		return err == nil && isDone
	})
}

func TestOnlyOldUnownedFilesAreDeleted(t *testing.T) {
	env := apitest.NewIsolated(t)
	admin := env.Register()
	unowned := admin.UploadPhoto()
	require.NoError(t, attachFiles(admin, newOwner(), []uuid.UUID{admin.UploadDocument().ID}))
	env.Clock.Advance(20 * 24 * time.Hour)
	recent := admin.UploadDocument()
	env.Clock.Advance(11 * 24 * time.Hour)

	env.RunScheduledJob("delete_unowned_files")
	runRemovalJobs(env)

	admin.Download(unowned.ID).RequireError(http.StatusNotFound, "not_found")
	admin.Download(recent.ID).RequireSuccess()
	require.Len(t, listStoredPaths(env), 2)
}

func TestContentWhoseRowWasNeverInsertedIsRemoved(t *testing.T) {
	env := apitest.NewIsolated(t)
	admin, id := env.Register(), uuid.New()
	_, err := env.Database.Pool.Exec(t.Context(), `
		CREATE FUNCTION fail_insert() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE disk_full; END $$;
		CREATE TRIGGER fail_insert BEFORE INSERT ON files FOR EACH ROW WHEN (NEW.name = 'failed.pdf') EXECUTE FUNCTION fail_insert()`)
	require.NoError(t, err)
	admin.Upload(id, "failed.pdf", []byte(apitest.PDF)).RequireStatus(http.StatusServiceUnavailable)
	admin.Upload(id, "retried.pdf", []byte(apitest.PDF)).RequireSuccess()
	require.Len(t, listStoredPaths(env), 2)

	runRemovalJobs(env)

	require.Len(t, listStoredPaths(env), 1)
	admin.Download(id).RequireSuccess()
}
