package timesheets

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/page"
)

// period reads the timesheets of a range of dates for one caller.
type period struct {
	queries *db.Queries
	caller  organisation.Caller
	dates   calendar.Range
	now     time.Time
	// locks are those that overlap dates.
	locks []db.TimesheetLock
}

type member = db.ListTimesheetMembersRow

// memberFilter selects members in name order, from (firstName, firstID) on.
type memberFilter struct {
	firstName string
	firstID   uuid.UUID
	// skipsFirst leaves out the member firstID.
	skipsFirst bool
	search     string
	// managerID, if set, keeps only that manager and their team.
	managerID *uuid.UUID
}

func loadPeriod(ctx context.Context, queries *db.Queries, caller organisation.Caller, from, to, now time.Time) (period, error) {
	dates, err := calendar.NewRange(from, to)
	if err != nil {
		return period{}, err
	}
	locks, err := queries.ListActiveTimesheetLocks(ctx, caller.OrgID, dates.From, dates.To)
	return period{queries: queries, caller: caller, dates: dates, now: now, locks: locks}, err
}

func (p period) listLockIDs() []uuid.UUID {
	return page.Map(p.locks, func(lock db.TimesheetLock) uuid.UUID { return lock.ID })
}

func (p period) isLocked(date time.Time) bool {
	return slices.ContainsFunc(p.locks, func(lock db.TimesheetLock) bool { return !date.Before(lock.FromDate) && !date.After(lock.ToDate) })
}

func (p period) hasOpenDate() bool {
	for index := range p.dates.CountDays() {
		if !p.isLocked(calendar.AddDays(p.dates.From, index)) {
			return true
		}
	}
	return false
}

func (p period) listMembers(ctx context.Context, filter memberFilter, rowLimit int) ([]member, error) {
	params := db.ListTimesheetMembersParams{
		OrgID: p.caller.OrgID, ScopeID: p.caller.ScopeIDWith(api.PermissionHr), Search: filter.search, ManagerID: filter.managerID,
		FirstName: filter.firstName, FirstID: filter.firstID, RowLimit: rowLimit,
		FromDate: p.dates.From, ToDate: p.dates.To, LockIds: p.listLockIDs(),
		FromInstant: calendar.ResolveLocalTime(p.dates.From, 0, p.caller.Location),
		ToInstant:   calendar.ResolveLocalTime(calendar.AddDays(p.dates.To, 1), 0, p.caller.Location),
	}
	if filter.skipsFirst {
		params.SkippedID = filter.firstID
	}
	return p.queries.ListTimesheetMembers(ctx, params)
}

func listMemberIDs(members []member) []uuid.UUID {
	return page.Map(members, func(row member) uuid.UUID { return row.ID })
}
