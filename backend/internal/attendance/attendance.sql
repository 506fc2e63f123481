-- name: GetAttendanceRule :one
SELECT * FROM attendance_rules WHERE org_id = @org_id;

-- name: InsertAttendanceRule :exec
INSERT INTO attendance_rules (org_id, late_grace_min, early_grace_min, require_geofence, exempt_field_members)
VALUES (@org_id, @late_grace_min, @early_grace_min, false, false);

-- name: UpdateAttendanceRule :one
UPDATE attendance_rules
SET late_grace_min = @late_grace_min, early_grace_min = @early_grace_min, require_geofence = @require_geofence,
    exempt_field_members = coalesce(sqlc.narg(exempt_field_members), exempt_field_members)
WHERE org_id = @org_id
RETURNING *;

-- name: IsGeofenceWithoutSite :one
SELECT (rule.require_geofence AND NOT EXISTS (SELECT FROM sites s WHERE s.org_id = rule.org_id AND NOT s.archived))::boolean
FROM attendance_rules rule WHERE rule.org_id = @org_id;

-- name: GetClockContext :one
-- Everything that decides a new record, in one round trip and one snapshot. The JSON keys are those of the API types.
SELECT rule.require_geofence, rule.exempt_field_members,
       EXISTS (SELECT FROM sites s WHERE s.org_id = @org_id AND NOT s.archived) AS has_site,
       coalesce((SELECT r.sequence_number FROM clock_records r WHERE r.org_id = @org_id AND r.member_id = @member_id
                 ORDER BY r.sequence_number DESC LIMIT 1), 0)::integer AS last_sequence_number,
       json_build_object(
           'sites', (SELECT json_agg(site) FROM (
               SELECT s.id, s.name, s.lat, s.lng, s.radius_m, s.archived FROM sites s
               WHERE s.org_id = @org_id AND s.lat BETWEEN sqlc.narg(min_lat)::float8 AND sqlc.narg(max_lat)::float8) site),
           'shifts', (SELECT json_agg(shift) FROM (
               SELECT s.date, s.starts_at, s.ends_at, s.site_id FROM shifts s
               WHERE s.org_id = @org_id AND s.member_id = @member_id AND s.date BETWEEN @from_date AND @to_date
               ORDER BY s.date) shift),
           'previous', (SELECT to_json(record) FROM (
               SELECT r.id, r.type, r.at FROM clock_records r
               WHERE r.org_id = @org_id AND r.member_id = @member_id AND r.at <= @at AND (r.at < @at OR r.type >= @type)
               ORDER BY r.at DESC, r.type LIMIT 1) record),
           'following', (SELECT json_agg(record) FROM (
               SELECT r.id, r.type, r.at FROM clock_records r
               WHERE r.org_id = @org_id AND r.member_id = @member_id AND r.at >= @at AND (r.at > @at OR r.type < @type)
               ORDER BY r.at, r.type DESC LIMIT 2) record)
       )::json AS surroundings
FROM attendance_rules rule
WHERE rule.org_id = @org_id;

-- name: InsertClockRecord :exec
INSERT INTO clock_records (org_id, id, member_id, sequence_number, type, at, device_at, received_at,
                           lat, lng, accuracy_m, is_mock, site_id, outside_site, note)
VALUES (@org_id, @id, @member_id, @sequence_number, @type, @at, @device_at, @received_at,
        @lat, @lng, @accuracy_m, @is_mock, @site_id, @outside_site, @note);

-- name: GetClockRecord :one
SELECT sqlc.embed(r), site.name AS site_name
FROM clock_records r
LEFT JOIN sites site ON site.org_id = r.org_id AND site.id = r.site_id
WHERE r.org_id = @org_id AND r.id = @id;

-- name: ListClockRecords :many
SELECT sqlc.embed(r), site.name AS site_name
FROM clock_records r
LEFT JOIN sites site ON site.org_id = r.org_id AND site.id = r.site_id
WHERE r.org_id = @org_id AND r.member_id = ANY (@member_ids::uuid[]) AND r.at BETWEEN @from_instant AND @to_instant;

-- name: HasClockRecords :one
SELECT EXISTS (SELECT FROM clock_records WHERE org_id = @org_id);

-- name: ListTeamMembers :many
-- MATERIALIZED keeps the planner on the scope index; it would otherwise filter the whole organisation in name order.
WITH team AS MATERIALIZED (
    SELECT m.id, m.name FROM members m
    WHERE m.org_id = @org_id AND m.scope_ids @> ARRAY[@scope_id::uuid] AND m.active AND m.id <> @caller_id
)
SELECT id, name FROM team
WHERE (name, id) > (@after_name::text, @after_id::uuid)
ORDER BY name, id
LIMIT sqlc.narg(row_limit)::integer;
