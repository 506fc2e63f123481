package demo

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
)

const (
	// decisionDelay is the time between a submission and each of its decisions.
	decisionDelay = 2 * time.Hour
	// financeThresholdMinor is the amount from which finance approves after the manager.
	financeThresholdMinor = 250_00
	purchaseFormName      = "Purchase"
)

// request is a submission and what follows it.
type request struct {
	member *member
	kind   api.RequestKind
	// formName chooses among the forms of kind. Empty means the first.
	formName string
	at       time.Time
	data     object
	// prepare, if set, runs just before the submission and may add to its body.
	prepare   func(body object) error
	isDraft   bool
	decisions []decision
}

// decision is an action on the step whose index is the decision's own.
type decision struct {
	actor   *member
	action  api.ApprovalActionType
	comment string
}

func approveBy(actor *member, comment string) decision {
	return decision{actor, api.ApprovalActionTypeApprove, comment}
}

// planRequest adds the events of r and returns its id.
func (s *seeder) planRequest(r request) uuid.UUID {
	id := deriveID("request", r.member.name, string(r.kind), r.at.Format(time.RFC3339))
	path := "/requests/" + id.String()
	s.addEvent(r.at, r.member, func() error {
		form, err := r.member.findForm(r.kind, r.formName)
		if err != nil {
			return err
		}
		body := object{"id": id, "template_id": form.ID, "data": maps.Clone(r.data)}
		if r.prepare != nil {
			if err := r.prepare(body); err != nil {
				return err
			}
		}
		if r.isDraft {
			return r.member.send(http.MethodPut, path+"/draft", body, nil)
		}
		return r.member.post("/requests", body)
	})
	for step, decision := range r.decisions {
		body := object{"action": decision.action, "step": step}
		if decision.comment != "" {
			body["comment"] = decision.comment
		}
		s.addEvent(r.at.Add(time.Duration(step+1)*decisionDelay), decision.actor, func() error { return decision.actor.post(path+"/actions", body) })
	}
	return id
}

func (s *seeder) planComment(requestID uuid.UUID, at time.Time, author *member, comment string) {
	s.addEvent(at, author, func() error {
		return author.post("/requests/"+requestID.String()+"/comments", object{"id": deriveID("comment", comment), "comment": comment})
	})
}

func (c *client) findForm(kind api.RequestKind, name string) (api.FormTemplate, error) {
	return findItem(c, "/form-templates", func(form api.FormTemplate) bool { return form.Kind == kind && (name == "" || form.Name == name) })
}

// findItem returns the first match on the first page of a list. Without one it returns a 404 refusal.
func findItem[Item any](c *client, path string, matches func(Item) bool) (item Item, err error) {
	var page struct{ Items []Item }
	if err := c.send(http.MethodGet, path, nil, &page); err != nil {
		return item, err
	}
	index := slices.IndexFunc(page.Items, matches)
	if index < 0 {
		return item, &responseError{method: http.MethodGet, path: path, status: http.StatusNotFound, body: fmt.Sprintf("no %T matches", item)}
	}
	return page.Items[index], nil
}

// planSpendingFlow sends claims and purchases to the manager, and larger ones on to finance.
func planSpendingFlow(s *seeder) {
	flowID := deriveID("flow", "spending")
	s.addEvent(s.firstDate.Add(-11*time.Hour), s.admin, func() error {
		return s.admin.post("/approval-flows", object{"id": flowID, "name": "Spending approval", "steps": []object{
			{"type": api.StepTypeManager},
			{"type": api.StepTypeRole, "ref": api.PermissionFinance, "min_amount_minor": financeThresholdMinor},
		}})
	})
	for kind, name := range map[api.RequestKind]string{api.RequestKindExpense: "", api.RequestKindGeneral: purchaseFormName} {
		s.addEvent(s.firstDate.Add(-10*time.Hour), s.admin, func() error {
			form, err := s.admin.findForm(kind, name)
			if err != nil {
				return err
			}
			body := object{"name": form.Name, "kind": kind, "flow_id": flowID, "fields": form.Fields}
			return s.admin.send(http.MethodPut, "/form-templates/"+form.ID.String(), body, nil)
		})
	}
}

func planGeneralRequests(s *seeder) {
	engineer, manager := s.findMember(fieldEngineerName), s.findMember(fieldManagerName)
	s.planRequest(request{
		member: engineer, kind: api.RequestKindGeneral, formName: purchaseFormName, at: s.getTime(-2, 10),
		data: object{
			"item": "Thermal imaging camera", "amount": 429_00, "needed_by": formatDate(s.getDate(14)),
			"reason": "For tracing leaks at Harbour Light Hotel without opening the walls.",
		},
		decisions: []decision{{manager, api.ApprovalActionTypeReturn, "Please add a second quote. The depot may also have one to lend."}},
	})
	s.planRequest(request{
		member: engineer, kind: api.RequestKindGeneral, formName: "Business trip", at: s.getTime(-1, 18), isDraft: true,
		data: object{"destination": "Birmingham", "start_date": formatDate(s.getDate(35)), "purpose": "Heat pump servicing course"},
	})
	s.planRequest(request{
		member: s.findMember("Luis Ferreira"), kind: api.RequestKindGeneral, formName: purchaseFormName, at: s.getTime(-3, 15),
		data: object{"item": "Cordless drain auger", "amount": 318_50, "reason": "The one in van 4 has burnt out."},
	})
	s.planRequest(request{
		member: manager, kind: api.RequestKindGeneral, formName: "General request", at: s.getTime(-2, 9),
		data: object{"subject": "Parking permit for van 6", "details": "The Hackney permit runs out at the end of the month."},
	})
}
