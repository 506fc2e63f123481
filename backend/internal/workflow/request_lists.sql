-- The lists of one member take the same parameters in the same order, so that their parameter types are convertible.

-- name: GetRequestSummary :one
SELECT * FROM request_summaries WHERE org_id = $1 AND id = $2;

-- name: ListOwnRequests :many
SELECT s.* FROM request_summaries s
WHERE s.org_id = @org_id AND s.member_id = @member_id
  AND (cardinality(@kinds::text[]) = 0 OR s.kind = ANY (@kinds::text[]))
  AND (@state::text = '' OR s.state = @state::text)
  AND contains_text(s.title || ' ' || s.template_name || ' ' || s.member_name, @search::text)
  AND (s.updated_at, s.id) < (@after_at::timestamptz, @after_id::uuid)
ORDER BY s.updated_at DESC, s.id DESC
LIMIT @row_limit::integer;

-- name: ListRequestsToApprove :many
SELECT s.* FROM request_summaries s
JOIN request_approvers a ON a.org_id = s.org_id AND a.request_id = s.id AND a.is_current
WHERE s.org_id = @org_id AND a.member_id = @member_id
  AND (cardinality(@kinds::text[]) = 0 OR s.kind = ANY (@kinds::text[]))
  AND (@state::text = '' OR s.state = @state::text)
  AND contains_text(s.title || ' ' || s.template_name || ' ' || s.member_name, @search::text)
  AND (s.waiting_since, s.id) > (@after_at::timestamptz, @after_id::uuid)
ORDER BY s.waiting_since, s.id
LIMIT @row_limit::integer;

-- name: ListDecidedRequests :many
SELECT sqlc.embed(s), a.acted_at AS sort_at FROM request_summaries s
JOIN request_approvers a ON a.org_id = s.org_id AND a.request_id = s.id AND a.acted_at IS NOT NULL
WHERE s.org_id = @org_id AND a.member_id = @member_id
  AND (cardinality(@kinds::text[]) = 0 OR s.kind = ANY (@kinds::text[]))
  AND (@state::text = '' OR s.state = @state::text)
  AND contains_text(s.title || ' ' || s.template_name || ' ' || s.member_name, @search::text)
  AND (a.acted_at, a.request_id) < (@after_at::timestamptz, @after_id::uuid)
ORDER BY a.acted_at DESC, a.request_id DESC
LIMIT @row_limit::integer;

-- name: ListPendingRequests :many
SELECT s.* FROM request_summaries s
WHERE s.org_id = @org_id AND s.state = 'pending'
  AND (cardinality(@kinds::text[]) = 0 OR s.kind = ANY (@kinds::text[]))
  AND (@state::text = '' OR s.state = @state::text)
  AND contains_text(s.title || ' ' || s.template_name || ' ' || s.member_name, @search::text)
  AND (s.waiting_since, s.id) > (@after_at::timestamptz, @after_id::uuid)
ORDER BY s.waiting_since, s.id
LIMIT @row_limit::integer;
