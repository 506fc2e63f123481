package tracking

import (
	"context"

	"daymark/backend/internal/platform/postgres"
)

// jobBatchSize is the number of sessions that one transaction of a job locks.
const jobBatchSize = 100

// EndOverdueSessions ends the sessions that have reached 14 hours, and stores their distance.
func (s *Service) EndOverdueSessions(ctx context.Context) error {
	for {
		sessionCount, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (int, error) {
			sessions, err := tx.LockOverdueTrackSessions(ctx, s.now().Add(-maxSessionDuration), jobBatchSize)
			if err != nil {
				return 0, err
			}
			return len(sessions), s.endSessionsNow(ctx, tx, sessions)
		})
		if err != nil || sessionCount < jobBatchSize {
			return err
		}
	}
}

// DeleteExpiredPoints deletes the points that are older than 90 days. Sessions and their totals stay.
func (s *Service) DeleteExpiredPoints(ctx context.Context) error {
	// Only the points of ended sessions are deleted, so each total is stored first.
	if err := s.EndOverdueSessions(ctx); err != nil {
		return err
	}
	cutoff := getRetentionCutoff(s.now())
	for {
		emptiedCount, err := s.database.DeleteExpiredTrackPoints(ctx, cutoff, cutoff.Add(maxSessionDuration), jobBatchSize)
		if err != nil || emptiedCount == 0 {
			return err
		}
	}
}
