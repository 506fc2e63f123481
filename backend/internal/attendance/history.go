package attendance

import (
	"context"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
)

// GetAttendanceMonth is for the member, their manager chain and admins.
func (s *Service) GetAttendanceMonth(ctx context.Context, request api.GetAttendanceMonthRequestObject) (api.GetAttendanceMonthResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	memberID := optional.Get(request.Params.MemberID, caller.MemberID)
	if err := organisation.RequireInScope(ctx, s.database.Queries, caller, memberID); err != nil {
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
	return api.GetAttendanceMonth200JSONResponse{Days: timeline.ComputeDays(dates)}, nil
}
