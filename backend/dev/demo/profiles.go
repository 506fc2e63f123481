package demo

import (
	"cmp"
	"strings"
	"time"

	"daymark/backend/internal/api"
)

// scenario is what a member does today. A member with a scenario has a shift today, whatever the weekday.
type scenario int

const (
	scenarioRandom scenario = iota
	scenarioOnTime
	scenarioLate
	scenarioNotClockedIn
	scenarioNoSignal
	scenarioTrackingOff
	scenarioMissingClockOut
)

// profile describes one demo member.
type profile struct {
	name        string
	login       string // the local part of a test login's email
	role        api.Role
	permission  api.Permission
	managerName string
	isField     bool
	template    *template
	// firstDayOff is the first of two consecutive days off in each week.
	firstDayOff time.Weekday
	scenario    scenario
}

const (
	adminName         = "Ana Ortiz"
	directorName      = "Priya Raman"
	fieldManagerName  = "Marcus Reid"
	depotManagerName  = "Chloe Nguyen"
	nightManagerName  = "Tunde Adeyemi"
	fieldEngineerName = "Ben Kovac"
	employeeName      = "Sofia Marino"
	hrName            = "Zoë Whitfield"
	financeName       = "Harjit Singh"
)

// profiles lists each manager before their reports.
var profiles = []profile{
	{name: adminName, login: "admin", role: api.RoleAdmin, template: dayTemplate, firstDayOff: time.Saturday, scenario: scenarioOnTime},
	{name: directorName, role: api.RoleManager, managerName: adminName, template: dayTemplate, firstDayOff: time.Saturday},

	{name: fieldManagerName, login: "manager", role: api.RoleManager, managerName: directorName, template: dayTemplate, firstDayOff: time.Saturday, scenario: scenarioOnTime},
	{name: fieldEngineerName, login: "field", managerName: fieldManagerName, isField: true, template: dayTemplate, firstDayOff: time.Saturday, scenario: scenarioOnTime},
	{name: employeeName, login: "employee", managerName: fieldManagerName, template: eveningTemplate, firstDayOff: time.Saturday, scenario: scenarioNotClockedIn},
	{name: "Aisha Rahman", managerName: fieldManagerName, isField: true, template: morningTemplate, firstDayOff: time.Saturday},
	{name: "Callum Fraser", managerName: fieldManagerName, isField: true, template: dayTemplate, firstDayOff: time.Sunday, scenario: scenarioNoSignal},
	{name: "Dmitri Volkov", managerName: fieldManagerName, isField: true, template: dayTemplate, firstDayOff: time.Friday, scenario: scenarioTrackingOff},
	{name: "Grace Okafor", managerName: fieldManagerName, isField: true, template: dayTemplate, firstDayOff: time.Saturday, scenario: scenarioLate},
	{name: "Hana Sato", managerName: fieldManagerName, isField: true, template: morningTemplate, firstDayOff: time.Wednesday},
	{name: "Luis Ferreira", managerName: fieldManagerName, isField: true, template: eveningTemplate, firstDayOff: time.Tuesday},
	{name: "Niamh O’Connor", managerName: fieldManagerName, template: dayTemplate, firstDayOff: time.Saturday, scenario: scenarioNotClockedIn},
	{name: "Yusuf Demir", managerName: fieldManagerName, isField: true, template: nightTemplate, firstDayOff: time.Thursday},

	{name: depotManagerName, role: api.RoleManager, managerName: directorName, template: morningTemplate, firstDayOff: time.Saturday},
	{name: "Amara Diallo", managerName: depotManagerName, template: morningTemplate, firstDayOff: time.Monday},
	{name: "Ewa Kowalska", managerName: depotManagerName, template: morningTemplate, firstDayOff: time.Thursday},
	{name: financeName, login: "finance", permission: api.PermissionFinance, managerName: depotManagerName, template: dayTemplate, firstDayOff: time.Tuesday},
	{name: "Mei Lin", managerName: depotManagerName, template: eveningTemplate, firstDayOff: time.Thursday},
	{name: "Oliver Bennett", managerName: depotManagerName, template: eveningTemplate, firstDayOff: time.Sunday},
	{name: hrName, login: "hr", permission: api.PermissionHr, managerName: depotManagerName, template: dayTemplate, firstDayOff: time.Saturday},

	{name: nightManagerName, role: api.RoleManager, managerName: directorName, template: nightTemplate, firstDayOff: time.Saturday},
	{name: "Fatima Haddad", managerName: nightManagerName, template: nightTemplate, firstDayOff: time.Monday},
	{name: "Isaac Cohen", managerName: nightManagerName, template: nightTemplate, firstDayOff: time.Wednesday},
	{name: "Kwame Mensah", managerName: nightManagerName, isField: true, template: nightTemplate, firstDayOff: time.Monday},
	{name: "Rosa Jiménez", managerName: nightManagerName, template: nightTemplate, firstDayOff: time.Friday},
}

var emailReplacer = strings.NewReplacer(" ", ".", "’", "", "é", "e", "ë", "e")

func (p profile) getEmail() string {
	return cmp.Or(p.login, emailReplacer.Replace(strings.ToLower(p.name))) + "@northwind.test"
}

func (p profile) isDayOff(date time.Time) bool {
	return date.Weekday() == p.firstDayOff || date.Weekday() == (p.firstDayOff+1)%7
}

// findWorkday returns date, or the nearest of the profile's working days in the direction of dayStep.
func (p profile) findWorkday(date time.Time, dayStep int) time.Time {
	for p.isDayOff(date) {
		date = date.AddDate(0, 0, dayStep)
	}
	return date
}
