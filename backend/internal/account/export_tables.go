package account

import (
	"fmt"
	"maps"
)

// wholeTables are exported with every row and column.
var wholeTables = []string{
	"departments", "sites", "subscriptions", "audit_entries",
	"attendance_rules", "clock_records", "overtime_days", "timesheet_locks", "timesheet_snapshots",
	"shift_templates", "shifts", "schedule_settings", "schedule_batches", "shift_swaps",
	"route_views",
	"approval_flows", "form_templates", "request_approvers", "request_events",
	"leave_types", "past_leave_policies", "working_days", "holidays", "leave_days", "leave_entries",
	"expense_categories", "expense_items", "claim_payments", "claim_targets", "mileage_settings", "mileage_lines",
	"projects", "project_members", "task_comments",
	"activities",
	"announcements", "acknowledgements", "resources", "bookings", "asset_loans", "documents",
	"notification_settings",
}

const ownThreadIDs = "(SELECT thread_id FROM thread_members WHERE org_id = @org_id AND member_id = @member_id)"

// filteredTables maps a table to a query for the JSON of the rows and columns that the caller may take.
var filteredTables = map[string]string{
	"organisations": "SELECT to_jsonb(t) FROM organisations t WHERE id = @org_id",
	"members": `SELECT to_jsonb(t) - 'search_profile' || jsonb_build_object('email', coalesce(u.email, t.invited_email))
		FROM members t LEFT JOIN users u ON u.id = t.user_id WHERE t.org_id = @org_id`,
	"customers":        "SELECT to_jsonb(t) - 'search_name' FROM customers t WHERE org_id = @org_id",
	"customer_members": "SELECT to_jsonb(t) - 'search_name' FROM customer_members t WHERE org_id = @org_id",
	"assets":           "SELECT to_jsonb(t) - 'search_name' FROM assets t WHERE org_id = @org_id",
	"opportunities":    "SELECT to_jsonb(t) - 'search_title' FROM opportunities t WHERE org_id = @org_id",
	"requests":         "SELECT to_jsonb(t) - 'search_title' FROM requests t WHERE org_id = @org_id",
	"tasks":            "SELECT to_jsonb(t) - 'search_body' FROM tasks t WHERE org_id = @org_id",
	"invites":          "SELECT to_jsonb(t) - 'code' FROM invites t WHERE org_id = @org_id",
	"files":            "SELECT to_jsonb(t) - 'storage_id' FROM files t WHERE org_id = @org_id AND id = ANY (@file_ids)",
	"track_points":     "SELECT to_jsonb(t) FROM track_points t WHERE org_id = @org_id AND at >= @location_cutoff",
	// last_fix copies a point, which may have expired.
	"track_sessions": "SELECT to_jsonb(t) - 'last_fix' - 'last_fix_at' - 'upload_count' - 'processed_upload_count' FROM track_sessions t WHERE org_id = @org_id",
	"visits": `SELECT to_jsonb(t) || CASE WHEN arrived_at < @location_cutoff THEN '{"lat": null, "lng": null}'::jsonb ELSE '{}' END
		FROM visits t WHERE org_id = @org_id`,
	"threads":        "SELECT to_jsonb(t) FROM threads t WHERE org_id = @org_id AND id IN " + ownThreadIDs,
	"thread_members": "SELECT to_jsonb(t) FROM thread_members t WHERE org_id = @org_id AND thread_id IN " + ownThreadIDs,
	"messages":       "SELECT to_jsonb(t) - 'search_body' FROM messages t WHERE org_id = @org_id AND thread_id IN " + ownThreadIDs,
	// Another member's notifications can quote their threads.
	"notifications": "SELECT to_jsonb(t) FROM notifications t WHERE org_id = @org_id AND member_id = @member_id",
}

// ExcludedTables are the tenant tables that no export holds: credentials, the state of jobs, and what is derived from exported rows.
var ExcludedTables = []string{
	"auth_sessions", "reset_codes", "devices", "pending_pushes", "schedule_changes", "shift_reminders", "pipeline_totals", "target_costs",
}

func listExportQueries() map[string]string {
	queries := maps.Clone(filteredTables)
	for _, table := range wholeTables {
		queries[table] = fmt.Sprintf("SELECT to_jsonb(t) FROM %s t WHERE org_id = @org_id", table)
	}
	return queries
}
