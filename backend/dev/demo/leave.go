package demo

import (
	"time"

	"daymark/backend/internal/api"
)

// leave is a request for consecutive dates that starts on the member's first working day from startOffset.
type leave struct {
	memberName, typeName                   string
	submittedOffset, startOffset, dayCount int
	// action is the manager's. Empty leaves the request pending.
	action  api.ApprovalActionType
	comment string
}

var leaves = []leave{
	{fieldEngineerName, "Annual", -36, -24, 3, api.ApprovalActionTypeApprove, "Enjoy the break."},
	{fieldEngineerName, "Sick", -7, -9, 1, api.ApprovalActionTypeApprove, "Glad you’re feeling better."},
	{fieldEngineerName, "Annual", -5, 16, 1, api.ApprovalActionTypeReject, "That’s the Meridian audit. Could you take the week after?"},
	{fieldEngineerName, "Annual", -1, 26, 3, "", ""},
	{employeeName, "Annual", -30, -16, 2, api.ApprovalActionTypeApprove, ""},
	{employeeName, "Annual", -6, 20, 5, api.ApprovalActionTypeApprove, ""},
	{fieldManagerName, "Annual", -33, -20, 2, api.ApprovalActionTypeApprove, ""},
	{"Aisha Rahman", "Annual", -4, 1, 2, api.ApprovalActionTypeApprove, "I’ll find cover for the mornings."},
	{"Niamh O’Connor", "Annual", -2, 7, 2, "", ""},
	{"Mei Lin", "Annual", -12, -2, 5, api.ApprovalActionTypeApprove, ""},
	{"Isaac Cohen", "Unpaid", -28, -18, 2, api.ApprovalActionTypeApprove, ""},
}

func planLeave(s *seeder) {
	for _, leave := range leaves {
		member := s.findMember(leave.memberName)
		startDate := member.findWorkday(s.getDate(leave.startOffset), 1)
		planned := request{
			member: member, kind: api.RequestKindLeave, at: s.getTime(leave.submittedOffset, 11),
			data: object{"start_date": formatDate(startDate), "end_date": formatDate(startDate.AddDate(0, 0, leave.dayCount-1))},
			prepare: func(body object) error {
				leaveType, err := findItem(&member.client, "/leave/types", func(item api.LeaveType) bool { return item.Name == leave.typeName })
				body["data"].(object)["leave_type_id"] = leaveType.ID
				return err
			},
		}
		if leave.action != "" {
			planned.decisions = []decision{{member.manager, leave.action, leave.comment}}
		}
		s.planRequest(planned)
		for dayIndex := range leave.dayCount {
			s.absences[memberDate{member, formatDate(startDate.AddDate(0, 0, dayIndex))}] = leave.action == api.ApprovalActionTypeApprove
		}
	}
	manager := s.findMember(fieldManagerName)
	draftDate := formatDate(manager.findWorkday(s.getDate(40), 1))
	s.planRequest(request{
		member: manager, kind: api.RequestKindLeave, at: s.getTime(-1, 17), isDraft: true,
		data: object{"start_date": draftDate, "end_date": draftDate},
	})
}

// planHolidays adds the English bank holidays that do not depend on Easter, for two years.
func planHolidays(s *seeder) {
	hr := s.findMember(hrName)
	for _, year := range []int{s.firstDate.Year(), s.firstDate.Year() + 1} {
		getDate := func(month time.Month, day int) time.Time { return time.Date(year, month, day, 0, 0, 0, 0, time.UTC) }
		for name, date := range map[string]time.Time{
			"New Year’s Day":         getDate(time.January, 1),
			"Early May bank holiday": getWeekStart(getDate(time.May, 7)),
			"Spring bank holiday":    getWeekStart(getDate(time.May, 31)),
			"Summer bank holiday":    getWeekStart(getDate(time.August, 31)),
			"Christmas Day":          getDate(time.December, 25),
			"Boxing Day":             getDate(time.December, 26),
		} {
			s.addEvent(s.firstDate.Add(-10*time.Hour), hr, func() error {
				return hr.post("/holidays", object{"id": deriveID("holiday", formatDate(date)), "date": formatDate(date), "name": name})
			})
		}
	}
}
