CREATE TABLE attendance_rules (
    org_id               uuid PRIMARY KEY REFERENCES organisations,
    late_grace_min       integer NOT NULL,
    early_grace_min      integer NOT NULL,
    require_geofence     boolean NOT NULL,
    exempt_field_members boolean NOT NULL
);

CREATE TABLE shift_templates (
    org_id     uuid NOT NULL,
    id         uuid NOT NULL,
    name       text NOT NULL,
    start_min  integer NOT NULL CHECK (start_min BETWEEN 0 AND 1439), -- minutes after local midnight
    end_min    integer NOT NULL CHECK (end_min BETWEEN 0 AND 1439),
    site_id    uuid,
    archived   boolean NOT NULL DEFAULT false,
    created_by uuid NOT NULL,
    -- One count for each weekday, Monday first.
    required_headcount integer[] NOT NULL DEFAULT '{0,0,0,0,0,0,0}' CHECK (cardinality(required_headcount) = 7),
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, site_id) REFERENCES sites,
    FOREIGN KEY (org_id, created_by) REFERENCES members
);

-- A shift copies its template and the grace, so that editing either leaves started shifts unchanged.
CREATE TABLE shifts (
    org_id          uuid NOT NULL,
    id              uuid NOT NULL,
    member_id       uuid NOT NULL,
    date            date NOT NULL,
    template_id     uuid NOT NULL,
    name            text NOT NULL,
    starts_at       timestamptz NOT NULL,
    ends_at         timestamptz NOT NULL,
    site_id         uuid,
    late_grace_min  integer NOT NULL,
    early_grace_min integer NOT NULL,
    created_by      uuid NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members,
    FOREIGN KEY (org_id, template_id) REFERENCES shift_templates,
    FOREIGN KEY (org_id, site_id) REFERENCES sites,
    FOREIGN KEY (org_id, created_by) REFERENCES members,
    CONSTRAINT shifts_member_date_key UNIQUE (org_id, member_id, date)
);
CREATE INDEX shifts_date_idx ON shifts (org_id, date, member_id) INCLUDE (template_id, site_id); -- Coverage counts read no table row.

CREATE VIEW shift_details AS
SELECT s.org_id, s.id, s.member_id, s.date, s.template_id, s.name, s.starts_at, s.ends_at, s.site_id,
       site.name AS site_name, s.late_grace_min, s.early_grace_min, s.created_by
FROM shifts s
LEFT JOIN sites site ON site.org_id = s.org_id AND site.id = s.site_id;

-- A record stores no work date: it is derived on read, so arrival order and later shift changes cannot outdate it.
CREATE TABLE clock_records (
    org_id          uuid NOT NULL,
    id              uuid NOT NULL,
    member_id       uuid NOT NULL,
    -- Counts the member's records in order of arrival. Of two concurrent writers, one violates the key and retries.
    sequence_number integer NOT NULL,
    type            text NOT NULL CHECK (type IN ('in', 'out')),
    at              timestamptz NOT NULL,
    device_at       timestamptz NOT NULL, -- differs from at when the phone's clock was wrong
    received_at     timestamptz NOT NULL,
    lat             double precision,
    lng             double precision,
    accuracy_m      double precision,
    is_mock         boolean NOT NULL,
    site_id         uuid, -- the site whose geofence contains the fix
    outside_site    boolean NOT NULL, -- a geofence applied and the fix was outside it
    note            text,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members,
    FOREIGN KEY (org_id, site_id) REFERENCES sites,
    CONSTRAINT clock_records_sequence_key UNIQUE (org_id, member_id, sequence_number)
);
-- type descends because a clock-out sorts before a clock-in at the same instant.
CREATE INDEX clock_records_member_idx ON clock_records (org_id, member_id, at, type DESC);

-- id is the id of the clock-in that opened the session.
CREATE TABLE track_sessions (
    org_id          uuid NOT NULL,
    id              uuid NOT NULL,
    member_id       uuid NOT NULL,
    started_at      timestamptz NOT NULL,
    ended_at        timestamptz,
    clock_offset_us bigint NOT NULL, -- added to each point's device time
    paused          boolean NOT NULL DEFAULT false,
    distance_m      double precision NOT NULL DEFAULT 0, -- set once the session has ended
    points_deleted  boolean NOT NULL DEFAULT false, -- by the retention job
    -- A copy of the latest point while the session runs, which saves Team Map an index page for each member.
    last_fix_at     timestamptz,
    last_fix        double precision[], -- lat, lng and accuracy_m
    upload_count    integer NOT NULL DEFAULT 0, -- in no index, so that an upload's update stays heap-only
    processed_upload_count integer NOT NULL DEFAULT 0, -- the uploads that the stored visits of a running session include
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, id) REFERENCES clock_records,
    FOREIGN KEY (org_id, member_id) REFERENCES members
);
CREATE INDEX track_sessions_member_idx ON track_sessions (org_id, member_id, started_at);
CREATE INDEX track_sessions_open_idx ON track_sessions (started_at) WHERE ended_at IS NULL;
CREATE INDEX track_sessions_retention_idx ON track_sessions (ended_at) WHERE ended_at IS NOT NULL AND NOT points_deleted;

-- No foreign keys: each upload has just read the session, and a key check per point costs a quarter of the upload rate.
CREATE TABLE track_points (
    org_id     uuid NOT NULL,
    member_id  uuid NOT NULL,
    at         timestamptz NOT NULL,
    session_id uuid NOT NULL,
    lat        double precision NOT NULL,
    lng        double precision NOT NULL,
    accuracy_m double precision NOT NULL,
    speed      double precision,
    -- Each point of a route is on another table page, but its index entries are adjacent.
    PRIMARY KEY (org_id, member_id, at) INCLUDE (lat, lng, accuracy_m)
) WITH (autovacuum_vacuum_insert_scale_factor = 0); -- An index-only scan needs the new pages marked as all-visible.
