package postgres_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/postgres"
)

func TestCancelledTransactionKeepsItsConnection(t *testing.T) {
	database := apitest.NewIsolated(t).Database
	ctx, cancel := context.WithCancel(t.Context())
	var isConnectionClosed func() bool

	err := database.RunInTx(ctx, func(tx *postgres.Tx) error {
		driverTx, err := tx.GetDriverTx(ctx)
		require.NoError(t, err)
		isConnectionClosed = driverTx.Conn().IsClosed
		cancel()
		return nil
	})

	require.ErrorIs(t, err, context.Canceled)
	assert.False(t, isConnectionClosed())
}

func TestCancelledTransactionIsRolledBack(t *testing.T) {
	database, id := apitest.New(t).Database, uuid.New()
	ctx, cancel := context.WithCancel(t.Context())

	err := database.RunInTx(ctx, func(tx *postgres.Tx) error {
		insertUser(t, tx.Queries, id)
		cancel()
		return nil
	})

	require.ErrorIs(t, err, context.Canceled)
	assert.False(t, hasUser(t, database.Queries, id))
}

func TestPlanOfAnEmptyTableUsesAnIndex(t *testing.T) {
	database := apitest.NewIsolated(t).Database
	_, err := database.Pool.Exec(t.Context(), "VACUUM ANALYZE holidays")
	require.NoError(t, err)

	plan, err := queryValue[string](t, database.Queries, "EXPLAIN (FORMAT YAML) SELECT name FROM holidays WHERE org_id = (SELECT gen_random_uuid())")

	require.NoError(t, err)
	assert.NotContains(t, plan, "Seq Scan")
}
