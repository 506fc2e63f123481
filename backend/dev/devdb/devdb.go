// Package devdb creates and drops the databases of development, tests and benchmarks.
package devdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"daymark/backend/internal/platform/postgres"
)

// EmptyTemplate is PostgreSQL's default template database.
const EmptyTemplate = "template1"

// Parallel tests open many scratch databases, and PostgreSQL allows 100 connections by default.
const scratchMaxConnections = "6"

// GetURL returns DATABASE_URL, or the address of daymark_dev on localhost.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost/daymark_dev")
}

// Open connects to the database at databaseURL and migrates it, after creating it if it is missing.
func Open(ctx context.Context, databaseURL string) (*postgres.Database, error) {
	database, err := postgres.Open(ctx, databaseURL)
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok && pgErr.Code == pgerrcode.InvalidCatalogName {
		if err := executeOnServer(ctx, databaseURL, "CREATE DATABASE %s"); err != nil {
			return nil, err
		}
		database, err = postgres.Open(ctx, databaseURL)
	}
	if err != nil {
		return nil, err
	}
	return database, database.Migrate(ctx)
}

// Scratch is a migrated database with a random name, on the server that GetURL names.
type Scratch struct {
	*postgres.Database
	URL string
}

// OpenScratch creates an empty scratch database.
func OpenScratch(ctx context.Context) (*Scratch, error) {
	return CopyScratch(ctx, EmptyTemplate)
}

// CopyScratch creates a scratch database from the database templateName, which must have no connections.
func CopyScratch(ctx context.Context, templateName string) (*Scratch, error) {
	address, err := url.Parse(GetURL())
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	address.Path = "/daymark_scratch_" + strings.ToLower(rand.Text())
	statementFormat := "CREATE DATABASE %s TEMPLATE " + pgx.Identifier{templateName}.Sanitize()
	if err := executeOnServer(ctx, address.String(), statementFormat); err != nil {
		return nil, err
	}
	query := address.Query()
	query.Set("pool_max_conns", scratchMaxConnections)
	// A scratch database need not survive a crash, so a commit does not wait for the disk.
	query.Set("synchronous_commit", "off")
	pooledAddress := *address
	pooledAddress.RawQuery = query.Encode()
	database, err := Open(ctx, pooledAddress.String())
	return &Scratch{Database: database, URL: address.String()}, err
}

// Drop closes and deletes the database.
func (s *Scratch) Drop() error {
	s.Close()
	return executeOnServer(context.Background(), s.URL, "DROP DATABASE %s WITH (FORCE)")
}

// executeOnServer runs statementFormat, with the name of databaseURL's database, from the postgres database.
func executeOnServer(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize())
	config.Database = "postgres"
	conn, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	_, err = conn.Exec(ctx, statement)
	return err
}
