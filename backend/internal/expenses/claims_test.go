package expenses_test

import (
	"math"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/page"
)

func TestClaimTotalIsSumOfLines(t *testing.T) {
	claim := submitClaim(apitest.New(t).Register(), buildItem(29), buildItem(1999))
	require.Equal(t, []any{2028, api.RequestStatePending}, []any{claim.TotalMinor, claim.State})
}

func TestStoredLinesAlwaysAddUpToTotal(t *testing.T) {
	admin := apitest.New(t).Register()
	rapid.Check(t, func(t *rapid.T) {
		amounts := rapid.SliceOfN(rapid.IntRange(1, 10_000_000), 1, 50).Draw(t, "amounts")
		claim := admin.LoadRequest(submitClaim(admin, page.Map(amounts, func(amount int) JSON { return buildItem(amount) })...))
		expectedTotal := 0
		for _, amount := range amounts {
			expectedTotal += amount
		}
		require.Equal(t, amounts, page.Map(claim.Detail.Items, func(item api.ExpenseItem) int { return item.AmountMinor }))
		require.Equal(t, expectedTotal, claim.TotalMinor)
	})
}

func TestClaimHasOneToFiftyLines(t *testing.T) {
	admin := apitest.New(t).Register()
	postClaim(admin).RequireFieldError("items")
	postClaim(admin, slices.Repeat([]JSON{buildItem(1)}, 51)...).RequireFieldError("items")
}

func TestInvalidLineIsNamedByPath(t *testing.T) {
	admin := apitest.New(t).Register()
	for _, override := range []JSON{
		{"amount_minor": 0}, {"amount_minor": -1}, {"amount_minor": math.MaxInt}, {"category": "Yachts"},
		{"date": "0001-01-01"}, {"date": "2027-03-03"}, {"note": strings.Repeat("a", 4001)}, {"receipt_file_id": uuid.New()},
	} {
		for field := range override {
			postClaim(admin, buildItem(1), buildItem(1, override)).RequireFieldError("items.1." + field)
		}
	}
}

func TestLineMaximumIsNamedInOrganisationsCurrency(t *testing.T) {
	admin := apitest.New(t).RegisterIn("UTC", "KWD")
	submitClaim(admin, buildItem(10_000_000))
	require.Equal(t, "One expense can be at most 10000.000 KWD.", postClaim(admin, buildItem(10_000_001)).RequireFieldError("items.0.amount_minor"))
}

func TestDraftKeepsIncompleteLine(t *testing.T) {
	admin := apitest.New(t).Register()
	input := buildClaim(admin, buildItem(500), buildItem(0, JSON{"category": "", "note": "Taxi"}))
	draft := admin.LoadRequest(apitest.Decode[api.Request](admin.Put("/requests/"+uuid.NewString()+"/draft", input)))
	require.Equal(t, []any{500, "Taxi"}, []any{draft.TotalMinor, *draft.Detail.Items[1].Note})
	admin.Delete("/requests/" + draft.ID.String() + "/draft").RequireSuccess()
}

func TestResubmissionReplacesLines(t *testing.T) {
	team := newTeam(t)
	claim := submitClaim(team.Worker, buildItem(100), buildItem(200))
	team.Manager.Act(claim, api.ApprovalActionTypeReturn).RequireSuccess()
	team.Worker.PostToRequest(claim, "resubmit", JSON{"items": []JSON{buildItem(200)}}).RequireSuccess()
	claim = team.Worker.LoadRequest(claim)
	require.Equal(t, []any{200, 1, false}, []any{claim.TotalMinor, len(claim.Detail.Items), claim.Detail.Items[0].IsDuplicate})
}

func TestDuplicateLineIsShownToClaimantAndApprover(t *testing.T) {
	team := newTeam(t)
	submitClaim(team.Worker, buildItem(100))
	submitClaim(team.Colleague, buildItem(200))
	team.Manager.Act(submitClaim(team.Worker, buildItem(200)), api.ApprovalActionTypeReject).RequireSuccess()
	items := []JSON{buildItem(200), buildItem(100, JSON{"category": "meals"}), buildItem(100, JSON{"category": "Other"})}

	preview := apitest.Decode[api.RequestPreview](team.Worker.Post("/request-previews", buildClaim(team.Worker, items...)))
	require.Equal(t, []int{1}, preview.DuplicateItemIndexes)
	stored := team.Manager.LoadRequest(submitClaim(team.Worker, items...)).Detail.Items
	require.Equal(t, []bool{false, true, false}, page.Map(stored, func(item api.ExpenseItem) bool { return item.IsDuplicate }))
}

