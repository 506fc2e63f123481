package timesheets

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

var (
	errOverlappingLock = apperror.NewConflict("period_locked", "Part of that period is already locked.")
	errAlreadyUnlocked = apperror.NewConflict("already_unlocked", "That period has already been unlocked.")
	errPeriodNotEnded  = apperror.NewInvalidField("to", "You can lock a period once its last day is over.")
	errShiftRunning    = apperror.NewInvalidField("to", "A night shift of the last day is still running. Lock the period once it ends.")
)

type lockKey struct {
	FromDate time.Time `json:"from_date"`
	LockedAt time.Time `json:"locked_at"`
}

// ListTimesheetLocks is for managers, hr and admins.
func (s *Service) ListTimesheetLocks(ctx context.Context, request api.ListTimesheetLocksRequestObject) (api.ListTimesheetLocksResponseObject, error) {
	caller, err := requireReviewer(ctx)
	if err != nil {
		return nil, err
	}
	before, err := page.Parse(request.Params.Cursor, request.Params.Limit, lockKey{FromDate: page.MaxTime})
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListTimesheetLocks(ctx, db.ListTimesheetLocksParams{
		OrgID: caller.OrgID, BeforeDate: before.Key.FromDate, BeforeLockedAt: before.Key.LockedAt, BeforeID: before.ID, RowLimit: before.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, before, func(row db.TimesheetLockDetail) (lockKey, uuid.UUID) {
		return lockKey{FromDate: row.FromDate, LockedAt: row.LockedAt}, row.ID
	})
	return api.ListTimesheetLocks200JSONResponse{Items: page.Map(rows, toLock), NextCursor: nextCursor}, nil
}

// LockTimesheets is for hr and admins.
func (s *Service) LockTimesheets(ctx context.Context, request api.LockTimesheetsRequestObject) (api.LockTimesheetsResponseObject, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionHr)
	if err != nil {
		return nil, err
	}
	dates, err := calendar.NewRange(request.Body.From.Time, request.Body.To.Time)
	if err != nil {
		return nil, err
	}
	id := optional.GetID(request.Body.ID)
	err = s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		return insertLock(ctx, id, period{queries: tx.Queries, caller: caller, dates: dates, now: s.now()})
	})
	if postgres.IsViolation(err, "timesheet_locks_overlap_key") {
		return nil, errOverlappingLock
	}
	if err != nil {
		return nil, err
	}
	row, err := s.database.GetTimesheetLock(ctx, caller.OrgID, id)
	if err == nil && row.CreatedBy != caller.MemberID {
		return nil, apperror.ErrIDConflict
	}
	return api.LockTimesheets201JSONResponse(toLock(row)), err
}

// insertLock stores nothing when id exists. The queries of source are a transaction, and it has no locks, so its days are live.
func insertLock(ctx context.Context, id uuid.UUID, source period) error {
	if err := checkPeriodEnded(ctx, source); err != nil {
		return err
	}
	// Concurrent inserts under an exclusion constraint can deadlock, so they are serialised.
	if err := source.queries.SerialiseTimesheetLocks(ctx, source.caller.OrgID); err != nil {
		return err
	}
	rowCount, err := source.queries.InsertTimesheetLock(ctx, db.InsertTimesheetLockParams{
		OrgID: source.caller.OrgID, ID: id, FromDate: source.dates.From, ToDate: source.dates.To,
		CreatedBy: source.caller.MemberID, LockedAt: source.now,
	})
	if err != nil || rowCount == 0 {
		return err
	}
	for sheets, err := range source.iterateBatches(ctx, memberFilter{}) {
		if err != nil {
			return err
		}
		if err := insertSnapshots(ctx, source, id, sheets); err != nil {
			return err
		}
	}
	summary := "Locked " + audit.DescribeDates(source.dates)
	return audit.Record(ctx, source.queries, audit.NewEntry(source.caller, source.now, api.AuditCategoryLocks, summary))
}

func checkPeriodEnded(ctx context.Context, source period) error {
	if !source.dates.To.Before(calendar.GetDate(source.now, source.caller.Location)) {
		return errPeriodNotEnded
	}
	isRunning, err := source.queries.HasRunningShift(ctx, source.caller.OrgID, source.dates.To, source.now)
	if err == nil && isRunning {
		return errShiftRunning
	}
	return err
}

func insertSnapshots(ctx context.Context, source period, lockID uuid.UUID, sheets []sheet) error {
	snapshotDays := daysByMember{}
	for _, memberSheet := range sheets {
		if days := slices.DeleteFunc(memberSheet.days, isEmptyDay); len(days) > 0 {
			snapshotDays[memberSheet.member.ID] = days
		}
	}
	encoded, err := json.Marshal(snapshotDays)
	if err != nil {
		return fmt.Errorf("encode snapshots of lock %s: %w", lockID, err)
	}
	return source.queries.InsertTimesheetSnapshots(ctx, source.caller.OrgID, lockID, encoded)
}

// UnlockTimesheets is for hr and admins.
func (s *Service) UnlockTimesheets(ctx context.Context, request api.UnlockTimesheetsRequestObject) (api.UnlockTimesheetsResponseObject, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionHr)
	if err != nil {
		return nil, err
	}
	reason := strings.TrimSpace(request.Body.Reason)
	row, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (db.TimesheetLockDetail, error) {
		rowCount, err := tx.ReleaseTimesheetLock(ctx, db.ReleaseTimesheetLockParams{
			OrgID: caller.OrgID, ID: request.ID, UnlockedBy: &caller.MemberID, UnlockedAt: new(s.now()), UnlockReason: &reason,
		})
		if err != nil {
			return db.TimesheetLockDetail{}, err
		}
		row, err := tx.GetTimesheetLock(ctx, caller.OrgID, request.ID)
		if err != nil {
			return row, err
		}
		if rowCount == 0 {
			return row, errAlreadyUnlocked
		}
		summary := fmt.Sprintf("Unlocked %s. Reason: %s", audit.DescribeDates(calendar.Range{From: row.FromDate, To: row.ToDate}), reason)
		return row, audit.Record(ctx, tx.Queries, audit.NewEntry(caller, s.now(), api.AuditCategoryLocks, summary))
	})
	return api.UnlockTimesheets200JSONResponse(toLock(row)), err
}

func toLock(row db.TimesheetLockDetail) api.TimesheetLock {
	return api.TimesheetLock{
		ID: row.ID, From: api.Date{Time: row.FromDate}, To: api.Date{Time: row.ToDate}, LockedByName: row.LockedByName, LockedAt: row.LockedAt,
		UnlockedByName: row.UnlockedByName, UnlockedAt: row.UnlockedAt, UnlockReason: row.UnlockReason,
	}
}
