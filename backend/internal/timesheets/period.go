package timesheets

import (
	"context"
	"encoding/json"
	"fmt"
	"iter"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/attendance"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/page"
)

// batchDayCount bounds the member days that are in memory at once: 200 members for a month.
const batchDayCount = 200 * 31

// period reads the timesheets of a range of dates for one caller.
type period struct {
	queries *db.Queries
	caller  organisation.Caller
	dates   calendar.Range
	now     time.Time
	locks   []db.TimesheetLock
}

// sheet is one member's period. Both slices of days have one element for each date.
type sheet struct {
	member db.ListTimesheetMembersRow
	// days are what is reported: the snapshot on a locked date, and otherwise the live day.
	days            []api.TimesheetDay
	liveDays        []api.TimesheetDay
	pendingRequests []db.ListPendingTimeRequestsRow
}

func loadPeriod(ctx context.Context, queries *db.Queries, caller organisation.Caller, from, to api.Date, now time.Time) (period, error) {
	dates, err := calendar.NewRange(from.Time, to.Time)
	if err != nil {
		return period{}, err
	}
	locks, err := queries.ListActiveTimesheetLocks(ctx, caller.OrgID, dates.From, dates.To)
	return period{queries: queries, caller: caller, dates: dates, now: now, locks: locks}, err
}

func (p period) recordAudit(ctx context.Context, category api.AuditCategory, summary string) error {
	return audit.Record(ctx, p.queries, audit.NewEntry(p.caller, p.now, category, summary))
}

func (p period) listLockIDs() []uuid.UUID {
	return page.Map(p.locks, func(lock db.TimesheetLock) uuid.UUID { return lock.ID })
}

func (p period) isLocked(date time.Time) bool {
	return slices.ContainsFunc(p.locks, func(lock db.TimesheetLock) bool { return !date.Before(lock.FromDate) && !date.After(lock.ToDate) })
}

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

func (p period) listMembers(ctx context.Context, filter memberFilter, rowLimit int) ([]db.ListTimesheetMembersRow, error) {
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

// iterateBatches yields the sheets of every member that filter selects. It yields an error last.
// It lists the members once, so that a concurrent rename neither skips nor repeats one.
func (p period) iterateBatches(ctx context.Context, filter memberFilter) iter.Seq2[[]sheet, error] {
	batchSize := batchDayCount / max(p.dates.CountDays(), 31)
	return func(yield func([]sheet, error) bool) {
		members, err := p.listMembers(ctx, filter, math.MaxInt32)
		if err != nil {
			yield(nil, err)
			return
		}
		for batch := range slices.Chunk(members, batchSize) {
			if sheets, err := p.loadSheets(ctx, batch); !yield(sheets, err) || err != nil {
				return
			}
		}
	}
}

// loadSheets makes the same number of queries for any number of members.
func (p period) loadSheets(ctx context.Context, members []db.ListTimesheetMembersRow) ([]sheet, error) {
	memberIDs := page.Map(members, func(member db.ListTimesheetMembersRow) uuid.UUID { return member.ID })
	timelines, err := attendance.LoadTimelines(ctx, p.queries, p.caller, memberIDs, p.dates, p.now)
	if err != nil {
		return nil, err
	}
	sheets, sheetsByMember := make([]sheet, len(members)), map[uuid.UUID]*sheet{}
	for index, member := range members {
		liveDays := page.Map(timelines[member.ID].ComputeDays(p.dates), toTimesheetDay)
		sheets[index] = sheet{member: member, liveDays: liveDays, days: page.Map(liveDays, p.clearLockedDay)}
		sheetsByMember[member.ID] = &sheets[index]
	}
	requests, err := p.queries.ListPendingTimeRequests(ctx, db.ListPendingTimeRequestsParams{
		OrgID: p.caller.OrgID, MemberIDs: memberIDs, FromDate: p.dates.From, ToDate: p.dates.To,
	})
	if err != nil {
		return nil, err
	}
	for _, request := range requests {
		own := sheetsByMember[request.MemberID]
		own.pendingRequests = append(own.pendingRequests, request)
	}
	return sheets, p.applySnapshots(ctx, memberIDs, sheetsByMember)
}

// clearLockedDay makes a locked date empty unless a snapshot holds it, whatever has arrived since.
func (p period) clearLockedDay(day api.TimesheetDay) api.TimesheetDay {
	if !p.isLocked(day.Date.Time) {
		return day
	}
	return api.TimesheetDay{Date: day.Date, Flags: []api.AttendanceFlag{}, Figures: newFigures(), IsLocked: true}
}

func (p period) applySnapshots(ctx context.Context, memberIDs []uuid.UUID, sheetsByMember map[uuid.UUID]*sheet) error {
	if len(p.locks) == 0 {
		return nil
	}
	snapshots, err := p.queries.ListTimesheetSnapshots(ctx, p.caller.OrgID, p.listLockIDs(), memberIDs)
	if err != nil {
		return err
	}
	for _, snapshot := range snapshots {
		var days []api.TimesheetDay
		if err := json.Unmarshal(snapshot.Days, &days); err != nil {
			return fmt.Errorf("decode snapshot of member %s: %w", snapshot.MemberID, err)
		}
		for _, day := range days {
			if index, ok := p.dates.FindIndex(day.Date.Time); ok {
				day.IsLocked = true
				sheetsByMember[snapshot.MemberID].days[index] = day
			}
		}
	}
	return nil
}
