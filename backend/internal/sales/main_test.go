package sales_test

import (
	"maps"
	"testing"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/page"
)

type JSON = apitest.JSON

func TestMain(m *testing.M) { apitest.RunMain(m) }

var getTime = apitest.GetMarchTime

func merge(body JSON, overrides []JSON) JSON {
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	return body
}

func buildPosition(lat float64) JSON {
	return JSON{"lat": lat, "lng": 10, "radius_m": 100}
}

func addCustomer(client *apitest.Client, name string, fields ...JSON) api.Customer {
	return apitest.Decode[api.Customer](client.Post("/customers", merge(JSON{"name": name}, fields)))
}

func addOpportunity(client *apitest.Client, customer api.Customer, fields ...JSON) api.Opportunity {
	body := merge(JSON{"customer_id": customer.ID, "title": "Boiler contract", "amount_minor": 5000}, fields)
	return apitest.Decode[api.Opportunity](client.Post("/opportunities", body))
}

func getCustomerPath(customer api.Customer) string {
	return "/customers/" + customer.ID.String()
}

func getOpportunityPath(opportunity api.Opportunity) string {
	return "/opportunities/" + opportunity.ID.String()
}

func listCustomerNames(client *apitest.Client, query string) []string {
	customers := apitest.Decode[api.CustomerPage](client.Get("/customers?" + query))
	return page.Map(customers.Items, func(customer api.Customer) string { return customer.Name })
}

func listActivities(client *apitest.Client, customer api.Customer) []api.Activity {
	return apitest.Decode[api.ActivityPage](client.Get(getCustomerPath(customer) + "/activities")).Items
}

func listOpportunities(client *apitest.Client, query string) []api.Opportunity {
	return apitest.Decode[api.OpportunityPage](client.Get("/opportunities?" + query)).Items
}

func getLeadTotal(client *apitest.Client, query string) api.StageTotal {
	return apitest.Decode[api.Pipeline](client.Get("/pipeline?" + query)).Stages[0]
}
