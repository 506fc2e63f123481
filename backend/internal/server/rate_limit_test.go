package server_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"testing"

	"daymark/backend/internal/apitest"
	"daymark/backend/internal/server"
)

const attemptLimit = 3

func limitAttempts(options *server.Options) { options.Config.AuthRateLimitPerMin = attemptLimit }

func failLogin(env *apitest.Env, forwardedFor string) *apitest.Response {
	request := httptest.NewRequest(http.MethodPost, "/auth/login", strings.NewReader(`{"email":"a@acme.test","password":"wrong"}`))
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return env.NewAnonymousClient().SendRequest(request)
}

func TestFailedSignInsAreLimitedWhateverTheForwardedHeader(t *testing.T) {
	env := apitest.New(t, limitAttempts)
	for index := range attemptLimit {
		failLogin(env, fmt.Sprintf("198.51.100.%d", index)).RequireStatus(http.StatusUnauthorized)
	}

	failLogin(env, "198.51.100.9").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestClientsBehindATrustedProxyHaveSeparateLimits(t *testing.T) {
	env := apitest.New(t, limitAttempts, func(options *server.Options) {
		options.Config.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24")} // httptest's peer address.
	})
	for range attemptLimit {
		failLogin(env, "198.51.100.1")
	}

	failLogin(env, "198.51.100.2").RequireStatus(http.StatusUnauthorized)
}

func TestInviteGuessesAreLimited(t *testing.T) {
	client := apitest.New(t, limitAttempts).NewAnonymousClient()
	guess := JSON{"code": "ABCDEFGH", "email": apitest.GenerateEmail(), "password": apitest.Password, "name": "Eve"}
	for range attemptLimit {
		client.Post("/invites/accept", guess)
	}

	client.Post("/invites/accept", guess).RequireStatus(http.StatusTooManyRequests)
}

func TestInviteLookupsShareTheLimitOfGuesses(t *testing.T) {
	client := apitest.New(t, limitAttempts).NewAnonymousClient()
	guess := JSON{"code": "ABCDEFGH", "email": apitest.GenerateEmail(), "password": apitest.Password, "name": "Eve"}
	for range attemptLimit {
		client.Post("/invites/lookup", guess).RequireFieldError("code")
	}

	client.Post("/invites/lookup", guess).RequireStatus(http.StatusTooManyRequests)
	client.Post("/invites/accept", guess).RequireStatus(http.StatusTooManyRequests)
}

func TestResetRequestsAreLimited(t *testing.T) {
	client := apitest.New(t, limitAttempts).NewAnonymousClient()
	for range attemptLimit {
		client.Post("/auth/password-reset", JSON{"email": apitest.GenerateEmail()}).RequireSuccess()
	}

	client.Post("/auth/password-reset", JSON{"email": apitest.GenerateEmail()}).RequireStatus(http.StatusTooManyRequests)
}

func TestSuccessfulSignInsAreNotLimited(t *testing.T) {
	admin := apitest.New(t, limitAttempts).Register()
	for range 10 * attemptLimit {
		admin.Post("/auth/login", JSON{"email": admin.Email, "password": apitest.Password}).RequireSuccess()
	}
}
