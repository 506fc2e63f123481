package scheduling

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/db"
)

func TestComputePeriodInBerlin(t *testing.T) {
	berlin, err := time.LoadLocation("Europe/Berlin")
	require.NoError(t, err)
	tests := map[string]struct {
		date             string
		startMin, endMin int
		expected         time.Duration
	}{
		"day shift":                {"2027-03-01", 9 * 60, 18 * 60, 9 * time.Hour},
		"night shift":              {"2027-03-01", 22 * 60, 6 * 60, 8 * time.Hour},
		"end equal to start":       {"2027-03-01", 8 * 60, 8 * 60, 24 * time.Hour},
		"night with a gap":         {"2027-03-27", 22 * 60, 6 * 60, 7 * time.Hour},
		"night with a repeat":      {"2027-10-30", 22 * 60, 6 * 60, 9 * time.Hour},
		"start moved past the end": {"2027-03-28", 2*60 + 30, 3 * 60, 0},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			date, err := time.Parse(time.DateOnly, test.date)
			require.NoError(t, err)

			startsAt, endsAt := computePeriod(db.ShiftTemplate{StartMin: test.startMin, EndMin: test.endMin}, date, berlin)

			assert.Equal(t, test.expected, endsAt.Sub(startsAt))
		})
	}
}
