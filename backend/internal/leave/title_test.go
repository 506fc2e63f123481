package leave_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestTitleNamesTheTypeAsLeave(t *testing.T) {
	admin := apitest.New(t).Register()

	for typeName, expectedTitle := range map[string]string{
		"Study": "Study leave", "Parental leave": "Parental leave", "Time off in lieu": "Time off in lieu", "Leave": "Leave", "年假": "年假",
	} {
		leaveType := apitest.Decode[api.LeaveType](admin.Post("/leave/types", JSON{"name": typeName}))
		request := submitLeave(admin, "2027-03-08", "2027-03-08", JSON{"leave_type_id": leaveType.ID})

		require.Equal(t, expectedTitle, request.Title)
		admin.PostToRequest(request, "withdraw", nil).RequireSuccess()
	}
}
