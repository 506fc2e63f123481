package scheduling

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/postgres"
)

var (
	errSiteScheduled = apperror.NewConflict("site_in_use", "A shift template or an upcoming shift uses this site. Change those first.")
	errTimezoneFixed = apperror.NewInvalidField("timezone", "The timezone can’t change once shifts have been assigned.")
)

// CreatePresetTemplate gives a new organisation its Day template.
func CreatePresetTemplate(ctx context.Context, tx *postgres.Tx, caller organisation.Caller) error {
	return insertTemplate(ctx, tx, caller, uuid.New(), api.ShiftTemplateInput{Name: "Day", Start: "09:00", End: "18:00"})
}

// CreatePresetScheduleSettings gives a new organisation its minimum rest.
func CreatePresetScheduleSettings(ctx context.Context, tx *postgres.Tx, caller organisation.Caller) error {
	return tx.SaveScheduleSettings(ctx, caller.OrgID, presetMinRestHours)
}

// CheckTimezoneAgainstShifts refuses a change of timezone once a shift exists.
func CheckTimezoneAgainstShifts(ctx context.Context, tx *postgres.Tx, before, after db.Organisation) error {
	if before.Timezone == after.Timezone {
		return nil
	}
	hasShifts, err := tx.HasShifts(ctx, after.ID)
	if err == nil && hasShifts {
		return errTimezoneFixed
	}
	return err
}

// ReleaseUpcomingShifts deletes the shifts of a deactivated member that have not started.
func (s *Service) ReleaseUpcomingShifts(ctx context.Context, tx *postgres.Tx, change organisation.MemberChange) error {
	if !change.IsDeactivation() {
		return nil
	}
	// The lock waits for a running auto-fill, so that its shifts are released too.
	if err := tx.LockScheduleShared(ctx, change.After.OrgID); err != nil {
		return err
	}
	s.publishChange(tx, change.After.OrgID)
	return tx.DeleteUpcomingShifts(ctx, change.After.OrgID, change.After.ID, s.now())
}

// CheckSiteUnscheduled refuses to archive a site that a template or an unfinished shift uses.
func (s *Service) CheckSiteUnscheduled(ctx context.Context, tx *postgres.Tx, orgID, siteID uuid.UUID) error {
	now := s.now()
	// In every timezone, an unfinished shift is dated at most two days before today in UTC.
	fromDate := calendar.AddDays(calendar.GetDate(now, time.UTC), -2)
	isScheduled, err := tx.IsSiteScheduled(ctx, db.IsSiteScheduledParams{OrgID: orgID, SiteID: siteID, FromDate: fromDate, Now: now})
	if err == nil && isScheduled {
		return errSiteScheduled
	}
	return err
}

// ApplyGrace copies the grace of rule to the shifts that have not started at now.
func ApplyGrace(ctx context.Context, tx *postgres.Tx, rule db.AttendanceRule, now time.Time, location *time.Location) error {
	return tx.UpdateUpcomingShiftGrace(ctx, db.UpdateUpcomingShiftGraceParams{
		OrgID: rule.OrgID, LateGraceMin: rule.LateGraceMin, EarlyGraceMin: rule.EarlyGraceMin,
		Today: calendar.GetDate(now, location), Now: now,
	})
}
