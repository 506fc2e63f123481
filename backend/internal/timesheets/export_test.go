package timesheets_test

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

const march = "?from=2027-03-01&to=2027-03-31"

var figureTitles = []string{
	"Scheduled (min)", "Worked (min)", "Overtime (min)", "Late (min)", "Early (min)", "Worked on holidays (min)", "Worked on leave (min)",
	"Absent (days)", "Leave: Annual (days)", "Leave: Sick (days)", "Leave: Unpaid (days)",
}

// figures are in the order of figureTitles.
type figures [11]float64

func (f figures) format() []string {
	cells := make([]string, len(f))
	for index, value := range f {
		decimalCount := 0
		if index >= 7 {
			decimalCount = 1
		}
		cells[index] = strconv.FormatFloat(value, 'f', decimalCount, 64)
	}
	return cells
}

// expectedDays follow from the clock times in workMarch, without the server's arithmetic.
var expectedDays = []struct {
	dayOfMonth    int
	status, notes string
	figures       figures
}{
	{1, "normal", "", figures{480, 480}},
	{2, "late", "", figures{480, 460, 0, 20}},
	{3, "normal", "half day leave", figures{480, 240, 8: 0.5}},
	{4, "normal", "corrected", figures{480, 480}},
	{5, "early", "uploaded late", figures{480, 450, 0, 0, 30}},
	{8, "normal", "holiday", figures{480, 480, 5: 480}},
	{9, "absent", "", figures{480, 7: 1}},
	{10, "leave", "worked on leave", figures{480, 6: 120, 9: 1}},
	{11, "normal", "", figures{480, 600, 120}},
	{26, "normal", "", figures{480, 480}},
	{27, "normal", "", figures{420, 420}},
	{31, "normal", "", figures{480, 490}},
}

// workMarch returns the admin and a member in Berlin, where clocks go forward on the night of 27 March.
func workMarch(t *testing.T) (admin, member *apitest.Client) {
	env := apitest.New(t)
	admin = env.RegisterIn("Europe/Berlin", "EUR")
	member = admin.AddMember("李明 Ωμέγα", nil)
	dayTemplate, nightTemplate := admin.AddTemplate("09:00", "17:00", nil), admin.AddTemplate("22:00", "06:00", nil)
	for _, day := range expectedDays {
		template := dayTemplate
		if day.dayOfMonth >= 26 {
			template = nightTemplate
		}
		admin.AddShift(member, fmt.Sprintf("2027-03-%02d", day.dayOfMonth), template)
	}
	admin.AddHoliday("2027-03-08")
	admin.GrantLeave(member, "2027-03-03", "2027-03-03", JSON{"half_day_period": "pm"})
	admin.GrantLeave(member, "2027-03-10", "2027-03-10", JSON{"leave_type_id": member.FindLeaveType("Sick").ID})

	parse := func(text string) time.Time { return apitest.ParseTime("2027-" + text[:11] + ":00" + text[11:] + ":00") }
	for _, pair := range [][2]string{
		{"03-01T09:00+01", "03-01T17:00+01"}, {"03-02T09:20+01", "03-02T17:00+01"}, {"03-03T09:00+01", "03-03T13:00+01"},
		{"03-04T09:00+01"},
		{"03-08T09:00+01", "03-08T17:00+01"}, {"03-10T09:00+01", "03-10T11:00+01"}, {"03-11T09:00+01", "03-11T19:00+01"},
		{"03-26T22:00+01", "03-27T06:00+01"}, {"03-27T22:00+01", "03-28T06:00+02"}, {"03-31T22:00+02", "04-01T06:10+02"},
	} {
		env.Clock.Set(parse(pair[0]))
		member = member.Login()
		member.ClockAt("in", parse(pair[0]), apitest.BuildFix(0))
		if pair[1] != "" {
			member.ClockAt("out", parse(pair[1]), apitest.BuildFix(0))
		}
	}
	admin = admin.Login()
	member.PostClock("in", parse("03-05T09:00+01"), apitest.BuildFix(0)).RequireSuccess()
	member.PostClock("out", parse("03-05T16:30+01"), apitest.BuildFix(0)).RequireSuccess()
	admin.GrantRequest(member, api.RequestKindCorrection, JSON{"date": "2027-03-04", "clock_out_at": parse("03-04T17:00+01"), "reason": "Forgot"})
	admin.GrantRequest(member, api.RequestKindOvertime, JSON{"date": "2027-03-11", "minutes": 120})
	return admin, member
}

