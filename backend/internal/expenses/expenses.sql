-- name: ListExpenseCategories :many
SELECT * FROM expense_categories
WHERE org_id = @org_id AND NOT archived AND (name, id) > (@after_name::text, @after_id::uuid)
ORDER BY name, id
LIMIT @row_limit::integer;

-- name: ListActiveExpenseCategories :many
SELECT * FROM expense_categories WHERE org_id = $1 AND NOT archived;

-- name: CreateExpenseCategory :one
-- A repeated id returns the stored row to its creator, and no row to anyone else.
INSERT INTO expense_categories (org_id, id, name, requires_receipt, created_by)
VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (org_id, id) DO UPDATE SET created_by = expense_categories.created_by WHERE expense_categories.created_by = excluded.created_by
RETURNING *;

-- name: UpdateExpenseCategory :one
UPDATE expense_categories SET name = @name, requires_receipt = coalesce(sqlc.narg(requires_receipt), requires_receipt)
WHERE org_id = @org_id AND id = @id AND NOT archived
RETURNING *;

-- name: ArchiveExpenseCategory :one
UPDATE expense_categories SET archived = true WHERE org_id = $1 AND id = $2 RETURNING id;

-- name: DeleteExpenseItems :exec
DELETE FROM expense_items WHERE org_id = $1 AND request_id = $2;

-- name: CreateExpenseItems :exec
-- An empty note and the nil UUID stand for null.
INSERT INTO expense_items (org_id, request_id, member_id, index, category, amount_minor, date, note, receipt_file_id)
SELECT @org_id, @request_id, @member_id, generate_subscripts(@categories::text[], 1) - 1, unnest(@categories::text[]),
       unnest(@amounts_minor::bigint[]), unnest(@dates::date[]), nullif(unnest(@notes::text[]), ''),
       nullif(unnest(@receipt_file_ids::uuid[]), '00000000-0000-0000-0000-000000000000');

-- name: ListExpenseItems :many
SELECT * FROM expense_items WHERE org_id = $1 AND request_id = $2 ORDER BY index;

-- name: ListClaimedItems :many
-- The member's lines on these dates in other open or approved claims.
SELECT i.date, i.category, i.amount_minor
FROM expense_items i
JOIN requests r ON r.org_id = i.org_id AND r.id = i.request_id
WHERE i.org_id = @org_id AND i.member_id = @member_id AND i.date = ANY (@dates::date[]) AND i.request_id <> @request_id
  AND r.state IN ('pending', 'returned', 'approved');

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

-- name: SumMemberClaims :many
SELECT claim_status::text AS status, count(*)::integer AS claim_count, sum(total_minor)::bigint AS total_minor FROM requests
WHERE org_id = @org_id AND member_id = @member_id AND claim_status IS NOT NULL
  AND (@includes_drafts::boolean OR claim_status <> 'draft')
  AND (claim_status IN ('draft', 'pending', 'returned', 'to_pay') OR paid_on BETWEEN @year_start::date AND @year_end::date)
GROUP BY claim_status;

-- name: SumSubmittedClaims :many
SELECT r.claim_status::text AS status, count(*)::integer AS claim_count, sum(r.total_minor)::bigint AS total_minor FROM requests r
WHERE r.org_id = @org_id AND r.claim_status IN ('pending', 'returned', 'to_pay')
GROUP BY r.claim_status
UNION ALL
SELECT 'paid', count(*)::integer, coalesce(sum(r.total_minor), 0)::bigint FROM requests r
WHERE r.org_id = @org_id AND r.paid_on BETWEEN @year_start::date AND @year_end::date;

-- name: ListClaimLinesForExport :many
-- The lines of the next row_limit claims. A paid claim is dated by its payment, and any other by its submission.
WITH claims AS (
    SELECT r.id, r.member_id, r.title, r.submitted_at, r.updated_at, r.paid_on FROM requests r
    WHERE r.org_id = @org_id AND r.claim_status = @status::text AND r.claim_status <> 'draft'
      AND (r.paid_on BETWEEN @from_date::date AND @to_date::date
          OR (r.paid_on IS NULL AND r.submitted_at >= @from_at::timestamptz AND r.submitted_at < @until_at::timestamptz))
      AND (r.updated_at, r.id) > (@after_at::timestamptz, @after_id::uuid)
    ORDER BY r.updated_at, r.id
    LIMIT @row_limit::integer
)
SELECT claims.id, claims.title, claims.submitted_at, claims.updated_at, claims.paid_on, m.name AS member_name, m.email,
       i.date, i.category, i.amount_minor, i.note, i.receipt_file_id, p.reference
FROM claims
JOIN member_profiles m ON m.org_id = @org_id AND m.id = claims.member_id
JOIN expense_items i ON i.org_id = @org_id AND i.request_id = claims.id
LEFT JOIN claim_payments p ON p.org_id = @org_id AND p.request_id = claims.id
ORDER BY claims.updated_at, claims.id, i.index;

-- name: ListMemberClaims :many
SELECT s.* FROM request_summaries s
WHERE s.org_id = @org_id AND s.member_id = @member_id AND s.claim_status IS NOT NULL
  AND (@includes_drafts::boolean OR s.claim_status <> 'draft')
  AND (@status::text = '' OR s.claim_status = @status::text)
  AND contains_text(s.title || ' ' || s.member_name, @search::text)
  AND (s.updated_at, s.id) < (@after_at::timestamptz, @after_id::uuid)
ORDER BY s.updated_at DESC, s.id DESC
LIMIT @row_limit::integer;

-- name: ListSubmittedClaims :many
SELECT s.* FROM request_summaries s
WHERE s.org_id = @org_id AND s.claim_status <> 'draft'
  AND (s.updated_at, s.id) < (@after_at::timestamptz, @after_id::uuid)
ORDER BY s.updated_at DESC, s.id DESC
LIMIT @row_limit::integer;

-- name: ListSubmittedClaimsByStatus :many
SELECT s.* FROM request_summaries s
WHERE s.org_id = @org_id AND s.claim_status = @status::text AND s.claim_status <> 'draft'
  AND (s.updated_at, s.id) < (@after_at::timestamptz, @after_id::uuid)
ORDER BY s.updated_at DESC, s.id DESC
LIMIT @row_limit::integer;

-- name: SearchSubmittedClaims :many
-- Matches the title or the claimant's name. Each LIKE is there for its index.
SELECT /* custom_plan */ s.* FROM request_summaries s
WHERE s.org_id = @org_id AND s.claim_status <> 'draft' AND (@status::text = '' OR s.claim_status = @status::text)
  AND (search_text(s.title || ' ' || s.template_name) LIKE search_pattern(@search::text) AND contains_text(s.title, @search::text)
       OR s.member_id = ANY (ARRAY(
           SELECT m.id FROM members m
           WHERE m.org_id = @org_id AND m.search_profile LIKE search_pattern(@search::text) AND contains_text(m.name, @search::text))))
  AND (s.updated_at, s.id) < (@after_at::timestamptz, @after_id::uuid)
ORDER BY s.updated_at DESC, s.id DESC
LIMIT @row_limit::integer;
