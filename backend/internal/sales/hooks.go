package sales

import (
	"context"

	"daymark/backend/internal/db"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/postgres"
)

var errCurrencyFixed = apperror.NewInvalidField("currency", "The currency can’t change once amounts have been recorded.")

// CheckCurrencyAgainstAmounts refuses a change of currency once there is an opportunity or a mileage rate.
func CheckCurrencyAgainstAmounts(ctx context.Context, tx *postgres.Tx, before, after db.Organisation) error {
	if before.Currency == after.Currency {
		return nil
	}
	hasAmounts, err := tx.HasSalesAmounts(ctx, after.ID)
	if err == nil && hasAmounts {
		return errCurrencyFixed
	}
	return err
}

// HandOverSales gives a deactivated member's customers and open opportunities to their successor.
func (s *Service) HandOverSales(ctx context.Context, tx *postgres.Tx, change organisation.MemberChange) error {
	if !change.IsDeactivation() {
		return nil
	}
	member := change.After
	customerCount, err := tx.HandOverCustomers(ctx, change.SuccessorID, member.OrgID, member.ID)
	if err != nil {
		return err
	}
	opportunityCount, err := tx.HandOverOpportunities(ctx, change.SuccessorID, member.OrgID, member.ID)
	if err != nil || customerCount+opportunityCount == 0 {
		return err
	}
	return s.notifyMember(ctx, tx, member.OrgID, change.SuccessorID, notifications.Message{
		Title: "Sales handed over to you", Body: "You now own " + member.Name + "’s customers and open opportunities.",
	})
}
