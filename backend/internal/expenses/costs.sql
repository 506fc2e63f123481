-- name: DeleteClaimTargets :exec
DELETE FROM claim_targets WHERE org_id = $1 AND request_id = $2;

-- name: CreateClaimTarget :exec
INSERT INTO claim_targets (org_id, request_id, data_key, target_id, name) VALUES ($1, $2, $3, $4, $5);

-- name: ListClaimTargets :many
SELECT * FROM claim_targets WHERE org_id = $1 AND request_id = $2;

-- name: CreateTargetCosts :exec
INSERT INTO target_costs (org_id, request_id, data_key, target_id, submitted_at, total_minor)
SELECT t.org_id, t.request_id, t.data_key, t.target_id, r.submitted_at, r.total_minor
FROM claim_targets t
JOIN requests r ON r.org_id = t.org_id AND r.id = t.request_id
WHERE t.org_id = $1 AND t.request_id = $2;

-- name: ListCosts :many
SELECT r.id, r.title, r.total_minor, r.submitted_at, r.paid_on, m.name AS member_name,
       (@scope_id::uuid = ANY (m.scope_ids)
           OR EXISTS (SELECT FROM request_approvers a WHERE a.org_id = r.org_id AND a.request_id = r.id AND a.member_id = @caller_id))::boolean AS can_open
FROM requests r
JOIN members m ON m.org_id = r.org_id AND m.id = r.member_id
WHERE r.org_id = @org_id AND r.id = ANY (ARRAY(
    SELECT c.request_id FROM target_costs c
    WHERE c.org_id = @org_id AND c.data_key = @data_key AND c.target_id = @target_id
      AND (c.submitted_at, c.request_id) < (@after_at::timestamptz, @after_id::uuid)
    ORDER BY c.submitted_at DESC, c.request_id DESC
    LIMIT @row_limit::integer
))
ORDER BY r.submitted_at DESC, r.id DESC;

-- name: SumCosts :one
SELECT coalesce(sum(total_minor), 0)::bigint FROM target_costs WHERE org_id = @org_id AND data_key = @data_key AND target_id = @target_id;
