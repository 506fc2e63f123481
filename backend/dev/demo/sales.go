package demo

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
)

const customerRadiusM = 80

// customerDetails follows the order of customerPlaces. The phone numbers are in the range reserved for fiction.
var customerDetails = []struct{ address, contactName, contactTitle, phone, email string }{
	{"14 Chancery Lane, WC2A 1PL", "Helen Finch", "Practice manager", "+44 20 7946 0112", "helen@alderfinch.test"},
	{"Whiston Road, E2 8RS", "Owen Pryce", "Site manager", "+44 20 7946 0187", "o.pryce@brightwell.test"},
	{"32 Graham Street, N1 8JX", "Nadia Karim", "Building manager", "+44 20 7946 0243", "nadia@canalside.test"},
	{"7 Clerkenwell Green, EC1R 0DP", "Dr Anil Mehta", "Principal dentist", "+44 20 7946 0318", "anil@fenwickdental.test"},
	{"88 Wapping Lane, E1W 2RL", "Claire Dubois", "General manager", "+44 20 7946 0426", "claire@harbourlight.test"},
	{"21 Commercial Street, E1 6LP", "Tom Ashby", "Community lead", "+44 20 7946 0539", "tom@juniper.test"},
	{"5 Globe Road, E2 0LJ", "Margaret Osei", "Home manager", "+44 20 7946 0604", "margaret@larkfield.test"},
	{"120 Commercial Road, E14 7HG", "Wei Zhang", "Head of facilities", "+44 20 7946 0771", "wei.zhang@meridian.test"},
	{"46 Union Street, SE1 0LH", "Paul Keane", "Production manager", "+44 20 7946 0852", "paul@southbankprint.test"},
	{"9 Tanner Street, SE1 3LE", "Imogen Hart", "Market director", "+44 20 7946 0967", "imogen@tannersyard.test"},
}

// opportunity moves through stages, one every two days after its creation. Its dates are offsets from the first run.
type opportunity struct {
	customerIndex                      int
	title, ownerName, call, lostReason string
	amountMinor, createdOn, closesOn   int
	followUpOn                         *int
	stages                             []api.OpportunityStage
}

var (
	toQualified = []api.OpportunityStage{api.OpportunityStageQualified}
	toProposal  = []api.OpportunityStage{api.OpportunityStageQualified, api.OpportunityStageProposal}
	toWon       = []api.OpportunityStage{api.OpportunityStageQualified, api.OpportunityStageProposal, api.OpportunityStageWon}
	toLost      = []api.OpportunityStage{api.OpportunityStageQualified, api.OpportunityStageProposal, api.OpportunityStageLost}

	opportunities = []opportunity{
		{4, "Boiler plant replacement", fieldEngineerName, "Claire wants the work done before the Easter bookings.", "", 38_500_00, -16, 21, new(0), toProposal},
		{7, "Cooling maintenance, 3 years", fieldManagerName, "Wei is comparing three bids. Response time matters most.", "", 96_000_00, -24, 30, new(2), toProposal},
		{3, "Surgery ventilation upgrade", fieldEngineerName, "Dr Mehta can close surgery 2 on Fridays for the work.", "", 7_800_00, -9, 28, new(4), toQualified},
		{6, "Water hygiene contract", "Grace Okafor", "Their current contract ends in March.", "", 5_400_00, -11, 45, new(-1), toQualified},
		{5, "EV charging points", fieldEngineerName, "Tom asked for a price for four bays.", "", 12_200_00, -3, 60, new(7), nil},
		{9, "Drainage survey", "Aisha Rahman", "The east aisle floods after heavy rain.", "", 1_950_00, -2, 35, nil, nil},
		{1, "LED lighting refit", fieldEngineerName, "The governors meet next week to approve the budget.", "", 18_750_00, -30, -22, nil, toWon},
		{2, "Lift lobby heating", fieldManagerName, "The residents’ board has agreed in principle.", "", 9_300_00, -14, -7, nil, toWon},
		{8, "Compressor servicing", fieldManagerName, "Paul has a cheaper offer from the manufacturer.", "Stayed with the manufacturer’s service plan.", 4_100_00, -27, -18, nil, toLost},
	}
)

// planCustomers creates a customer at each of customerPlaces, shared with the field staff.
func planCustomers(s *seeder) {
	var fieldMemberIDs []uuid.UUID
	for _, member := range s.members {
		if member.isField {
			fieldMemberIDs = append(fieldMemberIDs, member.id)
		}
	}
	owners := []*member{s.findMember(fieldEngineerName), s.findMember(fieldManagerName)}
	for index, customer := range customerPlaces {
		details, owner := customerDetails[index], owners[index%len(owners)]
		s.addEvent(s.firstDate.Add(-9*time.Hour), owner, func() error {
			return owner.post("/customers", object{
				"id": customer.getID(), "name": customer.name, "address": details.address, "member_ids": fieldMemberIDs,
				"position": object{"lat": customer.Lat, "lng": customer.Lng, "radius_m": customerRadiusM},
				"contacts": []object{{"name": details.contactName, "title": details.contactTitle, "phone": details.phone, "email": details.email}},
			})
		})
	}
}

func planOpportunities(s *seeder) {
	for _, planned := range opportunities {
		id, customerID, owner := deriveID("opportunity", planned.title), customerPlaces[planned.customerIndex].getID(), s.findMember(planned.ownerName)
		body := object{
			"id": id, "customer_id": customerID, "title": planned.title, "amount_minor": planned.amountMinor,
			"expected_close_date": formatDate(s.getDate(planned.closesOn)),
		}
		if planned.followUpOn != nil {
			body["follow_up_date"] = formatDate(s.getDate(*planned.followUpOn))
		}
		s.addEvent(s.getTime(planned.createdOn, 11), owner, func() error { return owner.post("/opportunities", body) })
		s.addEvent(s.getTime(planned.createdOn+1, 14), owner, func() error {
			return owner.post("/customers/"+customerID.String()+"/activities", object{
				"id": deriveID("call", planned.title), "type": api.ActivityTypeCall, "body": planned.call, "opportunity_id": id,
			})
		})
		for index, stage := range planned.stages {
			s.addEvent(s.getTime(planned.createdOn+2*(index+1), 16), owner, func() error {
				return owner.send(http.MethodPatch, "/opportunities/"+id.String(), object{"stage": stage, "lost_reason": planned.lostReason}, nil)
			})
		}
	}
	engineer := s.findMember(fieldEngineerName)
	s.addEvent(s.getTime(-23, 10), engineer, func() error {
		return engineer.post("/opportunities/"+deriveID("opportunity", "LED lighting refit").String()+"/project", nil)
	})
}
