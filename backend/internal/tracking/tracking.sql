-- name: GetTrackSession :one
SELECT * FROM track_sessions WHERE org_id = @org_id AND member_id = @member_id AND id = @id;

-- name: LockTrackSession :one
SELECT * FROM track_sessions WHERE org_id = @org_id AND id = @id FOR NO KEY UPDATE;

-- name: LockOpenTrackSessions :many
SELECT * FROM track_sessions WHERE org_id = @org_id AND member_id = @member_id AND ended_at IS NULL FOR NO KEY UPDATE;

-- name: LockOverdueTrackSessions :many
SELECT * FROM track_sessions WHERE ended_at IS NULL AND started_at <= @started_before
ORDER BY started_at
LIMIT @row_limit::integer
FOR NO KEY UPDATE SKIP LOCKED;

-- name: ListTrackSessions :many
SELECT * FROM track_sessions WHERE org_id = @org_id AND id = ANY ((SELECT @ids::uuid[])::uuid[]) ORDER BY started_at;

-- name: InsertTrackSession :one
INSERT INTO track_sessions (org_id, id, member_id, started_at, clock_offset_us)
VALUES (@org_id, @id, @member_id, @started_at, @clock_offset_us)
RETURNING *;

-- name: SetTrackSessionPaused :execrows
UPDATE track_sessions SET paused = @paused WHERE org_id = @org_id AND id = @id;

-- name: SetTrackSessionEnd :exec
UPDATE track_sessions SET ended_at = @ended_at, last_fix_at = NULL, last_fix = NULL WHERE org_id = @org_id AND id = @id;

-- name: SetTrackSessionDistance :exec
UPDATE track_sessions SET distance_m = @distance_m WHERE org_id = @org_id AND id = @id;

-- name: LockClockIn :one
-- The lock orders the opening of a clock-in's session and the record that ends it.
SELECT * FROM clock_records
WHERE org_id = @org_id AND member_id = @member_id AND id = @id AND type = 'in'
FOR NO KEY UPDATE;

-- name: GetRecordAfterClockIn :one
SELECT * FROM clock_records WHERE org_id = @org_id AND member_id = @member_id AND at > @at
ORDER BY at, type DESC
LIMIT 1;

-- name: InsertTrackPoints :one
-- Returns no row, and stores nothing, when the session's end is no longer the one that the points were filtered by.
-- ON CONFLICT searches the index twice for each point. expects_no_duplicate omits it, so that a duplicate violates the key.
WITH session AS (
    UPDATE track_sessions s
    SET upload_count = s.upload_count + 1,
        last_fix_at = greatest(s.last_fix_at, sqlc.narg(last_fix_at)::timestamptz),
        last_fix = CASE WHEN sqlc.narg(last_fix_at)::timestamptz > coalesce(s.last_fix_at, '-infinity') THEN @last_fix::float8[] ELSE s.last_fix END
    WHERE s.org_id = @org_id AND s.id = @session_id AND s.ended_at IS NOT DISTINCT FROM sqlc.narg(ended_at)::timestamptz
    RETURNING s.org_id, s.member_id, s.id
), point AS (
    SELECT session.org_id, session.member_id, unnest(@instants::timestamptz[]) AS at, session.id AS session_id,
           unnest(@lats::float8[]) AS lat, unnest(@lngs::float8[]) AS lng, unnest(@accuracies::float8[]) AS accuracy_m,
           nullif(unnest(@speeds::float8[]), @unknown_speed::float8) AS speed
    FROM session
), appended AS (
    INSERT INTO track_points (org_id, member_id, at, session_id, lat, lng, accuracy_m, speed)
    SELECT * FROM point WHERE @expects_no_duplicate::boolean RETURNING 1
), merged AS (
    INSERT INTO track_points (org_id, member_id, at, session_id, lat, lng, accuracy_m, speed)
    SELECT * FROM point WHERE NOT @expects_no_duplicate::boolean ON CONFLICT DO NOTHING RETURNING 1
)
SELECT ((SELECT count(*) FROM appended) + (SELECT count(*) FROM merged))::integer AS inserted_count FROM session;

