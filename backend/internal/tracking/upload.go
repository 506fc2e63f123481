package tracking

import (
	"context"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/postgres"
)

// UploadTrackBatch is open to every member, for their own sessions. It drops the points of anyone who is not field staff.
func (s *Service) UploadTrackBatch(ctx context.Context, request api.UploadTrackBatchRequestObject) (api.UploadTrackBatchResponseObject, error) {
	caller, input := organisation.GetCaller(ctx), request.Body
	session, err := s.database.GetTrackSession(ctx, caller.OrgID, caller.MemberID, input.SessionID)
	if err != nil && !postgres.IsNoRows(err) {
		return nil, err
	}
	if err != nil || !caller.IsField {
		// The caller's untracked clock-in is not a 404, so that the phone discards the points and stops collecting.
		_, err := s.database.LockClockIn(ctx, caller.OrgID, caller.MemberID, input.SessionID)
		return api.UploadTrackBatch200JSONResponse{DroppedCount: len(input.Points)}, err
	}

	if session.EndedAt == nil {
		result, err := insertBatch(ctx, s.database.Queries, session, input.Points, s.now())
		// No row means that the session has ended since it was read.
		if !postgres.IsNoRows(err) {
			return api.UploadTrackBatch200JSONResponse(result), err
		}
	}
	result, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.TrackBatchResult, error) {
		return s.insertLateBatch(ctx, tx, caller, *input)
	})
	return api.UploadTrackBatch200JSONResponse(result), err
}

// SetTrackingEnabled is open to every member, for their own clock-ins. Only field staff may enable tracking.
func (s *Service) SetTrackingEnabled(ctx context.Context, request api.SetTrackingEnabledRequestObject) (api.SetTrackingEnabledResponseObject, error) {
	caller, isEnabled := organisation.GetCaller(ctx), *request.Body.TrackingEnabled
	err := s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		clockIn, err := tx.LockClockIn(ctx, caller.OrgID, caller.MemberID, request.ID)
		if err != nil {
			return err
		}
		if isEnabled && !caller.IsField {
			return apperror.ErrForbidden
		}
		sessionCount, err := tx.SetTrackSessionPaused(ctx, !isEnabled, caller.OrgID, clockIn.ID)
		if err != nil || sessionCount > 0 || !isEnabled {
			return err
		}
		session, err := s.openSession(ctx, tx, clockIn)
		if err != nil {
			return err
		}
		return s.endSessionAtNextRecord(ctx, tx, session)
	})
	return api.SetTrackingEnabled204Response{}, err
}

// insertLateBatch adds points to a session that has ended, and updates its stored distance and visits.
func (s *Service) insertLateBatch(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, input api.TrackBatchInput) (api.TrackBatchResult, error) {
	session, err := tx.LockTrackSession(ctx, caller.OrgID, input.SessionID)
	if err != nil {
		return api.TrackBatchResult{}, err
	}
	result, err := insertBatch(ctx, tx.Queries, session, input.Points, s.now())
	if err != nil || result.AcceptedCount == 0 {
		return result, err
	}
	return result, s.storeSummary(ctx, tx, session, getDeadline(session))
}

func insertBatch(ctx context.Context, queries *db.Queries, session db.TrackSession, points []api.TrackPointInput, now time.Time) (api.TrackBatchResult, error) {
	columns := filterPoints(session, points, time.Duration(session.ClockOffsetUs)*time.Microsecond, now)
	acceptedCount, err := queries.InsertTrackPoints(ctx, columns)
	return api.TrackBatchResult{
		AcceptedCount:  acceptedCount,
		DuplicateCount: len(columns.Instants) - acceptedCount,
		DroppedCount:   len(points) - len(columns.Instants),
		SessionOpen:    isOpen(session, now),
	}, err
}
