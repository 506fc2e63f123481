package scheduling

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/workflow"
)

// The built-in keys of a swap request.
const (
	shiftKey          = "shift_id"
	colleagueKey      = "colleague_id"
	colleagueShiftKey = "colleague_shift_id"
)

var errSwapOutdated = apperror.NewConflict("swap_outdated", "The schedule has changed since this swap was offered. Return it, so that it can be offered again.")

// NewSwapKind returns the request that gives a shift to a colleague, or exchanges it for one of theirs.
func (s *Service) NewSwapKind() workflow.Kind {
	return workflow.Kind{
		Name: api.RequestKindSwap, Presets: []workflow.Preset{{Name: "Shift swap"}}, IsPresetOnly: true,
		BuiltInKeys: []string{shiftKey, colleagueKey, colleagueShiftKey},
		Evaluate:    s.evaluateSwap, OnApprove: s.applySwap, AddDetail: addSwapDetail,
	}
}

func (s *Service) evaluateSwap(ctx context.Context, queries *db.Queries, content workflow.Content) (workflow.Evaluation, error) {
	submitter := content.Submitter
	swap, err := readSwap(ctx, queries, submitter, content.Data)
	if err != nil || swap == nil {
		return workflow.Evaluation{}, err
	}
	problems, err := checkSwap(ctx, queries, submitter, swap, s.now())
	if err != nil {
		return workflow.Evaluation{}, err
	}
	for _, problem := range problems {
		content.Data.AddError(problem.key, problem.message)
	}
	saveSwap := func(ctx context.Context, tx *postgres.Tx, _ organisation.Caller, request workflow.Request) error {
		encoded, err := json.Marshal(swap)
		if err != nil {
			return err
		}
		return tx.SaveShiftSwap(ctx, request.OrgID, request.ID, encoded)
	}
	return workflow.Evaluation{
		Title: "Shift swap with " + swap.Colleague.Name, Dates: new(calendar.NewDayRange(swap.Shift.Date.Time)),
		LeadingApproverID: &swap.Colleague.ID, OnSubmit: saveSwap,
		AddPreview: func(_ context.Context, _ *db.Queries, preview *api.RequestPreview) error {
			preview.Swap = swap
			return nil
		},
	}, nil
}

// applySwap checks the swap again, and hands over its shifts.
func (s *Service) applySwap(ctx context.Context, tx *postgres.Tx, actor organisation.Caller, request workflow.Request) error {
	if _, err := tx.LockSchedule(ctx, request.OrgID); err != nil {
		return err
	}
	swap, err := loadSwap(ctx, tx.Queries, request)
	if err != nil {
		return err
	}
	handovers, err := loadHandovers(ctx, tx, request.OrgID, swap)
	if err != nil {
		return err
	}
	problems, err := checkSwap(ctx, tx.Queries, actor, swap, s.now())
	if err != nil {
		return err
	}
	if len(problems) > 0 {
		return apperror.NewConflict("swap_not_allowed", problems[0].message)
	}

	var cells []cell
	var shiftIDs []uuid.UUID
	for _, row := range handovers {
		cells = append(cells, cell{swap.Shift.MemberID, row.Date}, cell{swap.Colleague.ID, row.Date})
		shiftIDs = append(shiftIDs, row.ID)
	}
	if err := s.recordChanges(ctx, tx, actor, cells...); err != nil {
		return err
	}
	// An UPDATE of two shifts of one date would violate shifts_member_date_key between its rows.
	if err := tx.DeleteShifts(ctx, request.OrgID, shiftIDs); err != nil {
		return err
	}
	for _, row := range handovers {
		if err := tx.InsertShift(ctx, row); err != nil {
			return err
		}
	}
	return nil
}

// loadHandovers returns the swap's shifts with their new members. It refuses if a shift is no longer what was agreed.
func loadHandovers(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, swap *api.SwapContext) ([]db.InsertShiftParams, error) {
	var rows []db.InsertShiftParams
	for _, transfer := range listTransfers(swap) {
		shift, err := tx.GetShift(ctx, orgID, transfer.shift.ID)
		if err != nil {
			return nil, postgres.ReplaceNoRows(err, errSwapOutdated)
		}
		if shift.MemberID != transfer.shift.MemberID || !isSameWork(toShift(shift), transfer.shift) {
			return nil, errSwapOutdated
		}
		rows = append(rows, db.InsertShiftParams{
			OrgID: orgID, ID: shift.ID, CreatedBy: shift.CreatedBy, MemberID: transfer.receiverID, Date: shift.Date,
			TemplateID: shift.TemplateID, Name: shift.Name, SiteID: shift.SiteID, StartsAt: shift.StartsAt, EndsAt: shift.EndsAt,
			LateGraceMin: shift.LateGraceMin, EarlyGraceMin: shift.EarlyGraceMin,
		})
	}
	return rows, nil
}

func addSwapDetail(ctx context.Context, queries *db.Queries, caller organisation.Caller, request workflow.Request, detail *api.RequestDetail) error {
	swap, err := loadSwap(ctx, queries, request)
	if err != nil {
		return postgres.ReplaceNoRows(err, nil) // A draft has no stored swap.
	}
	if request.State == api.RequestStatePending {
		if _, err := checkTransfers(ctx, queries, caller, swap); err != nil {
			return err
		}
	}
	detail.Swap = swap
	detail.Labels[swap.Colleague.ID.String()] = swap.Colleague.Name
	for _, transfer := range listTransfers(swap) {
		detail.Labels[transfer.shift.ID.String()] = describeShift(transfer.shift.Date.Time, transfer.shift, caller.Location)
	}
	return nil
}

// loadSwap returns the swap as it was last submitted.
func loadSwap(ctx context.Context, queries *db.Queries, request workflow.Request) (*api.SwapContext, error) {
	encoded, err := queries.GetShiftSwap(ctx, request.OrgID, request.ID)
	if err != nil {
		return nil, err
	}
	var swap api.SwapContext
	if err := json.Unmarshal(encoded, &swap); err != nil {
		return nil, fmt.Errorf("decode the swap of request %s: %w", request.ID, err)
	}
	return &swap, nil
}
