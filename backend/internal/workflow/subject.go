package workflow

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/bojanz/currency"
	"github.com/google/uuid"

	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/calendar"
)

// subject is the request that a notification is about.
type subject struct {
	orgID, requestID, submitterID      uuid.UUID
	submitterName, templateName, title string
	dates                              *calendar.Range
	dayCount                           *float64
	totalMinor                         int
}

// loadFacts returns what the title leaves out: the form, the dates, the day count and the amount.
func (s subject) loadFacts(ctx context.Context, queries *db.Queries, now time.Time) ([]string, error) {
	var facts []string
	if !strings.Contains(strings.ToLower(s.title), strings.ToLower(s.templateName)) {
		facts = append(facts, s.templateName)
	}
	if s.dates != nil {
		facts = append(facts, describeDates(*s.dates, now.Year()))
	}
	if s.dayCount != nil {
		facts = append(facts, audit.DescribeDays(*s.dayCount))
	}
	if s.totalMinor == 0 {
		return facts, nil
	}
	org, err := queries.GetOrganisation(ctx, s.orgID)
	if err != nil {
		return nil, err
	}
	amount, err := currency.NewAmountFromInt64(int64(s.totalMinor), org.Currency)
	if err != nil {
		return nil, fmt.Errorf("convert total_minor of request %s: %w", s.requestID, err)
	}
	return append(facts, currency.NewFormatter(currency.NewLocale("en")).Format(amount)), nil
}

// describeForApprover returns text such as "Ben Kovac: Annual leave · Fri 5 Mar – Tue 9 Mar · 3 days".
func (s subject) describeForApprover(facts []string) string {
	return s.submitterName + ": " + strings.Join(slices.Concat([]string{s.title}, facts), " · ")
}

// describeInSentence returns text such as "“Laptop” (Purchase, $1,250.00)".
func (s subject) describeInSentence(facts []string) string {
	if len(facts) == 0 {
		return "“" + s.title + "”"
	}
	return "“" + s.title + "” (" + strings.Join(facts, ", ") + ")"
}

// describeDates names the year of a date only when it is not currentYear.
func describeDates(dates calendar.Range, currentYear int) string {
	describeDate := func(date time.Time) string {
		if date.Year() == currentYear {
			return date.Format("Mon 2 Jan")
		}
		return date.Format("Mon 2 Jan 2006")
	}
	if dates.CountDays() == 1 {
		return describeDate(dates.From)
	}
	return describeDate(dates.From) + " – " + describeDate(dates.To)
}
