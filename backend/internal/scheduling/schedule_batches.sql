-- name: LockShiftGrace :one
SELECT late_grace_min, early_grace_min FROM attendance_rules WHERE org_id = @org_id FOR SHARE;

-- name: ListSchedulableMembers :many
SELECT id, name FROM members
WHERE org_id = @org_id AND active AND scope_ids @> ARRAY[@scope_id::uuid]
ORDER BY name, id;

-- name: GetScheduleBatch :one
SELECT * FROM schedule_batches WHERE org_id = @org_id AND id = @id;

-- name: InsertScheduleBatch :exec
INSERT INTO schedule_batches (org_id, id, week_start, shift_count, unfilled_positions, created_by)
VALUES (@org_id, @id, @week_start, @shift_count, @unfilled_positions, @created_by);

-- name: InsertBatchShifts :exec
INSERT INTO shifts (org_id, id, member_id, date, template_id, name, starts_at, ends_at, site_id,
                    late_grace_min, early_grace_min, created_by, batch_id)
SELECT t.org_id, planned.id, planned.member_id, planned.date, t.id, t.name, planned.starts_at, planned.ends_at, t.site_id,
       @late_grace_min, @early_grace_min, @created_by, @batch_id::uuid
FROM (SELECT unnest(@shift_ids::uuid[]) AS id, unnest(@member_ids::uuid[]) AS member_id, unnest(@dates::date[]) AS date,
             unnest(@template_ids::uuid[]) AS template_id, unnest(@start_instants::timestamptz[]) AS starts_at,
             unnest(@end_instants::timestamptz[]) AS ends_at) planned
JOIN shift_templates t ON t.org_id = @org_id AND t.id = planned.template_id;

-- name: ListBatchShifts :many
-- A clock record belongs to a shift from 4 hours before its start to 4 hours after its end.
SELECT sqlc.embed(d), m.name AS member_name, (m.scope_ids @> ARRAY[@scope_id::uuid])::boolean AS is_in_scope,
       EXISTS (SELECT FROM clock_records r
               WHERE r.org_id = s.org_id AND r.member_id = s.member_id
                 AND r.at BETWEEN s.starts_at - interval '4 hours' AND s.ends_at + interval '4 hours') AS has_clock_record
FROM shifts s
JOIN shift_details d ON d.org_id = s.org_id AND d.id = s.id
JOIN members m ON m.org_id = s.org_id AND m.id = s.member_id
WHERE s.org_id = @org_id AND s.date BETWEEN @from_date AND @to_date AND s.batch_id = @batch_id::uuid
ORDER BY m.name, m.id, s.date;

-- name: MarkScheduleBatchUndone :exec
UPDATE schedule_batches SET undo_removed_count = @removed_count::integer WHERE org_id = @org_id AND id = @id;
