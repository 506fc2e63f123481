package workflow

import (
	"cmp"
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

// form is a template with the flow and the manager that apply to one submitter, and the state of their request if it is stored.
type form = db.GetFormForSubmitterRow

type formKey struct{ orgID, templateID uuid.UUID }

// evaluated is content that both the engine and its kind have checked. Evaluation has its defaults filled in.
type evaluated struct {
	Content
	Evaluation
	form           form
	labels         map[string]string
	photoIDsByPath map[string]uuid.UUID
	route          route
}

func newContent(submitter organisation.Caller, requestID uuid.UUID, data *map[string]any, items *[]api.ExpenseItemInput) Content {
	return Content{Submitter: submitter, RequestID: requestID, Data: NewValues(optional.Get(data, nil)), Items: optional.Get(items, nil)}
}

// loadFormKind caches its result, because a form's kind cannot change.
func (s *Service) loadFormKind(ctx context.Context, queries *db.Queries, key formKey) (Kind, error) {
	name, isCached := s.kindsByForm.Get(key)
	if !isCached {
		var err error
		if name, err = queries.GetFormKind(ctx, key.orgID, key.templateID); err != nil {
			return Kind{}, err
		}
		s.kindsByForm.Add(key, name)
	}
	return s.kinds[name], nil
}

// evaluate writes nothing. It drops the keys that the form does not have, and leaves field errors in Data.Errors.
func (s *Service) evaluate(ctx context.Context, queries *db.Queries, templateID uuid.UUID, content Content) (evaluated, error) {
	orgID := content.Submitter.OrgID
	kind, err := s.loadFormKind(ctx, queries, formKey{orgID: orgID, templateID: templateID})
	if err != nil {
		return evaluated{}, err
	}
	result := evaluated{Content: content}
	err = postgres.RunPipelined(ctx, queries,
		func(queries *db.Queries) (err error) {
			result.form, err = queries.GetFormForSubmitter(ctx, db.GetFormForSubmitterParams{
				OrgID: orgID, MemberID: content.Submitter.MemberID, TemplateID: templateID, RequestID: content.RequestID,
			})
			return err
		},
		func(queries *db.Queries) (err error) {
			if kind.Evaluate != nil {
				result.Evaluation, err = kind.Evaluate(ctx, queries, content)
			}
			return err
		})
	if err != nil {
		return evaluated{}, err
	}
	form := result.form
	maps.DeleteFunc(content.Data.data, func(key string, _ any) bool {
		isCustom := slices.ContainsFunc(form.Fields, func(field api.FormField) bool { return field.Key == key })
		return !isCustom && !slices.Contains(kind.BuiltInKeys, key)
	})
	summary := checkFields(form.Fields, content.Data)
	result.Title = cmp.Or(result.Title, summary.firstText, form.Name)
	result.TotalMinor = cmp.Or(result.TotalMinor, &summary.totalMinor)
	result.photoIDsByPath = summary.photoIDsByPath
	if result.Dates == nil && summary.dates != nil {
		result.Dates, result.DayCount = summary.dates, new(float64(summary.dates.CountDays()))
	}
	result.route = route{
		submitterID: content.Submitter.MemberID, managerID: form.ManagerID, activeManagerName: form.ActiveManagerName,
		steps: planSteps(form.Steps, *result.TotalMinor, result.DayCount, result.LeadingApproverID),
	}
	result.labels, err = s.lookUpLabels(ctx, queries, form.Fields, content)
	return result, err
}

// PreviewRequest is open to every member.
func (s *Service) PreviewRequest(ctx context.Context, request api.PreviewRequestRequestObject) (api.PreviewRequestResponseObject, error) {
	caller, input, queries := organisation.GetCaller(ctx), request.Body, s.database.Queries
	content := newContent(caller, optional.GetID(input.ID), input.Data, input.Items)
	result, err := s.evaluate(ctx, queries, input.TemplateID, content)
	if err != nil {
		return nil, err
	}
	preview := api.RequestPreview{
		TotalMinor: *result.TotalMinor, DayCount: result.DayCount, Fields: content.Data.Errors, DuplicateItemIndexes: []int{},
	}
	if preview.Chain, err = result.route.loadChain(ctx, queries, caller.OrgID); err != nil {
		return nil, err
	}
	if result.AddPreview != nil {
		err = result.AddPreview(ctx, queries, &preview)
	}
	return api.PreviewRequest200JSONResponse(preview), err
}
