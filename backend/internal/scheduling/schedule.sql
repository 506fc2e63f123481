-- name: GetMinRestHours :one
SELECT min_rest_hours FROM schedule_settings WHERE org_id = @org_id;

-- name: SaveScheduleSettings :exec
INSERT INTO schedule_settings (org_id, min_rest_hours) VALUES (@org_id, @min_rest_hours)
ON CONFLICT (org_id) DO UPDATE SET min_rest_hours = excluded.min_rest_hours;

-- name: LockSchedule :one
-- Stops every other change to the organisation's shifts. Take it after any member's lock and before any template's.
SELECT org_id FROM schedule_settings WHERE org_id = @org_id FOR NO KEY UPDATE;

-- name: LockScheduleShared :exec
-- For the edit of one shift, which checks no limit and so need only wait for the holder of LockSchedule.
SELECT FROM schedule_settings WHERE org_id = @org_id FOR SHARE;

-- name: ListScheduleMembers :many
-- search_profile starts with the name, so its index narrows a search.
SELECT /* custom_plan */ m.id, m.name, (m.scope_ids @> ARRAY[@caller_scope_id::uuid])::boolean AS is_in_caller_scope
FROM members m
WHERE m.org_id = @org_id AND m.active AND (m.name, m.id) > (@after_name::text, @after_id::uuid)
  AND (m.scope_ids @> ARRAY[@scope_id::uuid] OR (@includes_unmanaged::boolean AND m.manager_id IS NULL))
  AND (sqlc.narg(manager_id)::uuid IS NULL OR sqlc.narg(manager_id)::uuid = ANY (m.scope_ids))
  AND (sqlc.narg(member_id)::uuid IS NULL OR m.id = sqlc.narg(member_id)::uuid)
  AND (@search::text = '' OR m.search_profile LIKE search_pattern(@search::text) AND contains_text(m.name, @search::text))
  AND (sqlc.narg(site_id)::uuid IS NULL OR m.id IN (
      SELECT s.member_id FROM shifts s
      WHERE s.org_id = @org_id AND s.date BETWEEN @from_date AND @to_date AND s.site_id = sqlc.narg(site_id)::uuid))
ORDER BY m.name, m.id
LIMIT sqlc.narg(row_limit)::integer;

-- name: ListApprovedLeaveDates :many
SELECT DISTINCT member_id, date FROM leave_days
WHERE org_id = @org_id AND member_id = ANY ((SELECT @member_ids::uuid[])::uuid[]) AND date BETWEEN @from_date AND @to_date AND is_approved
ORDER BY member_id, date;

-- name: ListScheduleHolidays :many
SELECT date, name FROM holidays WHERE org_id = @org_id AND date BETWEEN @from_date AND @to_date;

-- name: CountStaffedShifts :many
-- A null array selects every member or template. A shift on approved leave needs cover, so it staffs nothing.
SELECT /* custom_plan */ s.date, s.template_id, count(*)::integer AS staffed_count
FROM shifts s
WHERE s.org_id = @org_id AND s.date BETWEEN @from_date AND @to_date
  AND (@member_ids::uuid[] IS NULL OR s.member_id = ANY (@member_ids::uuid[]))
  AND (NOT @active_only::boolean OR s.member_id NOT IN (SELECT m.id FROM members m WHERE m.org_id = @org_id AND NOT m.active))
  AND (@template_ids::uuid[] IS NULL OR s.template_id = ANY (@template_ids::uuid[]))
  AND (sqlc.narg(site_id)::uuid IS NULL OR s.site_id = sqlc.narg(site_id)::uuid)
  AND NOT EXISTS (SELECT FROM leave_days l
                  WHERE l.org_id = s.org_id AND l.member_id = s.member_id AND l.date = s.date AND l.is_approved
                    AND l.date BETWEEN @from_date AND @to_date)
GROUP BY s.date, s.template_id;
