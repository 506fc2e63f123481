package scheduling_test

import (
	"maps"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

// weekStart is the Monday after the one on which each test's clock starts.
const weekStart = "2027-03-08"

func postBatch(client *apitest.Client, path string, fields JSON) *apitest.Response {
	body := JSON{"week_start": weekStart}
	maps.Copy(body, fields)
	return client.Post(path, body)
}

func runAutofill(client *apitest.Client, fields JSON) api.ScheduleBatch {
	return apitest.Decode[api.ScheduleBatch](postBatch(client, "/schedule/autofill", fields))
}

func undoBatch(client *apitest.Client, batch api.ScheduleBatch) *apitest.Response {
	return client.Delete("/schedule/batches/" + batch.ID.String())
}

func getSchedule(client *apitest.Client, query string) api.ScheduleWeek {
	return apitest.Decode[api.ScheduleWeek](client.Get("/schedule?week_start=" + weekStart + query))
}

func getDayTemplate(client *apitest.Client) api.ShiftTemplate {
	return listTemplates(client, "").Items[0]
}

func setHeadcount(admin *apitest.Client, template api.ShiftTemplate, headcount ...int) {
	admin.Patch("/shift-templates/"+template.ID.String(), JSON{"required_headcount": headcount}).RequireSuccess()
}

func takeLeave(member, approver *apitest.Client, date string) {
	approver.Approve(apitest.Decode[api.Request](member.Submit(api.RequestKindLeave, JSON{"start_date": date, "end_date": date})))
}

func listShiftDates(shifts []api.Shift, member *apitest.Client) []string {
	var dates []string
	for _, shift := range shifts {
		if shift.MemberID == member.ID {
			dates = append(dates, shift.Date.String())
		}
	}
	return dates
}
