package attendance

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/scheduling"
)

// shiftMarginDays is how many dates away a shift can still affect the work date of a record.
const shiftMarginDays = 2

// loadWindow bounds the shifts and records that can affect a range of work dates.
type loadWindow struct {
	shiftDates             calendar.Range
	recordsFrom, recordsTo time.Time
}

// newLoadWindow reaches back to the clock-in of the earliest possible clock-out,
// and forward to the clock-out of a clock-in at the end of a shift that ends on the next date.
func newLoadWindow(dates calendar.Range, location *time.Location) loadWindow {
	return loadWindow{
		shiftDates:  dates.Extend(shiftMarginDays),
		recordsFrom: calendar.ResolveLocalTime(dates.From, 0, location).Add(-maxPairDuration),
		recordsTo:   calendar.ResolveLocalTime(calendar.AddDays(dates.To, 2), 0, location).Add(maxPairDuration),
	}
}

// LoadTimeline returns a timeline that determines the days of one member on dates. It checks no permission.
func LoadTimeline(ctx context.Context, queries *db.Queries, caller organisation.Caller, memberID uuid.UUID, dates calendar.Range, now time.Time) (Timeline, error) {
	timelines, err := LoadTimelines(ctx, queries, caller, []uuid.UUID{memberID}, dates, now)
	if err != nil {
		return Timeline{}, err
	}
	return *timelines[memberID], nil
}

// LoadClockTimeline is LoadTimeline without leave, holidays and overtime. It saves a query for a caller that reads only records.
func LoadClockTimeline(ctx context.Context, queries *db.Queries, caller organisation.Caller, memberID uuid.UUID, dates calendar.Range, now time.Time) (Timeline, error) {
	timelines, err := loadClockTimelines(ctx, queries, caller, []uuid.UUID{memberID}, dates, now)
	if err != nil {
		return Timeline{}, err
	}
	return *timelines[memberID], nil
}

// GetCurrentDates returns the work dates that Timeline.ComputeCurrentDay can return at now.
func GetCurrentDates(now time.Time, location *time.Location) calendar.Range {
	earliestClockIn := now.Add(-MaxDutyDuration)
	return calendar.Range{
		From: calendar.AddDays(calendar.GetDate(earliestClockIn, location), -1),
		To:   calendar.GetDate(now.Add(MaxFutureDuration+shiftMargin), location),
	}
}

// LoadTimelines is LoadTimeline for several members, in the same one round trip.
func LoadTimelines(
	ctx context.Context, queries *db.Queries, caller organisation.Caller, memberIDs []uuid.UUID, dates calendar.Range, now time.Time,
) (map[uuid.UUID]*Timeline, error) {
	var timelines map[uuid.UUID]*Timeline
	var stored annotations
	err := postgres.RunPipelined(ctx, queries,
		func(queries *db.Queries) (err error) {
			timelines, err = loadClockTimelines(ctx, queries, caller, memberIDs, dates, now)
			return err
		},
		func(queries *db.Queries) (err error) {
			stored, err = loadAnnotations(ctx, queries, caller.OrgID, memberIDs, dates)
			return err
		})
	if err != nil {
		return nil, err
	}
	for _, timeline := range timelines {
		timeline.annotations.Holidays = stored.Holidays
	}
	for _, leave := range stored.Leave {
		own := &timelines[leave.MemberID].annotations
		own.Leave = append(own.Leave, leave)
	}
	for _, overtime := range stored.Overtime {
		own := &timelines[overtime.MemberID].annotations
		own.Overtime = append(own.Overtime, overtime)
	}
	return timelines, nil
}

func loadClockTimelines(
	ctx context.Context, queries *db.Queries, caller organisation.Caller, memberIDs []uuid.UUID, dates calendar.Range, now time.Time,
) (map[uuid.UUID]*Timeline, error) {
	window := newLoadWindow(dates, caller.Location)
	var shifts []api.Shift
	var rows []db.ListClockRecordsRow
	err := postgres.RunPipelined(ctx, queries,
		func(queries *db.Queries) (err error) {
			shifts, err = scheduling.LoadShifts(ctx, queries, caller.OrgID, memberIDs, window.shiftDates)
			return err
		},
		func(queries *db.Queries) (err error) {
			rows, err = queries.ListClockRecords(ctx, db.ListClockRecordsParams{
				OrgID: caller.OrgID, MemberIDs: memberIDs, FromInstant: window.recordsFrom, ToInstant: window.recordsTo,
			})
			return err
		})
	if err != nil {
		return nil, err
	}

	timelines := make(map[uuid.UUID]*Timeline, len(memberIDs))
	for _, memberID := range memberIDs {
		timelines[memberID] = &Timeline{Location: caller.Location, Now: now}
	}
	for _, shift := range shifts {
		timeline := timelines[shift.MemberID]
		timeline.Shifts = append(timeline.Shifts, shift)
	}
	for _, row := range rows {
		timeline := timelines[row.ClockRecord.MemberID]
		if workDate := row.ClockRecord.ReplacedWorkDate; workDate != nil {
			timeline.replacedRecords = append(timeline.replacedRecords, replacedRecord{ClockRecord: toListedRecord(row), workDate: *workDate})
		} else {
			timeline.Records = append(timeline.Records, toListedRecord(row))
		}
	}
	for _, timeline := range timelines {
		slices.SortFunc(timeline.Records, compareRecords)
		slices.SortFunc(timeline.replacedRecords, func(a, b replacedRecord) int { return compareRecords(a.ClockRecord, b.ClockRecord) })
	}
	return timelines, nil
}
