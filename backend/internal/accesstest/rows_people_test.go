package accesstest_test

const (
	nameBody = `{"name":"$unique"}`
	siteBody = `{"name":"Depot","lat":1,"lng":1,"radius_m":100}`
)

var accountRows = []row{
	{"GET /healthz", public, ""},
	{"GET /server-info", public, ""},
	{"POST /auth/register", public, `{"email":"$unique@acme.test","password":"$password","name":"Ana","organisation":{"name":"B","timezone":"UTC","currency":"USD"}}`},
	{"POST /auth/login", public, `{"email":"$email","password":"$password"}`},
	{"POST /auth/logout", members | endsSession, ""},
	{"PUT /auth/password", members, `{"current_password":"$password","new_password":"$password"}`},
	{"POST /auth/password-reset", public, `{"email":"$email"}`},
	{"POST /auth/password-reset/confirm", public, `{"email":"$email","code":"$reset_code","password":"$password"}`},
	{"POST /members/$member/reset-code", admin, ""},
	{"GET /invites", hr | admin, ""},
	{"POST /invites", admin, `{"role":"employee","manager_id":"$manager"}`},
	{"DELETE /invites/$invite", admin | notFound, ""},
	{"POST /invites/lookup", public, `{"code":"$invite_code"}`},
	{"POST /invites/accept", public, `{"code":"$invite_code","email":"$unique@acme.test","password":"$password","name":"Nia"}`},
	{"POST /members/$imported/invite", hr | admin, ""},
	{"GET /me", members, ""},
	{"PATCH /me", members, `{"phone":"123"}`},
	{"POST /me/delete", members | endsSession, `{"password":"$password"}`},
	{"PATCH /organisation", admin, `{"name":"Acme"}`},
	{"GET /subscription", admin, ""},
	{"GET /audit-entries", admin, ""},
	{"GET /organisation/export", admin, ""},
	{"POST /organisation/delete", admin | endsSession, `{"password":"$password","name":"Acme"}`},
}

var peopleRows = []row{
	{"GET /members", members, ""},
	{"GET /members?active=false", hr | admin, ""},
	{"GET /members?manager_id=$manager", members | ignoresForeignIDs, ""},
	{"GET /members/$owner", members, ""},
	{"PATCH /members/$owner", hr | admin, `{"title":"Fitter","department_id":"$department"}`},
	{"PATCH /members/$member", admin, `{"manager_id":"$manager"}`},
	{"PATCH /members/$member", admin, `{"role":"admin"}`},
	{"PATCH /members/$member", admin, `{"permissions":["finance"]}`},
	{"PATCH /members/$member", admin, `{"active":false}`},
	{"GET /members/$owner/holdings", admin, ""},
	{"POST /members/$member/offboard", admin, `{"successor_id":"$manager"}`},
	{"POST /member-imports", hr | admin, importUpload},
	{"GET /member-exports?format=csv", hr | admin, ""},
	{"GET /departments", members, ""},
	{"POST /departments", hr | admin, nameBody},
	{"PUT /departments/$department", hr | admin, nameBody},
	{"DELETE /departments/$department", hr | admin, ""},
	{"GET /sites", members, ""},
	{"POST /sites", admin, siteBody},
	{"PUT /sites/$site", admin, siteBody},
	{"DELETE /sites/$site", admin, ""},
}
