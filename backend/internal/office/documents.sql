-- name: ListDocuments :many
SELECT * FROM documents
WHERE org_id = @org_id AND (title, id) > (@after_title::text, @after_id::uuid) AND contains_text(title, @search::text)
ORDER BY title, id
LIMIT @row_limit::integer;

-- name: CreateDocument :one
-- A repeated id returns the stored row to its creator, and no row to anyone else.
INSERT INTO documents (org_id, id, title, file_id, created_by, updated_at)
VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (org_id, id) DO UPDATE SET created_by = documents.created_by WHERE documents.created_by = excluded.created_by
RETURNING *;

-- name: UpdateDocument :one
UPDATE documents SET title = $3, file_id = $4, updated_at = $5 WHERE org_id = $1 AND id = $2 RETURNING *;

-- name: DeleteDocument :one
DELETE FROM documents WHERE org_id = @org_id AND id = @id RETURNING id;
