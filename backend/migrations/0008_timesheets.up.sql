CREATE EXTENSION IF NOT EXISTS btree_gist;

-- A record that a correction added has correction_id and approved_by, and its received_at is the time of approval.
ALTER TABLE clock_records
    ADD COLUMN correction_id      uuid,
    ADD COLUMN approved_by        uuid,
    ADD COLUMN replaced_work_date date, -- set when a correction of that work date has replaced the record
    ADD FOREIGN KEY (org_id, correction_id) REFERENCES requests,
    ADD FOREIGN KEY (org_id, approved_by) REFERENCES members;
CREATE INDEX clock_records_correction_idx ON clock_records (org_id, correction_id) WHERE correction_id IS NOT NULL;

-- One row for each pending or approved overtime request. The key refuses a second request for a work date.
CREATE TABLE overtime_days (
    org_id      uuid NOT NULL,
    member_id   uuid NOT NULL,
    date        date NOT NULL,
    request_id  uuid NOT NULL,
    minutes     integer NOT NULL,
    is_approved boolean NOT NULL,
    PRIMARY KEY (org_id, member_id, date),
    FOREIGN KEY (org_id, member_id) REFERENCES members,
    FOREIGN KEY (org_id, request_id) REFERENCES requests
);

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

-- A member's days as they stood when the period was locked. Empty days, and members with only those, are left out.
CREATE TABLE timesheet_snapshots (
    org_id    uuid NOT NULL,
    lock_id   uuid NOT NULL,
    member_id uuid NOT NULL,
    days      jsonb NOT NULL,
    PRIMARY KEY (org_id, lock_id, member_id),
    FOREIGN KEY (org_id, lock_id) REFERENCES timesheet_locks,
    FOREIGN KEY (org_id, member_id) REFERENCES members
);

CREATE VIEW timesheet_lock_details AS
SELECT l.org_id, l.id, l.from_date, l.to_date, l.created_by, locker.name AS locked_by_name, l.locked_at,
       unlocker.name AS unlocked_by_name, l.unlocked_at, l.unlock_reason
FROM timesheet_locks l
JOIN members locker ON locker.org_id = l.org_id AND locker.id = l.created_by
LEFT JOIN members unlocker ON unlocker.org_id = l.org_id AND unlocker.id = l.unlocked_by;
