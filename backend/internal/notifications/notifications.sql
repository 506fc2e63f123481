-- name: CreateNotifications :exec
INSERT INTO notifications (org_id, member_id, at, id, kind, title, body, link)
SELECT @org_id::uuid, e.member_id, @at, e.id, e.kind, e.title, e.body, nullif(e.link, 'null')::jsonb
FROM (SELECT unnest((SELECT @member_ids::uuid[])::uuid[]) AS member_id, unnest(@ids::uuid[]) AS id, unnest(@kinds::text[]) AS kind,
             unnest(@titles::text[]) AS title, unnest(@bodies::text[]) AS body, unnest(@links::text[]) AS link) e
WHERE (SELECT m.active FROM members m WHERE m.org_id = @org_id::uuid AND m.id = e.member_id);

-- name: ListNotifications :many
SELECT * FROM notifications
WHERE org_id = @org_id AND member_id = @member_id AND (at, id) < (@after_at::timestamptz, @after_id::uuid)
ORDER BY at DESC, id DESC
LIMIT @row_limit::integer;

-- name: MarkNotificationsRead :execrows
UPDATE notifications SET is_read = true
WHERE org_id = @org_id AND member_id = @member_id AND NOT is_read AND (@is_all::boolean OR id = ANY (@ids::uuid[]))
  AND (link = sqlc.narg(link) OR sqlc.narg(link) IS NULL);

-- name: DeleteOldNotifications :exec
DELETE FROM notifications WHERE at < @cutoff;

-- name: GetMutedKinds :one
SELECT muted_kinds FROM notification_settings WHERE org_id = $1 AND member_id = $2;

-- name: SetMutedKinds :exec
INSERT INTO notification_settings (org_id, member_id, muted_kinds) VALUES ($1, $2, $3)
ON CONFLICT (org_id, member_id) DO UPDATE SET muted_kinds = excluded.muted_kinds;

-- name: LockDeviceToken :exec
SELECT pg_advisory_xact_lock(hashtextextended(@token::text, 0));

-- name: DeleteDevicesByToken :exec
-- It spans organisations, because a token names one phone.
DELETE FROM devices WHERE token = $1;

-- name: SetDevice :exec
INSERT INTO devices (org_id, auth_session_id, token, platform) VALUES ($1, $2, $3, $4)
ON CONFLICT (org_id, auth_session_id) DO UPDATE SET token = excluded.token, platform = excluded.platform;

-- name: CreatePendingPushes :many
INSERT INTO pending_pushes (org_id, id, auth_session_id, title, body, link, created_at)
SELECT d.org_id, gen_random_uuid(), d.auth_session_id, e.title, e.body, nullif(e.link, 'null')::jsonb, @now
FROM (SELECT unnest(@member_ids::uuid[]) AS member_id, unnest(@kinds::text[]) AS kind,
             unnest(@titles::text[]) AS title, unnest(@bodies::text[]) AS body, unnest(@links::text[]) AS link) e
JOIN auth_sessions s ON s.org_id = @org_id AND s.member_id = e.member_id AND s.expires_at > @now
JOIN devices d ON d.org_id = s.org_id AND d.auth_session_id = s.id
WHERE NOT EXISTS (SELECT FROM notification_settings n
                  WHERE n.org_id = s.org_id AND n.member_id = s.member_id AND e.kind = ANY (n.muted_kinds))
RETURNING id;

-- name: GetPendingPush :one
SELECT p.title, p.body, coalesce(p.link, 'null')::jsonb AS link, d.token, d.platform
FROM pending_pushes p
JOIN devices d ON d.org_id = p.org_id AND d.auth_session_id = p.auth_session_id
WHERE p.org_id = $1 AND p.id = $2;

-- name: DeletePendingPush :exec
DELETE FROM pending_pushes WHERE org_id = $1 AND id = $2;

-- name: DeleteOldPendingPushes :exec
DELETE FROM pending_pushes WHERE created_at < @cutoff;
