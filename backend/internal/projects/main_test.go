package projects_test

import (
	"testing"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/page"
)

type JSON = apitest.JSON

func TestMain(m *testing.M) { apitest.RunMain(m) }

func buildProjectPath(project api.Project) string { return "/projects/" + project.ID.String() }

func buildTaskPath(task api.Task) string { return "/tasks/" + task.ID.String() }

func listTaskTitles(client *apitest.Client, query string) []string {
	return page.Map(apitest.Decode[api.TaskPage](client.Get("/tasks?"+query)).Items, func(task api.Task) string { return task.Title })
}

func listNotificationTitles(client *apitest.Client) []string {
	return page.Map(client.ListNotifications(), func(notification api.Notification) string { return notification.Title })
}
