-- name: ListShiftTemplates :many
SELECT sqlc.embed(t), site.name AS site_name
FROM shift_templates t
LEFT JOIN sites site ON site.org_id = t.org_id AND site.id = t.site_id
WHERE t.org_id = @org_id AND NOT t.archived AND (t.start_min, t.id) > (@after_start_min::integer, @after_id::uuid)
ORDER BY t.start_min, t.id
LIMIT @row_limit::integer;

-- name: GetShiftTemplate :one
SELECT sqlc.embed(t), site.name AS site_name
FROM shift_templates t
LEFT JOIN sites site ON site.org_id = t.org_id AND site.id = t.site_id
WHERE t.org_id = @org_id AND t.id = @id;

-- name: LockShiftTemplate :one
SELECT * FROM shift_templates WHERE org_id = @org_id AND id = @id AND NOT archived FOR NO KEY UPDATE;

-- name: InsertShiftTemplate :exec
INSERT INTO shift_templates (org_id, id, name, start_min, end_min, site_id, required_headcount, created_by)
VALUES (@org_id, @id, @name, @start_min, @end_min, @site_id, @required_headcount, @created_by);

-- name: UpdateShiftTemplate :one
UPDATE shift_templates
SET name = @name, start_min = @start_min, end_min = @end_min, site_id = @site_id, required_headcount = @required_headcount
WHERE org_id = @org_id AND id = @id
RETURNING *;

-- name: ArchiveShiftTemplate :one
UPDATE shift_templates SET archived = true WHERE org_id = @org_id AND id = @id RETURNING id;

-- name: LockAssignableSite :one
SELECT id FROM sites WHERE org_id = @org_id AND id = @id AND NOT archived FOR SHARE;

-- name: ListActiveShiftTemplates :many
SELECT sqlc.embed(t), site.name AS site_name
FROM shift_templates t
LEFT JOIN sites site ON site.org_id = t.org_id AND site.id = t.site_id
WHERE t.org_id = @org_id AND NOT t.archived
ORDER BY t.start_min, t.id;
