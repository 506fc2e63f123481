package hr

import (
	"slices"
	"strings"
	"unicode"

	"daymark/backend/internal/platform/spreadsheet"
)

// column is the title of a column in the template, which also names it in problems.
type column string

const (
	columnName           column = "Name"
	columnEmail          column = "Email"
	columnRole           column = "Role"
	columnManager        column = "Manager"
	columnDepartment     column = "Department"
	columnIsField        column = "Field staff"
	columnHireDate       column = "Hire date"
	columnOpeningBalance column = "Opening leave balance"
	columnTitle          column = "Job title"
	columnPhone          column = "Phone"
	columnEmployeeNumber column = "Employee number"
	// The parts of a name are read when the file has no whole name.
	columnFirstName column = "First name"
	columnLastName  column = "Last name"
)

var templateColumns = []column{
	columnName, columnEmail, columnRole, columnManager, columnDepartment, columnIsField, columnHireDate, columnOpeningBalance,
	columnTitle, columnPhone, columnEmployeeNumber,
}

// headerKeysByColumn holds the accepted headers as toHeaderKey returns them.
var headerKeysByColumn = map[column][]string{
	columnName:           {"name", "fullname", "employeename", "membername"},
	columnEmail:          {"email", "emailaddress", "workemail", "mail"},
	columnRole:           {"role"},
	columnManager:        {"manager", "manageremail", "managersemail", "linemanager", "reportsto"},
	columnDepartment:     {"department", "dept"},
	columnIsField:        {"fieldstaff", "field", "isfield", "fieldflag", "fieldworker"},
	columnHireDate:       {"hiredate", "hired", "dateofhire", "startdate", "joiningdate"},
	columnOpeningBalance: {"openingleavebalance", "openingleavedays", "openingleave", "openingbalance", "leavebalance"},
	columnTitle:          {"jobtitle", "title", "position"},
	columnPhone:          {"phone", "phonenumber", "mobile", "telephone"},
	columnEmployeeNumber: {"employeenumber", "employeeno", "employeeid", "staffnumber"},
	columnFirstName:      {"firstname", "givenname", "forename"},
	columnLastName:       {"lastname", "familyname", "surname"},
}

// toHeaderKey keeps the lower-case letters and digits before any note in brackets.
func toHeaderKey(header string) string {
	header, _, _ = strings.Cut(header, "(")
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, header)
}

func findColumn(header string) (column, bool) {
	key := toHeaderKey(header)
	for candidate, keys := range headerKeysByColumn {
		if slices.Contains(keys, key) {
			return candidate, true
		}
	}
	return "", false
}

// isHeader requires the email and one more known column, so that a title or a wrongly split line does not match.
func isHeader(cells []string) bool {
	var columns []column
	for _, cell := range cells {
		if found, ok := findColumn(cell); ok {
			columns = append(columns, found)
		}
	}
	return len(columns) > 1 && slices.Contains(columns, columnEmail)
}

// layout is where a file has its columns.
type layout struct {
	indexesByColumn map[column]int
	ignoredHeaders  []string
}

func parseLayout(header spreadsheet.Row, problems *problemList) layout {
	result := layout{indexesByColumn: map[column]int{}, ignoredHeaders: []string{}}
	for index, cell := range header.Cells {
		found, isKnown := findColumn(cell)
		earlierIndex, isDuplicate := result.indexesByColumn[found]
		switch {
		case isDuplicate:
			problems.add(header.Number, found, "%s and %s are the same column. Remove one.", quote(header.Cells[earlierIndex]), quote(cell))
		case isKnown:
			result.indexesByColumn[found] = index
		case cell != "":
			result.ignoredHeaders = append(result.ignoredHeaders, cell)
		}
	}
	return result
}

// getCell returns "" for a column that the file or the row lacks.
func (l layout) getCell(row spreadsheet.Row, target column) string {
	if index, ok := l.indexesByColumn[target]; ok && index < len(row.Cells) {
		return row.Cells[index]
	}
	return ""
}
