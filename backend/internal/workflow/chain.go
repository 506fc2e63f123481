package workflow

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
)

const maxChainStepApprovers = 10

// step is one element of requests.steps. Conditions are judged once, on submission.
type step struct {
	Type      api.StepType `json:"type"`
	Ref       *string      `json:"ref,omitempty"`
	IsSkipped bool         `json:"is_skipped,omitempty"`
	// IsLeading marks the step of Evaluation.LeadingApproverID.
	IsLeading bool `json:"is_leading,omitempty"`
	// IsDefault marks the manager step that is added when conditions skip every other.
	IsDefault bool `json:"is_default,omitempty"`
	// AssigneeID is the member to whom an admin has reassigned the step.
	AssigneeID *uuid.UUID `json:"assignee_id,omitempty"`
	// Fallback is set once the step has been current.
	Fallback api.ApproverFallback `json:"fallback,omitempty"`
}

// route is what decides the approvers of one request.
type route struct {
	submitterID uuid.UUID
	managerID   *uuid.UUID
	steps       []step
	// activeManagerName is set if the manager is known to be active, which saves a query for a step that names them.
	activeManagerName *string
}

type candidate = db.ListApproverCandidatesRow

// assignment is the approvers of one step. It is never empty, because an organisation always has an active admin.
type assignment struct {
	approvers []candidate
	fallback  api.ApproverFallback
}

func (a assignment) listIDs() []uuid.UUID {
	return page.Map(a.approvers, func(approver candidate) uuid.UUID { return approver.ID })
}

// planSteps applies the conditions of flowSteps. At least one step of the result is neither skipped nor leading.
func planSteps(flowSteps []api.FlowStep, totalMinor int, dayCount *float64, leadingApproverID *uuid.UUID) []step {
	var steps []step
	if leadingApproverID != nil {
		steps = append(steps, step{Type: api.StepTypeMember, Ref: new(leadingApproverID.String()), IsLeading: true})
	}
	isEverySkipped := true
	for _, flowStep := range flowSteps {
		isSkipped := !meetsConditions(flowStep, totalMinor, optional.Get(dayCount, 0))
		steps = append(steps, step{Type: flowStep.Type, Ref: flowStep.Ref, IsSkipped: isSkipped})
		isEverySkipped = isEverySkipped && isSkipped
	}
	if isEverySkipped {
		steps = append(steps, step{Type: api.StepTypeManager, IsDefault: true})
	}
	return steps
}

func meetsConditions(flowStep api.FlowStep, totalMinor int, dayCount float64) bool {
	minAmount, minDays := flowStep.MinAmountMinor, flowStep.MinDays
	return (minAmount == nil && minDays == nil) || (minAmount != nil && totalMinor >= *minAmount) || (minDays != nil && dayCount >= *minDays)
}

// findNextStep returns the first index from startIndex that is not skipped, and whether there is one.
func findNextStep(steps []step, startIndex int) (int, bool) {
	offset := slices.IndexFunc(steps[startIndex:], func(next step) bool { return !next.IsSkipped })
	return startIndex + offset, offset >= 0
}

// countAppliedSteps returns the number of steps that are not skipped.
func countAppliedSteps(steps []step) int {
	stepCount := 0
	for _, planned := range steps {
		if !planned.IsSkipped {
			stepCount++
		}
	}
	return stepCount
}

// getStepNumber returns the position from 1 of the step at index, among those that are not skipped.
func (r route) getStepNumber(index int) int {
	return countAppliedSteps(r.steps[:index]) + 1
}

// getTarget returns the one member, or else the role or permission, that the step at index names.
func (r route) getTarget(index int) (memberID uuid.UUID, roleRef string) {
	switch target := r.steps[index]; {
	case target.AssigneeID != nil:
		return *target.AssigneeID, ""
	case target.Type == api.StepTypeManager:
		return optional.Get(r.managerID, uuid.Nil), ""
	case target.Type == api.StepTypeMember:
		return uuid.MustParse(*target.Ref), ""
	default:
		return uuid.Nil, *target.Ref
	}
}

