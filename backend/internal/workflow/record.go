package workflow

import (
	"context"
	"encoding/json"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

// record is a stored request with what decides who may see and change it.
type record struct {
	db.Request
	kind      Kind
	submitter db.Member
	route     route
	data      map[string]any
	// approverIDs holds past and current approvers, and deciderIDs those of them who have acted.
	approverIDs, currentApproverIDs, deciderIDs []uuid.UUID
}

func (s *Service) loadRecord(ctx context.Context, queries *db.Queries, orgID, requestID uuid.UUID) (*record, error) {
	row, err := queries.GetRequestRecord(ctx, orgID, requestID)
	if err != nil {
		return nil, err
	}
	stored := &record{
		Request: row.Request, kind: s.kinds[row.Request.Kind], submitter: row.Member,
		route:       route{submitterID: row.Member.ID, managerID: row.Member.ManagerID},
		approverIDs: row.ApproverIds, currentApproverIDs: row.CurrentApproverIds, deciderIDs: row.DeciderIds,
	}
	return stored, errors.Join(json.Unmarshal(stored.Steps, &stored.route.steps), json.Unmarshal(stored.Data, &stored.data))
}

// loadVisibleRecord returns a 404 for another member's draft, and a 403 for any other request that caller may not see.
func (s *Service) loadVisibleRecord(ctx context.Context, queries *db.Queries, caller organisation.Caller, requestID uuid.UUID) (*record, error) {
	stored, err := s.loadRecord(ctx, queries, caller.OrgID, requestID)
	switch {
	case err != nil:
		return nil, err
	case stored.MemberID == caller.MemberID:
		return stored, nil
	case stored.State == api.RequestStateDraft:
		return nil, apperror.ErrNotFound
	case slices.Contains(stored.submitter.ScopeIDs, caller.ScopeIDWith(stored.kind.ViewerPermission)),
		slices.Contains(stored.approverIDs, caller.MemberID):
		return stored, nil
	default:
		return nil, apperror.ErrForbidden
	}
}

// changeRequest runs change on a locked request that the caller may see, and returns its new summary.
func (s *Service) changeRequest(ctx context.Context, requestID uuid.UUID, change func(*postgres.Tx, *record) error) (api.Request, error) {
	caller := organisation.GetCaller(ctx)
	return postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Request, error) {
		if err := tx.LockRequest(ctx, caller.OrgID, requestID); err != nil {
			return api.Request{}, err
		}
		stored, err := s.loadVisibleRecord(ctx, tx.Queries, caller, requestID)
		if err != nil {
			return api.Request{}, err
		}
		if err := change(tx, stored); err != nil {
			return api.Request{}, err
		}
		return loadSummary(ctx, tx.Queries, caller.OrgID, requestID)
	})
}

func (r *record) toKindRequest() Request {
	return Request{
		OrgID: r.OrgID, ID: r.ID, MemberID: r.MemberID, TemplateID: r.TemplateID, Fields: r.Fields,
		State: r.State, Title: r.Title, Data: NewValues(r.data), Dates: r.getDates(), OnBehalfOfID: r.OnBehalfOfID,
	}
}

func (r *record) getDates() *calendar.Range {
	if r.StartDate == nil {
		return nil
	}
	return &calendar.Range{From: *r.StartDate, To: *r.EndDate}
}

func (r *record) toSubject() subject {
	return subject{
		orgID: r.OrgID, requestID: r.ID, submitterID: r.MemberID, submitterName: r.submitter.Name,
		templateName: r.TemplateName, title: r.Title, dates: r.getDates(), dayCount: r.DayCount, totalMinor: r.TotalMinor,
	}
}

func (r *record) canCancel(caller organisation.Caller, now time.Time) bool {
	return r.kind.CanCancel != nil && r.kind.CanCancel(caller, r.toKindRequest(), now)
}

// addEvent appends to the history, at the current step. It reports false when the request already has event.ID.
func addEvent(ctx context.Context, tx *postgres.Tx, stored *record, event api.RequestEvent) (bool, error) {
	rowCount, err := tx.CreateRequestEvent(ctx, db.CreateRequestEventParams{
		OrgID: stored.OrgID, RequestID: stored.ID, Revision: stored.Revision, Step: stored.Step,
		ID: event.ID, ActorID: event.Actor.ID, Type: event.Type, Comment: event.Comment, At: event.At,
	})
	return rowCount > 0, err
}

func (s *Service) newEvent(actor organisation.Caller, eventType api.RequestEventType, comment *string) api.RequestEvent {
	event := api.RequestEvent{ID: uuid.New(), Type: eventType, Actor: api.MemberRef{ID: actor.MemberID, Name: actor.Name}, At: s.now()}
	if text := optional.Trim(comment); text != "" {
		event.Comment = &text
	}
	return event
}

// saveProgress stores the record's state, step and wait, with approverIDs, in name order, as its current approvers.
func (s *Service) saveProgress(ctx context.Context, tx *postgres.Tx, stored *record, approverIDs []uuid.UUID) error {
	s.publishChange(tx, stored.OrgID, stored.ID, slices.Concat(stored.approverIDs, approverIDs, []uuid.UUID{stored.MemberID})...)
	if err := tx.Deferred.AddCurrentApprovers(ctx, stored.OrgID, stored.ID, approverIDs); err != nil {
		return err
	}
	return tx.UpdateRequestProgress(ctx, db.UpdateRequestProgressParams{
		OrgID: stored.OrgID, ID: stored.ID, State: stored.State,
		Step: stored.Step, StepNumber: stored.route.getStepNumber(stored.Step), Steps: encodeJSON(stored.route.steps),
		WaitingSince: stored.WaitingSince, RemindAt: stored.RemindAt, UpdatedAt: s.now(), ApproverIds: approverIDs,
		ListedApproverIds: selectListedApprovers(approverIDs), DecisionComment: stored.DecisionComment,
	})
}

// closeRequest moves the record to a state in which it waits for no approver, and then runs hook.
func (s *Service) closeRequest(ctx context.Context, tx *postgres.Tx, stored *record, state api.RequestState, hook Hook) error {
	stored.State, stored.WaitingSince, stored.RemindAt = state, nil, nil
	if err := s.saveProgress(ctx, tx, stored, []uuid.UUID{}); err != nil {
		return err
	}
	return hook.run(ctx, tx, organisation.GetCaller(ctx), stored.toKindRequest())
}

// assignCurrentStep resolves the approvers of the record's step, and notifies those who are not current approvers yet.
func (s *Service) assignCurrentStep(ctx context.Context, tx *postgres.Tx, stored *record) error {
	assigned, err := stored.route.startStep(ctx, tx.Queries, stored.OrgID, stored.Step)
	if err != nil {
		return err
	}
	addedIDs := slices.DeleteFunc(assigned.listIDs(), func(id uuid.UUID) bool { return slices.Contains(stored.currentApproverIDs, id) })
	if len(addedIDs) == len(assigned.approvers) {
		stored.RemindAt = new(s.now().Add(reminderDelay))
	}
	if err := s.saveProgress(ctx, tx, stored, assigned.listIDs()); err != nil {
		return err
	}
	return s.notifyApprovers(ctx, tx, stored.toSubject(), addedIDs)
}
