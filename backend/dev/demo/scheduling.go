package demo

import (
	"cmp"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
)

// scheduleLeadDayCount is how many days before its Monday a week is scheduled.
const scheduleLeadDayCount = 10

type template struct {
	name               string
	startHour, endHour int
	site               place
}

// The templates cover all 24 hours.
var (
	morningTemplate = &template{"Morning", 6, 14, depot}
	dayTemplate     = &template{"Day", 9, 17, headOffice}
	eveningTemplate = &template{"Evening", 12, 20, headOffice}
	nightTemplate   = &template{"Night", 20, 6, nightHub}
)

func (t *template) getID() uuid.UUID {
	return deriveID("template", t.name)
}

// getPeriod returns the start and end of the template's shift on date.
func (t *template) getPeriod(date time.Time) (startsAt, endsAt time.Time) {
	endDate := date
	if t.endHour <= t.startHour {
		endDate = date.AddDate(0, 0, 1)
	}
	return getTimeOn(date, t.startHour), getTimeOn(endDate, t.endHour)
}

func planTemplates(s *seeder) {
	createdAt := s.firstDate.Add(-11 * time.Hour)
	s.addEvent(createdAt, s.admin, s.archivePresetTemplates)
	for _, template := range []*template{morningTemplate, dayTemplate, eveningTemplate, nightTemplate} {
		s.addEvent(createdAt, s.admin, func() error {
			return s.admin.post("/shift-templates", object{
				"id": template.getID(), "name": template.name, "site_id": template.site.getID(),
				"start": fmt.Sprintf("%02d:00", template.startHour), "end": fmt.Sprintf("%02d:00", template.endHour),
				"required_headcount": s.computeHeadcount(template),
			})
		})
	}
}

// archivePresetTemplates archives the templates that registration created. They have no site and a random id.
func (s *seeder) archivePresetTemplates() error {
	var templates api.ShiftTemplatePage
	if err := s.admin.send(http.MethodGet, "/shift-templates", nil, &templates); err != nil {
		return err
	}
	for _, template := range templates.Items {
		if template.SiteID != nil {
			continue
		}
		if err := s.admin.send(http.MethodDelete, "/shift-templates/"+template.ID.String(), nil, nil); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) hasShift(member *member, date time.Time) bool {
	return !member.isDayOff(date) || s.getScenario(member, date) != scenarioRandom
}

// planShifts assigns regular shifts a week at a time, and a shift on a day off on the day itself.
func planShifts(s *seeder) {
	for _, date := range s.listDates(scheduleLeadDayCount + 2*7) {
		for _, member := range s.members {
			if !s.hasShift(member, date) {
				continue
			}
			assignedAt := getTimeOn(getWeekStart(date).AddDate(0, 0, -member.getLeadDayCount()), 10)
			if member.isDayOff(date) {
				assignedAt = date
			} else if assignedAt.Before(s.firstDate) {
				assignedAt = s.firstDate
			}
			s.addEvent(assignedAt, member, func() error {
				return cmp.Or(member.manager, s.admin).post("/shifts", object{
					"id": member.getShiftID(date), "member_id": member.id, "date": formatDate(date), "template_id": member.template.getID(),
				})
			})
		}
	}
}

// getLeadDayCount keeps the field team one week behind the others, so its manager has an empty week to auto-fill.
func (m *member) getLeadDayCount() int {
	if m.name == fieldManagerName || m.managerName == fieldManagerName {
		return scheduleLeadDayCount
	}
	return scheduleLeadDayCount + 7
}

func (m *member) getShiftID(date time.Time) uuid.UUID {
	return deriveID("shift", m.name, formatDate(date))
}

// computeHeadcount returns the number of members who regularly work the template on each weekday, Monday first.
func (s *seeder) computeHeadcount(template *template) []int {
	headcount := make([]int, 7)
	for day := range headcount {
		for _, member := range s.members {
			if member.template == template && !member.isDayOff(getWeekStart(s.today).AddDate(0, 0, day)) {
				headcount[day]++
			}
		}
	}
	return headcount
}

// planSwaps offers two shifts of next week. One awaits the manager, and the other the field engineer.
func planSwaps(s *seeder) {
	monday := getWeekStart(s.getDate(7))
	offer := func(giver, receiver *member, date time.Time, decisions ...decision) {
		s.planRequest(request{
			member: giver, kind: api.RequestKindSwap, at: s.getTime(-1, 12), decisions: decisions,
			data: object{"shift_id": giver.getShiftID(date), "colleague_id": receiver.id},
		})
	}
	callum := s.findMember("Callum Fraser")
	offer(s.findMember("Grace Okafor"), callum, monday, approveBy(callum, "Happy to take it."))
	offer(s.findMember("Dmitri Volkov"), s.findMember(fieldEngineerName), monday.AddDate(0, 0, 6))
}
