package workflow

import (
	"context"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

var (
	errInvalidFlow      = apperror.NewInvalidField("flow_id", "Choose an approval flow.")
	errPresetOnly       = apperror.NewInvalidField("kind", "This kind of request has only its built-in form.")
	errInvalidFulfiller = apperror.NewInvalidField("fulfiller_id", "Choose an active member.")
	errKindFixed        = apperror.NewInvalidField("kind", "A form’s kind can’t change. Create a new form instead.")
	errLastFormOfKind   = apperror.NewConflict("last_form", "This is the only form for this kind of request, so it can’t be archived.")

	// A key is one segment of a field path, so it holds no dot or bracket.
	fieldKeyPattern = regexp.MustCompile(`^[\pL\pN][\pL\pN_-]*$`)
)

// ListFormTemplates is open to every member.
func (s *Service) ListFormTemplates(ctx context.Context, request api.ListFormTemplatesRequestObject) (api.ListFormTemplatesResponseObject, error) {
	after, err := page.Parse(request.Params.Cursor, request.Params.Limit, "")
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListFormTemplates(ctx, db.ListFormTemplatesParams{
		OrgID: organisation.GetCaller(ctx).OrgID, AfterName: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	templates := page.Map(rows, func(row db.ListFormTemplatesRow) api.FormTemplate {
		return toTemplate(row.FormTemplate, row.FlowName, row.FulfillerName)
	})
	templates, nextCursor := page.Cut(templates, after, func(template api.FormTemplate) (string, uuid.UUID) { return template.Name, template.ID })
	return api.ListFormTemplates200JSONResponse{Items: templates, NextCursor: nextCursor}, nil
}

// GetFormTemplate is open to every member.
func (s *Service) GetFormTemplate(ctx context.Context, request api.GetFormTemplateRequestObject) (api.GetFormTemplateResponseObject, error) {
	template, err := s.loadTemplate(ctx, request.ID)
	return api.GetFormTemplate200JSONResponse(template), err
}

// CreateFormTemplate is for admins.
func (s *Service) CreateFormTemplate(ctx context.Context, request api.CreateFormTemplateRequestObject) (api.CreateFormTemplateResponseObject, error) {
	input, id := request.Body, optional.GetID(request.Body.ID)
	err := s.configureInTx(ctx, func(tx *postgres.Tx, caller organisation.Caller) error {
		if kind, isRegistered := s.kinds[input.Kind]; !isRegistered || kind.IsPresetOnly {
			return errPresetOnly
		}
		fields, err := s.checkTemplate(ctx, tx, caller, *input)
		if err != nil {
			return err
		}
		return s.auditChange(ctx, tx, caller, formAudit, id, func() error {
			_, err := tx.CreateFormTemplate(ctx, db.CreateFormTemplateParams{
				OrgID: caller.OrgID, ID: id, CreatedBy: caller.MemberID,
				Name: strings.TrimSpace(input.Name), Kind: input.Kind, Fields: fields, FlowID: input.FlowID, FulfillerID: getFulfillerID(*input),
			})
			return postgres.ReplaceNoRows(err, apperror.ErrIDConflict)
		})
	})
	if err != nil {
		return nil, err
	}
	template, err := s.loadTemplate(ctx, id)
	return api.CreateFormTemplate201JSONResponse(template), err
}

// UpdateFormTemplate is for admins.
func (s *Service) UpdateFormTemplate(ctx context.Context, request api.UpdateFormTemplateRequestObject) (api.UpdateFormTemplateResponseObject, error) {
	input := request.Body
	err := s.configureInTx(ctx, func(tx *postgres.Tx, caller organisation.Caller) error {
		stored, err := tx.GetFormTemplate(ctx, caller.OrgID, request.ID)
		if err != nil {
			return err
		}
		if stored.FormTemplate.Kind != input.Kind {
			return errKindFixed
		}
		fields, err := s.checkTemplate(ctx, tx, caller, *input)
		if err != nil {
			return err
		}
		return s.auditChange(ctx, tx, caller, formAudit, request.ID, func() error {
			_, err := tx.UpdateFormTemplate(ctx, db.UpdateFormTemplateParams{
				OrgID: caller.OrgID, ID: request.ID,
				Name: strings.TrimSpace(input.Name), Fields: fields, FlowID: input.FlowID, FulfillerID: getFulfillerID(*input),
			})
			return err
		})
	})
	if err != nil {
		return nil, err
	}
	template, err := s.loadTemplate(ctx, request.ID)
	return api.UpdateFormTemplate200JSONResponse(template), err
}

// ArchiveFormTemplate is for admins.
func (s *Service) ArchiveFormTemplate(ctx context.Context, request api.ArchiveFormTemplateRequestObject) (api.ArchiveFormTemplateResponseObject, error) {
	err := s.configureInTx(ctx, func(tx *postgres.Tx, caller organisation.Caller) error {
		var kind api.RequestKind
		err := s.auditChange(ctx, tx, caller, formAudit, request.ID, func() (err error) {
			kind, err = tx.ArchiveFormTemplate(ctx, caller.OrgID, request.ID)
			return err
		})
		if err != nil || kind == api.RequestKindGeneral || kind == api.RequestKindService {
			return err
		}
		hasForm, err := tx.HasFormOfKind(ctx, caller.OrgID, kind)
		if err == nil && !hasForm {
			return errLastFormOfKind
		}
		return err
	})
	return api.ArchiveFormTemplate204Response{}, err
}

// configureInTx requires an admin. Its lock stops concurrent calls from archiving a flow in use or every form of a kind.
func (s *Service) configureInTx(ctx context.Context, run func(*postgres.Tx, organisation.Caller) error) error {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return err
	}
	return s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		if _, err := tx.LockOrganisation(ctx, caller.OrgID); err != nil {
			return err
		}
		return run(tx, caller)
	})
}

