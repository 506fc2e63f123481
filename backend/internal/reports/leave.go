package reports

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
)

var leaveReport = definition{
	permission: api.PermissionHr,
	columns:    []api.ReportColumn{{Label: "Approved", Unit: api.ReportUnitDays}, {Label: "Awaiting approval", Unit: api.ReportUnitDays}},
	trendTitle: "Approved leave", breakdownTitle: "By leave type", breakdownUnit: api.ReportUnitDays,
	collect: collectInBatches(collectLeave),
}

func collectLeave(ctx context.Context, queries *db.Queries, selected selection, memberIDs []uuid.UUID, result *totals) error {
	rows, err := queries.SumLeaveForReport(ctx, db.SumLeaveForReportParams{
		OrgID: selected.caller.OrgID, MemberIDs: memberIDs, FromDate: selected.dates.From, ToDate: selected.dates.To,
	})
	for _, row := range rows {
		result.addValues(row.MemberID, row.Date, row.ApprovedDays, row.PendingDays)
		result.addToBreakdown(row.LeaveTypeName, row.ApprovedDays)
	}
	return err
}
