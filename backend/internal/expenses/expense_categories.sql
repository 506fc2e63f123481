-- name: ListExpenseCategories :many
SELECT * FROM expense_categories
WHERE org_id = @org_id AND NOT archived AND (name, id) > (@after_name::text, @after_id::uuid)
ORDER BY name, id
LIMIT @row_limit::integer;

-- name: ListActiveExpenseCategories :many
SELECT * FROM expense_categories WHERE org_id = $1 AND NOT archived;

-- name: CreateExpenseCategory :one
-- A repeated id returns the stored row to its creator, and no row to anyone else.
INSERT INTO expense_categories (org_id, id, name, requires_receipt, created_by)
VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (org_id, id) DO UPDATE SET created_by = expense_categories.created_by WHERE expense_categories.created_by = excluded.created_by
RETURNING *;

-- name: UpdateExpenseCategory :one
UPDATE expense_categories SET name = @name, requires_receipt = coalesce(sqlc.narg(requires_receipt), requires_receipt)
WHERE org_id = @org_id AND id = @id AND NOT archived
RETURNING *;

-- name: ArchiveExpenseCategory :one
UPDATE expense_categories SET archived = true WHERE org_id = $1 AND id = $2 RETURNING id;
