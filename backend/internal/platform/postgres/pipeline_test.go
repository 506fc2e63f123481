package postgres_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/apitest"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/postgres"
)

// roundTripSQL identifies a round trip, because its statements share one implicit transaction.
const roundTripSQL = "SELECT now()"

func newValueStep[Value any](t *testing.T, sql string, target *Value) postgres.Step {
	return func(queries *db.Queries) (err error) {
		*target, err = queryValue[Value](t, queries, sql)
		return err
	}
}

func TestEachStepGetsItsOwnResult(t *testing.T) {
	var values [3]int

	err := postgres.RunPipelined(t.Context(), apitest.New(t).Database.Queries,
		newValueStep(t, "SELECT 1", &values[0]), newValueStep(t, "SELECT /* custom_plan */ 2", &values[1]), newValueStep(t, "SELECT 3", &values[2]))

	require.NoError(t, err)
	assert.Equal(t, [3]int{1, 2, 3}, values)
}

func TestNestedStepsShareTheOuterRoundTrip(t *testing.T) {
	var outer, firstInner, secondInner time.Time
	runInner := func(queries *db.Queries) error {
		return postgres.RunPipelined(t.Context(), queries, newValueStep(t, roundTripSQL, &firstInner), newValueStep(t, roundTripSQL, &secondInner))
	}

	err := postgres.RunPipelined(t.Context(), apitest.New(t).Database.Queries, runInner, newValueStep(t, roundTripSQL, &outer))

	require.NoError(t, err)
	assert.Equal(t, []time.Time{outer, outer}, []time.Time{firstInner, secondInner})
}

func TestSecondQueryOfAStepTakesTheNextRoundTrip(t *testing.T) {
	var first, second, other time.Time
	queryTwice := func(queries *db.Queries) error {
		return errors.Join(newValueStep(t, roundTripSQL, &first)(queries), newValueStep(t, roundTripSQL, &second)(queries))
	}

	err := postgres.RunPipelined(t.Context(), apitest.New(t).Database.Queries, queryTwice, newValueStep(t, roundTripSQL, &other))

	require.NoError(t, err)
	assert.Equal(t, first, other)
	assert.True(t, second.After(first))
}

func TestPipelineReturnsTheErrorOfAStatement(t *testing.T) {
	var value int

	err := postgres.RunPipelined(t.Context(), apitest.New(t).Database.Queries, newValueStep(t, "SELECT 1 / 0", &value), newValueStep(t, "SELECT 1", &value))

	assert.ErrorContains(t, err, "division by zero")
}

func TestPipelineReturnsTheErrorOfAStep(t *testing.T) {
	var value int

	err := postgres.RunPipelined(t.Context(), apitest.New(t).Database.Queries,
		newValueStep(t, "SELECT 1", &value), func(*db.Queries) error { return assert.AnError })

	assert.ErrorIs(t, err, assert.AnError)
}

func TestStepThatPanicsReleasesTheConnection(t *testing.T) {
	var value int
	panicAfterQuery := func(queries *db.Queries) error {
		panic(newValueStep(t, "SELECT 1", &value)(queries))
	}

	// The transaction can commit only if its connection has no unread result.
	err := apitest.New(t).Database.RunInTx(t.Context(), func(tx *postgres.Tx) error {
		require.Panics(t, func() {
			_ = postgres.RunPipelined(t.Context(), tx.Queries, panicAfterQuery, newValueStep(t, "SELECT 2", &value))
		})
		return nil
	})

	assert.NoError(t, err)
}
