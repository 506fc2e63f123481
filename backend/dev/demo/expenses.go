package demo

import (
	"fmt"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
)

// expense is one line of a claim. It has a receipt if it names a merchant.
type expense struct {
	category, note, merchant string
	amountMinor              int
}

func planClaims(s *seeder) {
	engineer, employee := s.findMember(fieldEngineerName), s.findMember(employeeName)
	manager, finance := s.findMember(fieldManagerName), s.findMember(financeName)
	approval := approveBy(manager, "")

	paidID := s.planRequest(s.buildClaim(engineer, -13, "Gas safety course, Leeds", []expense{
		{"Transport", "Return to Leeds", "Northern Link Rail", 118_40},
		{"Lodging", "One night", "The Aire Street Inn", 132_00},
		{"Meals", "Dinner", "Copper Kettle", 21_75},
	}, approval, approveBy(finance, "")))
	s.addEvent(s.getTime(-6, 15), finance, func() error {
		return finance.post("/claims/payments", object{
			"id": deriveID("payment"), "request_ids": []uuid.UUID{paidID}, "paid_on": formatDate(s.getDate(-6)), "reference": "BACS 20417",
		})
	})
	s.planRequest(s.buildClaim(engineer, -4, "Parts for Fenwick Dental", []expense{
		{"Supplies", "Isolation valves", "Hoxton Trade Counter", 46_80},
	}, approval))
	projectClaim := s.buildClaim(engineer, -7, "Boiler flue parts", []expense{
		{"Supplies", "Flue elbows and seals", "Hoxton Trade Counter", 84_20},
	}, approval)
	projectClaim.data["project_id"] = deriveProjectID(boilerProjectName)
	s.planRequest(projectClaim)
	pendingID := s.planRequest(s.buildClaim(engineer, -1, "Call-out at Meridian", []expense{
		{"Meals", "Lunch", "Copper Kettle", 12_50},
		{"Transport", "Parking", "Dockside Car Park", 7_25},
	}))
	s.planComment(pendingID, s.getTime(-1, 16), manager, "Was the visitors’ bay full again? I’ll raise it with their site manager.")

	s.planRequest(s.buildClaim(employee, -8, "Taxi after late shift", []expense{{"Transport", "Taxi home", "", 28_60}},
		decision{manager, api.ApprovalActionTypeReturn, "Please attach the receipt."}))
	s.planRequest(s.buildClaim(employee, -3, "Office supplies", []expense{{"Supplies", "Label printer tape", "Quill & Co", 34_99}}, approval))
	draft := s.buildClaim(employee, -1, "Team breakfast", []expense{{"Meals", "Pastries", "Rye & Rise Bakery", 26_40}})
	draft.isDraft = true
	s.planRequest(draft)

	s.planRequest(s.buildClaim(s.findMember("Grace Okafor"), -2, "Emergency pump hire", []expense{
		{"Other", "Pump hire, 2 days", "Thames Tool Hire", 286_00},
	}, approveBy(manager, "Agreed on the phone.")))
	s.planRequest(s.buildClaim(s.findMember("Dmitri Volkov"), -10, "Parking fine", []expense{{"Other", "Penalty charge", "", 65_00}},
		decision{manager, api.ApprovalActionTypeReject, "We can’t reimburse fines, sorry."}))
	withdrawer := s.findMember("Hana Sato")
	withdrawnID := s.planRequest(s.buildClaim(withdrawer, -9, "Safety boots", []expense{{"Supplies", "Safety boots", "Hoxton Trade Counter", 59_95}}))
	s.addEvent(s.getTime(-9, 14), withdrawer, func() error { return withdrawer.post("/requests/"+withdrawnID.String()+"/withdraw", nil) })
}

// buildClaim returns a claim that is submitted on dayOffset for the expenses of the day before.
func (s *seeder) buildClaim(member *member, dayOffset int, title string, expenses []expense, decisions ...decision) request {
	date := s.getDate(dayOffset - 1)
	addItems := func(body object) error {
		items := make([]object, len(expenses))
		for index, expense := range expenses {
			items[index] = object{"category": expense.category, "amount_minor": expense.amountMinor, "date": formatDate(date), "note": expense.note}
			if expense.merchant == "" {
				continue
			}
			file, err := member.uploadReceipt(expense, date)
			if err != nil {
				return fmt.Errorf("upload receipt of %q: %w", title, err)
			}
			items[index]["receipt_file_id"] = file.ID
		}
		body["items"] = items
		return nil
	}
	return request{
		member: member, kind: api.RequestKindExpense, at: s.getTime(dayOffset, 10),
		data: object{"title": title}, prepare: addItems, decisions: decisions,
	}
}
