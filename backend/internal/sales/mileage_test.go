package sales_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/page"
)

func postClaim(claimant *apitest.Client, data JSON, items any) *apitest.Response {
	return claimant.Post("/requests", JSON{"template_id": claimant.FindForm(api.RequestKindExpense).ID, "data": data, "items": items})
}

func postMileage(claimant *apitest.Client, sessionID uuid.UUID, distanceM float64, reason string) *apitest.Response {
	mileage := JSON{"session_id": sessionID, "distance_m": distanceM, "reason": reason}
	return postClaim(claimant, JSON{}, []JSON{{"category": "Mileage", "amount_minor": 999_999, "date": "2027-03-01", "mileage": mileage}})
}

// startPaidTrip sets a rate of 45 minor units a mile, and gives Colleague the finance permission.
func startPaidTrip(t *testing.T) (trip, api.Customer) {
	trip, customer := startCustomerTrip(apitest.New(t))
	trip.Admin.PatchMember(trip.Colleague, JSON{"permissions": []string{"finance"}}).RequireSuccess()
	trip.Colleague.Put("/mileage/settings", JSON{"unit": "mi", "rate_minor": 45}).RequireSuccess()
	return trip, customer
}

func TestVisitBecomesPaidMileageCostOfCustomer(t *testing.T) {
	trip, customer := startPaidTrip(t)
	worker, finance := trip.Worker, trip.Colleague
	require.False(t, trip.getRoute(worker).CanClaimMileage)
	trip.finish()

	visit := listActivities(worker, customer)[0]
	require.Equal(t, []any{api.ActivityTypeVisit, 3600, "2027-03-01"}, []any{visit.Type, *visit.DurationS, visit.WorkDate.String()})

	require.True(t, trip.getRoute(worker).CanClaimMileage)
	quote := apitest.Decode[api.MileageQuote](worker.Get("/mileage/quote?date=2027-03-01"))
	claim := apitest.Decode[api.Request](postClaim(worker, JSON{"customer_id": quote.Customers[0].ID}, quote.Items))
	require.Equal(t, []int{560, 560}, []int{quote.Items[0].AmountMinor, claim.TotalMinor})
	require.False(t, trip.getRoute(worker).CanClaimMileage)

	detail := trip.Manager.LoadRequest(claim).Detail
	require.Equal(t, "Alder", detail.Labels[customer.ID.String()])
	require.InDelta(t, detail.Route.DistanceM, detail.Items[0].Mileage.RecordedDistanceM, 1)
	trip.Manager.Approve(claim)

	finance.Post("/claims/payments", JSON{"request_ids": []uuid.UUID{claim.ID}, "paid_on": "2027-03-01", "reference": "BACS 1"}).RequireSuccess()

	costs := apitest.Decode[api.CostPage](worker.Get(getCustomerPath(customer) + "/costs"))
	require.Equal(t, []any{560, true, claim.ID}, []any{costs.TotalMinor, costs.Items[0].IsPaid, *costs.Items[0].RequestID})
}

// submitMileageClaim returns a pending claim for a finished trip.
func submitMileageClaim(t *testing.T) (trip, api.Request) {
	trip, _ := startPaidTrip(t)
	trip.finish()
	return trip, apitest.Decode[api.Request](postMileage(trip.Worker, trip.sessionID, 20_000, ""))
}

func listRouteViewerIDs(member *apitest.Client) []uuid.UUID {
	views := apitest.Decode[api.RouteViewPage](member.Get("/route-views")).Items
	return page.Map(views, func(view api.RouteView) uuid.UUID { return view.Viewer.ID })
}

func TestClaimHasItsRouteForTheMemberTheirManagerAndAdmins(t *testing.T) {
	trip, claim := submitMileageClaim(t)

	for _, viewer := range []*apitest.Client{trip.Worker, trip.Manager, trip.Admin} {
		require.Equal(t, new(trip.getRoute(viewer)), viewer.LoadRequest(claim).Detail.Route)
	}
}

func TestClaimHasNoRouteForFinanceOrAnApproverOutsideTheManagerChain(t *testing.T) {
	trip, claim := submitMileageClaim(t)
	trip.Admin.PatchMember(trip.Colleague, JSON{"permissions": []string{"finance", "hr"}}).RequireSuccess()
	trip.Admin.PostToRequest(claim, "reassign", JSON{"step": 0, "member_id": trip.OtherManager.ID}).RequireSuccess()

	require.Nil(t, trip.Colleague.LoadRequest(claim).Detail.Route)
	require.Nil(t, trip.OtherManager.LoadRequest(claim).Detail.Route)
}

