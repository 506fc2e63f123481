package attendance

import (
	"context"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/workflow"
)

var (
	errOutdatedCorrection = apperror.NewConflict("correction_outdated", "That day has changed since this was requested. Return or reject the request.")
	errConcurrentRecord   = apperror.NewConflict("concurrent_record", "This person has just clocked in or out. Check the day and try again.")
)

// NewCorrectionKind returns the `correction` request kind.
func (s *Service) NewCorrectionKind() workflow.Kind {
	return workflow.Kind{
		Name:         api.RequestKindCorrection,
		Presets:      []workflow.Preset{{Name: "Clock correction", Fields: []api.FormField{}}},
		IsPresetOnly: true,
		BuiltInKeys:  []string{dateKey, clockInKey, clockOutKey, replacedIDsKey, memberIDKey, reasonKey},
		Evaluate:     s.evaluateCorrection,
		OnApprove:    s.applyCorrection,
		AddDetail:    s.addDayDetail,
	}
}

func (s *Service) evaluateCorrection(ctx context.Context, queries *db.Queries, content workflow.Content) (workflow.Evaluation, error) {
	change := readCorrection(content.Data)
	if change == nil {
		return workflow.Evaluation{}, nil
	}
	dates := calendar.NewDayRange(change.date)
	memberID, evaluation := content.Submitter.MemberID, workflow.Evaluation{Title: "Clock correction", Dates: &dates}
	if content.Data.Has(memberIDKey) {
		member, err := findDeactivatedMember(ctx, queries, content)
		if member == nil {
			return workflow.Evaluation{}, err
		}
		memberID, evaluation.OnBehalfOfID, evaluation.Title = member.ID, &member.ID, "Clock correction for "+member.Name
	}
	timeline, err := LoadClockTimeline(ctx, queries, content.Submitter, memberID, dates, s.now())
	if err != nil {
		return workflow.Evaluation{}, err
	}
	change.check(timeline, content.Data)
	return evaluation, nil
}

// findDeactivatedMember returns the member that content names, or nil and a field error. An active member corrects their own days.
func findDeactivatedMember(ctx context.Context, queries *db.Queries, content workflow.Content) (*db.Member, error) {
	memberID := content.Data.GetID(memberIDKey)
	if memberID == nil || !content.Submitter.HasPermission(api.PermissionHr) {
		content.Data.AddError(memberIDKey, "Only HR or an admin can correct someone else’s day.")
		return nil, nil
	}
	member, err := queries.GetMember(ctx, content.Submitter.OrgID, *memberID)
	if err != nil || member.Active {
		content.Data.AddError(memberIDKey, "Choose someone who has left. Everyone else corrects their own days.")
		return nil, postgres.ReplaceNoRows(err, nil)
	}
	return &member, nil
}

// applyCorrection checks the request again, because records may have arrived since it was submitted.
func (s *Service) applyCorrection(ctx context.Context, tx *postgres.Tx, approver organisation.Caller, request workflow.Request) error {
	memberID, change := request.GetAffectedMemberID(), readCorrection(request.Data)
	// Reading the sequence number first makes the insert fail if a record arrives after the timeline is read.
	sequenceNumber, err := tx.GetLastClockSequenceNumber(ctx, request.OrgID, memberID)
	if err != nil {
		return err
	}
	timeline, err := LoadClockTimeline(ctx, tx.Queries, approver, memberID, *request.Dates, s.now())
	if err != nil {
		return err
	}
	if change.check(timeline, request.Data); len(request.Data.Errors) > 0 {
		return errOutdatedCorrection
	}

	for index, record := range change.addedRecords {
		rowCount, err := tx.InsertCorrectedRecord(ctx, db.InsertCorrectedRecordParams{
			OrgID: request.OrgID, ID: record.ID, MemberID: memberID, SequenceNumber: sequenceNumber + 1 + index,
			Type: record.Type, At: record.At, CorrectionID: &request.ID, ApprovedBy: &approver.MemberID, ApprovedAt: timeline.Now,
		})
		if err != nil {
			return err
		}
		if rowCount == 0 {
			return errConcurrentRecord
		}
	}
	if err := tx.ReplaceClockRecords(ctx, change.date, request.OrgID, change.replacedIDs); err != nil {
		return err
	}
	return s.endCorrectedTracking(ctx, tx, request, *change, timeline)
}

// endCorrectedTracking reports each end to the hook as a clock-out without a fix, which can only shorten a session.
func (s *Service) endCorrectedTracking(ctx context.Context, tx *postgres.Tx, request workflow.Request, change correction, timeline Timeline) error {
	for clockInID, endsAt := range change.listTrackingEnds(timeline) {
		clockOut := db.ClockRecord{OrgID: request.OrgID, MemberID: request.GetAffectedMemberID(), Type: api.ClockTypeOut, At: endsAt}
		if err := s.clockHook(ctx, tx, ClockEvent{Record: clockOut, OpenClockInID: &clockInID}); err != nil {
			return err
		}
	}
	return nil
}

// addDayDetail adds the work date without coordinates, because an approver need not be in the manager chain.
func (s *Service) addDayDetail(
	ctx context.Context, queries *db.Queries, caller organisation.Caller, request workflow.Request, detail *api.RequestDetail,
) error {
	if request.Dates == nil {
		return nil
	}
	timeline, err := LoadTimeline(ctx, queries, caller, request.GetAffectedMemberID(), *request.Dates, s.now())
	if err != nil {
		return err
	}
	timeline.removeCoordinates()
	detail.Day = new(timeline.ComputeDay(request.Dates.From))
	return nil
}
