package hr

import (
	"cmp"
	"errors"
	"math"
	"regexp"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"
	"golang.org/x/text/width"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/spreadsheet"
)

const (
	maxNameLength           = 200
	maxPhoneLength          = 40
	maxEmployeeNumberLength = 64
	maxOpeningDays          = 366
)

var (
	emailValidator = validator.New()
	daysPattern    = regexp.MustCompile(`^\+?(\d*[.,]?\d+(?:e[+-]?\d+)?)( ?days?)?$`)
	// emptyMarkers are what people type for no value, outside free text.
	emptyMarkers = map[string]bool{"-": true, "–": true, "—": true, "n/a": true, "na": true, "none": true, "null": true}
	flagsByText  = map[string]bool{
		"yes": true, "y": true, "true": true, "t": true, "1": true, "x": true, "✓": true, "ja": true, "oui": true, "si": true, "sí": true,
		"wahr": true, "vrai": true,
		"no": false, "n": false, "false": false, "f": false, "0": false, "nein": false, "non": false, "falsch": false, "faux": false,
	}
)

// importRow is a parsed row. An empty or nil field keeps the stored value.
type importRow struct {
	number                           int
	name, email, manager, department string
	title, phone, employeeNumber     string
	role                             api.Role
	isField                          *bool
	hireDate                         *time.Time
	openingDays                      *float64
}

// rowParser converts the cells of one row.
type rowParser struct {
	layout   layout
	dates    spreadsheet.DateParser
	row      spreadsheet.Row
	problems *problemList
}

// parseRows returns the rows that have a valid, distinct email.
func parseRows(sheet spreadsheet.Sheet, columns layout, problems *problemList) []importRow {
	dateValues := page.Map(sheet.Rows, func(row spreadsheet.Row) string { return width.Fold.String(columns.getCell(row, columnHireDate)) })
	parser := rowParser{layout: columns, dates: spreadsheet.NewDateParser(dateValues, sheet.Uses1904), problems: problems}
	var rows []importRow
	rowNumbersByEmail := map[string]int{}
	for _, parser.row = range sheet.Rows {
		if len(parser.row.Cells) > len(sheet.Header.Cells) {
			problems.add(parser.row.Number, "", "This row has more cells than the header. Put a value that contains a comma in quotation marks.")
			continue
		}
		row := parser.parseRow()
		if earlierNumber, isDuplicate := rowNumbersByEmail[row.email]; isDuplicate {
			problems.add(row.number, columnEmail, "%s is also on row %d.", quote(row.email), earlierNumber)
		} else if row.email != "" {
			rowNumbersByEmail[row.email] = row.number
			rows = append(rows, row)
		}
	}
	return rows
}

func (p rowParser) parseRow() importRow {
	joinedName := strings.TrimSpace(p.layout.getCell(p.row, columnFirstName) + " " + p.layout.getCell(p.row, columnLastName))
	return importRow{
		number:         p.row.Number,
		name:           p.checkLength(columnName, cmp.Or(p.layout.getCell(p.row, columnName), joinedName), maxNameLength),
		email:          p.parseEmail(),
		role:           p.parseRole(),
		manager:        p.getValue(columnManager),
		department:     p.checkLength(columnDepartment, p.getValue(columnDepartment), maxNameLength),
		isField:        p.parseFlag(),
		hireDate:       p.parseHireDate(),
		openingDays:    p.parseOpeningDays(),
		title:          p.checkLength(columnTitle, p.getValue(columnTitle), maxNameLength),
		phone:          p.checkLength(columnPhone, p.getValue(columnPhone), maxPhoneLength),
		employeeNumber: p.checkLength(columnEmployeeNumber, p.getValue(columnEmployeeNumber), maxEmployeeNumberLength),
	}
}

func (p rowParser) getValue(target column) string {
	if value := p.layout.getCell(p.row, target); !emptyMarkers[strings.ToLower(value)] {
		return value
	}
	return ""
}

// getCode is getValue for a cell that is not free text. It folds the full-width characters of East Asian keyboards.
func (p rowParser) getCode(target column) string {
	return width.Fold.String(p.getValue(target))
}

func (p rowParser) checkLength(target column, value string, maxLength int) string {
	if utf8.RuneCountInString(value) > maxLength {
		p.problems.add(p.row.Number, target, "Use at most %d characters.", maxLength)
	}
	return value
}

func (p rowParser) parseEmail() string {
	value := p.getValue(columnEmail)
	switch {
	case value == "":
		p.problems.add(p.row.Number, columnEmail, "Enter an email address.")
	case emailValidator.Var(value, "max=254,email") != nil:
		p.problems.add(p.row.Number, columnEmail, "%s isn’t an email address.", quote(value))
	default:
		return strings.ToLower(value)
	}
	return ""
}

func (p rowParser) parseRole() api.Role {
	value := p.getCode(columnRole)
	role := api.Role(strings.ToLower(value))
	switch {
	case role == "administrator":
		return api.RoleAdmin
	case role != "" && !role.Valid():
		p.problems.add(p.row.Number, columnRole, "%s isn’t a role. Use employee, manager or admin.", quote(value))
		return ""
	}
	return role
}

func (p rowParser) parseFlag() *bool {
	value := p.getCode(columnIsField)
	if flag, ok := flagsByText[strings.ToLower(value)]; ok {
		return &flag
	}
	if value != "" {
		p.problems.add(p.row.Number, columnIsField, "%s isn’t yes or no.", quote(value))
	}
	return nil
}

func (p rowParser) parseHireDate() *time.Time {
	value := p.getCode(columnHireDate)
	if value == "" {
		return nil
	}
	date, err := p.dates.Parse(value)
	switch {
	case errors.Is(err, spreadsheet.ErrAmbiguousDate):
		p.problems.add(p.row.Number, columnHireDate,
			"%s is ambiguous: the day or the month could come first. Write it as year-month-day, like 2027-03-25.", quote(value))
	case err != nil || !calendar.IsSupportedDate(date):
		p.problems.add(p.row.Number, columnHireDate, "%s isn’t a date. Write it as year-month-day, like 2027-03-25.", quote(value))
	default:
		return &date
	}
	return nil
}

// parseOpeningDays reads a comma as a decimal separator, since no balance reaches a thousand.
func (p rowParser) parseOpeningDays() *float64 {
	value := p.getCode(columnOpeningBalance)
	if value == "" {
		return nil
	}
	if match := daysPattern.FindStringSubmatch(strings.ToLower(value)); match != nil {
		days, err := strconv.ParseFloat(strings.Replace(match[1], ",", ".", 1), 64)
		if err == nil && days <= maxOpeningDays && math.Mod(days, 0.5) == 0 {
			return &days
		}
	}
	p.problems.add(p.row.Number, columnOpeningBalance, "%s isn’t a number of whole or half days from 0 to %d.", quote(value), maxOpeningDays)
	return nil
}
