-- Locks are taken in one order: the submitter's member row, which serialises every change to their requests,
-- and then the organisation's approver lock. A change to a request shares that lock; a change to a member holds it alone.

-- name: LockFormForSubmitter :one
WITH submitter AS (
    SELECT m.org_id, m.manager_id FROM members m WHERE m.org_id = @org_id AND m.id = @member_id FOR NO KEY UPDATE
)
SELECT sqlc.embed(t), f.steps, submitter.manager_id
FROM submitter
JOIN form_templates t ON t.org_id = submitter.org_id AND t.id = @template_id
JOIN approval_flows f ON f.org_id = t.org_id AND f.id = t.flow_id
WHERE pg_advisory_xact_lock_shared(uuid_hash_extended(submitter.org_id, 0)) IS NOT NULL;

-- name: LockRequest :exec
WITH submitter AS (
    SELECT m.org_id FROM members m
    WHERE m.org_id = @org_id AND m.id = (SELECT r.member_id FROM requests r WHERE r.org_id = @org_id AND r.id = @id)
    FOR NO KEY UPDATE
)
SELECT pg_advisory_xact_lock_shared(uuid_hash_extended(submitter.org_id, 0)) FROM submitter;

-- name: LockApprovers :exec
SELECT pg_advisory_xact_lock(uuid_hash_extended(@org_id::uuid, 0));

-- name: ListMemberCandidates :many
-- ListApproverCandidates for steps that name no role. The subquery hides the array's length from the planner,
-- which then keeps one plan; planning this query costs several times more than running it.
SELECT m.id, m.name, m.role, m.permissions FROM members m
WHERE m.org_id = @org_id AND m.active AND m.id = ANY ((SELECT @member_ids::uuid[])::uuid[])
UNION
SELECT m.id, m.name, m.role, m.permissions FROM members m
WHERE m.org_id = @org_id AND m.active AND m.role = 'admin'
ORDER BY name, id;

-- name: ListApproverCandidates :many
SELECT m.id, m.name, m.role, m.permissions FROM members m
WHERE m.org_id = @org_id AND m.active AND m.id = ANY (@member_ids::uuid[])
UNION
SELECT m.id, m.name, m.role, m.permissions FROM members m
WHERE m.org_id = @org_id AND m.active AND m.role = ANY (@refs::text[])
UNION
SELECT m.id, m.name, m.role, m.permissions FROM members m
WHERE m.org_id = @org_id AND m.active AND m.permissions <> '{}' AND m.permissions && @refs::text[]
ORDER BY name, id;

-- name: StoreRequest :one
-- Stores a draft or a submission, with its approvers and its event.
-- It returns no row when the id exists and is not the member's request in replaced_state.
WITH stored AS (
    INSERT INTO requests (
        org_id, id, member_id, template_id, template_name, kind, title, fields, steps, data, labels, state, step, revision,
        total_minor, day_count, start_date, end_date, waiting_since, remind_at, submitted_at, updated_at
    ) VALUES (
        @org_id, @id, @member_id, @template_id, @template_name, @kind, @title, @fields, @steps, @data, @labels, @state, @step,
        @revision_increment, @total_minor, @day_count, @start_date, @end_date, @submitted_at, @remind_at, @submitted_at, @updated_at
    )
    ON CONFLICT (org_id, id) DO UPDATE
    SET template_id = excluded.template_id, template_name = excluded.template_name, title = excluded.title, fields = excluded.fields,
        steps = excluded.steps, data = excluded.data, labels = excluded.labels, state = excluded.state, step = excluded.step,
        revision = requests.revision + excluded.revision, total_minor = excluded.total_minor, day_count = excluded.day_count,
        start_date = excluded.start_date, end_date = excluded.end_date, waiting_since = excluded.waiting_since,
        remind_at = excluded.remind_at, submitted_at = excluded.submitted_at, updated_at = excluded.updated_at
    WHERE requests.member_id = excluded.member_id AND requests.kind = excluded.kind AND requests.state = @replaced_state
    RETURNING org_id, id, member_id, state, revision, step, updated_at
), approvers AS (
    INSERT INTO request_approvers (org_id, request_id, member_id, is_current)
    SELECT stored.org_id, stored.id, unnest(@approver_ids::uuid[]), true FROM stored
    ON CONFLICT (org_id, request_id, member_id) DO UPDATE SET is_current = true
), event AS (
    INSERT INTO request_events (org_id, request_id, id, actor_id, type, revision, step, at)
    SELECT stored.org_id, stored.id, gen_random_uuid(), stored.member_id, 'submit', stored.revision, stored.step, stored.updated_at
    FROM stored WHERE stored.state = 'pending'
)
SELECT stored.revision, EXISTS (SELECT FROM requests old WHERE old.org_id = stored.org_id AND old.id = stored.id) AS is_replacement FROM stored;

