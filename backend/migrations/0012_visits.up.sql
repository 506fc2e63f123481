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
    note        text,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members,
    FOREIGN KEY (org_id, session_id) REFERENCES track_sessions,
    FOREIGN KEY (org_id, site_id) REFERENCES sites,
    FOREIGN KEY (org_id, customer_id) REFERENCES customers
);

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

CREATE TABLE mileage_settings (
    org_id     uuid PRIMARY KEY REFERENCES organisations,
    unit       text NOT NULL CHECK (unit IN ('km', 'mi')),
    rate_minor double precision NOT NULL
);
