// Package demo creates the demo organisation through the API, so that its records obey the product's rules.
//
// Each domain has a file with a plan function that adds dated events to the timeline. The timeline then
// runs the events in order, with the server's clock set to their time.
package demo

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"daymark/backend/dev/standin"
	"daymark/backend/internal/db"
)

const (
	// Password is the password of every demo member.
	Password = "daymark-demo"

	timezone        = "Europe/London"
	historyDayCount = 42
)

// planners add their domain's events to the timeline. A planner may use what an earlier one stored in the seeder.
var planners = []func(*seeder){
	planPeople,
	planSites, planTemplates, planShifts, planPermissions, planSpendingFlow, planHolidays,
	planProjects, planChat,
	planLeave, planClaims, planGeneralRequests, planSwaps, planCorrections, planOvertime, planTimesheetLock,
	planOffice, planAttendance, planRoutes,
	planCustomers, planOpportunities, planVisitNotes, planMileage,
}

// seeder is the state that the planners share. Its dates are midnights in the organisation's timezone.
type seeder struct {
	timeline
	firstDate, today, now time.Time
	// previousToday is the date of the previous run, whose scenarios this run completes.
	previousToday time.Time
	admin         *member
	members       []*member
	duties        []duty
	// absences are the dates of approved leave. corrected are the dates whose missing clock-out a request corrects.
	absences, corrected map[memberDate]bool
}

// memberDate is a member's date as YYYY-MM-DD.
type memberDate struct {
	member *member
	date   string
}

// Seed creates the demo organisation with history up to clock's time, or extends the history of an existing one.
// It leaves clock stopped at that time. With isLive, the day's duties then continue in real time until ctx ends.
func Seed(ctx context.Context, handler http.Handler, pool *pgxpool.Pool, clock *standin.Clock, isLive bool) error {
	location, err := time.LoadLocation(timezone)
	if err != nil {
		return err
	}
	now := clock.Now().In(location)
	defer clock.Set(now)
	s := &seeder{now: now, today: getMidnight(now), absences: map[memberDate]bool{}, corrected: map[memberDate]bool{}}
	s.createMembers(ctx, handler)

	saved, isResumed, err := loadProgress(ctx, pool)
	if err != nil {
		return fmt.Errorf("load demo progress: %w", err)
	}
	if !isResumed {
		firstDate := s.today.AddDate(0, 0, -historyDayCount)
		saved = progress{firstDate: firstDate, seededUntil: firstDate.AddDate(0, 0, -1)}
		clock.Set(saved.seededUntil)
		if err := s.registerMembers(); err != nil {
			return fmt.Errorf("create demo members: %w", err)
		}
		if err := s.setPlan(db.New(pool)); err != nil {
			return fmt.Errorf("set demo plan: %w", err)
		}
		if err := saveProgress(ctx, pool, saved); err != nil {
			return err
		}
	} else if !now.After(saved.seededUntil) {
		return nil
	} else if err := s.signInMembers(); err != nil {
		return fmt.Errorf("sign in demo members: %w", err)
	}

	s.firstDate, s.previousToday = saved.firstDate.In(location), getMidnight(saved.seededUntil.In(location))
	// Changes made by hand since the last run may conflict with the plan, and they take precedence.
	s.ignoreRefusals = isResumed
	for _, plan := range planners {
		plan(s)
	}
	if err := s.runEvents(clock, saved.seededUntil, now); err != nil {
		return fmt.Errorf("create demo history: %w", err)
	}
	if isLive {
		go s.continueDuties(ctx)
	}
	return saveProgress(ctx, pool, progress{firstDate: s.firstDate, seededUntil: now})
}

// PrintLogins writes the test logins to output.
func PrintLogins(output io.Writer) {
	fmt.Fprintf(output, "Test logins (password %s):\n", Password)
	for _, profile := range profiles {
		if profile.login != "" {
			fmt.Fprintf(output, "  %-24s %s\n", profile.getEmail(), profile.name)
		}
	}
}

// listDates returns the dates from the start of the history to futureDayCount days after today.
func (s *seeder) listDates(futureDayCount int) []time.Time {
	var dates []time.Time
	lastDate := s.today.AddDate(0, 0, futureDayCount)
	for date := s.firstDate; !date.After(lastDate); date = date.AddDate(0, 0, 1) {
		dates = append(dates, date)
	}
	return dates
}

// getDate returns the date dayOffset days after the first run. Requests use it, so that a later run adds no second copy.
func (s *seeder) getDate(dayOffset int) time.Time {
	return s.firstDate.AddDate(0, 0, historyDayCount+dayOffset)
}

// getTime returns hour on getDate(dayOffset).
func (s *seeder) getTime(dayOffset, hour int) time.Time {
	return getTimeOn(s.getDate(dayOffset), hour)
}

func formatDate(date time.Time) string {
	return date.Format(time.DateOnly)
}

func getWeekStart(date time.Time) time.Time {
	return date.AddDate(0, 0, -(int(date.Weekday())+6)%7)
}

func getMidnight(instant time.Time) time.Time {
	return getTimeOn(instant, 0)
}

// getTimeOn returns the instant at which the local clock shows hour on date.
func getTimeOn(date time.Time, hour int) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), hour, 0, 0, 0, date.Location())
}
