package demo

import (
	"net/http"
	"time"

	"daymark/backend/internal/api"
)

// bookingLeadDays is how long before its date a demo booking is made.
const bookingLeadDays = 5

func planOffice(s *seeder) {
	planAnnouncements(s)
	planBookings(s)
	planAssets(s)
	planPolicies(s)
	planRepair(s)
}

func planAnnouncements(s *seeder) {
	manager := s.findMember(fieldManagerName)
	for _, announcement := range []struct {
		author *member
		// Every unreadInterval-th member does not acknowledge it, and no test login acknowledges the latest.
		dayOffset, unreadInterval int
		body                      object
	}{
		{s.findMember(hrName), -12, 9, object{
			"title": "Book your remaining leave",
			"body":  "Please send your leave requests for the next quarter by the end of the month, so that managers can plan cover. Your balance is under Leave.",
		}},
		{manager, -4, 4, object{
			"title": "Van checks every Monday", "manager_id": manager.id,
			"body": "Before your first job on Monday, check the tyres, lights and first-aid kit. Report anything that needs fixing with a Repair request.",
		}},
		{s.admin, -1, 3, object{
			"title": "New door codes at head office", "is_pinned": true,
			"body": "The codes for the main entrance and the stores change next week. Collect yours from reception, and please don’t share it.\n\nVisitors sign in at the front desk as before.",
		}},
	} {
		author, body, at := announcement.author, announcement.body, s.getTime(announcement.dayOffset, 9)
		id := deriveID("announcement", at.Format(time.DateOnly))
		body["id"] = id
		s.addEvent(at, author, func() error { return author.post("/announcements", body) })
		for index, reader := range s.members {
			isAddressed := body["manager_id"] == nil || reader.manager == author
			if isAddressed && index%announcement.unreadInterval != 0 && (reader.login == "" || announcement.dayOffset < -1) {
				s.addEvent(at.Add(time.Hour), reader, func() error { return reader.post("/announcements/"+id.String()+"/acknowledge", nil) })
			}
		}
	}
}

func planBookings(s *seeder) {
	for _, resource := range []struct {
		name         string
		resourceType api.ResourceType
		description  string
	}{
		{"Boardroom", api.ResourceTypeRoom, "12 seats, screen and camera"},
		{"Garden room", api.ResourceTypeRoom, "4 seats, whiteboard"},
		{"Van 4", api.ResourceTypeVehicle, "Transit Custom with roof rack"},
		{"Van 6", api.ResourceTypeVehicle, "Electric, 180 mile range"},
	} {
		s.addEvent(s.firstDate, s.admin, func() error {
			return s.admin.post("/resources", object{
				"id": deriveID("resource", resource.name), "name": resource.name, "type": resource.resourceType, "description": resource.description,
			})
		})
	}
	bookings := []struct {
		resourceName, holderName, title string
		startHour, endHour              int
	}{
		{"Boardroom", directorName, "Operations review", 9, 11},
		{"Van 4", fieldEngineerName, "Harbour Light Hotel", 8, 13},
		{"Garden room", hrName, "Interviews", 10, 12},
		{"Van 6", "Grace Okafor", "Parts collection", 11, 15},
		{"Boardroom", fieldManagerName, "Field team briefing", 14, 15},
		{"Garden room", employeeName, "Supplier call", 15, 16},
		{"Van 4", "Luis Ferreira", "Drain survey", 14, 18},
	}
	for _, date := range s.listDates(bookingLeadDays) {
		for index, booking := range bookings {
			holder := s.findMember(booking.holderName)
			if date.Before(s.getDate(-2)) || holder.isDayOff(date) || (date.YearDay()+index)%4 == 0 {
				continue
			}
			s.addEvent(date.AddDate(0, 0, -bookingLeadDays), holder, func() error {
				return holder.post("/bookings", object{
					"resource_id": deriveID("resource", booking.resourceName), "title": booking.title,
					"starts_at": getTimeOn(date, booking.startHour), "ends_at": getTimeOn(date, booking.endHour),
				})
			})
		}
	}
}

func planAssets(s *seeder) {
	for _, asset := range []struct {
		name, tag, note string
		// holderNames hold it in turn, two weeks apart. An empty name leaves it in the stores.
		holderNames []string
	}{
		{"Flue gas analyser", "TL-014", "Calibrated every spring.", []string{"Callum Fraser", fieldEngineerName}},
		{"Rugged phone", "IT-031", "With charger and van mount.", []string{fieldEngineerName}},
		{"Laptop, 14 inch", "IT-008", "", []string{employeeName}},
		{"Laptop, 16 inch", "IT-005", "", []string{fieldManagerName}},
		{"Drain camera", "TL-022", "30 m reel.", []string{"Luis Ferreira", ""}},
		{"Master key set", "KY-002", "Head office and depot.", []string{nightManagerName}},
		{"Projector", "IT-019", "Kept in the boardroom cupboard.", nil},
	} {
		id := deriveID("asset", asset.tag)
		post := func(at time.Time, path string, body object) {
			s.addEvent(at, s.admin, func() error { return s.admin.post(path, body) })
		}
		post(s.firstDate, "/assets", object{"id": id, "name": asset.name, "tag": asset.tag, "note": asset.note})
		for index, holderName := range asset.holderNames {
			at := s.getTime(14*index-historyDayCount, 10)
			if index > 0 {
				post(at, "/assets/"+id.String()+"/return", object{"comment": "In good order."})
			}
			if holderName != "" {
				post(at, "/assets/"+id.String()+"/issue", object{"member_id": s.findMember(holderName).id})
			}
		}
	}
}

func planRepair(s *seeder) {
	s.addEvent(s.firstDate, s.admin, func() error {
		form, err := s.admin.findForm(api.RequestKindService, "Repair")
		if err != nil {
			return err
		}
		return s.admin.send(http.MethodPut, "/form-templates/"+form.ID.String(), object{
			"name": form.Name, "kind": form.Kind, "flow_id": form.FlowID, "fields": form.Fields, "fulfiller_id": s.findMember(fieldEngineerName).id,
		}, nil)
	})
	s.planRequest(request{
		member: s.findMember(employeeName), kind: api.RequestKindService, formName: "Repair", at: s.getTime(-2, 13),
		data: object{
			"item": "Leaking kitchen tap", "location": "Head office, first floor", "needed_by": formatDate(s.getDate(2)),
			"details": "It drips even when fully closed, and the cupboard below is getting damp.",
		},
		decisions: []decision{approveBy(s.findMember(fieldManagerName), "")},
	})
}
