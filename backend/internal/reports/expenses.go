package reports

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
)

var expensesReport = definition{
	permission: api.PermissionFinance,
	columns: []api.ReportColumn{
		{Label: "Approved", Unit: api.ReportUnitMoney},
		{Label: "Paid", Unit: api.ReportUnitMoney},
		{Label: "To pay", Unit: api.ReportUnitMoney},
		{Label: "Awaiting approval", Unit: api.ReportUnitMoney},
	},
	trendTitle: "Approved spending", breakdownTitle: "By category", breakdownUnit: api.ReportUnitMoney,
	collect: collectInBatches(collectExpenses),
}

func collectExpenses(ctx context.Context, queries *db.Queries, selected selection, memberIDs []uuid.UUID, result *totals) error {
	rows, err := queries.SumExpensesForReport(ctx, db.SumExpensesForReportParams{
		OrgID: selected.caller.OrgID, MemberIDs: memberIDs, FromDate: selected.dates.From, ToDate: selected.dates.To,
	})
	for _, row := range rows {
		approvedMinor := row.PaidMinor + row.ToPayMinor
		result.addValues(row.MemberID, row.Date, approvedMinor, row.PaidMinor, row.ToPayMinor, row.PendingMinor)
		result.addToBreakdown(row.Category, approvedMinor)
	}
	return err
}
