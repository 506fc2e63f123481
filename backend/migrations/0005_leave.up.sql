-- Day counts are multiples of 0.5, which double precision holds exactly.
CREATE TABLE leave_types (
    org_id              uuid NOT NULL,
    id                  uuid NOT NULL,
    name                text NOT NULL,
    allowance_days      double precision,
    carry_over_cap_days double precision NOT NULL,
    is_default          boolean NOT NULL,
    archived            boolean NOT NULL DEFAULT false,
    created_by          uuid NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES members
);

CREATE TABLE working_days (
    org_id   uuid PRIMARY KEY REFERENCES organisations,
    weekdays integer[] NOT NULL -- 1 is Monday
);

CREATE TABLE holidays (
    org_id     uuid NOT NULL,
    id         uuid NOT NULL,
    date       date NOT NULL,
    name       text NOT NULL,
    created_by uuid NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES members,
    CONSTRAINT holidays_date_key UNIQUE (org_id, date)
);

-- One row for each half of each date that pending or approved leave covers. The key refuses an overlap.
CREATE TABLE leave_half_days (
    org_id        uuid NOT NULL,
    member_id     uuid NOT NULL,
    date          date NOT NULL,
    period        text NOT NULL CHECK (period IN ('am', 'pm')),
    request_id    uuid NOT NULL,
    leave_type_id uuid NOT NULL,
    is_approved   boolean NOT NULL,
    is_charged    boolean NOT NULL, -- false on a date that the member would not have worked
    PRIMARY KEY (org_id, member_id, date, period),
    FOREIGN KEY (org_id, member_id) REFERENCES members,
    FOREIGN KEY (org_id, request_id) REFERENCES requests,
    FOREIGN KEY (org_id, leave_type_id) REFERENCES leave_types
);

-- The ledger of leave balances. Rows are only ever added.
CREATE TABLE leave_entries (
    org_id        uuid NOT NULL,
    member_id     uuid NOT NULL,
    id            uuid NOT NULL,
    leave_type_id uuid NOT NULL,
    year          integer NOT NULL,
    type          text NOT NULL CHECK (type IN ('reserve', 'release', 'adjustment')),
    days          double precision NOT NULL,
    request_id    uuid,
    note          text,
    created_by    uuid NOT NULL,
    at            timestamptz NOT NULL,
    PRIMARY KEY (org_id, member_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members,
    FOREIGN KEY (org_id, leave_type_id) REFERENCES leave_types,
    FOREIGN KEY (org_id, request_id) REFERENCES requests
);
