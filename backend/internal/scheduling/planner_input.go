package scheduling

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/scheduling/planner"
)

const (
	// restMarginDays is how many dates apart two shifts can be and still break the rest rule:
	// a shift and the rest each last up to 24 hours, and daylight saving can add one.
	restMarginDays = 3
	// nightEndHour ends the night. A night shift covers some time between midnight and this hour.
	nightEndHour = 5
)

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

func toPlannerShift(shift api.Shift, week calendar.Range, location *time.Location) planner.Shift {
	day, _ := week.FindIndex(shift.Date.Time)
	passesMidnight := calendar.GetDate(shift.EndsAt.Add(-time.Second), location).After(shift.Date.Time)
	return planner.Shift{
		Day: day, StartsAt: shift.StartsAt.Unix(), EndsAt: shift.EndsAt.Unix(),
		IsNight: passesMidnight || shift.StartsAt.In(location).Hour() < nightEndHour,
	}
}
