package projects

import (
	"context"
	"math"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/chat"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/idlist"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
)

// maxOpenSortKey separates the tasks.sort_key values of open tasks from the higher ones of done tasks.
const maxOpenSortKey = 0

var openStates = []api.TaskState{api.TaskStateTodo, api.TaskStateDoing}

// ListTasks lists a project's tasks for those who may open it, or else a member's own outside archived projects,
// as far as the caller sees them.
func (s *Service) ListTasks(ctx context.Context, request api.ListTasksRequestObject) (api.ListTasksResponseObject, error) {
	caller, params, queries := organisation.GetCaller(ctx), request.Params, s.database.Queries
	query := buildTaskQuery(caller, optional.Get(params.States, openStates))
	query.ParentID = optional.Get(params.MemberID, caller.MemberID)
	if err := organisation.RequireInScope(ctx, queries, caller, query.ParentID); err != nil {
		return nil, err
	}
	after, err := page.Parse(params.Cursor, params.Limit, query.AfterKey)
	if err != nil {
		return nil, err
	}
	query.Search, query.AfterKey, query.AfterID, query.RowLimit = optional.Trim(params.Q), after.Key, after.ID, after.RowLimit()
	rows, err := queryTasks(ctx, queries, caller, params.ProjectID, query)
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.TaskDetail) (int, uuid.UUID) { return row.SortKey, row.ID })
	if query.ParentID != caller.MemberID {
		if rows, err = filterVisibleTasks(ctx, queries, caller, rows); err != nil {
			return nil, err
		}
	}
	tasks, err := s.buildTasks(ctx, queries, caller, rows)
	return api.ListTasks200JSONResponse{Items: tasks, NextCursor: nextCursor}, err
}

// buildTaskQuery selects caller's tasks. Its key range keeps a list of open tasks from reading the done ones.
func buildTaskQuery(caller organisation.Caller, states []api.TaskState) db.ListAssignedTasksParams {
	query := db.ListAssignedTasksParams{
		OrgID: caller.OrgID, ParentID: caller.MemberID, AfterKey: math.MinInt, MaxKey: maxOpenSortKey,
		States: page.Map(states, func(state api.TaskState) string { return string(state) }),
	}
	if slices.Contains(states, api.TaskStateDone) {
		query.MaxKey = math.MaxInt
	}
	return query
}

func queryTasks(ctx context.Context, queries *db.Queries, caller organisation.Caller, projectID *uuid.UUID, query db.ListAssignedTasksParams) ([]db.TaskDetail, error) {
	if projectID == nil {
		return queries.ListAssignedTasks(ctx, query)
	}
	if err := RequireProject(ctx, queries, caller, *projectID); err != nil {
		return nil, err
	}
	query.ParentID = *projectID
	return queries.ListProjectTasks(ctx, db.ListProjectTasksParams(query))
}

// GetTask is for its author, its assignee, admins and those who may open its project.
func (s *Service) GetTask(ctx context.Context, request api.GetTaskRequestObject) (api.GetTaskResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	row, err := loadVisibleTask(ctx, s.database.Queries, caller, request.ID)
	if err != nil {
		return nil, err
	}
	task, err := s.buildTask(ctx, s.database.Queries, caller, row)
	return api.GetTask200JSONResponse(task), err
}

// ListUrgentTasks returns caller's open tasks by due date, undated last.
func (s *Service) ListUrgentTasks(ctx context.Context, queries *db.Queries, caller organisation.Caller, limit int) ([]api.Task, error) {
	query := buildTaskQuery(caller, openStates)
	query.RowLimit = limit
	rows, err := queries.ListAssignedTasks(ctx, query)
	if err != nil {
		return nil, err
	}
	return s.buildTasks(ctx, queries, caller, rows)
}

