package attendance

import (
	"context"
	"errors"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
)

// GetAttendanceMonth is for the member, their manager chain and admins, and without coordinates for hr.
func (s *Service) GetAttendanceMonth(ctx context.Context, request api.GetAttendanceMonthRequestObject) (api.GetAttendanceMonthResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	memberID := optional.Get(request.Params.MemberID, caller.MemberID)
	err := organisation.RequireInScope(ctx, s.database.Queries, caller, memberID)
	isHROnly := errors.Is(err, apperror.ErrForbidden) && caller.HasPermission(api.PermissionHr)
	if err != nil && !isHROnly {
		return nil, err
	}
	firstDate, err := time.Parse("2006-01", request.Params.Month)
	if err != nil {
		return nil, err
	}
	dates := calendar.NewMonthRange(firstDate)
	timeline, err := LoadTimeline(ctx, s.database.Queries, caller, memberID, dates, s.now())
	if err != nil {
		return nil, err
	}
	if isHROnly {
		timeline.removeCoordinates()
	}
	return api.GetAttendanceMonth200JSONResponse{Days: timeline.ComputeDays(dates)}, nil
}
