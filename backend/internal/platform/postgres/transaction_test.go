package postgres_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/apitest"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/postgres"
)

const failingSQL = "SELECT 1 / 0"

func insertUser(t *testing.T, queries *db.Queries, id uuid.UUID) {
	_, err := queries.GetConn().Exec(t.Context(), "INSERT INTO users VALUES ($1, $2, '')", id, id.String())
	require.NoError(t, err)
}

func hasUser(t *testing.T, queries *db.Queries, id uuid.UUID) (isStored bool) {
	require.NoError(t, queries.GetConn().QueryRow(t.Context(), "SELECT EXISTS (SELECT FROM users WHERE id = $1)", id).Scan(&isStored))
	return isStored
}

func TestErrorRollsBackTheFirstStatement(t *testing.T) {
	database, id := apitest.New(t).Database, uuid.New()

	err := database.RunInTx(t.Context(), func(tx *postgres.Tx) error {
		insertUser(t, tx.Queries, id)
		return assert.AnError
	})

	require.ErrorIs(t, err, assert.AnError)
	assert.False(t, hasUser(t, database.Queries, id))
}

func TestDeferredStatementIsCommitted(t *testing.T) {
	database, id := apitest.New(t).Database, uuid.New()

	err := database.RunInTx(t.Context(), func(tx *postgres.Tx) error {
		insertUser(t, tx.Deferred, id)
		return nil
	})

	require.NoError(t, err)
	assert.True(t, hasUser(t, database.Queries, id))
}

func TestDeferredStatementRunsBeforeTheNextOne(t *testing.T) {
	id := uuid.New()

	isStored, err := postgres.QueryInTx(t.Context(), apitest.New(t).Database, func(tx *postgres.Tx) (bool, error) {
		insertUser(t, tx.Deferred, id)
		return hasUser(t, tx.Queries, id), nil
	})

	require.NoError(t, err)
	assert.True(t, isStored)
}

func TestFailedDeferredStatementRollsBack(t *testing.T) {
	database, id := apitest.New(t).Database, uuid.New()

	err := database.RunInTx(t.Context(), func(tx *postgres.Tx) error {
		insertUser(t, tx.Queries, id)
		_, err := tx.Deferred.GetConn().Exec(t.Context(), failingSQL)
		return err
	})

	require.ErrorContains(t, err, "division by zero")
	assert.False(t, hasUser(t, database.Queries, id))
}

func TestIgnoredErrorFailsTheCommit(t *testing.T) {
	err := apitest.New(t).Database.RunInTx(t.Context(), func(tx *postgres.Tx) error {
		_, _ = tx.GetConn().Exec(t.Context(), failingSQL)
		return nil
	})

	assert.ErrorIs(t, err, pgx.ErrTxCommitRollback)
}

func TestEndedTransactionRefusesStatements(t *testing.T) {
	ended, err := postgres.QueryInTx(t.Context(), apitest.New(t).Database, func(tx *postgres.Tx) (*postgres.Tx, error) { return tx, nil })
	require.NoError(t, err)

	for _, queries := range []*db.Queries{ended.Queries, ended.Deferred} {
		_, err := queries.GetConn().Exec(t.Context(), "SELECT 1")
		assert.ErrorIs(t, err, pgx.ErrTxClosed)
	}
}

func TestLostConnectionIsUnavailable(t *testing.T) {
	err := apitest.New(t).Database.RunInTx(t.Context(), func(tx *postgres.Tx) error {
		tx.AfterCommit(func() { t.Error("AfterCommit ran without a commit") })
		_, err := tx.Deferred.GetConn().Exec(t.Context(), "SELECT pg_terminate_backend(pg_backend_pid())")
		return err
	})

	assert.True(t, postgres.IsUnavailable(err), err)
}
