package office

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

const (
	minBookingDuration = 5 * time.Minute
	maxBookingDuration = 14 * 24 * time.Hour
	maxBookingLead     = 366 * 24 * time.Hour
	// maxBookingBackdate lets a member book the slot that has just begun.
	maxBookingBackdate = time.Hour
)

var (
	errSlotTaken       = apperror.NewConflict("slot_taken", "Someone has already booked part of that time. Choose another.")
	errBookingEnded    = apperror.NewConflict("booking_ended", "This booking is already over.")
	errInvalidResource = apperror.NewInvalidField("resource_id", "That room or vehicle can’t be booked. Choose another.")
)

// ListBookings is open to every member.
func (s *Service) ListBookings(ctx context.Context, request api.ListBookingsRequestObject) (api.ListBookingsResponseObject, error) {
	caller, params := organisation.GetCaller(ctx), request.Params
	date := optional.Get(params.Date, api.Date{Time: calendar.GetDate(s.now(), caller.Location)}).Time
	after, err := page.Parse(params.Cursor, params.Limit, time.Time{})
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListBookings(ctx, db.ListBookingsParams{
		OrgID: caller.OrgID, AfterStartsAt: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
		FromInstant: calendar.ResolveLocalTime(date, 0, caller.Location),
		ToInstant:   calendar.ResolveLocalTime(calendar.AddDays(date, 1), 0, caller.Location),
	})
	bookings := page.Map(rows, func(row db.ListBookingsRow) api.Booking { return s.toBooking(caller, row.Booking, row.MemberName) })
	bookings, nextCursor := page.Cut(bookings, after, func(booking api.Booking) (time.Time, uuid.UUID) { return booking.StartsAt, booking.ID })
	return api.ListBookings200JSONResponse{Items: bookings, NextCursor: nextCursor}, err
}

// CreateBooking is open to every member.
func (s *Service) CreateBooking(ctx context.Context, request api.CreateBookingRequestObject) (api.CreateBookingResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	row, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (db.Booking, error) {
		return s.storeBooking(ctx, tx, caller, *request.Body)
	})
	switch {
	case postgres.IsViolation(err, "bookings_overlap_key"):
		return nil, errSlotTaken
	case postgres.IsViolation(err, "bookings_pkey"), err == nil && row.MemberID != caller.MemberID:
		return nil, apperror.ErrIDConflict
	default:
		return api.CreateBooking201JSONResponse(s.toBooking(caller, row, caller.Name)), err
	}
}

// storeBooking returns the stored row when the id of input exists.
func (s *Service) storeBooking(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, input api.BookingInput) (db.Booking, error) {
	if _, err := tx.LockActiveHolder(ctx, caller.OrgID, caller.MemberID); err != nil {
		return db.Booking{}, postgres.ReplaceNoRows(err, apperror.ErrUnauthenticated)
	}
	// Concurrent inserts under an exclusion constraint can deadlock, so the resource's lock serialises them.
	if _, err := tx.LockResource(ctx, caller.OrgID, input.ResourceID); err != nil {
		return db.Booking{}, postgres.ReplaceNoRows(err, errInvalidResource)
	}
	id := optional.GetID(input.ID)
	if stored, err := tx.GetBooking(ctx, caller.OrgID, id); !postgres.IsNoRows(err) {
		return stored, err
	}
	if err := checkBookingTimes(input.StartsAt, input.EndsAt, s.now()); err != nil {
		return db.Booking{}, err
	}
	return tx.CreateBooking(ctx, db.CreateBookingParams{
		OrgID: caller.OrgID, ID: id, ResourceID: input.ResourceID, MemberID: caller.MemberID,
		Title: strings.TrimSpace(input.Title), StartsAt: input.StartsAt, EndsAt: input.EndsAt,
	})
}

func checkBookingTimes(startsAt, endsAt, now time.Time) error {
	switch duration := endsAt.Sub(startsAt); {
	case duration < minBookingDuration:
		return apperror.NewInvalidField("ends_at", "End at least 5 minutes after the start.")
	case duration > maxBookingDuration:
		return apperror.NewInvalidField("ends_at", "A booking can last up to 14 days.")
	case !endsAt.After(now) || now.Sub(startsAt) > maxBookingBackdate:
		return apperror.NewInvalidField("starts_at", "That time has passed. Choose a later one.")
	case startsAt.Sub(now) > maxBookingLead:
		return apperror.NewInvalidField("starts_at", "You can book up to a year ahead.")
	default:
		return nil
	}
}

// CancelBooking is for its holder and admins, until it ends.
func (s *Service) CancelBooking(ctx context.Context, request api.CancelBookingRequestObject) (api.CancelBookingResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	err := s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		booking, err := tx.GetBooking(ctx, caller.OrgID, request.ID)
		switch {
		case err != nil:
			return err
		case !canManageBooking(caller, booking):
			return apperror.ErrForbidden
		case !booking.EndsAt.After(s.now()):
			return errBookingEnded
		}
		if _, err := tx.DeleteBooking(ctx, caller.OrgID, request.ID); err != nil {
			return err
		}
		return s.notifyCancellation(ctx, tx, caller, booking, "Cancelled by "+caller.Name+".")
	})
	return api.CancelBooking204Response{}, err
}

func (s *Service) notifyCancellation(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, booking db.Booking, reason string) error {
	if booking.MemberID == caller.MemberID {
		return nil
	}
	return s.notifier.Notify(ctx, tx, caller.OrgID, []uuid.UUID{booking.MemberID}, notifications.Message{
		Kind: api.NotificationKindReminder, Title: "Booking cancelled",
		Body: fmt.Sprintf("%s, %s. %s", booking.Title, booking.StartsAt.In(caller.Location).Format("Mon 2 Jan 15:04"), reason),
		Link: &api.Link{Type: api.LinkTypeBookings, Date: &api.Date{Time: calendar.GetDate(booking.StartsAt, caller.Location)}},
	})
}

func canManageBooking(caller organisation.Caller, booking db.Booking) bool {
	return booking.MemberID == caller.MemberID || caller.IsAdmin()
}

func (s *Service) toBooking(caller organisation.Caller, row db.Booking, memberName string) api.Booking {
	return api.Booking{
		ID: row.ID, ResourceID: row.ResourceID, Title: row.Title, Member: api.MemberRef{ID: row.MemberID, Name: memberName},
		StartsAt: row.StartsAt, EndsAt: row.EndsAt, CanCancel: canManageBooking(caller, row) && row.EndsAt.After(s.now()),
	}
}
