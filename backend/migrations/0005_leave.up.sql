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
    created_at          timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES members
);
CREATE UNIQUE INDEX leave_types_name_key ON leave_types (org_id, lower(name)) WHERE NOT archived;
CREATE UNIQUE INDEX leave_types_default_key ON leave_types (org_id) WHERE is_default;

-- The values that a type had before an edit. They apply up to last_year, so an edit leaves past years unchanged.
CREATE TABLE past_leave_policies (
    org_id              uuid NOT NULL,
    leave_type_id       uuid NOT NULL,
    last_year           integer NOT NULL,
    allowance_days      double precision,
    carry_over_cap_days double precision NOT NULL,
    PRIMARY KEY (org_id, leave_type_id, last_year),
    FOREIGN KEY (org_id, leave_type_id) REFERENCES leave_types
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

CREATE TYPE day_period AS ENUM ('am', 'pm');

-- One row for each date of each pending or approved request. A full day starts in 'am' and ends in 'pm'.
-- Leave that overlaps has the same first or the same last period, so the two keys refuse it.
CREATE TABLE leave_days (
    org_id             uuid NOT NULL,
    member_id          uuid NOT NULL,
    date               date NOT NULL,
    first_period       day_period NOT NULL,
    last_period        day_period NOT NULL,
    request_id         uuid NOT NULL,
    leave_type_id      uuid NOT NULL,
    is_approved        boolean NOT NULL,
    is_charged         boolean NOT NULL, -- false on a date that the member would not have worked
    depends_on_holiday boolean NOT NULL DEFAULT false, -- true when the date is charged unless it is a holiday
    day_count          double precision NOT NULL, -- 0.5 or 1, whether charged or not
    PRIMARY KEY (org_id, member_id, date, first_period),
    UNIQUE (org_id, member_id, date, last_period),
    FOREIGN KEY (org_id, member_id) REFERENCES members,
    FOREIGN KEY (org_id, request_id) REFERENCES requests,
    FOREIGN KEY (org_id, leave_type_id) REFERENCES leave_types
);
CREATE INDEX leave_days_date_idx ON leave_days (org_id, date) WHERE depends_on_holiday OR is_approved;

CREATE DOMAIN leave_entry_type AS text CHECK (VALUE IN ('reserve', 'release', 'adjustment'));

-- The ledger of leave balances. Rows are only ever added.
CREATE TABLE leave_entries (
    org_id          uuid NOT NULL,
    member_id       uuid NOT NULL,
    id              uuid NOT NULL,
    leave_type_id   uuid NOT NULL,
    year            integer NOT NULL,
    type            leave_entry_type NOT NULL,
    days            double precision NOT NULL,
    request_id      uuid,
    start_date      date, -- the request's dates at the time, which a resubmission may change
    end_date        date,
    note            text,
    created_by      uuid NOT NULL,
    at              timestamptz NOT NULL,
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY, -- orders entries of the same instant
    PRIMARY KEY (org_id, member_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members,
    FOREIGN KEY (org_id, leave_type_id) REFERENCES leave_types,
    FOREIGN KEY (org_id, request_id) REFERENCES requests
);
CREATE UNIQUE INDEX leave_entries_adjustment_key ON leave_entries (org_id, id) WHERE type = 'adjustment';
CREATE INDEX leave_entries_adjustment_idx ON leave_entries (org_id, member_id) WHERE type = 'adjustment';

-- Everything that one member's balances of one type are derived from.
CREATE VIEW leave_accounts AS
SELECT t.org_id, m.id AS member_id, t.id AS leave_type_id, t.name, t.allowance_days, t.carry_over_cap_days, t.is_default, t.archived,
       greatest(t.created_at, m.created_at)::timestamptz AS opened_at,
       json_build_object(
           'past_policies', ARRAY(SELECT p FROM past_leave_policies p WHERE p.org_id = t.org_id AND p.leave_type_id = t.id ORDER BY p.last_year),
           'totals', ARRAY(SELECT total FROM (
               SELECT date_part('year', h.date)::integer AS year, sum(h.day_count) FILTER (WHERE h.is_approved) AS taken_days,
                      sum(h.day_count) FILTER (WHERE NOT h.is_approved) AS pending_days, 0 AS adjusted_days
               FROM leave_days h
               WHERE h.org_id = m.org_id AND h.member_id = m.id AND h.leave_type_id = t.id AND h.is_charged
               GROUP BY 1
               UNION ALL
               SELECT e.year, 0, 0, e.days FROM leave_entries e
               WHERE e.org_id = m.org_id AND e.member_id = m.id AND e.leave_type_id = t.id AND e.type = 'adjustment') total)
       )::json AS history
FROM leave_types t
JOIN members m ON m.org_id = t.org_id;

CREATE VIEW absences AS
SELECT r.org_id, r.id AS request_id, r.member_id, m.name AS member_name, m.manager_id, m.scope_ids,
       r.start_date::date AS start_date, r.end_date::date AS end_date,
       coalesce((SELECT t.name FROM leave_types t WHERE t.org_id = r.org_id AND t.id::text = r.data ->> 'leave_type_id'),
                r.title)::text AS leave_type_name,
       coalesce(r.data ->> 'half_day_period', '')::text AS half_day_period, (r.state = 'pending')::boolean AS is_pending
FROM requests r
JOIN members m ON m.org_id = r.org_id AND m.id = r.member_id
WHERE r.kind = 'leave' AND r.state IN ('pending', 'approved') AND m.active;
-- The second column is the whole weeks from start to end, which bounds how early leave that reaches a date can have started.
CREATE INDEX requests_absence_idx ON requests (org_id, ((end_date - start_date) / 7), start_date, id, end_date)
WHERE kind = 'leave' AND state IN ('pending', 'approved');
