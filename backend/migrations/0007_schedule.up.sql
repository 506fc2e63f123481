-- The row is also the lock on the organisation's schedule.
CREATE TABLE schedule_settings (
    org_id         uuid PRIMARY KEY REFERENCES organisations,
    min_rest_hours integer NOT NULL
);

-- One run of auto-fill or of copying a week.
CREATE TABLE schedule_batches (
    org_id             uuid NOT NULL,
    id                 uuid NOT NULL,
    week_start         date NOT NULL,
    shift_count        integer NOT NULL,
    unfilled_positions jsonb NOT NULL, -- returned again to a repeated request
    undo_removed_count integer, -- null until the batch is undone
    created_by         uuid NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES members
);

-- Reassigning or swapping a shift clears batch_id, so that undoing the batch keeps the shift.
ALTER TABLE shifts ADD COLUMN batch_id uuid, ADD FOREIGN KEY (org_id, batch_id) REFERENCES schedule_batches;
CREATE INDEX shifts_template_idx ON shifts (org_id, template_id, date);

-- The changes that a member has not been told about yet.
CREATE TABLE schedule_changes (
    org_id          uuid NOT NULL,
    member_id       uuid NOT NULL,
    previous_shifts jsonb NOT NULL, -- maps each changed date to its shift before the first change, or to null
    changed_at      timestamptz NOT NULL, -- the latest change
    PRIMARY KEY (org_id, member_id),
    FOREIGN KEY (org_id, member_id) REFERENCES members
);

-- The reminders that have been sent. The key refuses a second one.
CREATE TABLE shift_reminders (
    org_id     uuid NOT NULL,
    member_id  uuid NOT NULL,
    clock_type text NOT NULL CHECK (clock_type IN ('in', 'out')),
    due_at     timestamptz NOT NULL, -- the start or the end of the shift
    PRIMARY KEY (org_id, member_id, clock_type, due_at),
    FOREIGN KEY (org_id, member_id) REFERENCES members
);

-- The shifts of a swap request as they were at its latest submission, which is what the colleague agreed to.
CREATE TABLE shift_swaps (
    org_id     uuid NOT NULL,
    request_id uuid NOT NULL,
    context    jsonb NOT NULL,
    PRIMARY KEY (org_id, request_id),
    FOREIGN KEY (org_id, request_id) REFERENCES requests ON DELETE CASCADE
);
