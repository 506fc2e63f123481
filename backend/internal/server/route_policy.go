package server

import (
	"context"
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5"

	"daymark/backend/internal/api"
	"daymark/backend/internal/files"
)

const (
	maxJSONBodyBytes = 1 << 20
	// A multipart body holds part headers and small fields beside its file.
	maxMultipartBodyBytes = files.MaxFileBytes + 64<<10

	requestTimeout  = 20 * time.Second
	transferTimeout = 10 * time.Minute
)

type route struct{ method, pattern string }

// routePolicy is the access rule and the limits that follow from an operation's entry in the OpenAPI file.
type routePolicy struct {
	isPublic     bool
	maxBodyBytes int64
	timeout      time.Duration
}

type routePolicies map[route]routePolicy

var loadRoutePolicies = sync.OnceValues(func() (routePolicies, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load embedded OpenAPI file: %w", err)
	}
	policies := routePolicies{}
	for pattern, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			policies[route{method, pattern}] = derivePolicy(operation)
		}
	}
	return policies, nil
})

func derivePolicy(operation *openapi3.Operation) routePolicy {
	policy := routePolicy{
		isPublic:     operation.Security != nil && len(*operation.Security) == 0,
		maxBodyBytes: maxJSONBodyBytes,
		timeout:      requestTimeout,
	}
	if body := operation.RequestBody; body != nil && body.Value.Content["multipart/form-data"] != nil {
		policy.maxBodyBytes, policy.timeout = maxMultipartBodyBytes, transferTimeout
	}
	if response := operation.Responses.Status(http.StatusOK); response != nil && response.Value.Headers["Content-Disposition"] != nil {
		policy.timeout = transferTimeout
	}
	if operation.Extensions["x-long-running"] == true {
		policy.timeout = transferTimeout
	}
	return policy
}

// getPolicy requires a request that has been routed.
func (p routePolicies) getPolicy(r *http.Request) routePolicy {
	return p[route{r.Method, chi.RouteContext(r.Context()).RoutePattern()}]
}

// applyLimits is a middleware that bounds the duration and the body of a request.
func (p routePolicies) applyLimits(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		policy := p.getPolicy(r)
		ctx, cancel := context.WithTimeout(r.Context(), policy.timeout)
		defer cancel()
		r = r.WithContext(ctx)
		r.Body = http.MaxBytesReader(w, r.Body, policy.maxBodyBytes)
		next.ServeHTTP(w, r)
	})
}