func TestFinanceSeesClaimAndReceipt(t *testing.T) {
	team := newTeam(t)
	receipt := team.Worker.UploadPhoto()
	claim := submitClaim(team.Worker, buildItem(100, JSON{"receipt_file_id": receipt.ID}))
	require.Equal(t, receipt.ID, *team.Colleague.LoadRequest(claim).Detail.Items[0].ReceiptFileID)
	team.Colleague.Download(receipt.ID).RequireSuccess()
	team.OtherManager.Download(receipt.ID).RequireStatus(http.StatusForbidden)
}

func TestListsSelectByOwnerAndStatus(t *testing.T) {
	team := newTeam(t)
	approveClaim(team, 100)
	submitClaim(team.Manager, buildItem(200))
	team.Worker.Put("/requests/"+uuid.NewString()+"/draft", buildClaim(team.Worker, buildItem(300))).RequireSuccess()

	require.ElementsMatch(t, []int{100, 300}, listAmounts(team.Worker, ""))
	require.Equal(t, []int{300}, listAmounts(team.Worker, "status=draft"))
	require.ElementsMatch(t, []int{100, 200}, listAmounts(team.Colleague, "everyone=true"))
	require.Equal(t, []int{100}, listAmounts(team.Colleague, "everyone=true&status=to_pay"))
	require.Empty(t, listAmounts(team.Colleague, "everyone=true&status=draft"))
}

func TestTotalsCountOpenClaimsAndThisYearsPayments(t *testing.T) {
	team := newTeam(t)
	submitClaim(team.Worker, buildItem(1))
	submitClaim(team.Manager, buildItem(2))
	approveClaim(team, 10)
	team.Colleague.Post("/claims/payments", buildPayment("2027-01-01", approveClaim(team, 100))).RequireSuccess()
	team.Colleague.Post("/claims/payments", buildPayment("2026-12-31", approveClaim(team, 1000))).RequireSuccess()
	listTotals := func(response *apitest.Response) []int {
		return page.Map(apitest.Decode[api.ClaimTotals](response).Totals, func(total api.ClaimTotal) int { return total.TotalMinor })
	}
	require.Equal(t, []int{0, 1, 0, 10, 100}, listTotals(team.Worker.Get("/claims/totals")))
	require.Equal(t, []int{0, 3, 0, 10, 100}, listTotals(team.Colleague.Get("/claims/totals?everyone=true")))
}

func TestFinanceOperationsRefuseManager(t *testing.T) {
	team := newTeam(t)
	manager, category, categoryPath := team.Manager, JSON{"name": "Fuel"}, "/expense-categories/"+uuid.NewString()
	for _, response := range []*apitest.Response{
		manager.Get("/claims?everyone=true"), manager.Get("/claims/totals?everyone=true"), manager.Get("/claims/export?format=csv&status=paid"),
		manager.Post("/claims/payments", buildPayment("2027-03-01", approveClaim(team, 100))),
		manager.Post("/expense-categories", category), manager.Put(categoryPath, category), manager.Delete(categoryPath),
	} {
		response.RequireStatus(http.StatusForbidden)
	}
}

func TestManagerListsAMembersClaimsWithoutDrafts(t *testing.T) {
	team := newTeam(t)
	submitClaim(team.Worker, buildItem(1250))
	team.Worker.Put("/requests/"+uuid.NewString()+"/draft", buildClaim(team.Worker, buildItem(725))).RequireSuccess()

	require.Equal(t, []int{1250}, listAmounts(team.Manager, "member_id="+team.Worker.ID.String()))
}

func TestAnotherManagerCannotListAMembersClaims(t *testing.T) {
	team := newTeam(t)

	team.OtherManager.Get("/claims?member_id=" + team.Worker.ID.String()).RequireStatus(403)
	team.OtherManager.Get("/claims/totals?member_id=" + team.Worker.ID.String()).RequireStatus(403)
}

func TestEveryonesClaimsAreSearchedByTitleAndClaimant(t *testing.T) {
	team := newTeam(t)
	submitClaim(team.Worker, buildItem(100))
	body := buildClaim(team.Colleague, buildItem(200))
	body["data"] = JSON{"title": "Café with Wen"}
	team.Colleague.Post("/requests", body).RequireSuccess()

	require.Equal(t, []int{200}, listAmounts(team.Admin, "everyone=true&q=cafe"))
	require.ElementsMatch(t, []int{100, 200}, listAmounts(team.Admin, "everyone=true&q=wen"))
	require.Empty(t, listAmounts(team.Admin, "everyone=true&q=wen&status=paid"))
}
