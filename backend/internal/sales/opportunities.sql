-- name: ListOpportunities :many
-- The array joins owners to the page alone. The equality with stages[1] lets opportunities_stage_idx supply the order.
SELECT /* custom_plan */ s.* FROM opportunity_summaries s
WHERE s.org_id = @org_id AND s.id = ANY (ARRAY(
    SELECT o.id FROM list_visible_opportunities(@org_id, @scope_id::uuid) o
    WHERE (o.customer_id = sqlc.narg(customer_id)::uuid OR sqlc.narg(customer_id)::uuid IS NULL AND NOT o.archived)
      AND (sqlc.narg(owner_id)::uuid IS NULL OR o.owner_id = sqlc.narg(owner_id)::uuid)
      AND CASE cardinality(@stages::text[]) WHEN 0 THEN true WHEN 1 THEN o.stage = (@stages::text[])[1] ELSE o.stage = ANY (@stages::text[]) END
      AND (@search::text = '' OR o.search_title LIKE search_pattern(@search::text))
      AND (o.updated_at, o.id) < (@after_at::timestamptz, @after_id::uuid)
    ORDER BY o.updated_at DESC, o.id DESC
    LIMIT @row_limit::integer
))
ORDER BY s.updated_at DESC, s.id DESC;

-- name: ListPipelineTotals :many
SELECT stage, opportunity_count, total_minor FROM pipeline_totals WHERE org_id = @org_id;

-- name: SumOpportunitiesByStage :many
SELECT /* custom_plan */ o.stage, count(*)::integer AS opportunity_count, sum(o.amount_minor)::bigint AS total_minor
FROM list_visible_opportunities(@org_id, @scope_id::uuid) o
WHERE NOT o.archived AND (sqlc.narg(owner_id)::uuid IS NULL OR o.owner_id = sqlc.narg(owner_id)::uuid)
GROUP BY o.stage;

-- name: ListOpportunitiesByID :many
-- is_visible applies the rule of list_visible_opportunities to one row, without reading the caller's team.
SELECT sqlc.embed(o), (@scope_id::uuid = ANY (o.scope_ids) OR EXISTS (
    SELECT FROM customer_viewers w WHERE w.org_id = o.org_id AND w.customer_id = o.customer_id AND @scope_id::uuid = ANY (w.scope_ids)
))::boolean AS is_visible
FROM opportunity_summaries o
WHERE o.org_id = @org_id AND o.id = ANY ((SELECT @ids::uuid[])::uuid[]);

-- name: ListDueFollowUps :many
SELECT o.* FROM opportunity_summaries o
WHERE o.org_id = @org_id AND o.owner_id = @owner_id AND o.follow_up_date <= @today::date AND NOT o.archived
ORDER BY o.follow_up_date, o.id
LIMIT @row_limit::integer;

-- name: LockOpportunity :one
SELECT * FROM opportunities WHERE org_id = $1 AND id = $2 FOR NO KEY UPDATE;

-- name: CreateOpportunity :execrows
INSERT INTO opportunities (org_id, id, customer_id, customer_name, title, stage, amount_minor, owner_id, expected_close_date, follow_up_date,
                           lost_reason, closed_at, created_by, updated_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
ON CONFLICT DO NOTHING;

-- name: MarkCustomerWithOpportunity :exec
UPDATE customers SET has_opportunity = true WHERE org_id = $1 AND id = $2 AND NOT has_opportunity;

-- name: UpdateOpportunity :exec
UPDATE opportunities
SET title = @title, stage = @stage, amount_minor = @amount_minor, owner_id = @owner_id, expected_close_date = @expected_close_date,
    follow_up_date = @follow_up_date, lost_reason = @lost_reason, closed_at = @closed_at, updated_at = @updated_at,
    is_reminded = is_reminded AND owner_id = @owner_id AND follow_up_date IS NOT DISTINCT FROM @follow_up_date
WHERE org_id = @org_id AND id = @id;

-- name: SetOpportunityProject :exec
UPDATE opportunities SET project_id = @project_id, updated_at = @updated_at WHERE org_id = @org_id AND id = @id;

-- name: HandOverOpportunities :execrows
-- A closed opportunity stays with the member who closed it, unless it still has a follow-up.
UPDATE opportunities SET owner_id = @successor_id, is_reminded = false
WHERE org_id = @org_id AND owner_id = @member_id AND (closed_at IS NULL OR follow_up_date IS NOT NULL);

-- name: HasSalesAmounts :one
SELECT (EXISTS (SELECT FROM opportunities o WHERE o.org_id = @org_id)
    OR EXISTS (SELECT FROM mileage_settings s WHERE s.org_id = @org_id AND s.rate_minor > 0))::boolean;

-- name: ClaimDueFollowUpReminders :many
-- A follow-up is due from 09:00 on its date, in the organisation's timezone.
UPDATE opportunities o SET is_reminded = true
FROM organisations org
WHERE org.id = o.org_id AND NOT o.archived AND NOT o.is_reminded
  AND o.follow_up_date <= (sqlc.arg(now)::timestamptz)::date + 2
  AND o.follow_up_date + time '09:00' <= timezone(org.timezone, sqlc.arg(now)::timestamptz)
RETURNING o.org_id, o.id, o.owner_id, o.title, o.customer_name;
