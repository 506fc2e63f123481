package server

import (
	"daymark/backend/internal/attendance"
	"daymark/backend/internal/timesheets"
	"daymark/backend/internal/tracking"
)

func (s *services) wireAttendance() {
	database, now := s.options.Database, s.options.Now
	s.trackingService = tracking.NewService(database, now)
	s.attendanceService = attendance.NewService(database, now, s.ApplyClockEvent)
	s.timesheetsService = timesheets.NewService(database, now)
	s.RegisterKind(s.NewCorrectionKind())
	s.RegisterKind(s.NewOvertimeKind())

	hooks := &s.Hooks
	hooks.OnCreate = append(hooks.OnCreate, attendance.CreatePresetRule)
	hooks.OnUpdate = append(hooks.OnUpdate, attendance.CheckTimezoneAgainstRecords)
	hooks.OnMemberUpdate = append(hooks.OnMemberUpdate, s.StopIneligibleMember)
	hooks.OnSiteArchive = append(hooks.OnSiteArchive, attendance.CheckGeofenceKeepsSite)

	s.queue.Schedule("end_overdue_track_sessions", "*/5 * * * *", s.EndOverdueSessions)
	s.queue.Schedule("delete_expired_track_points", "17 * * * *", s.DeleteExpiredPoints)
}
