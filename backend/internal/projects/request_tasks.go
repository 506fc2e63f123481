package projects

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

// RequestTask describes the task that fulfils an approved request.
type RequestTask struct {
	RequestID   uuid.UUID
	Title       string
	Description string
	// AssigneeID defaults to the approver, also when that member has been deactivated.
	AssigneeID *uuid.UUID
	Due        *time.Time
}

// CreateRequestTask creates the task of a request, outside any project, and notifies its assignee.
// approver is its author. A request has at most one task.
func (s *Service) CreateRequestTask(ctx context.Context, tx *postgres.Tx, approver organisation.Caller, input RequestTask) error {
	assignee, err := tx.GetMember(ctx, approver.OrgID, optional.Get(input.AssigneeID, approver.MemberID))
	if err != nil {
		return err
	}
	params := db.CreateTaskParams{
		OrgID: approver.OrgID, ID: uuid.New(), RequestID: &input.RequestID, Title: input.Title, Description: input.Description,
		AssigneeID: &assignee.ID, Due: input.Due, State: api.TaskStateTodo, CreatedBy: approver.MemberID, CreatedAt: s.now(),
	}
	if !assignee.Active {
		params.AssigneeID = &approver.MemberID
	}
	_, err = s.storeTask(ctx, tx, approver, params)
	return postgres.ReplaceNoRows(err, nil)
}

// LoadRequestTask returns the progress of a request's task, or nil when it has none.
// It does not check that caller may open the request.
func LoadRequestTask(ctx context.Context, queries *db.Queries, caller organisation.Caller, requestID uuid.UUID) (*api.TaskSummary, error) {
	task, err := queries.GetTaskOfRequest(ctx, caller.OrgID, requestID)
	if err != nil {
		return nil, postgres.ReplaceNoRows(err, nil)
	}
	summary := &api.TaskSummary{State: task.State, AssigneeName: task.AssigneeName}
	visibleTasks, err := filterVisibleTasks(ctx, queries, caller, []db.TaskDetail{task})
	if len(visibleTasks) > 0 {
		summary.ID = &task.ID
	}
	return summary, err
}
