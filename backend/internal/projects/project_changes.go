package projects

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/idlist"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

// NewProject describes a project to create. The caller becomes its owner.
type NewProject struct {
	ID          uuid.UUID
	Name        string
	Description string
	// MemberIDs must be active members. The caller need not be among them.
	MemberIDs []uuid.UUID
	// OpportunityID is the opportunity that the project comes from. It may be nil.
	OpportunityID *uuid.UUID
}

// CreateProject is open to every member.
func (s *Service) CreateProject(ctx context.Context, request api.CreateProjectRequestObject) (api.CreateProjectResponseObject, error) {
	caller, body := organisation.GetCaller(ctx), request.Body
	input := NewProject{
		ID: optional.GetID(body.ID), Name: body.Name, Description: optional.Get(body.Description, ""), MemberIDs: optional.Get(body.MemberIds, nil),
	}
	project, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Project, error) {
		if _, err := s.storeProject(ctx, tx, caller, input); err != nil {
			return api.Project{}, err
		}
		return s.LoadProject(ctx, tx.Queries, caller, input.ID)
	})
	return api.CreateProject201JSONResponse(project), err
}

// CreateProjectWithThread creates a project and a group thread of its members.
// A repeated input.ID returns the stored project to its creator, and a 409 to anyone else.
func (s *Service) CreateProjectWithThread(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, input NewProject) (api.Project, error) {
	isNew, err := s.storeProject(ctx, tx, caller, input)
	if err != nil {
		return api.Project{}, err
	}
	if isNew {
		threadID, err := s.chat.CreateGroup(ctx, tx, caller, strings.TrimSpace(input.Name), input.MemberIDs)
		if err != nil {
			return api.Project{}, err
		}
		if err := tx.SetProjectThread(ctx, caller.OrgID, input.ID, &threadID); err != nil {
			return api.Project{}, err
		}
	}
	return s.LoadProject(ctx, tx.Queries, caller, input.ID)
}

// storeProject reports false when caller has already created the project.
func (s *Service) storeProject(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, input NewProject) (bool, error) {
	rowCount, err := tx.CreateProject(ctx, db.CreateProjectParams{
		OrgID: caller.OrgID, ID: input.ID, CreatedBy: caller.MemberID, OpportunityID: input.OpportunityID,
		Name: strings.TrimSpace(input.Name), Description: strings.TrimSpace(input.Description),
	})
	if err != nil {
		return false, err
	}
	if rowCount == 0 {
		stored, err := loadVisibleProject(ctx, tx.Queries, caller, input.ID)
		if stored.ID == input.ID && stored.CreatedBy != caller.MemberID {
			err = apperror.ErrIDConflict
		}
		return false, err
	}
	if err := organisation.RequireActiveMembers(ctx, tx.Queries, caller.OrgID, "member_ids", input.MemberIDs...); err != nil {
		return false, err
	}
	if _, err := tx.AddProjectMembers(ctx, caller.OrgID, input.ID, append(slices.Clone(input.MemberIDs), caller.MemberID)); err != nil {
		return false, err
	}
	return true, s.publishChange(ctx, tx, caller.OrgID, input.ID, &input.ID)
}

// UpdateProject is for its owner, the owner's manager chain and admins.
func (s *Service) UpdateProject(ctx context.Context, request api.UpdateProjectRequestObject) (api.UpdateProjectResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	project, err := runAssignment(ctx, s.database, func(tx *postgres.Tx) (api.Project, error) {
		stored, err := lockVisibleProject(ctx, tx, caller, request.ID)
		if err != nil {
			return api.Project{}, err
		}
		if !canEditProject(caller, stored.OwnerScopeIds) {
			return api.Project{}, apperror.ErrForbidden
		}
		if err := s.patchProject(ctx, tx, caller, stored, *request.Body); err != nil {
			return api.Project{}, err
		}
		return s.LoadProject(ctx, tx.Queries, caller, stored.ID)
	})
	return api.UpdateProject200JSONResponse(project), err
}

func (s *Service) patchProject(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, stored db.ProjectDetail, patch api.ProjectPatch) error {
	ownerID := optional.Get(patch.OwnerID, stored.OwnerID)
	if ownerID != stored.OwnerID {
		if err := organisation.RequireActiveMembers(ctx, tx.Queries, caller.OrgID, "owner_id", ownerID); err != nil {
			return err
		}
	}
	previousViewerIDs, err := tx.ListProjectViewerIDs(ctx, caller.OrgID, stored.ID)
	if err != nil {
		return err
	}
	members, err := tx.ListProjectMembers(ctx, caller.OrgID, stored.ID)
	if err != nil {
		return err
	}
	previousIDs := page.Map(members, func(member db.ListProjectMembersRow) uuid.UUID { return member.ID })
	memberIDs := append(slices.Clone(optional.Get(patch.MemberIds, previousIDs)), ownerID)
	if err := s.changeMembers(ctx, tx, caller, stored, idlist.Subtract(memberIDs, previousIDs...), idlist.Subtract(previousIDs, memberIDs...)); err != nil {
		return err
	}
	err = tx.UpdateProject(ctx, db.UpdateProjectParams{
		OrgID: caller.OrgID, ID: stored.ID, OwnerID: ownerID, State: optional.Get(patch.State, stored.State),
		Name: strings.TrimSpace(optional.Get(patch.Name, stored.Name)), Description: strings.TrimSpace(optional.Get(patch.Description, stored.Description)),
	})
	if err != nil {
		return err
	}
	return s.publishChange(ctx, tx, caller.OrgID, stored.ID, &stored.ID, previousViewerIDs...)
}

// changeMembers changes the members of a locked project and of its thread. A removed member's open tasks become unassigned.
func (s *Service) changeMembers(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, project db.ProjectDetail, addedIDs, removedIDs []uuid.UUID) error {
	if err := organisation.RequireActiveMembers(ctx, tx.Queries, caller.OrgID, "member_ids", addedIDs...); err != nil {
		return err
	}
	newMemberIDs, err := tx.AddProjectMembers(ctx, caller.OrgID, project.ID, addedIDs)
	if err != nil {
		return err
	}
	if len(removedIDs) > 0 {
		if err := tx.RemoveProjectMembers(ctx, caller.OrgID, project.ID, removedIDs); err != nil {
			return err
		}
	}
	if project.ThreadID == nil {
		return nil
	}
	return s.chat.SyncGroupMembers(ctx, tx, caller, *project.ThreadID, newMemberIDs, removedIDs)
}

// lockVisibleProject serialises changes to a project and its tasks. A project is locked before its tasks and its thread.
func lockVisibleProject(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, projectID uuid.UUID) (db.ProjectDetail, error) {
	if err := tx.LockProject(ctx, caller.OrgID, projectID); err != nil {
		return db.ProjectDetail{}, err
	}
	return loadVisibleProject(ctx, tx.Queries, caller, projectID)
}
