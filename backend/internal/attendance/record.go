package attendance

import (
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
)

const (
	// MaxFutureDuration is how far ahead of the server's clock a corrected instant may be.
	MaxFutureDuration = 5 * time.Minute
	maxClockSkew      = 2 * time.Minute
	// maxUploadDelay is the delay past which a record is flagged as uploaded late.
	maxUploadDelay = 15 * time.Minute
)

// computeClockOffset returns the duration to add to the instants of a phone whose clock showed sentAt at now.
func computeClockOffset(sentAt *time.Time, now time.Time) time.Duration {
	if sentAt == nil || now.Sub(*sentAt).Abs() <= maxClockSkew {
		return 0
	}
	return now.Sub(*sentAt).Truncate(time.Microsecond)
}

// toListedRecord also converts a record that a correction added, which has no fix and no upload to flag.
func toListedRecord(row db.ListClockRecordsRow) api.ClockRecord {
	record := toClockRecord(db.ClockRecord{
		ID: row.ID, MemberID: row.MemberID, Type: row.Type, At: row.At, DeviceAt: row.DeviceAt, ReceivedAt: row.ReceivedAt,
		Lat: row.Lat, Lng: row.Lng, AccuracyM: row.AccuracyM, IsMock: row.IsMock, SiteID: row.SiteID, OutsideSite: row.OutsideSite, Note: row.Note,
	}, row.SiteName)
	if row.CorrectionID != nil {
		record.Flags = []api.AttendanceFlag{api.AttendanceFlagCorrected}
		record.Correction = &api.Correction{RequestID: *row.CorrectionID, ApproverName: row.ApproverName, ApprovedAt: row.ReceivedAt}
	}
	return record
}

func toClockRecord(row db.ClockRecord, siteName *string) api.ClockRecord {
	record := api.ClockRecord{
		ID: row.ID, MemberID: row.MemberID, Type: row.Type, At: row.At,
		Lat: row.Lat, Lng: row.Lng, AccuracyM: row.AccuracyM,
		SiteID: row.SiteID, SiteName: siteName, InFence: row.SiteID != nil,
		Note: row.Note, Flags: []api.AttendanceFlag{},
	}
	if row.OutsideSite {
		record.Flags = append(record.Flags, api.AttendanceFlagOutsideSite)
	}
	if row.Lat == nil {
		record.Flags = append(record.Flags, api.AttendanceFlagNoLocation)
	}
	if row.IsMock {
		record.Flags = append(record.Flags, api.AttendanceFlagMockLocation)
	}
	if !row.DeviceAt.Equal(row.At) {
		record.Flags = append(record.Flags, api.AttendanceFlagClockSkew)
		record.DeviceAt = new(row.DeviceAt)
	}
	if row.ReceivedAt.Sub(row.At) > maxUploadDelay {
		record.Flags = append(record.Flags, api.AttendanceFlagUploadedLate)
	}
	return record
}
