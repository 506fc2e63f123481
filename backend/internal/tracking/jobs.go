package tracking

import (
	"context"
	"errors"
	"slices"

	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/postgres"
)

// jobBatchSize is the number of sessions that a job locks or reads at once.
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
// It skips a session that has had no upload since its visits were stored.
func (s *Service) StoreRunningVisits(ctx context.Context) error {
	sessions, err := s.database.ListSessionsWithUnprocessedUploads(ctx)
	if err != nil {
		return err
	}
	var failures []error
	for batch := range slices.Chunk(sessions, jobBatchSize) {
		failures = append(failures, s.processUploads(ctx, batch))
	}
	return errors.Join(failures...)
}

func (s *Service) processUploads(ctx context.Context, sessions []db.TrackSession) error {
	detected, err := detectRunningVisits(ctx, s.database.Queries, sessions)
	if err != nil {
		return err
	}
	return s.storeDetectedVisits(ctx, sessions, detected)
}

// detectRunningVisits returns the visits of each of sessions, in two round trips.
func detectRunningVisits(ctx context.Context, queries *db.Queries, sessions []db.TrackSession) ([][]db.Visit, error) {
	detected, steps := make([][]db.Visit, len(sessions)), make([]postgres.Step, len(sessions))
	for index, session := range sessions {
		steps[index] = func(queries *db.Queries) error {
			points, err := loadPoints(ctx, queries, session, getDeadline(session))
			if err != nil {
				return err
			}
			detected[index], err = detectSessionVisits(ctx, queries, session, points)
			return err
		}
	}
	return detected, postgres.RunPipelined(ctx, queries, steps...)
}
