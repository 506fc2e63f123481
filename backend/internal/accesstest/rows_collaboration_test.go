package accesstest_test

const (
	customerBody    = `{"name":"Door Ltd","owner_id":"$owner","member_ids":["$member"]}`
	opportunityBody = `{"customer_id":"$customer","title":"Door deal","stage":"won","amount_minor":100,"owner_id":"$owner"}`
)

var chatRows = []row{
	{"GET /threads", members, ""},
	{"POST /threads", members, `{"member_ids":["$member"]}`},
	{"GET /threads/$thread", threadMembers | notFound, ""},
	{"PATCH /threads/$thread", threadMembers | notFound, `{"title":"Fitters"}`},
	{"POST /threads/$thread/members", threadMembers | notFound, `{"member_ids":["$member"]}`},
	{"DELETE /threads/$thread/members/$owner", owner | notFound, ""},
	{"PUT /threads/$thread/mute", threadMembers | notFound, `{"is_muted":true}`},
	{"PUT /threads/$thread/read", threadMembers | notFound, `{"sequence":1}`},
	{"GET /threads/$thread/messages", threadMembers | notFound, ""},
	{"GET /threads/$thread/messages?around_id=$message", threadMembers | notFound, ""},
	{"POST /threads/$thread/messages", threadMembers | notFound, `{"body":"Thanks","reply_to_id":"$message"}`},
	{"GET /threads/$thread/changes?after_version=0", threadMembers | notFound, ""},
	{"DELETE /threads/$thread/messages/$message", owner | notFound, ""},
	{"GET /files/$image", threadMembers, ""},
}

var projectRows = []row{
	{"GET /projects", members, ""},
	{"POST /projects", members, `{"name":"Refit","member_ids":["$member"]}`},
	{"GET /projects/$project", chain, ""},
	{"PATCH /projects/$project", chain, `{"owner_id":"$manager","member_ids":["$member"]}`},
	{"GET /projects/$project/costs", chain, ""},
	{"GET /tasks", members, ""},
	{"GET /tasks?project_id=$project", chain, ""},
	{"POST /tasks", chain, `{"title":"Order","project_id":"$project","assignee_id":"$member"}`},
	{"POST /tasks", threadMembers | invalid, `{"title":"Order","thread_id":"$thread"}`},
	{"GET /tasks/$task", chain, ""},
	{"PATCH /tasks/$task", chain, `{"assignee_id":"$member"}`},
	{"DELETE /tasks/$task", chain, ""},
	{"GET /tasks/$task/comments", chain, ""},
	{"POST /tasks/$task/comments", chain, `{"body":"Which size?"}`},
}

var salesRows = []row{
	{"GET /customers", members, ""},
	{"POST /customers", members, customerBody},
	{"GET /customers/$customer", chain, ""},
	{"PUT /customers/$customer", chain, customerBody},
	{"DELETE /customers/$customer", chain, ""},
	{"PUT /customers/$customer/position", chain, `{"lat":1,"lng":1,"radius_m":100}`},
	{"GET /customers/$customer/costs", chain, ""},
	{"GET /customers/$customer/activities", chain, ""},
	{"POST /customers/$customer/activities", chain, `{"type":"call","body":"Rang","opportunity_id":"$opportunity"}`},
	{"GET /opportunities", members, ""},
	{"GET /opportunities?customer_id=$customer", members | ignoresForeignIDs, ""},
	{"POST /opportunities", chain, opportunityBody},
	{"GET /opportunities/$opportunity", chain, ""},
	{"GET /opportunities/$opportunity/activities", chain, ""},
	{"PATCH /opportunities/$opportunity", chain, `{"owner_id":"$member"}`},
	{"POST /opportunities/$opportunity/project", chain, ""},
	{"GET /pipeline", members, ""},
}
