-- name: ListLeaveTypes :many
SELECT * FROM leave_types
WHERE org_id = @org_id AND NOT archived AND (name, id) > (@after_name::text, @after_id::uuid)
ORDER BY name, id
LIMIT @row_limit::integer;

-- name: GetLeaveType :one
SELECT * FROM leave_types WHERE org_id = @org_id AND id = @id;

-- name: InsertLeaveType :one
INSERT INTO leave_types (org_id, id, name, allowance_days, carry_over_cap_days, is_default, created_by, created_at)
VALUES (@org_id, @id, @name, @allowance_days, @carry_over_cap_days, @is_default, @created_by, @created_at)
RETURNING *;

-- name: UpdateLeaveType :one
-- Only the first edit of a year stores the past policy.
WITH past AS (
    INSERT INTO past_leave_policies (org_id, leave_type_id, last_year, allowance_days, carry_over_cap_days)
    SELECT t.org_id, t.id, @previous_year::integer, t.allowance_days, t.carry_over_cap_days
    FROM leave_types t WHERE t.org_id = @org_id AND t.id = @id
    ON CONFLICT DO NOTHING
)
UPDATE leave_types
SET name = @name, allowance_days = @allowance_days, carry_over_cap_days = @carry_over_cap_days, is_default = @is_default
WHERE leave_types.org_id = @org_id AND leave_types.id = @id AND NOT leave_types.archived
RETURNING *;

-- name: ClearDefaultLeaveType :exec
UPDATE leave_types SET is_default = false WHERE org_id = @org_id AND is_default;

-- name: ArchiveLeaveType :exec
UPDATE leave_types SET archived = true WHERE org_id = @org_id AND id = @id;

-- name: GetWorkingWeekdays :one
SELECT weekdays FROM working_days WHERE org_id = @org_id;

-- name: SetWorkingWeekdays :exec
INSERT INTO working_days (org_id, weekdays) VALUES (@org_id, @weekdays)
ON CONFLICT (org_id) DO UPDATE SET weekdays = excluded.weekdays;

-- name: ListHolidays :many
SELECT * FROM holidays WHERE org_id = @org_id AND date BETWEEN @from_date AND @to_date AND date > @after_date
ORDER BY date
LIMIT @row_limit::integer;

-- name: HasHoliday :one
SELECT EXISTS (SELECT FROM holidays WHERE org_id = @org_id AND id = @id);

-- name: CreateHoliday :one
-- A repeated id returns the stored row to its creator, and no row to anyone else.
INSERT INTO holidays (org_id, id, date, name, created_by)
VALUES (@org_id, @id, @date, @name, @created_by)
ON CONFLICT (org_id, id) DO UPDATE SET created_by = holidays.created_by WHERE holidays.created_by = excluded.created_by
RETURNING *;

-- name: DeleteHoliday :one
DELETE FROM holidays WHERE org_id = @org_id AND id = @id RETURNING *;

-- name: ListLeaveAccounts :many
SELECT * FROM leave_accounts WHERE org_id = @org_id AND member_id = @member_id ORDER BY is_default DESC, name, leave_type_id;

-- name: GetLeaveAccount :one
SELECT * FROM leave_accounts WHERE org_id = @org_id AND member_id = @member_id AND leave_type_id = @leave_type_id;

-- name: GetLeaveSubmissionContext :one
-- Everything that decides a leave request, in one round trip. A null leave_type_id selects the default type.
SELECT sqlc.embed(a), w.weekdays,
       ARRAY(SELECT s.date FROM shifts s
             WHERE s.org_id = a.org_id AND s.member_id = a.member_id
               AND s.date BETWEEN sqlc.arg(from_date)::date - 6 AND sqlc.arg(to_date)::date + 6)::date[] AS shift_dates,
       ARRAY(SELECT h.date FROM holidays h
             WHERE h.org_id = a.org_id AND h.date BETWEEN sqlc.arg(from_date)::date AND sqlc.arg(to_date)::date)::date[] AS holiday_dates,
       EXISTS (SELECT FROM leave_days h
               WHERE h.org_id = a.org_id AND h.member_id = a.member_id AND h.date BETWEEN sqlc.arg(from_date)::date AND sqlc.arg(to_date)::date
                 AND (h.first_period = @first_period OR h.last_period = @last_period)) AS has_overlap
