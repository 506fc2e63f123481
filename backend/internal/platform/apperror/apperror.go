// Package apperror defines the one error type that reaches API clients.
package apperror

import (
	"fmt"
	"net/http"
)

// Error is a refusal. Message and the values of Fields are shown to the user.
type Error struct {
	Status  int
	Code    string
	Message string
	Fields  map[string]string
}

func (e *Error) Error() string {
	return fmt.Sprintf("request refused: status=%d code=%s fields=%v", e.Status, e.Code, e.Fields)
}

// Refusals that every domain shares.
var (
	ErrUnauthenticated = New(http.StatusUnauthorized, "unauthenticated", "Please sign in again.")
	ErrForbidden       = New(http.StatusForbidden, "forbidden", "Not available")
	ErrNotFound        = New(http.StatusNotFound, "not_found", "We couldn’t find that. It may have been removed.")
	ErrMalformedUpload = New(http.StatusBadRequest, "malformed", "The upload couldn’t be read. Try again.")
	ErrIDConflict      = NewConflict("id_conflict", "Someone else has already saved this.")
)

// New returns a refusal with any HTTP status.
func New(status int, code, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// NewConflict returns a 409: the request is valid, but the stored state does not allow it.
func NewConflict(code, message string) *Error {
	return New(http.StatusConflict, code, message)
}

// NewInvalid returns a 422 that concerns the request as a whole.
func NewInvalid(code, message string) *Error {
	return New(http.StatusUnprocessableEntity, code, message)
}

// NewInvalidField returns a 422 for the field at path, such as "items.0.amount_minor".
func NewInvalidField(path, message string) *Error {
	return NewInvalidFields(map[string]string{path: message})
}

// NewInvalidFields returns a 422 with a message for each field path.
func NewInvalidFields(fields map[string]string) *Error {
	err := NewInvalid("invalid", "Check the highlighted fields.")
	err.Fields = fields
	if len(fields) == 1 {
		for _, message := range fields {
			err.Message = message
		}
	}
	return err
}
