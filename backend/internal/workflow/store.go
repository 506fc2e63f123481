package workflow

import (
	"context"
	"encoding/json"

	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/postgres"
)

// storeContent writes the request with the progress that params gives, attaches its files and runs afterStore.
// It builds the summary from what it wrote, without approver names, which saves reading it back.
// It finds no row when the id is that of another member's request, or of another kind's.
func storeContent(ctx context.Context, tx *postgres.Tx, result evaluated, afterStore Hook, params db.InsertRequestParams) (db.RequestSummary, error) {
	submitter, form, steps := result.Submitter, result.form, result.route.steps
	params.OrgID, params.ID, params.MemberID, params.OnBehalfOfID = submitter.OrgID, result.RequestID, submitter.MemberID, result.OnBehalfOfID
	params.TemplateID, params.TemplateName, params.Kind, params.Fields = form.ID, form.Name, form.Kind, form.Fields
	params.Title, params.TotalMinor, params.DayCount = result.Title, *result.TotalMinor, result.DayCount
	params.Steps, params.Data, params.Labels = encodeJSON(steps), encodeJSON(result.Data.data), encodeJSON(result.labels)
	params.StepNumber, params.StepCount = result.route.getStepNumber(params.Step), countAppliedSteps(steps)
	if result.Dates != nil {
		params.StartDate, params.EndDate = &result.Dates.From, &result.Dates.To
	}

	var err error
	isReplacement := form.StoredState != ""
	if isReplacement {
		params.Revision, err = tx.ReplaceRequest(ctx, db.ReplaceRequestParams(params))
	} else {
		err = tx.Deferred.InsertRequest(ctx, params)
	}
	if err != nil {
		return db.RequestSummary{}, err
	}
	if err := attachFiles(ctx, tx, result, isReplacement); err != nil {
		return db.RequestSummary{}, err
	}
	err = afterStore.run(ctx, tx, submitter, Request{
		OrgID: params.OrgID, ID: params.ID, MemberID: params.MemberID, TemplateID: form.ID, Fields: form.Fields,
		State: params.State, Title: params.Title, Data: result.Data, Dates: result.Dates, OnBehalfOfID: result.OnBehalfOfID,
	})
	return db.RequestSummary{
		ID: params.ID, MemberID: params.MemberID, MemberName: submitter.Name, TemplateID: form.ID, TemplateName: form.Name,
		Kind: string(form.Kind), Title: params.Title, State: string(params.State),
		Step: params.Step, StepNumber: params.StepNumber, StepCount: params.StepCount, Revision: params.Revision,
		TotalMinor: params.TotalMinor, DayCount: params.DayCount, StartDate: params.StartDate, EndDate: params.EndDate,
		WaitingSince: params.SubmittedAt, SubmittedAt: params.SubmittedAt, UpdatedAt: params.UpdatedAt,
	}, err
}

func encodeJSON(value any) []byte {
	encoded, _ := json.Marshal(value) // Steps, labels and decoded JSON always marshal.
	return encoded
}
