-- Locks are taken in one order: the submitter's member row, which serialises every change to their requests,
-- and then the organisation's approver lock. A change to a request shares that lock; a change to a member holds it alone.

-- name: LockSubmitter :exec
WITH submitter AS (SELECT m.org_id FROM members m WHERE m.org_id = @org_id AND m.id = @member_id FOR NO KEY UPDATE)
SELECT pg_advisory_xact_lock_shared(uuid_hash_extended(submitter.org_id, 0)) FROM submitter;

-- name: LockRequest :exec
WITH submitter AS (
    SELECT m.org_id FROM members m
    WHERE m.org_id = @org_id AND m.id = (SELECT r.member_id FROM requests r WHERE r.org_id = @org_id AND r.id = @id)
    FOR NO KEY UPDATE
)
SELECT pg_advisory_xact_lock_shared(uuid_hash_extended(submitter.org_id, 0)) FROM submitter;

-- name: LockApprovers :exec
SELECT pg_advisory_xact_lock(uuid_hash_extended(@org_id::uuid, 0));

-- name: GetFormKind :one
SELECT kind FROM form_templates WHERE org_id = @org_id AND id = @id;

-- name: GetFormForSubmitter :one
SELECT t.id, t.name, t.kind, t.fields, t.archived, f.steps, m.manager_id, manager.name AS active_manager_name,
       coalesce((SELECT r.state FROM requests r WHERE r.org_id = @org_id AND r.id = @request_id), '')::text AS stored_state
FROM form_templates t
JOIN approval_flows f ON f.org_id = t.org_id AND f.id = t.flow_id
JOIN members m ON m.org_id = t.org_id AND m.id = @member_id
LEFT JOIN members manager ON manager.org_id = m.org_id AND manager.id = m.manager_id AND manager.active
WHERE t.org_id = @org_id AND t.id = @template_id;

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

-- name: InsertRequest :exec
INSERT INTO requests (
    org_id, id, member_id, kind, template_id, template_name, title, fields, steps, data, labels, state, step, step_number, step_count,
    revision, total_minor, day_count, start_date, end_date, submitted_at, waiting_since, remind_at, updated_at, on_behalf_of_id,
    listed_approver_ids
) VALUES (
    $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $21, $22, $23, $24, $25
);

-- name: ReplaceRequest :one
-- Takes the parameters of InsertRequest, with revision as an increment. It returns no row for a request of another member or kind.
UPDATE requests
SET template_id = $5, template_name = $6, title = $7, fields = $8, steps = $9, data = $10, labels = $11, state = $12, step = $13,
    step_number = $14, step_count = $15, revision = revision + $16, total_minor = $17, day_count = $18, start_date = $19, end_date = $20,
    submitted_at = $21, waiting_since = $21, remind_at = $22, updated_at = $23, on_behalf_of_id = $24,
    listed_approver_ids = $25, decision_comment = NULL
WHERE org_id = $1 AND id = $2 AND member_id = $3 AND kind = $4
RETURNING revision;

-- name: AddCurrentApprovers :exec
INSERT INTO request_approvers (org_id, request_id, member_id, is_current)
SELECT @org_id, @request_id, unnest((SELECT @member_ids::uuid[])::uuid[]), true
ON CONFLICT (org_id, request_id, member_id) DO UPDATE SET is_current = true;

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
-- Current approvers other than approver_ids become past ones.
WITH ended AS (
    UPDATE request_approvers a SET is_current = false
    WHERE a.org_id = @org_id AND a.request_id = @id AND a.is_current AND a.member_id <> ALL (@approver_ids::uuid[])
)
UPDATE requests r
SET state = @state, step = @step, step_number = @step_number, steps = @steps,
    waiting_since = @waiting_since, remind_at = @remind_at, updated_at = @updated_at,
    listed_approver_ids = @listed_approver_ids, decision_comment = @decision_comment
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
