package server

import (
	"errors"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestOnlyTransfersAndLongRunningOperationsGetTheLongTimeout(t *testing.T) {
	policies, err := loadRoutePolicies()

	require.NoError(t, err)
	require.Equal(t, transferTimeout, policies[route{http.MethodGet, "/timesheets/export"}].timeout)
	require.Equal(t, transferTimeout, policies[route{http.MethodGet, "/claims/export"}].timeout)
	require.Equal(t, transferTimeout, policies[route{http.MethodPost, "/files"}].timeout)
	require.Equal(t, transferTimeout, policies[route{http.MethodPost, "/timesheets/locks"}].timeout)
	require.Equal(t, transferTimeout, policies[route{http.MethodGet, "/timesheets/exceptions"}].timeout)
	require.Equal(t, transferTimeout, policies[route{http.MethodGet, "/timesheets/adjustments"}].timeout)
	require.Equal(t, requestTimeout, policies[route{http.MethodGet, "/members"}].timeout)
}

func TestErrorDuringADownloadAbortsTheConnection(t *testing.T) {
	recorder := httptest.NewRecorder()
	recorder.Header().Set("Content-Disposition", "attachment")
	writer := errorWriter{logger: slog.New(slog.DiscardHandler)}

	require.PanicsWithValue(t, http.ErrAbortHandler, func() {
		writer.write(recorder, httptest.NewRequest(http.MethodGet, "/claims/export", nil), errors.New("read failed"))
	})
}
