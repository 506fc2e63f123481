CREATE TABLE announcements (
    org_id        uuid NOT NULL,
    id            uuid NOT NULL,
    title         text NOT NULL,
    body          text NOT NULL,
    is_pinned     boolean NOT NULL,
    department_id uuid,
    manager_id    uuid,
    created_by    uuid NOT NULL,
    at            timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, department_id) REFERENCES departments,
    FOREIGN KEY (org_id, manager_id) REFERENCES members,
    FOREIGN KEY (org_id, created_by) REFERENCES members
);

CREATE TABLE acknowledgements (
    org_id          uuid NOT NULL,
    announcement_id uuid NOT NULL,
    member_id       uuid NOT NULL,
    at              timestamptz NOT NULL,
    PRIMARY KEY (org_id, announcement_id, member_id),
    FOREIGN KEY (org_id, announcement_id) REFERENCES announcements ON DELETE CASCADE,
    FOREIGN KEY (org_id, member_id) REFERENCES members
);

CREATE TABLE resources (
    org_id      uuid NOT NULL,
    id          uuid NOT NULL,
    name        text NOT NULL,
    type        text NOT NULL CHECK (type IN ('room', 'vehicle')),
    description text NOT NULL,
    archived    boolean NOT NULL DEFAULT false,
    created_by  uuid NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES members
);

CREATE TABLE bookings (
    org_id      uuid NOT NULL,
    id          uuid NOT NULL,
    resource_id uuid NOT NULL,
    member_id   uuid NOT NULL,
    title       text NOT NULL,
    starts_at   timestamptz NOT NULL,
    ends_at     timestamptz NOT NULL CHECK (ends_at > starts_at),
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, resource_id) REFERENCES resources,
    FOREIGN KEY (org_id, member_id) REFERENCES members,
    CONSTRAINT bookings_overlap_key EXCLUDE USING gist (org_id WITH =, resource_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
);

CREATE TABLE assets (
    org_id     uuid NOT NULL,
    id         uuid NOT NULL,
    name       text NOT NULL,
    tag        text NOT NULL,
    note       text NOT NULL,
    archived   boolean NOT NULL DEFAULT false,
    created_by uuid NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES members
);

CREATE TABLE asset_loans (
    org_id      uuid NOT NULL,
    asset_id    uuid NOT NULL,
    id          uuid NOT NULL,
    member_id   uuid NOT NULL,
    issued_at   timestamptz NOT NULL,
    returned_at timestamptz,
    return_note text,
    PRIMARY KEY (org_id, asset_id, id),
    FOREIGN KEY (org_id, asset_id) REFERENCES assets,
    FOREIGN KEY (org_id, member_id) REFERENCES members
);
CREATE UNIQUE INDEX asset_loans_open_key ON asset_loans (org_id, asset_id) WHERE returned_at IS NULL;

CREATE TABLE documents (
    org_id     uuid NOT NULL,
    id         uuid NOT NULL,
    title      text NOT NULL,
    file_id    uuid NOT NULL,
    created_by uuid NOT NULL,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, file_id) REFERENCES files,
    FOREIGN KEY (org_id, created_by) REFERENCES members
);
