package attendance

import (
	"context"
	"fmt"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/workflow"
)

const maxOvertimeMin = 24 * 60

// NewOvertimeKind returns the `overtime` request kind. A work date has at most one pending or approved request.
func (s *Service) NewOvertimeKind() workflow.Kind {
	return workflow.Kind{
		Name:         api.RequestKindOvertime,
		Presets:      []workflow.Preset{{Name: "Overtime", Fields: []api.FormField{}}},
		IsPresetOnly: true,
		BuiltInKeys:  []string{dateKey, minutesKey, reasonKey},
		Evaluate:     evaluateOvertime,
		OnRelease:    releaseOvertime,
		OnApprove:    approveOvertime,
		CanCancel:    canCancelOvertime,
		OnCancel:     releaseOvertime,
		AddDetail:    s.addDayDetail,
	}
}

func evaluateOvertime(ctx context.Context, queries *db.Queries, content workflow.Content) (workflow.Evaluation, error) {
	submitter, values := content.Submitter, content.Data
	values.Require(dateKey, minutesKey)
	values.GetText(reasonKey, workflow.MaxNoteLength)
	date, minutes := values.GetDate(dateKey), values.GetInteger(minutesKey, 1, maxOvertimeMin)
	if date == nil {
		return workflow.Evaluation{}, nil
	}
	dates := calendar.NewDayRange(*date)
	if minutes == nil {
		return workflow.Evaluation{Dates: &dates}, nil
	}
	isRequested, err := queries.HasOvertimeDay(ctx, submitter.OrgID, submitter.MemberID, *date)
	if isRequested {
		values.AddError(dateKey, "You already have overtime on that date. Withdraw or cancel it to change it.")
	}
	return workflow.Evaluation{
		Title: "Overtime, " + formatMinutes(*minutes),
		Dates: &dates,
		OnSubmit: func(ctx context.Context, tx *postgres.Tx, _ organisation.Caller, request workflow.Request) error {
			return tx.InsertOvertimeDay(ctx, db.InsertOvertimeDayParams{
				OrgID: request.OrgID, MemberID: request.MemberID, RequestID: request.ID, Date: *date, Minutes: *minutes,
			})
		},
	}, err
}

func approveOvertime(ctx context.Context, tx *postgres.Tx, _ organisation.Caller, request workflow.Request) error {
	return tx.ApproveOvertimeDay(ctx, request.OrgID, request.MemberID, request.ID)
}

func releaseOvertime(ctx context.Context, tx *postgres.Tx, _ organisation.Caller, request workflow.Request) error {
	return tx.DeleteOvertimeDay(ctx, request.OrgID, request.MemberID, request.ID)
}

// canCancelOvertime allows the member, who only gives up their own minutes, and admins.
func canCancelOvertime(caller organisation.Caller, request workflow.Request, _ time.Time) bool {
	return caller.MemberID == request.MemberID || caller.IsAdmin()
}

// formatMinutes returns "45 min", "1 h" or "1 h 05 min".
func formatMinutes(minutes int) string {
	switch {
	case minutes < 60:
		return fmt.Sprintf("%d min", minutes)
	case minutes%60 == 0:
		return fmt.Sprintf("%d h", minutes/60)
	default:
		return fmt.Sprintf("%d h %02d min", minutes/60, minutes%60)
	}
}
