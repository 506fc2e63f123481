package timesheets

import (
	"context"
	"encoding/json"
	"fmt"
	"iter"
	"math"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/attendance"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

// batchDayCount bounds the member days that are in memory at once: 50 members for a month.
const batchDayCount = 50 * 31

// sheet is one member's period.
type sheet struct {
	member member
	// days has one element for each date: the snapshot on a locked date, and otherwise the live day.
	days            []api.TimesheetDay
	pendingRequests []db.ListPendingTimeRequestsRow
}

type daysByMember map[uuid.UUID][]api.TimesheetDay

func (p period) getBatchSize() int {
	return batchDayCount / max(p.dates.CountDays(), 31)
}

// iterateBatches yields the sheets of every member that filter selects. It yields an error last.
// It lists the members once, so that a concurrent rename neither skips nor repeats one.
func (p period) iterateBatches(ctx context.Context, filter memberFilter) iter.Seq2[[]sheet, error] {
	return func(yield func([]sheet, error) bool) {
		members, err := p.listMembers(ctx, filter, math.MaxInt32)
		if err != nil {
			yield(nil, err)
			return
		}
		for batch := range slices.Chunk(members, p.getBatchSize()) {
			if sheets, err := p.loadSheets(ctx, batch); !yield(sheets, err) || err != nil {
				return
			}
		}
	}
}

// loadSheets takes one round trip for any number of members. It derives no day when every date is locked.
func (p period) loadSheets(ctx context.Context, members []member) ([]sheet, error) {
	memberIDs := listMemberIDs(members)
	var liveDays, snapshotDays daysByMember
	var requests map[uuid.UUID][]db.ListPendingTimeRequestsRow
	err := postgres.RunPipelined(ctx, p.queries,
		func(queries *db.Queries) (err error) {
			if p.hasOpenDate() {
				liveDays, err = p.loadLiveDays(ctx, queries, memberIDs)
			}
			return err
		},
		func(queries *db.Queries) (err error) {
			if len(p.locks) > 0 {
				snapshotDays, err = p.loadSnapshotDays(ctx, queries, memberIDs)
			}
			return err
		},
		func(queries *db.Queries) (err error) {
			requests, err = p.loadPendingRequests(ctx, queries, memberIDs)
			return err
		},
	)
	if err != nil {
		return nil, err
	}
	return page.Map(members, func(row member) sheet {
		return sheet{member: row, days: p.mergeDays(liveDays[row.ID], snapshotDays[row.ID]), pendingRequests: requests[row.ID]}
	}), nil
}

// mergeDays returns a day for each date. A locked date is empty unless snapshotDays holds it, whatever has arrived since.
func (p period) mergeDays(liveDays, snapshotDays []api.TimesheetDay) []api.TimesheetDay {
	days := make([]api.TimesheetDay, p.dates.CountDays())
	for index := range days {
		if date := calendar.AddDays(p.dates.From, index); p.isLocked(date) {
			days[index] = api.TimesheetDay{Date: api.Date{Time: date}, Flags: []api.AttendanceFlag{}, Figures: newFigures(), IsLocked: true}
		} else {
			days[index] = liveDays[index]
		}
	}
	for _, day := range snapshotDays {
		if index, ok := p.dates.FindIndex(day.Date.Time); ok {
			day.IsLocked = true
			days[index] = day
		}
	}
	return days
}

// loadLiveDays derives a day for each date from attendance, without regard to locks.
func (p period) loadLiveDays(ctx context.Context, queries *db.Queries, memberIDs []uuid.UUID) (daysByMember, error) {
	timelines, err := attendance.LoadTimelines(ctx, queries, p.caller, memberIDs, p.dates, p.now)
	days := make(daysByMember, len(timelines))
	for memberID, timeline := range timelines {
		days[memberID] = page.Map(timeline.ComputeDays(p.dates), toTimesheetDay)
	}
	return days, err
}

// loadSnapshotDays returns every stored day of the period's locks, which can reach past its dates.
func (p period) loadSnapshotDays(ctx context.Context, queries *db.Queries, memberIDs []uuid.UUID) (daysByMember, error) {
	snapshots, err := queries.ListTimesheetSnapshots(ctx, p.caller.OrgID, p.listLockIDs(), memberIDs)
	if err != nil {
		return nil, err
	}
	days := daysByMember{}
	for _, snapshot := range snapshots {
		var storedDays []api.TimesheetDay
		if err := json.Unmarshal(snapshot.Days, &storedDays); err != nil {
			return nil, fmt.Errorf("decode snapshot of member %s: %w", snapshot.MemberID, err)
		}
		days[snapshot.MemberID] = append(days[snapshot.MemberID], storedDays...)
	}
	return days, nil
}

func (p period) loadPendingRequests(ctx context.Context, queries *db.Queries, memberIDs []uuid.UUID) (map[uuid.UUID][]db.ListPendingTimeRequestsRow, error) {
	rows, err := queries.ListPendingTimeRequests(ctx, db.ListPendingTimeRequestsParams{
		OrgID: p.caller.OrgID, MemberIDs: memberIDs, FromDate: p.dates.From, ToDate: p.dates.To,
	})
	requestsByMember := map[uuid.UUID][]db.ListPendingTimeRequestsRow{}
	for _, row := range rows {
		requestsByMember[row.MemberID] = append(requestsByMember[row.MemberID], row)
	}
	return requestsByMember, err
}
