package server

import (
	"context"
	"net/http"
	"net/netip"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/klauspost/compress/gzhttp"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/realtime"
	"daymark/backend/internal/platform/validation"
)

func newRouter(services *services, options Options, metrics *metrics) (http.Handler, error) {
	errorWriter := errorWriter{logger: options.Logger}
	policies, err := loadRoutePolicies()
	if err != nil {
		return nil, err
	}

	router := chi.NewRouter()
	router.Use(middleware.RequestID, newClientIPResolver(options.Config.TrustedProxies), newRequestLogger(options.Logger))
	router.Use(middleware.Recoverer, setResponseHeaders)
	router.NotFound(errorWriter.newHandler(apperror.ErrNotFound))
	router.MethodNotAllowed(errorWriter.newHandler(errMethodNotAllowed))

	router.Get("/live", services.hub.NewHandler(realtime.HandlerOptions{
		Authenticate: newSocketAuthenticator(services.authService), CheckOrigin: options.CheckSocketOrigin, WriteError: errorWriter.write,
	}))

	authenticate := newAuthenticator(services.authService, policies, errorWriter)
	// The last middleware of this list runs first.
	operations := api.NewStrictHandlerWithOptions(services,
		[]api.StrictMiddlewareFunc{validateRequest, policies.enforceReadOnly, newAuthRateLimiter(options.Config.AuthRateLimitPerMin)},
		api.StrictHTTPServerOptions{RequestErrorHandlerFunc: errorWriter.writeDecodeError, ResponseErrorHandlerFunc: errorWriter.write})
	api.HandlerWithOptions(operations, api.ChiServerOptions{
		BaseRouter:       router.With(metrics.observeRequest, policies.applyLimits, compressResponse, authenticate),
		ErrorHandlerFunc: errorWriter.writeDecodeError,
	})
	return router, nil
}

func newClientIPResolver(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(page.Map(trustedProxies, netip.Prefix.String)...)
}

func compressResponse(next http.Handler) http.Handler {
	return gzhttp.GzipHandler(next)
}

func setResponseHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		next.ServeHTTP(w, r)
	})
}

func validateRequest(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		if err := validation.ValidateRequest(request); err != nil {
			return nil, err
		}
		return next(ctx, w, r, request)
	}
}
