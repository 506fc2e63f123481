package files_test

import (
	"testing"

	"daymark/backend/internal/apitest"
)

func TestMain(m *testing.M) { apitest.RunMain(m) }
