package portal

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/attendance"
	"daymark/backend/internal/expenses"
	"daymark/backend/internal/office"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/scheduling"
	"daymark/backend/internal/tracking"
)

const (
	upcomingShiftDays = 7
	urgentTaskCount   = 3
	announcementCount = 3
)

// GetPortal is open to every member. Each part reads a fixed range of dates or open records, so its cost does not grow with history.
func (s *Service) GetPortal(ctx context.Context, _ api.GetPortalRequestObject) (api.GetPortalResponseObject, error) {
	caller, now := organisation.GetCaller(ctx), s.now()
	portal := api.Portal{IsReadOnly: caller.IsReadOnly}
	for _, addPart := range []func(context.Context, *api.Portal, organisation.Caller, time.Time) error{
		s.addOrganisation, s.addShifts, s.addToday, s.addDistanceUnit, s.addTeam, s.addSetup, s.addCounts, s.addTasks, s.addAnnouncements,
	} {
		if err := addPart(ctx, &portal, caller, now); err != nil {
			return nil, err
		}
	}
	return api.GetPortal200JSONResponse(portal), nil
}

func (s *Service) addOrganisation(ctx context.Context, portal *api.Portal, caller organisation.Caller, _ time.Time) error {
	me, shortcutKeys, err := organisation.LoadMeWithShortcuts(ctx, s.database.Queries, caller.OrgID, caller.MemberID)
	if err != nil {
		return err
	}
	rule, err := s.database.GetAttendanceRule(ctx, caller.OrgID)
	if err != nil {
		return err
	}
	sites, err := s.database.ListPortalSites(ctx, caller.OrgID)
	portal.Member, portal.Organisation, portal.ShortcutKeys = me.Member, me.Organisation, shortcutKeys
	portal.Rule, portal.Sites = attendance.ToRule(rule), page.Map(sites, organisation.ToSite)
	return err
}

func (s *Service) addShifts(ctx context.Context, portal *api.Portal, caller organisation.Caller, now time.Time) (err error) {
	today := calendar.GetDate(now, caller.Location)
	dates := calendar.Range{From: calendar.AddDays(today, -1), To: calendar.AddDays(today, upcomingShiftDays)}
	portal.Shifts, err = scheduling.LoadShifts(ctx, s.database.Queries, caller.OrgID, []uuid.UUID{caller.MemberID}, dates)
	return err
}

func (s *Service) addToday(ctx context.Context, portal *api.Portal, caller organisation.Caller, now time.Time) error {
	dates := attendance.GetCurrentDates(now, caller.Location)
	timeline, err := attendance.LoadTimeline(ctx, s.database.Queries, caller, caller.MemberID, dates, now)
	if err != nil {
		return err
	}
	portal.Today, portal.LastRecord = timeline.ComputeCurrentDay(), timeline.FindLastRecord()
	route, err := tracking.LoadRoute(ctx, s.database.Queries, caller.OrgID, timeline, portal.Today)
	portal.DistanceM = route.DistanceM
	return err
}

func (s *Service) addDistanceUnit(ctx context.Context, portal *api.Portal, caller organisation.Caller, _ time.Time) error {
	settings, err := expenses.LoadMileageSettings(ctx, s.database.Queries, caller.OrgID)
	portal.DistanceUnit = settings.Unit
	return err
}

func (s *Service) addTeam(ctx context.Context, portal *api.Portal, caller organisation.Caller, now time.Time) (err error) {
	if caller.IsManager() {
		portal.Team, err = attendance.SummariseTeam(ctx, s.database.Queries, caller, now)
	}
	return err
}

func (s *Service) addSetup(ctx context.Context, portal *api.Portal, caller organisation.Caller, _ time.Time) error {
	if !caller.IsAdmin() {
		return nil
	}
	row, err := s.database.GetSetupProgress(ctx, caller.OrgID, caller.MemberID)
	portal.Setup = &api.SetupProgress{HasSite: row.HasSite, HasTeam: row.HasTeam, HasShift: row.HasShift}
	return err
}

func (s *Service) addCounts(ctx context.Context, portal *api.Portal, caller organisation.Caller, _ time.Time) error {
	row, err := s.database.GetPortalCounts(ctx, caller.OrgID, caller.MemberID)
	portal.PendingApprovalCount, portal.UnreadNotificationCount = row.PendingApprovalCount, row.UnreadNotificationCount
	portal.UnreadChatCount = row.UnreadChatCount
	return err
}

func (s *Service) addTasks(ctx context.Context, portal *api.Portal, caller organisation.Caller, _ time.Time) (err error) {
	portal.Tasks, err = s.domains.Projects.ListUrgentTasks(ctx, s.database.Queries, caller, urgentTaskCount)
	return err
}

func (s *Service) addAnnouncements(ctx context.Context, portal *api.Portal, caller organisation.Caller, _ time.Time) (err error) {
	portal.Announcements, err = office.LoadFirstAnnouncements(ctx, s.database.Queries, caller, announcementCount)
	return err
}
