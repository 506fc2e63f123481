package scheduling

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/scheduling/planner"
)

var errInvalidSite = apperror.NewInvalidField("site_id", "Choose one of your sites.")

// ListShiftTemplates is open to every member.
func (s *Service) ListShiftTemplates(ctx context.Context, request api.ListShiftTemplatesRequestObject) (api.ListShiftTemplatesResponseObject, error) {
	after, err := page.Parse(request.Params.Cursor, request.Params.Limit, int32(0))
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListShiftTemplates(ctx, db.ListShiftTemplatesParams{
		OrgID: organisation.GetCaller(ctx).OrgID, AfterStartMin: int(after.Key), AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.ListShiftTemplatesRow) (int32, uuid.UUID) {
		return int32(row.ShiftTemplate.StartMin), row.ShiftTemplate.ID
	})
	items := page.Map(rows, func(row db.ListShiftTemplatesRow) api.ShiftTemplate {
		return toShiftTemplate(row.ShiftTemplate, row.SiteName)
	})
	return api.ListShiftTemplates200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// CreateShiftTemplate is for admins.
func (s *Service) CreateShiftTemplate(ctx context.Context, request api.CreateShiftTemplateRequestObject) (api.CreateShiftTemplateResponseObject, error) {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	id := optional.GetID(request.Body.ID)
	insertErr := s.database.RunInTx(ctx, func(tx *postgres.Tx) error { return insertTemplate(ctx, tx, caller, id, *request.Body) })

	// A stored row outranks insertErr, because a repeated request must succeed.
	row, err := s.database.GetShiftTemplate(ctx, caller.OrgID, id)
	if err != nil {
		return nil, cmp.Or(insertErr, err)
	}
	if row.ShiftTemplate.CreatedBy != caller.MemberID {
		return nil, apperror.ErrIDConflict
	}
	return api.CreateShiftTemplate201JSONResponse(toShiftTemplate(row.ShiftTemplate, row.SiteName)), nil
}

// UpdateShiftTemplate is for admins.
func (s *Service) UpdateShiftTemplate(ctx context.Context, request api.UpdateShiftTemplateRequestObject) (api.UpdateShiftTemplateResponseObject, error) {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	err = s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		if _, err := tx.LockSchedule(ctx, caller.OrgID); err != nil {
			return err
		}
		template, err := patchTemplate(ctx, tx, caller.OrgID, request.ID, *request.Body)
		if err != nil {
			return err
		}
		return s.updateUpcomingShifts(ctx, tx, caller, template)
	})
	if err != nil {
		return nil, err
	}
	row, err := s.database.GetShiftTemplate(ctx, caller.OrgID, request.ID)
	return api.UpdateShiftTemplate200JSONResponse(toShiftTemplate(row.ShiftTemplate, row.SiteName)), err
}

// ArchiveShiftTemplate is for admins.
func (s *Service) ArchiveShiftTemplate(ctx context.Context, request api.ArchiveShiftTemplateRequestObject) (api.ArchiveShiftTemplateResponseObject, error) {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	_, err = s.database.ArchiveShiftTemplate(ctx, caller.OrgID, request.ID)
	return api.ArchiveShiftTemplate204Response{}, err
}

func insertTemplate(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, id uuid.UUID, input api.ShiftTemplateInput) error {
	startMin, startErr := parseTimeOfDay(input.Start)
	endMin, endErr := parseTimeOfDay(input.End)
	if err := errors.Join(startErr, endErr); err != nil {
		return err
	}
	if err := lockSite(ctx, tx, caller.OrgID, input.SiteID); err != nil {
		return err
	}
	return tx.InsertShiftTemplate(ctx, db.InsertShiftTemplateParams{
		OrgID: caller.OrgID, ID: id, CreatedBy: caller.MemberID,
		Name: strings.TrimSpace(input.Name), StartMin: startMin, EndMin: endMin, SiteID: input.SiteID,
		RequiredHeadcount: optional.Get(input.RequiredHeadcount, make([]int, planner.DayCount)),
	})
}

func patchTemplate(ctx context.Context, tx *postgres.Tx, orgID, id uuid.UUID, patch api.ShiftTemplatePatch) (db.ShiftTemplate, error) {
	before, err := tx.LockShiftTemplate(ctx, orgID, id)
	if err != nil {
		return db.ShiftTemplate{}, err
	}
	startMin, startErr := parseTimeOfDay(optional.Get(patch.Start, formatTimeOfDay(before.StartMin)))
	endMin, endErr := parseTimeOfDay(optional.Get(patch.End, formatTimeOfDay(before.EndMin)))
	if err := errors.Join(startErr, endErr); err != nil {
		return db.ShiftTemplate{}, err
	}
	siteID := optional.Apply(patch.SiteID, before.SiteID)
	if err := lockSite(ctx, tx, orgID, siteID); err != nil {
		return db.ShiftTemplate{}, err
	}
	return tx.UpdateShiftTemplate(ctx, db.UpdateShiftTemplateParams{
		OrgID: orgID, ID: id,
		Name: strings.TrimSpace(optional.Get(patch.Name, before.Name)), StartMin: startMin, EndMin: endMin, SiteID: siteID,
		RequiredHeadcount: optional.Get(patch.RequiredHeadcount, before.RequiredHeadcount),
	})
}

// updateUpcomingShifts copies template to its shifts that have not started.
func (s *Service) updateUpcomingShifts(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, template db.ShiftTemplate) error {
	now := s.now()
	shifts, err := tx.ListUpcomingTemplateShifts(ctx, db.ListUpcomingTemplateShiftsParams{
		OrgID: caller.OrgID, TemplateID: template.ID, Today: calendar.GetDate(now, caller.Location), Now: now,
	})
	if err != nil {
		return err
	}
	cells := page.Map(shifts, func(row db.ListUpcomingTemplateShiftsRow) cell { return cell{row.MemberID, row.Date} })
	if err := s.recordChanges(ctx, tx, caller, cells...); err != nil {
		return err
	}
	dates := page.Map(cells, func(changed cell) time.Time { return changed.date })
	slices.SortFunc(dates, time.Time.Compare)
	dates = slices.CompactFunc(dates, time.Time.Equal)
	params := db.UpdateUpcomingShiftsParams{
		OrgID: caller.OrgID, TemplateID: template.ID, Name: template.Name, SiteID: template.SiteID, Dates: dates, Now: now,
	}
	for _, date := range dates {
		startsAt, endsAt := computePeriod(template, date, caller.Location)
		params.StartInstants, params.EndInstants = append(params.StartInstants, startsAt), append(params.EndInstants, endsAt)
	}
	return tx.UpdateUpcomingShifts(ctx, params)
}

// lockSite keeps siteID, if set, from being archived until tx ends.
func lockSite(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, siteID *uuid.UUID) error {
	if siteID == nil {
		return nil
	}
	_, err := tx.LockAssignableSite(ctx, orgID, *siteID)
	return postgres.ReplaceNoRows(err, errInvalidSite)
}

func toShiftTemplate(row db.ShiftTemplate, siteName *string) api.ShiftTemplate {
	return api.ShiftTemplate{
		ID: row.ID, Name: row.Name, Start: formatTimeOfDay(row.StartMin), End: formatTimeOfDay(row.EndMin),
		SiteID: row.SiteID, SiteName: siteName, RequiredHeadcount: row.RequiredHeadcount,
	}
}
