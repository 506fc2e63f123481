// Package optional handles values that may be absent, such as optional request fields and nullable columns.
package optional

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"
)

// Get returns the value of field, or fallback when field is absent.
func Get[T any](field *T, fallback T) T {
	if field == nil {
		return fallback
	}
	return *field
}

// Trim returns text without surrounding white space, or "" when text is absent.
func Trim(text *string) string {
	return strings.TrimSpace(Get(text, ""))
}

// Apply returns the result of a patch field that distinguishes absent (keep stored) from null (clear).
func Apply[T any](field nullable.Nullable[T], stored *T) *T {
	switch {
	case !field.IsSpecified():
		return stored
	case field.IsNull():
		return nil
	default:
		return new(field.MustGet())
	}
}

// GetID returns the id that the client chose for a new record, or generates one.
func GetID(clientID *uuid.UUID) uuid.UUID {
	if clientID == nil || *clientID == uuid.Nil {
		return uuid.New()
	}
	return *clientID
}

// IsEqual reports whether both values are absent, or both are present and equal.
func IsEqual[T comparable](a, b *T) bool {
	return a == b || (a != nil && b != nil && *a == *b)
}

// ToDate converts a nullable date column to its API type.
func ToDate(date *time.Time) *types.Date {
	if date == nil {
		return nil
	}
	return &types.Date{Time: *date}
}

// FromDate converts an optional API date to its column type.
func FromDate(date *types.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}
