package reports

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
)

var stageLabels = map[api.OpportunityStage]string{
	api.OpportunityStageLead: "Lead", api.OpportunityStageQualified: "Qualified", api.OpportunityStageProposal: "Proposal",
	api.OpportunityStageWon: "Won", api.OpportunityStageLost: "Lost",
}

var pipelineReport = definition{
	columns: []api.ReportColumn{
		{Label: "Won", Unit: api.ReportUnitMoney},
		{Label: "Open now", Unit: api.ReportUnitMoney},
		{Label: "Deals won", Unit: api.ReportUnitCount},
		{Label: "Deals lost", Unit: api.ReportUnitCount},
	},
	trendTitle: "Value won", breakdownTitle: "By stage", breakdownUnit: api.ReportUnitMoney,
	breakdownOrder: []string{"Lead", "Qualified", "Proposal", "Won", "Lost"},
	listMetrics:    listPipelineMetrics, collect: collectInBatches(collectPipeline),
}

func listPipelineMetrics(sums []float64) []api.ReportMetric {
	wonMinor, openMinor, wonCount, lostCount := sums[0], sums[1], sums[2], sums[3]
	return appendPercent([]api.ReportMetric{
		{Label: "Won", Unit: api.ReportUnitMoney, Value: wonMinor},
		{Label: "Open now", Unit: api.ReportUnitMoney, Value: openMinor},
		{Label: "Deals won", Unit: api.ReportUnitCount, Value: wonCount},
	}, "Win rate", wonCount, wonCount+lostCount)
}

func collectPipeline(ctx context.Context, queries *db.Queries, selected selection, memberIDs []uuid.UUID, result *totals) error {
	rows, err := queries.ListOpportunitiesForReport(ctx, db.ListOpportunitiesForReportParams{
		OrgID: selected.caller.OrgID, MemberIDs: memberIDs, FromInstant: selected.fromInstant, ToInstant: selected.toInstant,
	})
	for _, row := range rows {
		date, amountMinor := calendar.GetDate(optional.Get(row.ClosedAt, selected.now), selected.caller.Location), float64(row.AmountMinor)
		wonCount, lostCount := countIf(row.Stage == api.OpportunityStageWon), countIf(row.Stage == api.OpportunityStageLost)
		result.addValues(row.MemberID, date, wonCount*amountMinor, countIf(row.ClosedAt == nil)*amountMinor, wonCount, lostCount)
		result.addToBreakdown(stageLabels[row.Stage], amountMinor)
	}
	return err
}
