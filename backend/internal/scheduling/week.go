package scheduling

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/scheduling/planner"
	"daymark/backend/internal/workflow"
)

const (
	// restMarginDays is how many dates apart two shifts can be and still break the rest rule:
	// a shift and the rest each last up to 24 hours, and daylight saving can add one.
	restMarginDays = 3
	// nightEndHour ends the night. A night shift covers some time between midnight and this hour.
	nightEndHour = 5
)

var errInvalidWeekStart = apperror.NewInvalidField("week_start", "Choose a Monday.")

// cell is one member's date in the grid.
type cell struct {
	memberID uuid.UUID
	date     time.Time
}

func splitCells(cells []cell) (memberIDs []uuid.UUID, dates []time.Time) {
	for _, current := range cells {
		memberIDs, dates = append(memberIDs, current.memberID), append(dates, current.date)
	}
	return memberIDs, dates
}

// parseWeek returns the week that starts on weekStart, or a 422.
func parseWeek(weekStart api.Date) (calendar.Range, error) {
	if weekStart.Weekday() != time.Monday || !workflow.IsSupportedDate(weekStart.Time) {
		return calendar.Range{}, errInvalidWeekStart
	}
	return GetWeek(weekStart.Time), nil
}

// GetWeek returns the week, Monday to Sunday, that contains date.
func GetWeek(date time.Time) calendar.Range {
	monday := calendar.AddDays(date, -(int(date.Weekday())+planner.DayCount-1)%planner.DayCount)
	return calendar.Range{From: monday, To: calendar.AddDays(monday, planner.DayCount-1)}
}

// loadPlannerMembers returns the shifts and approved leave of each of memberIDs, in that order, without the shifts ignoredIDs.
func loadPlannerMembers(
	ctx context.Context, queries *db.Queries, caller organisation.Caller, memberIDs []uuid.UUID, week calendar.Range, ignoredIDs ...uuid.UUID,
) ([]planner.Member, error) {
	shifts, leaveDates, err := loadShiftsAndLeave(ctx, queries, caller.OrgID, memberIDs, week.Extend(restMarginDays), week)
	if err != nil {
		return nil, err
	}
	members, indexesByID := make([]planner.Member, len(memberIDs)), indexIDs(memberIDs)
	for _, shift := range shifts {
		if member := &members[indexesByID[shift.MemberID]]; !slices.Contains(ignoredIDs, shift.ID) {
			member.Shifts = append(member.Shifts, toPlannerShift(shift, week, caller.Location))
		}
	}
	for _, leave := range leaveDates {
		day, _ := week.FindIndex(leave.Date)
		members[indexesByID[leave.MemberID]].IsOnLeave[day] = true
	}
	return members, nil
}

// loadShiftsAndLeave returns the shifts of memberIDs on shiftDates, and their dates of approved leave in week.
func loadShiftsAndLeave(
	ctx context.Context, queries *db.Queries, orgID uuid.UUID, memberIDs []uuid.UUID, shiftDates, week calendar.Range,
) (shifts []api.Shift, leaveDates []db.ListApprovedLeaveDatesRow, err error) {
	err = postgres.RunPipelined(ctx, queries,
		func(queries *db.Queries) (err error) {
			shifts, err = LoadShifts(ctx, queries, orgID, memberIDs, shiftDates)
			return err
		},
		func(queries *db.Queries) (err error) {
			leaveDates, err = queries.ListApprovedLeaveDates(ctx, db.ListApprovedLeaveDatesParams{
				OrgID: orgID, MemberIDs: memberIDs, FromDate: week.From, ToDate: week.To,
			})
			return err
		},
	)
	return shifts, leaveDates, err
}

func toPlannerShift(shift api.Shift, week calendar.Range, location *time.Location) planner.Shift {
	day, _ := week.FindIndex(shift.Date.Time)
	passesMidnight := calendar.GetDate(shift.EndsAt.Add(-time.Second), location).After(shift.Date.Time)
	return planner.Shift{
		Day: day, StartsAt: shift.StartsAt.Unix(), EndsAt: shift.EndsAt.Unix(),
		IsNight: passesMidnight || shift.StartsAt.In(location).Hour() < nightEndHour,
	}
}

// buildShift returns the shift that a template gives on date, without an id, a member or the grace.
func buildShift(row db.ListActiveShiftTemplatesRow, date time.Time, location *time.Location) api.Shift {
	template := row.ShiftTemplate
	startsAt, endsAt := computePeriod(template, date, location)
	return api.Shift{
		Date: api.Date{Time: date}, TemplateID: template.ID, Name: template.Name, StartsAt: startsAt, EndsAt: endsAt,
		SiteID: template.SiteID, SiteName: row.SiteName,
	}
}

func indexIDs(ids []uuid.UUID) map[uuid.UUID]int {
	indexesByID := make(map[uuid.UUID]int, len(ids))
	for index, id := range ids {
		indexesByID[id] = index
	}
	return indexesByID
}
