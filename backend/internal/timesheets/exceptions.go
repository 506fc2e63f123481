package timesheets

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
)

var exceptionTypesByFlag = map[api.AttendanceFlag]api.ExceptionType{
	api.AttendanceFlagMissingClockOut: api.ExceptionTypeMissingClockOut,
	api.AttendanceFlagMissingClockIn:  api.ExceptionTypeMissingClockIn,
	api.AttendanceFlagWorkedOnLeave:   api.ExceptionTypeWorkedOnLeave,
	api.AttendanceFlagMockLocation:    api.ExceptionTypeMockLocation,
}

// ListTimesheetExceptions is for managers, for their team and themselves, and for hr and admins.
func (s *Service) ListTimesheetExceptions(ctx context.Context, request api.ListTimesheetExceptionsRequestObject) (api.ListTimesheetExceptionsResponseObject, error) {
	params := request.Params
	period, err := s.loadReviewPeriod(ctx, params.From, params.To)
	if err != nil {
		return nil, err
	}
	items, nextCursor, err := collectPage(ctx, period, params.Cursor, params.Limit, period.loadExceptions, getExceptionKey)
	return api.ListTimesheetExceptions200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (p period) loadExceptions(ctx context.Context, members []member) ([]api.TimesheetException, error) {
	sheets, err := p.loadSheets(ctx, members)
	return slices.Concat(page.Map(sheets, listExceptions)...), err
}

// listExceptions covers the dates that are not locked. A pending request is listed once, on the first of them.
func listExceptions(source sheet) []api.TimesheetException {
	var exceptions []api.TimesheetException
	add := func(date api.Date, exceptionType api.ExceptionType, requestID *uuid.UUID) {
		exceptions = append(exceptions, api.TimesheetException{
			MemberID: source.member.ID, Name: source.member.Name, Date: date, Type: exceptionType, RequestID: requestID,
		})
	}
	openDays := slices.DeleteFunc(slices.Clone(source.days), func(day api.TimesheetDay) bool { return day.IsLocked })
	for _, day := range openDays {
		if day.Figures.AbsentDayCount > 0 {
			add(day.Date, api.ExceptionTypeAbsent, nil)
		}
		for _, flag := range day.Flags {
			if exceptionType, ok := exceptionTypesByFlag[flag]; ok {
				add(day.Date, exceptionType, nil)
			}
		}
	}
	for _, request := range source.pendingRequests {
		isCovered := func(day api.TimesheetDay) bool {
			return !day.Date.Before(request.StartDate) && !day.Date.After(request.EndDate)
		}
		if index := slices.IndexFunc(openDays, isCovered); index >= 0 {
			add(openDays[index].Date, api.ExceptionTypePendingRequest, &request.ID)
		}
	}
	slices.SortFunc(exceptions, func(a, b api.TimesheetException) int { return strings.Compare(formatKeySuffix(a), formatKeySuffix(b)) })
	return exceptions
}

func getExceptionKey(item api.TimesheetException) (itemKey, uuid.UUID) {
	return itemKey{MemberName: item.Name, Suffix: formatKeySuffix(item)}, item.MemberID
}

func formatKeySuffix(item api.TimesheetException) string {
	return item.Date.Format(time.DateOnly) + string(item.Type) + optional.Get(item.RequestID, uuid.Nil).String()
}