FROM leave_accounts a
JOIN working_days w ON w.org_id = a.org_id
WHERE a.org_id = @org_id AND a.member_id = @member_id AND NOT a.archived
  AND coalesce(a.leave_type_id = sqlc.narg(leave_type_id)::uuid, a.is_default);

-- name: InsertLeaveDays :exec
INSERT INTO leave_days (org_id, member_id, request_id, leave_type_id, first_period, last_period, day_count, is_approved,
                        date, is_charged, depends_on_holiday)
SELECT @org_id, @member_id, @request_id, @leave_type_id, @first_period, @last_period, @day_count, false,
       unnest((SELECT @dates::date[])::date[]), unnest(@charged_flags::boolean[]), unnest(@holiday_dependent_flags::boolean[]);

-- name: InsertLeaveReservation :exec
INSERT INTO leave_entries (org_id, member_id, id, leave_type_id, year, type, days, request_id, start_date, end_date, created_by, at)
VALUES (@org_id, @member_id, @id, @leave_type_id, @year, 'reserve', @days, @request_id, @start_date, @end_date, @member_id, @at);

-- name: ApproveLeave :exec
UPDATE leave_days SET is_approved = true WHERE org_id = @org_id AND member_id = @member_id AND request_id = @request_id;

-- name: ReleaseLeave :exec
WITH released AS (
    DELETE FROM leave_days h
    WHERE h.org_id = @org_id::uuid AND h.member_id = @member_id::uuid AND h.request_id = @request_id::uuid
    RETURNING h.date, h.leave_type_id, h.is_charged, h.day_count
)
INSERT INTO leave_entries (org_id, member_id, id, leave_type_id, year, type, days, request_id, start_date, end_date, created_by, at)
SELECT @org_id::uuid, @member_id::uuid, gen_random_uuid(), leave_type_id, date_part('year', date), 'release', sum(day_count),
       @request_id::uuid, @from_date::date, @to_date::date, @actor_id::uuid, @at::timestamptz
FROM released WHERE is_charged
GROUP BY leave_type_id, date_part('year', date);

-- name: SetHolidayCharges :many
-- Charges or releases the leave whose charge on date depends on a holiday, and returns the ledger entry of each request.
WITH changed AS (
    UPDATE leave_days h SET is_charged = @is_charged::boolean
    WHERE h.org_id = @org_id::uuid AND h.date = @date::date AND h.depends_on_holiday AND h.is_charged <> @is_charged::boolean
    RETURNING h.org_id, h.member_id, h.request_id, h.leave_type_id, h.day_count
)
INSERT INTO leave_entries (org_id, member_id, id, leave_type_id, year, type, days, request_id, start_date, end_date, note, created_by, at)
SELECT changed.org_id, changed.member_id, gen_random_uuid(), changed.leave_type_id, date_part('year', @date::date),
       CASE WHEN @is_charged::boolean THEN 'reserve' ELSE 'release' END, sum(changed.day_count) * CASE WHEN @is_charged::boolean THEN -1 ELSE 1 END,
       changed.request_id, @date::date, @date::date, @note::text, @actor_id::uuid, @at::timestamptz
FROM changed
GROUP BY changed.org_id, changed.member_id, changed.request_id, changed.leave_type_id
RETURNING request_id, days;

-- name: LockLeaveMember :one
-- The approval engine takes the same lock for a submission.
SELECT id FROM members WHERE org_id = @org_id AND id = @id FOR NO KEY UPDATE;

-- name: GetLeaveAdjustment :one
SELECT * FROM leave_entries WHERE org_id = @org_id AND id = @id AND type = 'adjustment';

