CREATE TABLE notifications (
    org_id    uuid NOT NULL,
    member_id uuid NOT NULL,
    at        timestamptz NOT NULL,
    id        uuid NOT NULL,
    kind      text NOT NULL,
    title     text NOT NULL,
    body      text NOT NULL,
    link      jsonb,
    is_read   boolean NOT NULL DEFAULT false,
    PRIMARY KEY (org_id, member_id, at, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members
);
CREATE INDEX notifications_unread_idx ON notifications (org_id, member_id) WHERE NOT is_read;

CREATE TABLE notification_settings (
    org_id      uuid NOT NULL,
    member_id   uuid NOT NULL,
    muted_kinds text[] NOT NULL,
    PRIMARY KEY (org_id, member_id),
    FOREIGN KEY (org_id, member_id) REFERENCES members
);

-- A push token lives as long as the sign-in that registered it.
CREATE TABLE devices (
    org_id          uuid NOT NULL,
    auth_session_id uuid NOT NULL,
    token           text NOT NULL,
    platform        text NOT NULL CHECK (platform IN ('ios', 'android')),
    PRIMARY KEY (org_id, auth_session_id),
    FOREIGN KEY (org_id, auth_session_id) REFERENCES auth_sessions ON DELETE CASCADE
);
CREATE INDEX devices_token_idx ON devices USING hash (token); -- A token can exceed the size of a B-tree entry.

-- The text of a push until it is delivered, so that its job holds only ids.
-- There is no foreign key to devices: a concurrent sign-out must not fail the transaction that inserts the row.
CREATE TABLE pending_pushes (
    org_id          uuid NOT NULL,
    id              uuid NOT NULL,
    auth_session_id uuid NOT NULL,
    title           text NOT NULL,
    body            text NOT NULL,
    link            jsonb,
    created_at      timestamptz NOT NULL,
    PRIMARY KEY (org_id, id)
);

-- Until a record owns a file, only its uploader may download it.
CREATE TABLE files (
    org_id       uuid NOT NULL,
    id           uuid NOT NULL,
    storage_id   uuid NOT NULL, -- the name on disk, which the server generates
    name         text NOT NULL,
    content_type text NOT NULL,
    size_bytes   integer NOT NULL,
    width        integer,
    height       integer,
    owner_type   text,
    owner_id     uuid,
    created_by   uuid NOT NULL,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES members
);
CREATE INDEX files_owner_idx ON files (org_id, owner_id);

ALTER TABLE members ADD FOREIGN KEY (org_id, photo_file_id) REFERENCES files;
