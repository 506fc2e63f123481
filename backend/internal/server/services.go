package server

import (
	"daymark/backend/internal/account"
	"daymark/backend/internal/attendance"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/auth"
	"daymark/backend/internal/chat"
	"daymark/backend/internal/expenses"
	"daymark/backend/internal/files"
	"daymark/backend/internal/hr"
	"daymark/backend/internal/leave"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/office"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/jobs"
	"daymark/backend/internal/platform/realtime"
	"daymark/backend/internal/portal"
	"daymark/backend/internal/projects"
	"daymark/backend/internal/reports"
	"daymark/backend/internal/sales"
	"daymark/backend/internal/scheduling"
	"daymark/backend/internal/timesheets"
	"daymark/backend/internal/tracking"
	"daymark/backend/internal/workflow"
)

// The aliases give the embedded fields distinct names.
type (
	organisationService  = organisation.Service
	authService          = auth.Service
	filesService         = files.Service
	notificationsService = notifications.Service
	workflowService      = workflow.Service
	expensesService      = expenses.Service
	schedulingService    = scheduling.Service
	leaveService         = leave.Service
	attendanceService    = attendance.Service
	trackingService      = tracking.Service
	timesheetsService    = timesheets.Service
	chatService          = chat.Service
	projectsService      = projects.Service
	salesService         = sales.Service
	hrService            = hr.Service
	officeService        = office.Service
	reportsService       = reports.Service
	auditService         = audit.Service
	accountService       = account.Service
	portalService        = portal.Service
)

// services implements api.StrictServerInterface, so an operation without an implementation does not compile.
type services struct {
	*systemService
	*organisationService
	*authService
	*filesService
	*notificationsService
	*workflowService
	*expensesService
	*schedulingService
	*leaveService
	*attendanceService
	*trackingService
	*timesheetsService
	*chatService
	*projectsService
	*salesService
	*hrService
	*officeService
	*reportsService
	*auditService
	*accountService
	*portalService

	options Options
	queue   *jobs.Queue
	hub     *realtime.Hub
}

// newServices constructs the domains from the bottom up. Each wire_*.go file connects its hooks and schedules its jobs.
func newServices(options Options, queue *jobs.Queue) *services {
	s := &services{systemService: &systemService{options: options}, options: options, queue: queue}
	s.wireFoundation()
	s.wireWorkflow()
	s.wireScheduling()
	s.wireLeave()
	s.wireAttendance()
	s.wireCollaboration()
	s.wireSales()
	s.wireOffice()
	s.wirePeople()
	s.wirePortal()
	return s
}
