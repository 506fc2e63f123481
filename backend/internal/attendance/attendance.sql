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
                 AND r.replaced_work_date IS NULL
               ORDER BY r.at DESC, r.type LIMIT 1) record),
           'following', (SELECT json_agg(record) FROM (
               SELECT r.id, r.type, r.at FROM clock_records r
               WHERE r.org_id = @org_id AND r.member_id = @member_id AND r.at >= @at AND (r.at > @at OR r.type < @type)
                 AND r.replaced_work_date IS NULL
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

-- name: ListDayShifts :many
SELECT member_id, date, name, starts_at, ends_at, site_name, late_grace_min, early_grace_min FROM shift_details
WHERE org_id = @org_id AND member_id = ANY ((SELECT @member_ids::uuid[])::uuid[]) AND date BETWEEN @from_date AND @to_date;

-- name: ListClockRecords :many
SELECT r.id, r.member_id, r.type, r.at, r.device_at, r.received_at, r.lat, r.lng, r.accuracy_m, r.is_mock, r.site_id, r.outside_site,
       r.note, r.correction_id, r.replaced_work_date, site.name AS site_name,
       (CASE WHEN r.approved_by IS NULL THEN ''
             ELSE (SELECT m.name FROM members m WHERE m.org_id = r.org_id AND m.id = r.approved_by) END)::text AS approver_name
FROM clock_records r
LEFT JOIN sites site ON site.org_id = r.org_id AND site.id = r.site_id
WHERE r.org_id = @org_id AND r.member_id = ANY ((SELECT @member_ids::uuid[])::uuid[]) AND r.at BETWEEN @from_instant AND @to_instant;

-- name: ListDayAnnotations :many
-- Holidays, approved overtime, and approved leave, mornings first. A column that a kind lacks holds a placeholder.
SELECT 'leave'::text AS kind, h.member_id, h.date, h.request_id, h.leave_type_id,
       (SELECT t.name FROM leave_types t WHERE t.org_id = @org_id AND t.id = h.leave_type_id)::text AS name,
       h.first_period, h.last_period, (CASE WHEN h.is_charged THEN h.day_count ELSE 0 END)::float8 AS charged_days, 0::integer AS overtime_min
FROM leave_days h
WHERE h.org_id = @org_id AND h.member_id = ANY ((SELECT @member_ids::uuid[])::uuid[]) AND h.date BETWEEN @from_date AND @to_date AND h.is_approved
UNION ALL
SELECT 'holiday', h.org_id, h.date, h.org_id, h.org_id, h.name, 'am', 'pm', 0, 0 FROM holidays h
WHERE h.org_id = @org_id AND h.date BETWEEN @from_date AND @to_date
UNION ALL
SELECT 'overtime', o.member_id, o.date, o.request_id, o.org_id, '', 'am', 'pm', 0, o.minutes FROM overtime_days o
WHERE o.org_id = @org_id AND o.member_id = ANY ((SELECT @member_ids::uuid[])::uuid[]) AND o.date BETWEEN @from_date AND @to_date AND o.is_approved
ORDER BY first_period;

-- name: HasClockRecords :one
SELECT EXISTS (SELECT FROM clock_records WHERE org_id = @org_id);

-- name: ListTeamMembers :many
SELECT /* custom_plan */ id, name, (scope_ids @> ARRAY[@location_scope_id::uuid])::boolean AS is_location_visible FROM members
WHERE org_id = @org_id AND scope_ids @> ARRAY[@scope_id::uuid] AND active AND id <> @caller_id
  AND (name, id) > (@after_name::text, @after_id::uuid)
ORDER BY name, id
LIMIT sqlc.narg(row_limit)::integer;

-- name: GetLastClockSequenceNumber :one
SELECT coalesce(max(sequence_number), 0)::integer FROM clock_records WHERE org_id = @org_id AND member_id = @member_id;

-- name: InsertCorrectedRecord :execrows
-- Inserts nothing when a concurrent record has taken sequence_number.
INSERT INTO clock_records (org_id, id, member_id, sequence_number, type, at, device_at, received_at,
                           is_mock, outside_site, correction_id, approved_by)
VALUES (@org_id, @id, @member_id, @sequence_number, @type, @at, @at, @approved_at, false, false, @correction_id, @approved_by)
ON CONFLICT (org_id, member_id, sequence_number) DO NOTHING;

-- name: ReplaceClockRecords :exec
UPDATE clock_records SET replaced_work_date = @work_date::date WHERE org_id = @org_id AND id = ANY (@ids::uuid[]);

-- name: HasOvertimeDay :one
SELECT EXISTS (SELECT FROM overtime_days WHERE org_id = @org_id AND member_id = @member_id AND date = @date);

-- name: InsertOvertimeDay :exec
INSERT INTO overtime_days (org_id, member_id, date, request_id, minutes, is_approved)
VALUES (@org_id, @member_id, @date, @request_id, @minutes, false);

-- name: ApproveOvertimeDay :exec
UPDATE overtime_days SET is_approved = true WHERE org_id = @org_id AND member_id = @member_id AND request_id = @request_id;

-- name: DeleteOvertimeDay :exec
DELETE FROM overtime_days WHERE org_id = @org_id AND member_id = @member_id AND request_id = @request_id;
