package attendance

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/scheduling"
)

const presetGraceMin = 5

var (
	errGeofenceWithoutSite = apperror.NewInvalidField("require_geofence", "Add a site before you require the geofence.")
	errLastGeofenceSite    = apperror.NewConflict("site_in_use", "This is your only site. Turn off “Clock in on site only” in the attendance rule first.")
	errTimezoneFixed       = apperror.NewInvalidField("timezone", "The timezone can’t change once someone has clocked in.")
)

// GetAttendanceRule is open to every member.
func (s *Service) GetAttendanceRule(ctx context.Context, _ api.GetAttendanceRuleRequestObject) (api.GetAttendanceRuleResponseObject, error) {
	row, err := s.database.GetAttendanceRule(ctx, organisation.GetCaller(ctx).OrgID)
	return api.GetAttendanceRule200JSONResponse(ToRule(row)), err
}

// UpdateAttendanceRule is for admins.
func (s *Service) UpdateAttendanceRule(ctx context.Context, request api.UpdateAttendanceRuleRequestObject) (api.UpdateAttendanceRuleResponseObject, error) {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	row, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (db.AttendanceRule, error) {
		return s.updateRule(ctx, tx, caller, *request.Body)
	})
	return api.UpdateAttendanceRule200JSONResponse(ToRule(row)), err
}

func (s *Service) updateRule(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, input api.AttendanceRuleInput) (db.AttendanceRule, error) {
	// Archiving a site takes the same lock, so the last site cannot go while the geofence is being required.
	if _, err := tx.LockOrganisation(ctx, caller.OrgID); err != nil {
		return db.AttendanceRule{}, err
	}
	before, err := tx.GetAttendanceRule(ctx, caller.OrgID)
	if err != nil {
		return before, err
	}
	rule, err := tx.UpdateAttendanceRule(ctx, db.UpdateAttendanceRuleParams{
		OrgID: caller.OrgID, LateGraceMin: *input.LateGraceMin, EarlyGraceMin: *input.EarlyGraceMin,
		RequireGeofence: *input.RequireGeofence, ExemptFieldMembers: input.ExemptFieldMembers,
	})
	if err != nil {
		return rule, err
	}
	if err := checkGeofenceHasSite(ctx, tx, caller.OrgID, errGeofenceWithoutSite); err != nil {
		return rule, err
	}
	if err := s.auditRule(ctx, tx, caller, before, rule); err != nil {
		return rule, err
	}
	return rule, scheduling.ApplyGrace(ctx, tx, rule, s.now(), caller.Location)
}

func (s *Service) auditRule(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, before, after db.AttendanceRule) error {
	describeMinutes := func(minutes int) string { return fmt.Sprintf("%d min", minutes) }
	return audit.RecordSettings(ctx, tx.Queries,
		audit.NewEntry(caller, s.now(), api.AuditCategoryRules, "Changed the attendance rule"),
		audit.NewSetting("late grace", before.LateGraceMin, after.LateGraceMin, describeMinutes),
		audit.NewSetting("early grace", before.EarlyGraceMin, after.EarlyGraceMin, describeMinutes),
		audit.NewSetting("required geofence", before.RequireGeofence, after.RequireGeofence, audit.DescribeSwitch),
		audit.NewSetting("exemption for field staff", before.ExemptFieldMembers, after.ExemptFieldMembers, audit.DescribeSwitch),
	)
}

// CreatePresetRule gives a new organisation its attendance rule.
func CreatePresetRule(ctx context.Context, tx *postgres.Tx, caller organisation.Caller) error {
	return tx.InsertAttendanceRule(ctx, caller.OrgID, presetGraceMin, presetGraceMin)
}

// CheckGeofenceKeepsSite refuses to archive the last site of a required geofence.
func CheckGeofenceKeepsSite(ctx context.Context, tx *postgres.Tx, orgID, _ uuid.UUID) error {
	return checkGeofenceHasSite(ctx, tx, orgID, errLastGeofenceSite)
}

// CheckTimezoneAgainstRecords refuses a change of timezone once a clock record exists, because work dates depend on it.
func CheckTimezoneAgainstRecords(ctx context.Context, tx *postgres.Tx, before, after db.Organisation) error {
	if before.Timezone == after.Timezone {
		return nil
	}
	hasRecords, err := tx.HasClockRecords(ctx, after.ID)
	if err == nil && hasRecords {
		return errTimezoneFixed
	}
	return err
}

// checkGeofenceHasSite returns refusal when the geofence is required and no site is left.
func checkGeofenceHasSite(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, refusal error) error {
	isMissingSite, err := tx.IsGeofenceWithoutSite(ctx, orgID)
	if err == nil && isMissingSite {
		return refusal
	}
	return err
}

// ToRule converts a row to its response.
func ToRule(row db.AttendanceRule) api.AttendanceRule {
	return api.AttendanceRule{
		LateGraceMin: row.LateGraceMin, EarlyGraceMin: row.EarlyGraceMin,
		RequireGeofence: row.RequireGeofence, ExemptFieldMembers: row.ExemptFieldMembers,
	}
}
