-- name: DeleteClaimTargets :exec
DELETE FROM claim_targets WHERE org_id = $1 AND request_id = $2;

-- name: CreateClaimTarget :exec
INSERT INTO claim_targets (org_id, request_id, data_key, target_id, name) VALUES ($1, $2, $3, $4, $5);

-- name: ListClaimTargets :many
SELECT * FROM claim_targets WHERE org_id = $1 AND request_id = $2;

-- name: ListCosts :many
SELECT r.id, r.title, r.total_minor, r.submitted_at, r.paid_on, m.name AS member_name,
       (@scope_id::uuid = ANY (m.scope_ids)
           OR EXISTS (SELECT FROM request_approvers a WHERE a.org_id = r.org_id AND a.request_id = r.id AND a.member_id = @caller_id))::boolean AS can_open
FROM claim_targets t
JOIN requests r ON r.org_id = t.org_id AND r.id = t.request_id AND r.state = 'approved'
JOIN members m ON m.org_id = r.org_id AND m.id = r.member_id
WHERE t.org_id = @org_id AND t.data_key = @data_key AND t.target_id = @target_id
  AND (r.submitted_at, r.id) < (@after_at::timestamptz, @after_id::uuid)
ORDER BY r.submitted_at DESC, r.id DESC
LIMIT @row_limit::integer;

-- name: SumCosts :one
SELECT coalesce(sum(r.total_minor), 0)::bigint
FROM claim_targets t
JOIN requests r ON r.org_id = t.org_id AND r.id = t.request_id AND r.state = 'approved'
WHERE t.org_id = @org_id AND t.data_key = @data_key AND t.target_id = @target_id;
