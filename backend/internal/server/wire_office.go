package server

import (
	"daymark/backend/internal/audit"
	"daymark/backend/internal/office"
	"daymark/backend/internal/reports"
)

func (s *services) wireOffice() {
	database, now := s.options.Database, s.options.Now
	s.officeService = office.NewService(database, now, s.notificationsService)
	s.reportsService = reports.NewService(database, now)
	s.auditService = audit.NewService(database)
	s.RegisterKind(office.NewServiceKind(s.projectsService))
	s.RegisterOwner(office.FileOwnerType, office.CanSeeDocument)

	hooks := &s.Hooks
	hooks.OnMemberUpdate = append(hooks.OnMemberUpdate, s.ReleaseOfficeHoldings)
}
