package demo

import (
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
)

const (
	mileageRateMinor = 45
	// notedDayCount is how many days of the field engineer's visits have notes.
	notedDayCount = 10
)

var visitNotes = []string{
	"Quarterly service done. Filters changed, no faults.",
	"Replaced a leaking isolation valve in the plant room.",
	"Tested the emergency lighting. Two fittings need new batteries.",
	"Reset the heating schedule and showed reception how to change it.",
	"Cleared a blocked condensate drain. Check again next month.",
	"Measured up for the quote and took photos.",
}

// planVisitNotes has the field engineer write up each day's visits after the clock-out, apart from the last visit.
func planVisitNotes(s *seeder) {
	for _, duty := range s.listEngineerDuties(-notedDayCount) {
		engineer, date := duty.member, formatDate(duty.date)
		s.addEvent(duty.clockOutAt.Add(time.Minute), engineer, func() error {
			var route api.Route
			if err := engineer.send(http.MethodGet, "/route?date="+date, nil, &route); err != nil {
				return err
			}
			visits := slices.DeleteFunc(route.Visits, func(visit api.Visit) bool { return visit.Type != api.VisitTypeCustomer })
			noteIndexes := newRandom("visit notes", date).Perm(len(visitNotes))
			for index := range min(len(visits)-1, len(visitNotes)) {
				if err := engineer.send(http.MethodPut, "/visits/"+visits[index].ID.String()+"/note", object{"note": visitNotes[noteIndexes[index]]}, nil); err != nil {
					return err
				}
			}
			return nil
		})
	}
}

// planMileage sets the rate, and gives the field engineer a paid and a pending mileage claim.
func planMileage(s *seeder) {
	s.addEvent(s.firstDate.Add(-9*time.Hour), s.admin, func() error {
		return s.admin.send(http.MethodPut, "/mileage/settings", object{"unit": api.DistanceUnitMi, "rate_minor": mileageRateMinor}, nil)
	})
	manager, finance := s.findMember(fieldManagerName), s.findMember(financeName)
	paid, pending := s.listEngineerDuties(-20)[0], s.listEngineerDuties(-7)[0]
	paidID := s.planRequest(s.buildMileageClaim(paid, approveBy(manager, "")))
	s.addEvent(s.getTime(-6, 16), finance, func() error {
		return finance.post("/claims/payments", object{
			"id": deriveID("mileage payment"), "request_ids": []uuid.UUID{paidID}, "paid_on": formatDate(s.getDate(-6)), "reference": "BACS 20418",
		})
	})
	s.addEvent(pending.clockOutAt.Add(time.Hour), manager, func() error {
		return manager.send(http.MethodGet, "/route?date="+formatDate(pending.date)+"&member_id="+pending.member.id.String(), nil, nil)
	})
	s.planRequest(s.buildMileageClaim(pending))
}

// listEngineerDuties returns the field engineer's completed, tracked duties from getDate(dayOffset) on.
func (s *seeder) listEngineerDuties(dayOffset int) []duty {
	return slices.DeleteFunc(slices.Clone(s.duties), func(duty duty) bool {
		return duty.member.name != fieldEngineerName || !duty.isTracked || duty.isClockOutMissing || duty.date.Before(s.getDate(dayOffset))
	})
}

// buildMileageClaim returns a claim for the route of duty, as a cost of the first customer on it.
func (s *seeder) buildMileageClaim(duty duty, decisions ...decision) request {
	addQuote := func(body object) error {
		var quote api.MileageQuote
		if err := duty.member.send(http.MethodGet, "/mileage/quote?date="+formatDate(duty.date), nil, &quote); err != nil {
			return err
		}
		data := object{"title": "Mileage, " + duty.date.Format("2 Jan")}
		if len(quote.Customers) > 0 {
			data["customer_id"] = quote.Customers[0].ID
		}
		body["items"], body["data"] = quote.Items, data
		return nil
	}
	return request{member: duty.member, kind: api.RequestKindExpense, at: duty.clockOutAt.Add(20 * time.Minute), prepare: addQuote, decisions: decisions}
}
