package accesstest_test

const (
	period    = "from=2027-02-01&to=2027-03-31"
	shiftBody = `{"member_id":"$owner","date":"$monday","template_id":"$template"}`
	lockBody  = `{"from":"$past_monday","to":"$past_monday"}`
)

var schedulingRows = []row{
	{"GET /shift-templates", members, ""},
	{"POST /shift-templates", admin, `{"name":"Day","start":"09:00","end":"17:00","site_id":"$site"}`},
	{"PATCH /shift-templates/$template", admin, `{"site_id":"$site"}`},
	{"DELETE /shift-templates/$template", admin, ""},
	{"GET /shifts?" + period, members, ""},
	{"GET /shifts?member_id=$owner&" + period, chain, ""},
	{"POST /shifts", manager | admin, shiftBody},
	{"PATCH /shifts/$shift", manager | admin, `{"template_id":"$template"}`},
	{"DELETE /shifts/$shift", manager | admin, ""},
	{"GET /schedule?week_start=$monday", members, ""},
	{"GET /schedule/options?member_id=$owner&date=$monday", manager | admin, ""},
	{"POST /schedule/autofill", manager | admin, `{"week_start":"$monday","member_ids":["$owner"],"template_ids":["$template"]}`},
	{"POST /schedule/copy", manager | admin, `{"week_start":"$monday","member_ids":["$owner"]}`},
	{"DELETE /schedule/batches/$batch", manager | admin, ""},
	{"GET /schedule/settings", members, ""},
	{"PUT /schedule/settings", admin, `{"min_rest_hours":11}`},
}

var attendanceRows = []row{
	{"GET /attendance/rule", members, ""},
	{"PUT /attendance/rule", admin, `{"late_grace_min":5,"early_grace_min":5,"require_geofence":false}`},
	{"GET /attendance?month=2027-03&member_id=$owner", chain | hr, ""},
	{"GET /team/attendance", managers | hr, ""},
	{"POST /track/batch", owner | notFound, `{"session_id":"$session","points":[{"at":"2027-03-01T07:05:00Z","lat":1,"lng":1,"accuracy_m":5}]}`},
	{"PUT /track/sessions/$session", owner | notFound, `{"tracking_enabled":false}`},
	{"POST /clock", members, `{"type":"in","at":"2027-03-01T08:00:00Z"}`},
	{"GET /route", members, ""},
	{"GET /route?member_id=$owner", chain, ""},
	{"GET /route-views", members, ""},
	{"GET /team/locations", managers, ""},
	{"PUT /visits/$visit/note", owner | notFound, `{"note":"Went well"}`},
	{"GET /timesheets?" + period, managers | hr, ""},
	{"GET /timesheets/members/$owner?" + period, chain | hr, ""},
	{"GET /timesheets/exceptions?" + period, managers | hr, ""},
	{"GET /timesheets/adjustments?" + period, managers | hr, ""},
	{"GET /timesheets/export?format=csv&" + period, managers | hr, ""},
	{"GET /timesheets/locks", managers | hr, ""},
	{"POST /timesheets/locks", hr | admin, lockBody},
	{"POST /timesheets/locks/$lock/unlock", hr | admin, `{"reason":"Late record"}`},
}

var leaveRows = []row{
	{"GET /leave/types", members, ""},
	{"POST /leave/types", hr | admin, nameBody},
	{"PUT /leave/types/$leave_type", hr | admin, nameBody},
	{"DELETE /leave/types/$leave_type", hr | admin, ""},
	{"GET /leave/working-days", members, ""},
	{"PUT /leave/working-days", hr | admin, `{"weekdays":[1,2,3,4,5]}`},
	{"GET /holidays?" + period, members, ""},
	{"POST /holidays", hr | admin, `{"date":"$past_monday","name":"Founding"}`},
	{"DELETE /holidays/$holiday", hr | admin, ""},
	{"GET /leave/balances?member_id=$owner", chain | hr, ""},
	{"GET /leave/entries?member_id=$owner&leave_type_id=$type_filter&year=2027", chain | hr, ""},
	{"POST /leave/adjustments", hr | admin, `{"member_id":"$owner","leave_type_id":"$leave_type","year":2027,"days":1,"note":"Bonus"}`},
	{"GET /leave/absences?" + period, members, ""},
}
