package server

import (
	"fmt"
	"net/http"
	"strings"
	"sync"

	"github.com/go-chi/chi/v5"

	"daymark/backend/internal/api"
	"daymark/backend/internal/auth"
	"daymark/backend/internal/organisation"
)

// newAuthenticator returns a middleware that requires a token unless the OpenAPI file marks the operation public.
// It runs after routing and before the body is read.
func newAuthenticator(authService *auth.Service, errorWriter errorWriter) (func(http.Handler) http.Handler, error) {
	publicRoutes, err := listPublicRoutes()
	if err != nil {
		return nil, err
	}
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if publicRoutes[route{r.Method, chi.RouteContext(r.Context()).RoutePattern()}] {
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
	}, nil
}

type route struct{ method, pattern string }

var listPublicRoutes = sync.OnceValues(func() (map[route]bool, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load embedded OpenAPI file: %w", err)
	}
	routes := map[route]bool{}
	for pattern, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security != nil && len(*operation.Security) == 0 {
				routes[route{method, pattern}] = true
			}
		}
	}
	return routes, nil
})
