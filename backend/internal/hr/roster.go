package hr

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/spreadsheet"
)

// rosterEntry is a member as stored, and as the import would leave them.
type rosterEntry struct {
	before, after db.Member
	email         string
	isNew         bool
	// row is nil for a member who is not in the file.
	row            *importRow
	changedColumns []string
}

// roster is every member and department of an organisation.
type roster struct {
	orgID          uuid.UUID
	entries        []*rosterEntry
	entriesByID    map[uuid.UUID]*rosterEntry
	entriesByEmail map[string]*rosterEntry

	departmentNamesByID map[uuid.UUID]string
	departmentIDsByKey  map[string]uuid.UUID
	newDepartmentIDs    []uuid.UUID
}

func newRoster(orgID uuid.UUID) *roster {
	return &roster{
		orgID: orgID, entriesByID: map[uuid.UUID]*rosterEntry{}, entriesByEmail: map[string]*rosterEntry{},
		departmentNamesByID: map[uuid.UUID]string{}, departmentIDsByKey: map[string]uuid.UUID{},
	}
}

func loadRoster(ctx context.Context, queries *db.Queries, orgID uuid.UUID) (*roster, error) {
	members, err := queries.ListRoster(ctx, orgID)
	if err != nil {
		return nil, err
	}
	departments, err := queries.ListRosterDepartments(ctx, orgID)
	if err != nil {
		return nil, err
	}
	result := newRoster(orgID)
	for _, row := range members {
		result.addEntry(&rosterEntry{before: row.Member, after: row.Member, email: row.Email})
	}
	for _, department := range departments {
		result.addDepartment(department.ID, department.Name)
	}
	return result, nil
}

func (r *roster) addEntry(entry *rosterEntry) {
	r.entries = append(r.entries, entry)
	r.entriesByID[entry.after.ID], r.entriesByEmail[entry.email] = entry, entry
}

func (r *roster) addDepartment(id uuid.UUID, name string) {
	r.departmentNamesByID[id], r.departmentIDsByKey[toNameKey(name)] = name, id
}

// resolveDepartment returns the id of the department with name, and adds one that is missing.
func (r *roster) resolveDepartment(name string) uuid.UUID {
	id, ok := r.departmentIDsByKey[toNameKey(name)]
	if !ok {
		id = uuid.New()
		r.addDepartment(id, name)
		r.newDepartmentIDs = append(r.newDepartmentIDs, id)
	}
	return id
}

func (r *roster) getDepartmentName(member db.Member) string {
	if member.DepartmentID == nil {
		return ""
	}
	return r.departmentNamesByID[*member.DepartmentID]
}

// getManager returns nil for a member without a manager.
func (r *roster) getManager(entry *rosterEntry) *rosterEntry {
	if entry.after.ManagerID == nil {
		return nil
	}
	return r.entriesByID[*entry.after.ManagerID]
}

func toNameKey(name string) string {
	return strings.ToLower(spreadsheet.CleanText(name))
}
