package server

import (
	"daymark/backend/internal/api"
	"daymark/backend/internal/chat"
	"daymark/backend/internal/projects"
)

func (s *services) wireCollaboration() {
	database, now := s.options.Database, s.options.Now
	s.chatService = chat.NewService(database, now, s.hub, s.notificationsService, s.filesService)
	s.projectsService = projects.NewService(database, now, s.hub, s.notificationsService, s.chatService)
	s.RegisterOwner(chat.FileOwnerType, s.CanSeeMessage)
	s.RegisterCard(api.CardTypeRequest, s.LoadRequestCards)
	s.RegisterCard(api.CardTypeTask, projects.LoadTaskCards)
	s.RegisterLookup(api.FieldTypeProject, projects.LookUpProjects)

	hooks := &s.Hooks
	hooks.OnMemberUpdate = append(hooks.OnMemberUpdate, s.HandOverWork, s.HandOverGroups)

	s.queue.Schedule("send_task_reminders", "*/15 * * * *", s.SendTaskReminders)
}
