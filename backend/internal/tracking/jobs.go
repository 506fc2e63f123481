package tracking

import (
	"context"
	"errors"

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

// DeleteExpiredPoints deletes the points that are older than 90 days, and the positions of their visits.
// Sessions, their totals and their visits stay.
func (s *Service) DeleteExpiredPoints(ctx context.Context) error {
	// Only the points of ended sessions are deleted, so each total is stored first.
	if err := s.EndOverdueSessions(ctx); err != nil {
		return err
	}
	cutoff := GetRetentionCutoff(s.now())
	if err := s.database.EraseExpiredVisitPositions(ctx, cutoff); err != nil {
		return err
	}
	for {
		emptiedCount, err := s.database.DeleteExpiredTrackPoints(ctx, cutoff, cutoff.Add(maxSessionDuration), jobBatchSize)
		if err != nil || emptiedCount == 0 {
			return err
		}
	}
}

// StoreRunningVisits brings the visits of running sessions up to date, for Team Map, customers and note prompts.
func (s *Service) StoreRunningVisits(ctx context.Context) error {
	sessions, err := s.database.ListRunningTrackSessions(ctx)
	if err != nil {
		return err
	}
	var failures []error
	for _, session := range sessions {
		points, err := loadPoints(ctx, s.database.Queries, session, getDeadline(session))
		if err != nil {
			return err
		}
		detected, err := detectSessionVisits(ctx, s.database.Queries, session, points)
		if err != nil {
			return err
		}
		failures = append(failures, s.refreshVisits(ctx, session, detected))
	}
	return errors.Join(failures...)
}
