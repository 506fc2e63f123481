package server

import (
	"daymark/backend/internal/auth"
	"daymark/backend/internal/files"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/realtime"
)

func (s *services) wireFoundation() {
	options := s.options
	s.hub = realtime.NewHub(options.Database, options.Logger)
	s.organisationService = organisation.NewService(options.Database, options.Now)
	s.authService = auth.NewService(options.Database, options.Now, s.queue, s.hub, s.organisationService, auth.Options{
		JWTSecret: []byte(options.Config.JWTSecret), BcryptCost: options.BcryptCost, SendMail: options.SendMail,
	})
	s.filesService = files.NewService(options.Database, options.Now, s.queue, options.Config.UploadDir)
	s.notificationsService = notifications.NewService(options.Database, options.Now, s.queue, s.hub, options.SendPush)

	hooks := &s.Hooks
	hooks.OnMemberUpdate = append(hooks.OnMemberUpdate, s.RevokeDeactivatedMember, s.PublishAccessChange)
}