// checkTemplate returns the fields as they are stored, or a 422.
func (s *Service) checkTemplate(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, input api.FormTemplateInput) ([]api.FormField, error) {
	if _, err := tx.GetApprovalFlow(ctx, caller.OrgID, input.FlowID); err != nil {
		return nil, postgres.ReplaceNoRows(err, errInvalidFlow)
	}
	if fulfillerID := getFulfillerID(input); fulfillerID != nil {
		activeNames, err := lookUpMembers(ctx, tx.Queries, caller, []uuid.UUID{*fulfillerID})
		if err != nil {
			return nil, err
		}
		if len(activeNames) == 0 {
			return nil, errInvalidFulfiller
		}
	}
	fields, fieldErrors := make([]api.FormField, len(input.Fields)), map[string]string{}
	for index, field := range input.Fields {
		path := fmt.Sprintf("fields.%d.", index)
		if !fieldKeyPattern.MatchString(field.Key) {
			fieldErrors[path+"key"] = "Use only letters, digits, hyphens and underscores."
		}
		if slices.Contains(s.kinds[input.Kind].BuiltInKeys, field.Key) {
			fieldErrors[path+"key"] = "This form already asks for that."
		}
		if field.Type != api.FieldTypeChoice && field.Type != api.FieldTypeMultipleChoice {
			field.Options = nil
		} else if len(optional.Get(field.Options, nil)) == 0 {
			fieldErrors[path+"options"] = "Add at least one option."
		}
		field.Label = strings.TrimSpace(field.Label)
		fields[index] = field
	}
	if len(fieldErrors) > 0 {
		return nil, apperror.NewInvalidFields(fieldErrors)
	}
	return fields, nil
}

// getFulfillerID ignores the fulfiller of a kind that makes no task.
func getFulfillerID(input api.FormTemplateInput) *uuid.UUID {
	if input.Kind != api.RequestKindService {
		return nil
	}
	return input.FulfillerID
}

func (s *Service) loadTemplate(ctx context.Context, id uuid.UUID) (api.FormTemplate, error) {
	row, err := s.database.GetFormTemplate(ctx, organisation.GetCaller(ctx).OrgID, id)
	return toTemplate(row.FormTemplate, row.ApprovalFlow.Name, row.FulfillerName), err
}

func toTemplate(row db.FormTemplate, flowName string, fulfillerName *string) api.FormTemplate {
	template := api.FormTemplate{
		ID: row.ID, Name: row.Name, Kind: row.Kind, FlowID: row.FlowID, FlowName: flowName, Fields: row.Fields, Archived: row.Archived,
	}
	if row.FulfillerID != nil {
		template.Fulfiller = &api.MemberRef{ID: *row.FulfillerID, Name: *fulfillerName}
	}
	return template
}
