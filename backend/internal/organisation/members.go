package organisation

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

// NewMember describes a member to add.
type NewMember struct {
	OrgID     uuid.UUID
	UserID    uuid.UUID
	Name      string
	Role      api.Role
	IsField   bool
	ManagerID *uuid.UUID
}

// AddMember stores an active member. When ManagerID can no longer have reports, the member has no manager.
func (s *Service) AddMember(ctx context.Context, tx *postgres.Tx, input NewMember) (db.Member, error) {
	if _, err := tx.LockOrganisation(ctx, input.OrgID); err != nil {
		return db.Member{}, err
	}
	params := db.CreateMemberParams{
		OrgID: input.OrgID, ID: uuid.New(), UserID: input.UserID, Name: strings.TrimSpace(input.Name),
		Role: input.Role, IsField: input.IsField, CreatedAt: s.now(),
	}
	params.ScopeIDs = []uuid.UUID{input.OrgID, params.ID}
	if input.ManagerID != nil {
		manager, err := tx.GetMember(ctx, input.OrgID, *input.ManagerID)
		if err != nil {
			return db.Member{}, err
		}
		if canHaveReports(manager) {
			params.ManagerID, params.ScopeIDs = &manager.ID, append(manager.ScopeIDs, params.ID)
		}
	}
	member, err := tx.CreateMember(ctx, params)
	if err != nil {
		return db.Member{}, err
	}
	for _, hook := range s.Hooks.OnMemberAdd {
		if err := hook(ctx, tx, member); err != nil {
			return db.Member{}, err
		}
	}
	return member, nil
}

// ListMembers is open to every member; deactivated members are listed for hr and admins only.
func (s *Service) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	caller, params := GetCaller(ctx), request.Params
	isActive := optional.Get(params.Active, true)
	if !isActive && !caller.HasPermission(api.PermissionHr) {
		return nil, apperror.ErrForbidden
	}
	after, err := page.Parse(params.Cursor, params.Limit, "")
	if err != nil {
		return nil, err
	}
	scopeID := caller.OrgID
	if optional.Get(params.TeamOnly, false) {
		scopeID = caller.ScopeIDWith(api.PermissionHr)
	}
	rows, err := s.database.ListMembers(ctx, db.ListMembersParams{
		OrgID: caller.OrgID, ScopeID: scopeID, Active: isActive, ManagersOnly: optional.Get(params.ManagersOnly, false),
		Search: strings.TrimSpace(optional.Get(params.Q, "")), AfterName: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.MemberProfile) (string, uuid.UUID) { return row.Name, row.ID })
	return api.ListMembers200JSONResponse{Items: page.Map(rows, toMember), NextCursor: nextCursor}, nil
}

// GetMember is open to every member.
func (s *Service) GetMember(ctx context.Context, request api.GetMemberRequestObject) (api.GetMemberResponseObject, error) {
	row, err := s.database.GetMemberProfile(ctx, GetCaller(ctx).OrgID, request.ID)
	return api.GetMember200JSONResponse(toMember(row)), err
}

// UpdateProfile is open to every member, for their own profile.
func (s *Service) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	caller := GetCaller(ctx)
	name := strings.TrimSpace(optional.Get(request.Body.Name, caller.Name))
	if err := s.database.RenameMember(ctx, caller.OrgID, caller.MemberID, name); err != nil {
		return nil, err
	}
	row, err := s.database.GetMemberProfile(ctx, caller.OrgID, caller.MemberID)
	return api.UpdateProfile200JSONResponse(toMember(row)), err
}

func toMember(row db.MemberProfile) api.Member {
	return api.Member{
		ID: row.ID, OrgID: row.OrgID, UserID: &row.UserID, Name: row.Name, Email: row.Email, Role: row.Role, Permissions: row.Permissions,
		ManagerID: row.ManagerID, ManagerName: row.ManagerName, IsField: row.IsField, Active: row.Active,
	}
}
