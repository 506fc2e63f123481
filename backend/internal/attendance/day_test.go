package attendance

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/calendar"
)

var firstOfMarch = time.Date(2027, 3, 1, 0, 0, 0, 0, time.UTC)

// newInstant returns an instant in March 2027.
func newInstant(dayOfMonth, hour, minute int) time.Time {
	return time.Date(2027, 3, dayOfMonth, hour, minute, 0, 0, time.UTC)
}

func newShift(startsAt time.Time, hourCount int) api.DayShift {
	return api.DayShift{
		Date:     api.Date{Time: calendar.GetDate(startsAt, time.UTC)},
		StartsAt: startsAt, EndsAt: startsAt.Add(time.Duration(hourCount) * time.Hour),
		LateGraceMin: 5, EarlyGraceMin: 5,
	}
}

func newIn(dayOfMonth, hour, minute int) api.ClockRecord {
	return api.ClockRecord{ID: uuid.New(), Type: api.ClockTypeIn, At: newInstant(dayOfMonth, hour, minute)}
}

func newOut(dayOfMonth, hour, minute int) api.ClockRecord {
	return api.ClockRecord{ID: uuid.New(), Type: api.ClockTypeOut, At: newInstant(dayOfMonth, hour, minute)}
}

func addSeconds(record api.ClockRecord, secondCount time.Duration) api.ClockRecord {
	record.At = record.At.Add(secondCount * time.Second)
	return record
}

func newTimeline(now time.Time, shifts []api.DayShift, records []api.ClockRecord) Timeline {
	return Timeline{Location: time.UTC, Now: now, Shifts: shifts, Records: slices.SortedFunc(slices.Values(records), compareRecords)}
}

type (
	recordList = []api.ClockRecord
	flagList   = []api.AttendanceFlag
)

type daySummary struct {
	status                       api.AttendanceStatus
	workedMin, lateMin, earlyMin int
	flags                        flagList
}

func summariseDay(day api.AttendanceDay) daySummary {
	summary := daySummary{workedMin: day.WorkedMin, lateMin: day.LateMin, earlyMin: day.EarlyMin}
	if day.Status != nil {
		summary.status = *day.Status
	}
	summary.flags = append(summary.flags, day.Flags...)
	return summary
}

var (
	dayShift   = []api.DayShift{newShift(newInstant(1, 9, 0), 9)}
	nightShift = []api.DayShift{newShift(newInstant(1, 22, 0), 8), newShift(newInstant(2, 18, 0), 4)}
	missingOut = flagList{api.AttendanceFlagMissingClockOut}
	missingIn  = flagList{api.AttendanceFlagMissingClockIn}
)

func TestComputePastDay(t *testing.T) {
	tests := map[string]struct {
		shifts   []api.DayShift
		records  recordList
		expected daySummary
	}{
		"no shift and no record": {},
		"shift with no record":   {dayShift, nil, daySummary{status: "absent"}},
		"records with no shift":  {nil, recordList{newIn(1, 11, 0), newOut(1, 12, 0)}, daySummary{status: "normal", workedMin: 60}},
		"both ends exactly at the grace": {
			dayShift, recordList{newIn(1, 9, 5), newOut(1, 17, 55)}, daySummary{status: "normal", workedMin: 530},
		},
		"in one second past the grace": {
			dayShift, recordList{addSeconds(newIn(1, 9, 5), 1), newOut(1, 18, 0)}, daySummary{status: "late", workedMin: 534, lateMin: 5},
		},
		"out one second before the grace": {
			dayShift, recordList{newIn(1, 9, 0), addSeconds(newOut(1, 17, 55), -1)}, daySummary{status: "early", workedMin: 534, earlyMin: 5},
		},
		"late and early": {
			dayShift, recordList{newIn(1, 9, 30), newOut(1, 17, 0)}, daySummary{status: "late", workedMin: 450, lateMin: 30, earlyMin: 60},
		},
		"a break is neither late nor early": {
			dayShift, recordList{newIn(1, 9, 0), newOut(1, 12, 0), newIn(1, 13, 0), newOut(1, 18, 0)}, daySummary{status: "normal", workedMin: 480},
		},
		"out sorts before in at the same instant": {
			dayShift, recordList{newIn(1, 9, 0), newIn(1, 12, 0), newOut(1, 12, 0), newOut(1, 18, 0)}, daySummary{status: "normal", workedMin: 540},
		},
		"night shift belongs to its start date": {
			nightShift, recordList{newIn(1, 21, 58), newOut(2, 6, 10)}, daySummary{status: "normal", workedMin: 492},
		},
		"open pair after a break counts no minutes": {
			dayShift, recordList{newIn(1, 9, 0), newOut(1, 12, 0), newIn(1, 13, 0)}, daySummary{status: "normal", workedMin: 180, flags: missingOut},
		},
		"next day's clock-in supersedes an open one": {
			dayShift, recordList{newIn(1, 9, 0), newIn(2, 8, 55), newOut(2, 8, 57), newOut(2, 8, 58)}, daySummary{status: "normal", flags: missingOut},
		},
		"out exactly 24 hours later pairs": {nil, recordList{newIn(1, 9, 0), newOut(2, 9, 0)}, daySummary{status: "normal", workedMin: 1440}},
		"out past 24 hours does not pair":  {nil, recordList{newIn(1, 9, 0), newOut(2, 9, 1)}, daySummary{status: "normal", flags: missingOut}},
		"unpaired out after a night shift": {nightShift, recordList{newOut(2, 6, 10)}, daySummary{status: "absent", flags: missingIn}},
		"a pair inside another counts its minutes once": {
			dayShift, recordList{newIn(1, 9, 0), newIn(1, 13, 0), newOut(1, 17, 0), newOut(1, 18, 0)},
			daySummary{status: "normal", workedMin: 240, flags: slices.Concat(missingOut, missingIn)},
		},
		"in and out at one instant do not pair": {
			nil, recordList{newIn(1, 9, 0), newOut(1, 9, 0)}, daySummary{status: "normal", flags: slices.Concat(missingIn, missingOut)},
		},
		"repeated out counts once": {
			dayShift, recordList{newIn(1, 9, 0), newOut(1, 18, 0), newOut(1, 18, 1)}, daySummary{status: "normal", workedMin: 540, flags: missingIn},
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			day := newTimeline(newInstant(10, 0, 0), test.shifts, test.records).ComputeDay(firstOfMarch)
			assert.Equal(t, test.expected, summariseDay(day))
		})
	}
}

