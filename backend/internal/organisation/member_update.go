package organisation

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

// ErrLastAdmin refuses a change that would leave no active admin who can sign in.
var ErrLastAdmin = apperror.NewInvalid("last_admin", "Make someone else an admin first. An organisation needs at least one.")

var (
	errActiveElsewhere = apperror.NewInvalidField("active", "This person has since joined another organisation.")
	errAccountDeleted  = apperror.NewConflict("account_deleted", "This person deleted their account. Invite them again instead.")
	errInvalidHireDate = apperror.NewInvalidField("hire_date", "Choose a date between 1900 and 2200.")
)

// MemberChange is a member's row before and after an update.
type MemberChange struct {
	Before, After db.Member
	// ActorID is the member who made the change.
	ActorID uuid.UUID
	// SuccessorID takes over what a deactivated member holds. In a deactivation it is an active member other than
	// that one: the chosen successor, or else their manager, the actor or an admin. Otherwise it is the zero UUID.
	SuccessorID uuid.UUID
	// IsOffboarding is true when an admin chose SuccessorID, who then also takes the reports and the current approvals.
	IsOffboarding bool
}

// IsDeactivation reports whether the update deactivated the member.
func (c MemberChange) IsDeactivation() bool {
	return c.Before.Active && !c.After.Active
}

// UpdateMember is for admins. hr may change the profile fields and the field flag.
func (s *Service) UpdateMember(ctx context.Context, request api.UpdateMemberRequestObject) (api.UpdateMemberResponseObject, error) {
	caller, err := RequirePermission(ctx, api.PermissionHr)
	if err != nil {
		return nil, err
	}
	patch := *request.Body
	changesAccess := patch.Role != nil || patch.Permissions != nil || patch.Active != nil || patch.ManagerID.IsSpecified()
	if changesAccess && !caller.IsAdmin() {
		return nil, apperror.ErrForbidden
	}
	member, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Member, error) {
		if err := s.PatchMember(ctx, tx, caller, request.ID, patch); err != nil {
			return api.Member{}, err
		}
		return LoadMember(ctx, tx.Queries, caller.OrgID, request.ID)
	})
	return api.UpdateMember200JSONResponse(member), err
}

// PatchMember applies patch and runs the hooks. It does not check the caller's access.
func (s *Service) PatchMember(ctx context.Context, tx *postgres.Tx, caller Caller, memberID uuid.UUID, patch api.MemberPatch) error {
	before, err := lockMember(ctx, tx, caller.OrgID, memberID)
	if err != nil {
		return err
	}
	change, err := s.applyPatch(ctx, tx, caller, before, patch)
	if err != nil {
		return err
	}
	return s.RunUpdateHooks(ctx, tx, change)
}

// RunUpdateHooks tells the other domains of a change that is already stored in tx.
func (s *Service) RunUpdateHooks(ctx context.Context, tx *postgres.Tx, change MemberChange) error {
	for _, hook := range s.Hooks.OnMemberUpdate {
		if err := hook(ctx, tx, change); err != nil {
			return err
		}
	}
	return nil
}

// lockMember also locks the organisation, which stops concurrent updates from forming a cycle or removing every admin between them.
func lockMember(ctx context.Context, tx *postgres.Tx, orgID, memberID uuid.UUID) (db.Member, error) {
	if _, err := tx.LockOrganisation(ctx, orgID); err != nil {
		return db.Member{}, err
	}
	return tx.LockMemberProfile(ctx, orgID, memberID)
}

func (s *Service) applyPatch(ctx context.Context, tx *postgres.Tx, caller Caller, before db.Member, patch api.MemberPatch) (MemberChange, error) {
	if patch.ManagerID.IsSpecified() {
		if err := moveMember(ctx, tx, before, optional.Apply(patch.ManagerID, before.ManagerID)); err != nil {
			return MemberChange{}, err
		}
	}
	after, err := storePatch(ctx, tx, before, patch)
	if err != nil {
		return MemberChange{}, err
	}
	if !before.Active && after.Active {
		if err := RequireSeats(ctx, tx, before.OrgID, s.now()); err != nil {
			return MemberChange{}, err
		}
	}
	if CanHaveReports(before) && !CanHaveReports(after) {
		err := tx.HandOverReports(ctx, db.HandOverReportsParams{
			OrgID: after.OrgID, MemberID: after.ID, NewManagerID: after.ManagerID, ParentScopeIDs: after.ScopeIDs[:len(after.ScopeIDs)-1],
		})
		if err != nil {
			return MemberChange{}, err
		}
	}
	adminID, err := tx.GetSeniorAdminID(ctx, before.OrgID)
	if err != nil {
		return MemberChange{}, postgres.ReplaceNoRows(err, ErrLastAdmin)
	}
	change := MemberChange{Before: before, After: after, ActorID: caller.MemberID}
	if change.IsDeactivation() {
		if caller.MemberID != after.ID {
			adminID = caller.MemberID
		}
		change.SuccessorID = optional.Get(after.ManagerID, adminID)
	}
	return change, nil
}

func storePatch(ctx context.Context, tx *postgres.Tx, before db.Member, patch api.MemberPatch) (db.Member, error) {
	if before.UserID == nil && before.InvitedEmail == nil {
		return db.Member{}, errAccountDeleted
	}
	params := db.UpdateMemberParams{
		OrgID: before.OrgID, ID: before.ID, Role: optional.Get(patch.Role, before.Role), Permissions: optional.Get(patch.Permissions, before.Permissions),
		IsField: optional.Get(patch.IsField, before.IsField), Active: optional.Get(patch.Active, before.Active),
		Name: applyText(patch.Name, before.Name), Title: applyText(patch.Title, before.Title), Phone: applyText(patch.Phone, before.Phone),
		EmployeeNumber: applyText(patch.EmployeeNumber, before.EmployeeNumber),
		DepartmentID:   optional.Apply(patch.DepartmentID, before.DepartmentID), HireDate: before.HireDate,
	}
	if patch.HireDate.IsNull() {
		params.HireDate = nil
	} else if date, err := patch.HireDate.Get(); err == nil {
		if !calendar.IsSupportedDate(date.Time) {
			return db.Member{}, errInvalidHireDate
		}
		params.HireDate = &date.Time
	}
	if departmentID, err := patch.DepartmentID.Get(); err == nil {
		if _, err := tx.GetCurrentDepartment(ctx, before.OrgID, departmentID); err != nil {
			return db.Member{}, postgres.ReplaceNoRows(err, errUnknownDepartment)
		}
	}
	after, err := tx.UpdateMember(ctx, params)
	if postgres.IsViolation(err, "members_active_user_key") {
		err = errActiveElsewhere
	}
	return after, err
}
