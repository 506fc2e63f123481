package attendance

import (
	"context"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

// minRecordYear rejects the time of a phone whose clock has been reset.
const minRecordYear = 2000

var (
	errAlreadyClockedIn = apperror.NewConflict("already_clocked_in", "You’re already clocked in.")
	errOutsideSite      = apperror.NewInvalid("outside_site", "Outside site")
	errLocationRequired = apperror.NewInvalid("location_required", "Your organisation needs your location to clock in. Turn it on and try again.")
	errFutureRecord     = apperror.NewInvalidField("at", "That time is in the future. Check your phone’s date and time.")
	errAncientRecord    = apperror.NewInvalidField("at", "That time is too far in the past. Check your phone’s date and time.")
)

// CreateClockRecord is open to every member, for themselves.
func (s *Service) CreateClockRecord(ctx context.Context, request api.CreateClockRecordRequestObject) (api.CreateClockRecordResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	row := newClockRow(caller, *request.Body, s.now())
	isTracked := caller.IsField && optional.Get(request.Body.TrackingEnabled, false)

	record, insertErr := s.insertRecord(ctx, caller, row, isTracked)
	// Each violation means that a concurrent record of this member was stored, so the loop ends.
	for postgres.IsViolation(insertErr, "clock_records_sequence_key") {
		record, insertErr = s.insertRecord(ctx, caller, row, isTracked)
	}
	if insertErr == nil {
		return api.CreateClockRecord201JSONResponse(record), nil
	}

	// A stored row outranks insertErr, because a resent record must succeed whatever has changed since.
	stored, err := s.database.GetClockRecord(ctx, caller.OrgID, row.ID)
	if err != nil {
		return nil, postgres.ReplaceNoRows(err, insertErr)
	}
	if stored.ClockRecord.MemberID != caller.MemberID {
		return nil, apperror.ErrIDConflict
	}
	return api.CreateClockRecord201JSONResponse(toClockRecord(stored.ClockRecord, stored.SiteName)), nil
}

func newClockRow(caller organisation.Caller, input api.ClockInput, now time.Time) db.ClockRecord {
	// PostgreSQL stores microseconds; truncating here makes the first response equal to later ones.
	deviceAt := input.At.UTC().Truncate(time.Microsecond)
	return db.ClockRecord{
		OrgID: caller.OrgID, ID: optional.GetID(input.ID), MemberID: caller.MemberID, Type: input.Type,
		At: deviceAt.Add(computeClockOffset(input.SentAt, now)), DeviceAt: deviceAt, ReceivedAt: now,
		Lat: input.Lat, Lng: input.Lng, AccuracyM: input.AccuracyM, IsMock: optional.Get(input.IsMock, false), Note: input.Note,
	}
}

// insertRecord decides on row from one snapshot and holds no lock.
// The sequence number makes the insert fail if another record of the member was stored in between.
func (s *Service) insertRecord(ctx context.Context, caller organisation.Caller, row db.ClockRecord, isTracked bool) (api.ClockRecord, error) {
	if err := checkRecordTime(row); err != nil {
		return api.ClockRecord{}, err
	}
	snapshot, err := s.loadClockContext(ctx, caller, row)
	if err != nil {
		return api.ClockRecord{}, err
	}
	row.SequenceNumber = snapshot.LastSequenceNumber + 1
	var siteName *string
	if site := snapshot.findSite(row, caller.Location); site != nil {
		row.SiteID, siteName = &site.ID, &site.Name
	}
	row.OutsideSite = row.Lat != nil && row.SiteID == nil && snapshot.HasSite
	record := toClockRecord(row, siteName)

	event := ClockEvent{Record: row, IsLatest: len(snapshot.Following) == 0}
	if open := snapshot.findOpenClockIn(row.At); open != nil {
		event.OpenClockInID = &open.ID
	}
	if row.Type == api.ClockTypeIn {
		if err := snapshot.checkClockIn(record, caller); err != nil {
			return api.ClockRecord{}, err
		}
		event.StartsTracking = isTracked
	}
	return record, s.storeEvent(ctx, event)
}

func checkRecordTime(row db.ClockRecord) error {
	switch {
	case row.At.Sub(row.ReceivedAt) > MaxFutureDuration:
		return errFutureRecord
	case row.At.Year() < minRecordYear:
		return errAncientRecord
	default:
		return nil
	}
}

// storeEvent saves the round trips of a transaction when the hook has nothing to do.
func (s *Service) storeEvent(ctx context.Context, event ClockEvent) error {
	row := event.Record
	params := db.InsertClockRecordParams{
		OrgID: row.OrgID, ID: row.ID, MemberID: row.MemberID, SequenceNumber: row.SequenceNumber, Type: row.Type,
		At: row.At, DeviceAt: row.DeviceAt, ReceivedAt: row.ReceivedAt, Lat: row.Lat, Lng: row.Lng, AccuracyM: row.AccuracyM,
		IsMock: row.IsMock, SiteID: row.SiteID, OutsideSite: row.OutsideSite, Note: row.Note,
	}
	if event.OpenClockInID == nil && !event.StartsTracking {
		return s.database.InsertClockRecord(ctx, params)
	}
	return s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		if err := tx.InsertClockRecord(ctx, params); err != nil {
			return err
		}
		return s.clockHook(ctx, tx, event)
	})
}