func TestComputePresence(t *testing.T) {
	tests := map[string]struct {
		now         time.Time
		shifts      []api.DayShift
		records     recordList
		expected    api.Presence
		expectedDay daySummary
	}{
		"no shift":          {newInstant(1, 9, 0), nil, nil, "off", daySummary{}},
		"within the grace":  {newInstant(1, 9, 5), dayShift, nil, "expected", daySummary{}},
		"past the grace":    {newInstant(1, 9, 6), dayShift, nil, "missing", daySummary{}},
		"shift has ended":   {newInstant(1, 18, 0), dayShift, nil, "absent", daySummary{status: "absent"}},
		"open for 16 hours": {newInstant(2, 1, 0), dayShift, recordList{newIn(1, 9, 0)}, "in", daySummary{status: "normal"}},
		"open for longer":   {newInstant(2, 1, 1), dayShift, recordList{newIn(1, 9, 0)}, "out", daySummary{status: "normal", flags: missingOut}},
		"clocked out": {
			newInstant(1, 19, 0), dayShift, recordList{newIn(1, 9, 0), newOut(1, 18, 0)}, "out", daySummary{status: "normal", workedMin: 540},
		},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			timeline := newTimeline(test.now, test.shifts, test.records)
			day := timeline.ComputeDay(firstOfMarch)

			assert.Equal(t, test.expected, timeline.ComputePresence(day))
			assert.Equal(t, test.expectedDay, summariseDay(day))
		})
	}
}

func TestComputeCurrentDay(t *testing.T) {
	tests := map[string]struct {
		now                time.Time
		shifts             []api.DayShift
		records            recordList
		expectedDayOfMonth int
	}{
		"running night shift":   {newInstant(2, 2, 0), nightShift, nil, 1},
		"on duty past midnight": {newInstant(2, 2, 0), nil, recordList{newIn(1, 20, 0)}, 1},
		"forgotten clock-out":   {newInstant(2, 8, 55), dayShift, recordList{newIn(1, 9, 0)}, 2},
		"after the night shift": {newInstant(2, 7, 0), nightShift, recordList{newIn(1, 22, 0), newOut(2, 6, 0)}, 2},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expectedDayOfMonth, newTimeline(test.now, test.shifts, test.records).ComputeCurrentDay().Date.Day())
		})
	}
}

func drawTimeline(t *rapid.T) Timeline {
	var shifts []api.DayShift
	for dayOfMonth := 2; dayOfMonth <= 8; dayOfMonth++ {
		if rapid.Bool().Draw(t, "hasShift") {
			startsAt := newInstant(dayOfMonth, rapid.IntRange(0, 23).Draw(t, "startHour"), 0)
			shifts = append(shifts, newShift(startsAt, rapid.IntRange(1, 24).Draw(t, "hourCount")))
		}
	}
	records := rapid.SliceOfN(rapid.Custom(func(t *rapid.T) api.ClockRecord {
		record := newIn(rapid.IntRange(2, 8).Draw(t, "dayOfMonth"), rapid.IntRange(0, 23).Draw(t, "hour"), 0)
		record.Type = rapid.SampledFrom([]api.ClockType{api.ClockTypeIn, api.ClockTypeOut}).Draw(t, "type")
		return record
	}), 1, 30).Draw(t, "records")
	return newTimeline(newInstant(20, 0, 0), shifts, records)
}

func TestEachRecordAndMinuteCountsOnce(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		timeline := drawTimeline(t)
		var listed recordList
		var workedMin int

		for _, day := range timeline.ComputeDays(calendar.NewMonthRange(firstOfMarch)) {
			listed = append(listed, day.Records...)
			workedMin += day.WorkedMin
		}

		require.ElementsMatch(t, timeline.Records, listed)
		elapsed := timeline.Records[len(timeline.Records)-1].At.Sub(timeline.Records[0].At)
		require.LessOrEqual(t, float64(workedMin), elapsed.Minutes())
	})
}

func TestLoadWindowDeterminesItsDay(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		complete := drawTimeline(t)
		dates := calendar.NewDayRange(newInstant(rapid.IntRange(1, 9).Draw(t, "dayOfMonth"), 0, 0))
		window := newLoadWindow(dates, time.UTC)

		loaded := complete
		loaded.Shifts = slices.DeleteFunc(slices.Clone(complete.Shifts), func(shift api.DayShift) bool {
			_, ok := window.shiftDates.FindIndex(shift.Date.Time)
			return !ok
		})
		loaded.Records = slices.DeleteFunc(slices.Clone(complete.Records), func(record api.ClockRecord) bool {
			return record.At.Before(window.recordsFrom) || record.At.After(window.recordsTo)
		})

		require.Equal(t, complete.ComputeDays(dates), loaded.ComputeDays(dates))
	})
}