// assignStep chooses the approvers of the step at index from the active members that loadCandidates returned.
func (r route) assignStep(index int, candidates []candidate) assignment {
	memberID, roleRef := r.getTarget(index)
	var named, admins, submitter []candidate
	for _, member := range candidates {
		switch {
		case member.ID == r.submitterID:
			submitter = append(submitter, member)
		case member.ID == memberID || string(member.Role) == roleRef || slices.Contains(member.Permissions, api.Permission(roleRef)):
			named = append(named, member)
		case member.Role == api.RoleAdmin:
			admins = append(admins, member)
		}
	}
	switch {
	case len(named) == 0 && len(admins) == 0:
		return assignment{submitter, api.ApproverFallbackSoleAdmin}
	case len(named) == 0:
		return assignment{admins, api.ApproverFallbackAdmins}
	case r.steps[index].AssigneeID != nil:
		return assignment{named, api.ApproverFallbackReassigned}
	case r.steps[index].IsDefault:
		return assignment{named, api.ApproverFallbackManager}
	default:
		return assignment{named, api.ApproverFallbackNone}
	}
}

// loadCandidates returns, by name, the admins and every active member whom a step of routes names.
func loadCandidates(ctx context.Context, queries *db.Queries, orgID uuid.UUID, routes ...route) ([]candidate, error) {
	var memberIDs []uuid.UUID
	roleRefs := []string{string(api.RoleAdmin)}
	for _, route := range routes {
		for index := range route.steps {
			memberID, roleRef := route.getTarget(index)
			if roleRef == "" {
				memberIDs = append(memberIDs, memberID)
			} else if !slices.Contains(roleRefs, roleRef) {
				roleRefs = append(roleRefs, roleRef)
			}
		}
	}
	if len(roleRefs) > 1 {
		return queries.ListApproverCandidates(ctx, orgID, memberIDs, roleRefs)
	}
	rows, err := queries.ListMemberCandidates(ctx, orgID, memberIDs)
	return page.Map(rows, func(row db.ListMemberCandidatesRow) candidate { return candidate(row) }), err
}

// startStep assigns the step at index, and records its fallback in r.steps.
func (r route) startStep(ctx context.Context, queries *db.Queries, orgID uuid.UUID, index int) (assignment, error) {
	candidates, err := r.loadStepCandidates(ctx, queries, orgID, index)
	assigned := r.assignStep(index, candidates)
	r.steps[index].Fallback = assigned.fallback
	return assigned, err
}

func (r route) loadStepCandidates(ctx context.Context, queries *db.Queries, orgID uuid.UUID, index int) ([]candidate, error) {
	if memberID, _ := r.getTarget(index); r.activeManagerName != nil && memberID == *r.managerID {
		return []candidate{{ID: memberID, Name: *r.activeManagerName}}, nil
	}
	return loadCandidates(ctx, queries, orgID, r)
}

// loadChain returns each step as skipped or waiting, with the members who would approve it now.
func (r route) loadChain(ctx context.Context, queries *db.Queries, orgID uuid.UUID) ([]api.ChainStep, error) {
	candidates, err := loadCandidates(ctx, queries, orgID, r)
	chain := make([]api.ChainStep, len(r.steps))
	for index, planned := range r.steps {
		assigned := r.assignStep(index, candidates)
		chain[index] = api.ChainStep{
			Type: planned.Type, Ref: planned.Ref, State: api.ChainStepStateWaiting,
			Fallback: assigned.fallback, ApproverCount: len(assigned.approvers),
			Approvers: page.Map(assigned.approvers[:min(len(assigned.approvers), maxChainStepApprovers)], func(approver candidate) api.MemberRef {
				return api.MemberRef{ID: approver.ID, Name: approver.Name}
			}),
		}
		if planned.IsSkipped {
			chain[index].State = api.ChainStepStateSkipped
		}
	}
	return chain, err
}
