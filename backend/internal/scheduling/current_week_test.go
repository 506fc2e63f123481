package scheduling_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

// newAdminOnFriday returns a sole admin at 09:00 on the Friday of weekStart, when the Day shift starts.
func newAdminOnFriday(t *testing.T) *apitest.Client {
	env := apitest.New(t)
	env.Clock.Set(apitest.GetMarchTime(12, 9, 0))
	return env.Register()
}

func TestAutofillOfTheCurrentWeekSkipsStartedShifts(t *testing.T) {
	admin := newAdminOnFriday(t)

	require.Equal(t, []string{"2027-03-13", "2027-03-14"}, listShiftDates(runAutofill(admin, nil).Shifts, admin))
}

func TestAutofillTakesATemplateThatStartsLaterToday(t *testing.T) {
	admin := newAdminOnFriday(t)
	late := admin.AddTemplate("14:00", "20:00", nil)

	first := runAutofill(admin, nil).Shifts[0]

	require.Equal(t, "2027-03-12", first.Date.String())
	require.Equal(t, late.ID, first.TemplateID)
}

func TestStartedPositionsAreNeitherFilledNorOpen(t *testing.T) {
	admin := newAdminOnFriday(t)
	setHeadcount(admin, getDayTemplate(admin), 1, 1, 1, 1, 1, 0, 0)

	batch := runAutofill(admin, nil)

	require.Empty(t, batch.Shifts)
	require.Empty(t, batch.UnfilledPositions)
}

func TestCopyIntoTheCurrentWeekSkipsStartedShifts(t *testing.T) {
	admin := newAdminOnFriday(t)
	for _, date := range []string{"2027-03-01", "2027-03-05", "2027-03-06"} {
		admin.AddShift(admin, date, getDayTemplate(admin))
	}

	batch := apitest.Decode[api.ScheduleBatch](postBatch(admin, "/schedule/copy", nil))

	require.Equal(t, []string{"2027-03-13"}, listShiftDates(batch.Shifts, admin))
	require.Empty(t, batch.UnfilledPositions)
}

func TestAutofillFillsAWeekThatHasEnded(t *testing.T) {
	require.Len(t, runAutofill(newAdminOnFriday(t), JSON{"week_start": "2027-03-01"}).Shifts, 6)
}

func TestTemplateEditMovesNoShiftIntoThePast(t *testing.T) {
	admin := newAdminOnFriday(t)
	template := admin.AddTemplate("14:00", "20:00", nil)
	admin.AddShift(admin, "2027-03-12", template)
	admin.AddShift(admin, "2027-03-13", template)

	admin.Patch("/shift-templates/"+template.ID.String(), JSON{"start": "08:00"}).RequireSuccess()

	require.Equal(t, apitest.GetMarchTime(12, 14, 0), admin.GetDay("2027-03-12").Shift.StartsAt)
	require.Equal(t, apitest.GetMarchTime(13, 8, 0), admin.GetDay("2027-03-13").Shift.StartsAt)
}
