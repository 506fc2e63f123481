package spreadsheet

import (
	"errors"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"
)

// Serial numbers outside 1927 to 2119 are more likely a year or a compact date.
const minSerial, maxSerial = 10_000, 80_000

// Errors of DateParser.Parse.
var (
	ErrAmbiguousDate = errors.New("date is valid both day-first and month-first")
	ErrInvalidDate   = errors.New("date matches no supported layout")
)

var (
	timeSuffix     = regexp.MustCompile(`(?i)(T|,? )\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[AP]M)?( ?(Z|UTC|[+-]\d\d(:?\d\d)?))?$`)
	ordinalSuffix  = regexp.MustCompile(`(?i)(\d)(st|nd|rd|th)\b`)
	dateSeparators = regexp.MustCompile(`[-/.,\s年月日]+`)

	unambiguousLayouts = []string{
		"2006 1 2", "20060102", "2 Jan 2006", "2 January 2006", "2 Jan 06", "Jan 2 2006", "January 2 2006", "2006 Jan 2",
		"Mon 2 Jan 2006", "Mon Jan 2 2006", "Monday 2 January 2006", "Monday January 2 2006",
	}
	dayFirstLayouts   = []string{"2 1 2006", "2 1 06"}
	monthFirstLayouts = []string{"1 2 2006", "1 2 06"}
)

// DateParser reads the dates of one column.
type DateParser struct {
	uses1904                   bool
	hasDayFirst, hasMonthFirst bool
}

// NewDateParser learns the order of day and month from those of values that allow only one, such as 25/03/2027.
func NewDateParser(values []string, uses1904 bool) DateParser {
	parser := DateParser{uses1904: uses1904}
	for _, value := range values {
		text := normaliseDate(value)
		_, isDayFirst := parseLayouts(text, dayFirstLayouts)
		_, isMonthFirst := parseLayouts(text, monthFirstLayouts)
		parser.hasDayFirst = parser.hasDayFirst || (isDayFirst && !isMonthFirst)
		parser.hasMonthFirst = parser.hasMonthFirst || (isMonthFirst && !isDayFirst)
	}
	return parser
}

// Parse returns the date as midnight UTC. It drops a time of day.
func (p DateParser) Parse(value string) (time.Time, error) {
	if serial, err := strconv.ParseFloat(value, 64); err == nil && serial >= minSerial && serial <= maxSerial {
		return excelize.ExcelDateToTime(float64(int(serial)), p.uses1904)
	}
	text := normaliseDate(value)
	if date, ok := parseLayouts(text, unambiguousLayouts); ok {
		return date, nil
	}
	dayFirst, isDayFirst := parseLayouts(text, dayFirstLayouts)
	monthFirst, isMonthFirst := parseLayouts(text, monthFirstLayouts)
	switch {
	case !isDayFirst && !isMonthFirst:
		return time.Time{}, ErrInvalidDate
	case !isMonthFirst, dayFirst.Equal(monthFirst):
		return dayFirst, nil
	case !isDayFirst:
		return monthFirst, nil
	case p.hasDayFirst == p.hasMonthFirst:
		return time.Time{}, ErrAmbiguousDate
	case p.hasDayFirst:
		return dayFirst, nil
	default:
		return monthFirst, nil
	}
}

func normaliseDate(value string) string {
	text := ordinalSuffix.ReplaceAllString(timeSuffix.ReplaceAllString(value, ""), "$1")
	return strings.Replace(strings.TrimSpace(dateSeparators.ReplaceAllString(text, " ")), "Sept ", "Sep ", 1)
}

func parseLayouts(text string, layouts []string) (time.Time, bool) {
	for _, layout := range layouts {
		if date, err := time.Parse(layout, text); err == nil {
			return date, true
		}
	}
	return time.Time{}, false
}
