-- name: ListGeofences :many
-- The sites and customers whose centre is in a bounding box.
SELECT s.id, false AS is_customer, s.lat, s.lng, s.radius_m FROM sites s
WHERE s.org_id = @org_id AND NOT s.archived
  AND s.lat BETWEEN @min_lat::float8 AND @max_lat::float8 AND s.lng BETWEEN @min_lng::float8 AND @max_lng::float8
UNION ALL
SELECT c.id, true, c.lat, c.lng, c.radius_m FROM customers c
WHERE c.org_id = @org_id AND NOT c.archived
  AND c.lat BETWEEN @min_lat::float8 AND @max_lat::float8 AND c.lng BETWEEN @min_lng::float8 AND @max_lng::float8;

-- name: ListSessionsWithUnprocessedUploads :many
SELECT * FROM track_sessions WHERE ended_at IS NULL AND upload_count > processed_upload_count;

-- name: SetProcessedUploadCounts :exec
-- It skips a locked session, so that it never waits while it holds the locks of the others.
WITH processed AS (
    SELECT t.org_id, t.id, counts.upload_count
    FROM (SELECT unnest(@org_ids::uuid[]) AS org_id, unnest(@ids::uuid[]) AS id, unnest(@upload_counts::integer[]) AS upload_count) counts
    JOIN track_sessions t ON t.org_id = counts.org_id AND t.id = counts.id
    FOR NO KEY UPDATE OF t SKIP LOCKED
)
UPDATE track_sessions s SET processed_upload_count = processed.upload_count
FROM processed
WHERE s.org_id = processed.org_id AND s.id = processed.id;

-- name: ListStoredVisits :many
SELECT * FROM visits WHERE org_id = @org_id AND session_id = @session_id ORDER BY arrived_at, id;

-- name: LockStoredVisits :many
SELECT * FROM visits WHERE org_id = @org_id AND session_id = @session_id ORDER BY arrived_at, id FOR UPDATE;

-- name: ReplaceVisits :exec
-- The nil UUID and an empty note stand for null.
WITH deleted AS (
    DELETE FROM visits v WHERE v.org_id = @org_id AND v.session_id = @session_id AND v.id <> ALL (coalesce(@ids::uuid[], '{}'))
)
INSERT INTO visits (org_id, member_id, session_id, id, site_id, customer_id, lat, lng, arrived_at, departed_at, is_ongoing, note)
SELECT @org_id, @member_id, @session_id, unnest(@ids::uuid[]),
       nullif(unnest(@site_ids::uuid[]), '00000000-0000-0000-0000-000000000000'),
       nullif(unnest(@customer_ids::uuid[]), '00000000-0000-0000-0000-000000000000'),
       unnest(@lats::float8[]), unnest(@lngs::float8[]), unnest(@arrivals::timestamptz[]), unnest(@departures::timestamptz[]),
       unnest(@ongoing_flags::boolean[]), nullif(unnest(@notes::text[]), '')
ON CONFLICT (org_id, id) DO UPDATE
SET site_id = excluded.site_id, customer_id = excluded.customer_id, arrived_at = excluded.arrived_at, departed_at = excluded.departed_at,
    is_ongoing = excluded.is_ongoing, note = excluded.note,
    lat = CASE WHEN visits.lat IS NOT NULL THEN excluded.lat END, lng = CASE WHEN visits.lng IS NOT NULL THEN excluded.lng END;

-- name: ListSessionVisits :many
-- customer_name is null unless the viewer may open the customer.
SELECT sqlc.embed(v), s.name AS site_name, c.name AS customer_name
FROM visits v
LEFT JOIN sites s ON s.org_id = v.org_id AND s.id = v.site_id
LEFT JOIN customers c ON c.org_id = v.org_id AND c.id = v.customer_id AND EXISTS (
    SELECT FROM customer_viewers w WHERE w.org_id = c.org_id AND w.customer_id = c.id AND @scope_id::uuid = ANY (w.scope_ids))
WHERE v.org_id = @org_id AND v.session_id = ANY ((SELECT @session_ids::uuid[])::uuid[])
ORDER BY v.arrived_at, v.id;

-- name: ListOngoingVisits :many
-- The subquery hides the array's length from the planner, which then keeps one plan.
SELECT sqlc.embed(v), s.name AS site_name, c.name AS customer_name
FROM visits v
LEFT JOIN sites s ON s.org_id = v.org_id AND s.id = v.site_id
LEFT JOIN customers c ON c.org_id = v.org_id AND c.id = v.customer_id AND EXISTS (
    SELECT FROM customer_viewers w WHERE w.org_id = c.org_id AND w.customer_id = c.id AND @scope_id::uuid = ANY (w.scope_ids))
WHERE v.org_id = @org_id AND v.is_ongoing AND v.member_id = ANY ((SELECT @member_ids::uuid[])::uuid[]);

-- name: ListVisitsWithoutNote :many
SELECT sqlc.embed(v), c.name AS customer_name
FROM visits v
JOIN customers c ON c.org_id = v.org_id AND c.id = v.customer_id
WHERE v.org_id = @org_id AND v.member_id = @member_id AND v.customer_id IS NOT NULL AND v.note IS NULL AND v.departed_at >= @since
  AND EXISTS (SELECT FROM customer_viewers w WHERE w.org_id = c.org_id AND w.customer_id = c.id AND @scope_id::uuid = ANY (w.scope_ids))
ORDER BY v.departed_at DESC, v.id
LIMIT @row_limit::integer;

-- name: ListStopsByLatitude :many
SELECT id, lat, lng FROM visits
WHERE org_id = @org_id AND site_id IS NULL AND customer_id IS NULL AND lat BETWEEN @min_lat::float8 AND @max_lat::float8;

-- name: AssignStopsToCustomer :exec
UPDATE visits SET customer_id = @customer_id::uuid
WHERE org_id = @org_id AND id = ANY (@ids::uuid[]) AND site_id IS NULL AND customer_id IS NULL;

-- name: EraseExpiredVisitPositions :exec
UPDATE visits SET lat = NULL, lng = NULL WHERE lat IS NOT NULL AND arrived_at < @cutoff;

-- name: CreateRouteView :exec
INSERT INTO route_views (org_id, member_id, id, viewer_id, route_date, at)
SELECT @org_id, @member_id, @id, @viewer_id, @route_date, @at
WHERE NOT EXISTS (
    SELECT FROM route_views v
    WHERE v.org_id = @org_id AND v.member_id = @member_id AND v.viewer_id = @viewer_id AND v.route_date = @route_date AND v.at > @repeated_after)
ON CONFLICT DO NOTHING;

-- name: ListRouteViews :many
SELECT v.id, v.viewer_id, m.name AS viewer_name, v.route_date, v.at
FROM route_views v
JOIN members m ON m.org_id = v.org_id AND m.id = v.viewer_id
WHERE v.org_id = @org_id AND v.member_id = @member_id AND v.at >= @cutoff AND (v.at, v.id) < (@after_at::timestamptz, @after_id::uuid)
ORDER BY v.at DESC, v.id DESC
LIMIT @row_limit::integer;

-- name: DeleteExpiredRouteViews :exec
DELETE FROM route_views WHERE at < @cutoff;
