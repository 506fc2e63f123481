package timesheets

import (
	"context"
	"fmt"
	"iter"
	"slices"
	"strings"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/spreadsheet"
)

var minuteTitles = []string{
	"Scheduled (min)", "Worked (min)", "Overtime (min)", "Late (min)", "Early (min)", "Worked on holidays (min)", "Worked on leave (min)",
}

// exportLayout builds the rows of an export. Every leave type has a column, archived ones too.
type exportLayout struct {
	leaveTypes []db.ListTimesheetLeaveTypesRow
}

// ExportTimesheets is for managers, for their team and themselves, and for hr and admins.
func (s *Service) ExportTimesheets(ctx context.Context, request api.ExportTimesheetsRequestObject) (api.ExportTimesheetsResponseObject, error) {
	params := request.Params
	period, err := s.loadReviewPeriod(ctx, params.From, params.To)
	if err != nil {
		return nil, err
	}
	leaveTypes, err := s.database.ListTimesheetLeaveTypes(ctx, period.caller.OrgID)
	if err != nil {
		return nil, err
	}
	summary := "Exported timesheets for " + audit.DescribeDates(period.dates)
	if err := audit.Record(ctx, s.database.Queries, audit.NewEntry(period.caller, period.now, api.AuditCategoryExports, summary)); err != nil {
		return nil, err
	}
	layout := exportLayout{leaveTypes: leaveTypes}
	name, titles, buildRows := "timesheets", []string{"From", "To"}, layout.buildSummaryRows
	if optional.Get(params.PerDay, false) {
		name, titles, buildRows = "timesheet-days", []string{"Date", "Status", "Notes"}, layout.buildDayRows
	}
	download, err := spreadsheet.Export(params.Format, spreadsheet.Table{
		FileName: fmt.Sprintf("%s-%s-to-%s", name, params.From, params.To),
		Header:   slices.Concat([]string{"Name", "Email"}, titles, layout.listFigureTitles()),
		Rows:     iterateRows(ctx, period, buildRows),
	})
	return api.ExportTimesheets200AsteriskResponse{DownloadAsteriskResponse: download}, err
}

func iterateRows(ctx context.Context, source period, buildRows func(sheet) [][]spreadsheet.Cell) iter.Seq2[[]spreadsheet.Cell, error] {
	return func(yield func([]spreadsheet.Cell, error) bool) {
		for sheets, err := range source.iterateBatches(ctx, memberFilter{}) {
			if err != nil {
				yield(nil, err)
				return
			}
			for _, row := range slices.Concat(page.Map(sheets, buildRows)...) {
				if !yield(row, nil) {
					return
				}
			}
		}
	}
}

func (l exportLayout) buildSummaryRows(source sheet) [][]spreadsheet.Cell {
	from, to := source.days[0].Date.Time, source.days[len(source.days)-1].Date.Time
	return [][]spreadsheet.Cell{l.buildRow(source, sumFigures(source.days), spreadsheet.Date(from), spreadsheet.Date(to))}
}

// buildDayRows leaves out the dates with nothing to report.
func (l exportLayout) buildDayRows(source sheet) [][]spreadsheet.Cell {
	var rows [][]spreadsheet.Cell
	for _, day := range source.days {
		if isEmptyDay(day) {
			continue
		}
		status := spreadsheet.Text(string(optional.Get(day.Status, "")))
		notes := page.Map(day.Flags, func(flag api.AttendanceFlag) string { return strings.ReplaceAll(string(flag), "_", " ") })
		rows = append(rows, l.buildRow(source, day.Figures, spreadsheet.Date(day.Date.Time), status, spreadsheet.Text(strings.Join(notes, ", "))))
	}
	return rows
}

func (l exportLayout) listFigureTitles() []string {
	leaveTitles := page.Map(l.leaveTypes, func(leaveType db.ListTimesheetLeaveTypesRow) string { return "Leave: " + leaveType.Name + " (days)" })
	return slices.Concat(minuteTitles, []string{"Absent (days)"}, leaveTitles)
}

func (l exportLayout) buildRow(source sheet, figures api.TimesheetFigures, dateCells ...spreadsheet.Cell) []spreadsheet.Cell {
	row := append([]spreadsheet.Cell{spreadsheet.Text(source.member.Name), spreadsheet.Text(source.member.Email)}, dateCells...)
	for _, minutes := range listMinutes(figures) {
		row = append(row, spreadsheet.Integer(minutes))
	}
	row = append(row, toDayCountCell(figures.AbsentDayCount))
	daysByType := mapLeaveDaysByType(figures)
	for _, leaveType := range l.leaveTypes {
		row = append(row, toDayCountCell(daysByType[leaveType.ID]))
	}
	return row
}

// toDayCountCell is exact, because dayCount is a multiple of 0.5.
func toDayCountCell(dayCount float64) spreadsheet.Cell {
	return spreadsheet.Decimal(int(dayCount*10), 1)
}
