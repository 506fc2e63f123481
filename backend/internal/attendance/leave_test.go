package attendance

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/optional"
)

func newLeaveTimeline(period *api.HalfDayPeriod, dayCount float64, hour int, records recordList) Timeline {
	timeline := newTimeline(newInstant(1, hour, 0), []api.DayShift{newShift(newInstant(1, 9, 0), 8)}, records)
	timeline.annotations = []annotation{{
		Kind: leaveKind, Date: firstOfMarch, ChargedDays: dayCount,
		FirstPeriod: optional.Get(period, api.HalfDayPeriodAm), LastPeriod: optional.Get(period, api.HalfDayPeriodPm),
	}}
	return timeline
}

func TestLeaveExcusesItsPartOfTheShift(t *testing.T) {
	am, pm := new(api.HalfDayPeriodAm), new(api.HalfDayPeriodPm)
	halfFlags, workedFlags := flagList{"half_day_leave"}, flagList{"half_day_leave", "worked_on_leave"}
	tests := map[string]struct {
		period             *api.HalfDayPeriod
		records            recordList
		expected           daySummary
		expectedOnLeaveMin int
	}{
		"full day":              {nil, nil, daySummary{status: "leave"}, 0},
		"full day worked":       {nil, recordList{newIn(1, 9, 30), newOut(1, 16, 0)}, daySummary{"leave", 390, 0, 0, flagList{"worked_on_leave"}}, 390},
		"afternoon on time":     {am, recordList{newIn(1, 12, 50), newOut(1, 17, 0)}, daySummary{"normal", 250, 0, 0, halfFlags}, 10},
		"afternoon late":        {am, recordList{newIn(1, 13, 20), newOut(1, 17, 0)}, daySummary{"late", 220, 20, 0, halfFlags}, 0},
		"afternoon missed":      {am, nil, daySummary{"absent", 0, 0, 0, halfFlags}, 0},
		"morning left early":    {pm, recordList{newIn(1, 9, 0), newOut(1, 12, 30)}, daySummary{"early", 210, 0, 30, halfFlags}, 0},
		"both halves worked":    {pm, recordList{newIn(1, 9, 0), newOut(1, 17, 0)}, daySummary{"normal", 480, 0, 0, workedFlags}, 240},
		"only the excused half": {am, recordList{newIn(1, 9, 0), newOut(1, 11, 0)}, daySummary{"early", 120, 0, 240, workedFlags}, 120},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			day := newLeaveTimeline(test.period, 0.5, 20, test.records).ComputeDay(firstOfMarch)
			assert.Equal(t, test.expected, summariseDay(day))
			assert.Equal(t, test.expectedOnLeaveMin, CountWorkedOnLeaveMinutes(day))
		})
	}
}

func TestWorkOnAnUnchargedDateOfLeaveStaysWorkedTime(t *testing.T) {
	day := newLeaveTimeline(nil, 0, 20, recordList{newIn(1, 9, 0), newOut(1, 17, 0)}).ComputeDay(firstOfMarch)

	assert.Zero(t, CountWorkedOnLeaveMinutes(day))
}

func TestMorningLeaveIsNotMissingBeforeMidShift(t *testing.T) {
	for hour, expected := range map[int]api.Presence{12: api.PresenceExpected, 14: api.PresenceMissing} {
		timeline := newLeaveTimeline(new(api.HalfDayPeriodAm), 0.5, hour, nil)
		assert.Equal(t, expected, timeline.ComputePresence(timeline.ComputeDay(firstOfMarch)))
	}
}
