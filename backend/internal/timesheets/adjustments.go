package timesheets

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
)

// ListTimesheetAdjustments is for managers, for their team and themselves, and for hr and admins.
func (s *Service) ListTimesheetAdjustments(ctx context.Context, request api.ListTimesheetAdjustmentsRequestObject) (api.ListTimesheetAdjustmentsResponseObject, error) {
	params := request.Params
	period, err := s.loadReviewPeriod(ctx, params.From, params.To)
	if err != nil {
		return nil, err
	}
	if len(period.locks) == 0 {
		return api.ListTimesheetAdjustments200JSONResponse{Items: []api.TimesheetAdjustment{}}, nil
	}
	items, nextCursor, err := collectPage(ctx, period, params.Cursor, params.Limit, period.loadAdjustments, getAdjustmentKey)
	return api.ListTimesheetAdjustments200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// loadAdjustments compares each locked day with the live one, so nothing that writes attendance needs to know of locks.
func (p period) loadAdjustments(ctx context.Context, members []member) ([]api.TimesheetAdjustment, error) {
	memberIDs := listMemberIDs(members)
	liveDays, err := p.loadLiveDays(ctx, p.queries, memberIDs)
	if err != nil {
		return nil, err
	}
	snapshotDays, err := p.loadSnapshotDays(ctx, p.queries, memberIDs)
	if err != nil {
		return nil, err
	}
	var adjustments []api.TimesheetAdjustment
	for _, row := range members {
		for index, day := range p.mergeDays(liveDays[row.ID], snapshotDays[row.ID]) {
			if current := liveDays[row.ID][index].Figures; day.IsLocked && !areFiguresEqual(day.Figures, current) {
				adjustments = append(adjustments, api.TimesheetAdjustment{
					MemberID: row.ID, Name: row.Name, Date: day.Date, Locked: day.Figures, Current: current,
				})
			}
		}
	}
	return adjustments, nil
}

func getAdjustmentKey(item api.TimesheetAdjustment) (itemKey, uuid.UUID) {
	return itemKey{MemberName: item.Name, Suffix: item.Date.Format(time.DateOnly)}, item.MemberID
}
