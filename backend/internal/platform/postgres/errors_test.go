package postgres

import (
	"fmt"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

func TestConnectionThatClosedDuringAQueryIsUnavailable(t *testing.T) {
	require.True(t, IsUnavailable(fmt.Errorf("read result: %w", pgconn.ErrConnClosed)))
}