-- name: DeleteTrackPointsAfter :exec
DELETE FROM track_points
WHERE org_id = @org_id AND member_id = @member_id AND session_id = @session_id AND at > @after AND at <= @until;

-- name: DeleteExpiredTrackPoints :execrows
-- Sessions lead the way to expired points, so that track_points needs no index on time alone.
WITH session AS (
    SELECT s.org_id, s.id, s.member_id, s.started_at, s.ended_at FROM track_sessions s
    WHERE s.ended_at < @ended_before::timestamptz AND NOT s.points_deleted AND s.started_at < @cutoff::timestamptz
    ORDER BY s.ended_at
    LIMIT @row_limit::integer
    FOR NO KEY UPDATE SKIP LOCKED
), deleted AS (
    DELETE FROM track_points p USING session
    WHERE p.org_id = session.org_id AND p.member_id = session.member_id
      AND p.at BETWEEN session.started_at AND session.ended_at AND p.at < @cutoff::timestamptz
)
UPDATE track_sessions s SET points_deleted = true
WHERE (s.org_id, s.id) IN (SELECT org_id, id FROM session) AND s.ended_at < @cutoff::timestamptz;

-- name: ListTeamLocations :many
-- sqlc types a lateral column as not null, so each has a default. fix is null without a point.
-- The whole organisation is read in name order. For a team, MATERIALIZED keeps the planner on the scope index.
-- Any later record ends a session, so the clock-in of a running session is the member's latest record.
WITH team AS MATERIALIZED (
    SELECT t.id, t.name, t.is_field FROM members t
    WHERE t.org_id = @org_id AND t.scope_ids @> ARRAY[@scope_id::uuid] AND t.active AND t.id <> @caller_id
), page AS (
    (SELECT t.id, t.name, t.is_field FROM members t
     WHERE @scope_id::uuid = @org_id AND t.org_id = @org_id AND t.active AND t.id <> @caller_id AND (t.name, t.id) > (@after_name::text, @after_id::uuid)
     ORDER BY t.name, t.id LIMIT @row_limit::integer)
    UNION ALL
    (SELECT t.id, t.name, t.is_field FROM team t
     WHERE @scope_id::uuid <> @org_id AND (t.name, t.id) > (@after_name::text, @after_id::uuid)
     ORDER BY t.name, t.id LIMIT @row_limit::integer)
)
SELECT m.id, m.name, m.is_field,
       coalesce(session.is_running OR record.type = 'in', false)::boolean AS is_clocked_in,
       coalesce(record.at, session.started_at, 'epoch')::timestamptz AS clocked_at,
       coalesce(session.is_running, false)::boolean AS has_open_session,
       coalesce(session.paused, false)::boolean AS paused,
       coalesce(session.last_fix_at, point.at, 'epoch')::timestamptz AS point_at,
       coalesce(session.last_fix, point.fix)::float8[] AS fix
FROM page m
LEFT JOIN LATERAL (
    SELECT s.started_at, s.ended_at IS NULL AND s.started_at >= @clocked_since AS is_running, s.paused, s.last_fix_at, s.last_fix
    FROM track_sessions s
    WHERE m.is_field AND s.org_id = @org_id AND s.member_id = m.id
    ORDER BY s.started_at DESC LIMIT 1
) session ON true
LEFT JOIN LATERAL (
    SELECT r.type, r.at FROM clock_records r
    WHERE session.is_running IS NOT TRUE AND r.org_id = @org_id AND r.member_id = m.id AND r.at >= @clocked_since AND r.replaced_work_date IS NULL
    ORDER BY r.at DESC, r.type LIMIT 1
) record ON true
LEFT JOIN LATERAL (
    SELECT p.at, ARRAY[p.lat, p.lng, p.accuracy_m] AS fix FROM track_points p
    WHERE m.is_field AND session.last_fix IS NULL AND p.org_id = @org_id AND p.member_id = m.id
    ORDER BY p.at DESC LIMIT 1
) point ON true
ORDER BY m.name, m.id;
