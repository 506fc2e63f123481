package server_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/apitest"
)

func TestMetricsCountRequestsByRouteAndStayOffTheAPI(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	admin.Get("/members/" + admin.ID.String()).RequireSuccess()
	recorder := httptest.NewRecorder()

	env.Server.Metrics.ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))

	require.Contains(t, recorder.Body.String(), `daymark_http_request_duration_seconds_count{method="GET",route="/members/{id}",status="200"} 1`)
	admin.Get("/metrics").RequireStatus(http.StatusNotFound)
}