-- name: InsertLeaveAdjustment :one
INSERT INTO leave_entries (org_id, member_id, id, leave_type_id, year, type, days, note, created_by, at)
VALUES (@org_id, @member_id, @id, @leave_type_id, @year, 'adjustment', @days, @note, @created_by, @at)
RETURNING *;

-- name: ListLeaveEntries :many
SELECT sqlc.embed(e), actor.name AS actor_name
FROM leave_entries e
JOIN members actor ON actor.org_id = e.org_id AND actor.id = e.created_by
WHERE e.org_id = @org_id AND e.member_id = @member_id AND e.leave_type_id = @leave_type_id AND e.year = @year
  AND e.sequence_number < @before_sequence_number::bigint
ORDER BY e.sequence_number DESC
LIMIT @row_limit::integer;

-- name: ListOrganisationAbsences :many
-- It merges one page for each length in requests_absence_idx, so it reads no leave that ended over a week before from_date.
SELECT a.* FROM absences a
WHERE a.org_id = @org_id AND a.request_id = ANY (ARRAY(
    SELECT candidate.request_id
    FROM generate_series(0, sqlc.arg(max_day_count)::integer / 7) AS lengths (week_count)
    CROSS JOIN LATERAL (
        SELECT c.request_id, c.start_date FROM absences c
        WHERE c.org_id = @org_id AND (c.end_date - c.start_date) / 7 = lengths.week_count
          AND c.end_date >= @from_date::date AND c.start_date <= @to_date::date
          AND (c.start_date, c.request_id) > (greatest(sqlc.arg(after_date)::date, sqlc.arg(from_date)::date - 7 * (lengths.week_count + 1)), @after_id::uuid)
        ORDER BY c.start_date, c.request_id
        LIMIT @row_limit::integer
    ) candidate
    ORDER BY candidate.start_date, candidate.request_id
    LIMIT @row_limit::integer
))
ORDER BY a.start_date, a.request_id;

-- name: ListTeamAbsences :many
-- The array holds the leave of the caller's scope and colleagues. Outside the scope, only approved leave shows.
SELECT /* custom_plan */ a.* FROM absences a
WHERE a.org_id = @org_id AND a.end_date >= @from_date::date AND a.start_date <= @to_date::date
  AND a.request_id = ANY (ARRAY(
      SELECT h.request_id FROM leave_days h
      WHERE h.org_id = @org_id AND h.date BETWEEN @from_date::date AND @to_date::date AND h.member_id = ANY (ARRAY(
          SELECT m.id FROM members m
          WHERE m.org_id = @org_id AND (m.scope_ids @> ARRAY[@scope_id::uuid]
              OR m.manager_id = (SELECT caller.manager_id FROM members caller WHERE caller.org_id = @org_id AND caller.id = @caller_id))))))
  AND (@scope_id::uuid = ANY (a.scope_ids) OR NOT a.is_pending)
  AND (a.start_date, a.request_id) > (@after_date::date, @after_id::uuid)
ORDER BY a.start_date, a.request_id
LIMIT @row_limit::integer;

-- name: ListColleagueAbsences :many
-- Colleagues share the member's manager, or like the member have none. Outside scope_id, only the former's approved leave shows.
SELECT a.* FROM absences a
WHERE a.org_id = @org_id AND a.request_id = ANY (ARRAY(
      SELECT h.request_id FROM leave_days h
      WHERE h.org_id = @org_id AND h.date BETWEEN @from_date::date AND @to_date::date AND h.member_id = ANY (ARRAY(
          SELECT colleague.id FROM members m
          JOIN members colleague ON colleague.org_id = m.org_id AND colleague.id <> m.id
           AND (colleague.manager_id = m.manager_id OR colleague.manager_id IS NULL AND m.manager_id IS NULL)
          WHERE m.org_id = @org_id AND m.id = @member_id))))
  AND (@scope_id::uuid = ANY (a.scope_ids) OR NOT a.is_pending AND a.manager_id IS NOT NULL)
ORDER BY a.start_date, a.request_id
LIMIT @row_limit::integer;
