package server

import (
	"daymark/backend/internal/attendance"
	"daymark/backend/internal/auth"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/jobs"
	"daymark/backend/internal/portal"
	"daymark/backend/internal/scheduling"
	"daymark/backend/internal/tracking"
)

// The aliases give the embedded fields distinct names.
type (
	authService         = auth.Service
	organisationService = organisation.Service
	schedulingService   = scheduling.Service
	attendanceService   = attendance.Service
	trackingService     = tracking.Service
	portalService       = portal.Service
)

// services implements api.StrictServerInterface, so an operation without an implementation does not compile.
type services struct {
	*systemService
	*authService
	*organisationService
	*schedulingService
	*attendanceService
	*trackingService
	*portalService
}

// newServices constructs the domains, and then connects their hooks and schedules their jobs.
func newServices(options Options, queue *jobs.Queue) *services {
	database, now := options.Database, options.Now
	s := &services{systemService: &systemService{options: options}}
	s.organisationService = organisation.NewService(database, now)
	s.authService = auth.NewService(database, now, queue, s.organisationService, auth.Options{
		JWTSecret: []byte(options.Config.JWTSecret), BcryptCost: options.BcryptCost, SendMail: options.SendMail,
	})
	s.schedulingService = scheduling.NewService(database, now)
	s.trackingService = tracking.NewService(database, now)
	s.attendanceService = attendance.NewService(database, now, s.ApplyClockEvent)
	s.portalService = portal.NewService(database, now)

	hooks := &s.organisationService.Hooks
	hooks.OnCreate = append(hooks.OnCreate, attendance.CreatePresetRule, scheduling.CreatePresetTemplate)
	hooks.OnUpdate = append(hooks.OnUpdate, scheduling.CheckTimezoneAgainstShifts, attendance.CheckTimezoneAgainstRecords)
	hooks.OnMemberUpdate = append(hooks.OnMemberUpdate, s.RevokeDeactivatedMember, s.ReleaseUpcomingShifts, s.StopIneligibleMember)
	hooks.OnSiteArchive = append(hooks.OnSiteArchive, s.CheckSiteUnscheduled, attendance.CheckGeofenceKeepsSite)

	queue.Schedule("end_overdue_track_sessions", "*/5 * * * *", s.EndOverdueSessions)
	queue.Schedule("delete_expired_track_points", "17 * * * *", s.DeleteExpiredPoints)
	return s
}
