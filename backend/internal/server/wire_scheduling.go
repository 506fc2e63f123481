package server

import "daymark/backend/internal/scheduling"

func (s *services) wireScheduling() {
	s.schedulingService = scheduling.NewService(s.options.Database, s.options.Now)

	hooks := &s.organisationService.Hooks
	hooks.OnCreate = append(hooks.OnCreate, scheduling.CreatePresetTemplate)
	hooks.OnUpdate = append(hooks.OnUpdate, scheduling.CheckTimezoneAgainstShifts)
	hooks.OnMemberUpdate = append(hooks.OnMemberUpdate, s.ReleaseUpcomingShifts)
	hooks.OnSiteArchive = append(hooks.OnSiteArchive, s.CheckSiteUnscheduled)
}
