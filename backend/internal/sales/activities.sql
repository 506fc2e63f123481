-- name: CreateActivity :one
-- A repeated id returns the stored row to its author on the same customer, and no row otherwise.
INSERT INTO activities (org_id, id, customer_id, opportunity_id, member_id, type, body, stage, at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
ON CONFLICT (org_id, id) DO UPDATE SET member_id = activities.member_id
WHERE activities.member_id = excluded.member_id AND activities.customer_id = excluded.customer_id
RETURNING *;

-- name: ListActivities :many
SELECT sqlc.embed(a), m.name AS member_name, o.title AS opportunity_title
FROM activities a
JOIN members m ON m.org_id = a.org_id AND m.id = a.member_id
LEFT JOIN opportunities o ON o.org_id = a.org_id AND o.id = a.opportunity_id
WHERE a.org_id = @org_id AND a.customer_id = @customer_id
  AND (sqlc.narg(opportunity_id)::uuid IS NULL OR a.opportunity_id = sqlc.narg(opportunity_id)::uuid)
  AND (a.at, a.id) < (@after_at::timestamptz, @after_id::uuid)
ORDER BY a.at DESC, a.id DESC
LIMIT @row_limit::integer;

-- name: ListCustomerVisits :many
SELECT v.id, v.member_id, m.name AS member_name, v.arrived_at, v.departed_at, v.note, d.work_date
FROM visits v
JOIN members m ON m.org_id = v.org_id AND m.id = v.member_id AND @scope_id::uuid = ANY (m.scope_ids)
JOIN track_session_dates d ON d.org_id = v.org_id AND d.id = v.session_id
WHERE v.org_id = @org_id AND v.customer_id = @customer_id::uuid AND (v.arrived_at, v.id) < (@after_at::timestamptz, @after_id::uuid)
ORDER BY v.arrived_at DESC, v.id DESC
LIMIT @row_limit::integer;

-- name: SetVisitNote :one
-- Returns the members who may see the visit, apart from admins.
UPDATE visits v SET note = nullif(@note::text, ''), is_prompted = true
FROM members m
WHERE v.org_id = @org_id AND v.member_id = @member_id AND v.id = @id AND m.org_id = v.org_id AND m.id = v.member_id
RETURNING m.scope_ids[2:]::uuid[] AS viewer_ids;

-- name: ClaimVisitPrompts :many
-- The finished visits without a note, to customers that their member may open.
UPDATE visits v SET is_prompted = true
FROM customers c, members m
WHERE v.customer_id IS NOT NULL AND v.note IS NULL AND NOT v.is_prompted AND NOT v.is_ongoing AND v.departed_at >= @departed_since
  AND c.org_id = v.org_id AND c.id = v.customer_id AND m.org_id = v.org_id AND m.id = v.member_id
  AND (m.role = 'admin' OR EXISTS (SELECT FROM customer_viewers w WHERE w.org_id = c.org_id AND w.customer_id = c.id AND m.id = ANY (w.scope_ids)))
RETURNING v.org_id, v.member_id, c.id AS customer_id, c.name AS customer_name;
