package expenses_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestClaimantSeesPaymentDateAndReference(t *testing.T) {
	team := newTeam(t)
	claim := approveClaim(team, 100)
	require.Contains(t, team.Colleague.LoadRequest(claim).Detail.AllowedOperations, api.RequestOperationPay)
	team.Colleague.Post("/claims/payments", buildPayment("2027-03-01", claim)).RequireSuccess()

	payment := team.Worker.LoadRequest(claim).Detail.Payment
	require.Equal(t, []string{"2027-03-01", "BACS 17", "Cal Colleague"}, []string{payment.PaidOn.String(), payment.Reference, payment.PaidByName})
	require.Equal(t, "“Expense claim” was paid on 1 Mar 2027. Reference: BACS 17", team.Worker.ListNotifications()[0].Body)
}

func TestRepeatedPaymentPaysOnce(t *testing.T) {
	team := newTeam(t)
	payment := buildPayment("2027-03-01", approveClaim(team, 100))
	pay := func() *apitest.Response { return team.Colleague.Post("/claims/payments", payment) }
	require.Equal(t, []int{204, 204}, apitest.ListStatuses(apitest.SendConcurrently(pay, pay)))
	team.Admin.Post("/claims/payments", payment).RequireError(http.StatusConflict, "id_conflict")
	require.Len(t, team.Worker.ListNotifications(), 2, "one approval and one payment")
}

func TestConcurrentPaymentsHaveOneWinner(t *testing.T) {
	team := newTeam(t)
	claim := approveClaim(team, 100)
	pay := func() *apitest.Response {
		return team.Colleague.Post("/claims/payments", buildPayment("2027-03-01", claim))
	}
	require.ElementsMatch(t, []int{204, 409}, apitest.ListStatuses(apitest.SendConcurrently(pay, pay)))
}

func TestPaymentIsAllOrNone(t *testing.T) {
	team := newTeam(t)
	approved := approveClaim(team, 100)
	team.Colleague.Post("/claims/payments", buildPayment("2027-03-01", approved, submitClaim(team.Worker, buildItem(200)))).RequireError(http.StatusConflict, "not_approved")
	team.Colleague.Post("/claims/payments", buildPayment("2027-03-01", approved, submitClaim(team.Outsider, buildItem(300)))).RequireStatus(http.StatusNotFound)
	require.Equal(t, []int{100}, listAmounts(team.Worker, "status=to_pay"))
}

func readExport(t *testing.T, client *apitest.Client, query string) [][]string {
	response := client.Get("/claims/export?format=csv&" + query)
	response.RequireSuccess()
	rows, err := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(response.Body, []byte("\ufeff")))).ReadAll()
	require.NoError(t, err)
	return rows[1:]
}

func TestExportHasOneRowPerLine(t *testing.T) {
	team := newTeam(t)
	claim := team.Manager.Approve(submitClaim(team.Worker, buildItem(29, JSON{"note": "午餐"}), buildItem(1999)))
	rows := readExport(t, team.Colleague, "status=to_pay&from=2027-03-01&to=2027-03-01")
	require.Len(t, rows, 2)
	require.Equal(t, []string{
		claim.ID.String(), "Expense claim", "Wen Worker", team.Worker.Email, "2027-03-01", "2027-02-26", "Meals", "0.29", "USD", "午餐", "No", "", "", "", "",
	}, rows[0])
}

func TestExportDatesPaidClaimsByPayment(t *testing.T) {
	team := newTeam(t)
	team.Colleague.Post("/claims/payments", buildPayment("2027-03-05", approveClaim(team, 100))).RequireSuccess()
	require.Len(t, readExport(t, team.Colleague, "status=paid"), 1)
	require.Empty(t, readExport(t, team.Colleague, "status=paid&to=2027-03-04"))
}

func TestExportNamesTheProjectAndTheCustomer(t *testing.T) {
	team := newTeam(t)
	project := team.Worker.CreateProject()
	customer := apitest.Decode[api.Customer](team.Worker.Post("/customers", JSON{"name": "Alder"}))
	body := buildClaim(team.Worker, buildItem(100))
	body["data"] = JSON{"project_id": project.ID, "customer_id": customer.ID}
	team.Worker.Post("/requests", body).RequireSuccess()

	row := readExport(t, team.Colleague, "status=pending")[0]

	require.Equal(t, []string{project.Name, "Alder"}, row[len(row)-2:])
}
