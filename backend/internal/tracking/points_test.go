package tracking

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
)

func newPoint(elapsed time.Duration, lat, accuracyM float64) api.TrackPointInput {
	return api.TrackPointInput{At: sessionStart.Add(elapsed), Lat: &lat, Lng: new(10.0), AccuracyM: &accuracyM}
}

func TestFilterPoints(t *testing.T) {
	open := db.TrackSession{StartedAt: sessionStart}
	ended := db.TrackSession{StartedAt: sessionStart, EndedAt: new(sessionStart.Add(time.Hour))}
	const day = 24 * time.Hour
	tests := map[string]struct {
		session       db.TrackSession
		point         api.TrackPointInput
		sessionAge    time.Duration
		expectedCount int
	}{
		"at the start":          {open, newPoint(0, 0, 10), day, 1},
		"before the start":      {open, newPoint(-time.Millisecond, 0, 10), day, 0},
		"at the end":            {ended, newPoint(time.Hour, 0, 10), day, 1},
		"after the end":         {ended, newPoint(time.Hour+time.Millisecond, 0, 10), day, 0},
		"at 14 hours":           {open, newPoint(14*time.Hour, 0, 10), day, 1},
		"past 14 hours":         {open, newPoint(14*time.Hour+time.Second, 0, 10), day, 0},
		"90 days old":           {open, newPoint(0, 0, 10), 90 * day, 1},
		"older than 90 days":    {open, newPoint(0, 0, 10), 90*day + time.Second, 0},
		"5 minutes ahead":       {open, newPoint(5*time.Minute, 0, 10), 0, 1},
		"further in the future": {open, newPoint(6*time.Minute, 0, 10), 0, 0},
		"accuracy of 200 m":     {open, newPoint(0, 0, 200), day, 1},
		"accuracy over 200 m":   {open, newPoint(0, 0, 200.1), day, 0},
		"negative accuracy":     {open, newPoint(0, 0, -1), day, 0},
		"latitude of 91":        {open, newPoint(0, 91, 10), day, 0},
		"no coordinates":        {open, api.TrackPointInput{At: sessionStart}, day, 0},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			columns := filterPoints(test.session, []api.TrackPointInput{test.point}, 0, sessionStart.Add(test.sessionAge))
			assert.Len(t, columns.Instants, test.expectedCount)
		})
	}
}
