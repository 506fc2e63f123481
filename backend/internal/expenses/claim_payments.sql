-- name: ListFinanceMemberIDs :many
SELECT id FROM members WHERE org_id = $1 AND active AND (role = 'admin' OR (permissions <> '{}' AND 'finance' = ANY (permissions)));

-- name: LockClaims :many
SELECT id, member_id, title, claim_status FROM requests
WHERE org_id = @org_id AND id = ANY (@request_ids::uuid[]) AND claim_status <> 'draft'
ORDER BY id
FOR NO KEY UPDATE;

-- name: ListClaimsOfPayment :many
SELECT request_id, created_by FROM claim_payments WHERE org_id = $1 AND payment_id = $2;

-- name: CreateClaimPayments :exec
INSERT INTO claim_payments (org_id, request_id, payment_id, reference, created_by)
SELECT @org_id, unnest(@request_ids::uuid[]), @payment_id, @reference, @created_by;

-- name: GetClaimPayment :one
SELECT r.paid_on, p.reference, m.name AS paid_by_name
FROM claim_payments p
JOIN requests r ON r.org_id = p.org_id AND r.id = p.request_id
JOIN members m ON m.org_id = p.org_id AND m.id = p.created_by
WHERE p.org_id = $1 AND p.request_id = $2;
