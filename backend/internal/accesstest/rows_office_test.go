package accesstest_test

const (
	announcementBody = `{"title":"Notice","body":"Read this","manager_id":"$manager"}`
	resourceBody     = `{"name":"Loft","type":"room"}`
	bookingBody      = `{"resource_id":"$resource","title":"Review","starts_at":"2027-03-01T09:00:00Z","ends_at":"2027-03-01T10:00:00Z"}`
	documentBody     = `{"title":"Policy","file_id":"$policy_file"}`
)

var officeRows = []row{
	{"GET /announcements", members, ""},
	{"POST /announcements", manager | hr | admin, announcementBody},
	{"POST /announcements", hr | admin, `{"title":"Notice","body":"Read this","department_id":"$department"}`},
	{"GET /announcements/$announcement", chain | colleague | hr, ""},
	{"PUT /announcements/$announcement", manager | hr | admin, announcementBody},
	{"DELETE /announcements/$announcement", manager | hr | admin, ""},
	{"POST /announcements/$announcement/acknowledge", chain | colleague | hr, ""},
	{"GET /announcements/$announcement/unread-members", manager | hr | admin, ""},
	{"GET /resources", members, ""},
	{"POST /resources", admin, resourceBody},
	{"PUT /resources/$resource", admin, resourceBody},
	{"DELETE /resources/$resource", admin, ""},
	{"GET /bookings", members, ""},
	{"POST /bookings", members, bookingBody},
	{"DELETE /bookings/$booking", owner | admin, ""},
	{"GET /assets", members, ""},
	{"GET /assets?holder_id=$owner", owner | hr | admin | ignoresForeignIDs, ""},
	{"POST /assets", hr | admin, nameBody},
	{"GET /assets/$issued_asset", owner | hr | admin, ""},
	{"PUT /assets/$issued_asset", hr | admin, nameBody},
	{"DELETE /assets/$asset", hr | admin, ""},
	{"POST /assets/$asset/issue", hr | admin, `{"member_id":"$member"}`},
	{"POST /assets/$issued_asset/return", hr | admin, "{}"},
	{"GET /documents", members, ""},
	// An admin is refused too, because only its uploader may attach a file.
	{"POST /documents", hr | invalid, documentBody},
	{"PUT /documents/$document", hr | admin, documentBody},
	{"DELETE /documents/$document", hr | admin, ""},
}

var portalRows = []row{
	{"GET /portal", members, ""},
	{"GET /attention", members, ""},
	{"GET /search?q=door", members, ""},
	{"GET /notifications", members, ""},
	{"POST /notifications/read", members, "{}"},
	{"GET /notification-settings", members, ""},
	{"PUT /notification-settings", members, `{"muted_kinds":[]}`},
	{"PUT /device", members, `{"token":"$unique","platform":"ios"}`},
	{"POST /files", members, documentUpload},
	{"GET /files/$upload", owner, ""},
	{"GET /files/$attached_receipt", chain | finance, ""},
	{"GET /files/$document_file", members, ""},
	{"PATCH /me", owner | invalid, `{"photo_file_id":"$upload"}`},
	{"GET /reports?type=attendance&" + period, managers | hr, ""},
	{"GET /reports?type=leave&" + period, managers | hr, ""},
	{"GET /reports?type=expenses&" + period, managers | finance, ""},
	{"GET /reports?type=field&" + period, managers, ""},
	{"GET /reports?type=tasks&" + period, managers, ""},
	{"GET /reports?type=pipeline&" + period, managers, ""},
	{"GET /reports?type=field&manager_id=$manager&" + period, managers | ignoresForeignIDs, ""},
	{"GET /reports/export?type=field&" + period, managers, ""},
}
