package accesstest_test

const (
	flowBody    = `{"name":"$unique","steps":[{"type":"member","ref":"$manager"}]}`
	formBody    = `{"name":"$unique","kind":"general","flow_id":"$flow","fields":[{"key":"who","label":"Who","type":"member","required":false}]}`
	requestBody = `{"template_id":"$form","data":{"who":"$colleague"}}`
	leaveBody   = `{"template_id":"$leave_form","data":{"start_date":"$monday","end_date":"$monday"}}`
	claimBody   = `{"template_id":"$claim_form","data":{"title":"Door paint","project_id":"$claimed_project","customer_id":"$claimed_customer"},
		"items":[{"category":"Meals","amount_minor":1250,"date":"2027-03-01","receipt_file_id":"$receipt"}]}`
)

var requestRows = []row{
	{"GET /approval-flows", admin, ""},
	{"POST /approval-flows", admin, flowBody},
	{"PUT /approval-flows/$flow", admin, flowBody},
	{"DELETE /approval-flows/$flow", admin, ""},
	{"POST /approval-flow-previews", admin, `{"member_id":"$owner","steps":[{"type":"member","ref":"$manager"}]}`},
	{"GET /form-templates", members, ""},
	{"POST /form-templates", admin, formBody},
	{"GET /form-templates/$form", members, ""},
	{"PUT /form-templates/$form", admin, formBody},
	{"DELETE /form-templates/$form", admin, ""},
	{"GET /requests", members, ""},
	{"GET /requests?view=to_approve", members, ""},
	{"GET /requests?view=done", members, ""},
	{"GET /requests?view=all_pending", admin, ""},
	{"POST /requests", members, requestBody},
	{"POST /request-previews", members, `{"template_id":"$form"}`},
	{"GET /requests/$request", chain, ""},
	{"GET /requests/$leave", chain | hr, ""},
	{"GET /requests/$claim", chain | finance, ""},
	{"GET /requests/$draft", owner | notFound, ""},
	{"PUT /requests/$new_id/draft", members, `{"template_id":"$form"}`},
	{"DELETE /requests/$draft/draft", owner | notFound, ""},
	{"POST /requests/$request/actions", manager, `{"action":"approve","step":0}`},
	{"POST /requests/$request/withdraw", owner, ""},
	{"POST /requests/$returned_request/resubmit", owner, `{"data":{"who":"$colleague"}}`},
	{"POST /requests/$leave/cancel", owner | hr | admin, "{}"},
	{"POST /requests/$request/reassign", admin, `{"member_id":"$member","step":0}`},
	{"POST /requests/$request/comments", chain, `{"comment":"Any news?"}`},
}

var expenseRows = []row{
	{"GET /expense-categories", members, ""},
	{"POST /expense-categories", finance | admin, nameBody},
	{"PUT /expense-categories/$category", finance | admin, nameBody},
	{"DELETE /expense-categories/$category", finance | admin, ""},
	{"GET /claims", members, ""},
	{"GET /claims?everyone=true", finance | admin, ""},
	{"GET /claims/totals", members, ""},
	{"GET /claims/totals?everyone=true", finance | admin, ""},
	{"POST /claims/payments", finance | admin, `{"request_ids":["$claim"],"paid_on":"2027-03-01","reference":"Run 1"}`},
	{"GET /claims/export?format=csv&status=to_pay", finance | admin, ""},
	{"GET /mileage/settings", members, ""},
	{"PUT /mileage/settings", finance | admin, `{"unit":"km","rate_minor":45}`},
	{"GET /mileage/quote", members, ""},
	{"POST /requests", owner | invalid, claimBody},
}
