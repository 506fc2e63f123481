package main

import (
	"context"
	"crypto/md5"
	_ "embed"
	"fmt"
	"strconv"
	"sync/atomic"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"daymark/backend/dev/bench/data"
	"daymark/backend/dev/devdb"
	"daymark/backend/dev/harness"
	"daymark/backend/internal/platform/postgres"
)

const (
	replicaCount = 2
	// concurrency is the number of requests in flight, except during the rush.
	concurrency = 16
)

//go:embed shifts.sql
var shiftsScript string

// environment is one scenario's cluster, replicas and signed-in members.
type environment struct {
	deployment *harness.Deployment
	cluster    *cluster
	database   *postgres.Database
	// A replica is nil while it is down, so no request goes to a port that it has released.
	replicas     [replicaCount]atomic.Pointer[harness.Server]
	requestCount atomic.Int64

	// isExpectedFailure selects the failures that a client retries. With nil, every failure ends the scenario.
	isExpectedFailure func(error) bool
	retryCount        atomic.Int64

	adminToken                    string
	managerTokens, employeeTokens []string
}

func (e *environment) startProcesses(ctx context.Context) (err error) {
	if e.cluster, err = startCluster(ctx); err != nil {
		return err
	}
	if e.database, err = devdb.Open(ctx, e.cluster.getURL()); err != nil {
		return err
	}
	return runConcurrently(ctx, replicaCount, func(_ context.Context, index int) error { return e.startReplica(ctx, index) })
}

func (e *environment) startReplica(ctx context.Context, index int) error {
	replica, err := e.deployment.StartServer(ctx, e.cluster.getURL())
	e.replicas[index].Store(replica)
	return err
}

func (e *environment) stopProcesses() error {
	for index := range e.replicas {
		if replica := e.replicas[index].Load(); replica != nil {
			replica.StopProcess()
		}
	}
	if e.database != nil {
		e.database.Close()
	}
	if e.cluster == nil {
		return nil
	}
	return e.cluster.deleteCluster()
}

// selectReplica balances by round-robin. At most one replica is down at a time.
func (e *environment) selectReplica() *harness.Server {
	for {
		if replica := e.replicas[e.requestCount.Add(1)%replicaCount].Load(); replica != nil {
			return replica
		}
	}
}

// loadOrganisation loads the files of the benchmark's data set that match pattern, adds today's shifts and signs everyone in.
func (e *environment) loadOrganisation(ctx context.Context, employeeCount int, pattern string) error {
	if err := data.Load(ctx, e.database.Pool, employeeCount, pattern); err != nil {
		return err
	}
	if _, err := e.database.Pool.Exec(ctx, shiftsScript); err != nil {
		return fmt.Errorf("run shifts.sql: %w", err)
	}
	adminTokens, err := e.fetchTokens(ctx, "admin", 1)
	if err != nil {
		return err
	}
	e.adminToken = adminTokens[0]
	if e.managerTokens, err = e.fetchTokens(ctx, "manager", employeeCount/data.TeamSize); err != nil {
		return err
	}
	e.employeeTokens, err = e.fetchTokens(ctx, "employee", employeeCount)
	return err
}

func (e *environment) fetchTokens(ctx context.Context, role string, count int) ([]string, error) {
	tokens := make([]string, count)
	return tokens, runConcurrently(ctx, count, func(ctx context.Context, index int) (err error) {
		tokens[index], err = e.selectReplica().FetchToken(ctx, fmt.Sprintf("%s%d@bench.test", role, index), data.Password)
		return err
	})
}

// checkRowCount takes rows as "table WHERE condition".
func (e *environment) checkRowCount(ctx context.Context, expectedCount int, rows string, arguments ...any) error {
	var rowCount int
	if err := e.database.Pool.QueryRow(ctx, "SELECT count(*) FROM "+rows, arguments...).Scan(&rowCount); err != nil {
		return fmt.Errorf("count %s: %w", rows, err)
	}
	if rowCount != expectedCount {
		return fmt.Errorf("%s has %d rows; expected %d", rows, rowCount, expectedCount)
	}
	return nil
}

// deriveID equals the data set's SQL function derive_id.
func deriveID(kind string, number int) uuid.UUID {
	return md5.Sum([]byte(kind + strconv.Itoa(number)))
}

// runConcurrently calls run for each index below count, and stops at the first error.
func runConcurrently(ctx context.Context, count int, run func(ctx context.Context, index int) error) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(concurrency)
	for index := range count {
		group.Go(func() error { return run(ctx, index) })
	}
	return group.Wait()
}
