package demo

import (
	"time"

	"daymark/backend/internal/api"
)

// getLockTime returns when the month before the first run is locked.
func (s *seeder) getLockTime() time.Time {
	return s.getTime(1-s.getDate(0).Day(), 9)
}

func planTimesheetLock(s *seeder) {
	hr, lockedAt := s.findMember(hrName), s.getLockTime()
	s.addEvent(lockedAt, hr, func() error {
		return hr.post("/timesheets/locks", object{
			"id": deriveID("lock"), "from": formatDate(lockedAt.AddDate(0, -1, 0)), "to": formatDate(lockedAt.AddDate(0, 0, -1)),
		})
	})
}

// planCorrections leaves one correction pending. The other is approved after the lock, so it is an adjustment.
func planCorrections(s *seeder) {
	correct := func(member *member, date, at time.Time, reason string, decisions ...decision) {
		date = member.findWorkday(date, -1)
		s.corrected[memberDate{member, formatDate(date)}] = true
		_, endsAt := member.template.getPeriod(date)
		s.planRequest(request{
			member: member, kind: api.RequestKindCorrection, at: at, decisions: decisions,
			data: object{"date": formatDate(date), "clock_out_at": endsAt.Add(5 * time.Minute), "reason": reason},
		})
	}
	correct(s.findMember(employeeName), s.getDate(-2), s.getTime(-1, 13), "My phone ran out of battery before I left.")

	member, lockedAt := s.findMember("Niamh O’Connor"), s.getLockTime()
	correct(member, getMidnight(lockedAt).AddDate(0, 0, -2), lockedAt.Add(time.Hour), "I forgot to clock out after the stock count.", approveBy(member.manager, ""))
}

func planOvertime(s *seeder) {
	claim := func(member *member, dayOffset, minutes int, reason string, decisions ...decision) {
		date := member.findWorkday(s.getDate(dayOffset), -1)
		s.planRequest(request{
			member: member, kind: api.RequestKindOvertime, at: s.getTime(dayOffset+1, 9), decisions: decisions,
			data: object{"date": formatDate(date), "minutes": minutes, "reason": reason},
		})
	}
	engineer := s.findMember(fieldEngineerName)
	claim(engineer, -15, 90, "Boiler call-out at Larkfield Care Home.", approveBy(engineer.manager, "Thanks for staying on."))
	claim(s.findMember("Callum Fraser"), -2, 60, "Waited for the lift engineer at Canalside Apartments.")
	manager := s.findMember(fieldManagerName)
	s.planRequest(request{
		member: manager, kind: api.RequestKindOvertime, at: s.getTime(-1, 18), isDraft: true,
		data: object{"date": formatDate(manager.findWorkday(s.getDate(-15), -1)), "reason": "Covered the evening call-outs."},
	})
}
