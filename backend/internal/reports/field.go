package reports

import (
	"context"
	"math"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
)

var fieldReport = definition{
	columns: []api.ReportColumn{
		{Label: "Distance", Unit: api.ReportUnitMetres},
		{Label: "Visits", Unit: api.ReportUnitCount},
		{Label: "Time on visits", Unit: api.ReportUnitMinutes},
		{Label: "Routes", Unit: api.ReportUnitCount},
	},
	trendTitle: "Distance", breakdownTitle: "Visits by place", breakdownUnit: api.ReportUnitCount,
	collect: collectInBatches(collectField),
}

func collectField(ctx context.Context, queries *db.Queries, selected selection, memberIDs []uuid.UUID, result *totals) error {
	rows, err := queries.ListSessionsForReport(ctx, db.ListSessionsForReportParams{
		OrgID: selected.caller.OrgID, MemberIDs: memberIDs, FromDate: selected.dates.From, ToDate: selected.dates.To,
		FromInstant: selected.fromInstant, ToInstant: selected.toInstant,
	})
	for _, row := range rows {
		result.addValues(row.MemberID, row.WorkDate, math.Round(row.DistanceM), row.CustomerVisitCount+row.SiteVisitCount, row.VisitMin, 1)
		result.addToBreakdown("Customers", row.CustomerVisitCount)
		result.addToBreakdown("Sites", row.SiteVisitCount)
	}
	return err
}
