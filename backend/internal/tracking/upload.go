package tracking

import (
	"context"
	"slices"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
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
		result, err := s.insertRunningBatch(ctx, session, input.Points)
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
		// No record pairs with a replaced clock-in, so no clock-out would end its session.
		if clockIn.ReplacedWorkDate != nil {
			return nil
		}
		session, err := s.openSession(ctx, tx, clockIn)
		if err != nil {
			return err
		}
		return s.endSessionAtNextRecord(ctx, tx, session)
	})
	return api.SetTrackingEnabled204Response{}, err
}

// insertRunningBatch expects no duplicate in a batch that starts after the session's last fix, and repeats the insert if it finds one.
func (s *Service) insertRunningBatch(ctx context.Context, session db.TrackSession, points []api.TrackPointInput) (api.TrackBatchResult, error) {
	batch := newBatch(session, points, s.now())
	lastFixAt := optional.Get(session.LastFixAt, session.StartedAt)
	batch.columns.ExpectsNoDuplicate = !slices.ContainsFunc(batch.columns.Instants, func(at time.Time) bool { return !at.After(lastFixAt) })
	result, err := batch.insert(ctx, s.database.Queries)
	if postgres.IsViolation(err, "track_points_pkey") {
		batch.columns.ExpectsNoDuplicate = false
		return batch.insert(ctx, s.database.Queries)
	}
	return result, err
}

// insertLateBatch adds points to a session that has ended, and updates its stored distance and visits.
func (s *Service) insertLateBatch(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, input api.TrackBatchInput) (api.TrackBatchResult, error) {
	session, err := tx.LockTrackSession(ctx, caller.OrgID, input.SessionID)
	if err != nil {
		return api.TrackBatchResult{}, err
	}
	result, err := newBatch(session, input.Points, s.now()).insert(ctx, tx.Queries)
	if err != nil || result.AcceptedCount == 0 {
		return result, err
	}
	return result, s.storeSummary(ctx, tx, session, getDeadline(session))
}

// pointBatch is an upload after filtering.
type pointBatch struct {
	columns       db.InsertTrackPointsParams
	droppedCount  int
	isSessionOpen bool
}

func newBatch(session db.TrackSession, points []api.TrackPointInput, now time.Time) pointBatch {
	columns := filterPoints(session, points, time.Duration(session.ClockOffsetUs)*time.Microsecond, now)
	return pointBatch{columns: columns, droppedCount: len(points) - len(columns.Instants), isSessionOpen: isOpen(session, now)}
}

func (b pointBatch) insert(ctx context.Context, queries *db.Queries) (api.TrackBatchResult, error) {
	acceptedCount, err := queries.InsertTrackPoints(ctx, b.columns)
	return api.TrackBatchResult{
		AcceptedCount: acceptedCount, DuplicateCount: len(b.columns.Instants) - acceptedCount, DroppedCount: b.droppedCount, SessionOpen: b.isSessionOpen,
	}, err
}
