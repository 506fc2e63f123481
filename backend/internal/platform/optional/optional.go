// Package optional reads the optional fields of requests.
package optional

import (
	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
)

// Get returns the value of field, or fallback when field is absent.
func Get[T any](field *T, fallback T) T {
	if field == nil {
		return fallback
	}
	return *field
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
