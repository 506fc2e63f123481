package sales

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/expenses"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/projects"
)

var (
	errNotWon        = apperror.NewConflict("not_won", "Mark this opportunity as won first.")
	errProjectExists = apperror.NewConflict("project_exists", "This opportunity already has a project. Ask its owner to add you.")
)

// CreateOpportunityProject is for anyone who sees the opportunity. A repeated call returns the project to those who may open it.
func (s *Service) CreateOpportunityProject(ctx context.Context, request api.CreateOpportunityProjectRequestObject) (api.CreateOpportunityProjectResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	project, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Project, error) {
		opportunity, err := lockVisibleOpportunity(ctx, tx, caller, request.ID)
		switch {
		case err != nil:
			return api.Project{}, err
		case opportunity.ProjectID != nil:
			return s.loadExistingProject(ctx, tx, caller, *opportunity.ProjectID)
		case opportunity.Stage != api.OpportunityStageWon:
			return api.Project{}, errNotWon
		default:
			return s.createProject(ctx, tx, caller, opportunity)
		}
	})
	return api.CreateOpportunityProject201JSONResponse(project), err
}

func (s *Service) loadExistingProject(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, projectID uuid.UUID) (api.Project, error) {
	isVisible, err := projects.CanSeeProject(ctx, tx.Queries, caller, projectID)
	if err != nil {
		return api.Project{}, err
	}
	if !isVisible {
		return api.Project{}, errProjectExists
	}
	return s.projects.LoadProject(ctx, tx.Queries, caller, projectID)
}

// createProject makes the opportunity's owner a member, unless they have been deactivated.
func (s *Service) createProject(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, opportunity db.Opportunity) (api.Project, error) {
	owner, err := tx.GetMember(ctx, caller.OrgID, opportunity.OwnerID)
	if err != nil {
		return api.Project{}, err
	}
	input := projects.NewProject{ID: uuid.New(), Name: opportunity.Title, OpportunityID: &opportunity.ID}
	if owner.Active {
		input.MemberIDs = []uuid.UUID{owner.ID}
	}
	project, err := s.projects.CreateProjectWithThread(ctx, tx, caller, input)
	if err != nil {
		return api.Project{}, err
	}
	err = tx.SetOpportunityProject(ctx, db.SetOpportunityProjectParams{OrgID: caller.OrgID, ID: opportunity.ID, ProjectID: &project.ID, UpdatedAt: s.now()})
	if err != nil {
		return api.Project{}, err
	}
	return project, s.publishChange(ctx, tx, caller.OrgID, opportunity.CustomerID)
}

// ListProjectCosts is for anyone who may open the project.
func (s *Service) ListProjectCosts(ctx context.Context, request api.ListProjectCostsRequestObject) (api.ListProjectCostsResponseObject, error) {
	caller, queries := organisation.GetCaller(ctx), s.database.Queries
	if err := projects.RequireProject(ctx, queries, caller, request.ID); err != nil {
		return nil, err
	}
	target := expenses.Target{Key: expenses.ProjectKey, ID: request.ID}
	costs, err := expenses.ListCosts(ctx, queries, caller, target, request.Params.Cursor, request.Params.Limit)
	return api.ListProjectCosts200JSONResponse(costs), err
}
