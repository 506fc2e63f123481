package scheduling

import (
	"context"
	"encoding/json"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/postgres"
)

// batchInput is what auto-fill and copying a week share.
type batchInput struct {
	id        uuid.UUID
	weekStart api.Date
	memberIDs *[]uuid.UUID
	isDryRun  bool
}

// runBatch lets fill add shifts to a draft, and stores them unless the run is dry.
// It holds the lock on the schedule throughout, so concurrent runs see each other's shifts.
func (s *Service) runBatch(ctx context.Context, input batchInput, fill func(*postgres.Tx, *draft) error) (api.ScheduleBatch, error) {
	caller, err := organisation.RequireManager(ctx)
	if err != nil {
		return api.ScheduleBatch{}, err
	}
	week, err := parseWeek(input.weekStart)
	if err != nil {
		return api.ScheduleBatch{}, err
	}
	return postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.ScheduleBatch, error) {
		if _, err := tx.LockSchedule(ctx, caller.OrgID); err != nil {
			return api.ScheduleBatch{}, err
		}
		if stored, err := loadBatch(ctx, tx, caller, input.id); !postgres.IsNoRows(err) {
			return stored, err
		}
		d, err := loadDraft(ctx, tx, caller, week, input, s.now())
		if err != nil {
			return api.ScheduleBatch{}, err
		}
		if err := fill(tx, d); err != nil || input.isDryRun {
			return d.batch, err
		}
		return d.batch, s.saveDraft(ctx, tx, d)
	})
}

func (s *Service) saveDraft(ctx context.Context, tx *postgres.Tx, d *draft) error {
	unfilledPositions, err := json.Marshal(d.batch.UnfilledPositions)
	if err != nil {
		return err
	}
	err = tx.InsertScheduleBatch(ctx, db.InsertScheduleBatchParams{
		OrgID: d.caller.OrgID, ID: d.batch.ID, CreatedBy: d.caller.MemberID,
		WeekStart: d.week.From, ShiftCount: len(d.batch.Shifts), UnfilledPositions: unfilledPositions,
	})
	if err != nil {
		return err
	}
	params := db.InsertBatchShiftsParams{
		OrgID: d.caller.OrgID, BatchID: d.batch.ID, CreatedBy: d.caller.MemberID,
		LateGraceMin: d.grace.LateGraceMin, EarlyGraceMin: d.grace.EarlyGraceMin,
	}
	var cells []cell
	for _, shift := range d.batch.Shifts {
		cells = append(cells, cell{shift.MemberID, shift.Date.Time})
		params.ShiftIds, params.TemplateIds = append(params.ShiftIds, shift.ID), append(params.TemplateIds, shift.TemplateID)
		params.StartInstants, params.EndInstants = append(params.StartInstants, shift.StartsAt), append(params.EndInstants, shift.EndsAt)
	}
	params.MemberIDs, params.Dates = splitCells(cells)
	if err := s.recordChanges(ctx, tx, d.caller, cells...); err != nil {
		return err
	}
	return tx.InsertBatchShifts(ctx, params)
}

// loadBatch answers a repeated request with what is left of the stored batch.
func loadBatch(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, id uuid.UUID) (api.ScheduleBatch, error) {
	batch := newBatch(id)
	stored, err := tx.GetScheduleBatch(ctx, caller.OrgID, id)
	if err != nil {
		return batch, err
	}
	if stored.CreatedBy != caller.MemberID {
		return batch, apperror.ErrIDConflict
	}
	rows, err := listBatchShifts(ctx, tx, caller, stored)
	if err != nil {
		return batch, err
	}
	for _, row := range rows {
		appendShift(&batch, toShift(row.ShiftDetail), row.MemberName)
	}
	err = json.Unmarshal(stored.UnfilledPositions, &batch.UnfilledPositions)
	return batch, err
}

// UndoScheduleBatch is for the batch's author and admins. A repeated request gets the first one's result.
func (s *Service) UndoScheduleBatch(ctx context.Context, request api.UndoScheduleBatchRequestObject) (api.UndoScheduleBatchResponseObject, error) {
	caller, err := organisation.RequireManager(ctx)
	if err != nil {
		return nil, err
	}
	var result api.UndoResult
	err = s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		if _, err := tx.LockSchedule(ctx, caller.OrgID); err != nil {
			return err
		}
		batch, err := tx.GetScheduleBatch(ctx, caller.OrgID, request.ID)
		switch {
		case err != nil:
			return err
		case batch.CreatedBy != caller.MemberID && !caller.IsAdmin():
			return apperror.ErrForbidden
		case batch.UndoRemovedCount != nil:
			result.RemovedCount = *batch.UndoRemovedCount
		default:
			result.RemovedCount, err = s.undoBatch(ctx, tx, caller, batch)
		}
		result.KeptCount = batch.ShiftCount - result.RemovedCount
		return err
	})
	return api.UndoScheduleBatch200JSONResponse(result), err
}

func (s *Service) undoBatch(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, batch db.ScheduleBatch) (removedCount int, err error) {
	rows, err := listBatchShifts(ctx, tx, caller, batch)
	if err != nil {
		return 0, err
	}
	var cells []cell
	var shiftIDs []uuid.UUID
	for _, row := range rows {
		if shift := row.ShiftDetail; !row.HasClockRecord {
			cells, shiftIDs = append(cells, cell{shift.MemberID, shift.Date}), append(shiftIDs, shift.ID)
		}
	}
	if err := s.recordChanges(ctx, tx, caller, cells...); err != nil {
		return 0, err
	}
	if err := tx.DeleteShifts(ctx, caller.OrgID, shiftIDs); err != nil {
		return 0, err
	}
	return len(shiftIDs), tx.MarkScheduleBatchUndone(ctx, len(shiftIDs), caller.OrgID, batch.ID)
}

// listBatchShifts returns the batch's unchanged shifts, without those of members who have left the caller's team.
func listBatchShifts(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, batch db.ScheduleBatch) ([]db.ListBatchShiftsRow, error) {
	week := GetWeek(batch.WeekStart)
	rows, err := tx.ListBatchShifts(ctx, db.ListBatchShiftsParams{
		OrgID: caller.OrgID, BatchID: batch.ID, ScopeID: caller.ScopeID(), FromDate: week.From, ToDate: week.To,
	})
	return slices.DeleteFunc(rows, func(row db.ListBatchShiftsRow) bool { return !row.IsInScope }), err
}
