-- Each query covers the members whose scope_ids contain all of its scope_ids.

-- name: SumLeaveForReport :many
SELECT /* custom_plan */ m.id AS member_id, m.name, h.date, t.name AS leave_type_name,
       (count(*) FILTER (WHERE h.is_approved) * 0.5)::float8 AS approved_days,
       (count(*) FILTER (WHERE NOT h.is_approved) * 0.5)::float8 AS pending_days
FROM members m
JOIN leave_half_days h ON h.org_id = m.org_id AND h.member_id = m.id
JOIN leave_types t ON t.org_id = h.org_id AND t.id = h.leave_type_id
WHERE m.org_id = @org_id AND m.scope_ids @> sqlc.arg(scope_ids)::uuid[] AND h.date BETWEEN @from_date AND @to_date AND h.is_charged
GROUP BY m.id, m.name, h.date, t.name;

-- name: SumExpensesForReport :many
SELECT /* custom_plan */ m.id AS member_id, m.name, i.date, i.category,
       coalesce(sum(i.amount_minor) FILTER (WHERE r.claim_status = 'paid'), 0)::float8 AS paid_minor,
       coalesce(sum(i.amount_minor) FILTER (WHERE r.claim_status = 'to_pay'), 0)::float8 AS to_pay_minor,
       coalesce(sum(i.amount_minor) FILTER (WHERE r.claim_status = 'pending'), 0)::float8 AS pending_minor
FROM members m
JOIN expense_items i ON i.org_id = m.org_id AND i.member_id = m.id
JOIN requests r ON r.org_id = i.org_id AND r.id = i.request_id
WHERE m.org_id = @org_id AND m.scope_ids @> sqlc.arg(scope_ids)::uuid[] AND i.date BETWEEN @from_date AND @to_date
  AND r.claim_status IN ('paid', 'to_pay', 'pending')
GROUP BY m.id, m.name, i.date, i.category;

-- name: ListSessionsForReport :many
-- A session starts within a day of its work date, so the bounds on started_at only narrow the index scan.
SELECT /* custom_plan */ m.id AS member_id, m.name, s.work_date, s.distance_m, v.customer_visit_count, v.site_visit_count, v.visit_min
FROM members m
JOIN track_session_dates s ON s.org_id = m.org_id AND s.member_id = m.id
CROSS JOIN LATERAL (
    SELECT count(customer_id)::float8 AS customer_visit_count, (count(*) - count(customer_id))::float8 AS site_visit_count,
           coalesce(floor(sum(extract(epoch FROM departed_at - arrived_at)) / 60), 0)::float8 AS visit_min
    FROM visits WHERE visits.org_id = s.org_id AND visits.session_id = s.id AND (site_id IS NOT NULL OR customer_id IS NOT NULL)
) v
WHERE m.org_id = @org_id AND m.scope_ids @> sqlc.arg(scope_ids)::uuid[] AND s.ended_at IS NOT NULL
  AND s.started_at BETWEEN sqlc.arg(from_instant)::timestamptz - interval '1 day' AND sqlc.arg(to_instant)::timestamptz + interval '1 day'
  AND s.work_date BETWEEN sqlc.arg(from_date)::date AND sqlc.arg(to_date)::date;

-- name: ListTasksForReport :many
-- The open tasks and those done in the period, that the caller may open by the rule of filterVisibleTasks in projects.
SELECT /* custom_plan */ m.id AS member_id, m.name, t.state, t.due, t.done_at
FROM members m
JOIN tasks t ON t.org_id = m.org_id AND t.assignee_id = m.id
LEFT JOIN projects p ON p.org_id = t.org_id AND p.id = t.project_id
WHERE m.org_id = @org_id AND m.scope_ids @> sqlc.arg(scope_ids)::uuid[]
  AND (t.done_at IS NULL AND p.state IS DISTINCT FROM 'archived'
       OR t.done_at >= sqlc.arg(from_instant)::timestamptz AND t.done_at < sqlc.arg(to_instant)::timestamptz)
  AND (t.created_by = @caller_id OR m.id = @caller_id OR t.org_id = @caller_scope_id::uuid OR EXISTS (
      SELECT FROM project_scopes s WHERE s.org_id = t.org_id AND s.project_id = t.project_id AND @caller_scope_id::uuid = ANY (s.scope_ids)));

-- name: ListOpportunitiesForReport :many
-- The open opportunities and those closed in the period. A caller may open every opportunity whose owner is in their scope.
SELECT /* custom_plan */ m.id AS member_id, m.name, o.stage, o.amount_minor, o.closed_at
FROM members m
JOIN opportunities o ON o.org_id = m.org_id AND o.owner_id = m.id
JOIN customers c ON c.org_id = o.org_id AND c.id = o.customer_id
WHERE m.org_id = @org_id AND m.scope_ids @> sqlc.arg(scope_ids)::uuid[]
  AND (o.closed_at IS NULL AND NOT c.archived OR o.closed_at >= sqlc.arg(from_instant)::timestamptz AND o.closed_at < sqlc.arg(to_instant)::timestamptz);
