package workflow

import (
	"context"
	"fmt"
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

var errFlowInUse = apperror.NewConflict("flow_in_use", "A form still uses this flow. Give that form another flow first.")

// ListApprovalFlows is for admins.
func (s *Service) ListApprovalFlows(ctx context.Context, request api.ListApprovalFlowsRequestObject) (api.ListApprovalFlowsResponseObject, error) {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	after, err := page.Parse(request.Params.Cursor, request.Params.Limit, "")
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListApprovalFlows(ctx, db.ListApprovalFlowsParams{
		OrgID: caller.OrgID, AfterName: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.ApprovalFlow) (string, uuid.UUID) { return row.Name, row.ID })
	flows, err := s.describeFlows(ctx, caller.OrgID, rows...)
	return api.ListApprovalFlows200JSONResponse{Items: flows, NextCursor: nextCursor}, err
}

// CreateApprovalFlow is for admins.
func (s *Service) CreateApprovalFlow(ctx context.Context, request api.CreateApprovalFlowRequestObject) (api.CreateApprovalFlowResponseObject, error) {
	input := request.Body
	id := optional.GetID(input.ID)
	flow, err := s.saveFlow(ctx, id, input.Steps, func(tx *postgres.Tx, caller organisation.Caller, steps []api.FlowStep) (db.ApprovalFlow, error) {
		row, err := tx.CreateApprovalFlow(ctx, db.CreateApprovalFlowParams{
			OrgID: caller.OrgID, ID: id, CreatedBy: caller.MemberID, Name: strings.TrimSpace(input.Name), Steps: steps,
		})
		return row, postgres.ReplaceNoRows(err, apperror.ErrIDConflict)
	})
	return api.CreateApprovalFlow201JSONResponse(flow), err
}

// UpdateApprovalFlow is for admins.
func (s *Service) UpdateApprovalFlow(ctx context.Context, request api.UpdateApprovalFlowRequestObject) (api.UpdateApprovalFlowResponseObject, error) {
	input := request.Body
	flow, err := s.saveFlow(ctx, request.ID, input.Steps, func(tx *postgres.Tx, caller organisation.Caller, steps []api.FlowStep) (db.ApprovalFlow, error) {
		return tx.UpdateApprovalFlow(ctx, db.UpdateApprovalFlowParams{
			OrgID: caller.OrgID, ID: request.ID, Name: strings.TrimSpace(input.Name), Steps: steps,
		})
	})
	return api.UpdateApprovalFlow200JSONResponse(flow), err
}

// ArchiveApprovalFlow is for admins.
func (s *Service) ArchiveApprovalFlow(ctx context.Context, request api.ArchiveApprovalFlowRequestObject) (api.ArchiveApprovalFlowResponseObject, error) {
	err := s.configureInTx(ctx, func(tx *postgres.Tx, caller organisation.Caller) error {
		forms, err := tx.ListFormsOfFlows(ctx, caller.OrgID, []uuid.UUID{request.ID})
		if err != nil {
			return err
		}
		if len(forms) > 0 {
			return errFlowInUse
		}
		return s.auditChange(ctx, tx, caller, flowAudit, request.ID, func() error {
			_, err := tx.ArchiveApprovalFlow(ctx, caller.OrgID, request.ID)
			return err
		})
	})
	return api.ArchiveApprovalFlow204Response{}, err
}

// PreviewApprovalFlow is for admins.
func (s *Service) PreviewApprovalFlow(ctx context.Context, request api.PreviewApprovalFlowRequestObject) (api.PreviewApprovalFlowResponseObject, error) {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	input, queries := request.Body, s.database.Queries
	flowSteps, err := checkSteps(ctx, queries, caller, input.Steps)
	if err != nil {
		return nil, err
	}
	member, err := queries.GetMember(ctx, caller.OrgID, input.MemberID)
	if err != nil {
		return nil, err
	}
	steps := planSteps(flowSteps, optional.Get(input.AmountMinor, 0), input.DayCount, nil)
	chain, err := route{submitterID: member.ID, managerID: member.ManagerID, steps: steps}.loadChain(ctx, queries, caller.OrgID)
	return api.PreviewApprovalFlow200JSONResponse{Chain: chain}, err
}

// saveFlow requires an admin, checks inputSteps and passes them to write.
func (s *Service) saveFlow(
	ctx context.Context, id uuid.UUID, inputSteps []api.FlowStep, write func(*postgres.Tx, organisation.Caller, []api.FlowStep) (db.ApprovalFlow, error),
) (api.ApprovalFlow, error) {
	var row db.ApprovalFlow
	err := s.configureInTx(ctx, func(tx *postgres.Tx, caller organisation.Caller) error {
		steps, err := checkSteps(ctx, tx.Queries, caller, inputSteps)
		if err != nil {
			return err
		}
		return s.auditChange(ctx, tx, caller, flowAudit, id, func() (err error) {
			row, err = write(tx, caller, steps)
			return err
		})
	})
	if err != nil {
		return api.ApprovalFlow{}, err
	}
	flows, err := s.describeFlows(ctx, row.OrgID, row)
	if err != nil {
		return api.ApprovalFlow{}, err
	}
	return flows[0], nil
}

// checkSteps returns the steps as they are stored, or a 422 for each ref that names no role, permission or active member.
func checkSteps(ctx context.Context, queries *db.Queries, caller organisation.Caller, inputSteps []api.FlowStep) ([]api.FlowStep, error) {
	activeNames, err := lookUpMembers(ctx, queries, caller, page.Map(inputSteps, getStepMemberID))
	if err != nil {
		return nil, err
	}
	steps, fieldErrors := slices.Clone(inputSteps), map[string]string{}
	for index := range steps {
		flowStep, path := &steps[index], fmt.Sprintf("steps.%d.ref", index)
		flowStep.RefName = nil
		switch flowStep.Type {
		case api.StepTypeManager:
			flowStep.Ref = nil
		case api.StepTypeRole:
			if ref := optional.Get(flowStep.Ref, ""); !api.Role(ref).Valid() && !api.Permission(ref).Valid() {
				fieldErrors[path] = "Choose a role."
			}
		case api.StepTypeMember:
			memberID := getStepMemberID(*flowStep)
			flowStep.Ref = new(memberID.String())
			if _, isActive := activeNames[memberID]; !isActive {
				fieldErrors[path] = "Choose an active member."
			}
		}
	}
	if len(fieldErrors) > 0 {
		return nil, apperror.NewInvalidFields(fieldErrors)
	}
	return steps, nil
}

// getStepMemberID returns uuid.Nil unless the step's ref is an id.
func getStepMemberID(flowStep api.FlowStep) uuid.UUID {
	memberID, err := uuid.Parse(optional.Get(flowStep.Ref, ""))
	if err != nil {
		return uuid.Nil
	}
	return memberID
}

// describeFlows converts rows to responses, with the names of their forms and of the members that their steps name.
func (s *Service) describeFlows(ctx context.Context, orgID uuid.UUID, rows ...db.ApprovalFlow) ([]api.ApprovalFlow, error) {
	var flowIDs, memberIDs []uuid.UUID
	for _, row := range rows {
		flowIDs, memberIDs = append(flowIDs, row.ID), append(memberIDs, page.Map(row.Steps, getStepMemberID)...)
	}
	forms, err := s.database.ListFormsOfFlows(ctx, orgID, flowIDs)
	if err != nil {
		return nil, err
	}
	members, err := s.database.ListMembersByID(ctx, orgID, memberIDs)
	formNamesByFlow, namesByMember := map[uuid.UUID][]string{}, map[uuid.UUID]*string{}
	for _, form := range forms {
		formNamesByFlow[form.FlowID] = append(formNamesByFlow[form.FlowID], form.Name)
	}
	for _, member := range members {
		namesByMember[member.ID] = &member.Name
	}
	return page.Map(rows, func(row db.ApprovalFlow) api.ApprovalFlow {
		for index, flowStep := range row.Steps {
			row.Steps[index].RefName = namesByMember[getStepMemberID(flowStep)]
		}
		return api.ApprovalFlow{ID: row.ID, Name: row.Name, Steps: row.Steps, FormNames: append([]string{}, formNamesByFlow[row.ID]...)}
	}), err
}
