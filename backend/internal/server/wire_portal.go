package server

import "daymark/backend/internal/portal"

func (s *services) wirePortal() {
	s.portalService = portal.NewService(s.options.Database, s.options.Now, portal.Domains{
		Organisation: s.organisationService, Workflow: s.workflowService, Chat: s.chatService, Projects: s.projectsService,
	})
}
