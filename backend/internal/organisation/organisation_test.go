package organisation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestChangingTheCurrencyChangesItsExponent(t *testing.T) {
	updated := apitest.Decode[api.Organisation](apitest.New(t).Register().Patch("/organisation", JSON{"currency": "JPY"}))

	require.Zero(t, updated.CurrencyExponent)
}

func TestManagerCannotChangeTheOrganisation(t *testing.T) {
	manager := apitest.New(t).Register().AddMember("Mia", JSON{"role": "manager"})

	manager.Patch("/organisation", JSON{"name": "Mine"}).RequireStatus(http.StatusForbidden)
}
