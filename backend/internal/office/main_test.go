package office_test

import (
	"testing"

	"daymark/backend/internal/apitest"
)

type JSON = apitest.JSON

func TestMain(m *testing.M) { apitest.RunMain(m) }

func offboard(admin, member, successor *apitest.Client) {
	admin.Post("/members/"+member.ID.String()+"/offboard", JSON{"successor_id": successor.ID}).RequireSuccess()
}
