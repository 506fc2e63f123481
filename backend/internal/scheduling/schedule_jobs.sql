-- name: RecordScheduleChanges :exec
-- On conflict the stored shift of a date wins, because it is the last one that the member knew.
INSERT INTO schedule_changes (org_id, member_id, previous_shifts, changed_at)
SELECT @org_id, cell.member_id,
       jsonb_object_agg(cell.date, (SELECT jsonb_build_object('name', s.name, 'starts_at', s.starts_at, 'ends_at', s.ends_at, 'site_id', s.site_id)
                                    FROM shifts s WHERE s.org_id = @org_id AND s.member_id = cell.member_id AND s.date = cell.date)),
       @changed_at
FROM (SELECT unnest(@member_ids::uuid[]) AS member_id, unnest(@dates::date[]) AS date) cell
GROUP BY cell.member_id
ON CONFLICT (org_id, member_id) DO UPDATE
SET previous_shifts = excluded.previous_shifts || schedule_changes.previous_shifts, changed_at = excluded.changed_at;

-- name: ListOrganisationsWithScheduleChanges :many
SELECT o.id, o.timezone FROM organisations o
WHERE o.id IN (SELECT c.org_id FROM schedule_changes c WHERE c.changed_at <= @changed_until);

-- name: TakeScheduleChanges :many
-- A locked row belongs to a member whose shifts are changing right now.
DELETE FROM schedule_changes c
WHERE c.org_id = @org_id AND c.member_id IN (
    SELECT due.member_id FROM schedule_changes due
    WHERE due.org_id = @org_id AND due.changed_at <= @changed_until FOR UPDATE SKIP LOCKED)
RETURNING c.member_id, c.previous_shifts;

-- name: ListCellShifts :many
SELECT s.* FROM shift_details s
JOIN (SELECT unnest(@member_ids::uuid[]) AS member_id, unnest(@dates::date[]) AS date) cell
  ON cell.member_id = s.member_id AND cell.date = s.date
WHERE s.org_id = @org_id;

-- name: ClaimShiftReminders :many
-- Records and returns the reminders of clock_type that are due and have not been sent.
-- Morning leave excuses the start of a shift, and afternoon leave its end.
WITH due AS (
    SELECT s.*, o.timezone, (CASE @clock_type::text WHEN 'in' THEN s.starts_at ELSE s.ends_at END)::timestamptz AS due_at
    FROM organisations o
    JOIN shift_details s ON s.org_id = o.id AND s.date BETWEEN @from_date AND @to_date
), claimed AS (
    INSERT INTO shift_reminders (org_id, member_id, clock_type, due_at)
    SELECT due.org_id, due.member_id, @clock_type::text, due.due_at FROM due
    WHERE due.due_at > @due_after::timestamptz AND due.due_at <= @due_until::timestamptz
      AND NOT EXISTS (SELECT FROM leave_days l
                      WHERE l.org_id = due.org_id AND l.member_id = due.member_id AND l.date = due.date AND l.is_approved
                        AND CASE @clock_type::text WHEN 'in' THEN l.first_period = 'am' ELSE l.last_period = 'pm' END)
      -- The member's latest record for the shift must be the opposite of the one that the reminder asks for.
      AND coalesce((SELECT CASE WHEN r.at <= due.ends_at THEN r.type END FROM clock_records r
                    WHERE r.org_id = due.org_id AND r.member_id = due.member_id AND r.at >= due.starts_at - interval '4 hours'
                      AND r.replaced_work_date IS NULL
                    ORDER BY r.at DESC, r.type LIMIT 1), 'out') <> @clock_type::text
    ON CONFLICT DO NOTHING
    RETURNING org_id, member_id, due_at
)
SELECT due.org_id, due.member_id, due.name, due.starts_at, due.ends_at, due.site_name, due.timezone, due.due_at
FROM due
JOIN claimed ON claimed.org_id = due.org_id AND claimed.member_id = due.member_id AND claimed.due_at = due.due_at;

-- name: DeleteExpiredShiftReminders :exec
DELETE FROM shift_reminders WHERE due_at < @due_before;
