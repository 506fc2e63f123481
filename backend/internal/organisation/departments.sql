-- name: ListDepartments :many
SELECT d.id, d.name,
       (SELECT count(*) FROM members m WHERE m.org_id = d.org_id AND m.department_id = d.id AND m.active)::integer AS member_count
FROM departments d
WHERE d.org_id = @org_id AND NOT d.archived AND (d.name, d.id) > (@after_name::text, @after_id::uuid)
ORDER BY d.name, d.id
LIMIT @row_limit::integer;

-- name: GetCurrentDepartment :one
SELECT d.id, d.name,
       (SELECT count(*) FROM members m WHERE m.org_id = d.org_id AND m.department_id = d.id AND m.active)::integer AS member_count
FROM departments d
WHERE d.org_id = $1 AND d.id = $2 AND NOT d.archived;

-- name: CreateDepartment :one
-- A repeated id returns a row to its creator, and no row to anyone else.
INSERT INTO departments (org_id, id, name, created_by) VALUES ($1, $2, $3, $4)
ON CONFLICT (org_id, id) DO UPDATE SET created_by = departments.created_by WHERE departments.created_by = excluded.created_by
RETURNING id;

-- name: RenameDepartment :exec
UPDATE departments SET name = $3 WHERE org_id = $1 AND id = $2 AND NOT archived;

-- name: RefreshDepartmentSearch :exec
-- Fires members_search_trigger, which copies the department's name.
UPDATE members SET department_id = department_id WHERE org_id = $1 AND department_id = $2;

-- name: ArchiveDepartment :one
UPDATE departments SET archived = true WHERE org_id = $1 AND id = $2 RETURNING id;

-- name: ClearMemberDepartments :exec
UPDATE members SET department_id = NULL WHERE org_id = $1 AND department_id = $2;
