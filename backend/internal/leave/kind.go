package leave

import (
	"context"
	"regexp"
	"strings"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/workflow"
)

var singleWordPattern = regexp.MustCompile(`^[A-Za-z-]+$`)

// NewLeaveKind returns the `leave` request kind.
func (s *Service) NewLeaveKind() workflow.Kind {
	return workflow.Kind{
		Name: api.RequestKindLeave,
		Presets: []workflow.Preset{
			{Name: "Leave", Fields: []api.FormField{{Key: "reason", Label: "Reason", Type: api.FieldTypeMultiline}}},
		},
		BuiltInKeys:      []string{leaveTypeKey, startDateKey, endDateKey, periodKey},
		ViewerPermission: api.PermissionHr,
		Evaluate:         s.evaluateLeave,
		OnRelease:        s.releaseLeave,
		OnApprove:        approveLeave,
		CanCancel:        canCancel,
		OnCancel:         s.cancelLeave,
		AddDetail:        s.addDetail,
	}
}

// evaluateLeave reads once. The engine's lock on the member keeps the result true until OnSubmit has written.
func (s *Service) evaluateLeave(ctx context.Context, queries *db.Queries, content workflow.Content) (workflow.Evaluation, error) {
	submitter, values := content.Submitter, content.Data
	input := readForm(values)
	dates := optional.Get(input.dates, calendar.NewDayRange(calendar.GetDate(s.now(), submitter.Location)))
	stored, err := queries.GetLeaveSubmissionContext(ctx, db.GetLeaveSubmissionContextParams{
		OrgID: submitter.OrgID, MemberID: submitter.MemberID, LeaveTypeID: input.leaveTypeID,
		FromDate: dates.From, ToDate: dates.To, FirstPeriod: input.periods.first, LastPeriod: input.periods.last,
	})
	if postgres.IsNoRows(err) {
		values.AddError(leaveTypeKey, unknownTypeMessage)
		return workflow.Evaluation{Dates: input.dates}, nil
	}
	if err != nil {
		return workflow.Evaluation{}, err
	}
	account, err := decodeAccount(stored.LeaveAccount, submitter.Location)
	if err != nil {
		return workflow.Evaluation{}, err
	}
	values.SetText(leaveTypeKey, account.leaveType.ID.String())
	evaluation := workflow.Evaluation{Title: buildTitle(account.leaveType.Name), Dates: input.dates}
	evaluation.AddPreview = func(ctx context.Context, queries *db.Queries, preview *api.RequestPreview) (err error) {
		preview.Leave, err = s.loadContext(ctx, queries, submitter, submitter.MemberID, account, input.dates)
		return err
	}
	if input.dates == nil {
		return evaluation, nil
	}

	pattern := workPattern{weekdays: stored.Weekdays, holidayDates: stored.HolidayDates, shiftDates: stored.ShiftDates}
	reserved := reservation{leaveTypeID: account.leaveType.ID, dates: dates, periods: input.periods, pattern: pattern}
	if stored.HasOverlap {
		values.AddError(startDateKey, "You already have leave on these dates.")
	} else if message := account.describeOverdraft(reserved.totalByYear()); message != "" {
		values.AddError(endDateKey, message)
	} else {
		// AddPreview then shows the balances as they would be after submitting.
		account.Totals = append(account.Totals, reserved.totalByYear()...)
	}
	evaluation.DayCount = new(reserved.countDays())
	evaluation.OnSubmit = func(ctx context.Context, tx *postgres.Tx, _ organisation.Caller, request workflow.Request) error {
		return reserved.store(ctx, tx, request, s.now())
	}
	return evaluation, nil
}

// buildTitle turns "Annual" into "Annual leave". A name such as "Time off in lieu" already reads as a title.
func buildTitle(typeName string) string {
	if !singleWordPattern.MatchString(typeName) || strings.Contains(strings.ToLower(typeName), "leave") {
		return typeName
	}
	return typeName + " leave"
}

func approveLeave(ctx context.Context, tx *postgres.Tx, _ organisation.Caller, request workflow.Request) error {
	return tx.ApproveLeave(ctx, request.OrgID, request.MemberID, request.ID)
}

// releaseLeave returns exactly the days that are charged, whatever has happened to shifts and working days since.
func (s *Service) releaseLeave(ctx context.Context, tx *postgres.Tx, actor organisation.Caller, request workflow.Request) error {
	return tx.ReleaseLeave(ctx, db.ReleaseLeaveParams{
		OrgID: request.OrgID, MemberID: request.MemberID, RequestID: request.ID,
		FromDate: request.Dates.From, ToDate: request.Dates.To, ActorID: actor.MemberID, At: s.now(),
	})
}

// cancelLeave audits every cancellation that only hr or an admin could have made.
func (s *Service) cancelLeave(ctx context.Context, tx *postgres.Tx, actor organisation.Caller, request workflow.Request) error {
	if err := s.releaseLeave(ctx, tx, actor, request); err != nil || isOwnUpcomingLeave(actor, request, s.now()) {
		return err
	}
	return s.auditCancellation(ctx, tx, actor, request)
}

// canCancel allows the member before the first date, and hr and admins at any time.
func canCancel(caller organisation.Caller, request workflow.Request, now time.Time) bool {
	return caller.HasPermission(api.PermissionHr) || isOwnUpcomingLeave(caller, request, now)
}

func isOwnUpcomingLeave(caller organisation.Caller, request workflow.Request, now time.Time) bool {
	return caller.MemberID == request.MemberID && calendar.GetDate(now, caller.Location).Before(request.Dates.From)
}
