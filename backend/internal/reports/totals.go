package reports

import (
	"cmp"
	"maps"
	"math"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/page"
)

// maxDailyPoints is the longest period whose trend has a point for each date. A longer one has a point for every 7.
const maxDailyPoints = 62

// totals accumulates one report.
type totals struct {
	dates         calendar.Range
	namesByMember map[uuid.UUID]string
	rowsByMember  map[uuid.UUID]api.ReportRow
	trendByDay    []float64
	valuesByLabel map[string]float64
}

func newTotals(dates calendar.Range) *totals {
	return &totals{
		dates: dates, namesByMember: map[uuid.UUID]string{}, rowsByMember: map[uuid.UUID]api.ReportRow{},
		trendByDay: make([]float64, dates.CountDays()), valuesByLabel: map[string]float64{},
	}
}

// addValues adds one value for each column to the member's row, and the first to the trend when date is in the period.
func (t *totals) addValues(memberID uuid.UUID, date time.Time, values ...float64) {
	row, isListed := t.rowsByMember[memberID]
	if !isListed {
		row = api.ReportRow{MemberID: memberID, Name: t.namesByMember[memberID], Values: make([]float64, len(values))}
	}
	addElements(row.Values, values)
	if index, isInPeriod := t.dates.FindIndex(date); isInPeriod {
		t.trendByDay[index] += values[0]
		hasRecord := slices.ContainsFunc(values, func(value float64) bool { return value != 0 })
		if hasRecord && (row.LastDate == nil || date.After(row.LastDate.Time)) {
			row.LastDate = &api.Date{Time: date}
		}
	}
	t.rowsByMember[memberID] = row
}

func (t *totals) addToBreakdown(label string, value float64) {
	if value != 0 {
		t.valuesByLabel[label] += value
	}
}

func (t *totals) toReport(source definition) api.Report {
	rows, sums := make([]api.ReportRow, 0, len(t.rowsByMember)), make([]float64, len(source.columns))
	for _, row := range t.rowsByMember {
		rows = append(rows, row)
		addElements(sums, row.Values)
	}
	slices.SortFunc(rows, func(a, b api.ReportRow) int {
		return cmp.Or(cmp.Compare(b.Values[0], a.Values[0]), strings.Compare(a.Name, b.Name), slices.Compare(a.MemberID[:], b.MemberID[:]))
	})
	report := api.Report{Charts: []api.ReportChart{t.buildTrend(source), t.buildBreakdown(source)}, Columns: source.columns, RowCount: len(rows), Rows: rows}
	if source.listMetrics != nil {
		report.Metrics = source.listMetrics(sums)
		return report
	}
	for index, column := range source.columns {
		report.Metrics = append(report.Metrics, api.ReportMetric{Label: column.Label, Unit: column.Unit, Value: sums[index]})
	}
	return report
}

func (t *totals) buildTrend(source definition) api.ReportChart {
	chart, daysPerPoint := api.ReportChart{Title: source.trendTitle + " by day", Type: api.ChartTypeTrend, Unit: source.columns[0].Unit}, 1
	if len(t.trendByDay) > maxDailyPoints {
		chart.Title, daysPerPoint = source.trendTitle+" by week", 7
	}
	for index, value := range t.trendByDay {
		if index%daysPerPoint == 0 {
			chart.Points = append(chart.Points, api.ReportPoint{Date: &api.Date{Time: calendar.AddDays(t.dates.From, index)}})
		}
		chart.Points[index/daysPerPoint].Value += value
	}
	return chart
}

func (t *totals) buildBreakdown(source definition) api.ReportChart {
	labels := slices.SortedFunc(maps.Keys(t.valuesByLabel), func(a, b string) int {
		return cmp.Or(
			cmp.Compare(slices.Index(source.breakdownOrder, a), slices.Index(source.breakdownOrder, b)),
			cmp.Compare(t.valuesByLabel[b], t.valuesByLabel[a]), strings.Compare(a, b),
		)
	})
	points := page.Map(labels, func(label string) api.ReportPoint {
		return api.ReportPoint{Label: &label, Value: t.valuesByLabel[label]}
	})
	return api.ReportChart{Title: source.breakdownTitle, Type: api.ChartTypeBreakdown, Unit: source.breakdownUnit, Points: points}
}

func addElements(sums, values []float64) {
	for index, value := range values {
		sums[index] += value
	}
}

// countIf returns 1 when condition holds, and otherwise 0.
func countIf(condition bool) float64 {
	if condition {
		return 1
	}
	return 0
}

// appendPercent appends part as a whole percentage of total. A total of 0 has no percentage.
func appendPercent(metrics []api.ReportMetric, label string, part, total float64) []api.ReportMetric {
	if total == 0 {
		return metrics
	}
	return append(metrics, api.ReportMetric{Label: label, Unit: api.ReportUnitPercent, Value: math.Round(100 * part / total)})
}
