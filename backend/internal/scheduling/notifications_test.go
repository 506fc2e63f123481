package scheduling_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func listMessages(client *apitest.Client, kind api.NotificationKind) []string {
	var messages []string
	for _, notification := range client.ListNotifications() {
		if notification.Kind == kind {
			messages = append(messages, notification.Title+" | "+notification.Body)
		}
	}
	return messages
}

// sendChanges lets the debounce pass, runs the job twice and returns member's schedule notifications.
func sendChanges(member *apitest.Client) []string {
	member.Env.Clock.Set(member.Env.Clock.Now().Add(time.Minute))
	member.Env.RunScheduledJob("send_schedule_changes")
	member.Env.RunScheduledJob("send_schedule_changes")
	return listMessages(member, api.NotificationKindSchedule)
}

// sendReminders runs the job at a time on 2 March and returns member's reminders.
func sendReminders(member *apitest.Client, hour, minute int) []string {
	member.Env.Clock.Set(apitest.GetMarchTime(2, hour, minute))
	member.Env.RunScheduledJob("send_shift_reminders")
	return listMessages(member, api.NotificationKindReminder)
}

func newIsolatedPair(t *testing.T) (admin, worker *apitest.Client) {
	admin = apitest.NewIsolated(t).Register()
	return admin, admin.AddMember("Wen", nil)
}

func TestQuickEditsShareOneNotification(t *testing.T) {
	admin, worker := newIsolatedPair(t)
	template := getDayTemplate(admin)
	removed := admin.AddShift(worker, "2027-03-02", template)
	require.Equal(t, []string{"New shift | Tue 2 Mar: Day, 09:00–18:00"}, sendChanges(worker))

	admin.Delete("/shifts/" + removed.ID.String()).RequireSuccess()
	admin.Env.RunScheduledJob("send_schedule_changes")
	runAutofill(admin, nil)

	messages := sendChanges(worker)
	require.Len(t, messages, 2)
	require.Equal(t, "Your schedule has changed | Tue 2 Mar to Sun 14 Mar: 6 shifts added, 1 removed", messages[0])
	require.Empty(t, sendChanges(admin), "the author is not told")
}

func TestQuickUndoSendsNothing(t *testing.T) {
	admin, worker := newIsolatedPair(t)

	undoBatch(admin, runAutofill(admin, nil)).RequireSuccess()

	require.Empty(t, sendChanges(worker))
}

func TestTemplateEditNotifiesOnlyOfNewTimes(t *testing.T) {
	admin, worker := newIsolatedPair(t)
	path := "/shift-templates/" + admin.AddShift(worker, "2027-03-02", getDayTemplate(admin)).TemplateID.String()
	sendChanges(worker)

	admin.Patch(path, JSON{"required_headcount": []int{1, 1, 1, 1, 1, 0, 0}}).RequireSuccess()
	require.Len(t, sendChanges(worker), 1)
	admin.Patch(path, JSON{"start": "08:00"}).RequireSuccess()
	require.Equal(t, "Shift changed | Tue 2 Mar: Day, 08:00–18:00", sendChanges(worker)[0])
}

func TestShiftEditSendsALiveEvent(t *testing.T) {
	admin, worker := newIsolatedPair(t)
	socket := worker.OpenSocket()

	admin.AddShift(admin, "2027-03-02", getDayTemplate(admin))

	require.Equal(t, api.LiveEvent{Topic: api.LiveTopicSchedule}, socket.WaitForEvent(api.LiveTopicSchedule))
}

func TestShiftIsAnnouncedOnce(t *testing.T) {
	admin, worker := newIsolatedPair(t)
	admin.AddShift(worker, "2027-03-02", getDayTemplate(admin))

	require.Empty(t, sendReminders(worker, 8, 25))
	require.Equal(t, []string{"Your shift starts at 09:00 | Day, 09:00–18:00"}, sendReminders(worker, 8, 30))
	require.Len(t, sendReminders(worker, 8, 35), 1)
}

func TestShiftIsNotAnnouncedOnLeaveOrAfterClockingIn(t *testing.T) {
	admin, worker := newIsolatedPair(t)
	admin.AddShift(worker, "2027-03-02", getDayTemplate(admin))
	admin.AddShift(admin, "2027-03-02", getDayTemplate(admin))
	takeLeave(worker, admin, "2027-03-02")
	admin.ClockAt("in", apitest.GetMarchTime(2, 8, 20))

	require.Empty(t, sendReminders(worker, 8, 30))
	require.Empty(t, sendReminders(admin, 8, 30))
}

func TestOverdueClockOutIsRemindedOnceAndOnlyWhileClockedIn(t *testing.T) {
	admin, worker := newIsolatedPair(t)
	absentee, night := admin.AddMember("Abe", nil), admin.AddTemplate("22:00", "06:00", nil)
	for _, member := range []*apitest.Client{admin, worker, absentee} {
		admin.AddShift(member, "2027-03-01", night)
	}
	worker.ClockAt("in", apitest.GetMarchTime(1, 22, 0))
	admin.ClockAt("in", apitest.GetMarchTime(1, 22, 0))
	admin.ClockAt("out", apitest.GetMarchTime(2, 6, 5))

	require.Empty(t, sendReminders(worker, 6, 25))
	require.Equal(t, []string{"Still at work? | Your shift ended at 06:00 and you haven’t clocked out."}, sendReminders(worker, 6, 30))
	require.Len(t, sendReminders(worker, 7, 0), 1)
	require.Empty(t, sendReminders(admin, 7, 0))
	require.Empty(t, sendReminders(absentee, 7, 0))
}

func TestReplacedClockInCausesNoOverdueReminder(t *testing.T) {
	admin, worker := newIsolatedPair(t)
	admin.AddShift(worker, "2027-03-01", admin.AddTemplate("22:00", "06:00", nil))
	worker.ClockAt("in", apitest.GetMarchTime(1, 22, 0))
	clockOut, clockIn := worker.ClockAt("out", apitest.GetMarchTime(2, 2, 0)), worker.ClockAt("in", apitest.GetMarchTime(2, 5, 58))
	admin.GrantRequest(worker, "correction", JSON{
		"date": "2027-03-01", "clock_out_at": apitest.GetMarchTime(2, 5, 57), "replaced_record_ids": []any{clockOut.ID, clockIn.ID}, "reason": "Wrong button",
	})

	require.NotContains(t, sendReminders(worker, 6, 30), "Still at work? | Your shift ended at 06:00 and you haven’t clocked out.")
}
