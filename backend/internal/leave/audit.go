package leave

import (
	"context"
	"fmt"
	"strings"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/workflow"
)

func (s *Service) auditWorkingDays(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, before, after []int) error {
	entry := audit.NewEntry(caller, s.now(), api.AuditCategoryRules, "Changed the working week")
	return audit.RecordSettings(ctx, tx.Queries, entry, audit.NewSetting("working days", before, after, describeWeekdays))
}

func (s *Service) auditHoliday(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, verb string, holiday db.Holiday) error {
	summary := fmt.Sprintf("%s the holiday %s on %s", verb, holiday.Name, audit.DescribeDate(holiday.Date))
	return audit.Record(ctx, tx.Queries, audit.NewEntry(caller, s.now(), api.AuditCategoryRules, summary))
}

func (s *Service) auditType(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, verb string, leaveType db.LeaveType) error {
	summary := fmt.Sprintf("%s the leave type %s (%s)", verb, leaveType.Name, describeAllowance(leaveType.AllowanceDays))
	return audit.Record(ctx, tx.Queries, audit.NewEntry(caller, s.now(), api.AuditCategoryRules, summary))
}

func (s *Service) auditTypeUpdate(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, before, after db.LeaveType) error {
	return audit.RecordSettings(ctx, tx.Queries, audit.NewEntry(caller, s.now(), api.AuditCategoryRules, "Changed the leave type "+after.Name),
		audit.Setting{Label: "name", Before: before.Name, After: after.Name},
		audit.NewSetting("allowance", before.AllowanceDays, after.AllowanceDays, describeAllowance),
		audit.NewSetting("carry-over cap", before.CarryOverCapDays, after.CarryOverCapDays, audit.DescribeDays),
		audit.NewSetting("default", before.IsDefault, after.IsDefault, audit.DescribeSwitch),
	)
}

// auditAdjustment takes the account as it was before entry.
func (s *Service) auditAdjustment(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, before account, entry db.LeaveEntry) error {
	previousDays := *before.computeBalance(entry.Year).RemainingDays
	summary := fmt.Sprintf("Adjusted %s’s %s balance for %d from %g to %s. Reason: %s",
		audit.MentionMember(entry.MemberID), before.leaveType.Name, entry.Year, previousDays, audit.DescribeDays(previousDays+entry.Days), *entry.Note)
	return audit.Record(ctx, tx.Queries, audit.NewEntry(caller, s.now(), api.AuditCategoryBalances, summary))
}

func (s *Service) auditCancellation(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, request workflow.Request) error {
	summary := fmt.Sprintf("Cancelled %s’s approved leave (%s, %s)", audit.MentionMember(request.MemberID), request.Title, audit.DescribeDates(*request.Dates))
	return audit.Record(ctx, tx.Queries, audit.NewEntry(caller, s.now(), api.AuditCategoryBalances, summary))
}

func describeAllowance(allowanceDays *float64) string {
	if allowanceDays == nil {
		return "no limit"
	}
	return audit.DescribeDays(*allowanceDays)
}

// describeWeekdays takes ISO weekdays, where 7 is Sunday.
func describeWeekdays(weekdays []int) string {
	return strings.Join(page.Map(weekdays, func(weekday int) string { return time.Weekday(weekday % 7).String()[:3] }), ", ")
}
