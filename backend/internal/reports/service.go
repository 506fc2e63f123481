// Package reports totals the other domains' records. It owns no table.
package reports

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

const maxListedRows = 200

// Service implements the operations tagged `reports`.
type Service struct {
	database *postgres.Database
	now      func() time.Time
}

// NewService returns the service.
func NewService(database *postgres.Database, now func() time.Time) *Service {
	return &Service{database: database, now: now}
}

// definition is one type of report.
type definition struct {
	// permission, if set, opens the report for the whole organisation. A report with location never has one.
	permission api.Permission
	// columns are the values of a row. The first orders the rows and is drawn as the trend.
	columns        []api.ReportColumn
	trendTitle     string
	breakdownTitle string
	breakdownUnit  api.ReportUnit
	// breakdownOrder fixes the order of the labels. Without it the largest value comes first.
	breakdownOrder []string
	// listMetrics derives the headline figures from the sums of the columns. Without it they are those sums.
	listMetrics func(sums []float64) []api.ReportMetric
	collect     func(ctx context.Context, queries *db.Queries, selected selection, result *totals) error
}

var definitions = map[api.ReportType]definition{
	api.ReportTypeAttendance: attendanceReport,
	api.ReportTypeLeave:      leaveReport,
	api.ReportTypeExpenses:   expensesReport,
	api.ReportTypeField:      fieldReport,
	api.ReportTypeTasks:      tasksReport,
	api.ReportTypePipeline:   pipelineReport,
}

// selection is the members and the period of one report.
type selection struct {
	caller    organisation.Caller
	managerID *uuid.UUID
	// scopeIDs are all contained in members.scope_ids of a selected member.
	scopeIDs []uuid.UUID
	dates    calendar.Range
	// fromInstant is inclusive and toInstant exclusive.
	fromInstant, toInstant, now time.Time
}

// GetReport is for managers, for their team and themselves; for hr and finance, for the types that they open; and for admins.
func (s *Service) GetReport(ctx context.Context, request api.GetReportRequestObject) (api.GetReportResponseObject, error) {
	report, err := s.buildReport(ctx, request.Params)
	return api.GetReport200JSONResponse(report), err
}

func (s *Service) buildReport(ctx context.Context, params api.GetReportParams) (api.Report, error) {
	reportDefinition := definitions[params.Type]
	selected, err := s.selectRecords(organisation.GetCaller(ctx), reportDefinition.permission, params)
	if err != nil {
		return api.Report{}, err
	}
	result := newTotals(selected.dates)
	if err := reportDefinition.collect(ctx, s.database.Queries, selected, result); err != nil {
		return api.Report{}, err
	}
	report := result.toReport(reportDefinition)
	if !optional.Get(params.ForExport, false) {
		report.Rows = report.Rows[:min(report.RowCount, maxListedRows)]
		return report, nil
	}
	summary := fmt.Sprintf("Exported the %s report for %s", params.Type, audit.DescribeDates(selected.dates))
	return report, audit.Record(ctx, s.database.Queries, audit.NewEntry(selected.caller, selected.now, api.AuditCategoryExports, summary))
}

// selectRecords lets the team filter only narrow the caller's scope.
func (s *Service) selectRecords(caller organisation.Caller, permission api.Permission, params api.GetReportParams) (selection, error) {
	if !caller.IsManager() && !caller.HasPermission(permission) {
		return selection{}, apperror.ErrForbidden
	}
	dates, err := calendar.NewRange(params.From.Time, params.To.Time)
	if err != nil {
		return selection{}, err
	}
	return selection{
		caller: caller, managerID: params.ManagerID, dates: dates, now: s.now(),
		scopeIDs:    []uuid.UUID{caller.ScopeIDWith(permission), optional.Get(params.ManagerID, caller.OrgID)},
		fromInstant: calendar.ResolveLocalTime(dates.From, 0, caller.Location),
		toInstant:   calendar.ResolveLocalTime(calendar.AddDays(dates.To, 1), 0, caller.Location),
	}, nil
}
