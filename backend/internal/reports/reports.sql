-- name: ListReportMembers :many
SELECT /* custom_plan */ id, name FROM members WHERE org_id = @org_id AND scope_ids @> sqlc.arg(scope_ids)::uuid[] ORDER BY id;

-- name: SumLeaveForReport :many
SELECT h.member_id, h.date, t.name AS leave_type_name,
       coalesce(sum(h.day_count) FILTER (WHERE h.is_approved), 0)::float8 AS approved_days,
       coalesce(sum(h.day_count) FILTER (WHERE NOT h.is_approved), 0)::float8 AS pending_days
FROM leave_days h
JOIN leave_types t ON t.org_id = h.org_id AND t.id = h.leave_type_id
WHERE h.org_id = @org_id AND h.member_id = ANY ((SELECT @member_ids::uuid[])::uuid[]) AND h.date BETWEEN @from_date AND @to_date AND h.is_charged
GROUP BY h.member_id, h.date, t.name;

-- name: SumExpensesForReport :many
SELECT i.member_id, i.date, i.category,
       coalesce(sum(i.amount_minor) FILTER (WHERE r.claim_status = 'paid'), 0)::float8 AS paid_minor,
       coalesce(sum(i.amount_minor) FILTER (WHERE r.claim_status = 'to_pay'), 0)::float8 AS to_pay_minor,
       coalesce(sum(i.amount_minor) FILTER (WHERE r.claim_status = 'pending'), 0)::float8 AS pending_minor
FROM expense_items i
JOIN requests r ON r.org_id = i.org_id AND r.id = i.request_id
WHERE i.org_id = @org_id AND i.member_id = ANY ((SELECT @member_ids::uuid[])::uuid[]) AND i.date BETWEEN @from_date AND @to_date
  AND r.claim_status IN ('paid', 'to_pay', 'pending')
GROUP BY i.member_id, i.date, i.category;

-- name: ListSessionsForReport :many
-- A session starts within a day of its work date, so the bounds on started_at only narrow the index scan.
SELECT s.member_id, s.work_date, s.distance_m, v.customer_visit_count, v.site_visit_count, v.visit_min
FROM track_session_dates s
CROSS JOIN LATERAL (
    SELECT count(customer_id)::float8 AS customer_visit_count, (count(*) - count(customer_id))::float8 AS site_visit_count,
           coalesce(floor(date_part('epoch', sum(departed_at - arrived_at)) / 60), 0)::float8 AS visit_min
    FROM visits WHERE visits.org_id = s.org_id AND visits.session_id = s.id AND (site_id IS NOT NULL OR customer_id IS NOT NULL)
) v
WHERE s.org_id = @org_id AND s.member_id = ANY ((SELECT @member_ids::uuid[])::uuid[]) AND s.ended_at IS NOT NULL
  AND s.started_at BETWEEN sqlc.arg(from_instant)::timestamptz - interval '1 day' AND sqlc.arg(to_instant)::timestamptz + interval '1 day'
  AND s.work_date BETWEEN sqlc.arg(from_date)::date AND sqlc.arg(to_date)::date;

-- name: ListTasksForReport :many
-- The open tasks and those done in the period, that the caller may open by the rule of filterVisibleTasks in projects.
SELECT t.assignee_id::uuid AS member_id, t.state, t.due, t.done_at
FROM tasks t
LEFT JOIN projects p ON p.org_id = t.org_id AND p.id = t.project_id
WHERE t.org_id = @org_id AND t.assignee_id = ANY ((SELECT @member_ids::uuid[])::uuid[])
  AND (t.done_at IS NULL OR t.done_at >= sqlc.arg(from_instant)::timestamptz AND t.done_at < sqlc.arg(to_instant)::timestamptz)
  AND (t.done_at IS NOT NULL OR p.state IS DISTINCT FROM 'archived')
  AND (t.created_by = @caller_id OR t.assignee_id = @caller_id OR t.org_id = @caller_scope_id::uuid
       OR t.project_id IN (SELECT * FROM list_visible_project_ids(@org_id, @caller_scope_id::uuid)));

-- name: ListOpportunitiesForReport :many
-- The open opportunities and those closed in the period. A caller may open every opportunity whose owner is in their scope.
SELECT o.owner_id AS member_id, o.stage, o.amount_minor, o.closed_at
FROM opportunities o
WHERE o.org_id = @org_id AND o.owner_id = ANY ((SELECT @member_ids::uuid[])::uuid[])
  AND (o.closed_at IS NULL OR o.closed_at >= sqlc.arg(from_instant)::timestamptz AND o.closed_at < sqlc.arg(to_instant)::timestamptz)
  AND (o.closed_at IS NOT NULL OR NOT o.archived);
