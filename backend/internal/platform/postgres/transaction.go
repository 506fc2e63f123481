package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"

	"daymark/backend/internal/db"
)

// Tx runs the generated queries in a transaction.
type Tx struct {
	*db.Queries
	Conn        pgx.Tx
	afterCommit []func()
}

// AfterCommit registers callback to run once the transaction has committed.
func (tx *Tx) AfterCommit(callback func()) {
	tx.afterCommit = append(tx.afterCommit, callback)
}

// RunInTx commits when run returns nil, and rolls back otherwise.
// run must query through tx alone: waiting for a second connection can deadlock the pool.
func (d *Database) RunInTx(ctx context.Context, run func(tx *Tx) error) error {
	var tx Tx
	err := pgx.BeginFunc(ctx, d.Pool, func(conn pgx.Tx) error {
		tx = Tx{Queries: newQueries(conn), Conn: conn}
		return run(&tx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.afterCommit {
		callback()
	}
	return nil
}

// QueryInTx is RunInTx for a function with a result.
func QueryInTx[T any](ctx context.Context, database *Database, run func(tx *Tx) (T, error)) (T, error) {
	var result T
	err := database.RunInTx(ctx, func(tx *Tx) (err error) {
		result, err = run(tx)
		return err
	})
	return result, err
}
