package demo

import (
	"context"
	"log/slog"
	"time"

	"daymark/backend/dev/standin"
)

const liveInterval = 2 * time.Minute

// continueDuties sends the clock records and track points that fall due, so that Team Map stays current.
// Both are idempotent, so it saves no progress and the next run of Seed may repeat them.
func (s *seeder) continueDuties(ctx context.Context) {
	s.ignoreRefusals = true
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(liveInterval):
		}
		previousNow := s.now
		s.now, s.events, s.duties = time.Now().In(s.now.Location()), nil, nil
		planAttendance(s)
		planRoutes(s)
		// The events move a clock of their own, because the server's clock must keep running.
		if err := s.runEvents(&standin.Clock{}, previousNow, s.now); err != nil && ctx.Err() == nil {
			slog.Warn("continue demo duties", "error", err)
		}
	}
}
