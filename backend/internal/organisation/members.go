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
		Search: optional.Trim(params.Q), AfterName: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
		DepartmentID: params.DepartmentID, ManagerID: params.ManagerID, TopLevelOnly: optional.Get(params.TopLevelOnly, false),
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.MemberProfile) (string, uuid.UUID) { return row.Name, row.ID })
	return api.ListMembers200JSONResponse{Items: page.Map(rows, toMember), NextCursor: nextCursor}, nil
}

// GetMember is open to every member.
func (s *Service) GetMember(ctx context.Context, request api.GetMemberRequestObject) (api.GetMemberResponseObject, error) {
	member, err := LoadMember(ctx, s.database.Queries, GetCaller(ctx).OrgID, request.ID)
	return api.GetMember200JSONResponse(member), err
}

// LoadMember returns a member's profile.
func LoadMember(ctx context.Context, queries *db.Queries, orgID, memberID uuid.UUID) (api.Member, error) {
	row, err := queries.GetMemberProfile(ctx, orgID, memberID)
	return toMember(row), err
}

// UpdateProfile is open to every member, for their own profile.
func (s *Service) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	caller, patch := GetCaller(ctx), request.Body
	member, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Member, error) {
		before, err := tx.LockMemberProfile(ctx, caller.OrgID, caller.MemberID)
		if err != nil {
			return api.Member{}, err
		}
		params := db.UpdateOwnProfileParams{
			OrgID: caller.OrgID, ID: caller.MemberID, Name: applyText(patch.Name, before.Name), Phone: applyText(patch.Phone, before.Phone),
			PhotoFileID: optional.Apply(patch.PhotoFileID, before.PhotoFileID), ShortcutKeys: optional.Get(patch.ShortcutKeys, before.ShortcutKeys),
		}
		if patch.PhotoFileID.IsSpecified() {
			for _, hook := range s.Hooks.OnPhotoChange {
				if err := hook(ctx, tx, caller, params.PhotoFileID); err != nil {
					return api.Member{}, err
				}
			}
		}
		if err := tx.UpdateOwnProfile(ctx, params); err != nil {
			return api.Member{}, err
		}
		return LoadMember(ctx, tx.Queries, caller.OrgID, caller.MemberID)
	})
	return api.UpdateProfile200JSONResponse(member), err
}

func applyText(field *string, stored string) string {
	return strings.TrimSpace(optional.Get(field, stored))
}

func toMember(row db.MemberProfile) api.Member {
	member := api.Member{
		ID: row.ID, OrgID: row.OrgID, UserID: row.UserID, Name: row.Name, Email: row.Email, Role: row.Role, Permissions: row.Permissions,
		ManagerID: row.ManagerID, ManagerName: row.ManagerName, IsField: row.IsField, Active: row.Active,
		Title: row.Title, Phone: row.Phone, EmployeeNumber: row.EmployeeNumber, PhotoFileID: row.PhotoFileID,
		DepartmentID: row.DepartmentID, DepartmentName: row.DepartmentName, ReportCount: row.ReportCount,
	}
	member.HireDate = optional.ToDate(row.HireDate)
	return member
}
