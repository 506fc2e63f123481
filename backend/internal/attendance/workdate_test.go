package attendance

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"daymark/backend/internal/api"
)

func TestFindWorkDate(t *testing.T) {
	earlyShift := []api.DayShift{newShift(newInstant(2, 1, 0), 8)}
	backToBack := []api.DayShift{newShift(newInstant(1, 22, 0), 8), newShift(newInstant(2, 6, 0), 8)}
	tests := map[string]struct {
		shifts             []api.DayShift
		record             api.ClockRecord
		expectedDayOfMonth int
	}{
		"no shift":                       {nil, newIn(2, 0, 30), 2},
		"four hours before the start":    {earlyShift, newIn(1, 21, 0), 2},
		"before the window":              {earlyShift, newIn(1, 20, 59), 1},
		"during a night shift":           {nightShift, newIn(2, 5, 0), 1},
		"after a night shift":            {nightShift, newIn(2, 6, 1), 2},
		"two windows take nearest start": {backToBack, newIn(2, 5, 50), 2},
		"two windows take nearest end":   {backToBack, newOut(2, 6, 10), 1},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expectedDayOfMonth, findWorkDate(test.record, test.shifts, time.UTC).Day())
		})
	}
}

func TestIsAlreadyClockedIn(t *testing.T) {
	tests := map[string]struct {
		adjacent adjacentRecords
		expected bool
	}{
		"no record":                           {adjacentRecords{}, false},
		"after an open clock-in":              {adjacentRecords{Previous: new(newIn(2, 9, 0))}, true},
		"after a clock-out":                   {adjacentRecords{Previous: new(newOut(2, 9, 0))}, false},
		"after an earlier date's clock-in":    {adjacentRecords{Previous: new(newIn(1, 20, 0))}, false},
		"before an open clock-in":             {adjacentRecords{Following: recordList{newIn(2, 13, 0)}}, true},
		"before a complete pair":              {adjacentRecords{Following: recordList{newIn(2, 13, 0), newOut(2, 18, 0)}}, false},
		"before its clock-out":                {adjacentRecords{Following: recordList{newOut(2, 12, 0), newIn(2, 13, 0)}}, false},
		"before a later date's open clock-in": {adjacentRecords{Following: recordList{newIn(3, 9, 0)}}, false},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, isAlreadyClockedIn(newIn(2, 10, 0), test.adjacent, nil, time.UTC))
		})
	}
}
