-- name: CreateAuditEntry :exec
INSERT INTO audit_entries (org_id, at, id, category, actor_id, summary) VALUES ($1, $2, $3, $4, $5, $6);
