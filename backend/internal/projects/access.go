package projects

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/idlist"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
)

// CanSeeProject reports whether caller is a member of the project, in the manager chain of one, or an admin.
func CanSeeProject(ctx context.Context, queries *db.Queries, caller organisation.Caller, projectID uuid.UUID) (bool, error) {
	visibleIDs, err := FilterVisibleProjects(ctx, queries, caller, []uuid.UUID{projectID})
	return len(visibleIDs) > 0, err
}

// FilterVisibleProjects returns those of projectIDs that caller may open. It runs no query when projectIDs is empty.
func FilterVisibleProjects(ctx context.Context, queries *db.Queries, caller organisation.Caller, projectIDs []uuid.UUID) ([]uuid.UUID, error) {
	if len(projectIDs) == 0 {
		return nil, nil
	}
	rows, err := queries.ListVisibleProjects(ctx, caller.OrgID, projectIDs, caller.ScopeID())
	return page.Map(rows, func(row db.ListVisibleProjectsRow) uuid.UUID { return row.ID }), err
}

// RequireProject returns a 404 for an unknown project, and a 403 for one that caller may not open.
func RequireProject(ctx context.Context, queries *db.Queries, caller organisation.Caller, projectID uuid.UUID) error {
	_, err := loadVisibleProject(ctx, queries, caller, projectID)
	return err
}

// LookUpProjects is the workflow.Lookup of project fields. It offers the active projects that submitter may open.
func LookUpProjects(ctx context.Context, queries *db.Queries, submitter organisation.Caller, ids []uuid.UUID) (map[uuid.UUID]string, error) {
	rows, err := queries.ListVisibleProjects(ctx, submitter.OrgID, ids, submitter.ScopeID())
	names := make(map[uuid.UUID]string, len(rows))
	for _, row := range rows {
		if row.State == api.ProjectStateActive {
			names[row.ID] = row.Name
		}
	}
	return names, err
}

func loadVisibleProject(ctx context.Context, queries *db.Queries, caller organisation.Caller, projectID uuid.UUID) (db.ProjectDetail, error) {
	project, err := queries.GetProject(ctx, caller.OrgID, projectID)
	if err != nil || canEditProject(caller, project.OwnerScopeIds) {
		return project, err
	}
	isVisible, err := CanSeeProject(ctx, queries, caller, projectID)
	if err == nil && !isVisible {
		err = apperror.ErrForbidden
	}
	return project, err
}

func canEditProject(caller organisation.Caller, ownerScopeIDs []uuid.UUID) bool {
	return slices.Contains(ownerScopeIDs, caller.ScopeID())
}

// loadVisibleTask returns a 404 for an unknown task, and a 403 for one that caller may not open.
func loadVisibleTask(ctx context.Context, queries *db.Queries, caller organisation.Caller, taskID uuid.UUID) (db.TaskDetail, error) {
	task, err := queries.GetTask(ctx, caller.OrgID, taskID)
	if err != nil {
		return task, err
	}
	visibleTasks, err := filterVisibleTasks(ctx, queries, caller, []db.TaskDetail{task})
	if err == nil && len(visibleTasks) == 0 {
		err = apperror.ErrForbidden
	}
	return task, err
}

// filterVisibleTasks keeps the tasks that caller wrote or is assigned, those of the projects that they may open, and all for an admin.
func filterVisibleTasks(ctx context.Context, queries *db.Queries, caller organisation.Caller, tasks []db.TaskDetail) ([]db.TaskDetail, error) {
	projectIDs, err := FilterVisibleProjects(ctx, queries, caller, idlist.Collect(tasks, func(task db.TaskDetail) *uuid.UUID { return task.ProjectID }))
	return slices.DeleteFunc(tasks, func(task db.TaskDetail) bool {
		return !caller.IsAdmin() && !slices.Contains(listParticipantIDs(task), caller.MemberID) && keepListedID(task.ProjectID, projectIDs) == nil
	}), err
}

// listParticipantIDs returns the task's author and its assignee.
func listParticipantIDs(task db.TaskDetail) []uuid.UUID {
	return []uuid.UUID{task.CreatedBy, optional.Get(task.AssigneeID, task.CreatedBy)}
}

func canDeleteTask(caller organisation.Caller, task db.TaskDetail) bool {
	return task.CreatedBy == caller.MemberID || canEditProject(caller, task.OwnerScopeIds)
}

// keepListedID returns id when it is among allowedIDs, and nil otherwise.
func keepListedID(id *uuid.UUID, allowedIDs []uuid.UUID) *uuid.UUID {
	if id == nil || !slices.Contains(allowedIDs, *id) {
		return nil
	}
	return id
}

// filterOpenableRecords returns those ids of another domain that caller may open, as its chat cards decide.
func (s *Service) filterOpenableRecords(ctx context.Context, queries *db.Queries, caller organisation.Caller, cardType api.CardType, ids []uuid.UUID) ([]uuid.UUID, error) {
	cards, err := s.chat.LoadCards(ctx, queries, caller, cardType, ids)
	return slices.Collect(maps.Keys(cards)), err
}
