package workflow

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/postgres"
)

var errCurrencyFixed = apperror.NewInvalidField("currency", "The currency can’t change once amounts have been recorded.")

// CheckCurrencyAgainstAmounts refuses a change of currency once a request or a flow holds an amount.
func CheckCurrencyAgainstAmounts(ctx context.Context, tx *postgres.Tx, before, after db.Organisation) error {
	if before.Currency == after.Currency {
		return nil
	}
	if err := LockRequests(ctx, tx, after.ID); err != nil {
		return err
	}
	hasAmounts, err := tx.HasStoredAmounts(ctx, after.ID)
	if err == nil && hasAmounts {
		return errCurrencyFixed
	}
	return err
}

// MarkPaid records the payment date of approved claims, which the expenses domain has locked.
func MarkPaid(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, requestIDs []uuid.UUID, paidOn, now time.Time) error {
	return tx.MarkRequestsPaid(ctx, db.MarkRequestsPaidParams{OrgID: orgID, RequestIds: requestIDs, PaidOn: paidOn, UpdatedAt: now})
}

// LockRequests waits for the organisation's submissions and decisions in progress, and blocks new ones until tx ends.
func LockRequests(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID) error {
	return tx.LockApprovers(ctx, orgID)
}

// AddDayCounts adds a signed number of days to the day count of each request. It requires LockRequests, and changes no step.
func AddDayCounts(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, dayCountsByRequest map[uuid.UUID]float64) error {
	var requestIDs []uuid.UUID
	var dayCounts []float64
	for requestID, dayCount := range dayCountsByRequest {
		requestIDs, dayCounts = append(requestIDs, requestID), append(dayCounts, dayCount)
	}
	return tx.AddRequestDayCounts(ctx, orgID, requestIDs, dayCounts)
}
