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
	periods     periodRange
	pattern     workPattern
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
		totals[len(totals)-1].PendingDays += r.periods.countDays()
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

// store writes each date, and a ledger entry for each charged year.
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
	columns := db.InsertLeaveDaysParams{
		OrgID: request.OrgID, MemberID: request.MemberID, RequestID: request.ID, LeaveTypeID: r.leaveTypeID,
		FirstPeriod: r.periods.first, LastPeriod: r.periods.last, DayCount: r.periods.countDays(),
	}
	for date := r.dates.From; !date.After(r.dates.To); date = calendar.AddDays(date, 1) {
		columns.Dates = append(columns.Dates, date)
		columns.ChargedFlags = append(columns.ChargedFlags, r.pattern.isCharged(date))
		columns.HolidayDependentFlags = append(columns.HolidayDependentFlags, r.pattern.dependsOnHoliday(date))
	}
	return tx.Deferred.InsertLeaveDays(ctx, columns)
}
