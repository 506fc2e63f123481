package scheduling

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/scheduling/planner"
)

var errInvalidDate = apperror.NewInvalidField("date", "Enter a valid date.")

// GetShiftOptions has the permissions of CreateShift.
func (s *Service) GetShiftOptions(ctx context.Context, request api.GetShiftOptionsRequestObject) (api.GetShiftOptionsResponseObject, error) {
	caller, err := organisation.RequireManager(ctx)
	if err != nil {
		return nil, err
	}
	queries, memberID, date := s.database.Queries, request.Params.MemberID, request.Params.Date.Time
	if !calendar.IsSupportedDate(date) {
		return nil, errInvalidDate
	}
	if err := organisation.RequireInScope(ctx, queries, caller, memberID); err != nil {
		return nil, err
	}
	week := GetWeek(date)
	members, err := loadPlannerMembers(ctx, queries, caller, []uuid.UUID{memberID}, week)
	if err != nil {
		return nil, err
	}
	minRest, err := loadMinRest(ctx, queries, caller.OrgID)
	if err != nil {
		return nil, err
	}
	templates, err := queries.ListActiveShiftTemplates(ctx, caller.OrgID)
	if err != nil {
		return nil, err
	}

	// An option replaces the cell's own shift.
	member := members[0]
	day, _ := week.FindIndex(date)
	member.Shifts = slices.DeleteFunc(member.Shifts, func(shift planner.Shift) bool { return shift.Day == day })
	options := page.Map(templates, func(template db.ListActiveShiftTemplatesRow) api.ShiftOption {
		candidate := toPlannerShift(buildShift(template, date, caller.Location), week, caller.Location)
		return api.ShiftOption{Template: toActiveTemplate(template), Warnings: listWarnings(member.FindConflicts(candidate, minRest))}
	})
	return api.GetShiftOptions200JSONResponse{Options: options}, nil
}

// listWarnings returns each warning that any of conflicts raises, once.
func listWarnings(conflicts ...planner.Conflicts) []api.ShiftWarning {
	warnings := []api.ShiftWarning{}
	for _, conflict := range conflicts {
		if conflict.IsOnLeave {
			warnings = append(warnings, api.ShiftWarningOnLeave)
		}
		if conflict.HasShortRest {
			warnings = append(warnings, api.ShiftWarningShortRest)
		}
		if conflict.IsAtWeeklyLimit {
			warnings = append(warnings, api.ShiftWarningSeventhShift)
		}
	}
	slices.Sort(warnings)
	return slices.Compact(warnings)
}
