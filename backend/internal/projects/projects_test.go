package projects_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/chat"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/projects"
)

func TestProjectIsVisibleToMembersTheirManagersAndAdmins(t *testing.T) {
	team := apitest.New(t).NewTeam()
	project := team.Worker.CreateProject()

	for _, client := range []*apitest.Client{team.Worker, team.Manager, team.Director, team.Admin} {
		client.Get(buildProjectPath(project)).RequireSuccess()
		require.Len(t, apitest.Decode[api.ProjectPage](client.Get("/projects")).Items, 1)
	}
	for _, client := range []*apitest.Client{team.Colleague, team.OtherManager} {
		client.Get(buildProjectPath(project)).RequireStatus(http.StatusForbidden)
		client.Get("/tasks?project_id=" + project.ID.String()).RequireStatus(http.StatusForbidden)
		client.Post("/tasks", JSON{"title": "Mine", "project_id": project.ID}).RequireStatus(http.StatusForbidden)
		require.Empty(t, apitest.Decode[api.ProjectPage](client.Get("/projects")).Items)
	}
	team.Outsider.Get(buildProjectPath(project)).RequireStatus(http.StatusNotFound)
}

func TestMemberCannotChangeTheProject(t *testing.T) {
	team := apitest.New(t).NewTeam()
	path := buildProjectPath(team.Worker.CreateProject(team.Colleague))

	team.Colleague.Patch(path, JSON{"name": "Mine"}).RequireStatus(http.StatusForbidden)
	require.Equal(t, "Ours", apitest.Decode[api.Project](team.Manager.Patch(path, JSON{"name": "Ours"})).Name)
}

func TestRepeatedProjectIDIsForItsCreatorAlone(t *testing.T) {
	team := apitest.New(t).NewTeam()
	project := team.Worker.CreateProject()
	body := JSON{"id": project.ID, "name": "Other"}

	require.Equal(t, project, apitest.Decode[api.Project](team.Worker.Post("/projects", body)))
	team.Colleague.Post("/projects", body).RequireError(http.StatusConflict, "id_conflict")
}

func TestProjectCountsItsTasks(t *testing.T) {
	admin := apitest.New(t).Register()
	project := admin.CreateProject()
	for state, due := range map[string]string{"todo": "2027-02-28", "doing": "2027-03-01", "done": "2027-02-01"} {
		admin.CreateTask(JSON{"project_id": project.ID, "state": state, "due": due})
	}

	actual := apitest.Decode[api.ProjectPage](admin.Get("/projects")).Items[0]

	require.Equal(t, []int{1, 1, 1, 1}, []int{actual.TodoCount, actual.DoingCount, actual.DoneCount, actual.OverdueCount})
}

func TestDoneCountFollowsEachChangeOfATask(t *testing.T) {
	admin := apitest.New(t).Register()
	project := admin.CreateProject()
	path := buildTaskPath(admin.CreateTask(JSON{"project_id": project.ID}))
	getDoneCount := func() int { return apitest.Decode[api.Project](admin.Get(buildProjectPath(project))).DoneCount }

	for _, step := range []struct {
		patch         JSON
		expectedCount int
	}{{JSON{"state": "done"}, 1}, {JSON{"title": "Other"}, 1}, {JSON{"state": "doing"}, 0}, {JSON{"state": "done"}, 1}} {
		admin.Patch(path, step.patch).RequireSuccess()
		require.Equal(t, step.expectedCount, getDoneCount(), step.patch)
	}
	admin.Delete(path).RequireSuccess()
	require.Zero(t, getDoneCount())
}

func TestArchivedProjectIsReadOnly(t *testing.T) {
	admin := apitest.New(t).Register()
	project := admin.CreateProject()
	task := admin.CreateTask(JSON{"project_id": project.ID, "assignee_id": admin.ID})

	admin.Patch(buildProjectPath(project), JSON{"state": "archived"}).RequireSuccess()

	admin.Patch(buildTaskPath(task), JSON{"state": "done"}).RequireError(http.StatusConflict, "project_archived")
	admin.Post("/tasks", JSON{"title": "More", "project_id": project.ID}).RequireError(http.StatusConflict, "project_archived")
}

func TestArchivedProjectMovesOutOfTheActiveLists(t *testing.T) {
	admin := apitest.New(t).Register()
	project := admin.CreateProject()
	admin.CreateTask(JSON{"project_id": project.ID, "assignee_id": admin.ID})

	admin.Patch(buildProjectPath(project), JSON{"state": "archived"}).RequireSuccess()

	require.Empty(t, listTaskTitles(admin, ""))
	require.Len(t, apitest.Decode[api.ProjectPage](admin.Get("/projects?state=archived")).Items, 1)
}

