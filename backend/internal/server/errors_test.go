package server_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/apitest"
)

func TestMissingTokenIsRefusedBeforeTheBodyIsRead(t *testing.T) {
	apitest.New(t).NewAnonymousClient().Post("/sites", []byte("{")).RequireError(401, "unauthenticated")
}

func TestMalformedJSONIs400(t *testing.T) {
	apitest.New(t).Register().Post("/sites", []byte("{")).RequireError(400, "malformed")
}

func TestValueOfTheWrongTypeIsNamed(t *testing.T) {
	body := apitest.New(t).Register().Post("/sites", JSON{"lat": "north"}).RequireError(400, "malformed")

	require.Contains(t, body.Fields, "lat")
}

func TestMalformedListElementIsNamedWithItsIndex(t *testing.T) {
	input := JSON{"points": []JSON{{}, {"at": "yesterday"}}}

	body := apitest.New(t).Register().Post("/track/batch", input).RequireError(400, "malformed")

	require.Contains(t, body.Fields, "points.1.at")
}

func TestOversizedBodyNamesTheLimit(t *testing.T) {
	body := apitest.New(t).Register().Post("/sites", JSON{"name": strings.Repeat("a", 1<<20)}).RequireError(413, "too_large")

	require.Contains(t, body.Message, "1 MiB")
}

func TestOversizedPageNamesTheLimit(t *testing.T) {
	require.Contains(t, apitest.New(t).Register().Get("/members?limit=201").RequireFieldError("limit"), "200")
}

func TestTextThatPostgreSQLCannotStoreIs422(t *testing.T) {
	admin := apitest.New(t).Register()

	admin.Patch("/me", JSON{"name": "a\x00b"}).RequireError(422, "invalid_value")
	admin.Get("/members?q=%ff").RequireError(422, "invalid_value")
}

func TestUnknownRouteAndMethodUseTheErrorFormat(t *testing.T) {
	client := apitest.New(t).NewAnonymousClient()

	client.Get("/unknown").RequireError(404, "not_found")
	client.Delete("/healthz").RequireError(405, "method_not_allowed")
}

func disconnectDatabase(t *testing.T, env *apitest.Env) {
	name := env.Database.Pool.Config().ConnConfig.Database
	_, err := apitest.GetSharedDatabase().Pool.Exec(t.Context(), "ALTER DATABASE "+name+" ALLOW_CONNECTIONS false")
	require.NoError(t, err)
	env.Database.Pool.Reset()
}

func TestUnreachableDatabaseIs503(t *testing.T) {
	admin := apitest.NewIsolated(t).Register()
	disconnectDatabase(t, admin.Env)

	admin.Get("/healthz").RequireError(503, "unavailable")
	admin.Get("/me").RequireError(503, "unavailable")
}

func TestUploadIsReadToItsEndBeforeA503(t *testing.T) {
	admin := apitest.NewIsolated(t).Register()
	disconnectDatabase(t, admin.Env)
	body := strings.NewReader(strings.Repeat("a", 2<<20))

	admin.SendRequest(httptest.NewRequest(http.MethodPost, "/files", body)).RequireError(503, "unavailable")

	require.Zero(t, body.Len())
}