// ListDueTasks returns caller's open tasks that are due today or overdue, oldest first.
func (s *Service) ListDueTasks(ctx context.Context, queries *db.Queries, caller organisation.Caller, limit int) ([]api.Task, error) {
	today := calendar.GetDate(s.now(), caller.Location)
	tasks, err := s.ListUrgentTasks(ctx, queries, caller, limit)
	return slices.DeleteFunc(tasks, func(task api.Task) bool { return task.Due == nil || task.Due.After(today) }), err
}

// SearchTasks returns the tasks that caller may open and whose title or description contains term, open ones first.
func (s *Service) SearchTasks(ctx context.Context, queries *db.Queries, caller organisation.Caller, term string, limit int) ([]api.Task, error) {
	taskIDs, err := searchTaskIDs(ctx, queries, caller, term, limit)
	if err != nil || len(taskIDs) == 0 {
		return []api.Task{}, err
	}
	rows, err := queries.ListTasksByID(ctx, caller.OrgID, taskIDs)
	if err != nil {
		return nil, err
	}
	return s.buildTasks(ctx, queries, caller, rows)
}

func searchTaskIDs(ctx context.Context, queries *db.Queries, caller organisation.Caller, term string, limit int) ([]uuid.UUID, error) {
	if caller.IsAdmin() {
		return queries.SearchAllTaskIDs(ctx, caller.OrgID, term, limit)
	}
	return queries.SearchVisibleTaskIDs(ctx, db.SearchVisibleTaskIDsParams{OrgID: caller.OrgID, MemberID: caller.MemberID, Search: term, RowLimit: limit})
}

// LoadTaskCards is the chat.CardLoader of tasks.
func LoadTaskCards(ctx context.Context, queries *db.Queries, caller organisation.Caller, taskIDs []uuid.UUID) (map[uuid.UUID]api.Card, error) {
	rows, err := queries.ListTasksByID(ctx, caller.OrgID, taskIDs)
	if err != nil {
		return nil, err
	}
	rows, err = filterVisibleTasks(ctx, queries, caller, rows)
	cards := make(map[uuid.UUID]api.Card, len(rows))
	for _, row := range rows {
		subtitle := optional.Get(row.AssigneeName, "Unassigned")
		if row.ProjectName != nil {
			subtitle = *row.ProjectName + " · " + subtitle
		}
		cards[row.ID] = api.Card{Title: &row.Title, Subtitle: &subtitle, TaskState: &row.State}
	}
	return cards, err
}

func (s *Service) buildTask(ctx context.Context, queries *db.Queries, caller organisation.Caller, row db.TaskDetail) (api.Task, error) {
	tasks, err := s.buildTasks(ctx, queries, caller, []db.TaskDetail{row})
	if err != nil {
		return api.Task{}, err
	}
	return tasks[0], nil
}

// buildTasks converts rows, and keeps the origins that caller may open. It runs no query for tasks without an origin.
func (s *Service) buildTasks(ctx context.Context, queries *db.Queries, caller organisation.Caller, rows []db.TaskDetail) ([]api.Task, error) {
	threadIDs, err := chat.FilterJoinedThreads(ctx, queries, caller, idlist.Collect(rows, func(row db.TaskDetail) *uuid.UUID { return row.ThreadID }))
	if err != nil {
		return nil, err
	}
	requestIDs, err := s.filterOpenableRecords(ctx, queries, caller, api.CardTypeRequest,
		idlist.Collect(rows, func(row db.TaskDetail) *uuid.UUID { return row.RequestID }))
	return page.Map(rows, func(row db.TaskDetail) api.Task {
		task := api.Task{
			ID: row.ID, ProjectID: row.ProjectID, ProjectName: row.ProjectName, Title: row.Title, Description: row.Description,
			AssigneeID: row.AssigneeID, AssigneeName: row.AssigneeName, State: row.State,
			CommentCount: row.CommentCount, CanDelete: canDeleteTask(caller, row) && !row.IsArchived, IsArchived: row.IsArchived,
			ThreadID: keepListedID(row.ThreadID, threadIDs), RequestID: keepListedID(row.RequestID, requestIDs),
		}
		task.Due = optional.ToDate(row.Due)
		return task
	}), err
}
