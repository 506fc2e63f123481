-- name: LockShiftSource :one
-- The lock makes a concurrent edit of the template or the rule wait, so that the edit includes the new shift.
SELECT sqlc.embed(t), r.late_grace_min, r.early_grace_min
FROM shift_templates t
JOIN attendance_rules r ON r.org_id = t.org_id
WHERE t.org_id = @org_id AND t.id = @template_id
FOR SHARE;

-- name: LockSchedulableMember :one
SELECT active, scope_ids FROM members WHERE org_id = @org_id AND id = @id FOR SHARE;

-- name: ListOrganisationShifts :many
-- ListTeamShifts would sort the whole range for each page of an admin; this reads one page from the date index.
SELECT * FROM shift_details
WHERE org_id = @org_id AND date BETWEEN @from_date AND @to_date AND (date, member_id) > (@after_date::date, @after_member_id::uuid)
ORDER BY date, member_id
LIMIT @row_limit::integer;

-- name: ListTeamShifts :many
SELECT /* custom_plan */ s.* FROM shift_details s
WHERE s.org_id = @org_id
  AND s.member_id = ANY (ARRAY(SELECT m.id FROM members m WHERE m.org_id = @org_id AND m.scope_ids @> ARRAY[@scope_id::uuid]))
  AND s.date BETWEEN @from_date AND @to_date AND (s.date, s.member_id) > (@after_date::date, @after_member_id::uuid)
ORDER BY s.date, s.member_id
LIMIT @row_limit::integer;

-- name: ListMemberShifts :many
SELECT * FROM shift_details
WHERE org_id = @org_id AND member_id = ANY ((SELECT @member_ids::uuid[])::uuid[]) AND date BETWEEN @from_date AND @to_date
ORDER BY member_id, date;

-- name: GetShift :one
SELECT * FROM shift_details WHERE org_id = @org_id AND id = @id;

-- name: InsertShift :exec
INSERT INTO shifts (org_id, id, member_id, date, template_id, name, starts_at, ends_at, site_id,
                    late_grace_min, early_grace_min, created_by)
VALUES (@org_id, @id, @member_id, @date, @template_id, @name, @starts_at, @ends_at, @site_id,
        @late_grace_min, @early_grace_min, @created_by);

-- name: ReassignShift :exec
UPDATE shifts
SET template_id = @template_id, name = @name, starts_at = @starts_at, ends_at = @ends_at, site_id = @site_id,
    late_grace_min = @late_grace_min, early_grace_min = @early_grace_min, batch_id = NULL
WHERE org_id = @org_id AND id = @id;

-- name: DeleteShift :exec
DELETE FROM shifts WHERE org_id = @org_id AND id = @id;

-- name: ListUpcomingTemplateShifts :many
-- The condition on date is there for the index.
SELECT member_id, date FROM shifts
WHERE org_id = @org_id AND template_id = @template_id AND date >= @today AND starts_at > @now;

-- name: UpdateUpcomingShifts :exec
-- A shift keeps its times when the new start has passed, which would make its member late.
UPDATE shifts s SET name = @name, site_id = @site_id, starts_at = period.starts_at, ends_at = period.ends_at
FROM (SELECT unnest(@dates::date[]) AS date, unnest(@start_instants::timestamptz[]) AS starts_at,
             unnest(@end_instants::timestamptz[]) AS ends_at) period
WHERE s.org_id = @org_id AND s.template_id = @template_id AND s.date = period.date AND s.starts_at > @now AND period.starts_at > @now;

-- name: UpdateUpcomingShiftGrace :exec
UPDATE shifts SET late_grace_min = @late_grace_min, early_grace_min = @early_grace_min
WHERE org_id = @org_id AND date >= @today AND starts_at > @now
  AND (late_grace_min <> @late_grace_min OR early_grace_min <> @early_grace_min);

-- name: DeleteUpcomingShifts :exec
DELETE FROM shifts WHERE org_id = @org_id AND member_id = @member_id AND starts_at > @now;

-- name: IsSiteScheduled :one
SELECT (EXISTS (SELECT FROM shift_templates t WHERE t.org_id = @org_id AND t.site_id = @site_id::uuid AND NOT t.archived)
     OR EXISTS (SELECT FROM shifts s WHERE s.org_id = @org_id AND s.site_id = @site_id::uuid
                                       AND s.date >= @from_date AND s.ends_at > @now))::boolean;

-- name: HasShifts :one
SELECT EXISTS (SELECT FROM shifts WHERE org_id = @org_id);

-- name: DeleteShifts :exec
DELETE FROM shifts WHERE org_id = @org_id AND id = ANY (@shift_ids::uuid[]);
