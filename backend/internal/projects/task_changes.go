package projects

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

// CreateTask is for those who may open the project. Any member may create a task without one, by default for themselves.
func (s *Service) CreateTask(ctx context.Context, request api.CreateTaskRequestObject) (api.CreateTaskResponseObject, error) {
	caller, input := organisation.GetCaller(ctx), request.Body
	params := db.CreateTaskParams{
		OrgID: caller.OrgID, ID: optional.GetID(input.ID), ProjectID: input.ProjectID, ThreadID: input.ThreadID,
		Title: strings.TrimSpace(input.Title), Description: optional.Trim(input.Description),
		AssigneeID: input.AssigneeID, Due: optional.FromDate(input.Due), State: optional.Get(input.State, api.TaskStateTodo),
		CreatedBy: caller.MemberID, CreatedAt: s.now(),
	}
	params.DoneAt = s.resolveDoneAt(params.State, nil)
	if params.ProjectID == nil && params.AssigneeID == nil {
		params.AssigneeID = &caller.MemberID
	}
	task, err := runAssignment(ctx, s.database, func(tx *postgres.Tx) (api.Task, error) {
		row, err := tx.GetTask(ctx, caller.OrgID, params.ID)
		if postgres.IsNoRows(err) {
			row, err = s.storeTask(ctx, tx, caller, params)
		}
		if err != nil {
			return api.Task{}, err
		}
		if row.CreatedBy != caller.MemberID {
			return api.Task{}, apperror.ErrIDConflict
		}
		return s.buildTask(ctx, tx.Queries, caller, row)
	})
	return api.CreateTask201JSONResponse(task), err
}

// storeTask returns the new task, or the one that a concurrent request stored under the same id.
func (s *Service) storeTask(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, params db.CreateTaskParams) (db.TaskDetail, error) {
	if err := checkNewTask(ctx, tx, caller, params); err != nil {
		return db.TaskDetail{}, err
	}
	rowCount, err := tx.CreateTask(ctx, params)
	if err != nil {
		return db.TaskDetail{}, err
	}
	task, err := tx.GetTask(ctx, caller.OrgID, params.ID)
	if err != nil || rowCount == 0 {
		return task, err
	}
	if err := s.applyAssignment(ctx, tx, caller, task); err != nil {
		return task, err
	}
	return task, s.publishTaskChange(ctx, tx, task)
}

// UpdateTask is for those who may open the task. Reassigning a project's task is for those who may open the project.
func (s *Service) UpdateTask(ctx context.Context, request api.UpdateTaskRequestObject) (api.UpdateTaskResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	task, err := runAssignment(ctx, s.database, func(tx *postgres.Tx) (api.Task, error) {
		stored, err := lockWritableTask(ctx, tx, caller, request.ID)
		if err != nil {
			return api.Task{}, err
		}
		updated, err := s.patchTask(ctx, tx, caller, stored, *request.Body)
		if err != nil {
			return api.Task{}, err
		}
		if err := s.publishTaskChange(ctx, tx, updated, listParticipantIDs(stored)...); err != nil {
			return api.Task{}, err
		}
		return s.buildTask(ctx, tx.Queries, caller, updated)
	})
	return api.UpdateTask200JSONResponse(task), err
}

func (s *Service) patchTask(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, stored db.TaskDetail, patch api.TaskPatch) (db.TaskDetail, error) {
	params := db.UpdateTaskParams{
		OrgID: caller.OrgID, ID: stored.ID, Due: stored.Due, State: optional.Get(patch.State, stored.State),
		Title: strings.TrimSpace(optional.Get(patch.Title, stored.Title)), Description: strings.TrimSpace(optional.Get(patch.Description, stored.Description)),
		AssigneeID: optional.Apply(patch.AssigneeID, stored.AssigneeID),
	}
	params.DoneAt = s.resolveDoneAt(params.State, stored.DoneAt)
	if patch.Due.IsSpecified() {
		due := optional.Apply(patch.Due, nil)
		if err := checkDue(due); err != nil {
			return stored, err
		}
		params.Due = optional.FromDate(due)
	}
	isReassigned := !optional.IsEqual(params.AssigneeID, stored.AssigneeID)
	if isReassigned {
		if err := checkReassignment(ctx, tx.Queries, caller, stored.ProjectID, params.AssigneeID); err != nil {
			return stored, err
		}
	}
	if err := tx.UpdateTask(ctx, params); err != nil {
		return stored, err
	}
	updated, err := tx.GetTask(ctx, caller.OrgID, stored.ID)
	if err != nil || !isReassigned {
		return updated, err
	}
	return updated, s.applyAssignment(ctx, tx, caller, updated)
}

// DeleteTask is for its author and those who may change its project, which includes admins.
func (s *Service) DeleteTask(ctx context.Context, request api.DeleteTaskRequestObject) (api.DeleteTaskResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	err := s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		task, err := lockWritableTask(ctx, tx, caller, request.ID)
		if err != nil {
			return err
		}
		if !canDeleteTask(caller, task) {
			return apperror.ErrForbidden
		}
		if err := tx.DeleteTask(ctx, caller.OrgID, task.ID); err != nil {
			return err
		}
		return s.publishTaskChange(ctx, tx, task)
	})
	return api.DeleteTask204Response{}, err
}

// lockWritableTask locks a task that caller may open, and its project. It returns a 409 in an archived project.
func lockWritableTask(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, taskID uuid.UUID) (db.TaskDetail, error) {
	if err := tx.LockProjectOfTask(ctx, caller.OrgID, taskID); err != nil {
		return db.TaskDetail{}, err
	}
	if err := tx.LockTask(ctx, caller.OrgID, taskID); err != nil {
		return db.TaskDetail{}, err
	}
	task, err := loadVisibleTask(ctx, tx.Queries, caller, taskID)
	if err == nil && task.IsArchived {
		err = errArchivedProject
	}
	return task, err
}

func (s *Service) resolveDoneAt(state api.TaskState, storedDoneAt *time.Time) *time.Time {
	if state != api.TaskStateDone {
		return nil
	}
	return new(optional.Get(storedDoneAt, s.now()))
}
