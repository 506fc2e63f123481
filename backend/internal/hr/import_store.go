package hr

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/leave"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

// memberRecord is an element of the records parameter of SaveImportedMembers.
type memberRecord struct {
	ID               uuid.UUID   `json:"id"`
	Name             string      `json:"name"`
	Role             api.Role    `json:"role"`
	ManagerID        *uuid.UUID  `json:"manager_id"`
	ScopeIDs         []uuid.UUID `json:"scope_ids"`
	IsField          bool        `json:"is_field"`
	InvitedEmail     *string     `json:"invited_email"`
	Title            string      `json:"title"`
	Phone            string      `json:"phone"`
	EmployeeNumber   string      `json:"employee_number"`
	DepartmentID     *uuid.UUID  `json:"department_id"`
	HireDate         *time.Time  `json:"hire_date"`
	OpeningLeaveDays *float64    `json:"opening_leave_days"`
}

// lockRoster also locks the members, since the import writes back the profile fields that they edit themselves.
func lockRoster(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID) (*roster, error) {
	if _, err := tx.LockOrganisation(ctx, orgID); err != nil {
		return nil, err
	}
	if err := tx.LockRoster(ctx, orgID); err != nil {
		return nil, err
	}
	return loadRoster(ctx, tx.Queries, orgID)
}

// storeImport writes a planned roster. When it adds to problems, tx must roll back.
func (s *Service) storeImport(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, members *roster, problems *problemList) error {
	var changed []*rosterEntry
	var newMemberIDs []uuid.UUID
	for _, entry := range members.entries {
		if entry.isNew {
			newMemberIDs = append(newMemberIDs, entry.after.ID)
		}
		if len(entry.changedColumns) > 0 || !slices.Equal(entry.before.ScopeIDs, entry.after.ScopeIDs) {
			changed = append(changed, entry)
		}
	}
	if len(changed) == 0 {
		return nil
	}
	if err := s.saveMembers(ctx, tx, caller, members, changed); err != nil {
		return err
	}
	if len(newMemberIDs) > 0 {
		err := organisation.RequireSeats(ctx, tx, caller.OrgID, s.now())
		if refusal, ok := errors.AsType[*apperror.Error](err); ok {
			problems.add(0, "", "%s", refusal.Message)
			return nil
		}
		if err != nil {
			return err
		}
	}
	if err := s.saveOpeningBalances(ctx, tx, caller, members, problems); err != nil || len(*problems) > 0 {
		return err
	}
	if _, err := s.auth.InviteImportedMembers(ctx, tx, caller.OrgID, caller.MemberID, newMemberIDs...); err != nil {
		return err
	}
	if err := s.runUpdateHooks(ctx, tx, caller, changed); err != nil {
		return err
	}
	return audit.Record(ctx, tx.Queries, audit.NewEntry(caller, s.now(), api.AuditCategoryAccess, describeImport(changed)))
}

func (s *Service) saveMembers(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, members *roster, changed []*rosterEntry) error {
	err := tx.CreateImportedDepartments(ctx, db.CreateImportedDepartmentsParams{
		OrgID: caller.OrgID, CreatedBy: caller.MemberID, Ids: members.newDepartmentIDs,
		Names: page.Map(members.newDepartmentIDs, func(id uuid.UUID) string { return members.departmentNamesByID[id] }),
	})
	if err != nil {
		return err
	}
	records, err := json.Marshal(page.Map(changed, func(entry *rosterEntry) memberRecord {
		member := entry.after
		return memberRecord{
			ID: member.ID, Name: member.Name, Role: member.Role, ManagerID: member.ManagerID, ScopeIDs: member.ScopeIDs, IsField: member.IsField,
			InvitedEmail: member.InvitedEmail, Title: member.Title, Phone: member.Phone, EmployeeNumber: member.EmployeeNumber,
			DepartmentID: member.DepartmentID, HireDate: member.HireDate, OpeningLeaveDays: member.OpeningLeaveDays,
		}
	}))
	if err != nil {
		return fmt.Errorf("encode imported members: %w", err)
	}
	return tx.SaveImportedMembers(ctx, caller.OrgID, s.now(), records)
}

func (s *Service) saveOpeningBalances(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, members *roster, problems *problemList) error {
	balances := map[uuid.UUID]leave.OpeningBalance{}
	for _, entry := range members.entries {
		if entry.hasChanged(columnOpeningBalance) {
			balances[entry.after.ID] = leave.OpeningBalance{Days: *entry.after.OpeningLeaveDays, PreviousDays: entry.before.OpeningLeaveDays}
		}
	}
	if len(balances) == 0 {
		return nil
	}
	refusals, err := leave.ApplyOpeningBalances(ctx, tx, caller, s.now(), balances)
	if err != nil {
		return err
	}
	for memberID, message := range refusals {
		problems.add(members.entriesByID[memberID].row.number, columnOpeningBalance, "%s", message)
	}
	return audit.Record(ctx, tx.Queries, audit.NewEntry(caller, s.now(), api.AuditCategoryBalances, "Imported "+describeCount(len(balances), "opening leave balance")))
}

// runUpdateHooks covers the existing members whose access changed. A new member holds nothing yet.
func (s *Service) runUpdateHooks(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, changed []*rosterEntry) error {
	for _, entry := range changed {
		if entry.isNew || !slices.ContainsFunc([]column{columnRole, columnManager, columnIsField}, entry.hasChanged) {
			continue
		}
		change := organisation.MemberChange{Before: entry.before, After: entry.after, ActorID: caller.MemberID}
		if err := s.organisations.RunUpdateHooks(ctx, tx, change); err != nil {
			return err
		}
	}
	return nil
}

func describeImport(changed []*rosterEntry) string {
	addedCountsByRole, updatedCount := map[api.Role]int{}, 0
	for _, entry := range changed {
		if entry.isNew {
			addedCountsByRole[entry.after.Role]++
		} else if len(entry.changedColumns) > 0 {
			updatedCount++
		}
	}
	var changes []string
	for _, role := range []api.Role{api.RoleEmployee, api.RoleManager, api.RoleAdmin} {
		if count := addedCountsByRole[role]; count > 0 {
			changes = append(changes, "added "+describeCount(count, string(role)))
		}
	}
	if updatedCount > 0 {
		changes = append(changes, "updated "+describeCount(updatedCount, "member"))
	}
	if len(changes) == 0 {
		return "Imported members"
	}
	return "Imported members: " + strings.Join(changes, ", ")
}

func describeCount(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}
