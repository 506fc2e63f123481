package account_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/dev/demo"
	"daymark/backend/internal/account"
	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

const routeLat = 51.50731

// recordRoute clocks a field member in and uploads one point, both at routeLat.
func recordRoute(worker *apitest.Client) {
	clockIn := worker.ClockAt("in", apitest.GetMarchTime(1, 9, 0), apitest.BuildFix(routeLat), JSON{"tracking_enabled": true})
	point := apitest.BuildFix(routeLat)
	point["at"] = apitest.GetMarchTime(1, 9, 10)
	worker.Env.Clock.Set(apitest.GetMarchTime(1, 9, 15))
	result := apitest.Decode[api.TrackBatchResult](worker.Post("/track/batch", JSON{"session_id": clockIn.ID, "points": []JSON{point}}))
	require.Equal(worker.Env.T, 1, result.AcceptedCount)
}

// seedDemo returns the admin of an organisation that has records of every domain.
func seedDemo(t *testing.T, env *apitest.Env) *apitest.Client {
	require.NoError(t, demo.Seed(t.Context(), env.Server.Handler, env.Database.Pool, env.Clock, false))
	return env.NewClient(env.NewAnonymousClient().Post("/auth/login", JSON{"email": "admin@northwind.test", "password": demo.Password}))
}

// listTablesContaining returns the tenant tables in which a row of the organisation contains text.
func listTablesContaining(t *testing.T, env *apitest.Env, orgID uuid.UUID, text string) []string {
	tables, err := account.ListTenantTables(t.Context(), env.Database)
	require.NoError(t, err)
	var names []string
	for _, table := range tables {
		var isFound bool
		query := "SELECT EXISTS (SELECT FROM " + table.Name + " t WHERE org_id = $1 AND strpos(t::text, $2) > 0)"
		require.NoError(t, env.Database.Pool.QueryRow(t.Context(), query, orgID, text).Scan(&isFound))
		if isFound {
			names = append(names, table.Name)
		}
	}
	return names
}
