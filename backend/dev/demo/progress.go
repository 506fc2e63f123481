package demo

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"daymark/backend/internal/platform/postgres"
)

// progress is the span of history that the database holds. The next run continues from its end.
type progress struct {
	firstDate, seededUntil time.Time
}

func loadProgress(ctx context.Context, pool *pgxpool.Pool) (saved progress, isFound bool, err error) {
	_, err = pool.Exec(ctx, `CREATE TABLE IF NOT EXISTS demo_progress (
		first_date timestamptz PRIMARY KEY, seeded_until timestamptz NOT NULL)`)
	if err != nil {
		return progress{}, false, err
	}
	err = pool.QueryRow(ctx, "SELECT first_date, seeded_until FROM demo_progress").Scan(&saved.firstDate, &saved.seededUntil)
	if postgres.IsNoRows(err) {
		return progress{}, false, nil
	}
	return saved, err == nil, err
}

func saveProgress(ctx context.Context, pool *pgxpool.Pool, saved progress) error {
	_, err := pool.Exec(ctx, `INSERT INTO demo_progress VALUES ($1, $2)
		ON CONFLICT (first_date) DO UPDATE SET seeded_until = excluded.seeded_until`, saved.firstDate, saved.seededUntil)
	return err
}
