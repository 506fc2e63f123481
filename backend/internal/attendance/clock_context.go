package attendance

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/geo"
	"daymark/backend/internal/platform/page"
)

// clockContext is the stored state that decides a new record. The query's surroundings column fills the last three fields.
type clockContext struct {
	db.GetClockContextRow
	adjacentRecords
	Sites  []candidateSite
	Shifts []sitedShift
}

type sitedShift struct {
	api.DayShift
	SiteID *uuid.UUID `json:"site_id"`
}

func (c clockContext) listDayShifts() []api.DayShift {
	return page.Map(c.Shifts, func(shift sitedShift) api.DayShift { return shift.DayShift })
}

func (s *Service) loadClockContext(ctx context.Context, caller organisation.Caller, row db.ClockRecord) (clockContext, error) {
	shiftDates := calendar.NewDayRange(calendar.GetDate(row.At, caller.Location)).Extend(shiftMarginDays)
	params := db.GetClockContextParams{
		OrgID: row.OrgID, MemberID: row.MemberID, At: row.At, Type: row.Type, FromDate: shiftDates.From, ToDate: shiftDates.To,
	}
	if row.Lat != nil {
		span := geo.ConvertToLatitudeSpan(maxSiteRadiusM + maxAccuracyAllowanceM)
		params.MinLat, params.MaxLat = new(*row.Lat-span), new(*row.Lat+span)
	}
	stored, err := s.database.GetClockContext(ctx, params)
	if err != nil {
		return clockContext{}, err
	}
	result := clockContext{GetClockContextRow: stored}
	if err := json.Unmarshal(stored.Surroundings, &result); err != nil {
		return clockContext{}, fmt.Errorf("decode surroundings column: %w", err)
	}
	return result, nil
}

// findSite returns the site whose geofence contains the fix of row, or nil.
func (c clockContext) findSite(row db.ClockRecord, location *time.Location) *api.Site {
	if row.Lat == nil {
		return nil
	}
	workDate := findWorkDate(api.ClockRecord{Type: row.Type, At: row.At}, c.listDayShifts(), location)
	var shiftSiteID *uuid.UUID
	for _, shift := range c.Shifts {
		if shift.Date.Equal(workDate) {
			shiftSiteID = shift.SiteID
		}
	}
	return findContainingSite(geo.Point{Lat: *row.Lat, Lng: *row.Lng}, *row.AccuracyM, c.Sites, shiftSiteID)
}

// checkClockIn returns the refusal of clockIn, or nil.
func (c clockContext) checkClockIn(clockIn api.ClockRecord, caller organisation.Caller) error {
	isExempt := c.ExemptFieldMembers && caller.IsField
	switch {
	case isAlreadyClockedIn(clockIn, c.adjacentRecords, c.listDayShifts(), caller.Location):
		return errAlreadyClockedIn
	case !c.RequireGeofence || isExempt || clockIn.InFence:
		return nil
	case clockIn.Lat == nil:
		return errLocationRequired
	default:
		return errOutsideSite
	}
}
