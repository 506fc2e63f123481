package expenses

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/workflow"
)

var (
	errAlreadyPaid = apperror.NewConflict("already_paid", "One of these claims has already been paid. Nothing was changed.")
	errNotApproved = apperror.NewConflict("not_approved", "One of these claims isn’t approved. Nothing was changed.")
)

// PayClaims is for finance and admins.
func (s *Service) PayClaims(ctx context.Context, request api.PayClaimsRequestObject) (api.PayClaimsResponseObject, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionFinance)
	if err != nil {
		return nil, err
	}
	input, paymentID := *request.Body, optional.GetID(request.Body.ID)
	input.Reference = strings.TrimSpace(input.Reference)
	err = s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		claims, err := tx.LockClaims(ctx, caller.OrgID, input.RequestIds)
		if err != nil {
			return err
		}
		stored, err := tx.ListClaimsOfPayment(ctx, caller.OrgID, paymentID)
		if err != nil {
			return err
		}
		if len(stored) > 0 {
			return checkRepeatedPayment(caller, stored, input.RequestIds)
		}
		if err := checkPayable(claims, len(input.RequestIds)); err != nil {
			return err
		}
		err = tx.CreateClaimPayments(ctx, db.CreateClaimPaymentsParams{
			OrgID: caller.OrgID, RequestIds: input.RequestIds, PaymentID: paymentID, Reference: input.Reference, CreatedBy: caller.MemberID,
		})
		if err != nil {
			return err
		}
		if err := workflow.MarkPaid(ctx, tx, caller.OrgID, input.RequestIds, input.PaidOn.Time, s.now()); err != nil {
			return err
		}
		summary := fmt.Sprintf("Paid %s, reference %s", formatClaimCount(len(claims)), input.Reference)
		if err := audit.Record(ctx, tx.Queries, audit.NewEntry(caller, s.now(), api.AuditCategoryPayments, summary)); err != nil {
			return err
		}
		return s.notifyClaimants(ctx, tx, caller.OrgID, claims, input)
	})
	return api.PayClaims204Response{}, err
}

func formatClaimCount(claimCount int) string {
	if claimCount == 1 {
		return "1 claim"
	}
	return fmt.Sprintf("%d claims", claimCount)
}

// checkRepeatedPayment accepts a stored payment id only from its creator, and only for the same claims.
func checkRepeatedPayment(caller organisation.Caller, stored []db.ListClaimsOfPaymentRow, requestIDs []uuid.UUID) error {
	isDifferent := len(stored) != len(requestIDs) || slices.ContainsFunc(stored, func(row db.ListClaimsOfPaymentRow) bool {
		return row.CreatedBy != caller.MemberID || !slices.Contains(requestIDs, row.RequestID)
	})
	if isDifferent {
		return apperror.ErrIDConflict
	}
	return nil
}

func checkPayable(claims []db.LockClaimsRow, expectedCount int) error {
	if len(claims) != expectedCount {
		return apperror.ErrNotFound
	}
	for _, claim := range claims {
		status := api.ClaimStatus(*claim.ClaimStatus)
		if status == api.ClaimStatusPaid {
			return errAlreadyPaid
		}
		if status != api.ClaimStatusToPay {
			return errNotApproved
		}
	}
	return nil
}

// notifyClaimants sends each claimant one notification, which opens the first of their paid claims.
func (s *Service) notifyClaimants(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, claims []db.LockClaimsRow, payment api.PaymentInput) error {
	claimsByMember := map[uuid.UUID][]db.LockClaimsRow{}
	for _, claim := range claims {
		claimsByMember[claim.MemberID] = append(claimsByMember[claim.MemberID], claim)
	}
	messagesByMember := make(map[uuid.UUID]notifications.Message, len(claimsByMember))
	for memberID, paid := range claimsByMember {
		title, subject := "Claim paid", "“"+paid[0].Title+"” was"
		if len(paid) > 1 {
			title, subject = "Claims paid", fmt.Sprintf("%d of your claims were", len(paid))
		}
		messagesByMember[memberID] = notifications.Message{
			Kind: api.NotificationKindRequestUpdate, Title: title, Link: &api.Link{Type: api.LinkTypeRequest, ID: &paid[0].ID},
			Body: fmt.Sprintf("%s paid on %s. Reference: %s", subject, payment.PaidOn.Format("2 Jan 2006"), payment.Reference),
		}
	}
	if err := s.notifier.NotifyEach(ctx, tx, orgID, messagesByMember); err != nil {
		return err
	}
	return s.publishToFinance(ctx, tx, orgID, slices.Collect(maps.Keys(messagesByMember))...)
}
