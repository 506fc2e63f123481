// Package apitest runs the real router on PostgreSQL for HTTP tests.
// Tests of a package share one scratch database; each has its own server, clock and organisation.
package apitest

import (
	"context"
	"log"
	"log/slog"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"daymark/backend/dev/devdb"
	"daymark/backend/dev/standin"
	"daymark/backend/internal/platform/config"
	"daymark/backend/internal/platform/mail"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/push"
	"daymark/backend/internal/server"
)

// StartTime is where every test's clock starts: Monday 1 March 2027, 08:00 UTC.
var StartTime = time.Date(2027, time.March, 1, 8, 0, 0, 0, time.UTC)

var sharedDatabase *devdb.Scratch

// isolationMutex admits one NewIsolated test of a package at a time, which bounds the package's connections.
var isolationMutex sync.Mutex

// RunMain is the TestMain of every package that has HTTP tests.
func RunMain(m *testing.M) {
	var err error
	if sharedDatabase, err = devdb.OpenScratch(context.Background()); err != nil {
		log.Fatalf("create test database (set DATABASE_URL to a PostgreSQL server): %v", err)
	}
	exitCode := m.Run()
	if err := sharedDatabase.Drop(); err != nil {
		log.Fatalf("drop test database: %v", err)
	}
	os.Exit(exitCode)
}

// Env is one test's server and stand-ins.
type Env struct {
	T        testing.TB
	Server   *server.Server
	Database *postgres.Database
	// DatabaseURL is for PostgreSQL's command-line tools.
	DatabaseURL string
	Clock       *standin.Clock
	Mail        *standin.Recorder[mail.Message]
	// Pushes fills only after StartJobs.
	Pushes    *standin.Recorder[push.Message]
	UploadDir string

	options   server.Options
	socketURL string
}

// Option changes the server's options before it is constructed.
type Option func(*server.Options)

// New returns a server on the package's shared database, and marks the test parallel.
func New(t *testing.T, options ...Option) *Env {
	t.Parallel()
	return newEnv(t, sharedDatabase, options)
}

// NewSerial is New for a test that measures the process, so no other test may run beside it.
func NewSerial(t *testing.T) *Env {
	return newEnv(t, sharedDatabase, nil)
}

// NewIsolated is New with a database of its own. A test that runs jobs needs one, because jobs span organisations.
func NewIsolated(t *testing.T, options ...Option) *Env {
	t.Parallel()
	isolationMutex.Lock()
	t.Cleanup(isolationMutex.Unlock)
	scratch, err := devdb.OpenScratch(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, scratch.Drop()) })
	return newEnv(t, scratch, options)
}

func newEnv(t *testing.T, scratch *devdb.Scratch, options []Option) *Env {
	env := &Env{
		T: t, Database: scratch.Database, DatabaseURL: scratch.URL, Clock: &standin.Clock{}, UploadDir: t.TempDir(),
		Mail: &standin.Recorder[mail.Message]{}, Pushes: &standin.Recorder[push.Message]{},
	}
	env.Clock.Set(StartTime)
	env.options = server.Options{
		Config:     config.Config{JWTSecret: strings.Repeat("s", 32), AuthRateLimitPerMin: 10_000, UploadDir: env.UploadDir},
		Database:   scratch.Database,
		Logger:     slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		Now:        env.Clock.Now,
		BcryptCost: bcrypt.MinCost,
		SendMail:   env.Mail.Send,
		SendPush:   env.Pushes.Send,
	}
	for _, option := range options {
		option(&env.options)
	}
	var err error
	env.Server, err = server.New(env.options)
	require.NoError(t, err)
	return env
}

// NewReplica returns a second server with the same database, upload directory and stand-ins.
// Live updates run on both.
func (e *Env) NewReplica() *Env {
	replica := *e
	replica.socketURL = ""
	var err error
	replica.Server, err = server.New(e.options)
	require.NoError(e.T, err)
	e.startLiveUpdates()
	replica.startLiveUpdates()
	return &replica
}

// NewRestored returns a server with the same settings and stand-ins, on another database and upload directory.
func (e *Env) NewRestored(database *postgres.Database, uploadDirectory string) *Env {
	restored := *e
	restored.socketURL, restored.Database, restored.UploadDir = "", database, uploadDirectory
	restored.options.Database, restored.options.Config.UploadDir = database, uploadDirectory
	var err error
	restored.Server, err = server.New(restored.options)
	require.NoError(e.T, err)
	return &restored
}

// StartJobs runs the job workers until the test ends.
func (e *Env) StartJobs() {
	require.NoError(e.T, e.Server.Jobs.Start(context.Background()))
	e.T.Cleanup(func() { require.NoError(e.T, e.Server.Jobs.Stop(context.Background())) })
}

// RunScheduledJob runs the named scheduled job once.
func (e *Env) RunScheduledJob(name string) {
	require.NoError(e.T, e.Server.Jobs.RunScheduled(e.T.Context(), name))
}

// WaitUntil polls condition until it holds.
func (e *Env) WaitUntil(condition func() bool) {
	e.T.Helper()
	require.Eventually(e.T, condition, time.Minute, 20*time.Millisecond)
}

// ParseTime parses an RFC 3339 instant.
func ParseTime(text string) time.Time {
	instant, err := time.Parse(time.RFC3339Nano, text)
	if err != nil {
		panic(err)
	}
	return instant
}

// GetSharedDatabase returns the database that New uses.
func GetSharedDatabase() *postgres.Database {
	return sharedDatabase.Database
}
