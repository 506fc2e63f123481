package workflow

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/bojanz/currency"
	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

// auditedType describes flows or forms for the audit log.
type auditedType struct {
	noun string
	// labels name the values that loadValues returns. The first is the name.
	labels []string
	// loadValues returns nil for a record that does not exist or is archived.
	loadValues func(ctx context.Context, queries *db.Queries, caller organisation.Caller, id uuid.UUID) ([]string, error)
}

var (
	flowAudit = auditedType{noun: "approval flow", labels: []string{"name", "steps"}, loadValues: loadFlowValues}
	formAudit = auditedType{noun: "form", labels: []string{"name", "flow", "task assignee", "fields"}, loadValues: loadFormValues}
)

func (s *Service) newAuditEntry(caller organisation.Caller, summary string) audit.Entry {
	return audit.NewEntry(caller, s.now(), api.AuditCategoryFlows, summary)
}

// auditChange runs write, and records how it changed the record with id.
func (s *Service) auditChange(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, audited auditedType, id uuid.UUID, write func() error) error {
	before, err := audited.loadValues(ctx, tx.Queries, caller, id)
	if err != nil {
		return err
	}
	if err := write(); err != nil {
		return err
	}
	after, err := audited.loadValues(ctx, tx.Queries, caller, id)
	switch {
	case err != nil || slices.Equal(before, after):
		return err
	case before == nil:
		summary := fmt.Sprintf("Added the %s %s with %s %s", audited.noun, after[0], audited.labels[1], after[1])
		return audit.Record(ctx, tx.Queries, s.newAuditEntry(caller, summary))
	case after == nil:
		return audit.Record(ctx, tx.Queries, s.newAuditEntry(caller, fmt.Sprintf("Archived the %s %s", audited.noun, before[0])))
	}
	settings := make([]audit.Setting, len(audited.labels))
	for index, label := range audited.labels {
		settings[index] = audit.Setting{Label: label, Before: before[index], After: after[index]}
	}
	return audit.RecordSettings(ctx, tx.Queries, s.newAuditEntry(caller, fmt.Sprintf("Changed the %s %s", audited.noun, after[0])), settings...)
}

func loadFlowValues(ctx context.Context, queries *db.Queries, caller organisation.Caller, id uuid.UUID) ([]string, error) {
	flow, err := queries.GetApprovalFlow(ctx, caller.OrgID, id)
	if err != nil {
		return nil, postgres.ReplaceNoRows(err, nil)
	}
	me, err := organisation.LoadMe(ctx, queries, caller.OrgID, caller.MemberID)
	if err != nil {
		return nil, err
	}
	steps := page.Map(flow.Steps, func(flowStep api.FlowStep) string {
		return describeApprover(flowStep) + describeConditions(flowStep, me.Organisation.Currency)
	})
	return []string{flow.Name, "“" + strings.Join(steps, ", then ") + "”"}, nil
}

func describeApprover(flowStep api.FlowStep) string {
	switch flowStep.Type {
	case api.StepTypeMember:
		return audit.MentionMember(getStepMemberID(flowStep))
	case api.StepTypeRole:
		return "the " + *flowStep.Ref + " role"
	default:
		return "their manager"
	}
}

func describeConditions(flowStep api.FlowStep, currencyCode string) string {
	var conditions []string
	if flowStep.MinAmountMinor != nil {
		amount, _ := currency.NewAmountFromInt64(int64(*flowStep.MinAmountMinor), currencyCode) // A stored currencyCode is valid.
		conditions = append(conditions, amount.String())
	}
	if flowStep.MinDays != nil {
		conditions = append(conditions, audit.DescribeDays(*flowStep.MinDays))
	}
	if len(conditions) == 0 {
		return ""
	}
	return " (at least " + strings.Join(conditions, " or ") + ")"
}

func loadFormValues(ctx context.Context, queries *db.Queries, caller organisation.Caller, id uuid.UUID) ([]string, error) {
	row, err := queries.GetFormTemplate(ctx, caller.OrgID, id)
	if err != nil || row.FormTemplate.Archived {
		return nil, postgres.ReplaceNoRows(err, nil)
	}
	fields := "“" + cmp.Or(strings.Join(page.Map(row.FormTemplate.Fields, describeField), ", "), "none") + "”"
	fulfiller := "the final approver"
	if row.FormTemplate.FulfillerID != nil {
		fulfiller = audit.MentionMember(*row.FormTemplate.FulfillerID)
	}
	return []string{row.FormTemplate.Name, row.ApprovalFlow.Name, fulfiller, fields}, nil
}

func describeField(field api.FormField) string {
	details := []string{strings.ReplaceAll(string(field.Type), "_", " ")}
	if field.Options != nil {
		details = append(details, strings.Join(*field.Options, " / "))
	}
	if field.Required {
		details = append(details, "required")
	}
	return field.Label + " (" + strings.Join(details, ", ") + ")"
}

func (s *Service) auditReassignment(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, stored *record, assigneeID uuid.UUID) error {
	previousApprovers := strings.Join(page.Map(stored.currentApproverIDs, audit.MentionMember), ", ")
	return audit.Record(ctx, tx.Queries, s.newAuditEntry(caller, fmt.Sprintf("Reassigned %s’s request “%s” from %s to %s",
		audit.MentionMember(stored.MemberID), stored.Title, previousApprovers, audit.MentionMember(assigneeID))))
}
