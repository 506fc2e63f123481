package server

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"slices"
	"strings"

	"github.com/go-chi/chi/v5/middleware"
	jsonv2 "github.com/go-json-experiment/json"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/postgres"
)

const statusClientClosedRequest = 499

var (
	errMethodNotAllowed = apperror.New(http.StatusMethodNotAllowed, "method_not_allowed", "Not available")
	errUnstorableValue  = apperror.NewInvalid("invalid_value", "That contains a character or date that can’t be saved.")
	errCancelled        = apperror.New(statusClientClosedRequest, "cancelled", "The request was cancelled.")
	errUnavailable      = apperror.New(http.StatusServiceUnavailable, "unavailable", "Daymark is unavailable right now. Try again in a moment.")
	errInternal         = apperror.New(http.StatusInternalServerError, "internal", "Something went wrong on our side. Try again.")
)

// errorWriter is the one place where a Go error becomes an HTTP response.
type errorWriter struct {
	logger *slog.Logger
}

func (e errorWriter) write(w http.ResponseWriter, r *http.Request, err error) {
	refusal := toRefusal(err)
	if refusal.Status >= http.StatusInternalServerError {
		e.logger.Error("request failed", "request_id", middleware.GetReqID(r.Context()), "error", err)
		// Closing a connection with unread data resets it, and a client that is still uploading
		// then misses this response. applyLimits bounds the body.
		_, _ = io.Copy(io.Discard, r.Body)
	}
	if w.Header().Get("Content-Disposition") != "" {
		// A download has begun. Only a broken connection tells the client that it is incomplete.
		panic(http.ErrAbortHandler)
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(refusal.Status)
	_ = json.NewEncoder(w).Encode(api.ErrorBody{Code: refusal.Code, Message: refusal.Message, Fields: refusal.Fields})
}

// writeDecodeError answers a request whose parameters or body could not be decoded.
func (e errorWriter) writeDecodeError(w http.ResponseWriter, r *http.Request, err error) {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); !isTooLarge && !errors.Is(err, errTooManyValues) {
		refusal := apperror.New(http.StatusBadRequest, "malformed", "The request couldn’t be read.")
		if path := getMalformedPath(err); path != "" {
			refusal.Fields = map[string]string{path: "This is missing or has the wrong format."}
		}
		err = refusal
	}
	e.write(w, r, err)
}

func (e errorWriter) newHandler(refusal *apperror.Error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) { e.write(w, r, refusal) }
}

// toRefusal maps a query that found no row to 404, so a lookup by id returns its error unchanged.
func toRefusal(err error) *apperror.Error {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		message := fmt.Sprintf("That is too large. The limit is %d MiB.", tooLarge.Limit>>20)
		return apperror.New(http.StatusRequestEntityTooLarge, "too_large", message)
	}
	switch {
	case postgres.IsNoRows(err):
		return apperror.ErrNotFound
	case postgres.IsUnstorableValue(err):
		return errUnstorableValue
	case errors.Is(err, context.Canceled):
		return errCancelled
	case postgres.IsUnavailable(err):
		return errUnavailable
	default:
		return errInternal
	}
}

func getMalformedPath(err error) string {
	if valueErr, ok := errors.AsType[*jsonv2.SemanticError](err); ok {
		return strings.Join(slices.Collect(valueErr.JSONPointer.Tokens()), ".")
	}
	if formatErr, ok := errors.AsType[*api.InvalidParamFormatError](err); ok {
		return formatErr.ParamName
	}
	if requiredErr, ok := errors.AsType[*api.RequiredParamError](err); ok {
		return requiredErr.ParamName
	}
	return ""
}