func TestOnlyAnotherMemberWhoGetsTheClaimedRouteIsRecordedAsAViewer(t *testing.T) {
	trip, claim := submitMileageClaim(t)
	trip.Manager.Approve(claim)

	for _, viewer := range []*apitest.Client{trip.Worker, trip.Colleague, trip.Admin} {
		viewer.LoadRequest(claim)
	}

	require.Equal(t, []uuid.UUID{trip.Admin.ID}, listRouteViewerIDs(trip.Worker))
}

func TestSessionIsClaimedOnceUntilReleased(t *testing.T) {
	trip, _ := startPaidTrip(t)
	trip.finish()
	submit := func() *apitest.Response { return postMileage(trip.Worker, trip.sessionID, 20_000, "") }
	var claims []api.Request
	for _, response := range apitest.SendConcurrently(submit, submit, submit) {
		if response.Status == http.StatusCreated {
			claims = append(claims, apitest.Decode[api.Request](response))
		} else {
			response.RequireFieldError("items.0.mileage.session_id")
		}
	}
	require.Len(t, claims, 1)
	trip.Worker.PostToRequest(claims[0], "withdraw", nil).RequireSuccess()
	trip.Manager.Act(apitest.Decode[api.Request](submit()), api.ApprovalActionTypeReturn).RequireSuccess()
	trip.Manager.Act(apitest.Decode[api.Request](submit()), api.ApprovalActionTypeReject).RequireSuccess()
	submit().RequireSuccess()
}

func TestOnlyOwnFinishedSessionIsClaimable(t *testing.T) {
	trip, _ := startPaidTrip(t)
	postMileage(trip.Worker, trip.sessionID, 1000, "").RequireFieldError("items.0.mileage.session_id")
	trip.finish()
	postMileage(trip.Manager, trip.sessionID, 1000, "").RequireFieldError("items.0.mileage.session_id")
}

func TestLongerDistanceNeedsAReason(t *testing.T) {
	trip, _ := startPaidTrip(t)
	trip.finish()
	postMileage(trip.Worker, trip.sessionID, 25_000, " ").RequireFieldError("items.0.mileage.reason")
}

func TestDistanceHasAMaximum(t *testing.T) {
	trip, _ := startPaidTrip(t)
	trip.finish()
	postMileage(trip.Worker, trip.sessionID, 1e300, "Detour").RequireFieldError("items.0.mileage.distance_m")
}

func TestMileageAmountRoundsHalfUp(t *testing.T) {
	trip, _ := startPaidTrip(t)
	trip.finish()
	const distanceM = 12.5 * 1609.344
	require.Equal(t, 563, apitest.Decode[api.Request](postMileage(trip.Worker, trip.sessionID, distanceM, "Detour")).TotalMinor)
}

func TestManagerCannotSetTheRate(t *testing.T) {
	manager := apitest.New(t).NewTeam().Manager
	manager.Put("/mileage/settings", JSON{"unit": "km", "rate_minor": 30}).RequireStatus(http.StatusForbidden)
}

func TestRateHasAtMostTwoDecimals(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.Put("/mileage/settings", JSON{"unit": "km", "rate_minor": 65.555}).RequireFieldError("rate_minor")
	admin.Put("/mileage/settings", JSON{"unit": "km", "rate_minor": 65.55}).RequireSuccess()
}

func TestCostHidesClaimThatViewerCannotOpen(t *testing.T) {
	trip, customer := startCustomerTrip(apitest.New(t))
	items := []JSON{{"category": "Meals", "amount_minor": 1250, "date": "2027-03-01"}}
	trip.Manager.Approve(apitest.Decode[api.Request](postClaim(trip.Worker, JSON{"customer_id": customer.ID}, items)))
	costs := apitest.Decode[api.CostPage](trip.Colleague.Get(getCustomerPath(customer) + "/costs"))
	require.Equal(t, []api.Cost{{Date: api.Date{Time: getTime(1, 0, 0)}, TotalMinor: 1250}}, costs.Items)
}
