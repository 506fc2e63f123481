package postgres

import (
	"context"
	"errors"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsNoRows reports whether a query that returns one row found none.
func IsNoRows(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}

// ReplaceNoRows returns replacement when err says that no row was found, and err otherwise.
func ReplaceNoRows(err, replacement error) error {
	if IsNoRows(err) {
		return replacement
	}
	return err
}

// IsViolation reports whether err is a violation of the named constraint or unique index.
func IsViolation(err error, constraintName string) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.ConstraintName == constraintName
}

// IsUnstorableValue reports whether PostgreSQL refused a parameter, such as text that contains U+0000.
func IsUnstorableValue(err error) bool {
	switch getErrorCode(err) {
	case pgerrcode.CharacterNotInRepertoire, pgerrcode.UntranslatableCharacter, pgerrcode.DatetimeFieldOverflow:
		return true
	}
	return false
}

// IsUnavailable reports whether err is a transient failure that a later attempt may not meet.
func IsUnavailable(err error) bool {
	code := getErrorCode(err)
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || pgconn.SafeToRetry(err) || errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.DeadlineExceeded) ||
		pgerrcode.IsConnectionException(code) || pgerrcode.IsOperatorIntervention(code) ||
		pgerrcode.IsInsufficientResources(code) || pgerrcode.IsTransactionRollback(code)
}

func getErrorCode(err error) string {
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgErr.Code
	}
	return ""
}
