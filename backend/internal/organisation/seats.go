package organisation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/postgres"
)

// IsExpired reports whether the day paidThrough has ended in location. A nil date never expires.
func IsExpired(paidThrough *time.Time, now time.Time, location *time.Location) bool {
	return paidThrough != nil && calendar.GetDate(now, location).After(*paidThrough)
}

// RequireSeats returns a 422 when the active members and the open invites exceed the seat limit.
// Call it after the change, with the organisation locked.
func RequireSeats(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, now time.Time) error {
	usage, err := tx.GetSeatUsage(ctx, now, orgID)
	seatCount := usage.MemberCount + usage.InviteCount
	if err != nil || usage.SeatLimit == nil || seatCount <= *usage.SeatLimit {
		return err
	}
	return apperror.NewInvalid("seat_limit", fmt.Sprintf(
		"This needs %d seats, and your plan’s seat limit is %d. Deactivate a member, revoke an invite or ask for a larger plan.",
		seatCount, *usage.SeatLimit))
}

// RequireMemberSeats is RequireSeats for accepting an invite: the other open invites do not count.
func RequireMemberSeats(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, now time.Time) error {
	usage, err := tx.GetSeatUsage(ctx, now, orgID)
	if err != nil || usage.SeatLimit == nil || usage.MemberCount <= *usage.SeatLimit {
		return err
	}
	return apperror.NewInvalid("seat_limit", "This organisation has no free seat on its plan. Ask your admin, then try this code again.")
}
