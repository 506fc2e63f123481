package account_test

import (
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/dev/devdb"
	"daymark/backend/internal/apitest"
)

func runCommand(t *testing.T, name string, args ...string) {
	output, err := exec.CommandContext(t.Context(), name, args...).CombinedOutput()
	require.NoError(t, err, "%s: %s", name, output)
}

// The commands are those of docs/deployment.md.
func TestRestoredBackupServesTheSameData(t *testing.T) {
	env := apitest.NewIsolated(t)
	admin := seedDemo(t, env)
	photo := admin.UploadPhoto()
	dumpPath, uploadDirectory := filepath.Join(t.TempDir(), "daymark.dump"), t.TempDir()
	target, err := devdb.OpenScratch(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, target.Drop()) })
	runCommand(t, "psql", "--command=DROP SCHEMA public CASCADE; CREATE SCHEMA public", target.URL)
	target.Pool.Reset()

	runCommand(t, "pg_dump", "--format=custom", "--file="+dumpPath, env.DatabaseURL)
	require.NoError(t, os.CopyFS(uploadDirectory, os.DirFS(env.UploadDir)))
	runCommand(t, "pg_restore", "--no-owner", "--exit-on-error", "--dbname="+target.URL, dumpPath)
	require.NoError(t, target.Migrate(t.Context()))

	restored := admin.On(env.NewRestored(target.Database, uploadDirectory))
	for _, path := range []string{
		"/portal", "/members?q=zoe", "/attendance?month=2027-02", "/shifts?from=2027-02-22&to=2027-02-28", "/team/locations",
		"/leave/balances", "/pipeline", "/projects", "/subscription", "/files/" + photo.ID.String(),
	} {
		expected := admin.Get(path)
		expected.RequireSuccess()
		require.Equal(t, expected.Body, restored.Get(path).Body, path)
	}
	restored.AddMember("Joined after the restore", nil).SubmitLeave("2027-03-10", "2027-03-10").RequireSuccess()
}
