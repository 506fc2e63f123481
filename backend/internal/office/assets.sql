-- name: ListAssets :many
-- The condition on search_profile only selects its index.
SELECT /* custom_plan */ a.* FROM asset_details a
WHERE a.org_id = @org_id AND (a.name, a.id) > (@after_name::text, @after_id::uuid)
  AND (sqlc.narg(holder_id)::uuid IS NULL OR a.holder_id = sqlc.narg(holder_id)::uuid)
  AND (sqlc.narg(is_issued)::boolean IS NULL OR (a.holder_id IS NOT NULL) = sqlc.narg(is_issued)::boolean)
  AND (@search::text = '' OR a.search_name LIKE search_pattern(@search::text) OR a.id IN (
      SELECT l.asset_id FROM members m
      JOIN asset_loans l ON l.org_id = m.org_id AND l.member_id = m.id AND l.returned_at IS NULL
      WHERE m.org_id = @org_id AND m.search_profile LIKE search_pattern(@search::text) AND contains_text(m.name, @search::text)))
ORDER BY a.name, a.id
LIMIT @row_limit::integer;

-- name: GetAsset :one
SELECT * FROM asset_details WHERE org_id = @org_id AND id = @id;

-- name: CreateAsset :one
-- A repeated id returns a row to its creator, and no row to anyone else.
INSERT INTO assets (org_id, id, name, tag, note, created_by)
VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (org_id, id) DO UPDATE SET created_by = assets.created_by WHERE assets.created_by = excluded.created_by
RETURNING id;

-- name: UpdateAsset :exec
UPDATE assets SET name = $3, tag = $4, note = $5 WHERE org_id = $1 AND id = $2 AND NOT archived;

-- name: LockAsset :exec
SELECT FROM assets WHERE org_id = @org_id AND id = @id FOR NO KEY UPDATE;

-- name: LockHeldAssets :many
SELECT a.id FROM assets a
JOIN asset_loans l ON l.org_id = a.org_id AND l.asset_id = a.id AND l.returned_at IS NULL
WHERE a.org_id = @org_id AND l.member_id = @member_id
FOR NO KEY UPDATE;

-- name: ArchiveAsset :exec
UPDATE assets SET archived = true WHERE org_id = @org_id AND id = @id;

-- name: ListAssetLoans :many
SELECT l.member_id, m.name AS member_name, l.issued_at, l.returned_at, l.return_note
FROM asset_loans l
JOIN members m ON m.org_id = l.org_id AND m.id = l.member_id
WHERE l.org_id = @org_id AND l.asset_id = @asset_id
ORDER BY l.issued_at DESC, l.returned_at DESC NULLS FIRST
LIMIT @row_limit::integer;

-- name: OpenAssetLoans :exec
INSERT INTO asset_loans (org_id, asset_id, id, member_id, issued_at)
SELECT @org_id::uuid, unnest(@asset_ids::uuid[]), gen_random_uuid(), @member_id::uuid, @issued_at::timestamptz;

-- name: CloseAssetLoans :exec
UPDATE asset_loans SET returned_at = @returned_at::timestamptz, return_note = nullif(@return_note::text, '')
WHERE org_id = @org_id AND asset_id = ANY (@asset_ids::uuid[]) AND returned_at IS NULL;