func TestTaskSaysThatItsProjectIsArchived(t *testing.T) {
	admin := apitest.New(t).Register()
	project := admin.CreateProject()
	task := admin.CreateTask(JSON{"project_id": project.ID})
	require.False(t, task.IsArchived)

	admin.Patch(buildProjectPath(project), JSON{"state": "archived"}).RequireSuccess()

	require.True(t, apitest.Decode[api.Task](admin.Get(buildTaskPath(task))).IsArchived)
}

func TestRemovedMemberLosesTheProjectAndItsOpenTasks(t *testing.T) {
	team := apitest.New(t).NewTeam()
	project := team.Worker.CreateProject()
	task := team.Worker.CreateTask(JSON{"project_id": project.ID, "assignee_id": team.Colleague.ID})

	team.Worker.Patch(buildProjectPath(project), JSON{"member_ids": []uuid.UUID{}}).RequireSuccess()

	team.Colleague.Get(buildProjectPath(project)).RequireStatus(http.StatusForbidden)
	team.Colleague.Get(buildTaskPath(task)).RequireStatus(http.StatusForbidden)
}

func TestProjectFieldOffersOnlyVisibleProjects(t *testing.T) {
	team := apitest.New(t).NewTeam()
	project := team.Worker.CreateProject()
	body := JSON{
		"template_id": team.Worker.FindForm(api.RequestKindExpense).ID, "data": JSON{"project_id": project.ID},
		"items": []JSON{{"category": "Meals", "amount_minor": 1250, "date": "2027-03-01"}},
	}

	team.Worker.Post("/requests", body).RequireSuccess()
	team.Colleague.Post("/requests", body).RequireFieldError("data.project_id")
}

func TestDeactivationHandsOverProjectsAndOpenTasks(t *testing.T) {
	team := apitest.New(t).NewTeam()
	project := team.Worker.CreateProject()
	team.Worker.CreateTask(JSON{"title": "Open", "project_id": project.ID, "assignee_id": team.Worker.ID})
	team.Worker.CreateTask(JSON{"title": "Finished", "state": "done"})

	team.Admin.PatchMember(team.Worker, JSON{"active": false}).RequireSuccess()

	require.Equal(t, team.Manager.ID, apitest.Decode[api.Project](team.Manager.Get(buildProjectPath(project))).OwnerID)
	require.Equal(t, []string{"Open"}, listTaskTitles(team.Manager, "states=todo&states=done"))
}

func TestProjectOmitsDeactivatedMembers(t *testing.T) {
	team := apitest.New(t).NewTeam()
	project := team.Worker.CreateProject()

	team.Admin.PatchMember(team.Worker, JSON{"active": false}).RequireSuccess()

	members := apitest.Decode[api.Project](team.Manager.Get(buildProjectPath(project))).Members
	require.Equal(t, &[]api.MemberRef{{ID: team.Manager.ID, Name: team.Manager.Name}}, members)
}

// createProjectWithThread calls the service as another domain does.
func createProjectWithThread(owner *apitest.Client) api.Project {
	env, caller := owner.Env, owner.GetCaller()
	caller.Location = time.UTC
	notifier := notifications.NewService(env.Database, env.Clock.Now, env.Server.Jobs, env.Server.Hub, nil)
	chatService := chat.NewService(env.Database, env.Clock.Now, env.Server.Hub, notifier, nil)
	service := projects.NewService(env.Database, env.Clock.Now, env.Server.Hub, notifier, chatService)
	project, err := postgres.QueryInTx(env.T.Context(), env.Database, func(tx *postgres.Tx) (api.Project, error) {
		return service.CreateProjectWithThread(env.T.Context(), tx, caller, projects.NewProject{ID: uuid.New(), Name: "Refit"})
	})
	require.NoError(env.T, err)
	return project
}

func TestProjectThreadFollowsTheProjectsMembers(t *testing.T) {
	team := apitest.New(t).NewTeam()
	project := createProjectWithThread(team.Worker)
	threadPath := "/threads/" + project.ThreadID.String()

	team.Worker.CreateTask(JSON{"project_id": project.ID, "assignee_id": team.Colleague.ID})
	require.Equal(t, &project.ID, apitest.Decode[api.Thread](team.Colleague.Get(threadPath)).ProjectID)

	team.Admin.Patch(buildProjectPath(project), JSON{"member_ids": []uuid.UUID{}}).RequireSuccess()
	team.Colleague.Get(threadPath).RequireStatus(http.StatusNotFound)
}

func TestJoiningAProjectDoesNotOpenItsThreadToAnAdmin(t *testing.T) {
	team := apitest.New(t).NewTeam()
	project := createProjectWithThread(team.Worker)

	joined := apitest.Decode[api.Project](team.Admin.Patch(buildProjectPath(project), JSON{"member_ids": apitest.ListMemberIDs(team.Admin)}))

	require.Nil(t, joined.ThreadID)
	team.Admin.Get("/threads/" + project.ThreadID.String()).RequireStatus(http.StatusNotFound)
}
