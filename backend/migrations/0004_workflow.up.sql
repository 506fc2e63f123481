CREATE TABLE approval_flows (
    org_id     uuid NOT NULL,
    id         uuid NOT NULL,
    name       text NOT NULL,
    steps      jsonb NOT NULL,
    archived   boolean NOT NULL DEFAULT false,
    created_by uuid NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES members
);

CREATE TABLE form_templates (
    org_id     uuid NOT NULL,
    id         uuid NOT NULL,
    name       text NOT NULL,
    kind       text NOT NULL,
    fields     jsonb NOT NULL,
    flow_id    uuid NOT NULL,
    archived   boolean NOT NULL DEFAULT false,
    created_by uuid NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, flow_id) REFERENCES approval_flows,
    FOREIGN KEY (org_id, created_by) REFERENCES members
);

-- A request copies the fields and steps that it was submitted with.
CREATE TABLE requests (
    org_id        uuid NOT NULL,
    id            uuid NOT NULL,
    member_id     uuid NOT NULL,
    template_id   uuid NOT NULL,
    template_name text NOT NULL,
    kind          text NOT NULL,
    title         text NOT NULL,
    fields        jsonb NOT NULL,
    steps         jsonb NOT NULL,
    data          jsonb NOT NULL,
    state         text NOT NULL CHECK (state IN ('draft', 'pending', 'approved', 'rejected', 'returned', 'withdrawn', 'cancelled')),
    step          integer NOT NULL,
    revision      integer NOT NULL,
    total_minor   bigint NOT NULL,
    day_count     double precision,
    start_date    date,
    end_date      date,
    waiting_since timestamptz,
    submitted_at  timestamptz,
    updated_at    timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members,
    FOREIGN KEY (org_id, template_id) REFERENCES form_templates
);
CREATE INDEX requests_member_idx ON requests (org_id, member_id, updated_at, id);

-- Past and current approvers. Both may see the request.
CREATE TABLE request_approvers (
    org_id     uuid NOT NULL,
    request_id uuid NOT NULL,
    member_id  uuid NOT NULL,
    is_current boolean NOT NULL,
    PRIMARY KEY (org_id, request_id, member_id),
    FOREIGN KEY (org_id, request_id) REFERENCES requests,
    FOREIGN KEY (org_id, member_id) REFERENCES members
);

CREATE TABLE request_events (
    org_id     uuid NOT NULL,
    request_id uuid NOT NULL,
    id         uuid NOT NULL,
    actor_id   uuid NOT NULL,
    type       text NOT NULL,
    revision   integer NOT NULL,
    step       integer NOT NULL,
    comment    text,
    at         timestamptz NOT NULL,
    PRIMARY KEY (org_id, request_id, id),
    FOREIGN KEY (org_id, request_id) REFERENCES requests,
    FOREIGN KEY (org_id, actor_id) REFERENCES members
);
