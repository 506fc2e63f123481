package postgres

import (
	"context"
	"strings"

	"github.com/jackc/pgx/v5"

	"daymark/backend/internal/db"
)

// customPlanMarker follows the SELECT of a :many query whose best plan depends on its parameters,
// such as optional filters or a scope that is a team or a whole organisation.
// PostgreSQL otherwise may keep one generic plan from the sixth execution on.
const customPlanMarker = "/* custom_plan */"

// planSelector runs a query with customPlanMarker as an unnamed statement, which is planned for each call.
type planSelector struct{ db.DBTX }

func (p planSelector) Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error) {
	if strings.Contains(sql, customPlanMarker) {
		args = append([]any{pgx.QueryExecModeCacheDescribe}, args...)
	}
	return p.DBTX.Query(ctx, sql, args...)
}

func newQueries(conn db.DBTX) *db.Queries {
	return db.New(planSelector{conn})
}
