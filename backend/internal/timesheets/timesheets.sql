-- name: ListTimesheetMembers :many
-- Starts at (first_name, first_id) and leaves out skipped_id. A deactivated member is listed only with time in the period.
-- search_profile starts with the name, so its index narrows a search.
SELECT /* custom_plan */ m.id, m.name, m.email FROM member_profiles m
WHERE m.org_id = @org_id AND m.scope_ids @> ARRAY[@scope_id::uuid]
  AND (m.name, m.id) >= (@first_name::text, @first_id::uuid) AND m.id <> @skipped_id
  AND (sqlc.narg(manager_id)::uuid IS NULL OR sqlc.narg(manager_id)::uuid = ANY (m.scope_ids))
  AND (@search::text = '' OR m.search_profile LIKE search_pattern(@search::text) AND contains_text(m.name, @search::text))
  AND (m.active OR (
      SELECT true FROM shifts s WHERE s.org_id = m.org_id AND s.member_id = m.id AND s.date BETWEEN @from_date AND @to_date
      UNION ALL
      SELECT true FROM clock_records r
      WHERE r.org_id = m.org_id AND r.member_id = m.id AND r.at >= @from_instant AND r.at < @to_instant
      UNION ALL
      SELECT true FROM leave_days h
      WHERE h.org_id = m.org_id AND h.member_id = m.id AND h.date BETWEEN @from_date AND @to_date AND h.is_approved
      UNION ALL
      SELECT true FROM overtime_days o
      WHERE o.org_id = m.org_id AND o.member_id = m.id AND o.date BETWEEN @from_date AND @to_date AND o.is_approved
      UNION ALL
      SELECT true FROM timesheet_snapshots t WHERE t.org_id = m.org_id AND t.lock_id = ANY (@lock_ids::uuid[]) AND t.member_id = m.id
      LIMIT 1))
ORDER BY m.name, m.id
LIMIT @row_limit::integer;

-- name: ListPendingTimeRequests :many
SELECT id, coalesce(on_behalf_of_id, member_id)::uuid AS member_id, start_date::date AS start_date, end_date::date AS end_date FROM requests
WHERE org_id = @org_id AND coalesce(on_behalf_of_id, member_id) = ANY ((SELECT @member_ids::uuid[])::uuid[]) AND state = 'pending'
  AND kind IN ('leave', 'correction', 'overtime', 'swap') AND end_date >= @from_date::date AND start_date <= @to_date::date;

-- name: ListTimesheetLeaveTypes :many
SELECT id, name FROM leave_types WHERE org_id = @org_id ORDER BY name, id;

-- name: ListActiveTimesheetLocks :many
SELECT * FROM timesheet_locks WHERE org_id = @org_id AND unlocked_at IS NULL AND to_date >= @from_date AND from_date <= @to_date;

-- name: ListTimesheetSnapshots :many
SELECT member_id, days FROM timesheet_snapshots
WHERE org_id = @org_id AND lock_id = ANY (@lock_ids::uuid[]) AND member_id = ANY (@member_ids::uuid[]);

-- name: InsertTimesheetSnapshots :exec
INSERT INTO timesheet_snapshots (org_id, lock_id, member_id, days)
SELECT @org_id::uuid, @lock_id::uuid, key::uuid, value FROM jsonb_each(@days_by_member::jsonb);

-- name: HasRunningShift :one
SELECT EXISTS (SELECT FROM shifts WHERE org_id = @org_id AND date = @date AND ends_at > @now);

-- name: SerialiseTimesheetLocks :exec
-- Seed 1 keeps this key apart from the organisation's approver lock.
SELECT pg_advisory_xact_lock(uuid_hash_extended(@org_id::uuid, 1));

-- name: InsertTimesheetLock :execrows
INSERT INTO timesheet_locks (org_id, id, from_date, to_date, created_by, locked_at)
VALUES (@org_id, @id, @from_date, @to_date, @created_by, @locked_at)
ON CONFLICT (org_id, id) DO NOTHING;

-- name: ReleaseTimesheetLock :execrows
UPDATE timesheet_locks SET unlocked_by = @unlocked_by, unlocked_at = @unlocked_at, unlock_reason = @unlock_reason
WHERE org_id = @org_id AND id = @id AND unlocked_at IS NULL;

-- name: GetTimesheetLock :one
SELECT * FROM timesheet_lock_details WHERE org_id = @org_id AND id = @id;

-- name: ListTimesheetLocks :many
SELECT * FROM timesheet_lock_details
WHERE org_id = @org_id AND (from_date, locked_at, id) < (@before_date::date, @before_locked_at::timestamptz, @before_id::uuid)
ORDER BY from_date DESC, locked_at DESC, id DESC
LIMIT @row_limit::integer;
