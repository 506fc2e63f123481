-- name: CreateThread :execrows
-- It inserts nothing when the id or the pair's direct thread exists.
INSERT INTO threads (org_id, id, title, direct_key, owner_id, created_by, updated_at)
VALUES (@org_id, @id, @title, @direct_key, @created_by, @created_by, @updated_at)
ON CONFLICT DO NOTHING;

-- name: FindExistingThread :one
SELECT id FROM threads
WHERE org_id = @org_id
  AND (direct_key = sqlc.narg(direct_key)::text OR (sqlc.narg(direct_key)::text IS NULL AND id = @id AND created_by = @created_by));

-- name: LockThread :one
SELECT * FROM threads WHERE org_id = $1 AND id = $2 FOR NO KEY UPDATE;

-- name: GetJoinedThreadCounters :one
SELECT t.last_sequence, t.version FROM thread_members own
JOIN threads t ON t.org_id = own.org_id AND t.id = own.thread_id
WHERE own.org_id = $1 AND own.thread_id = $2 AND own.member_id = $3;

-- name: RenameThread :exec
UPDATE threads SET title = $3 WHERE org_id = $1 AND id = $2;

-- name: ListThreads :many
-- Until its first message, a direct thread is listed only for its owner, who opened it.
SELECT * FROM thread_summaries s
WHERE s.org_id = @org_id AND s.member_id = @member_id AND (s.direct_key IS NULL OR s.last_sequence > 0 OR s.owner_id = s.member_id)
  AND (@search::text = '' OR search_text(s.name) LIKE search_pattern(@search::text))
  AND (s.updated_at, s.id) < (@after_at::timestamptz, @after_id::uuid)
ORDER BY s.updated_at DESC, s.id DESC
LIMIT @row_limit::integer;

-- name: GetThreadSummary :one
SELECT * FROM thread_summaries WHERE org_id = $1 AND member_id = $2 AND id = $3;

-- name: ListThreadNames :many
SELECT id, name FROM thread_summaries WHERE org_id = @org_id AND member_id = @member_id AND id = ANY ((SELECT @thread_ids::uuid[])::uuid[]);

-- name: ListThreadProjects :many
SELECT p.id, p.thread_id FROM projects p
WHERE p.org_id = @org_id AND p.thread_id = ANY (@thread_ids::uuid[])
  AND EXISTS (SELECT FROM project_scopes v WHERE v.org_id = p.org_id AND v.project_id = p.id AND v.scope_ids @> ARRAY[@scope_id::uuid]);

-- name: ListThreadMembers :many
SELECT m.id, m.name, m.active, t.read_sequence, t.is_muted
FROM thread_members t
JOIN members m ON m.org_id = t.org_id AND m.id = t.member_id
WHERE t.org_id = $1 AND t.thread_id = $2
ORDER BY m.name, m.id;

-- name: ListJoinedThreadIDs :many
SELECT thread_id FROM thread_members WHERE org_id = @org_id AND member_id = @member_id AND thread_id = ANY (@thread_ids::uuid[]);

-- name: AddThreadMembers :exec
-- Earlier messages are not unread for a new member.
INSERT INTO thread_members (org_id, thread_id, member_id, read_sequence)
SELECT t.org_id, t.id, unnest(@member_ids::uuid[]), t.last_sequence FROM threads t WHERE t.org_id = @org_id AND t.id = @thread_id
ON CONFLICT DO NOTHING;

-- name: RemoveThreadMembers :exec
DELETE FROM thread_members WHERE org_id = @org_id AND thread_id = @thread_id AND member_id = ANY (@member_ids::uuid[]);

-- name: ListOwnedGroupIDs :many
SELECT t.id FROM thread_members own
JOIN threads t ON t.org_id = own.org_id AND t.id = own.thread_id AND t.owner_id = own.member_id AND t.direct_key IS NULL
WHERE own.org_id = $1 AND own.member_id = $2
ORDER BY t.id;

-- name: SetThreadOwner :exec
UPDATE threads SET owner_id = $3 WHERE org_id = $1 AND id = $2;

-- name: MuteThread :one
UPDATE thread_members SET is_muted = $4 WHERE org_id = $1 AND thread_id = $2 AND member_id = $3 RETURNING thread_id;

-- name: MarkThreadRead :execrows
UPDATE thread_members own SET read_sequence = least(@sequence::bigint, t.last_sequence)
FROM threads t
WHERE own.org_id = @org_id AND own.thread_id = @thread_id AND own.member_id = @member_id
  AND t.org_id = own.org_id AND t.id = own.thread_id AND own.read_sequence < least(@sequence::bigint, t.last_sequence);
