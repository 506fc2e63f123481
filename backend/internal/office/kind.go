package office

import (
	"context"
	"strings"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/text"
	"daymark/backend/internal/projects"
	"daymark/backend/internal/workflow"
)

// dueDateKey is the date field, if the form has one, that becomes the task's due date.
const dueDateKey = "needed_by"

var dueDateField = api.FormField{Key: dueDateKey, Label: "Needed by", Type: api.FieldTypeDate}

var servicePresets = []workflow.Preset{
	{Name: "Supply", Fields: []api.FormField{
		{Key: "item", Label: "What you need", Type: api.FieldTypeText, Required: true},
		{Key: "quantity", Label: "Quantity", Type: api.FieldTypeNumber},
		dueDateField,
		{Key: "details", Label: "Details", Type: api.FieldTypeMultiline},
	}},
	{Name: "Repair", Fields: []api.FormField{
		{Key: "item", Label: "What needs fixing", Type: api.FieldTypeText, Required: true},
		{Key: "location", Label: "Where it is", Type: api.FieldTypeText},
		{Key: "details", Label: "What’s wrong", Type: api.FieldTypeMultiline},
		dueDateField,
		{Key: "photo", Label: "Photo", Type: api.FieldTypePhoto},
	}},
	{Name: "Equipment", Fields: []api.FormField{
		{Key: "item", Label: "What you need", Type: api.FieldTypeText, Required: true},
		{Key: "reason", Label: "Reason", Type: api.FieldTypeMultiline},
		dueDateField,
	}},
}

// NewServiceKind returns the `service` request kind, whose approval creates a task in tasks.
func NewServiceKind(tasks *projects.Service) workflow.Kind {
	return workflow.Kind{
		Name: api.RequestKindService, Presets: servicePresets, AddDetail: addTaskDetail,
		OnApprove: func(ctx context.Context, tx *postgres.Tx, approver organisation.Caller, request workflow.Request) error {
			task, err := prepareTask(ctx, tx, request)
			if err != nil {
				return err
			}
			return tasks.CreateRequestTask(ctx, tx, approver, task)
		},
	}
}

// prepareTask copies the answers into the description, so that the task can be done without opening the request.
func prepareTask(ctx context.Context, tx *postgres.Tx, request workflow.Request) (projects.RequestTask, error) {
	form, err := tx.GetFormTemplate(ctx, request.OrgID, request.TemplateID)
	if err != nil {
		return projects.RequestTask{}, err
	}
	submitter, err := tx.GetMember(ctx, request.OrgID, request.MemberID)
	lines := []string{form.FormTemplate.Name + " request from " + submitter.Name}
	for _, field := range request.Fields {
		if answer := request.Data.DescribeAnswer(field); answer != "" {
			lines = append(lines, field.Label+": "+answer)
		}
	}
	return projects.RequestTask{
		RequestID: request.ID, Title: request.Title, Description: text.Truncate(strings.Join(lines, "\n"), workflow.MaxNoteLength),
		AssigneeID: form.FormTemplate.FulfillerID, Due: request.Data.GetDate(dueDateKey),
	}, err
}

func addTaskDetail(ctx context.Context, queries *db.Queries, caller organisation.Caller, request workflow.Request, detail *api.RequestDetail) (err error) {
	detail.Task, err = projects.LoadRequestTask(ctx, queries, caller, request.ID)
	return err
}
