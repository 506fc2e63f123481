package projects

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/chat"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/validation"
)

var (
	errArchivedProject = apperror.NewConflict("project_archived", "This project is archived. Restore it to change its tasks.")
	errMissingAssignee = apperror.NewInvalidField("assignee_id", "A task outside a project needs an assignee.")
	errInvalidThread   = apperror.NewInvalidField("thread_id", "You’re no longer in that chat.")
)

func checkNewTask(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, params db.CreateTaskParams) error {
	if params.ProjectID != nil {
		project, err := lockVisibleProject(ctx, tx, caller, *params.ProjectID)
		if err != nil {
			return err
		}
		if project.State == api.ProjectStateArchived {
			return errArchivedProject
		}
	}
	if params.ThreadID != nil {
		isMember, err := chat.IsThreadMember(ctx, tx.Queries, caller, *params.ThreadID)
		if err != nil {
			return err
		}
		if !isMember {
			return errInvalidThread
		}
	}
	return checkAssignee(ctx, tx.Queries, caller.OrgID, params.ProjectID, params.AssigneeID)
}

func checkAssignee(ctx context.Context, queries *db.Queries, orgID uuid.UUID, projectID, assigneeID *uuid.UUID) error {
	if assigneeID != nil {
		return organisation.RequireActiveMembers(ctx, queries, orgID, "assignee_id", *assigneeID)
	}
	if projectID == nil {
		return errMissingAssignee
	}
	return nil
}

// checkReassignment refuses a caller who has left the project, because the new assignee would join it.
func checkReassignment(ctx context.Context, queries *db.Queries, caller organisation.Caller, projectID, assigneeID *uuid.UUID) error {
	if projectID != nil {
		if err := RequireProject(ctx, queries, caller, *projectID); err != nil {
			return err
		}
	}
	return checkAssignee(ctx, queries, caller.OrgID, projectID, assigneeID)
}

// checkDue validates the due date of a patch, whose nullable type cannot carry a validate tag.
func checkDue(due *api.Date) error {
	return validation.ValidateRequest(struct {
		Due *api.Date `json:"due" validate:"omitnil,calendar_date"`
	}{due})
}
