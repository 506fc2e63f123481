package server

import (
	"daymark/backend/internal/account"
	"daymark/backend/internal/hr"
)

func (s *services) wirePeople() {
	database, now := s.options.Database, s.options.Now
	s.hrService = hr.NewService(database, now, s.organisationService, s.authService)
	s.accountService = account.NewService(database, now, account.Dependencies{
		Queue: s.queue, Hub: s.hub, Organisations: s.organisationService, Auth: s.authService, Files: s.filesService,
	})
	s.RegisterOwner(hr.PhotoOwnerType, hr.CanSeePhoto)

	hooks := &s.Hooks
	hooks.OnMemberUpdate = append(hooks.OnMemberUpdate, s.AuditMemberChange)
	hooks.OnPhotoChange = append(hooks.OnPhotoChange, hr.AttachPhoto)
}
