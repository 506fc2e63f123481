package postgres

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"daymark/backend/migrations"
)

// Migrate applies the pending migrations of Daymark and of the job queue.
func (d *Database) Migrate(ctx context.Context) error {
	// River's migrator fails when two replicas run it at once. Closing the connection releases the lock.
	lockConn, err := pgx.ConnectConfig(ctx, d.Pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect for migration lock: %w", err)
	}
	defer lockConn.Close(ctx)
	if _, err := lockConn.Exec(ctx, "SELECT pg_advisory_lock(hashtext('daymark_migrate'))"); err != nil {
		return fmt.Errorf("acquire migration lock: %w", err)
	}

	if err := d.migrateSchema(); err != nil {
		return fmt.Errorf("migrate schema: %w", err)
	}
	if err := d.migrateJobQueue(ctx); err != nil {
		return fmt.Errorf("migrate job queue: %w", err)
	}
	return nil
}

func (d *Database) migrateSchema() error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	target, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(d.Pool), &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer target.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", target)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}

func (d *Database) migrateJobQueue(ctx context.Context) error {
	migrator, err := rivermigrate.New(riverpgxv5.New(d.Pool), &rivermigrate.Config{Logger: slog.New(slog.DiscardHandler)})
	if err != nil {
		return err
	}
	_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, nil)
	return err
}
