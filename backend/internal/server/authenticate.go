package server

import (
	"context"
	"net/http"
	"strings"

	"daymark/backend/internal/auth"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/realtime"
)

// newAuthenticator returns a middleware that requires a token unless the OpenAPI file marks the operation public.
// It runs after routing and before the body is read.
func newAuthenticator(authService *auth.Service, policies routePolicies, errorWriter errorWriter) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if policies.getPolicy(r).isPublic {
				next.ServeHTTP(w, r)
				return
			}
			caller, err := authService.Authenticate(r.Context(), strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "))
			if err != nil {
				errorWriter.write(w, r, err)
				return
			}
			next.ServeHTTP(w, r.WithContext(organisation.WithCaller(r.Context(), caller)))
		})
	}
}

func newSocketAuthenticator(authService *auth.Service) realtime.Authenticator {
	return func(ctx context.Context, token string) (realtime.Identity, error) {
		caller, err := authService.Authenticate(ctx, token)
		return realtime.Identity{OrgID: caller.OrgID, MemberID: caller.MemberID}, err
	}
}
