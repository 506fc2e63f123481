package hr

import (
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/spreadsheet"
)

// maxChainLength bounds members.scope_ids, whose total size grows with the square of a chain's length.
const maxChainLength = 50

// planner applies rows to a roster in memory.
type planner struct {
	*roster
	isAdmin  bool
	problems *problemList
}

// planImport returns the entry of each accepted row, in file order.
func planImport(members *roster, rows []importRow, isAdmin bool, problems *problemList) []*rosterEntry {
	p := planner{roster: members, isAdmin: isAdmin, problems: problems}
	var imported []*rosterEntry
	for _, row := range rows {
		if entry := p.matchRow(&row); entry != nil {
			p.applyRow(entry)
			imported = append(imported, entry)
		}
	}
	activeByName := map[string][]*rosterEntry{}
	for _, entry := range p.entries {
		if key := toNameKey(entry.after.Name); entry.after.Active {
			activeByName[key] = append(activeByName[key], entry)
		}
	}
	for _, entry := range imported {
		p.applyManager(entry, activeByName)
	}
	for _, entry := range p.entries {
		p.checkManagerRole(entry)
	}
	for _, entry := range p.entries {
		p.computeScope(entry)
	}
	p.checkAdminRemains()
	return imported
}

func (p planner) matchRow(row *importRow) *rosterEntry {
	entry, isKnown := p.entriesByEmail[row.email]
	switch {
	case isKnown && !entry.before.Active:
		p.problems.add(row.number, columnEmail, "%s has been deactivated. Reactivate them first, or remove this row.", entry.before.Name)
		return nil
	case !isKnown:
		if row.name == "" {
			p.problems.add(row.number, columnName, "Enter a name.")
		}
		member := db.Member{OrgID: p.orgID, ID: uuid.New(), Role: api.RoleEmployee, Active: true, InvitedEmail: &row.email}
		entry = &rosterEntry{before: member, after: member, email: row.email, isNew: true}
		p.addEntry(entry)
	}
	entry.row = row
	return entry
}

func (p planner) applyRow(entry *rosterEntry) {
	row, member := entry.row, &entry.after
	entry.setText(columnName, &member.Name, row.name)
	if row.role != "" && row.role != member.Role {
		if p.isAdmin {
			member.Role = row.role
			entry.markChanged(columnRole)
		} else {
			p.problems.add(row.number, columnRole, "Only an admin can set a role.")
		}
	}
	if row.department != "" && toNameKey(row.department) != toNameKey(p.getDepartmentName(*member)) {
		member.DepartmentID = new(p.resolveDepartment(row.department))
		entry.markChanged(columnDepartment)
	}
	if row.isField != nil && *row.isField != member.IsField {
		member.IsField = *row.isField
		entry.markChanged(columnIsField)
	}
	if row.hireDate != nil && (member.HireDate == nil || !member.HireDate.Equal(*row.hireDate)) {
		member.HireDate = row.hireDate
		entry.markChanged(columnHireDate)
	}
	if row.openingDays != nil && (member.OpeningLeaveDays == nil || *member.OpeningLeaveDays != *row.openingDays) {
		member.OpeningLeaveDays = row.openingDays
		entry.markChanged(columnOpeningBalance)
	}
	entry.setText(columnTitle, &member.Title, row.title)
	entry.setText(columnPhone, &member.Phone, row.phone)
	entry.setText(columnEmployeeNumber, &member.EmployeeNumber, row.employeeNumber)
}

// applyManager accepts an email, or a name that one active member has. A new manager whose row has no role gets that role.
func (p planner) applyManager(entry *rosterEntry, activeByName map[string][]*rosterEntry) {
	row := entry.row
	if row.manager == "" {
		return
	}
	candidates := activeByName[toNameKey(row.manager)]
	if manager, ok := p.entriesByEmail[toNameKey(row.manager)]; ok {
		candidates = []*rosterEntry{manager}
	}
	switch {
	case len(candidates) == 0:
		p.problems.add(row.number, columnManager, "%s isn’t a member or a row of this file. Use the manager’s email.", quote(row.manager))
	case len(candidates) > 1:
		p.problems.add(row.number, columnManager, "Several people are called %s. Use the manager’s email.", quote(row.manager))
	case candidates[0] == p.getManager(entry):
	case !p.isAdmin:
		p.problems.add(row.number, columnManager, "Only an admin can set a manager.")
	default:
		manager := candidates[0]
		if manager.isNew && manager.row.role == "" {
			manager.after.Role = api.RoleManager
		}
		entry.after.ManagerID = &manager.after.ID
		entry.markChanged(columnManager)
	}
}

func (p planner) checkManagerRole(entry *rosterEntry) {
	manager := p.getManager(entry)
	switch {
	case manager == nil || organisation.CanHaveReports(manager.after):
	case entry.hasChanged(columnManager):
		p.problems.add(entry.row.number, columnManager, "%s isn’t an active manager or admin.", manager.after.Name)
	case manager.hasChanged(columnRole) && entry.after.Active:
		p.problems.add(manager.row.number, columnRole, "%s still reports to %s, who must stay a manager.", entry.after.Name, manager.after.Name)
	case manager.hasChanged(columnRole):
		// A deactivated report moves up, as when the role is changed by hand.
		entry.after.ManagerID = manager.before.ManagerID
		p.checkManagerRole(entry)
	}
}

func (p planner) computeScope(entry *rosterEntry) {
	var chain []uuid.UUID
	for current := entry; current != nil; current = p.getManager(current) {
		isCycle := current == entry && len(chain) > 0
		switch {
		case isCycle && entry.hasChanged(columnManager):
			p.problems.add(entry.row.number, columnManager, "%s would report to themselves or to someone in their own team.", entry.after.Name)
			return
		case isCycle, slices.Contains(chain, current.after.ID):
			return // The row that closes the cycle reports it.
		case len(chain) == maxChainLength:
			p.problems.add(entry.getRowNumber(), columnManager, "%s would have more than %d levels of managers.", entry.after.Name, maxChainLength-1)
			return
		}
		chain = append(chain, current.after.ID)
	}
	chain = append(chain, p.orgID)
	slices.Reverse(chain)
	entry.after.ScopeIDs = chain
}

func (p planner) checkAdminRemains() {
	var demoted *rosterEntry
	for _, entry := range p.entries {
		if entry.after.Active && entry.after.UserID != nil && entry.after.Role == api.RoleAdmin {
			return
		}
		if entry.before.Role == api.RoleAdmin && entry.hasChanged(columnRole) {
			demoted = entry
		}
	}
	if demoted != nil {
		p.problems.add(demoted.row.number, columnRole, "%s", organisation.ErrLastAdmin.Message)
	}
}

// setText compares with the stored text as an export of it would be read, so that an export imports as unchanged.
func (e *rosterEntry) setText(target column, field *string, value string) {
	if value != "" && value != spreadsheet.CleanText(*field) {
		*field = value
		e.markChanged(target)
	}
}

func (e *rosterEntry) markChanged(target column) {
	e.changedColumns = append(e.changedColumns, string(target))
}

func (e *rosterEntry) hasChanged(target column) bool {
	return slices.Contains(e.changedColumns, string(target))
}

// getRowNumber returns 0 for a member who is not in the file.
func (e *rosterEntry) getRowNumber() int {
	if e.row == nil {
		return 0
	}
	return e.row.number
}
