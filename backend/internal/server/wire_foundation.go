package server

import (
	"daymark/backend/internal/auth"
	"daymark/backend/internal/organisation"
)

func (s *services) wireFoundation() {
	options := s.options
	s.organisationService = organisation.NewService(options.Database, options.Now)
	s.authService = auth.NewService(options.Database, options.Now, s.queue, s.organisationService, auth.Options{
		JWTSecret: []byte(options.Config.JWTSecret), BcryptCost: options.BcryptCost, SendMail: options.SendMail,
	})

	hooks := &s.organisationService.Hooks
	hooks.OnMemberUpdate = append(hooks.OnMemberUpdate, s.RevokeDeactivatedMember)
}
