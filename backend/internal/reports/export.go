package reports

import (
	"context"
	"fmt"
	"math"

	"daymark/backend/internal/api"
	"daymark/backend/internal/expenses"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/spreadsheet"
)

// ExportReport is for those who may get the report.
func (s *Service) ExportReport(ctx context.Context, request api.ExportReportRequestObject) (api.ExportReportResponseObject, error) {
	caller, params := organisation.GetCaller(ctx), request.Params
	me, err := organisation.LoadMe(ctx, s.database.Queries, caller.OrgID, caller.MemberID)
	if err != nil {
		return nil, err
	}
	mileage, err := expenses.LoadMileageSettings(ctx, s.database.Queries, caller.OrgID)
	if err != nil {
		return nil, err
	}
	report, err := s.buildReport(ctx, api.GetReportParams{Type: params.Type, From: params.From, To: params.To, ManagerID: params.ManagerID, ForExport: new(true)})
	if err != nil {
		return nil, err
	}
	suffixesByUnit := map[api.ReportUnit]string{
		api.ReportUnitMinutes: " (min)", api.ReportUnitDays: " (days)",
		api.ReportUnitMetres: " (" + string(mileage.Unit) + ")", api.ReportUnitMoney: " (" + me.Organisation.Currency + ")",
	}
	table := spreadsheet.Table{FileName: fmt.Sprintf("%s-report-%s-to-%s", params.Type, params.From, params.To), Header: []string{"Name"}}
	for _, column := range report.Columns {
		table.Header = append(table.Header, column.Label+suffixesByUnit[column.Unit])
	}
	table.Rows = func(yield func([]spreadsheet.Cell, error) bool) {
		for _, row := range report.Rows {
			cells := []spreadsheet.Cell{spreadsheet.Text(row.Name)}
			for index, value := range row.Values {
				cells = append(cells, toCell(value, report.Columns[index].Unit, me.Organisation.CurrencyExponent, mileage.Unit))
			}
			if !yield(cells, nil) {
				return
			}
		}
	}
	download, err := spreadsheet.Export(api.ExportFormatXlsx, table)
	return api.ExportReport200AsteriskResponse{DownloadAsteriskResponse: download}, err
}

// toCell rounds only a distance, to 3 decimals. Days are multiples of 0.5 and every other value is whole.
func toCell(value float64, unit api.ReportUnit, currencyExponent int, distanceUnit api.DistanceUnit) spreadsheet.Cell {
	switch unit {
	case api.ReportUnitMoney:
		return spreadsheet.Decimal(int(value), currencyExponent)
	case api.ReportUnitMetres:
		return spreadsheet.Decimal(int(math.Round(1000*expenses.ConvertMetres(value, distanceUnit))), 3)
	case api.ReportUnitDays:
		return spreadsheet.Decimal(int(value*10), 1)
	default:
		return spreadsheet.Integer(int(value))
	}
}
