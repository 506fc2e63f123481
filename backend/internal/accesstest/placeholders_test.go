package accesstest_test

import (
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

const (
	messageText   = "Door code 4411"
	threadMembers = owner | colleague
)

// placeholder is the value of a $name.
type placeholder struct {
	// viewers are the callers whose responses may contain the id of the record. It is 0 for a value that is no id.
	viewers access
	create  func(*recordSet) string
}

func listPlaceholders() map[string]placeholder {
	return map[string]placeholder{
		"unique":      {0, func(*recordSet) string { return uuid.NewString() }},
		"new_id":      {0, func(*recordSet) string { return uuid.NewString() }},
		"password":    {0, func(*recordSet) string { return apitest.Password }},
		"monday":      {0, newMondayGenerator(1)},
		"past_monday": {0, newMondayGenerator(-1)},
		"email":       {0, newFieldReader("email", admin, "GET /members/$member", "")},
		"invite_code": {0, newFieldReader("code", admin, "POST /invites", `{"role":"employee"}`)},
		"type_filter": {0, func(s *recordSet) string { return s.resolve("leave_type") }},
		"reset_code":  {0, newFieldReader("code", admin, "POST /members/$member/reset-code", "")},

		"owner":      {members, newMemberReader(owner)},
		"colleague":  {members, newMemberReader(colleague)},
		"manager":    {members, newMemberReader(manager)},
		"member":     {public, func(s *recordSet) string { return s.clients[admin].AddMember("Nia New", nil).ID.String() }},
		"imported":   {members, importMember},
		"invite":     {admin, newCreator(admin, "POST /invites", `{"role":"employee"}`)},
		"site":       {members, newCreator(admin, "POST /sites", siteBody)},
		"department": {members, newCreator(admin, "POST /departments", nameBody)},

		"template": {members, newCreator(admin, "POST /shift-templates", `{"name":"Day","start":"09:00","end":"17:00"}`)},
		"shift":    {chain | colleague | hr, newCreator(manager, "POST /shifts", shiftBody)},
		"batch":    {manager | admin, applyAutofill},
		"session":  {chain | hr, recordRoute},
		"visit":    {chain, findVisit},
		"lock":     {managers | hr, newCreator(hr, "POST /timesheets/locks", lockBody)},

		"flow":             {members, newCreator(admin, "POST /approval-flows", `{"name":"$unique","steps":[{"type":"manager"}]}`)},
		"form":             {members, newCreator(admin, "POST /form-templates", formBody)},
		"request":          {chain, newCreator(owner, "POST /requests", requestBody)},
		"returned_request": {chain, newDecider("return", newCreator(owner, "POST /requests", requestBody))},
		"draft":            {owner, newCreator(owner, "PUT /requests/$new_id/draft", requestBody)},
		"leave_form":       {members, newFormFinder(api.RequestKindLeave)},
		"claim_form":       {members, newFormFinder(api.RequestKindExpense)},
		"leave":            {chain | hr, newDecider("approve", newCreator(owner, "POST /requests", leaveBody))},
		"claim":            {chain | finance, newDecider("approve", newCreator(owner, "POST /requests", claimBody))},
		"receipt":          {chain | finance, newPhotoUploader(owner)},
		"attached_receipt": {chain | finance, func(s *recordSet) string { s.resolve("claim"); return s.resolve("receipt") }},
		"upload":           {owner, newPhotoUploader(owner)},
		"leave_type":       {members, newCreator(hr, "POST /leave/types", `{"name":"$unique","allowance_days":10}`)},
		"holiday":          {members, newCreator(hr, "POST /holidays", `{"date":"$past_monday","name":"Founding"}`)},
		"category":         {members, newCreator(finance, "POST /expense-categories", nameBody)},

		"thread":  {threadMembers, newCreator(owner, "POST /threads", `{"title":"Crew","member_ids":["$colleague"]}`)},
		"image":   {threadMembers, newPhotoUploader(owner)},
		"message": {threadMembers, newCreator(owner, "POST /threads/$thread/messages", `{"body":"`+messageText+`","image_file_id":"$image"}`)},
		"project": {chain, newCreator(owner, "POST /projects", `{"name":"Door refit"}`)},
		"task":    {chain, newCreator(owner, "POST /tasks", `{"title":"Door parts","project_id":"$project","assignee_id":"$owner"}`)},

		"customer": {chain, newCreator(owner, "POST /customers", `{"name":"Door Ltd"}`)},
		// A claim shows finance what it is a cost of.
		"claimed_project":  {chain | finance, newCreator(owner, "POST /projects", nameBody)},
		"claimed_customer": {chain | finance, newCreator(owner, "POST /customers", nameBody)},
		"opportunity":      {chain, newCreator(owner, "POST /opportunities", opportunityBody)},

		"announcement":  {chain | colleague | hr, newCreator(manager, "POST /announcements", announcementBody)},
		"resource":      {members, newCreator(admin, "POST /resources", resourceBody)},
		"booking":       {members, newCreator(owner, "POST /bookings", bookingBody)},
		"asset":         {hr | admin, newCreator(hr, "POST /assets", nameBody)},
		"issued_asset":  {owner | hr | admin, issueAsset},
		"policy_file":   {members, newCreator(hr, "POST /files", documentUpload)},
		"document":      {members, newCreator(hr, "POST /documents", documentBody)},
		"document_file": {members, func(s *recordSet) string { s.resolve("document"); return s.resolve("policy_file") }},
	}
}

// newCreator returns a function that sends request as caller and returns the id in the response.
func newCreator(caller access, request, body string) func(*recordSet) string {
	return newFieldReader("id", caller, request, body)
}

func newFieldReader(field string, caller access, request, body string) func(*recordSet) string {
	return func(s *recordSet) string {
		return apitest.Decode[apitest.JSON](s.clients[caller].send(request, body, s.resolve))[field].(string)
	}
}

// newDecider returns a function that submits a request and takes action on it as manager.
func newDecider(action string, submit func(*recordSet) string) func(*recordSet) string {
	return func(s *recordSet) string {
		return newCreator(manager, "POST /requests/"+submit(s)+"/actions", `{"action":"`+action+`","step":0}`)(s)
	}
}

// newMondayGenerator returns a function that returns an unused Monday, in the future for direction 1 and in the past for -1.
func newMondayGenerator(direction int) func(*recordSet) string {
	return func(s *recordSet) string {
		s.weekCount++
		return apitest.StartTime.AddDate(0, 0, 7*direction*s.weekCount).Format(time.DateOnly)
	}
}

func newMemberReader(caller access) func(*recordSet) string {
	return func(s *recordSet) string { return s.clients[caller].ID.String() }
}

func newFormFinder(kind api.RequestKind) func(*recordSet) string {
	return func(s *recordSet) string { return s.clients[admin].FindForm(kind).ID.String() }
}

func newPhotoUploader(caller access) func(*recordSet) string {
	return func(s *recordSet) string { return s.clients[caller].UploadPhoto().ID.String() }
}

func importMember(s *recordSet) string {
	email := apitest.GenerateEmail()
	s.clients[admin].Import("Name,Email", "Ida,"+email)
	return s.clients[admin].FindMember(email).ID.String()
}

func applyAutofill(s *recordSet) string {
	batchID := uuid.NewString()
	s.clients[manager].send("POST /schedule/autofill", `{"id":"`+batchID+`","week_start":"$monday","member_ids":["$colleague"]}`, s.resolve).RequireSuccess()
	return batchID
}

func findVisit(s *recordSet) string {
	s.resolve("session")
	return apitest.Decode[api.Route](s.clients[owner].Get("/route")).Visits[0].ID.String()
}

func issueAsset(s *recordSet) string {
	assetID := newCreator(hr, "POST /assets", nameBody)(s)
	return newCreator(hr, "POST /assets/"+assetID+"/issue", `{"member_id":"$owner"}`)(s)
}
