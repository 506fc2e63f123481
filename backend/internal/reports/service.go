// Package reports totals the other domains' records. It owns no table.
package reports

import (
	"context"
	"fmt"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/organisation"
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

// GetReport is for managers, for their team and themselves; for hr and finance, for the types that they open; and for admins.
func (s *Service) GetReport(ctx context.Context, request api.GetReportRequestObject) (api.GetReportResponseObject, error) {
	report, err := s.buildReport(ctx, request.Params)
	return api.GetReport200JSONResponse(report), err
}

func (s *Service) buildReport(ctx context.Context, params api.GetReportParams) (api.Report, error) {
	reportDefinition := definitions[params.Type]
	selected, err := newSelection(organisation.GetCaller(ctx), reportDefinition.permission, params, s.now())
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
