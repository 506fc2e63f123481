package projects_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestTasksAreOrderedByDueDateAndDoneOnesLatestFirst(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	admin.CreateTask(JSON{"title": "Done earlier", "state": "done"})
	env.Clock.Set(apitest.StartTime.Add(time.Minute))
	admin.CreateTask(JSON{"title": "Done later", "state": "done", "due": "2027-01-01"})
	admin.CreateTask(JSON{"title": "Undated"})
	admin.CreateTask(JSON{"title": "April", "due": "2027-04-01"})
	admin.CreateTask(JSON{"title": "March", "due": "2027-03-01", "state": "doing"})

	require.Equal(t, []string{"March", "April", "Undated"}, listTaskTitles(admin, ""))
	require.Equal(t, []string{"Done later", "Done earlier"}, listTaskTitles(admin, "states=done"))
	cursor := *apitest.Decode[api.TaskPage](admin.Get("/tasks?limit=2")).NextCursor
	require.Equal(t, []string{"Undated"}, listTaskTitles(admin, "cursor="+cursor))
}

func TestTaskOutsideAProjectIsForItsAuthorAssigneeAndAdmins(t *testing.T) {
	team := apitest.New(t).NewTeam()
	path := buildTaskPath(team.Worker.CreateTask(JSON{"assignee_id": team.Colleague.ID}))

	team.Colleague.Get(path).RequireSuccess()
	team.Admin.Get(path).RequireSuccess()
	team.Manager.Get(path + "/comments").RequireStatus(http.StatusForbidden)
	team.Outsider.Get(path).RequireStatus(http.StatusNotFound)
}

func TestAdminFindsATaskOutsideAProjectInSearchAndReports(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Worker.CreateTask(nil)

	require.Len(t, apitest.Decode[api.SearchResults](team.Admin.Get("/search?q=parts")).Tasks, 1)
	require.Len(t, apitest.Decode[api.Report](team.Admin.Get("/reports?type=tasks&from=2027-03-01&to=2027-03-01")).Rows, 1)
}

func TestRemovedMemberCannotRejoinAProjectByAssigningTheirTask(t *testing.T) {
	team := apitest.New(t).NewTeam()
	project := team.Worker.CreateProject(team.Colleague)
	task := team.Colleague.CreateTask(JSON{"project_id": project.ID})
	team.Worker.Patch(buildProjectPath(project), JSON{"member_ids": []uuid.UUID{}}).RequireSuccess()

	team.Colleague.Patch(buildTaskPath(task), JSON{"assignee_id": team.Colleague.ID}).RequireStatus(http.StatusForbidden)

	team.Colleague.Get(buildProjectPath(project)).RequireStatus(http.StatusForbidden)
}

func TestTaskAssignedDuringADeactivationIsRefusedOrHandedOver(t *testing.T) {
	admin := apitest.New(t).Register()
	for range 10 {
		member := admin.AddMember("Lee Leaver", nil)
		assignTask := func() *apitest.Response {
			return admin.Post("/tasks", JSON{"title": "Paint", "assignee_id": member.ID})
		}
		deactivateMember := func() *apitest.Response { return admin.PatchMember(member, JSON{"active": false}) }

		apitest.SendConcurrently(deactivateMember, assignTask, assignTask, assignTask)[0].RequireSuccess()

		require.Zero(t, apitest.Decode[api.Holdings](admin.Get("/members/"+member.ID.String()+"/holdings")).TaskCount)
	}
}

func TestPatchKeepsAbsentFieldsAndClearsNullOnes(t *testing.T) {
	admin := apitest.New(t).Register()
	expected := admin.CreateTask(JSON{"project_id": admin.CreateProject().ID, "assignee_id": admin.ID, "due": "2027-03-05", "description": "Two"})

	actual := apitest.Decode[api.Task](admin.Patch(buildTaskPath(expected), JSON{"due": nil}))

	expected.Due = nil
	require.Equal(t, expected, actual)
}

func TestInvalidTaskPatchIsRefused(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	path := buildTaskPath(admin.CreateTask(nil))

	admin.Patch(path, JSON{"due": "0001-01-01"}).RequireFieldError("due")
	admin.Patch(path, JSON{"assignee_id": nil}).RequireFieldError("assignee_id")
	admin.Patch(path, JSON{"assignee_id": env.Register().ID}).RequireFieldError("assignee_id")
}

func TestAssigneeCannotDeleteATask(t *testing.T) {
	team := apitest.New(t).NewTeam()
	path := buildTaskPath(team.Worker.CreateTask(JSON{"project_id": team.Worker.CreateProject().ID, "assignee_id": team.Colleague.ID}))

	team.Colleague.Delete(path).RequireStatus(http.StatusForbidden)
	team.Manager.Delete(path).RequireSuccess()
	team.Worker.Get(path).RequireStatus(http.StatusNotFound)
}

