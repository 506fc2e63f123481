package expenses

import (
	"context"
	"errors"
	"fmt"
	"math"
	"slices"
	"unicode/utf8"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/tracking"
	"daymark/backend/internal/workflow"
)

const (
	maxMileageDistanceM   = 6_000_000
	sessionField          = "mileage.session_id"
	distanceField         = "mileage.distance_m"
	reasonField           = "mileage.reason"
	alreadyClaimedMessage = "This route has already been claimed."
)

// mileageRules is what the mileage lines of one claim are checked against.
type mileageRules struct {
	settings db.MileageSetting
	// sessionsByID holds the submitter's finished sessions among those that the claim names.
	sessionsByID map[uuid.UUID]*db.ListFinishedSessionsRow
}

func loadMileageRules(ctx context.Context, queries *db.Queries, content workflow.Content) (mileageRules, error) {
	var sessionIDs []uuid.UUID
	for _, item := range content.Items {
		if item.Mileage != nil {
			sessionIDs = append(sessionIDs, item.Mileage.SessionID)
		}
	}
	if len(sessionIDs) == 0 {
		return mileageRules{}, nil
	}
	settings, err := LoadMileageSettings(ctx, queries, content.Submitter.OrgID)
	if err != nil {
		return mileageRules{}, err
	}
	sessions, err := queries.ListFinishedSessions(ctx, content.Submitter.OrgID, content.Submitter.MemberID, sessionIDs)
	rules := mileageRules{settings: settings, sessionsByID: map[uuid.UUID]*db.ListFinishedSessionsRow{}}
	for _, session := range sessions {
		rules.sessionsByID[session.ID] = &session
	}
	return rules, err
}

// applyToItem sets the mileage, the amount and the date of item. It marks the session as claimed for the lines that follow.
func (r mileageRules) applyToItem(item *api.ExpenseItem, input api.MileageInput, addError func(field, message string)) {
	mileage := &api.Mileage{SessionID: input.SessionID, DistanceM: input.DistanceM, Unit: r.settings.Unit, RateMinor: r.settings.RateMinor}
	if reason := optional.Trim(input.Reason); reason != "" {
		mileage.Reason = &reason
	}
	item.Mileage, item.AmountMinor = mileage, 0
	session, isFinished := r.sessionsByID[input.SessionID]
	if !isFinished {
		addError(sessionField, "Choose one of your own finished routes.")
		return
	}
	mileage.RecordedDistanceM, item.Date.Time = math.Round(session.DistanceM), session.WorkDate
	if session.IsClaimed {
		addError(sessionField, alreadyClaimedMessage)
	}
	session.IsClaimed = true

	switch {
	case mileage.RateMinor == 0:
		addError(sessionField, "Your organisation hasn’t set a mileage rate.")
	case mileage.DistanceM <= 0:
		addError(distanceField, "Enter a distance above zero.")
	case mileage.DistanceM > maxMileageDistanceM:
		addError(distanceField, "This distance is too long for one route.")
	default:
		if item.AmountMinor = computeMileageAmount(*mileage); item.AmountMinor == 0 {
			addError(distanceField, "This distance is too short to claim.")
		}
	}
	if mileage.Reason == nil && math.Round(mileage.DistanceM) > mileage.RecordedDistanceM {
		addError(reasonField, "Say why this is further than the recorded route.")
	}
	if utf8.RuneCountInString(optional.Get(mileage.Reason, "")) > workflow.MaxNoteLength {
		addError(reasonField, fmt.Sprintf("Use at most %d characters.", workflow.MaxNoteLength))
	}
}

// createMileageLines stores the mileage of items. A draft does not reserve its sessions.
func createMileageLines(ctx context.Context, tx *postgres.Tx, claim workflow.Request, items []api.ExpenseItem) error {
	for index, item := range items {
		mileage := item.Mileage
		if mileage == nil {
			continue
		}
		err := tx.CreateMileageLine(ctx, db.CreateMileageLineParams{
			OrgID: claim.OrgID, RequestID: claim.ID, Index: index, IsClaimed: claim.State == api.RequestStatePending,
			SessionID: mileage.SessionID, DistanceM: mileage.DistanceM, RecordedDistanceM: mileage.RecordedDistanceM,
			Unit: string(mileage.Unit), RateMinor: mileage.RateMinor, Reason: mileage.Reason,
		})
		if postgres.IsViolation(err, "mileage_lines_session_key") {
			return apperror.NewInvalidField(formatItemPath(index, sessionField), alreadyClaimedMessage)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func addMileageDetail(ctx context.Context, queries *db.Queries, claim workflow.Request, items []api.ExpenseItem) error {
	lines, err := queries.ListMileageLines(ctx, claim.OrgID, claim.ID)
	for _, line := range lines {
		// A draft may have been saved with more lines since items were read.
		if line.Index < len(items) {
			items[line.Index].Mileage = &api.Mileage{
				SessionID: line.SessionID, DistanceM: line.DistanceM, RecordedDistanceM: line.RecordedDistanceM,
				Unit: api.DistanceUnit(line.Unit), RateMinor: line.RateMinor, Reason: line.Reason,
			}
		}
	}
	return err
}

// addClaimedRoute adds the route of the first mileage line, if caller may see it. A draft shows no route.
func addClaimedRoute(ctx context.Context, routes *tracking.Service, caller organisation.Caller, claim workflow.Request, detail *api.RequestDetail) error {
	index := slices.IndexFunc(detail.Items, func(item api.ExpenseItem) bool { return item.Mileage != nil })
	if index < 0 || claim.State == api.RequestStateDraft {
		return nil
	}
	route, err := routes.ViewRoute(ctx, caller, claim.MemberID, detail.Items[index].Date.Time)
	if errors.Is(err, apperror.ErrForbidden) {
		return nil
	}
	detail.Route = &route
	return err
}
