CREATE TABLE threads (
    org_id        uuid NOT NULL,
    id            uuid NOT NULL,
    title         text,
    direct_key    text, -- the sorted member ids of a direct thread
    owner_id      uuid NOT NULL,
    last_sequence integer NOT NULL DEFAULT 0,
    version       integer NOT NULL DEFAULT 0,
    updated_at    timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, owner_id) REFERENCES members,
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
