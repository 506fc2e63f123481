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
CREATE INDEX announcements_order_idx ON announcements (org_id, is_pinned, at, id);

CREATE TABLE acknowledgements (
    org_id          uuid NOT NULL,
    announcement_id uuid NOT NULL,
    member_id       uuid NOT NULL,
    at              timestamptz NOT NULL,
    PRIMARY KEY (org_id, announcement_id, member_id),
    FOREIGN KEY (org_id, announcement_id) REFERENCES announcements ON DELETE CASCADE,
    FOREIGN KEY (org_id, member_id) REFERENCES members
);

-- The active members whom an announcement addresses, without its author.
CREATE VIEW announcement_audiences AS
SELECT a.org_id, a.id AS announcement_id, m.id AS member_id, m.name, (k.member_id IS NOT NULL)::boolean AS is_acknowledged
FROM announcements a
JOIN members m ON m.org_id = a.org_id
LEFT JOIN acknowledgements k ON k.org_id = a.org_id AND k.announcement_id = a.id AND k.member_id = m.id
WHERE m.active AND m.id <> a.created_by
  AND (a.department_id IS NULL OR a.department_id = m.department_id) AND (a.manager_id IS NULL OR a.manager_id = ANY (m.scope_ids));

-- An announcement as each member of the organisation would see it.
CREATE VIEW announcement_details AS
SELECT a.org_id, a.id, viewer.id AS viewer_id, a.title, a.body, a.is_pinned, a.department_id, a.manager_id, a.created_by, a.at,
       (SELECT m.name FROM members m WHERE m.org_id = a.org_id AND m.id = a.created_by)::text AS author_name,
       coalesce((SELECT d.name FROM departments d WHERE d.org_id = a.org_id AND d.id = a.department_id),
                (SELECT m.name || '’s team' FROM members m WHERE m.org_id = a.org_id AND m.id = a.manager_id), '')::text AS audience_name,
       EXISTS (SELECT FROM announcement_audiences u
               WHERE u.org_id = a.org_id AND u.announcement_id = a.id AND u.member_id = viewer.id) AS is_addressed,
       EXISTS (SELECT FROM acknowledgements k WHERE k.org_id = a.org_id AND k.announcement_id = a.id AND k.member_id = viewer.id) AS is_acknowledged
FROM announcements a
JOIN members viewer ON viewer.org_id = a.org_id;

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
CREATE INDEX bookings_end_idx ON bookings (org_id, ends_at);

CREATE TABLE assets (
    org_id      uuid NOT NULL,
    id          uuid NOT NULL,
    name        text NOT NULL,
    tag         text NOT NULL,
    search_name text GENERATED ALWAYS AS (search_text(name || ' ' || tag)) STORED,
    note        text NOT NULL,
    archived    boolean NOT NULL DEFAULT false,
    created_by  uuid NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES members
);
CREATE INDEX assets_name_idx ON assets (org_id, name, id) WHERE NOT archived;
CREATE UNIQUE INDEX assets_tag_key ON assets (org_id, lower(tag)) WHERE tag <> '' AND NOT archived;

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
CREATE INDEX asset_loans_member_idx ON asset_loans (org_id, member_id) WHERE returned_at IS NULL;
CREATE UNIQUE INDEX asset_loans_open_key ON asset_loans (org_id, asset_id) WHERE returned_at IS NULL;

CREATE VIEW asset_details AS
SELECT a.org_id, a.id, a.name, a.tag, a.note, l.member_id AS holder_id, m.name AS holder_name, l.issued_at, a.search_name
FROM assets a
LEFT JOIN asset_loans l ON l.org_id = a.org_id AND l.asset_id = a.id AND l.returned_at IS NULL
LEFT JOIN members m ON m.org_id = l.org_id AND m.id = l.member_id
WHERE NOT a.archived;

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
