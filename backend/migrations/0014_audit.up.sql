-- Rows are only ever added.
CREATE TABLE audit_entries (
    org_id   uuid NOT NULL,
    at       timestamptz NOT NULL,
    id       uuid NOT NULL,
    category text NOT NULL,
    actor_id uuid NOT NULL,
    summary  text NOT NULL,
    PRIMARY KEY (org_id, at, id),
    FOREIGN KEY (org_id, actor_id) REFERENCES members
);
CREATE INDEX audit_entries_category_idx ON audit_entries (org_id, category, at, id);
