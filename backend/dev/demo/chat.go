package demo

import (
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/page"
)

// messageInterval is longer than a step of the timeline, which keeps a conversation in order.
const messageInterval = stepDuration + time.Minute

// conversation is a thread. Its first member creates it, and without a title it is direct.
type conversation struct {
	title   string
	members []*member
}

// chatLine is one message. A member whose full name follows an @ in body is mentioned.
type chatLine struct {
	sender *member
	body   string
	// isReply quotes the previous line.
	isReply  bool
	hasPhoto bool
	card     object
}

func (c conversation) getID() uuid.UUID {
	return deriveID("thread", c.title, c.members[0].name, c.members[1].name)
}

func (c conversation) getPath() string {
	return "/threads/" + c.getID().String()
}

func planChat(s *seeder) {
	planFieldGroup(s)
	planOfficeGroups(s)
	planDirectThreads(s)
}

func planFieldGroup(s *seeder) {
	marcus, ben, sofia := s.findMember(fieldManagerName), s.findMember(fieldEngineerName), s.findMember(employeeName)
	aisha, grace := s.findMember("Aisha Rahman"), s.findMember("Grace Okafor")
	group := s.planConversation("Field team", marcus, ben, sofia, aisha, grace, s.findMember("Callum Fraser"), s.findMember("Luis Ferreira"))
	s.planMessages(group, s.getTime(-2, 9), []chatLine{
		{sender: marcus, body: "Morning all. Van 4 is in for its service until Thursday, so take van 6."},
		{sender: aisha, body: "Is the fuel card still in the glovebox?"},
		{sender: sofia, body: "It’s with me at the front desk. Come and sign for it.", isReply: true},
	})
	s.planMessages(group, s.getTime(-1, 14), []chatLine{
		{sender: ben, body: "Boiler 2 at Harbour Light is losing pressure again.", hasPhoto: true},
		{sender: grace, body: "Same thing last spring. It was the expansion vessel.", isReply: true},
		{sender: marcus, body: "Let’s swap it while we’re on site.", card: object{"type": api.CardTypeTask, "id": deriveTaskID(expansionVesselTaskTitle)}},
		{sender: aisha, body: "There’s a 24 litre one on the rack at the depot."},
		{sender: grace, body: "@Ben Kovac I can drop it off first thing. @Sofia Marino could you book it out for us?"},
	})
}

func planOfficeGroups(s *seeder) {
	ana, priya, marcus := s.admin, s.findMember(directorName), s.findMember(fieldManagerName)
	chloe, zoe, harjit := s.findMember(depotManagerName), s.findMember(hrName), s.findMember(financeName)
	s.planMessages(s.planConversation("Team leads", priya, ana, marcus, chloe, s.findMember(nightManagerName)), s.getTime(-1, 10), []chatLine{
		{sender: priya, body: "Please have next month’s shifts in by Friday."},
		{sender: marcus, body: "Ours are nearly done. I’m one short on nights in the second week."},
		{sender: chloe, body: "Oliver has asked for extra hours, I’ll check with him.", isReply: true},
		{sender: priya, body: "Thanks both. @Ana Ortiz @Marcus Reid can we go through the depot move after lunch tomorrow?"},
	})
	s.planMessages(s.planConversation("Payroll", zoe, harjit, ana), s.getTime(-1, 15), []chatLine{
		{sender: zoe, body: "Two corrections are still waiting, then I can lock the timesheets."},
		{sender: harjit, body: "No rush, the payment run isn’t until Friday."},
		{sender: ana, body: "I’ve reminded the approvers. Shout if they’re still open tomorrow."},
	})
}

func planDirectThreads(s *seeder) {
	marcus, ben, sofia, mei := s.findMember(fieldManagerName), s.findMember(fieldEngineerName), s.findMember(employeeName), s.findMember("Mei Lin")
	s.planMessages(s.planConversation("", ben, marcus), s.getTime(-1, 16), []chatLine{
		{sender: ben, body: "The hotel says we can have the plant room from 9 tomorrow."},
		{sender: marcus, body: "Good. How long will the heating be off?"},
		{sender: ben, body: "Two hours at most. Boiler 1 can carry the hot water."},
		{sender: marcus, body: "Perfect. Send me a photo once it’s holding pressure."},
	})
	s.planMessages(s.planConversation("", sofia, marcus), s.getTime(-1, 17), []chatLine{
		{sender: marcus, body: "Any news on the parking permits?"},
		{sender: sofia, body: "The council has the forms. They said five working days."},
	})
	s.planMessages(s.planConversation("", mei, sofia), s.getTime(-2, 15), []chatLine{
		{sender: mei, body: "The manual for the new valves only came in Chinese. 安装说明 is the fitting section."},
		{sender: sofia, body: "You’re a lifesaver. Coffee at Café Rosa is on me ☕"},
	})
}

func (s *seeder) planConversation(title string, members ...*member) conversation {
	thread := conversation{title: title, members: members}
	body := object{"id": thread.getID(), "member_ids": listMemberIDs(members)}
	if title != "" {
		body["title"] = title
	}
	s.addEvent(s.getTime(-7, 9), members[0], func() error { return members[0].post("/threads", body) })
	return thread
}

// planMessages sends lines from start on. The lines after a member's last own one stay unread for them.
func (s *seeder) planMessages(thread conversation, start time.Time, lines []chatLine) {
	var previousID uuid.UUID
	for index, line := range lines {
		at := start.Add(time.Duration(index) * messageInterval)
		id := deriveID("message", thread.getPath(), at.Format(time.RFC3339))
		mentioned := slices.DeleteFunc(slices.Clone(thread.members), func(m *member) bool { return !strings.Contains(line.body, "@"+m.name) })
		body := object{"id": id, "body": line.body, "mention_ids": listMemberIDs(mentioned), "card": line.card}
		if line.isReply {
			body["reply_to_id"] = previousID
		}
		previousID = id
		s.addEvent(at, line.sender, func() error {
			if line.hasPhoto {
				photo, err := line.sender.uploadPhoto("gauge.jpg", drawGauge())
				if err != nil {
					return err
				}
				body["image_file_id"] = photo.ID
			}
			return line.sender.post(thread.getPath()+"/messages", body)
		})
	}
}

func listMemberIDs(members []*member) []uuid.UUID {
	return page.Map(members, func(m *member) uuid.UUID { return m.id })
}
