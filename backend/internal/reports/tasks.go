package reports

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
)

var taskStateLabels = map[api.TaskState]string{api.TaskStateTodo: "To do", api.TaskStateDoing: "In progress", api.TaskStateDone: "Done"}

var tasksReport = definition{
	columns: []api.ReportColumn{
		{Label: "Done", Unit: api.ReportUnitCount},
		{Label: "Done late", Unit: api.ReportUnitCount},
		{Label: "Open now", Unit: api.ReportUnitCount},
		{Label: "Overdue now", Unit: api.ReportUnitCount},
	},
	trendTitle: "Tasks done", breakdownTitle: "By status", breakdownUnit: api.ReportUnitCount,
	breakdownOrder: []string{"To do", "In progress", "Done"},
	collect:        collectInBatches(collectTasks),
}

func collectTasks(ctx context.Context, queries *db.Queries, selected selection, memberIDs []uuid.UUID, result *totals) error {
	caller := selected.caller
	rows, err := queries.ListTasksForReport(ctx, db.ListTasksForReportParams{
		OrgID: caller.OrgID, MemberIDs: memberIDs, CallerID: caller.MemberID, CallerScopeID: caller.ScopeID(),
		FromInstant: selected.fromInstant, ToInstant: selected.toInstant,
	})
	for _, row := range rows {
		date := calendar.GetDate(optional.Get(row.DoneAt, selected.now), caller.Location)
		isDone, isPastDue := row.State == api.TaskStateDone, row.Due != nil && row.Due.Before(date)
		result.addValues(row.MemberID, date, countIf(isDone), countIf(isDone && isPastDue), countIf(!isDone), countIf(!isDone && isPastDue))
		result.addToBreakdown(taskStateLabels[row.State], 1)
	}
	return err
}
