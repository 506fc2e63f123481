package server

import (
	"daymark/backend/internal/api"
	"daymark/backend/internal/expenses"
	"daymark/backend/internal/projects"
	"daymark/backend/internal/sales"
)

func (s *services) wireSales() {
	s.salesService = sales.NewService(s.options.Database, s.options.Now, s.hub, s.notificationsService, s.projectsService)
	s.RegisterLookup(api.FieldTypeCustomer, sales.LookUpCustomers)
	s.RegisterKind(s.NewClaimKind(s.trackingService))
	s.RegisterTarget(expenses.CustomerKey, sales.LookUpCustomers)
	s.RegisterTarget(expenses.ProjectKey, projects.LookUpProjects)
	s.RegisterCard(api.CardTypeOpportunity, sales.LoadOpportunityCards)

	hooks := &s.Hooks
	hooks.OnUpdate = append(hooks.OnUpdate, sales.CheckCurrencyAgainstAmounts)
	hooks.OnMemberUpdate = append(hooks.OnMemberUpdate, s.HandOverSales)

	s.queue.Schedule("store_running_visits", "*/2 * * * *", s.StoreRunningVisits)
	s.queue.Schedule("prompt_visit_notes", "1-59/2 * * * *", s.PromptVisitNotes)
	s.queue.Schedule("remind_follow_ups", "*/15 * * * *", s.SendFollowUpReminders)
	s.queue.Schedule("delete_expired_route_views", "23 3 * * *", s.DeleteExpiredRouteViews)
}
