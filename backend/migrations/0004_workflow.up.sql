-- The approvers of role steps, and the admins that a step falls to.
CREATE INDEX members_role_idx ON members (org_id, role) WHERE active;
CREATE INDEX members_permission_idx ON members (org_id) WHERE active AND permissions <> '{}';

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
    org_id       uuid NOT NULL,
    id           uuid NOT NULL,
    name         text NOT NULL,
    kind         text NOT NULL,
    fields       jsonb NOT NULL,
    flow_id      uuid NOT NULL,
    fulfiller_id uuid, -- gets the task of an approved service request
    archived     boolean NOT NULL DEFAULT false,
    created_by   uuid NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, fulfiller_id) REFERENCES members,
    FOREIGN KEY (org_id, flow_id) REFERENCES approval_flows,
    FOREIGN KEY (org_id, created_by) REFERENCES members
);

-- A domain's check is parsed once for each connection, and a column's for each statement.
CREATE DOMAIN request_state AS text CHECK (VALUE IN ('draft', 'pending', 'approved', 'rejected', 'returned', 'withdrawn', 'cancelled'));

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
    labels        jsonb NOT NULL DEFAULT '{}', -- the names of the ids in data, as the submitter saw them
    state         request_state NOT NULL,
    step          integer NOT NULL,
    revision      integer NOT NULL,
    total_minor   bigint NOT NULL,
    day_count     double precision,
    start_date    date,
    end_date      date,
    waiting_since timestamptz, -- null unless pending
    remind_at     timestamptz, -- null once the current approvers have been reminded
    submitted_at  timestamptz,
    updated_at    timestamptz NOT NULL,
    paid_on       date,
    on_behalf_of_id uuid, -- the member whose dates the request affects, if not the submitter
    -- Both leave out skipped steps.
    step_number   integer NOT NULL DEFAULT 1,
    step_count    integer NOT NULL DEFAULT 1,
    -- Lists show these two, which repeat request_approvers and request_events.
    listed_approver_ids uuid[] NOT NULL DEFAULT '{}', -- the first current approvers by name
    decision_comment text, -- of the return or rejection that gave the request its state
    claim_status  text GENERATED ALWAYS AS (
        CASE
            WHEN kind <> 'expense' THEN NULL
            WHEN paid_on IS NOT NULL THEN 'paid'
            WHEN state = 'approved' THEN 'to_pay'
            WHEN state IN ('draft', 'pending', 'returned') THEN state
            ELSE 'closed'
        END) STORED,
    search_title  text GENERATED ALWAYS AS (search_text(title || ' ' || template_name)) STORED,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members,
    FOREIGN KEY (org_id, on_behalf_of_id) REFERENCES members,
    FOREIGN KEY (org_id, template_id) REFERENCES form_templates
);
CREATE INDEX requests_member_idx ON requests (org_id, member_id, updated_at, id);
CREATE INDEX requests_pending_idx ON requests (org_id, waiting_since, id) WHERE state = 'pending';
CREATE INDEX requests_pending_member_idx ON requests (org_id, coalesce(on_behalf_of_id, member_id)) WHERE state = 'pending' AND end_date IS NOT NULL;
CREATE INDEX requests_reminder_idx ON requests (remind_at) WHERE remind_at IS NOT NULL;
CREATE INDEX requests_search_idx ON requests USING gin (kind, search_title gin_trgm_ops);
-- The condition spares each submission an entry. A search reads pending requests by itself.
CREATE INDEX requests_recent_idx ON requests (org_id, kind, updated_at, id) WHERE state <> 'pending';

-- Past and current approvers. Both may see the request.
CREATE TABLE request_approvers (
    org_id     uuid NOT NULL,
    request_id uuid NOT NULL,
    member_id  uuid NOT NULL,
    is_current boolean NOT NULL,
    acted_at   timestamptz, -- the member's latest decision on the request
    PRIMARY KEY (org_id, request_id, member_id),
    FOREIGN KEY (org_id, request_id) REFERENCES requests,
    FOREIGN KEY (org_id, member_id) REFERENCES members
);
CREATE INDEX request_approvers_current_idx ON request_approvers (org_id, member_id) WHERE is_current;
CREATE INDEX request_approvers_past_idx ON request_approvers (org_id, member_id) WHERE NOT is_current;
CREATE INDEX request_approvers_acted_idx ON request_approvers (org_id, member_id, acted_at, request_id) WHERE acted_at IS NOT NULL;

-- The requests of which a member is a current or past approver. Each branch of the UNION has a partial index.
CREATE FUNCTION list_approver_request_ids(caller_org_id uuid, caller_member_id uuid) RETURNS SETOF uuid
LANGUAGE sql STABLE PARALLEL SAFE
AS $$
    SELECT a.request_id FROM request_approvers a WHERE a.org_id = caller_org_id AND a.member_id = caller_member_id AND a.is_current
    UNION ALL
    SELECT a.request_id FROM request_approvers a WHERE a.org_id = caller_org_id AND a.member_id = caller_member_id AND NOT a.is_current
$$;

CREATE TABLE request_events (
    org_id     uuid NOT NULL,
    request_id uuid NOT NULL,
    id         uuid NOT NULL,
    sequence   bigserial NOT NULL, -- orders the events of one instant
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

-- A request as lists show it.
CREATE VIEW request_summaries AS
SELECT r.org_id, r.id, r.member_id, m.name AS member_name, r.template_id, r.template_name, r.kind, r.title, r.state::text AS state, r.step,
       r.step_number, r.step_count, r.decision_comment,
       r.revision, r.total_minor, r.day_count, r.start_date, r.end_date,
       r.waiting_since, r.submitted_at, r.updated_at, r.paid_on, r.claim_status,
       ARRAY(SELECT a.name FROM members a WHERE r.state = 'pending' AND a.org_id = r.org_id AND a.id = ANY (r.listed_approver_ids)
             ORDER BY a.name)::text[] AS approver_names
FROM requests r
JOIN members m ON m.org_id = r.org_id AND m.id = r.member_id;

CREATE FUNCTION contains_text(content text, search text) RETURNS boolean LANGUAGE sql STABLE
AS $$ SELECT search = '' OR strpos(search_text(content), search_term(search)) > 0 $$;
