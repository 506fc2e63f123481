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
       i.date, i.category, i.amount_minor, i.note, i.receipt_file_id, p.reference, project.name AS project_name, customer.name AS customer_name
FROM claims
JOIN member_profiles m ON m.org_id = @org_id AND m.id = claims.member_id
JOIN expense_items i ON i.org_id = @org_id AND i.request_id = claims.id
LEFT JOIN claim_payments p ON p.org_id = @org_id AND p.request_id = claims.id
LEFT JOIN claim_targets project ON project.org_id = @org_id AND project.request_id = claims.id AND project.data_key = 'project_id'
LEFT JOIN claim_targets customer ON customer.org_id = @org_id AND customer.request_id = claims.id AND customer.data_key = 'customer_id'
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
  AND contains_text(s.title || ' ' || s.member_name, @search::text)
  AND (s.updated_at, s.id) < (@after_at::timestamptz, @after_id::uuid)
ORDER BY s.updated_at DESC, s.id DESC
LIMIT @row_limit::integer;

-- name: ListSubmittedClaimsByStatus :many
SELECT s.* FROM request_summaries s
WHERE s.org_id = @org_id AND s.claim_status = @status::text AND s.claim_status <> 'draft'
  AND contains_text(s.title || ' ' || s.member_name, @search::text)
  AND (s.updated_at, s.id) < (@after_at::timestamptz, @after_id::uuid)
ORDER BY s.updated_at DESC, s.id DESC
LIMIT @row_limit::integer;

-- name: SearchSubmittedClaims :many
-- Reads a page of matching titles and a page of matching claimants, because an OR of both has no good plan. Each LIKE is there for its index.
WITH claims AS NOT MATERIALIZED (
    SELECT r.id, r.member_id, r.title, r.search_title, r.updated_at FROM requests r
    WHERE r.org_id = @org_id AND r.claim_status <> 'draft' AND (@status::text = '' OR r.claim_status = @status::text)
      AND (r.updated_at, r.id) < (@after_at::timestamptz, @after_id::uuid)
)
SELECT /* custom_plan */ s.* FROM request_summaries s
WHERE s.org_id = @org_id AND s.id = ANY (ARRAY(
    (SELECT c.id FROM claims c
     WHERE c.search_title LIKE search_pattern(@search::text) AND contains_text(c.title, @search::text)
     ORDER BY c.updated_at DESC, c.id DESC LIMIT @row_limit::integer)
    UNION ALL
    (SELECT c.id FROM claims c
     JOIN members m ON m.org_id = @org_id AND m.id = c.member_id
     WHERE m.search_profile LIKE search_pattern(@search::text) AND contains_text(m.name, @search::text)
     ORDER BY c.updated_at DESC, c.id DESC LIMIT @row_limit::integer)
))
ORDER BY s.updated_at DESC, s.id DESC
LIMIT @row_limit::integer;
