package workflow

import (
	"context"
	"encoding/json"
	"errors"
	"time"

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
		form, err := tx.LockFormForSubmitter(ctx, input.TemplateID, caller.OrgID, caller.MemberID)
		if err != nil {
			return api.Request{}, err
		}
		if form.FormTemplate.Archived {
			return api.Request{}, errFormArchived
		}
		return s.submit(ctx, tx, form, content, api.RequestStateDraft)
	})
	// A repeated id always ends in a refusal. Looking for it only here saves every first submission a query.
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		stored, lookupErr := loadSummary(ctx, s.database.Queries, caller.OrgID, content.RequestID)
		if lookupErr == nil && stored.MemberID == caller.MemberID && stored.State != api.RequestStateDraft {
			return api.SubmitRequest201JSONResponse(stored), nil
		}
	}
	return api.SubmitRequest201JSONResponse(submitted), err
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
		form, err := tx.LockFormForSubmitter(ctx, stored.TemplateID, caller.OrgID, caller.MemberID)
		if err != nil {
			return err
		}
		_, err = s.submit(ctx, tx, form, newContent(caller, stored.ID, input.Data, input.Items), api.RequestStateReturned)
		return err
	})
	return api.ResubmitRequest200JSONResponse(resubmitted), err
}

// SaveDraft is open to every member, for their own drafts.
func (s *Service) SaveDraft(ctx context.Context, request api.SaveDraftRequestObject) (api.SaveDraftResponseObject, error) {
	caller, input := organisation.GetCaller(ctx), request.Body
	draft, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Request, error) {
		form, err := tx.LockFormForSubmitter(ctx, input.TemplateID, caller.OrgID, caller.MemberID)
		if err != nil {
			return api.Request{}, err
		}
		result, err := s.evaluate(ctx, tx.Queries, form, newContent(caller, request.ID, input.Data, input.Items))
		if err != nil {
			return api.Request{}, err
		}
		_, err = storeContent(ctx, tx, result, result.OnSaveDraft, db.StoreRequestParams{
			State: api.RequestStateDraft, ReplacedState: api.RequestStateDraft, UpdatedAt: s.now(),
		})
		if err != nil {
			return api.Request{}, postgres.ReplaceNoRows(err, errNotDraft)
		}
		s.publishChange(tx, caller.OrgID, request.ID, caller.MemberID)
		return loadSummary(ctx, tx.Queries, caller.OrgID, request.ID)
	})
	return api.SaveDraft200JSONResponse(draft), err
}

// DeleteDraft is for the draft's author.
func (s *Service) DeleteDraft(ctx context.Context, request api.DeleteDraftRequestObject) (api.DeleteDraftResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	err := s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		if _, err := tx.DeleteDraftRequest(ctx, caller.OrgID, request.ID, caller.MemberID); err != nil {
			return err
		}
		s.publishChange(tx, caller.OrgID, request.ID, caller.MemberID)
		return files.Attach(ctx, tx, caller, files.Owner{Type: FileOwnerType, ID: request.ID}, nil)
	})
	return api.DeleteDraft204Response{}, err
}

// submit stores content as a pending request: a new one, or in place of the submitter's request in replacedState.
func (s *Service) submit(ctx context.Context, tx *postgres.Tx, form form, content Content, replacedState api.RequestState) (api.Request, error) {
	result, err := s.evaluate(ctx, tx.Queries, form, content)
	if err != nil {
		return api.Request{}, err
	}
	if len(content.Data.Errors) > 0 {
		return api.Request{}, apperror.NewInvalidFields(content.Data.Errors)
	}
	orgID, now := content.Submitter.OrgID, s.now().UTC().Truncate(time.Microsecond)
	firstStep, _ := findNextStep(result.route.steps, 0)
	assigned, err := result.route.startStep(ctx, tx.Queries, orgID, firstStep)
	if err != nil {
		return api.Request{}, err
	}
	summary, err := storeContent(ctx, tx, result, result.OnSubmit, db.StoreRequestParams{
		State: api.RequestStatePending, ReplacedState: replacedState, Step: firstStep, RevisionIncrement: 1,
		ApproverIds: assigned.listIDs(), SubmittedAt: &now, RemindAt: new(now.Add(reminderDelay)), UpdatedAt: now,
	})
	if err != nil {
		return api.Request{}, postgres.ReplaceNoRows(err, apperror.ErrIDConflict)
	}
	for _, approver := range assigned.approvers[:min(len(assigned.approvers), maxSummaryApprovers)] {
		summary.ApproverNames = append(summary.ApproverNames, approver.Name)
	}
	s.publishChange(tx, orgID, summary.ID, append(assigned.listIDs(), summary.MemberID)...)
	submitted := subject{
		orgID: orgID, requestID: summary.ID, submitterID: summary.MemberID, submitterName: summary.MemberName,
		templateName: summary.TemplateName, title: summary.Title, dates: result.Dates, dayCount: summary.DayCount, totalMinor: summary.TotalMinor,
	}
	return ToRequest(summary), s.notifyApprovers(ctx, tx, submitted, assigned.listIDs())
}

// storeContent writes the request with the progress that params gives, attaches its files and runs afterStore.
// It builds the summary from what it wrote, without approver names, which saves reading it back.
func storeContent(ctx context.Context, tx *postgres.Tx, result evaluated, afterStore Hook, params db.StoreRequestParams) (db.RequestSummary, error) {
	submitter, template := result.Submitter, result.template
	params.OrgID, params.ID, params.MemberID = submitter.OrgID, result.RequestID, submitter.MemberID
	params.TemplateID, params.TemplateName, params.Kind, params.Fields = template.ID, template.Name, template.Kind, template.Fields
	params.Title, params.TotalMinor, params.DayCount = result.Title, *result.TotalMinor, result.DayCount
	params.Steps, params.Data, params.Labels = encodeJSON(result.route.steps), encodeJSON(result.Data.data), encodeJSON(result.labels)
	if result.Dates != nil {
		params.StartDate, params.EndDate = &result.Dates.From, &result.Dates.To
	}
	stored, err := tx.StoreRequest(ctx, params)
	if err != nil {
		return db.RequestSummary{}, err
	}
	if err := attachFiles(ctx, tx, result, stored.IsReplacement); err != nil {
		return db.RequestSummary{}, err
	}
	err = afterStore.run(ctx, tx, submitter, Request{
		OrgID: params.OrgID, ID: params.ID, MemberID: params.MemberID, TemplateID: template.ID, Fields: template.Fields,
		State: params.State, Title: params.Title, Data: result.Data, Dates: result.Dates,
	})
	return db.RequestSummary{
		ID: params.ID, MemberID: params.MemberID, MemberName: submitter.Name, TemplateID: template.ID, TemplateName: template.Name,
		Kind: string(template.Kind), Title: params.Title, State: string(params.State),
		Step: params.Step, StepNumber: countAppliedSteps(result.route.steps[:params.Step]) + 1, StepCount: countAppliedSteps(result.route.steps),
		Revision: stored.Revision, TotalMinor: params.TotalMinor, DayCount: params.DayCount, StartDate: params.StartDate, EndDate: params.EndDate,
		WaitingSince: params.SubmittedAt, SubmittedAt: params.SubmittedAt, UpdatedAt: params.UpdatedAt,
	}, err
}

func encodeJSON(value any) []byte {
	encoded, _ := json.Marshal(value) // Steps, labels and decoded JSON always marshal.
	return encoded
}
