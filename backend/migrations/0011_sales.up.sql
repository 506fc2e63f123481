CREATE TABLE customers (
    org_id     uuid NOT NULL,
    id         uuid NOT NULL,
    name       text NOT NULL,
    address    text NOT NULL,
    owner_id   uuid NOT NULL,
    contacts   jsonb NOT NULL,
    lat        double precision,
    lng        double precision,
    radius_m   integer,
    archived   boolean NOT NULL DEFAULT false,
    created_by uuid NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, owner_id) REFERENCES members,
    FOREIGN KEY (org_id, created_by) REFERENCES members
);

-- The members that a customer is shared with. The owner has a row too.
CREATE TABLE customer_members (
    org_id      uuid NOT NULL,
    customer_id uuid NOT NULL,
    member_id   uuid NOT NULL,
    PRIMARY KEY (org_id, customer_id, member_id),
    FOREIGN KEY (org_id, customer_id) REFERENCES customers,
    FOREIGN KEY (org_id, member_id) REFERENCES members
);

CREATE TABLE opportunities (
    org_id              uuid NOT NULL,
    id                  uuid NOT NULL,
    customer_id         uuid NOT NULL,
    title               text NOT NULL,
    stage               text NOT NULL CHECK (stage IN ('lead', 'qualified', 'proposal', 'won', 'lost')),
    amount_minor        bigint NOT NULL,
    owner_id            uuid NOT NULL,
    expected_close_date date,
    follow_up_date      date,
    lost_reason         text,
    closed_at           timestamptz,
    project_id          uuid,
    created_by          uuid NOT NULL,
    updated_at          timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, customer_id) REFERENCES customers,
    FOREIGN KEY (org_id, owner_id) REFERENCES members,
    FOREIGN KEY (org_id, project_id) REFERENCES projects,
    FOREIGN KEY (org_id, created_by) REFERENCES members
);

-- Visits are listed with these activities, but stored in visits.
CREATE TABLE activities (
    org_id         uuid NOT NULL,
    id             uuid NOT NULL,
    customer_id    uuid NOT NULL,
    opportunity_id uuid,
    member_id      uuid NOT NULL,
    type           text NOT NULL CHECK (type IN ('call', 'note', 'stage_change')),
    body           text NOT NULL,
    stage          text,
    at             timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, customer_id) REFERENCES customers,
    FOREIGN KEY (org_id, opportunity_id) REFERENCES opportunities,
    FOREIGN KEY (org_id, member_id) REFERENCES members
);
