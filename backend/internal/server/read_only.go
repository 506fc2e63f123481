package server

import (
	"context"
	"net/http"
	"slices"

	"daymark/backend/internal/api"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
)

var errSubscriptionExpired = apperror.New(http.StatusForbidden, "subscription_expired",
	"Your organisation’s subscription has ended, so Daymark is read-only. Clocking and exports still work.")

// writesAllowedAfterExpiry keep people able to sign in, be paid for their time, stop tracking and leave.
var writesAllowedAfterExpiry = []string{
	"Logout", "ChangePassword", "CreateResetCode", "RegisterDevice",
	"CreateClockRecord", "UploadTrackBatch", "SetTrackingEnabled",
	"MarkNotificationsRead", "MarkThreadRead",
	"DeleteAccount", "DeleteOrganisation",
}

// enforceReadOnly refuses the other writes of an organisation whose subscription has expired.
func (p routePolicies) enforceReadOnly(next api.StrictHandlerFunc, operationID string) api.StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		isMemberWrite := r.Method != http.MethodGet && !p.getPolicy(r).isPublic
		if isMemberWrite && organisation.GetCaller(ctx).IsReadOnly && !slices.Contains(writesAllowedAfterExpiry, operationID) {
			return nil, errSubscriptionExpired
		}
		return next(ctx, w, r, request)
	}
}
