package account_test

import (
	"testing"

	"daymark/backend/internal/apitest"
)

type JSON = apitest.JSON

func TestMain(m *testing.M) { apitest.RunMain(m) }