-- name: DeleteDraftRequest :one
DELETE FROM requests WHERE org_id = $1 AND id = $2 AND member_id = $3 AND state = 'draft' RETURNING id;

-- name: GetRequestRecord :one
SELECT sqlc.embed(r), sqlc.embed(m),
       ARRAY(SELECT a.member_id FROM request_approvers a WHERE a.org_id = r.org_id AND a.request_id = r.id)::uuid[] AS approver_ids,
       ARRAY(SELECT a.member_id FROM request_approvers a WHERE a.org_id = r.org_id AND a.request_id = r.id AND a.is_current)::uuid[] AS current_approver_ids,
       ARRAY(SELECT a.member_id FROM request_approvers a WHERE a.org_id = r.org_id AND a.request_id = r.id AND a.acted_at IS NOT NULL)::uuid[] AS decider_ids
FROM requests r
JOIN members m ON m.org_id = r.org_id AND m.id = r.member_id
WHERE r.org_id = $1 AND r.id = $2;

-- name: ListPendingAssignments :many
SELECT r.id, r.member_id, m.manager_id, r.steps, r.step,
       ARRAY(SELECT a.member_id FROM request_approvers a WHERE a.org_id = r.org_id AND a.request_id = r.id AND a.is_current)::uuid[] AS current_approver_ids
FROM requests r
JOIN members m ON m.org_id = r.org_id AND m.id = r.member_id
WHERE r.org_id = $1 AND r.state = 'pending';

-- name: UpdateRequestProgress :exec
-- Also makes approver_ids the current approvers, and keeps the others as past ones.
WITH ended AS (
    UPDATE request_approvers a SET is_current = false
    WHERE a.org_id = @org_id AND a.request_id = @id AND a.is_current AND a.member_id <> ALL (@approver_ids::uuid[])
), started AS (
    INSERT INTO request_approvers (org_id, request_id, member_id, is_current)
    SELECT @org_id, @id, unnest(@approver_ids::uuid[]), true
    ON CONFLICT (org_id, request_id, member_id) DO UPDATE SET is_current = true
)
UPDATE requests r
SET state = @state, step = @step, steps = @steps, waiting_since = @waiting_since, remind_at = @remind_at, updated_at = @updated_at
WHERE r.org_id = @org_id AND r.id = @id;

-- name: MarkApproverActed :exec
UPDATE request_approvers SET acted_at = $4 WHERE org_id = $1 AND request_id = $2 AND member_id = $3;

-- name: MarkRequestsPaid :exec
UPDATE requests SET paid_on = @paid_on::date, updated_at = @updated_at WHERE org_id = @org_id AND id = ANY (@request_ids::uuid[]);

-- name: CreateRequestEvent :execrows
INSERT INTO request_events (org_id, request_id, id, actor_id, type, revision, step, comment, at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
ON CONFLICT DO NOTHING;

-- name: ListRequestEvents :many
SELECT e.id, e.type, e.actor_id, m.name AS actor_name, e.revision, e.step, e.comment, e.at
FROM request_events e
JOIN members m ON m.org_id = e.org_id AND m.id = e.actor_id
WHERE e.org_id = $1 AND e.request_id = $2
ORDER BY e.sequence;

-- name: TakeDueReminder :one
UPDATE requests r SET remind_at = NULL
WHERE (r.org_id, r.id) = (
    SELECT due.org_id, due.id FROM requests due WHERE due.remind_at <= @now::timestamptz ORDER BY due.remind_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED
)
RETURNING r.org_id, r.id;

-- name: ListRequestsOfApprover :many
SELECT request_id FROM request_approvers WHERE org_id = @org_id AND member_id = @member_id AND is_current;

-- name: AddRequestDayCounts :exec
UPDATE requests r SET day_count = r.day_count + change.day_count
FROM (SELECT unnest(@request_ids::uuid[]) AS id, unnest(@day_counts::float8[]) AS day_count) change
WHERE r.org_id = @org_id AND r.id = change.id;
