-- name: CreateFile :one
INSERT INTO files (org_id, id, storage_id, name, content_type, size_bytes, width, height, created_by, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
ON CONFLICT (org_id, id) DO UPDATE SET created_by = files.created_by
RETURNING *;

-- name: GetFile :one
SELECT * FROM files WHERE org_id = $1 AND id = $2;

-- name: ListFiles :many
SELECT * FROM files WHERE org_id = @org_id AND id = ANY (@ids::uuid[]);

-- name: ClaimFiles :many
UPDATE files SET owner_type = @owner_type::text, owner_id = @owner_id::uuid
WHERE org_id = @org_id AND id = ANY (@ids::uuid[])
  AND ((owner_id IS NULL AND created_by = @member_id) OR (owner_type = @owner_type::text AND owner_id = @owner_id::uuid))
RETURNING *;

-- name: ReleaseOtherFiles :exec
UPDATE files SET owner_type = NULL, owner_id = NULL
WHERE org_id = @org_id AND owner_type = @owner_type::text AND owner_id = @owner_id::uuid
  AND id <> ALL (coalesce(@kept_ids::uuid[], '{}'));

-- name: DeleteUnownedFiles :many
DELETE FROM files
WHERE (org_id, id) IN (SELECT f.org_id, f.id FROM files f WHERE f.owner_id IS NULL AND f.created_at < @cutoff
                       LIMIT @row_limit::integer FOR UPDATE SKIP LOCKED)
RETURNING *;

-- name: DeletePersonalFiles :many
DELETE FROM files
WHERE org_id = @org_id AND created_by = @member_id AND (owner_id IS NULL OR owner_id = @member_id AND owner_type = 'member')
RETURNING *;

-- name: DeleteOwnedFiles :many
DELETE FROM files WHERE org_id = @org_id AND owner_type = @owner_type::text AND owner_id = @owner_id::uuid RETURNING *;
