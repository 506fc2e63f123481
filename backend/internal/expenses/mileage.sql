-- name: GetMileageSettings :one
SELECT * FROM mileage_settings WHERE org_id = $1;

-- name: SetMileageSettings :execrows
-- Affects no row when the settings are unchanged.
INSERT INTO mileage_settings (org_id, unit, rate_minor) VALUES ($1, $2, $3)
ON CONFLICT (org_id) DO UPDATE SET unit = excluded.unit, rate_minor = excluded.rate_minor
WHERE (mileage_settings.unit, mileage_settings.rate_minor) <> (excluded.unit, excluded.rate_minor);

-- name: ListClaimableSessions :many
-- The finished, unclaimed sessions among session_ids that cover 100 m or more, while mileage is on.
SELECT s.id, s.distance_m FROM track_sessions s
JOIN mileage_settings settings ON settings.org_id = s.org_id AND settings.rate_minor > 0
WHERE s.org_id = @org_id AND s.id = ANY ((SELECT @session_ids::uuid[])::uuid[]) AND s.ended_at IS NOT NULL AND s.distance_m >= 100
  AND NOT EXISTS (SELECT FROM mileage_lines l WHERE l.org_id = s.org_id AND l.session_id = s.id AND l.is_claimed)
ORDER BY s.started_at;

-- name: ListFinishedSessions :many
SELECT s.id, s.distance_m, d.work_date,
       EXISTS (SELECT FROM mileage_lines l WHERE l.org_id = s.org_id AND l.session_id = s.id AND l.is_claimed) AS is_claimed
FROM track_sessions s
JOIN track_session_dates d ON d.org_id = s.org_id AND d.id = s.id
WHERE s.org_id = @org_id AND s.member_id = @member_id AND s.id = ANY (@session_ids::uuid[]) AND s.ended_at IS NOT NULL;

-- name: CreateMileageLine :exec
INSERT INTO mileage_lines (org_id, request_id, index, session_id, distance_m, recorded_distance_m, unit, rate_minor, reason, is_claimed)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10);

-- name: ReleaseMileageLines :exec
UPDATE mileage_lines SET is_claimed = false WHERE org_id = $1 AND request_id = $2;

-- name: ListMileageLines :many
SELECT * FROM mileage_lines WHERE org_id = @org_id AND request_id = @request_id;

-- name: ListVisitedCustomers :many
SELECT c.id, c.name FROM visits v
JOIN customers c ON c.org_id = v.org_id AND c.id = v.customer_id AND NOT c.archived
WHERE v.org_id = @org_id AND v.session_id = ANY ((SELECT @session_ids::uuid[])::uuid[])
  AND EXISTS (SELECT FROM customer_viewers w WHERE w.org_id = c.org_id AND w.customer_id = c.id AND @scope_id::uuid = ANY (w.scope_ids))
GROUP BY c.id, c.name
ORDER BY min(v.arrived_at);
