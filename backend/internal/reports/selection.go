package reports

import (
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
)

// selection is the members and the period of one report.
type selection struct {
	caller    organisation.Caller
	managerID *uuid.UUID
	// scopeIDs are all contained in members.scope_ids of a selected member.
	scopeIDs []uuid.UUID
	dates    calendar.Range
	// fromInstant is inclusive and toInstant exclusive.
	fromInstant, toInstant, now time.Time
}

// newSelection lets the team filter only narrow the caller's scope.
func newSelection(caller organisation.Caller, permission api.Permission, params api.GetReportParams, now time.Time) (selection, error) {
	if !caller.IsManager() && !caller.HasPermission(permission) {
		return selection{}, apperror.ErrForbidden
	}
	dates, err := calendar.NewRange(params.From.Time, params.To.Time)
	if err != nil {
		return selection{}, err
	}
	return selection{
		caller: caller, managerID: params.ManagerID, dates: dates, now: now,
		scopeIDs:    []uuid.UUID{caller.ScopeIDWith(permission), optional.Get(params.ManagerID, caller.OrgID)},
		fromInstant: calendar.ResolveLocalTime(dates.From, 0, caller.Location),
		toInstant:   calendar.ResolveLocalTime(calendar.AddDays(dates.To, 1), 0, caller.Location),
	}, nil
}
