package portal

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/attendance"
	"daymark/backend/internal/db"
	"daymark/backend/internal/expenses"
	"daymark/backend/internal/office"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/projects"
	"daymark/backend/internal/scheduling"
	"daymark/backend/internal/tracking"
)

const (
	upcomingShiftDays = 7
	urgentTaskCount   = 3
	announcementCount = 3
)

// portalLoader fills a Portal. Each load method sets its own fields and is one step of a pipeline.
type portalLoader struct {
	caller   organisation.Caller
	now      time.Time
	projects *projects.Service
	portal   api.Portal
}

// GetPortal is open to every member. Each part reads a fixed range of dates or open records, so its cost does not grow with history.
func (s *Service) GetPortal(ctx context.Context, _ api.GetPortalRequestObject) (api.GetPortalResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	l := &portalLoader{caller: caller, now: s.now(), projects: s.domains.Projects, portal: api.Portal{IsReadOnly: caller.IsReadOnly}}
	parts := []func(context.Context, *db.Queries) error{
		l.loadMe, l.loadRule, l.loadSites, l.loadShifts, l.loadToday, l.loadDistanceUnit, l.loadCounts, l.loadTasks, l.loadAnnouncements,
	}
	if caller.IsManager() {
		parts = append(parts, l.loadTeam)
	}
	if caller.IsAdmin() {
		parts = append(parts, l.loadSetup)
	}
	err := postgres.RunPipelined(ctx, s.database.Queries, postgres.BindSteps(ctx, parts...)...)
	return api.GetPortal200JSONResponse(l.portal), err
}

func (l *portalLoader) loadMe(ctx context.Context, queries *db.Queries) error {
	me, shortcutKeys, err := organisation.LoadMeWithShortcuts(ctx, queries, l.caller.OrgID, l.caller.MemberID)
	l.portal.Member, l.portal.Organisation, l.portal.ShortcutKeys = me.Member, me.Organisation, shortcutKeys
	return err
}

func (l *portalLoader) loadRule(ctx context.Context, queries *db.Queries) error {
	rule, err := queries.GetAttendanceRule(ctx, l.caller.OrgID)
	l.portal.Rule = attendance.ToRule(rule)
	return err
}

func (l *portalLoader) loadSites(ctx context.Context, queries *db.Queries) error {
	sites, err := queries.ListPortalSites(ctx, l.caller.OrgID)
	l.portal.Sites = page.Map(sites, organisation.ToSite)
	return err
}

func (l *portalLoader) loadShifts(ctx context.Context, queries *db.Queries) (err error) {
	today := calendar.GetDate(l.now, l.caller.Location)
	dates := calendar.Range{From: calendar.AddDays(today, -1), To: calendar.AddDays(today, upcomingShiftDays)}
	l.portal.Shifts, err = scheduling.LoadShifts(ctx, queries, l.caller.OrgID, []uuid.UUID{l.caller.MemberID}, dates)
	return err
}

func (l *portalLoader) loadToday(ctx context.Context, queries *db.Queries) error {
	dates := attendance.GetCurrentDates(l.now, l.caller.Location)
	timeline, err := attendance.LoadTimeline(ctx, queries, l.caller, l.caller.MemberID, dates, l.now)
	if err != nil {
		return err
	}
	l.portal.Today, l.portal.LastRecord = timeline.ComputeCurrentDay(), timeline.FindLastRecord()
	route, err := tracking.LoadRoute(ctx, queries, l.caller.OrgID, timeline, l.portal.Today)
	l.portal.DistanceM = route.DistanceM
	return err
}

func (l *portalLoader) loadDistanceUnit(ctx context.Context, queries *db.Queries) error {
	settings, err := expenses.LoadMileageSettings(ctx, queries, l.caller.OrgID)
	l.portal.DistanceUnit = settings.Unit
	return err
}

func (l *portalLoader) loadCounts(ctx context.Context, queries *db.Queries) error {
	row, err := queries.GetPortalCounts(ctx, l.caller.OrgID, l.caller.MemberID)
	l.portal.PendingApprovalCount, l.portal.UnreadNotificationCount = row.PendingApprovalCount, row.UnreadNotificationCount
	l.portal.UnreadChatCount = row.UnreadChatCount
	return err
}

func (l *portalLoader) loadTasks(ctx context.Context, queries *db.Queries) (err error) {
	l.portal.Tasks, err = l.projects.ListUrgentTasks(ctx, queries, l.caller, urgentTaskCount)
	return err
}

func (l *portalLoader) loadAnnouncements(ctx context.Context, queries *db.Queries) (err error) {
	l.portal.Announcements, err = office.LoadFirstAnnouncements(ctx, queries, l.caller, announcementCount)
	return err
}

func (l *portalLoader) loadTeam(ctx context.Context, queries *db.Queries) (err error) {
	l.portal.Team, err = attendance.SummariseTeam(ctx, queries, l.caller, l.now)
	return err
}

func (l *portalLoader) loadSetup(ctx context.Context, queries *db.Queries) error {
	row, err := queries.GetSetupProgress(ctx, l.caller.OrgID, l.caller.MemberID)
	l.portal.Setup = &api.SetupProgress{HasSite: row.HasSite, HasTeam: row.HasTeam, HasShift: row.HasShift}
	return err
}