func readExport(t *testing.T, client *apitest.Client, query, format string) [][]string {
	response := client.Get("/timesheets/export" + query + "&format=" + format)
	response.RequireSuccess()
	if format == "csv" {
		content, hasByteOrderMark := bytes.CutPrefix(response.Body, []byte("\uFEFF"))
		require.True(t, hasByteOrderMark)
		rows, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
		require.NoError(t, err)
		return rows
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	rows, err := workbook.GetRows(workbook.GetSheetName(0))
	require.NoError(t, err)
	return rows
}

func TestMonthExportMatchesIndependentFigures(t *testing.T) {
	admin, member := workMarch(t)
	expectedDayRows := [][]string{slices.Concat([]string{"Name", "Email", "Date", "Status", "Notes"}, figureTitles)}
	var total figures
	for _, day := range expectedDays {
		leadingCells := []string{member.Name, member.Email, fmt.Sprintf("2027-03-%02d", day.dayOfMonth), day.status, day.notes}
		expectedDayRows = append(expectedDayRows, slices.Concat(leadingCells, day.figures.format()))
		for index, value := range day.figures {
			total[index] += value
		}
	}
	expectedSummaryRows := [][]string{
		slices.Concat([]string{"Name", "Email", "From", "To"}, figureTitles),
		slices.Concat([]string{admin.Name, admin.Email, "2027-03-01", "2027-03-31"}, figures{}.format()),
		slices.Concat([]string{member.Name, member.Email, "2027-03-01", "2027-03-31"}, total.format()),
	}
	requireExports := func() {
		for _, format := range []string{"csv", "xlsx"} {
			require.Equal(t, expectedSummaryRows, readExport(t, admin, march, format), format)
			dayRows := slices.DeleteFunc(readExport(t, admin, march+"&per_day=true", format), func(row []string) bool { return row[0] == admin.Name })
			require.Equal(t, expectedDayRows, dayRows, format)
		}
	}

	requireExports()
	admin.Post("/timesheets/locks", JSON{"from": "2027-03-01", "to": "2027-03-31"}).RequireSuccess()
	requireExports()
}

func TestNameThatLooksLikeAFormulaStaysText(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.AddMember("=1+1", nil)
	query := "/timesheets/export" + firstWeek + "&format=xlsx"

	workbook, err := excelize.OpenReader(bytes.NewReader(admin.Get(query).Body))
	require.NoError(t, err)
	formula, err := workbook.GetCellFormula(workbook.GetSheetName(0), "A2")

	require.NoError(t, err)
	require.Empty(t, formula)
	require.Equal(t, "=1+1", readExport(t, admin, firstWeek, "xlsx")[1][0])
	require.Equal(t, "'=1+1", readExport(t, admin, firstWeek, "csv")[1][0])
}

func TestExportListsEachMemberOnceAcrossBatches(t *testing.T) {
	admin := apitest.New(t).Register()
	expectedEmails := []string{"Email", admin.Email}
	// A year is read in batches of 4 members.
	for range 5 {
		expectedEmails = append(expectedEmails, admin.AddMember("Sam Same", nil).Email)
	}

	var emails []string
	for _, row := range readExport(t, admin, "?from=2027-01-01&to=2027-12-31", "csv") {
		emails = append(emails, row[1])
	}

	require.ElementsMatch(t, expectedEmails, emails)
}
