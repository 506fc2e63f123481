package scheduling

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/scheduling/planner"
)

// slotKey identifies one template on one day of a week.
type slotKey struct {
	day        int
	templateID uuid.UUID
}

// shiftFilter narrows the shifts of a week. A nil field selects all.
type shiftFilter struct {
	memberIDs   []uuid.UUID
	templateIDs []uuid.UUID
	siteID      *uuid.UUID
	// isActiveOnly leaves out the shifts of deactivated members.
	isActiveOnly bool
}

// loadCoverage counts the shifts that filter selects on each day. A headcount belongs to the whole organisation,
// so the required count is the part of it that other members' shifts leave to the members of filter.
func loadCoverage(
	ctx context.Context, queries *db.Queries, orgID uuid.UUID, week calendar.Range, filter shiftFilter, templates []api.ShiftTemplate,
) ([]api.DayCoverage, error) {
	requiredTemplates := slices.DeleteFunc(slices.Clone(templates), func(template api.ShiftTemplate) bool {
		return slices.Max(template.RequiredHeadcount) == 0 || filter.siteID != nil && !optional.IsEqual(template.SiteID, filter.siteID)
	})
	var memberCounts, totalCounts map[slotKey]int
	var holidays []db.ListScheduleHolidaysRow
	err := postgres.RunPipelined(ctx, queries,
		func(queries *db.Queries) (err error) {
			memberCounts, err = countStaffedShifts(ctx, queries, orgID, week, filter)
			return err
		},
		func(queries *db.Queries) (err error) {
			templateIDs := page.Map(requiredTemplates, func(template api.ShiftTemplate) uuid.UUID { return template.ID })
			totalCounts, err = countStaffedShifts(ctx, queries, orgID, week, shiftFilter{templateIDs: templateIDs, siteID: filter.siteID})
			return err
		},
		func(queries *db.Queries) (err error) {
			holidays, err = queries.ListScheduleHolidays(ctx, orgID, week.From, week.To)
			return err
		},
	)
	if err != nil {
		return nil, err
	}

	coverage := make([]api.DayCoverage, planner.DayCount)
	for slot, count := range memberCounts {
		coverage[slot.day].AssignedCount += count
	}
	for day := range coverage {
		coverage[day].Date = api.Date{Time: calendar.AddDays(week.From, day)}
		for _, template := range requiredTemplates {
			slot := slotKey{day, template.ID}
			otherCount := max(0, totalCounts[slot]-memberCounts[slot])
			coverage[day].RequiredCount += max(0, template.RequiredHeadcount[day]-otherCount)
		}
	}
	for _, holiday := range holidays {
		day, _ := week.FindIndex(holiday.Date)
		coverage[day].HolidayName = &holiday.Name
	}
	return coverage, nil
}

// countStaffedShifts counts the shifts in each slot of week, without those on approved leave.
func countStaffedShifts(ctx context.Context, queries *db.Queries, orgID uuid.UUID, week calendar.Range, filter shiftFilter) (map[slotKey]int, error) {
	rows, err := queries.CountStaffedShifts(ctx, db.CountStaffedShiftsParams{
		OrgID: orgID, FromDate: week.From, ToDate: week.To, MemberIDs: filter.memberIDs, TemplateIds: filter.templateIDs, SiteID: filter.siteID,
		ActiveOnly: filter.isActiveOnly,
	})
	counts := make(map[slotKey]int, len(rows))
	for _, row := range rows {
		day, _ := week.FindIndex(row.Date)
		counts[slotKey{day, row.TemplateID}] = row.StaffedCount
	}
	return counts, err
}
