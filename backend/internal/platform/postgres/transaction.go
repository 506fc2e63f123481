package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"daymark/backend/internal/db"
)

// Tx runs the generated queries in a transaction.
type Tx struct {
	*db.Queries
	// Deferred takes queries whose rows and row count nobody reads. It saves a round trip by sending each
	// with the transaction's next statement or its commit, which then returns the query's error.
	Deferred *db.Queries

	conn *pgx.Conn
	// pending holds BEGIN and the deferred statements until they are sent.
	pending *pgx.Batch
	// finalErr refuses every later statement: the error of a pending one, or pgx.ErrTxClosed once conn is back in the pool.
	finalErr    error
	driverTx    pgx.Tx
	afterCommit []func()
}

// AfterCommit registers callback to run once the transaction has committed.
func (tx *Tx) AfterCommit(callback func()) {
	tx.afterCommit = append(tx.afterCommit, callback)
}

// GetDriverTx sends the pending statements and returns the transaction for a library that takes a pgx.Tx.
func (tx *Tx) GetDriverTx(ctx context.Context) (pgx.Tx, error) {
	results, err := tx.send(ctx)
	if err != nil {
		return nil, err
	}
	return tx.driverTx, results.Close()
}

// send is a sender that puts the pending statements first.
func (tx *Tx) send(ctx context.Context, statements ...*pgx.QueuedQuery) (pgx.BatchResults, error) {
	if tx.finalErr != nil {
		return nil, tx.finalErr
	}
	batch, pendingCount := tx.pending, tx.pending.Len()
	tx.pending = &pgx.Batch{}
	batch.QueuedQueries = append(batch.QueuedQueries, statements...)
	results := tx.conn.SendBatch(ctx, batch)
	if tx.driverTx == nil {
		tx.driverTx = results.Tx()
	}
	for range pendingCount {
		if _, tx.finalErr = results.Exec(); tx.finalErr != nil {
			_ = results.Close() // It repeats the error.
			return nil, tx.finalErr
		}
	}
	return results, nil
}

// deferredConn has no DBTX to embed, so a query that returns rows panics.
type deferredConn struct {
	db.DBTX
	tx *Tx
}

func (c deferredConn) Exec(_ context.Context, sql string, args ...any) (pgconn.CommandTag, error) {
	c.tx.pending.Queue(sql, args...)
	return pgconn.CommandTag{}, c.tx.finalErr
}

// RunInTx commits when run returns nil, and rolls back otherwise.
// run must query through tx alone: waiting for a second connection can deadlock the pool.
func (d *Database) RunInTx(ctx context.Context, run func(tx *Tx) error) error {
	tx := &Tx{pending: &pgx.Batch{}}
	tx.pending.BeginTx(pgx.TxOptions{})
	tx.Queries, tx.Deferred = newQueries(tx.send), db.New(deferredConn{tx: tx})
	if err := d.runAndCommit(ctx, tx, run); err != nil {
		return err
	}
	for _, callback := range tx.afterCommit {
		callback()
	}
	return nil
}

func (d *Database) runAndCommit(ctx context.Context, tx *Tx, run func(tx *Tx) error) error {
	conn, err := d.Pool.Acquire(ctx)
	if err != nil {
		return err
	}
	defer conn.Release() // It closes a connection that is still in a transaction.
	tx.conn = conn.Conn()
	defer func() { tx.finalErr = pgx.ErrTxClosed }()

	if err = run(tx); err == nil {
		err = tx.commit(ctx)
	}
	if err != nil && tx.conn.PgConn().TxStatus() != idleStatus {
		tx.rollBack(ctx)
	}
	return err
}

// rollBack also runs when ctx has ended, which keeps the connection in the pool.
func (tx *Tx) rollBack(ctx context.Context) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), cancelDelay)
	defer cancel()
	_, _ = tx.conn.Exec(ctx, "ROLLBACK") // After a failure the pool closes the connection.
}

// idleStatus is the transaction status of a connection outside a transaction.
const idleStatus = 'I'

func (tx *Tx) commit(ctx context.Context) error {
	tag, err := tx.GetConn().Exec(ctx, "COMMIT")
	if tag.String() == "ROLLBACK" {
		return pgx.ErrTxCommitRollback
	}
	return err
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
