package leave

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/workflow"
)

// reservation is the leave that one request asks for.
type reservation struct {
	leaveTypeID uuid.UUID
	dates       calendar.Range
	// periods are the halves of each date that the leave covers.
	periods []string
	pattern workPattern
}

// totalByYear charges each date to its own year. The totals are in year order.
func (r reservation) totalByYear() []yearTotal {
	var totals []yearTotal
	for date := r.dates.From; !date.After(r.dates.To); date = calendar.AddDays(date, 1) {
		if !r.pattern.isCharged(date) {
			continue
		}
		if len(totals) == 0 || totals[len(totals)-1].Year != date.Year() {
			totals = append(totals, yearTotal{Year: date.Year()})
		}
		totals[len(totals)-1].PendingDays += halfDay * float64(len(r.periods))
	}
	return totals
}

func (r reservation) countDays() float64 {
	var dayCount float64
	for _, total := range r.totalByYear() {
		dayCount += total.PendingDays
	}
	return dayCount
}

// store writes each half day, and a ledger entry for each charged year.
func (r reservation) store(ctx context.Context, tx *postgres.Tx, request workflow.Request, now time.Time) error {
	for _, total := range r.totalByYear() {
		err := tx.Deferred.InsertLeaveReservation(ctx, db.InsertLeaveReservationParams{
			OrgID: request.OrgID, MemberID: request.MemberID, ID: uuid.New(), LeaveTypeID: r.leaveTypeID, Year: total.Year,
			Days: -total.PendingDays, RequestID: &request.ID, StartDate: &r.dates.From, EndDate: &r.dates.To, At: now,
		})
		if err != nil {
			return err
		}
	}
	columns := db.InsertLeaveHalfDaysParams{OrgID: request.OrgID, MemberID: request.MemberID, RequestID: request.ID, LeaveTypeID: r.leaveTypeID}
	for date := r.dates.From; !date.After(r.dates.To); date = calendar.AddDays(date, 1) {
		for _, period := range r.periods {
			columns.Dates = append(columns.Dates, date)
			columns.Periods = append(columns.Periods, period)
			columns.ChargedFlags = append(columns.ChargedFlags, r.pattern.isCharged(date))
			columns.HolidayDependentFlags = append(columns.HolidayDependentFlags, r.pattern.dependsOnHoliday(date))
		}
	}
	return tx.Deferred.InsertLeaveHalfDays(ctx, columns)
}
