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

func TestMain(m *testing.M) { apitest.RunMain(m) }

func TestQueryWithCustomPlanMarkerIsNotPrepared(t *testing.T) {
	ctx := t.Context()

	names, err := postgres.QueryInTx(ctx, apitest.New(t).Database, func(tx *postgres.Tx) ([]string, error) {
		_, err := tx.ListAuditEntries(ctx, db.ListAuditEntriesParams{OrgID: uuid.New()})
		require.NoError(t, err)
		_, err = tx.ListPortalSites(ctx, uuid.New())
		require.NoError(t, err)
		rows, _ := tx.Conn.Query(ctx, "SELECT split_part(statement, ' ', 3) FROM pg_prepared_statements") // CollectRows returns the error.
		return pgx.CollectRows(rows, pgx.RowTo[string])
	})

	require.NoError(t, err)
	assert.Contains(t, names, "ListPortalSites")
	assert.NotContains(t, names, "ListAuditEntries")
}
