package timesheets_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"daymark/backend/internal/apitest"
)

func TestExtremeDatesCauseNoServerError(t *testing.T) {
	admin := apitest.New(t).RegisterIn("Pacific/Kiritimati", "USD")
	template := admin.AddTemplate("22:00", "06:00", nil)

	for _, date := range []string{"0000-01-01", "0001-01-01", "1900-01-01", "2200-12-31", "9999-12-31"} {
		dates, instant := fmt.Sprintf("?from=%s&to=%s", date, date), date+"T23:59:59-12:00"
		responses := []*apitest.Response{
			admin.Post("/shifts", JSON{"member_id": admin.ID, "date": date, "template_id": template.ID}),
			admin.Post("/clock", JSON{"type": "out", "at": instant, "sent_at": instant}),
			admin.Post("/timesheets/locks", JSON{"from": date, "to": date}),
			admin.Post("/schedule/autofill", JSON{"week_start": date}),
			admin.Post("/holidays", JSON{"date": date, "name": "Holiday"}),
			admin.SubmitLeave(date, date),
			admin.Submit("overtime", JSON{"date": date, "minutes": 1}),
			admin.Submit("correction", JSON{"date": date, "clock_in_at": instant, "reason": "Forgot"}),
		}
		for _, path := range []string{
			"/shifts" + dates, "/holidays" + dates, "/leave/absences" + dates, "/timesheets" + dates, "/timesheets/exceptions" + dates,
			"/timesheets/adjustments" + dates, "/timesheets/members/" + admin.ID.String() + dates, "/timesheets/export" + dates + "&format=xlsx",
			"/attendance?month=" + date[:7], "/team/attendance?date=" + date, "/schedule?week_start=" + date,
		} {
			responses = append(responses, admin.Get(path))
		}

		for index, status := range apitest.ListStatuses(responses) {
			assert.Less(t, status, http.StatusInternalServerError, "call %d with date %s", index, date)
			assert.NotEqual(t, http.StatusNotFound, status, "call %d with date %s", index, date)
		}
	}
}
