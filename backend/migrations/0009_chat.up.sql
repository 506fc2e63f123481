CREATE TABLE threads (
    org_id        uuid NOT NULL,
    id            uuid NOT NULL,
    title         text,
    direct_key    text, -- the sorted member ids of a direct thread
    owner_id      uuid NOT NULL,
    last_sequence integer NOT NULL DEFAULT 0,
    version       integer NOT NULL DEFAULT 0,
    created_by    uuid NOT NULL,
    updated_at    timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, owner_id) REFERENCES members,
    FOREIGN KEY (org_id, created_by) REFERENCES members,
    CONSTRAINT threads_direct_key UNIQUE (org_id, direct_key)
);

CREATE TABLE thread_members (
    org_id        uuid NOT NULL,
    thread_id     uuid NOT NULL,
    member_id     uuid NOT NULL,
    read_sequence integer NOT NULL,
    is_muted      boolean NOT NULL DEFAULT false,
    PRIMARY KEY (org_id, thread_id, member_id),
    FOREIGN KEY (org_id, thread_id) REFERENCES threads,
    FOREIGN KEY (org_id, member_id) REFERENCES members
);
CREATE INDEX thread_members_member_idx ON thread_members (org_id, member_id);

-- sequence and version come from the locked thread row, so they follow commit order.
CREATE TABLE messages (
    org_id        uuid NOT NULL,
    id            uuid NOT NULL,
    thread_id     uuid NOT NULL,
    sequence      integer NOT NULL,
    version       integer NOT NULL,
    sender_id     uuid NOT NULL,
    body          text NOT NULL,
    search_body   text GENERATED ALWAYS AS (search_text(body)) STORED, -- folding each body costs more than matching it
    image_file_id uuid,
    reply_to_id   uuid,
    mention_ids   uuid[] NOT NULL,
    card_type     text,
    card_id       uuid,
    is_deleted    boolean NOT NULL DEFAULT false,
    at            timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, thread_id) REFERENCES threads,
    FOREIGN KEY (org_id, sender_id) REFERENCES members,
    FOREIGN KEY (org_id, image_file_id) REFERENCES files,
    FOREIGN KEY (org_id, reply_to_id) REFERENCES messages,
    CONSTRAINT messages_sequence_key UNIQUE (org_id, thread_id, sequence)
);
CREATE INDEX messages_version_idx ON messages (org_id, thread_id, version);
CREATE INDEX messages_deleted_idx ON messages (org_id, thread_id, sequence) WHERE is_deleted;
CREATE INDEX messages_mention_idx ON messages (org_id, thread_id, sequence) WHERE mention_ids <> '{}';
CREATE INDEX messages_reply_idx ON messages (org_id, reply_to_id) WHERE reply_to_id IS NOT NULL;
CREATE INDEX messages_image_idx ON messages (org_id, image_file_id) WHERE image_file_id IS NOT NULL;
CREATE INDEX messages_search_idx ON messages USING gin (thread_id, search_body gin_trgm_ops);

CREATE VIEW message_details AS
SELECT m.org_id, m.id, m.thread_id, m.sequence, m.version, m.sender_id,
       (SELECT s.name FROM members s WHERE s.org_id = m.org_id AND s.id = m.sender_id)::text AS sender_name,
       m.body, m.image_file_id, m.reply_to_id, m.mention_ids, m.card_type, m.card_id, m.is_deleted, m.at
FROM messages m;

-- A thread as one of its members sees it. Sending moves the sender's read_sequence, so no own message is beyond it.
CREATE VIEW thread_summaries AS
SELECT t.org_id, t.id, own.member_id, t.title, t.direct_key, t.owner_id, t.last_sequence, t.version, t.updated_at, own.is_muted,
       coalesce(t.title, nullif(array_to_string(ARRAY(
           SELECT m.name FROM thread_members other
           JOIN members m ON m.org_id = other.org_id AND m.id = other.member_id
           WHERE other.org_id = t.org_id AND other.thread_id = t.id AND other.member_id <> own.member_id
           ORDER BY m.name LIMIT 10
       ), ', '), ''), 'Only you')::text AS name,
       ARRAY(SELECT a.member_id FROM thread_members a WHERE a.org_id = t.org_id AND a.thread_id = t.id)::uuid[] AS member_ids,
       (t.last_sequence - own.read_sequence - (
           SELECT count(*) FROM messages d
           WHERE d.org_id = t.org_id AND d.thread_id = t.id AND d.sequence > own.read_sequence AND d.is_deleted
       ))::integer AS unread_count,
       EXISTS (
           SELECT FROM messages u
           WHERE u.org_id = t.org_id AND u.thread_id = t.id AND u.sequence > own.read_sequence
             AND u.mention_ids <> '{}' AND own.member_id = ANY (u.mention_ids)
       ) AS has_unread_mention
FROM thread_members own
JOIN threads t ON t.org_id = own.org_id AND t.id = own.thread_id;
