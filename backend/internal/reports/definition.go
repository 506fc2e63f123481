package reports

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
)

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
	collect     collector
}

var definitions = map[api.ReportType]definition{
	api.ReportTypeAttendance: attendanceReport,
	api.ReportTypeLeave:      leaveReport,
	api.ReportTypeExpenses:   expensesReport,
	api.ReportTypeField:      fieldReport,
	api.ReportTypeTasks:      tasksReport,
	api.ReportTypePipeline:   pipelineReport,
}

// collector adds the records of selected to result.
type collector func(ctx context.Context, queries *db.Queries, selected selection, result *totals) error

// batchCollector is a collector for the records of memberIDs alone.
type batchCollector func(ctx context.Context, queries *db.Queries, selected selection, memberIDs []uuid.UUID, result *totals) error

// batchMemberCount bounds the records that are in memory at once.
const batchMemberCount = 200

func collectInBatches(collectBatch batchCollector) collector {
	return func(ctx context.Context, queries *db.Queries, selected selection, result *totals) error {
		members, err := queries.ListReportMembers(ctx, selected.caller.OrgID, selected.scopeIDs)
		if err != nil {
			return err
		}
		memberIDs := make([]uuid.UUID, len(members))
		for index, member := range members {
			memberIDs[index], result.namesByMember[member.ID] = member.ID, member.Name
		}
		for batch := range slices.Chunk(memberIDs, batchMemberCount) {
			if err := collectBatch(ctx, queries, selected, batch, result); err != nil {
				return err
			}
		}
		return nil
	}
}
