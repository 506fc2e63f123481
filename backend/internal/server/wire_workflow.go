package server

import (
	"daymark/backend/internal/expenses"
	"daymark/backend/internal/workflow"
)

func (s *services) wireWorkflow() {
	database, now := s.options.Database, s.options.Now
	s.workflowService = workflow.NewService(database, now, s.hub, s.notificationsService)
	s.expensesService = expenses.NewService(database, now, s.hub, s.notificationsService)
	s.RegisterOwner(workflow.FileOwnerType, s.CanSeeRequest)

	hooks := &s.Hooks
	hooks.OnCreate = append(hooks.OnCreate, s.CreatePresetForms, expenses.CreatePresetCategories)
	hooks.OnUpdate = append(hooks.OnUpdate, workflow.CheckCurrencyAgainstAmounts)
	hooks.OnMemberAdd = append(hooks.OnMemberAdd, s.ReassignAfterMemberAdd)
	hooks.OnMemberUpdate = append(hooks.OnMemberUpdate, s.ReassignAfterMemberUpdate)

	s.queue.Schedule("remind_approvers", "*/15 * * * *", s.RemindApprovers)
}
