package workflow

import (
	"context"
	"slices"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

var (
	errStepNotCurrent    = apperror.NewConflict("step_not_current", "This request has changed since you opened it. Check it again.")
	errNotPending        = apperror.NewConflict("not_pending", "This request is no longer waiting for approval.")
	errNotApproved       = apperror.NewConflict("not_approved", "Only an approved request can be cancelled.")
	errSubmitterInactive = apperror.NewConflict("submitter_inactive", "This member has left and can’t edit the request. Approve or reject it.")
	errLeadingStep       = apperror.NewConflict("not_reassignable", "Only the colleague who was asked can answer this step.")
	errInvalidAssignee   = apperror.NewInvalidField("member_id", "Choose an active member who didn’t submit this request.")
)

// ActOnRequest is for a current approver.
func (s *Service) ActOnRequest(ctx context.Context, request api.ActOnRequestRequestObject) (api.ActOnRequestResponseObject, error) {
	caller, input := organisation.GetCaller(ctx), request.Body
	changed, err := s.changeRequest(ctx, request.ID, func(tx *postgres.Tx, stored *record) error {
		if err := checkAction(caller, stored, *input); err != nil {
			return err
		}
		event := s.newEvent(caller, api.RequestEventType(input.Action), input.Comment)
		if _, err := addEvent(ctx, tx, stored, event); err != nil {
			return err
		}
		err := tx.MarkApproverActed(ctx, db.MarkApproverActedParams{
			OrgID: caller.OrgID, RequestID: stored.ID, MemberID: caller.MemberID, ActedAt: &event.At,
		})
		if err != nil {
			return err
		}
		if input.Action != api.ApprovalActionTypeApprove {
			stored.DecisionComment = event.Comment
		}
		if err := s.applyAction(ctx, tx, stored, input.Action); err != nil {
			return err
		}
		return s.notifyEvent(ctx, tx, stored, event, stored.MemberID)
	})
	return api.ActOnRequest200JSONResponse(changed), err
}

func checkAction(caller organisation.Caller, stored *record, input api.RequestActionInput) error {
	switch {
	case stored.State != api.RequestStatePending:
		return errNotPending
	case *input.Step != stored.Step || optional.Get(input.Revision, stored.Revision) != stored.Revision:
		return errStepNotCurrent
	case !slices.Contains(stored.currentApproverIDs, caller.MemberID):
		return apperror.ErrForbidden
	case input.Action == api.ApprovalActionTypeReturn && !stored.submitter.Active:
		return errSubmitterInactive
	default:
		return nil
	}
}

func (s *Service) applyAction(ctx context.Context, tx *postgres.Tx, stored *record, action api.ApprovalActionType) error {
	nextStep, hasNextStep := findNextStep(stored.route.steps, stored.Step+1)
	switch {
	case action == api.ApprovalActionTypeReject:
		return s.closeRequest(ctx, tx, stored, api.RequestStateRejected, stored.kind.OnRelease)
	case action == api.ApprovalActionTypeReturn:
		return s.closeRequest(ctx, tx, stored, api.RequestStateReturned, stored.kind.OnRelease)
	case !hasNextStep:
		return s.closeRequest(ctx, tx, stored, api.RequestStateApproved, stored.kind.OnApprove)
	default:
		stored.Step, stored.WaitingSince, stored.currentApproverIDs = nextStep, new(s.now()), nil
		return s.assignCurrentStep(ctx, tx, stored)
	}
}

// WithdrawRequest is for the submitter.
func (s *Service) WithdrawRequest(ctx context.Context, request api.WithdrawRequestRequestObject) (api.WithdrawRequestResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	changed, err := s.changeRequest(ctx, request.ID, func(tx *postgres.Tx, stored *record) error {
		if stored.MemberID != caller.MemberID {
			return apperror.ErrForbidden
		}
		if stored.State != api.RequestStatePending {
			return errNotPending
		}
		event := s.newEvent(caller, api.RequestEventTypeWithdraw, nil)
		if _, err := addEvent(ctx, tx, stored, event); err != nil {
			return err
		}
		if err := s.closeRequest(ctx, tx, stored, api.RequestStateWithdrawn, stored.kind.OnRelease); err != nil {
			return err
		}
		return s.notifyEvent(ctx, tx, stored, event, stored.currentApproverIDs...)
	})
	return api.WithdrawRequest200JSONResponse(changed), err
}

// CancelRequest is for those whom the request's kind allows.
func (s *Service) CancelRequest(ctx context.Context, request api.CancelRequestRequestObject) (api.CancelRequestResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	changed, err := s.changeRequest(ctx, request.ID, func(tx *postgres.Tx, stored *record) error {
		if stored.State != api.RequestStateApproved {
			return errNotApproved
		}
		if !stored.canCancel(caller, s.now()) {
			return apperror.ErrForbidden
		}
		event := s.newEvent(caller, api.RequestEventTypeCancel, request.Body.Comment)
		if _, err := addEvent(ctx, tx, stored, event); err != nil {
			return err
		}
		if err := s.closeRequest(ctx, tx, stored, api.RequestStateCancelled, stored.kind.OnCancel); err != nil {
			return err
		}
		return s.notifyEvent(ctx, tx, stored, event, append(stored.deciderIDs, stored.MemberID)...)
	})
	return api.CancelRequest200JSONResponse(changed), err
}

// ReassignRequest is for admins.
func (s *Service) ReassignRequest(ctx context.Context, request api.ReassignRequestRequestObject) (api.ReassignRequestResponseObject, error) {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	changed, err := s.changeRequest(ctx, request.ID, func(tx *postgres.Tx, stored *record) error {
		switch {
		case stored.State != api.RequestStatePending:
			return errNotPending
		case *request.Body.Step != stored.Step:
			return errStepNotCurrent
		case stored.route.steps[stored.Step].IsLeading:
			return errLeadingStep
		}
		assignee, err := tx.GetMember(ctx, caller.OrgID, request.Body.MemberID)
		if err != nil {
			return postgres.ReplaceNoRows(err, errInvalidAssignee)
		}
		if !assignee.Active || assignee.ID == stored.MemberID {
			return errInvalidAssignee
		}
		if _, err := addEvent(ctx, tx, stored, s.newEvent(caller, api.RequestEventTypeReassign, new("Now with "+assignee.Name))); err != nil {
			return err
		}
		if err := s.auditReassignment(ctx, tx, caller, stored, assignee.ID); err != nil {
			return err
		}
		stored.route.steps[stored.Step].AssigneeID = &assignee.ID
		return s.assignCurrentStep(ctx, tx, stored)
	})
	return api.ReassignRequest200JSONResponse(changed), err
}
