package scheduling

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/scheduling/planner"
)

type gridMember = db.ListScheduleMembersRow

// GetSchedule is open to every member. Admins and `hr` see everyone, a manager their team,
// and an employee their manager's team, or the other members without a manager if they have none.
func (s *Service) GetSchedule(ctx context.Context, request api.GetScheduleRequestObject) (api.GetScheduleResponseObject, error) {
	caller, params := organisation.GetCaller(ctx), request.Params
	week, err := parseWeek(params.WeekStart)
	if err != nil {
		return nil, err
	}
	after, err := page.Parse(params.Cursor, params.Limit, "")
	if err != nil {
		return nil, err
	}
	members, err := s.listGridMembers(ctx, caller, params, week, after)
	if err != nil {
		return nil, err
	}
	templates, err := s.database.ListActiveShiftTemplates(ctx, caller.OrgID)
	if err != nil {
		return nil, err
	}
	schedule := api.ScheduleWeek{Templates: page.Map(templates, toActiveTemplate), Coverage: []api.DayCoverage{}}
	if optional.Get(params.Cursor, "") == "" {
		schedule.Coverage, err = s.loadCoverage(ctx, caller.OrgID, listGridMemberIDs(members), week, params.SiteID, schedule.Templates)
		if err != nil {
			return nil, err
		}
	}
	members = slices.DeleteFunc(members, func(member gridMember) bool { return !member.IsAfterCursor })
	members, schedule.NextCursor = page.Cut(members, after, func(member gridMember) (string, uuid.UUID) { return member.Name, member.ID })
	schedule.Items, err = s.loadRows(ctx, caller, members, week)
	return api.GetSchedule200JSONResponse(schedule), err
}

func (s *Service) listGridMembers(
	ctx context.Context, caller organisation.Caller, params api.GetScheduleParams, week calendar.Range, after page.Request[string],
) ([]gridMember, error) {
	query := db.ListScheduleMembersParams{
		OrgID: caller.OrgID, ScopeID: caller.ScopeIDWith(api.PermissionHr), CallerScopeID: caller.ScopeID(),
		ManagerID: params.ManagerID, MemberID: params.MemberID, SiteID: params.SiteID, Search: strings.TrimSpace(optional.Get(params.Q, "")),
		FromDate: week.From, ToDate: week.To, AfterName: after.Key, AfterID: after.ID,
	}
	if !caller.HasPermission(api.PermissionHr) {
		member, err := s.database.GetMember(ctx, caller.OrgID, caller.MemberID)
		if err != nil {
			return nil, err
		}
		// A manager sees their own manager's team only by asking for it, to choose a colleague for a swap.
		asksForPeers := params.ManagerID != nil && member.ManagerID != nil && *params.ManagerID == *member.ManagerID
		if !caller.IsManager() || asksForPeers {
			query.ScopeID, query.IncludesUnmanaged = optional.Get(member.ManagerID, member.ID), member.ManagerID == nil
		}
	}
	return s.database.ListScheduleMembers(ctx, query)
}

func (s *Service) loadRows(ctx context.Context, caller organisation.Caller, members []gridMember, week calendar.Range) ([]api.ScheduleRow, error) {
	memberIDs := listGridMemberIDs(members)
	shifts, err := LoadShifts(ctx, s.database.Queries, caller.OrgID, memberIDs, week)
	if err != nil {
		return nil, err
	}
	leaveDates, err := s.database.ListApprovedLeaveDates(ctx, db.ListApprovedLeaveDatesParams{
		OrgID: caller.OrgID, MemberIDs: memberIDs, FromDate: week.From, ToDate: week.To,
	})
	if err != nil {
		return nil, err
	}
	rows := page.Map(members, func(member gridMember) api.ScheduleRow {
		return api.ScheduleRow{
			MemberID: member.ID, Name: member.Name, CanEdit: caller.IsManager() && member.IsInCallerScope,
			Shifts: []api.Shift{}, LeaveDates: []api.Date{},
		}
	})
	indexesByID := indexIDs(memberIDs)
	for _, shift := range shifts {
		row := &rows[indexesByID[shift.MemberID]]
		row.Shifts = append(row.Shifts, shift)
	}
	for _, leave := range leaveDates {
		row := &rows[indexesByID[leave.MemberID]]
		row.LeaveDates = append(row.LeaveDates, api.Date{Time: leave.Date})
	}
	return rows, nil
}

// loadCoverage counts the shifts of memberIDs on each day. A headcount belongs to the whole organisation,
// so the required count is the part of it that other members' shifts leave to them.
func (s *Service) loadCoverage(
	ctx context.Context, orgID uuid.UUID, memberIDs []uuid.UUID, week calendar.Range, siteID *uuid.UUID, templates []api.ShiftTemplate,
) ([]api.DayCoverage, error) {
	memberCounts, err := s.database.CountMemberShifts(ctx, db.CountMemberShiftsParams{
		OrgID: orgID, MemberIDs: memberIDs, FromDate: week.From, ToDate: week.To, SiteID: siteID,
	})
	if err != nil {
		return nil, err
	}
	otherCounts := map[slotKey]int{}
	// Only a headcount makes other members' shifts matter.
	if slices.ContainsFunc(templates, func(template api.ShiftTemplate) bool { return slices.Max(template.RequiredHeadcount) > 0 }) {
		if otherCounts, err = countStaffedShifts(ctx, s.database.Queries, orgID, week, siteID); err != nil {
			return nil, err
		}
	}
	holidays, err := s.database.ListScheduleHolidays(ctx, orgID, week.From, week.To)
	if err != nil {
		return nil, err
	}
	coverage := make([]api.DayCoverage, planner.DayCount)
	for _, count := range memberCounts {
		day, _ := week.FindIndex(count.Date)
		coverage[day].AssignedCount += count.StaffedCount
		key := slotKey{day, count.TemplateID}
		otherCounts[key] = max(0, otherCounts[key]-count.StaffedCount)
	}
	for day := range coverage {
		coverage[day].Date = api.Date{Time: calendar.AddDays(week.From, day)}
		for _, template := range templates {
			if siteID == nil || (template.SiteID != nil && *template.SiteID == *siteID) {
				coverage[day].RequiredCount += max(0, template.RequiredHeadcount[day]-otherCounts[slotKey{day, template.ID}])
			}
		}
	}
	for _, holiday := range holidays {
		day, _ := week.FindIndex(holiday.Date)
		coverage[day].HolidayName = &holiday.Name
	}
	return coverage, nil
}

// countStaffedShifts counts the whole organisation's shifts in each slot of week. siteID may be nil.
func countStaffedShifts(ctx context.Context, queries *db.Queries, orgID uuid.UUID, week calendar.Range, siteID *uuid.UUID) (map[slotKey]int, error) {
	rows, err := queries.CountStaffedShifts(ctx, db.CountStaffedShiftsParams{OrgID: orgID, FromDate: week.From, ToDate: week.To, SiteID: siteID})
	counts := make(map[slotKey]int, len(rows))
	for _, row := range rows {
		day, _ := week.FindIndex(row.Date)
		counts[slotKey{day, row.TemplateID}] = row.StaffedCount
	}
	return counts, err
}

func listGridMemberIDs(members []gridMember) []uuid.UUID {
	return page.Map(members, func(member gridMember) uuid.UUID { return member.ID })
}

func toActiveTemplate(row db.ListActiveShiftTemplatesRow) api.ShiftTemplate {
	return toShiftTemplate(row.ShiftTemplate, row.SiteName)
}
