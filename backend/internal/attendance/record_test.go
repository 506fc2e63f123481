package attendance

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestComputeClockOffset(t *testing.T) {
	now := newInstant(1, 9, 40)
	tests := map[string]struct {
		sentAt   *time.Time
		expected time.Duration
	}{
		"no sent_at":              {nil, 0},
		"two minutes behind":      {new(newInstant(1, 9, 38)), 0},
		"two minutes ahead":       {new(newInstant(1, 9, 42)), 0},
		"just over two behind":    {new(now.Add(-121 * time.Second)), 121 * time.Second},
		"an hour ahead":           {new(newInstant(1, 10, 40)), -time.Hour},
		"nanoseconds are dropped": {new(now.Add(-time.Hour - 999)), time.Hour},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, computeClockOffset(test.sentAt, now))
		})
	}
}
