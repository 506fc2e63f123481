-- name: CreateMessage :execrows
-- The transaction holds the thread's lock. It affects no row when the id exists.
WITH message AS (
    INSERT INTO messages (org_id, id, thread_id, sequence, version, sender_id, body, image_file_id, reply_to_id, mention_ids, card_type, card_id, at)
    VALUES (@org_id, @id, @thread_id, @sequence, @version, @sender_id, @body, @image_file_id, @reply_to_id, @mention_ids, @card_type, @card_id, @at)
    ON CONFLICT (org_id, id) DO NOTHING
    RETURNING org_id, thread_id, sequence, version, sender_id, at
), thread AS (
    UPDATE threads t SET last_sequence = m.sequence, version = m.version, updated_at = m.at
    FROM message m WHERE t.org_id = m.org_id AND t.id = m.thread_id
)
UPDATE thread_members own SET read_sequence = m.sequence
FROM message m WHERE own.org_id = m.org_id AND own.thread_id = m.thread_id AND own.member_id = m.sender_id;

-- name: EraseMessage :exec
UPDATE messages
SET is_deleted = true, body = '', image_file_id = NULL, reply_to_id = NULL, mention_ids = '{}', card_type = NULL, card_id = NULL
WHERE org_id = $1 AND id = $2;

-- name: BumpMessageVersions :exec
-- Gives a message and each reply that quotes it a new version. The transaction holds the thread's lock.
WITH changed AS (
    UPDATE messages m SET version = numbered.row_index + (SELECT o.version FROM threads o WHERE o.org_id = @org_id AND o.id = @thread_id)
    FROM (SELECT q.id, row_number() OVER (ORDER BY q.sequence) AS row_index FROM messages q
          WHERE q.org_id = @org_id AND (q.id = @message_id OR q.reply_to_id = @message_id)) numbered
    WHERE m.org_id = @org_id AND m.id = numbered.id
    RETURNING m.version
)
UPDATE threads t SET version = (SELECT max(c.version) FROM changed c) WHERE t.org_id = @org_id AND t.id = @thread_id;

-- name: GetMessage :one
SELECT * FROM message_details WHERE org_id = $1 AND id = $2;

-- name: ListMessagesByID :many
SELECT * FROM message_details WHERE org_id = @org_id AND id = ANY ((SELECT @message_ids::uuid[])::uuid[]) ORDER BY at DESC, sequence DESC;

-- name: ListMessages :many
SELECT * FROM message_details
WHERE org_id = @org_id AND thread_id = @thread_id AND sequence BETWEEN @first_sequence::bigint AND @last_sequence::bigint
ORDER BY sequence DESC;

-- name: ListMessageChanges :many
SELECT * FROM message_details
WHERE org_id = @org_id AND thread_id = @thread_id AND version > @after_version::bigint
ORDER BY version
LIMIT @row_limit::integer;

-- name: ListLastMessages :many
SELECT m.* FROM message_details m
JOIN (SELECT unnest(@thread_ids::uuid[]) AS thread_id, unnest(@sequences::integer[]) AS sequence) latest
  ON m.thread_id = latest.thread_id AND m.sequence = latest.sequence
WHERE m.org_id = @org_id;

-- name: ListUnreadMentions :many
SELECT m.* FROM thread_members own
JOIN message_details m ON m.org_id = own.org_id AND m.thread_id = own.thread_id AND m.sequence > own.read_sequence
WHERE own.org_id = @org_id AND own.member_id = @member_id AND m.mention_ids <> '{}' AND own.member_id = ANY (m.mention_ids)
ORDER BY m.at DESC, m.sequence DESC
LIMIT @row_limit::integer;

-- name: SearchMessageIDs :many
-- A limit for each thread lets a frequent term stop at the thread's latest matches.
SELECT /* custom_plan */ latest.id FROM thread_members own
CROSS JOIN LATERAL (
    SELECT m.id, m.at, m.sequence FROM messages m
    WHERE m.org_id = own.org_id AND m.thread_id = own.thread_id AND m.search_body LIKE search_pattern(@search::text)
    ORDER BY m.sequence DESC
    LIMIT @row_limit::integer
) latest
WHERE own.org_id = @org_id AND own.member_id = @member_id
ORDER BY latest.at DESC, latest.sequence DESC
LIMIT @row_limit::integer;

-- name: CanSeeMessage :one
SELECT EXISTS (
    SELECT FROM messages m
    JOIN thread_members own ON own.org_id = m.org_id AND own.thread_id = m.thread_id
    WHERE m.org_id = @org_id AND m.id = @id AND own.member_id = @member_id);
