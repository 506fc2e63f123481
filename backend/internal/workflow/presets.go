package workflow

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/postgres"
)

var generalKind = Kind{
	Name: api.RequestKindGeneral,
	Presets: []Preset{
		{Name: "Business trip", Fields: []api.FormField{
			{Key: "destination", Label: "Destination", Type: api.FieldTypeText, Required: true},
			{Key: startDateKey, Label: "First day", Type: api.FieldTypeDate, Required: true},
			{Key: endDateKey, Label: "Last day", Type: api.FieldTypeDate, Required: true},
			{Key: "purpose", Label: "Purpose", Type: api.FieldTypeMultiline, Required: true},
			{Key: "estimated_cost", Label: "Estimated cost", Type: api.FieldTypeMoney},
		}},
		{Name: "Purchase", Fields: []api.FormField{
			{Key: "item", Label: "What to buy", Type: api.FieldTypeText, Required: true},
			{Key: "amount", Label: "Total cost", Type: api.FieldTypeMoney, Required: true},
			{Key: "needed_by", Label: "Needed by", Type: api.FieldTypeDate},
			{Key: "reason", Label: "Reason", Type: api.FieldTypeMultiline},
			{Key: "quote", Label: "Quote", Type: api.FieldTypePhoto},
		}},
		{Name: "General request", Fields: []api.FormField{
			{Key: "subject", Label: "Subject", Type: api.FieldTypeText, Required: true},
			{Key: "details", Label: "Details", Type: api.FieldTypeMultiline},
		}},
	},
}

// CreatePresetForms gives a new organisation a one-step manager flow and the preset forms of every kind.
func (s *Service) CreatePresetForms(ctx context.Context, tx *postgres.Tx, caller organisation.Caller) error {
	flow, err := tx.CreateApprovalFlow(ctx, db.CreateApprovalFlowParams{
		OrgID: caller.OrgID, ID: uuid.New(), CreatedBy: caller.MemberID,
		Name: "Manager approval", Steps: []api.FlowStep{{Type: api.StepTypeManager}},
	})
	if err != nil {
		return err
	}
	for _, kind := range s.kinds {
		for _, preset := range kind.Presets {
			_, err := tx.CreateFormTemplate(ctx, db.CreateFormTemplateParams{
				OrgID: caller.OrgID, ID: uuid.New(), CreatedBy: caller.MemberID,
				Name: preset.Name, Kind: kind.Name, FlowID: flow.ID, Fields: append([]api.FormField{}, preset.Fields...),
			})
			if err != nil {
				return err
			}
		}
	}
	return nil
}
