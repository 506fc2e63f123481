package timesheets

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
)

// VisitMemberDays calls visit with the days of each timesheet that caller may list, locks applied.
// managerID, if set, keeps only that manager and their team.
func VisitMemberDays(
	ctx context.Context, queries *db.Queries, caller organisation.Caller, dates calendar.Range, managerID *uuid.UUID, now time.Time,
	visit func(api.MemberRef, []api.TimesheetDay),
) error {
	source, err := loadPeriod(ctx, queries, caller, dates.From, dates.To, now)
	if err != nil {
		return err
	}
	for sheets, err := range source.iterateBatches(ctx, memberFilter{managerID: managerID}) {
		if err != nil {
			return err
		}
		for _, memberSheet := range sheets {
			visit(api.MemberRef{ID: memberSheet.member.ID, Name: memberSheet.member.Name}, memberSheet.days)
		}
	}
	return nil
}
