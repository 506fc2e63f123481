-- name: CreateAuditEntry :exec
INSERT INTO audit_entries (org_id, at, id, category, actor_id, summary) VALUES ($1, $2, $3, $4, $5, $6);

-- name: ListAuditEntries :many
SELECT /* custom_plan */ e.id, e.category, e.summary, e.at, m.name AS actor_name
FROM audit_entries e
JOIN members m ON m.org_id = e.org_id AND m.id = e.actor_id
WHERE e.org_id = @org_id AND (e.at, e.id) < (@before_at::timestamptz, @before_id::uuid)
  AND (@category::text = '' OR e.category = @category::text)
ORDER BY e.at DESC, e.id DESC
LIMIT @row_limit::integer;
