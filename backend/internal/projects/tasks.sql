-- name: CreateTask :execrows
-- It inserts nothing when the id, or a task of the request, exists.
INSERT INTO tasks (org_id, id, project_id, title, description, assignee_id, due, state, done_at, thread_id, request_id, created_by, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
ON CONFLICT DO NOTHING;

-- name: LockProjectOfTask :exec
SELECT FROM projects p
WHERE p.org_id = @org_id AND p.id = (SELECT t.project_id FROM tasks t WHERE t.org_id = @org_id AND t.id = @task_id)
FOR NO KEY UPDATE;

-- name: LockTask :exec
SELECT FROM tasks WHERE org_id = $1 AND id = $2 FOR NO KEY UPDATE;

-- name: UpdateTask :exec
UPDATE tasks
SET title = @title, description = @description, assignee_id = @assignee_id, due = @due, state = @state, done_at = @done_at,
    is_reminded = is_reminded AND due IS NOT DISTINCT FROM @due AND assignee_id IS NOT DISTINCT FROM @assignee_id
WHERE org_id = @org_id AND id = @id;

-- name: DeleteTask :exec
DELETE FROM tasks WHERE org_id = $1 AND id = $2;

-- name: GetTask :one
SELECT * FROM task_details WHERE org_id = $1 AND id = $2;

-- name: GetTaskOfRequest :one
SELECT * FROM task_details WHERE org_id = @org_id AND request_id = @request_id::uuid;

-- name: ListTasksByID :many
SELECT * FROM task_details WHERE org_id = @org_id AND id = ANY ((SELECT @task_ids::uuid[])::uuid[]) ORDER BY sort_key, id;

-- name: ListAssignedTasks :many
-- It takes the parameters of ListProjectTasks in the same order, so that their parameter types are convertible.
SELECT * FROM task_details
WHERE org_id = @org_id AND assignee_id = @parent_id::uuid AND NOT is_archived AND state = ANY (@states::text[])
  AND (@search::text = '' OR search_text(title || ' ' || description) LIKE search_pattern(@search::text))
  AND (sort_key, id) > (@after_key::bigint, @after_id::uuid) AND sort_key <= @max_key::bigint
ORDER BY sort_key, id
LIMIT @row_limit::integer;

-- name: ListProjectTasks :many
SELECT * FROM task_details
WHERE org_id = @org_id AND project_id = @parent_id::uuid AND state = ANY (@states::text[])
  AND (@search::text = '' OR search_text(title || ' ' || description) LIKE search_pattern(@search::text))
  AND (sort_key, id) > (@after_key::bigint, @after_id::uuid) AND sort_key <= @max_key::bigint
ORDER BY sort_key, id
LIMIT @row_limit::integer;

-- name: SearchAllTaskIDs :many
SELECT /* custom_plan */ id FROM tasks
WHERE org_id = @org_id AND search_body LIKE search_pattern(@search::text)
ORDER BY sort_key, id
LIMIT @row_limit::integer;

-- name: SearchVisibleTaskIDs :many
-- It applies the rule of filterVisibleTasks. MATERIALIZED keeps the planner from filtering the whole organisation in sort_key order.
WITH matches AS MATERIALIZED (
    SELECT t.id, t.sort_key FROM tasks t
    WHERE t.org_id = @org_id AND t.search_body LIKE search_pattern(@search::text)
      AND (t.created_by = @member_id OR t.assignee_id = @member_id
           OR t.project_id = ANY (ARRAY(SELECT * FROM list_visible_project_ids(@org_id, @member_id))))
)
SELECT /* custom_plan */ id FROM matches ORDER BY sort_key, id LIMIT @row_limit::integer;

-- name: HandOverTasks :many
UPDATE tasks SET assignee_id = @successor_id::uuid, is_reminded = false
WHERE org_id = @org_id AND assignee_id = @member_id::uuid AND state <> 'done'
RETURNING project_id;

-- name: ListUnremindedTasks :many
SELECT t.org_id, t.id, t.due, o.timezone FROM tasks t
JOIN organisations o ON o.id = t.org_id
LEFT JOIN projects p ON p.org_id = t.org_id AND p.id = t.project_id
WHERE NOT t.is_reminded AND t.state <> 'done' AND t.due <= @max_due::date AND t.assignee_id IS NOT NULL
  AND p.state IS DISTINCT FROM 'archived';

-- name: ClaimTaskReminder :one
UPDATE tasks SET is_reminded = true
WHERE org_id = @org_id AND id = @id AND due = @due::date AND NOT is_reminded AND state <> 'done' AND assignee_id IS NOT NULL
RETURNING title, assignee_id;

-- name: CreateTaskComment :execrows
INSERT INTO task_comments (org_id, id, task_id, author_id, body, at) VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (org_id, id) DO NOTHING;

-- name: GetTaskComment :one
SELECT * FROM task_comments WHERE org_id = $1 AND id = $2;

-- name: ListTaskComments :many
SELECT c.id, c.author_id, m.name AS author_name, c.body, c.at, c.sequence FROM task_comments c
JOIN members m ON m.org_id = c.org_id AND m.id = c.author_id
WHERE c.org_id = @org_id AND c.task_id = @task_id AND c.sequence < @before_sequence::bigint
ORDER BY c.sequence DESC
LIMIT @row_limit::integer;

-- name: ListTaskCommenterIDs :many
-- Only admins and those who still see the task's project.
SELECT DISTINCT c.author_id FROM task_comments c
JOIN tasks t ON t.org_id = c.org_id AND t.id = c.task_id
JOIN members m ON m.org_id = c.org_id AND m.id = c.author_id
WHERE c.org_id = $1 AND c.task_id = $2
  AND (m.role = 'admin'
       OR EXISTS (SELECT FROM project_scopes v WHERE v.org_id = t.org_id AND v.project_id = t.project_id AND m.id = ANY (v.scope_ids)));