func TestTaskShowsItsThreadOnlyToThreadMembers(t *testing.T) {
	team := apitest.New(t).NewTeam()
	thread := team.Worker.OpenDirectThread(team.Manager)

	task := team.Worker.CreateTask(JSON{"thread_id": thread.ID, "assignee_id": team.Colleague.ID})

	require.Equal(t, &thread.ID, task.ThreadID)
	require.Nil(t, apitest.Decode[api.Task](team.Colleague.Get(buildTaskPath(task))).ThreadID)
}

func TestRepeatedTaskNotifiesItsAssigneeOnce(t *testing.T) {
	team := apitest.New(t).NewTeam()
	body := JSON{"id": uuid.New(), "title": "Order parts", "assignee_id": team.Worker.ID}
	create := func() *apitest.Response { return team.Manager.Post("/tasks", body) }

	require.Equal(t, []int{201, 201, 201}, apitest.ListStatuses(apitest.SendConcurrently(create, create, create)))

	require.Equal(t, []string{"Max Manager assigned you a task"}, listNotificationTitles(team.Worker))
	team.Colleague.Post("/tasks", body).RequireError(http.StatusConflict, "id_conflict")
}

func TestRepeatedCommentIsStoredAndNotifiedOnce(t *testing.T) {
	team := apitest.New(t).NewTeam()
	path := buildTaskPath(team.Manager.CreateTask(JSON{"assignee_id": team.Worker.ID})) + "/comments"
	body := JSON{"id": uuid.New(), "body": "Ordered"}

	team.Worker.Post(path, body).RequireSuccess()
	comment := apitest.Decode[api.TaskComment](team.Worker.Post(path, body))

	require.Equal(t, []api.TaskComment{comment}, apitest.Decode[api.TaskCommentPage](team.Manager.Get(path)).Items)
	require.Equal(t, []string{"Wen Worker commented on Order parts"}, listNotificationTitles(team.Manager))
}

func TestCommenterHearsOfCommentsOnlyWhileInTheProject(t *testing.T) {
	team := apitest.New(t).NewTeam()
	project := team.Worker.CreateProject(team.Colleague)
	path := buildTaskPath(team.Worker.CreateTask(JSON{"project_id": project.ID})) + "/comments"
	team.Colleague.Post(path, JSON{"body": "Which size?"}).RequireSuccess()

	team.Worker.Post(path, JSON{"body": "22 mm"}).RequireSuccess()
	team.Worker.Patch(buildProjectPath(project), JSON{"member_ids": []uuid.UUID{}}).RequireSuccess()
	team.Worker.Post(path, JSON{"body": "Or 28 mm"}).RequireSuccess()

	require.Len(t, team.Colleague.ListNotifications(), 1)
}

func TestTaskChangeIsPublishedToTheProject(t *testing.T) {
	team := apitest.New(t).NewTeam()
	project := team.Worker.CreateProject(team.Colleague)
	socket := team.Colleague.OpenSocket()

	task := team.Worker.CreateTask(JSON{"project_id": project.ID})

	require.Equal(t, &task.ID, socket.WaitForEvent(api.LiveTopicTasks).ID)
}

func TestEachDueDateIsRemindedOnceFromLocalMorning(t *testing.T) {
	env := apitest.NewIsolated(t)
	admin := env.RegisterIn("Asia/Tokyo", "JPY")
	task := admin.CreateTask(JSON{"due": "2027-03-02"})
	countRemindersAt := func(instant string) int {
		env.Clock.Set(apitest.ParseTime(instant))
		env.RunScheduledJob("send_task_reminders")
		return len(admin.ListNotifications())
	}

	require.Equal(t, 0, countRemindersAt("2027-03-02T07:59:00+09:00"))
	require.Equal(t, 1, countRemindersAt("2027-03-02T08:00:00+09:00"))
	admin.Patch(buildTaskPath(task), JSON{"state": "doing"}).RequireSuccess()
	require.Equal(t, 1, countRemindersAt("2027-03-03T08:00:00+09:00"))
	admin.Patch(buildTaskPath(task), JSON{"due": "2027-03-04"}).RequireSuccess()
	require.Equal(t, 2, countRemindersAt("2027-03-04T08:00:00+09:00"))
}

func TestManagerListsOnlyTheVisibleTasksOfAMember(t *testing.T) {
	team := apitest.New(t).NewTeam()
	project := apitest.Decode[api.Project](team.Worker.Post("/projects", JSON{"name": "Refit"}))
	team.Worker.Post("/tasks", JSON{"title": "In a project", "project_id": project.ID, "assignee_id": team.Worker.ID}).RequireSuccess()
	team.Worker.Post("/tasks", JSON{"title": "Personal"}).RequireSuccess()

	require.Equal(t, []string{"In a project"}, listTaskTitles(team.Manager, "member_id="+team.Worker.ID.String()))
}
