package demo

import (
	"bytes"
	"cmp"
	"encoding/csv"
	"fmt"
	"mime/multipart"
	"net/http"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
)

const demoSeatLimit = 50

// job is a department with a title in it.
type job struct{ department, title string }

var (
	jobsByName = map[string]job{
		adminName:        {"Leadership", "Managing director"},
		directorName:     {"Leadership", "Operations director"},
		fieldManagerName: {"Field service", "Field service manager"},
		depotManagerName: {"Depot", "Depot manager"},
		nightManagerName: {"Night operations", "Night manager"},
		employeeName:     {"Field service", "Service coordinator"},
		"Niamh O’Connor": {"Field service", "Account manager"},
		hrName:           {"People and finance", "People partner"},
		financeName:      {"People and finance", "Finance officer"},
	}
	jobsByManagerName = map[string]job{
		fieldManagerName: {"Field service", "Field engineer"},
		depotManagerName: {"Depot", "Depot operative"},
		nightManagerName: {"Night operations", "Facilities technician"},
	}
)

// planPeople fills in the profiles by import, and leaves one imported member and one invite waiting.
func planPeople(s *seeder) {
	s.addEvent(s.firstDate.Add(-13*time.Hour), s.admin, func() error {
		rows := [][]string{{"Email", "Department", "Job title", "Phone", "Employee number", "Hire date"}}
		for index, member := range s.members {
			job := cmp.Or(jobsByName[member.name], jobsByManagerName[member.managerName])
			hireDate := getWeekStart(s.firstDate.AddDate(0, 0, -97*(len(s.members)-index)))
			rows = append(rows, []string{
				member.getEmail(), job.department, job.title, formatPhone(index), formatEmployeeNumber(index), formatDate(hireDate),
			})
		}
		return s.admin.importMembers(rows)
	})
	s.addEvent(s.getTime(-1, 15), s.admin, func() error {
		index := len(s.members)
		return s.admin.importMembers([][]string{
			{"Name", "Email", "Manager", "Department", "Job title", "Phone", "Employee number", "Hire date", "Opening leave balance"},
			{
				"Theo Lindqvist", "theo.lindqvist@northwind.test", depotManagerName, "Depot", "Depot operative",
				formatPhone(index), formatEmployeeNumber(index), formatDate(getWeekStart(s.getDate(7))), "18",
			},
		})
	})
	s.addEvent(s.getTime(-1, 16), s.admin, func() error {
		return s.admin.post("/invites", object{
			"role": api.RoleEmployee, "email": "imogen.clarke@northwind.test", "is_field": true, "manager_id": s.findMember(fieldManagerName).id,
		})
	})
}

// setPlan does what `daymark org set` does, since the API has no operation for it.
func (s *seeder) setPlan(queries *db.Queries) error {
	var me api.Me
	if err := s.admin.send(http.MethodGet, "/me", nil, &me); err != nil {
		return err
	}
	return queries.SetSubscription(s.admin.ctx, db.SetSubscriptionParams{
		OrgID: me.Organisation.ID, Plan: "Business", SeatLimit: new(demoSeatLimit), PaidThrough: new(s.today.AddDate(2, 0, 0)),
	})
}

func (c *client) importMembers(rows [][]string) error {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "members.csv")
	if err != nil {
		return err
	}
	if err := cmp.Or(csv.NewWriter(part).WriteAll(rows), form.Close()); err != nil {
		return err
	}
	var result api.MemberImport
	if err := c.sendContent(http.MethodPost, "/member-imports", form.FormDataContentType(), body.Bytes(), &result); err != nil {
		return err
	}
	if !result.IsApplied {
		return &responseError{method: http.MethodPost, path: "/member-imports", status: http.StatusOK, body: result.Problems[0].Message}
	}
	return nil
}

// formatPhone uses the range that Ofcom reserves for fiction.
func formatPhone(index int) string {
	return fmt.Sprintf("+44 7700 900%03d", 101+index*7)
}

func formatEmployeeNumber(index int) string {
	return fmt.Sprintf("NW-%04d", index+1)
}
