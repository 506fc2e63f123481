package workflow

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/files"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

var (
	errFormArchived = apperror.NewInvalidField("template_id", "This form is no longer in use. Choose another.")
	errNotDraft     = apperror.NewConflict("not_draft", "This request has already been submitted.")
	errNotReturned  = apperror.NewConflict("not_returned", "Only a returned request can be resubmitted.")
)

// SubmitRequest is open to every member.
func (s *Service) SubmitRequest(ctx context.Context, request api.SubmitRequestRequestObject) (api.SubmitRequestResponseObject, error) {
	caller, input := organisation.GetCaller(ctx), request.Body
	content := newContent(caller, optional.GetID(input.ID), input.Data, input.Items)
	submitted, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Request, error) {
		switch result, err := s.lockAndEvaluate(ctx, tx, input.TemplateID, content); {
		case err != nil:
			return api.Request{}, err
		case isSubmitted(result.form):
			return loadRepeatedSubmission(ctx, tx.Queries, content)
		case result.form.Archived:
			return api.Request{}, errFormArchived
		default:
			return s.submit(ctx, tx, result)
		}
	})
	return api.SubmitRequest201JSONResponse(submitted), replaceTakenID(err, apperror.ErrIDConflict)
}

// lockAndEvaluate takes the submitter's lock first, so its result holds until tx ends.
func (s *Service) lockAndEvaluate(ctx context.Context, tx *postgres.Tx, templateID uuid.UUID, content Content) (evaluated, error) {
	if err := tx.Deferred.LockSubmitter(ctx, content.Submitter.OrgID, content.Submitter.MemberID); err != nil {
		return evaluated{}, err
	}
	return s.evaluate(ctx, tx.Queries, templateID, content)
}

func isSubmitted(form form) bool {
	return form.StoredState != "" && api.RequestState(form.StoredState) != api.RequestStateDraft
}

func loadRepeatedSubmission(ctx context.Context, queries *db.Queries, content Content) (api.Request, error) {
	stored, err := loadSummary(ctx, queries, content.Submitter.OrgID, content.RequestID)
	if err == nil && stored.MemberID != content.Submitter.MemberID {
		return api.Request{}, apperror.ErrIDConflict
	}
	return stored, err
}

// replaceTakenID returns replacement when another member has stored a request with the same id concurrently.
func replaceTakenID(err, replacement error) error {
	if postgres.IsViolation(err, "requests_pkey") {
		return replacement
	}
	return err
}

// ResubmitRequest is for the submitter. An archived form still serves, so that returned content is never stranded.
func (s *Service) ResubmitRequest(ctx context.Context, request api.ResubmitRequestRequestObject) (api.ResubmitRequestResponseObject, error) {
	caller, input := organisation.GetCaller(ctx), request.Body
	resubmitted, err := s.changeRequest(ctx, request.ID, func(tx *postgres.Tx, stored *record) error {
		if stored.MemberID != caller.MemberID {
			return apperror.ErrForbidden
		}
		if stored.State != api.RequestStateReturned {
			return errNotReturned
		}
		result, err := s.evaluate(ctx, tx.Queries, stored.TemplateID, newContent(caller, stored.ID, input.Data, input.Items))
		if err != nil {
			return err
		}
		_, err = s.submit(ctx, tx, result)
		return err
	})
	return api.ResubmitRequest200JSONResponse(resubmitted), err
}

// SaveDraft is open to every member, for their own drafts.
func (s *Service) SaveDraft(ctx context.Context, request api.SaveDraftRequestObject) (api.SaveDraftResponseObject, error) {
	caller, input := organisation.GetCaller(ctx), request.Body
	content := newContent(caller, request.ID, input.Data, input.Items)
	draft, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Request, error) {
		result, err := s.lockAndEvaluate(ctx, tx, input.TemplateID, content)
		if err != nil {
			return api.Request{}, err
		}
		if isSubmitted(result.form) {
			return api.Request{}, errNotDraft
		}
		_, err = storeContent(ctx, tx, result, result.OnSaveDraft, db.InsertRequestParams{
			State: api.RequestStateDraft, UpdatedAt: s.now(), ListedApproverIds: []uuid.UUID{},
		})
		if err != nil {
			return api.Request{}, postgres.ReplaceNoRows(err, errNotDraft)
		}
		s.publishChange(tx, caller.OrgID, request.ID, caller.MemberID)
		return loadSummary(ctx, tx.Queries, caller.OrgID, request.ID)
	})
	return api.SaveDraft200JSONResponse(draft), replaceTakenID(err, errNotDraft)
}

// DeleteDraft is for the draft's author.
func (s *Service) DeleteDraft(ctx context.Context, request api.DeleteDraftRequestObject) (api.DeleteDraftResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	err := s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		if err := tx.Deferred.LockSubmitter(ctx, caller.OrgID, caller.MemberID); err != nil {
			return err
		}
		if _, err := tx.DeleteDraftRequest(ctx, caller.OrgID, request.ID, caller.MemberID); err != nil {
			return err
		}
		s.publishChange(tx, caller.OrgID, request.ID, caller.MemberID)
		return files.Attach(ctx, tx, caller, files.Owner{Type: FileOwnerType, ID: request.ID}, nil)
	})
	return api.DeleteDraft204Response{}, err
}

// submit stores result as a pending request: a new one, or in place of the submitter's draft or returned request.
func (s *Service) submit(ctx context.Context, tx *postgres.Tx, result evaluated) (api.Request, error) {
	if len(result.Data.Errors) > 0 {
		return api.Request{}, apperror.NewInvalidFields(result.Data.Errors)
	}
	orgID, now := result.Submitter.OrgID, s.now().UTC().Truncate(time.Microsecond)
	firstStep, _ := findNextStep(result.route.steps, 0)
	assigned, err := result.route.startStep(ctx, tx.Queries, orgID, firstStep)
	if err != nil {
		return api.Request{}, err
	}
	summary, err := storeContent(ctx, tx, result, result.OnSubmit, db.InsertRequestParams{
		State: api.RequestStatePending, Step: firstStep, Revision: 1, SubmittedAt: &now, RemindAt: new(now.Add(reminderDelay)), UpdatedAt: now,
		ListedApproverIds: selectListedApprovers(assigned.listIDs()),
	})
	if err != nil {
		return api.Request{}, postgres.ReplaceNoRows(err, apperror.ErrIDConflict)
	}
	if err := tx.Deferred.AddCurrentApprovers(ctx, orgID, summary.ID, assigned.listIDs()); err != nil {
		return api.Request{}, err
	}
	_, err = tx.Deferred.CreateRequestEvent(ctx, db.CreateRequestEventParams{
		OrgID: orgID, RequestID: summary.ID, ID: uuid.New(), ActorID: summary.MemberID, Type: api.RequestEventTypeSubmit,
		Revision: summary.Revision, Step: firstStep, At: now,
	})
	if err != nil {
		return api.Request{}, err
	}
	for _, approver := range selectListedApprovers(assigned.approvers) {
		summary.ApproverNames = append(summary.ApproverNames, approver.Name)
	}
	s.publishChange(tx, orgID, summary.ID, append(assigned.listIDs(), summary.MemberID)...)
	submitted := subject{
		orgID: orgID, requestID: summary.ID, submitterID: summary.MemberID, submitterName: summary.MemberName,
		templateName: summary.TemplateName, title: summary.Title, dates: result.Dates, dayCount: summary.DayCount, totalMinor: summary.TotalMinor,
	}
	return ToRequest(summary), s.notifyApprovers(ctx, tx, submitted, assigned.listIDs())
}
