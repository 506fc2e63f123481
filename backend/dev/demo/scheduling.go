package demo

import (
	"cmp"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
)

const scheduledDayCount = 14

type template struct {
	name               string
	startHour, endHour int
	site               place
}

// The templates cover all 24 hours.
var (
	morningTemplate = &template{"Morning", 6, 14, depot}
	dayTemplate     = &template{"Day", 9, 17, headOffice}
	lateTemplate    = &template{"Late", 12, 20, headOffice}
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
	for _, template := range []*template{morningTemplate, dayTemplate, lateTemplate, nightTemplate} {
		s.addEvent(createdAt, s.admin, func() error {
			return s.admin.post("/shift-templates", object{
				"id": template.getID(), "name": template.name, "site_id": template.site.getID(),
				"start": fmt.Sprintf("%02d:00", template.startHour), "end": fmt.Sprintf("%02d:00", template.endHour),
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

// planShifts assigns regular shifts scheduledDayCount days ahead, and a shift on a day off on the day itself.
func planShifts(s *seeder) {
	for _, date := range s.listDates(scheduledDayCount) {
		for _, member := range s.members {
			if !s.hasShift(member, date) {
				continue
			}
			assignedAt := date.AddDate(0, 0, -scheduledDayCount)
			if member.isDayOff(date) {
				assignedAt = date
			} else if assignedAt.Before(s.firstDate) {
				assignedAt = s.firstDate
			}
			s.addEvent(assignedAt, member, func() error {
				day := date.Format(time.DateOnly)
				return cmp.Or(member.manager, s.admin).post("/shifts", object{
					"id": deriveID("shift", member.name, day), "member_id": member.id, "date": day, "template_id": member.template.getID(),
				})
			})
		}
	}
}
