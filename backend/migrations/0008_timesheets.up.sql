CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE timesheet_locks (
    org_id        uuid NOT NULL,
    id            uuid NOT NULL,
    from_date     date NOT NULL,
    to_date       date NOT NULL,
    created_by    uuid NOT NULL,
    locked_at     timestamptz NOT NULL,
    unlocked_by   uuid,
    unlocked_at   timestamptz,
    unlock_reason text,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES members,
    FOREIGN KEY (org_id, unlocked_by) REFERENCES members,
    CONSTRAINT timesheet_locks_overlap_key
        EXCLUDE USING gist (org_id WITH =, daterange(from_date, to_date, '[]') WITH &&) WHERE (unlocked_at IS NULL)
);

-- A member's days as they stood when the period was locked.
CREATE TABLE timesheet_snapshots (
    org_id    uuid NOT NULL,
    lock_id   uuid NOT NULL,
    member_id uuid NOT NULL,
    days      jsonb NOT NULL,
    PRIMARY KEY (org_id, lock_id, member_id),
    FOREIGN KEY (org_id, lock_id) REFERENCES timesheet_locks,
    FOREIGN KEY (org_id, member_id) REFERENCES members
);
