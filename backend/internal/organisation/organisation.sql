-- name: CreateOrganisation :exec
INSERT INTO organisations (id, name, timezone, currency, currency_exponent, created_at)
VALUES ($1, $2, $3, $4, $5, $6);

-- name: GetOrganisation :one
SELECT * FROM organisations WHERE id = $1;

-- name: LockOrganisation :one
SELECT * FROM organisations WHERE id = $1 FOR NO KEY UPDATE;

-- name: ShareOrganisationLock :exec
-- Waits for a deactivation or a change of currency in progress, and holds back new ones.
SELECT FROM organisations WHERE id = $1 FOR SHARE;

-- name: UpdateOrganisation :one
UPDATE organisations SET name = $2, timezone = $3, currency = $4, currency_exponent = $5
WHERE id = $1
RETURNING *;

-- name: GetMe :one
SELECT sqlc.embed(member_profiles), sqlc.embed(organisations)
FROM member_profiles JOIN organisations ON organisations.id = member_profiles.org_id
WHERE member_profiles.org_id = $1 AND member_profiles.id = $2;

-- name: CreateMember :one
INSERT INTO members (org_id, id, user_id, name, role, manager_id, scope_ids, is_field, active, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, true, $9)
RETURNING *;

-- name: GetMember :one
SELECT * FROM members WHERE org_id = $1 AND id = $2;

-- name: GetMemberProfile :one
SELECT * FROM member_profiles WHERE org_id = $1 AND id = $2;

-- name: ListMembers :many
SELECT /* custom_plan */ * FROM member_profiles
WHERE org_id = @org_id
  AND active = @active
  AND scope_ids @> ARRAY[@scope_id::uuid]
  AND (NOT @managers_only::boolean OR role <> 'employee')
  AND (@search::text = '' OR search_profile LIKE search_pattern(@search::text))
  AND (sqlc.narg(department_id)::uuid IS NULL OR department_id = sqlc.narg(department_id)::uuid)
  AND (sqlc.narg(manager_id)::uuid IS NULL OR manager_id = sqlc.narg(manager_id)::uuid)
  AND (NOT @top_level_only::boolean OR manager_id IS NULL)
  AND (name, id) > (@after_name::text, @after_id::uuid)
ORDER BY name, id
LIMIT @row_limit::integer;

-- name: LockMemberProfile :one
SELECT * FROM members WHERE org_id = $1 AND id = $2 FOR NO KEY UPDATE;

-- name: UpdateOwnProfile :exec
UPDATE members SET name = $3, phone = $4, photo_file_id = $5, shortcut_keys = $6 WHERE org_id = $1 AND id = $2;

-- name: UpdateMember :one
UPDATE members
SET role = $3, is_field = $4, active = $5, permissions = $6,
    name = $7, title = $8, phone = $9, employee_number = $10, department_id = $11, hire_date = $12
WHERE org_id = $1 AND id = $2
RETURNING *;

-- name: LinkImportedMember :one
UPDATE members SET user_id = $3, invited_email = NULL
WHERE org_id = $1 AND id = $2 AND active AND invited_email IS NOT NULL
RETURNING *;

-- name: HasImportedEmail :one
SELECT EXISTS (SELECT FROM members WHERE org_id = @org_id AND invited_email = @email::text);

-- name: MoveMember :exec
-- Replaces the ids above the member in scope_ids, for the member and everyone below them.
UPDATE members
SET manager_id = CASE WHEN id = @member_id::uuid THEN sqlc.narg(manager_id)::uuid ELSE manager_id END,
    scope_ids = @parent_scope_ids::uuid[] || scope_ids[array_position(scope_ids, @member_id::uuid):]
WHERE org_id = @org_id AND scope_ids @> ARRAY[@member_id::uuid];

-- name: HandOverReports :exec
-- Puts everyone below the member under new_manager_id, whose scope_ids are parent_scope_ids.
UPDATE members
SET scope_ids = @parent_scope_ids::uuid[] || scope_ids[array_position(scope_ids, @member_id::uuid) + 1:],
    manager_id = CASE WHEN manager_id = @member_id::uuid THEN sqlc.narg(new_manager_id)::uuid ELSE manager_id END
WHERE org_id = @org_id AND scope_ids @> ARRAY[@member_id::uuid] AND id <> @member_id::uuid;

-- name: GetSeniorAdminID :one
-- An imported admin who has not joined does not count.
SELECT id FROM members WHERE org_id = $1 AND active AND role = 'admin' AND user_id IS NOT NULL ORDER BY created_at, id LIMIT 1;

-- name: GetSeatUsage :one
SELECT s.plan, s.seat_limit, s.paid_through,
       (SELECT count(*) FROM members m WHERE m.org_id = o.id AND m.active)::integer AS member_count,
       (SELECT count(*) FROM invites i
        WHERE i.org_id = o.id AND i.used_by IS NULL AND i.member_id IS NULL AND i.expires_at > @now)::integer AS invite_count
FROM organisations o
LEFT JOIN subscriptions s ON s.org_id = o.id
WHERE o.id = @org_id;

-- name: ListSites :many
SELECT * FROM sites
WHERE org_id = @org_id AND NOT archived AND (name, id) > (@after_name::text, @after_id::uuid)
ORDER BY name, id
LIMIT @row_limit::integer;

-- name: CreateSite :one
-- A repeated id returns the stored row to its creator, and no row to anyone else.
INSERT INTO sites (org_id, id, name, lat, lng, radius_m, created_by)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (org_id, id) DO UPDATE SET created_by = sites.created_by WHERE sites.created_by = excluded.created_by
RETURNING *;

-- name: UpdateSite :one
UPDATE sites SET name = $3, lat = $4, lng = $5, radius_m = $6
WHERE org_id = $1 AND id = $2 AND NOT archived
RETURNING *;

-- name: ArchiveSite :one
UPDATE sites SET archived = true WHERE org_id = $1 AND id = $2 RETURNING id;

-- name: ListMembersByID :many
SELECT id, name, active FROM members WHERE org_id = @org_id AND id = ANY (@member_ids::uuid[]);
