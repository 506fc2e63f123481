-- name: ListRoster :many
SELECT sqlc.embed(m), coalesce(u.email, m.invited_email, '')::text AS email
FROM members m
LEFT JOIN users u ON u.id = m.user_id
WHERE m.org_id = $1
ORDER BY m.name, m.id;

-- name: LockRoster :exec
SELECT id FROM members WHERE org_id = $1 ORDER BY id FOR NO KEY UPDATE;

-- name: ListRosterDepartments :many
SELECT id, name FROM departments WHERE org_id = $1 AND NOT archived;

-- name: CreateImportedDepartments :exec
INSERT INTO departments (org_id, id, name, created_by)
SELECT @org_id, unnest(@ids::uuid[]), unnest(@names::text[]), @created_by;

-- name: SaveImportedMembers :exec
-- One statement, so that a manager may follow their reports.
INSERT INTO members (org_id, id, name, role, manager_id, scope_ids, is_field, active, created_at, invited_email,
                     title, phone, employee_number, department_id, hire_date, opening_leave_days)
SELECT @org_id, r.id, r.name, r.role, r.manager_id, r.scope_ids, r.is_field, true, @created_at, r.invited_email,
       r.title, r.phone, r.employee_number, r.department_id, r.hire_date, r.opening_leave_days
FROM json_populate_recordset(NULL::members, @records::json) r
ON CONFLICT (org_id, id) DO UPDATE
SET name = excluded.name, role = excluded.role, manager_id = excluded.manager_id, scope_ids = excluded.scope_ids,
    is_field = excluded.is_field, title = excluded.title, phone = excluded.phone, employee_number = excluded.employee_number,
    department_id = excluded.department_id, hire_date = excluded.hire_date, opening_leave_days = excluded.opening_leave_days;

-- name: CountHoldings :one
-- The bound on a shift's date only narrows the index scan.
SELECT p.report_count,
       (SELECT count(*) FROM request_approvers a JOIN requests r ON r.org_id = a.org_id AND r.id = a.request_id
        WHERE a.org_id = p.org_id AND a.member_id = p.id AND a.is_current AND r.state = 'pending')::integer AS approval_count,
       (SELECT count(*) FROM tasks t WHERE t.org_id = p.org_id AND t.assignee_id = p.id AND t.done_at IS NULL)::integer AS task_count,
       (SELECT count(*) FROM projects j WHERE j.org_id = p.org_id AND j.owner_id = p.id AND j.state = 'active')::integer AS project_count,
       (SELECT count(*) FROM customers c WHERE c.org_id = p.org_id AND c.owner_id = p.id AND NOT c.archived)::integer AS customer_count,
       (SELECT count(*) FROM opportunities o
        WHERE o.org_id = p.org_id AND o.owner_id = p.id AND o.closed_at IS NULL)::integer AS opportunity_count,
       (SELECT count(*) FROM asset_loans l WHERE l.org_id = p.org_id AND l.member_id = p.id AND l.returned_at IS NULL)::integer AS asset_count,
       (SELECT count(*) FROM shifts s
        WHERE s.org_id = p.org_id AND s.member_id = p.id AND s.starts_at > @now AND s.date >= (sqlc.arg(now)::timestamptz)::date - 2)::integer AS shift_count,
       (SELECT count(*) FROM bookings b WHERE b.org_id = p.org_id AND b.member_id = p.id AND b.starts_at > @now AND b.ends_at > @now)::integer AS booking_count
FROM member_profiles p
WHERE p.org_id = @org_id AND p.id = @member_id;
