package server

import "daymark/backend/internal/scheduling"

func (s *services) wireScheduling() {
	s.schedulingService = scheduling.NewService(s.options.Database, s.options.Now, s.hub, s.notificationsService)
	s.RegisterKind(s.NewSwapKind())

	hooks := &s.Hooks
	hooks.OnCreate = append(hooks.OnCreate, scheduling.CreatePresetTemplate, scheduling.CreatePresetScheduleSettings)
	hooks.OnUpdate = append(hooks.OnUpdate, scheduling.CheckTimezoneAgainstShifts)
	hooks.OnMemberUpdate = append(hooks.OnMemberUpdate, s.ReleaseUpcomingShifts)
	hooks.OnSiteArchive = append(hooks.OnSiteArchive, s.CheckSiteUnscheduled)

	s.queue.Schedule("send_schedule_changes", "* * * * *", s.SendScheduleChanges)
	s.queue.Schedule("send_shift_reminders", "*/5 * * * *", s.SendShiftReminders)
}
