-- name: GetOrCreateUser :one
INSERT INTO users (id, email, password_hash) VALUES ($1, $2, $3)
ON CONFLICT (email) DO UPDATE SET email = excluded.email
RETURNING *;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = $1;

-- name: GetUserByMember :one
SELECT users.* FROM users JOIN members ON members.user_id = users.id
WHERE members.org_id = $1 AND members.id = $2;

-- name: LockUserPassword :one
SELECT id FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE;

-- name: SetPasswordHash :exec
UPDATE users SET password_hash = $2 WHERE id = $1;

-- name: GetActiveMemberByEmail :one
SELECT members.* FROM members JOIN users ON users.id = members.user_id
WHERE users.email = $1 AND members.active;

-- name: CreateAuthSession :exec
INSERT INTO auth_sessions (org_id, id, member_id, expires_at) VALUES ($1, $2, $3, $4);

-- name: ExtendAuthSession :exec
UPDATE auth_sessions SET expires_at = $3 WHERE org_id = $1 AND id = $2;

-- name: DeleteAuthSession :exec
DELETE FROM auth_sessions WHERE org_id = $1 AND id = $2;

-- name: DeleteOtherAuthSessions :exec
DELETE FROM auth_sessions WHERE org_id = @org_id AND member_id = @member_id AND id <> @kept_id;

-- name: DeleteExpiredAuthSessions :exec
DELETE FROM auth_sessions WHERE expires_at <= @now;

-- name: SetResetCode :exec
INSERT INTO reset_codes (org_id, member_id, code_hash, expires_at) VALUES ($1, $2, $3, $4)
ON CONFLICT (org_id, member_id) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at;

-- name: UseResetCode :one
WITH used AS (
    DELETE FROM reset_codes c USING member_profiles p
    WHERE p.org_id = c.org_id AND p.id = c.member_id AND p.active
      AND p.email = @email AND c.code_hash = @code_hash AND c.expires_at > @now
    RETURNING c.org_id, c.member_id
)
SELECT members.* FROM members JOIN used ON used.org_id = members.org_id AND used.member_id = members.id;

-- name: DeleteResetCode :exec
DELETE FROM reset_codes WHERE org_id = $1 AND member_id = $2;

-- name: CreateInvite :one
INSERT INTO invites (org_id, id, code, role, email, is_field, manager_id, expires_at, created_by)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
ON CONFLICT (org_id, id) DO UPDATE SET created_by = invites.created_by WHERE invites.created_by = excluded.created_by
RETURNING *;

-- name: ListUsableInvites :many
SELECT sqlc.embed(i), m.name AS member_name FROM invites i
LEFT JOIN members m ON m.org_id = i.org_id AND m.id = i.member_id
WHERE i.org_id = @org_id AND i.used_by IS NULL AND i.expires_at > @now AND (@is_admin::boolean OR i.created_by = @caller_id)
  AND contains_text(concat_ws(' ', m.name, i.email), @search::text)
  AND (i.expires_at, i.id) < (@after_expires_at::timestamptz, @after_id::uuid)
ORDER BY i.expires_at DESC, i.id DESC
LIMIT @row_limit::integer;

-- name: GetUsableInviteByCode :one
SELECT * FROM invites WHERE code = @code AND used_by IS NULL AND expires_at > @now;

-- name: LookUpInvite :one
-- A bound member's role can change after the invite is issued.
SELECT o.name AS organisation_name, coalesce(m.role, i.role) AS role, m.name, m.invited_email
FROM invites i
JOIN organisations o ON o.id = i.org_id
LEFT JOIN members m ON m.org_id = i.org_id AND m.id = i.member_id
WHERE i.code = @code AND i.used_by IS NULL AND i.expires_at > @now;

-- name: GetInviteMail :one
SELECT i.email, i.code, i.member_id, o.name AS organisation_name, m.name AS creator_name
FROM invites i
JOIN organisations o ON o.id = i.org_id
JOIN members m ON m.org_id = i.org_id AND m.id = i.created_by
WHERE i.org_id = $1 AND i.id = $2 AND i.used_by IS NULL;

-- name: UseInvite :one
UPDATE invites SET used_by = $3 WHERE org_id = $1 AND id = $2 AND used_by IS NULL RETURNING id;

-- name: DeleteUnusedInvite :one
DELETE FROM invites
WHERE org_id = @org_id AND id = @id AND used_by IS NULL AND (@is_admin::boolean OR created_by = @caller_id)
RETURNING id;

-- name: DeleteUnusedInvitesByCreator :exec
DELETE FROM invites WHERE org_id = $1 AND created_by = $2 AND used_by IS NULL;

-- name: DeleteMemberInvite :exec
DELETE FROM invites WHERE org_id = @org_id AND member_id = @member_id::uuid AND used_by IS NULL;

-- name: DeleteMemberInviteFromHR :execrows
DELETE FROM invites i USING members creator
WHERE i.org_id = @org_id AND i.member_id = @member_id::uuid AND i.used_by IS NULL
  AND creator.org_id = i.org_id AND creator.id = i.created_by AND creator.role <> 'admin';

-- name: CreateMemberInvites :many
INSERT INTO invites (org_id, id, code, role, email, is_field, manager_id, member_id, expires_at, created_by)
SELECT m.org_id, gen_random_uuid(), input.code, m.role, m.invited_email, m.is_field, m.manager_id, m.id, @expires_at, @created_by
FROM (SELECT unnest(@member_ids::uuid[]) AS member_id, unnest(@codes::text[]) AS code) input
JOIN members m ON m.org_id = @org_id AND m.id = input.member_id
RETURNING *;
