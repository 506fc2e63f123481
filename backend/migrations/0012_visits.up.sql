-- A visit with neither a site nor a customer is an unnamed stop.
CREATE TABLE visits (
    org_id      uuid NOT NULL,
    id          uuid NOT NULL,
    member_id   uuid NOT NULL,
    session_id  uuid NOT NULL,
    site_id     uuid,
    customer_id uuid,
    lat         double precision, -- erased with the session's points
    lng         double precision,
    arrived_at  timestamptz NOT NULL,
    departed_at timestamptz NOT NULL,
    is_ongoing  boolean NOT NULL, -- it includes the latest point of a running session
    note        text,
    is_prompted boolean NOT NULL DEFAULT false, -- the member has been asked for a note
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members,
    FOREIGN KEY (org_id, session_id) REFERENCES track_sessions,
    FOREIGN KEY (org_id, site_id) REFERENCES sites,
    FOREIGN KEY (org_id, customer_id) REFERENCES customers
);
CREATE INDEX visits_session_idx ON visits (org_id, session_id);
CREATE INDEX visits_customer_idx ON visits (org_id, customer_id, arrived_at, id) WHERE customer_id IS NOT NULL;
CREATE INDEX visits_ongoing_idx ON visits (org_id, member_id) WHERE is_ongoing;
CREATE INDEX visits_unnoted_idx ON visits (org_id, member_id, departed_at) WHERE customer_id IS NOT NULL AND note IS NULL;
CREATE INDEX visits_prompt_idx ON visits (departed_at) WHERE customer_id IS NOT NULL AND note IS NULL AND NOT is_prompted;
CREATE INDEX visits_stop_idx ON visits (org_id, lat) WHERE site_id IS NULL AND customer_id IS NULL AND lat IS NOT NULL;
CREATE INDEX visits_retention_idx ON visits (arrived_at) WHERE lat IS NOT NULL;

-- The work date whose route shows each session, by the rule of findWorkDate in the attendance package.
CREATE VIEW track_session_dates AS
SELECT s.org_id, s.id, s.member_id, s.started_at, s.ended_at, s.distance_m,
       coalesce(nearest.date, (s.started_at AT TIME ZONE o.timezone)::date)::date AS work_date
FROM track_sessions s
JOIN organisations o ON o.id = s.org_id
LEFT JOIN LATERAL (
    SELECT shift.date FROM shifts shift
    WHERE shift.org_id = s.org_id AND shift.member_id = s.member_id
      AND shift.date BETWEEN s.started_at::date - 2 AND s.started_at::date + 2
      AND s.started_at BETWEEN shift.starts_at - interval '4 hours' AND shift.ends_at
    ORDER BY abs(date_part('epoch', s.started_at - shift.starts_at)), shift.date
    LIMIT 1
) nearest ON true;

CREATE TABLE route_views (
    org_id     uuid NOT NULL,
    member_id  uuid NOT NULL,
    id         uuid NOT NULL,
    viewer_id  uuid NOT NULL,
    route_date date NOT NULL,
    at         timestamptz NOT NULL,
    PRIMARY KEY (org_id, member_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members,
    FOREIGN KEY (org_id, viewer_id) REFERENCES members
);
CREATE INDEX route_views_list_idx ON route_views (org_id, member_id, at, id);
CREATE INDEX route_views_retention_idx ON route_views (at);

CREATE TABLE mileage_settings (
    org_id     uuid PRIMARY KEY REFERENCES organisations,
    unit       text NOT NULL CHECK (unit IN ('km', 'mi')),
    rate_minor double precision NOT NULL
);
