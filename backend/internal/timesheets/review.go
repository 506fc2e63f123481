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
	period, err := s.openPeriod(ctx, params.From, params.To)
	if err != nil {
		return nil, err
	}
	items, nextCursor, err := collectPage(ctx, period, params.Cursor, params.Limit, listExceptions, getExceptionKey)
	return api.ListTimesheetExceptions200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// ListTimesheetAdjustments is for managers, for their team and themselves, and for hr and admins.
func (s *Service) ListTimesheetAdjustments(ctx context.Context, request api.ListTimesheetAdjustmentsRequestObject) (api.ListTimesheetAdjustmentsResponseObject, error) {
	params := request.Params
	period, err := s.openPeriod(ctx, params.From, params.To)
	if err != nil {
		return nil, err
	}
	if len(period.locks) == 0 {
		return api.ListTimesheetAdjustments200JSONResponse{Items: []api.TimesheetAdjustment{}}, nil
	}
	items, nextCursor, err := collectPage(ctx, period, params.Cursor, params.Limit, listAdjustments, getAdjustmentKey)
	return api.ListTimesheetAdjustments200JSONResponse{Items: items, NextCursor: nextCursor}, err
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
	return exceptions
}

// listAdjustments compares each locked day with the live one, so nothing that writes attendance needs to know of locks.
func listAdjustments(source sheet) []api.TimesheetAdjustment {
	var adjustments []api.TimesheetAdjustment
	for index, day := range source.days {
		if current := source.liveDays[index].Figures; day.IsLocked && !areFiguresEqual(day.Figures, current) {
			adjustments = append(adjustments, api.TimesheetAdjustment{
				MemberID: source.member.ID, Name: source.member.Name, Date: day.Date, Locked: day.Figures, Current: current,
			})
		}
	}
	return adjustments
}

// itemKey is the sort key of a derived item. Position orders the items of one member.
type itemKey struct {
	MemberName string `json:"member_name"`
	Position   string `json:"position"`
}

func getExceptionKey(item api.TimesheetException) (itemKey, uuid.UUID) {
	position := item.Date.Format(time.DateOnly) + string(item.Type) + optional.Get(item.RequestID, uuid.Nil).String()
	return itemKey{MemberName: item.Name, Position: position}, item.MemberID
}

func getAdjustmentKey(item api.TimesheetAdjustment) (itemKey, uuid.UUID) {
	return itemKey{MemberName: item.Name, Position: item.Date.Format(time.DateOnly)}, item.MemberID
}

// collectPage reads members from the cursor's on, until their items fill a page. getKey also returns the item's member id.
func collectPage[Item any](
	ctx context.Context, source period, cursor *string, limit *int, listItems func(sheet) []Item, getKey func(Item) (itemKey, uuid.UUID),
) ([]Item, *string, error) {
	after, err := page.Parse(cursor, limit, itemKey{})
	if err != nil {
		return nil, nil, err
	}
	getPosition := func(item Item) string {
		key, _ := getKey(item)
		return key.Position
	}
	items := []Item{}
	for sheets, err := range source.iterateBatches(ctx, memberFilter{firstName: after.Key.MemberName, firstID: after.ID}) {
		if err != nil {
			return nil, nil, err
		}
		for _, memberSheet := range sheets {
			memberItems := listItems(memberSheet)
			slices.SortFunc(memberItems, func(a, b Item) int { return strings.Compare(getPosition(a), getPosition(b)) })
			if memberSheet.member.ID == after.ID {
				memberItems = slices.DeleteFunc(memberItems, func(item Item) bool { return getPosition(item) <= after.Key.Position })
			}
			items = append(items, memberItems...)
		}
		if len(items) >= after.RowLimit() {
			break
		}
	}
	items, nextCursor := page.Cut(items, after, getKey)
	return items, nextCursor, nil
}
