package tracking

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/attendance"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/postgres"
)

// ApplyClockEvent ends the session that a new clock record interrupts, and opens the one that it starts.
// It is attendance's ClockHook.
func (s *Service) ApplyClockEvent(ctx context.Context, tx *postgres.Tx, event attendance.ClockEvent) error {
	if event.OpenClockInID != nil {
		if err := s.endSessionOfClockIn(ctx, tx, *event.OpenClockInID, event.Record); err != nil {
			return err
		}
	}
	if !event.StartsTracking {
		return nil
	}
	session, err := s.openSession(ctx, tx, event.Record)
	if err != nil || event.IsLatest {
		return err
	}
	return s.endSessionAtNextRecord(ctx, tx, session)
}

// StopIneligibleMember ends the open sessions of a member who is deactivated or no longer field staff.
func (s *Service) StopIneligibleMember(ctx context.Context, tx *postgres.Tx, change organisation.MemberChange) error {
	member := change.After
	if member.Active && member.IsField {
		return nil
	}
	sessions, err := tx.LockOpenTrackSessions(ctx, member.OrgID, member.ID)
	if err != nil {
		return err
	}
	return s.endSessionsNow(ctx, tx, sessions)
}

func (s *Service) openSession(ctx context.Context, tx *postgres.Tx, clockIn db.ClockRecord) (db.TrackSession, error) {
	session, err := tx.InsertTrackSession(ctx, db.InsertTrackSessionParams{
		OrgID: clockIn.OrgID, ID: clockIn.ID, MemberID: clockIn.MemberID, StartedAt: clockIn.At,
		ClockOffsetUs: clockIn.At.Sub(clockIn.DeviceAt).Microseconds(),
	})
	if err != nil {
		return session, err
	}
	return session, s.insertClockFix(ctx, tx, session, clockIn)
}

// endSessionAtNextRecord ends a new session if the record that follows its clock-in has already arrived.
func (s *Service) endSessionAtNextRecord(ctx context.Context, tx *postgres.Tx, session db.TrackSession) error {
	next, err := tx.GetRecordAfterClockIn(ctx, session.OrgID, session.MemberID, session.StartedAt)
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	return s.endSessionAtRecord(ctx, tx, session, next)
}

func (s *Service) endSessionOfClockIn(ctx context.Context, tx *postgres.Tx, clockInID uuid.UUID, record db.ClockRecord) error {
	if _, err := tx.LockClockIn(ctx, record.OrgID, record.MemberID, clockInID); err != nil {
		return err
	}
	session, err := tx.LockTrackSession(ctx, record.OrgID, clockInID)
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	return s.endSessionAtRecord(ctx, tx, session, record)
}

// endSessionAtRecord makes record's fix the last point of session, unless the member has paused tracking.
func (s *Service) endSessionAtRecord(ctx context.Context, tx *postgres.Tx, session db.TrackSession, record db.ClockRecord) error {
	if !session.Paused {
		if err := s.insertClockFix(ctx, tx, session, record); err != nil {
			return err
		}
	}
	return s.endSession(ctx, tx, session, record.At)
}

func (s *Service) endSessionsNow(ctx context.Context, tx *postgres.Tx, sessions []db.TrackSession) error {
	for _, session := range sessions {
		if err := s.endSession(ctx, tx, session, s.now()); err != nil {
			return err
		}
	}
	return nil
}

// endSession ends a locked session at instant or at its deadline, whichever is earlier, and deletes its later points.
func (s *Service) endSession(ctx context.Context, tx *postgres.Tx, session db.TrackSession, instant time.Time) error {
	deadline := getDeadline(session)
	endedAt := instant
	if instant.After(deadline) {
		endedAt = deadline
	} else if instant.Before(session.StartedAt) {
		endedAt = session.StartedAt
	}

	if err := tx.SetTrackSessionEnd(ctx, &endedAt, session.OrgID, session.ID); err != nil {
		return err
	}
	err := tx.DeleteTrackPointsAfter(ctx, db.DeleteTrackPointsAfterParams{
		OrgID: session.OrgID, MemberID: session.MemberID, SessionID: session.ID, After: endedAt, Until: deadline,
	})
	if err != nil {
		return err
	}
	return s.storeSummary(ctx, tx, session, endedAt)
}

// storeSummary stores the distance and the visits of a locked session up to endedAt.
// A stored total is final once its first points have expired, because retention may have deleted them.
func (s *Service) storeSummary(ctx context.Context, tx *postgres.Tx, session db.TrackSession, endedAt time.Time) error {
	if session.EndedAt != nil && session.StartedAt.Before(GetRetentionCutoff(s.now())) {
		return nil
	}
	points, err := loadPoints(ctx, tx.Queries, session, endedAt)
	if err != nil {
		return err
	}
	if err := tx.SetTrackSessionDistance(ctx, measureRoute(points), session.OrgID, session.ID); err != nil {
		return err
	}
	session.EndedAt = &endedAt
	return storeVisits(ctx, tx, session, points)
}

func (s *Service) insertClockFix(ctx context.Context, tx *postgres.Tx, session db.TrackSession, record db.ClockRecord) error {
	fix := api.TrackPointInput{At: record.At, Lat: record.Lat, Lng: record.Lng, AccuracyM: record.AccuracyM}
	// record.At is already corrected, so no offset applies.
	_, err := tx.InsertTrackPoints(ctx, filterPoints(session, []api.TrackPointInput{fix}, 0, s.now()))
	return err
}
