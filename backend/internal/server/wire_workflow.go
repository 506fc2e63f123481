package server

import (
	"daymark/backend/internal/workflow"
)

func (s *services) wireWorkflow() {
	database, now := s.options.Database, s.options.Now
	s.workflowService = workflow.NewService(database, now, s.hub, s.notificationsService)
	s.RegisterOwner(workflow.FileOwnerType, s.CanSeeRequest)

	hooks := &s.organisationService.Hooks
	hooks.OnCreate = append(hooks.OnCreate, s.CreatePresetForms)
	hooks.OnUpdate = append(hooks.OnUpdate, workflow.CheckCurrencyAgainstAmounts)
	hooks.OnMemberUpdate = append(hooks.OnMemberUpdate, s.ReassignAfterMemberUpdate)

	s.queue.Schedule("remind_approvers", "*/15 * * * *", s.RemindApprovers)
}
