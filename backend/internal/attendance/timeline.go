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
	loader := newTimelineLoader(caller, []uuid.UUID{memberID}, dates, now)
	err := postgres.RunPipelined(ctx, queries, postgres.BindSteps(ctx, loader.loadShifts, loader.loadRecords)...)
	return *loader.timelines[memberID], err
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
	loader := newTimelineLoader(caller, memberIDs, dates, now)
	err := postgres.RunPipelined(ctx, queries, postgres.BindSteps(ctx, loader.loadShifts, loader.loadRecords, loader.loadAnnotations)...)
	return loader.timelines, err
}

// timelineLoader fills timelines. Each load method sets its own fields and is one step of a pipeline.
type timelineLoader struct {
	orgID     uuid.UUID
	memberIDs []uuid.UUID
	dates     calendar.Range
	window    loadWindow
	timelines map[uuid.UUID]*Timeline
}

func newTimelineLoader(caller organisation.Caller, memberIDs []uuid.UUID, dates calendar.Range, now time.Time) *timelineLoader {
	timelines := make(map[uuid.UUID]*Timeline, len(memberIDs))
	for _, memberID := range memberIDs {
		timelines[memberID] = &Timeline{Location: caller.Location, Now: now}
	}
	return &timelineLoader{
		orgID: caller.OrgID, memberIDs: memberIDs, dates: dates, window: newLoadWindow(dates, caller.Location), timelines: timelines,
	}
}

func (l *timelineLoader) loadShifts(ctx context.Context, queries *db.Queries) error {
	rows, err := queries.ListDayShifts(ctx, db.ListDayShiftsParams{
		OrgID: l.orgID, MemberIDs: l.memberIDs, FromDate: l.window.shiftDates.From, ToDate: l.window.shiftDates.To,
	})
	for _, timeline := range l.timelines {
		timeline.Shifts = make([]api.DayShift, 0, len(rows)/len(l.timelines))
	}
	for _, row := range rows {
		timeline := l.timelines[row.MemberID]
		timeline.Shifts = append(timeline.Shifts, api.DayShift{
			Date: api.Date{Time: row.Date}, Name: row.Name, StartsAt: row.StartsAt, EndsAt: row.EndsAt, SiteName: row.SiteName,
			LateGraceMin: row.LateGraceMin, EarlyGraceMin: row.EarlyGraceMin,
		})
	}
	for _, timeline := range l.timelines {
		slices.SortFunc(timeline.Shifts, func(a, b api.DayShift) int { return a.Date.Compare(b.Date.Time) })
	}
	return err
}

func (l *timelineLoader) loadRecords(ctx context.Context, queries *db.Queries) error {
	rows, err := queries.ListClockRecords(ctx, db.ListClockRecordsParams{
		OrgID: l.orgID, MemberIDs: l.memberIDs, FromInstant: l.window.recordsFrom, ToInstant: l.window.recordsTo,
	})
	for _, timeline := range l.timelines {
		timeline.Records = make([]api.ClockRecord, 0, len(rows)/len(l.timelines))
	}
	for _, row := range rows {
		timeline := l.timelines[row.MemberID]
		if workDate := row.ReplacedWorkDate; workDate != nil {
			timeline.replacedRecords = append(timeline.replacedRecords, replacedRecord{ClockRecord: toListedRecord(row), workDate: *workDate})
		} else {
			timeline.Records = append(timeline.Records, toListedRecord(row))
		}
	}
	for _, timeline := range l.timelines {
		slices.SortFunc(timeline.Records, compareRecords)
		slices.SortFunc(timeline.replacedRecords, func(a, b replacedRecord) int { return compareRecords(a.ClockRecord, b.ClockRecord) })
	}
	return err
}
