package projects

import (
	"context"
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

// ListProjects is open to every member, and lists the projects that they may open.
func (s *Service) ListProjects(ctx context.Context, request api.ListProjectsRequestObject) (api.ListProjectsResponseObject, error) {
	caller, params := organisation.GetCaller(ctx), request.Params
	after, err := page.Parse(params.Cursor, params.Limit, "")
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListProjects(ctx, db.ListProjectsParams{
		OrgID: caller.OrgID, ScopeID: caller.ScopeID(), State: string(optional.Get(params.State, api.ProjectStateActive)),
		Search: optional.Trim(params.Q), AfterName: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.ProjectDetail) (string, uuid.UUID) { return row.Name, row.ID })
	items, err := s.buildProjects(ctx, s.database.Queries, caller, rows)
	return api.ListProjects200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetProject is for its members, their manager chains and admins.
func (s *Service) GetProject(ctx context.Context, request api.GetProjectRequestObject) (api.GetProjectResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	if err := RequireProject(ctx, s.database.Queries, caller, request.ID); err != nil {
		return nil, err
	}
	project, err := s.LoadProject(ctx, s.database.Queries, caller, request.ID)
	return api.GetProject200JSONResponse(project), err
}

// LoadProject returns a project with its active members. It does not check that caller may open it.
func (s *Service) LoadProject(ctx context.Context, queries *db.Queries, caller organisation.Caller, projectID uuid.UUID) (api.Project, error) {
	row, err := queries.GetProject(ctx, caller.OrgID, projectID)
	if err != nil {
		return api.Project{}, err
	}
	items, err := s.buildProjects(ctx, queries, caller, []db.ProjectDetail{row})
	if err != nil {
		return api.Project{}, err
	}
	members, err := queries.ListProjectMembers(ctx, caller.OrgID, projectID)
	members = slices.DeleteFunc(members, func(member db.ListProjectMembersRow) bool { return !member.Active })
	items[0].Members = new(page.Map(members, func(member db.ListProjectMembersRow) api.MemberRef {
		return api.MemberRef{ID: member.ID, Name: member.Name}
	}))
	return items[0], err
}

// buildProjects converts rows, and adds their task counts and the links that caller may open.
func (s *Service) buildProjects(ctx context.Context, queries *db.Queries, caller organisation.Caller, rows []db.ProjectDetail) ([]api.Project, error) {
	threadIDs, err := chat.FilterJoinedThreads(ctx, queries, caller, idlist.Collect(rows, func(row db.ProjectDetail) *uuid.UUID { return row.ThreadID }))
	if err != nil {
		return nil, err
	}
	opportunityIDs, err := s.filterOpenableRecords(ctx, queries, caller, api.CardTypeOpportunity,
		idlist.Collect(rows, func(row db.ProjectDetail) *uuid.UUID { return row.OpportunityID }))
	if err != nil {
		return nil, err
	}
	items := page.Map(rows, func(row db.ProjectDetail) api.Project {
		return api.Project{
			ID: row.ID, Name: row.Name, Description: row.Description, State: row.State,
			OwnerID: row.OwnerID, OwnerName: row.OwnerName, CanEdit: canEditProject(caller, row.OwnerScopeIds),
			ThreadID: keepListedID(row.ThreadID, threadIDs), OpportunityID: keepListedID(row.OpportunityID, opportunityIDs),
		}
	})
	projectIDs := page.Map(rows, func(row db.ProjectDetail) uuid.UUID { return row.ID })
	countRows, err := queries.CountProjectTasks(ctx, calendar.GetDate(s.now(), caller.Location), caller.OrgID, projectIDs)
	for _, counts := range countRows {
		item := &items[slices.Index(projectIDs, counts.ID)]
		item.TodoCount, item.DoingCount, item.DoneCount, item.OverdueCount = counts.TodoCount, counts.DoingCount, counts.DoneCount, counts.OverdueCount
	}
	return items, err
}
