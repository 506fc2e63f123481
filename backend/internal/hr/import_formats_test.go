package hr_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

var sampleText = strings.Join(sampleLines, "\n")

func replaceInSample(pairs ...string) string {
	return strings.NewReplacer(pairs...).Replace(sampleText)
}

func buildWorkbook(t *testing.T, uses1904 bool) string {
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: &uses1904}))
	require.NoError(t, workbook.SetCellStr("Sheet1", "A1", "Read me"))
	_, err := workbook.NewSheet("People")
	require.NoError(t, err)
	for index, row := range [][]any{
		{"Staff list"},
		{},
		{"Name", "Email", "Role", "Manager", "Department", "Field staff", "Hire date", "Opening leave balance"},
		{"Zoë Ng", "zoe@acme.test", "Employee", "max@acme.test", "Field", true, time.Date(2024, 3, 4, 0, 0, 0, 0, time.UTC), 12.5},
		{"Max Ruiz", "max@acme.test", "Manager", nil, "Office", false, nil, 20},
	} {
		require.NoError(t, workbook.SetSheetRow("People", fmt.Sprintf("B%d", index+1), &row))
	}
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func TestEachWayOfSavingReadsTheSame(t *testing.T) {
	t.Parallel()
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(replaceInSample(",", "\t"))
	require.NoError(t, err)
	for name, content := range map[string]string{
		"byte-order mark":        "\uFEFF" + sampleText,
		"CRLF":                   replaceInSample("\n", "\r\n"),
		"CR":                     replaceInSample("\n", "\r"),
		"semicolons":             replaceInSample(",", ";"),
		"decimal comma":          replaceInSample(",", ";", "12.5", "12,5"),
		"quoted decimal comma":   replaceInSample("12.5", `"12,50"`),
		"exponent":               replaceInSample("12.5", "1.25E+01"),
		"full-width characters":  replaceInSample("12.5", "１２．５", "yes", "ｙｅｓ"),
		"tabs":                   replaceInSample(",", "\t"),
		"UTF-16":                 utf16,
		"separator line":         "sep=;\n" + replaceInSample(",", ";"),
		"upper-case header":      replaceInSample(header, strings.ToUpper(header)),
		"snake-case header":      replaceInSample(header, "name,email,role,manager_email,department,is_field,hire_date,opening_leave_balance"),
		"title rows":             "Staff list, \"March\" 2027\n\n" + sampleText,
		"empty rows":             replaceInSample("\n", "\n\n,,,,,,,\n"),
		"padded cells":           replaceInSample(",", " , ", "Zoë Ng", "Zoë\u00A0Ng"),
		"decomposed accent":      replaceInSample("ë", "e\u0308"),
		"upper-case values":      replaceInSample("zoe@", "ZOE@", "yes", "TRUE", ",no,", ",N,", "employee", "Employee"),
		"manager by name":        replaceInSample("employee,max@acme.test", "employee,max ruiz"),
		"manager without a role": replaceInSample(",manager,", ",,"),
		"serial date":            replaceInSample("2024-03-04", "45355"),
		"date with a time":       replaceInSample("2024-03-04", "2024-03-04 00:00:00"),
		"month name":             replaceInSample("2024-03-04", "4-Mar-24"),
		"day-first column":       replaceInSample("2024-03-04", "04/03/2024", "2020-11-25", "25/11/2020"),
		"month-first column":     replaceInSample("2024-03-04", "3/4/2024", "2020-11-25", "11/25/2020"),
		"column order": "Hire date,Notes,Surname,First name,Leave balance,Field,Department,Manager,E-mail\n" +
			"2024-03-04,\"two\nlines\",Ng,Zoë,12.5,x,Field,max@acme.test,zoe@acme.test\n,,Ruiz,Max,,,,,max@acme.test",
		"XLSX":                 buildWorkbook(t, false),
		"XLSX with 1904 dates": buildWorkbook(t, true),
	} {
		t.Run(name, func(t *testing.T) {
			admin := apitest.New(t).Register()

			requireSample(t, admin, apitest.Decode[api.MemberImport](admin.ImportFile([]byte(content), false)))
		})
	}
}

func buildOversizedArchive(t *testing.T) string {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	entry, err := archive.Create("xl/worksheets/sheet1.xml")
	require.NoError(t, err)
	_, err = entry.Write(make([]byte, 65<<20))
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return content.String()
}

func TestUnreadableFileGetsAMessageNamingTheCause(t *testing.T) {
	admin := apitest.New(t).Register()
	for cause, content := range map[string]string{
		"valid Unicode":         replaceInSample("ë", "\xEB"),
		"no header row":         sampleLines[1],
		"no people":             header,
		"quotation mark in":     replaceInSample("12.5", `"12.5`),
		"more cells":            replaceInSample("12.5", "12,5"),
		"same column":           replaceInSample("Department", "E-mail"),
		"old or password":       "\xD0\xCF\x11\xE0",
		"damaged":               "PK\x03\x04",
		"unpacks to more than ": buildOversizedArchive(t),
	} {
		result := apitest.Decode[api.MemberImport](admin.ImportFile([]byte(content), false))

		require.False(t, result.IsApplied, cause)
		require.Contains(t, result.Problems[0].Message, cause)
	}
}
