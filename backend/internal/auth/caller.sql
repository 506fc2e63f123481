-- name: ListCallers :many
-- The subquery hides the arrays' length from the planner, which then keeps one plan. OFFSET keeps each lookup on its primary key.
SELECT caller.* FROM (SELECT unnest((SELECT @org_ids::uuid[])::uuid[]) AS org_id, unnest((SELECT @session_ids::uuid[])::uuid[]) AS id) session_key
CROSS JOIN LATERAL (
    SELECT s.org_id, s.id AS session_id, s.member_id, s.expires_at, m.name, m.role, m.permissions, m.is_field, o.timezone, sub.paid_through
    FROM auth_sessions s
    JOIN members m ON m.org_id = s.org_id AND m.id = s.member_id
    JOIN organisations o ON o.id = s.org_id
    LEFT JOIN subscriptions sub ON sub.org_id = s.org_id
    WHERE s.org_id = session_key.org_id AND s.id = session_key.id AND s.expires_at > @now AND m.active
    OFFSET 0
) caller;
