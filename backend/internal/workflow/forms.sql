-- name: ListApprovalFlows :many
SELECT * FROM approval_flows
WHERE org_id = @org_id AND NOT archived AND (name, id) > (@after_name::text, @after_id::uuid)
ORDER BY name, id
LIMIT @row_limit::integer;

-- name: GetApprovalFlow :one
SELECT * FROM approval_flows WHERE org_id = $1 AND id = $2 AND NOT archived;

-- name: CreateApprovalFlow :one
-- A repeated id returns the stored row to its creator, and no row to anyone else.
INSERT INTO approval_flows (org_id, id, name, steps, created_by)
VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (org_id, id) DO UPDATE SET created_by = approval_flows.created_by WHERE approval_flows.created_by = excluded.created_by
RETURNING *;

-- name: UpdateApprovalFlow :one
UPDATE approval_flows SET name = $3, steps = $4 WHERE org_id = $1 AND id = $2 AND NOT archived RETURNING *;

-- name: ArchiveApprovalFlow :one
UPDATE approval_flows SET archived = true WHERE org_id = $1 AND id = $2 RETURNING id;

-- name: ListFormsOfFlows :many
SELECT flow_id, name FROM form_templates
WHERE org_id = @org_id AND flow_id = ANY (@flow_ids::uuid[]) AND NOT archived
ORDER BY name;

-- name: ListFormTemplates :many
SELECT sqlc.embed(t), f.name AS flow_name, fulfiller.name AS fulfiller_name
FROM form_templates t
JOIN approval_flows f ON f.org_id = t.org_id AND f.id = t.flow_id
LEFT JOIN members fulfiller ON fulfiller.org_id = t.org_id AND fulfiller.id = t.fulfiller_id
WHERE t.org_id = @org_id AND NOT t.archived AND (t.name, t.id) > (@after_name::text, @after_id::uuid)
ORDER BY t.name, t.id
LIMIT @row_limit::integer;

-- name: GetFormTemplate :one
SELECT sqlc.embed(t), sqlc.embed(f), fulfiller.name AS fulfiller_name
FROM form_templates t
JOIN approval_flows f ON f.org_id = t.org_id AND f.id = t.flow_id
LEFT JOIN members fulfiller ON fulfiller.org_id = t.org_id AND fulfiller.id = t.fulfiller_id
WHERE t.org_id = $1 AND t.id = $2;

-- name: CreateFormTemplate :one
-- A repeated id returns the stored row to its creator, and no row to anyone else.
INSERT INTO form_templates (org_id, id, name, kind, fields, flow_id, fulfiller_id, created_by)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
ON CONFLICT (org_id, id) DO UPDATE SET created_by = form_templates.created_by WHERE form_templates.created_by = excluded.created_by
RETURNING id;

-- name: UpdateFormTemplate :one
UPDATE form_templates SET name = $3, fields = $4, flow_id = $5, fulfiller_id = $6
WHERE org_id = $1 AND id = $2 AND NOT archived
RETURNING *;

-- name: ArchiveFormTemplate :one
UPDATE form_templates SET archived = true WHERE org_id = $1 AND id = $2 RETURNING kind;

-- name: HandOverForms :exec
UPDATE form_templates SET fulfiller_id = sqlc.narg(successor_id) WHERE org_id = @org_id AND fulfiller_id = @member_id::uuid;

-- name: HasFormOfKind :one
SELECT EXISTS (SELECT FROM form_templates WHERE org_id = $1 AND kind = $2 AND NOT archived);

-- name: HasStoredAmounts :one
SELECT (EXISTS (SELECT FROM requests r WHERE r.org_id = @org_id AND r.total_minor > 0)
    OR EXISTS (SELECT FROM approval_flows f WHERE f.org_id = @org_id AND NOT f.archived AND f.steps @? '$[*].min_amount_minor'))::boolean;
