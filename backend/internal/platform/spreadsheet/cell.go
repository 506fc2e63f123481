package spreadsheet

import (
	"strconv"
	"strings"
	"time"
)

type cellType int

const (
	typeEmpty cellType = iota
	typeText
	typeNumber
	typeDate
)

// Cell is one typed value. The zero Cell is empty.
type Cell struct {
	cellType cellType
	text     string
	units    int
	decimals int
	date     time.Time
}

// Text returns a cell that a spreadsheet never evaluates.
func Text(text string) Cell {
	return Cell{cellType: typeText, text: text}
}

// Integer returns a whole number.
func Integer(value int) Cell {
	return Decimal(value, 0)
}

// Decimal returns the number units / 10^decimals, such as an amount in minor units with its currency's exponent.
func Decimal(units, decimals int) Cell {
	return Cell{cellType: typeNumber, units: units, decimals: decimals}
}

// Date returns the calendar date that instant has in its own location.
func Date(instant time.Time) Cell {
	year, month, day := instant.Date()
	return Cell{cellType: typeDate, date: time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// formatNumber is exact, which a division in floating point is not.
func (c Cell) formatNumber() string {
	digits, isNegative := strings.CutPrefix(strconv.Itoa(c.units), "-")
	if c.decimals > 0 {
		digits = strings.Repeat("0", max(c.decimals+1-len(digits), 0)) + digits
		digits = digits[:len(digits)-c.decimals] + "." + digits[len(digits)-c.decimals:]
	}
	if isNegative {
		return "-" + digits
	}
	return digits
}
