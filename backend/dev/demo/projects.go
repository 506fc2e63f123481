package demo

import (
	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/page"
)

const (
	boilerProjectName        = "Harbour Light boiler refit"
	expansionVesselTaskTitle = "Replace the expansion vessel on boiler 2"
)

type projectTask struct {
	title, description string
	assignee           *member
	dueDayOffset       int
	state              api.TaskState
	comments           []taskComment
}

type taskComment struct {
	author *member
	body   string
}

func deriveProjectID(name string) uuid.UUID { return deriveID("project", name) }

func deriveTaskID(title string) uuid.UUID { return deriveID("task", title) }

func planProjects(s *seeder) {
	const todo, doing, done = api.TaskStateTodo, api.TaskStateDoing, api.TaskStateDone
	marcus, ben, sofia := s.findMember(fieldManagerName), s.findMember(fieldEngineerName), s.findMember(employeeName)
	ana, chloe, zoe, harjit := s.admin, s.findMember(depotManagerName), s.findMember(hrName), s.findMember(financeName)
	aisha, grace := s.findMember("Aisha Rahman"), s.findMember("Grace Okafor")

	s.planProject(marcus, boilerProjectName, "Overhaul both boilers and the controls without closing any rooms.", []projectTask{
		{title: "Survey the plant room", assignee: ben, dueDayOffset: -4, state: done},
		{title: "Agree shutdown times with the hotel", assignee: sofia, dueDayOffset: -3, state: done},
		{
			title: expansionVesselTaskTitle, description: "Isolate, drain down and fit a 24 litre vessel. Charge it to 1.5 bar before refilling.",
			assignee: ben, state: doing,
			comments: []taskComment{{ben, "The isolation valve is stiff, so I’ll bring a spare."}, {marcus, "Good call. Book it to the project."}},
		},
		{title: "Order the new control panel", assignee: sofia, dueDayOffset: -1, state: doing, comments: []taskComment{{sofia, "The supplier is confirming the lead time."}}},
		{title: "Flush the heating circuit", assignee: grace, dueDayOffset: 3, state: todo},
		{title: "Sign off the method statement", assignee: marcus, state: todo},
		{title: "Hand over the gas safety certificate", assignee: ben, dueDayOffset: 9, state: todo},
	})
	s.planProject(marcus, "Winter van checks", "Tyres, lights and kit for all six vans.", []projectTask{
		{title: "Fit winter tyres to vans 1 to 3", assignee: aisha, dueDayOffset: -5, state: done},
		{title: "Restock the first aid kits", assignee: sofia, dueDayOffset: 2, state: doing},
		{title: "Check the ladder racks", assignee: ben, dueDayOffset: -2, state: todo},
		{title: "Renew the breakdown cover", assignee: marcus, dueDayOffset: 12, state: todo},
	})
	s.planProject(ana, "Depot move", "Move the stores and the workshop to the larger unit next door.", []projectTask{
		{title: "Sign the lease", assignee: ana, dueDayOffset: -6, state: done},
		{title: "Count and label the stock", assignee: chloe, dueDayOffset: 4, state: doing, comments: []taskComment{{chloe, "Aisles A to D are done."}}},
		{title: "Compare the removal quotes", assignee: harjit, dueDayOffset: -1, state: doing},
		{title: "Approve the floor plan", assignee: ana, state: todo},
		{title: "Update the fire evacuation plan", assignee: zoe, state: todo},
	})
}

func (s *seeder) planProject(owner *member, name, description string, tasks []projectTask) {
	projectID := deriveProjectID(name)
	members := page.Map(tasks, func(task projectTask) *member { return task.assignee })
	s.addEvent(s.getTime(-historyDayCount, 8), owner, func() error {
		return owner.post("/projects", object{"id": projectID, "name": name, "description": description, "member_ids": listMemberIDs(members)})
	})
	for _, task := range tasks {
		taskID := deriveTaskID(task.title)
		s.addEvent(s.getTime(-8, 10), owner, func() error {
			return owner.post("/tasks", object{
				"id": taskID, "project_id": projectID, "title": task.title, "description": task.description,
				"assignee_id": task.assignee.id, "due": formatDate(s.getDate(task.dueDayOffset)), "state": task.state,
			})
		})
		for index, comment := range task.comments {
			s.addEvent(s.getTime(-1, 15+index), comment.author, func() error {
				return comment.author.post("/tasks/"+taskID.String()+"/comments", object{"body": comment.body})
			})
		}
	}
}
