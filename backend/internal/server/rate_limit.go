package server

import (
	"context"
	"errors"
	"net/http"
	"runtime"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"
	"golang.org/x/sync/semaphore"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/apperror"
)

var errRateLimited = apperror.New(http.StatusTooManyRequests, "rate_limited", "Too many attempts. Wait a minute and try again.")

// countsSuccessByOperation lists the rate-limited operations. A refused attempt always counts.
// A successful sign-in does not, because a whole office may share one address.
var countsSuccessByOperation = map[string]bool{
	"Register":             true,
	"RequestPasswordReset": true,
	"Login":                false,
	"LookUpInvite":         false,
	"AcceptInvite":         false,
	"ResetPassword":        false,
	"DeleteAccount":        false,
	"DeleteOrganisation":   false,
	"ChangePassword":       false,
}

func newAuthRateLimiter(limitPerMin int) api.StrictMiddlewareFunc {
	limiter := httprate.NewRateLimiter(limitPerMin, time.Minute)
	// An attempt is counted after it ends. Limiting concurrency bounds the uncounted ones, and bcrypt's CPU use.
	concurrentAttempts := semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))

	return func(next api.StrictHandlerFunc, operationID string) api.StrictHandlerFunc {
		countsSuccess, isLimited := countsSuccessByOperation[operationID]
		if !isLimited {
			return next
		}
		return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
			if err := concurrentAttempts.Acquire(ctx, 1); err != nil {
				return nil, err
			}
			defer concurrentAttempts.Release(1)

			key := httprate.CanonicalizeIP(middleware.GetClientIP(ctx))
			_, attemptCount, err := limiter.Status(key)
			if err != nil {
				return nil, err
			}
			if attemptCount+0.5 >= float64(limitPerMin) { // The limiter rounds its sliding-window estimate.
				w.Header().Set("Retry-After", "60")
				return nil, errRateLimited
			}
			response, err := next(ctx, w, r, request)
			if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal || countsSuccess {
				limiter.OnLimit(w, r, key)
			}
			return response, err
		}
	}
}
