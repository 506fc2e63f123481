-- name: CreateProject :execrows
INSERT INTO projects (org_id, id, name, description, state, owner_id, opportunity_id, created_by)
VALUES (@org_id, @id, @name, @description, 'active', @created_by, @opportunity_id, @created_by)
ON CONFLICT (org_id, id) DO NOTHING;

-- name: SetProjectThread :exec
UPDATE projects SET thread_id = $3 WHERE org_id = $1 AND id = $2;

-- name: LockProject :exec
SELECT FROM projects WHERE org_id = $1 AND id = $2 FOR NO KEY UPDATE;

-- name: UpdateProject :exec
UPDATE projects SET name = $3, description = $4, state = $5, owner_id = $6 WHERE org_id = $1 AND id = $2;

-- name: GetProject :one
SELECT * FROM project_details WHERE org_id = $1 AND id = $2;

-- name: ListProjects :many
SELECT /* custom_plan */ p.* FROM project_details p
WHERE p.org_id = @org_id AND p.state = @state::text
  AND (@scope_id::uuid = @org_id::uuid OR p.id = ANY (ARRAY(SELECT * FROM list_visible_project_ids(@org_id, @scope_id::uuid))))
  AND (@search::text = '' OR search_text(p.name) LIKE search_pattern(@search::text))
  AND (p.name, p.id) > (@after_name::text, @after_id::uuid)
ORDER BY p.name, p.id
LIMIT @row_limit::integer;

-- name: ListVisibleProjects :many
SELECT p.id, p.name, p.state FROM projects p
WHERE p.org_id = @org_id AND p.id = ANY ((SELECT @project_ids::uuid[])::uuid[])
  AND EXISTS (SELECT FROM project_scopes v WHERE v.org_id = p.org_id AND v.project_id = p.id AND @scope_id::uuid = ANY (v.scope_ids));

-- name: CountProjectTasks :many
-- Each count of open tasks is one range of tasks_count_idx.
SELECT p.id,
       (SELECT count(*) FROM tasks t WHERE t.org_id = p.org_id AND t.project_id = p.id AND t.state = 'todo')::integer AS todo_count,
       (SELECT count(*) FROM tasks t WHERE t.org_id = p.org_id AND t.project_id = p.id AND t.state = 'doing')::integer AS doing_count,
       p.done_count,
       (SELECT count(*) FROM tasks t
        WHERE t.org_id = p.org_id AND t.project_id = p.id AND t.state IN ('todo', 'doing') AND t.due < @today::date)::integer AS overdue_count
FROM projects p
WHERE p.org_id = @org_id AND p.id = ANY ((SELECT @project_ids::uuid[])::uuid[]);

-- name: ListProjectMembers :many
SELECT m.id, m.name, m.active FROM project_members p
JOIN members m ON m.org_id = p.org_id AND m.id = p.member_id
WHERE p.org_id = $1 AND p.project_id = $2
ORDER BY m.name, m.id;

-- name: ListProjectViewerIDs :many
SELECT m.id FROM members m
WHERE m.org_id = @org_id
  AND m.id IN (SELECT unnest(v.scope_ids) FROM project_scopes v WHERE v.org_id = @org_id AND v.project_id = @project_id)
UNION
SELECT m.id FROM members m WHERE m.org_id = @org_id AND m.active AND m.role = 'admin';

-- name: AddProjectMembers :many
INSERT INTO project_members (org_id, project_id, member_id)
SELECT @org_id, @project_id, unnest(@member_ids::uuid[])
ON CONFLICT DO NOTHING
RETURNING member_id;

-- name: RemoveProjectMembers :exec
WITH unassigned AS (
    UPDATE tasks t SET assignee_id = NULL
    WHERE t.org_id = @org_id AND t.project_id = @project_id::uuid AND t.assignee_id = ANY (@member_ids::uuid[]) AND t.state <> 'done'
)
DELETE FROM project_members p WHERE p.org_id = @org_id AND p.project_id = @project_id::uuid AND p.member_id = ANY (@member_ids::uuid[]);

-- name: HandOverProjects :many
UPDATE projects SET owner_id = @successor_id WHERE org_id = @org_id AND owner_id = @member_id RETURNING id;

-- name: JoinProjects :exec
INSERT INTO project_members (org_id, member_id, project_id)
SELECT @org_id, @member_id, unnest(@project_ids::uuid[])
ON CONFLICT DO NOTHING;
