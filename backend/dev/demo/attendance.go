package demo

import (
	"math"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
)

// The share of days on which each exception occurs.
const (
	absentRate          = 0.02
	lateRate            = 0.07
	earlyRate           = 0.04
	missingClockOutRate = 0.015
)

var (
	lateNotes  = []string{"", "Signal failure on the Central line.", "Roadworks on Tower Bridge Road.", "School drop-off ran over."}
	earlyNotes = []string{"", "Dentist appointment, agreed with my manager.", "All jobs closed for the day."}
)

// duty is one member's time between clocking in and clocking out.
type duty struct {
	member                    *member
	date                      time.Time
	clockInAt, clockOutAt     time.Time
	clockInNote, clockOutNote string
	isClockOutMissing         bool
	isTracked                 bool
}

// getRecordID returns the id of the duty's clock-in or clock-out. The clock-in's is also the track session's.
func (d duty) getRecordID(clockType api.ClockType) uuid.UUID {
	return deriveID("clock", d.member.name, d.date.Format(time.DateOnly), string(clockType))
}

func planAttendance(s *seeder) {
	for _, date := range s.listDates(0) {
		for _, member := range s.members {
			key := memberDate{member, formatDate(date)}
			if !s.hasShift(member, date) || s.absences[key] {
				continue
			}
			random := newRandom("attendance", member.name, date.Format(time.DateOnly))
			scenario := s.getScenario(member, date)
			if s.corrected[key] {
				scenario = scenarioMissingClockOut
			}
			duty, isPresent := drawDuty(random, member, date, scenario)
			if !isPresent {
				continue
			}
			s.duties = append(s.duties, duty)
			s.planClockRecord(random, duty, api.ClockTypeIn, duty.clockInAt, duty.clockInNote)
			if !duty.isClockOutMissing {
				s.planClockRecord(random, duty, api.ClockTypeOut, duty.clockOutAt, duty.clockOutNote)
			}
		}
	}
}

func drawDuty(random random, member *member, date time.Time, scenario scenario) (result duty, isPresent bool) {
	startsAt, endsAt := member.template.getPeriod(date)
	result = duty{
		member: member, date: date, isTracked: member.isField && scenario != scenarioTrackingOff,
		clockInAt: startsAt.Add(random.drawMinutes(-9, 1)), clockOutAt: endsAt.Add(random.drawMinutes(1, 10)),
	}
	drawException := func(rate float64) bool { return random.Float64() < rate && scenario == scenarioRandom }
	switch {
	case drawException(absentRate) || scenario == scenarioNotClockedIn:
		return duty{}, false
	case drawException(lateRate) || scenario == scenarioLate:
		result.clockInAt, result.clockInNote = startsAt.Add(random.drawMinutes(8, 35)), drawItem(random, lateNotes)
	case drawException(earlyRate):
		result.clockOutAt, result.clockOutNote = endsAt.Add(-random.drawMinutes(20, 75)), drawItem(random, earlyNotes)
	case drawException(missingClockOutRate) || scenario == scenarioMissingClockOut:
		result.isClockOutMissing = !member.isField
	}
	return result, true
}

func (s *seeder) planClockRecord(random random, duty duty, clockType api.ClockType, at time.Time, note string) {
	position := drawNearbyPoint(random, duty.member.template.site.Point, 20)
	body := object{
		"id": duty.getRecordID(clockType), "type": clockType, "at": at, "tracking_enabled": duty.isTracked,
		"lat": position.Lat, "lng": position.Lng, "accuracy_m": math.Round(random.drawFloat(6, 20)),
	}
	if note != "" {
		body["note"] = note
	}
	s.addEvent(at, duty.member, func() error { return duty.member.post("/clock", body) })
}
