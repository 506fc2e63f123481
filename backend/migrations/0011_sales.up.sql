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
    has_opportunity boolean NOT NULL DEFAULT false,
    search_name text GENERATED ALWAYS AS (search_text(name)) STORED, -- folding each name costs more than matching it
    PRIMARY KEY (org_id, id),
    UNIQUE (org_id, archived, name, id, has_opportunity),
    FOREIGN KEY (org_id, owner_id) REFERENCES members,
    FOREIGN KEY (org_id, created_by) REFERENCES members
);
CREATE INDEX customers_search_idx ON customers USING gin (search_name gin_trgm_ops) WHERE NOT archived;
CREATE INDEX customers_owner_idx ON customers (org_id, owner_id);
CREATE INDEX customers_position_idx ON customers (org_id, lat, lng) WHERE lat IS NOT NULL AND NOT archived;

-- The members that a customer is shared with. The owner has a row too.
-- archived, name and has_opportunity follow the customer through the foreign key, so that each list of a member is one index range.
CREATE TABLE customer_members (
    org_id          uuid NOT NULL,
    customer_id     uuid NOT NULL,
    member_id       uuid NOT NULL,
    archived        boolean NOT NULL,
    name            text NOT NULL,
    has_opportunity boolean NOT NULL,
    search_name     text GENERATED ALWAYS AS (search_text(name)) STORED,
    PRIMARY KEY (org_id, customer_id, member_id),
    FOREIGN KEY (org_id, archived, name, customer_id, has_opportunity)
        REFERENCES customers (org_id, archived, name, id, has_opportunity) ON UPDATE CASCADE,
    FOREIGN KEY (org_id, member_id) REFERENCES members
);
CREATE INDEX customer_members_list_idx ON customer_members (org_id, member_id, archived, name, customer_id) INCLUDE (search_name);
CREATE INDEX customer_members_search_idx ON customer_members USING gin (search_name gin_trgm_ops) WHERE NOT archived;
CREATE INDEX customer_members_opportunity_idx ON customer_members (org_id, member_id, customer_id) WHERE has_opportunity;

-- A caller may open a customer when one of its rows here contains the caller's scope id.
CREATE VIEW customer_viewers AS
SELECT cm.org_id, cm.customer_id, m.scope_ids
FROM customer_members cm
JOIN members m ON m.org_id = cm.org_id AND m.id = cm.member_id;

-- A customer as lists show it.
CREATE VIEW customer_summaries AS
SELECT c.org_id, c.id, c.name, c.address, c.lat, c.lng, c.radius_m, c.archived, c.owner_id, m.name AS owner_name, m.scope_ids,
       c.search_name
FROM customers c
JOIN members m ON m.org_id = c.org_id AND m.id = c.owner_id;

-- customer_name and archived follow the customer through the foreign key, so that lists, search and sums read this table alone.
CREATE TABLE opportunities (
    org_id              uuid NOT NULL,
    id                  uuid NOT NULL,
    customer_id         uuid NOT NULL,
    customer_name       text NOT NULL,
    archived            boolean NOT NULL DEFAULT false,
    has_opportunity     boolean NOT NULL DEFAULT true CHECK (has_opportunity), -- makes the foreign key require the customer's flag
    title               text NOT NULL,
    stage               text NOT NULL CHECK (stage IN ('lead', 'qualified', 'proposal', 'won', 'lost')),
    amount_minor        bigint NOT NULL,
    owner_id            uuid NOT NULL,
    expected_close_date date,
    follow_up_date      date,
    is_reminded         boolean NOT NULL DEFAULT false, -- the owner has been reminded of follow_up_date
    lost_reason         text,
    closed_at           timestamptz,
    project_id          uuid,
    created_by          uuid NOT NULL,
    updated_at          timestamptz NOT NULL,
    search_title        text GENERATED ALWAYS AS (search_text(title || ' ' || customer_name)) STORED,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, archived, customer_name, customer_id, has_opportunity)
        REFERENCES customers (org_id, archived, name, id, has_opportunity) ON UPDATE CASCADE,
    FOREIGN KEY (org_id, owner_id) REFERENCES members,
    FOREIGN KEY (org_id, project_id) REFERENCES projects,
    FOREIGN KEY (org_id, created_by) REFERENCES members
);
CREATE INDEX opportunities_list_idx ON opportunities (org_id, updated_at, id);
CREATE INDEX opportunities_stage_idx ON opportunities (org_id, stage, updated_at, id) WHERE NOT archived;
CREATE INDEX opportunities_search_idx ON opportunities USING gin (search_title gin_trgm_ops);
CREATE INDEX opportunities_customer_idx ON opportunities (org_id, customer_id);
CREATE INDEX opportunities_owner_idx ON opportunities (org_id, owner_id, closed_at);
CREATE INDEX opportunities_follow_up_idx ON opportunities (org_id, owner_id, follow_up_date) WHERE follow_up_date IS NOT NULL;
CREATE INDEX opportunities_reminder_idx ON opportunities (follow_up_date) WHERE follow_up_date IS NOT NULL AND NOT is_reminded;
CREATE UNIQUE INDEX opportunities_project_key ON opportunities (org_id, project_id) WHERE project_id IS NOT NULL;

-- The sums of each organisation's opportunities, without those of archived customers. Only the triggers below write it.
CREATE TABLE pipeline_totals (
    org_id            uuid NOT NULL REFERENCES organisations,
    stage             text NOT NULL,
    opportunity_count integer NOT NULL,
    total_minor       bigint NOT NULL,
    PRIMARY KEY (org_id, stage)
);

-- It locks only the totals that change, in key order, so that opposite stage changes cannot deadlock.
CREATE FUNCTION update_pipeline_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    changes pipeline_totals[] := ARRAY(SELECT (org_id, stage, 1, amount_minor)::pipeline_totals FROM new_rows WHERE NOT archived);
BEGIN
    IF TG_OP = 'UPDATE' THEN
        changes := changes || ARRAY(SELECT (org_id, stage, -1, -amount_minor)::pipeline_totals FROM old_rows WHERE NOT archived);
    END IF;
    INSERT INTO pipeline_totals AS t
    SELECT org_id, stage, sum(opportunity_count), sum(total_minor) FROM unnest(changes)
    GROUP BY org_id, stage
    HAVING sum(opportunity_count) <> 0 OR sum(total_minor) <> 0
    ORDER BY org_id, stage
    ON CONFLICT (org_id, stage) DO UPDATE
    SET opportunity_count = t.opportunity_count + excluded.opportunity_count, total_minor = t.total_minor + excluded.total_minor;
    RETURN NULL;
END $$;
-- An opportunity is deleted only with its organisation, so no trigger handles DELETE.
CREATE TRIGGER opportunities_insert_trigger AFTER INSERT ON opportunities
REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION update_pipeline_totals();
CREATE TRIGGER opportunities_update_trigger AFTER UPDATE ON opportunities
REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION update_pipeline_totals();

-- The opportunities that a caller may open: those whose owner, or a member of whose customer, is in the caller's scope.
CREATE FUNCTION list_visible_opportunities(caller_org_id uuid, caller_scope_id uuid) RETURNS SETOF opportunities
LANGUAGE sql STABLE PARALLEL SAFE
AS $$
    SELECT * FROM opportunities o
    WHERE o.org_id = caller_org_id AND (
        caller_scope_id = caller_org_id
        OR o.owner_id = ANY (ARRAY(SELECT m.id FROM members m WHERE m.org_id = caller_org_id AND m.scope_ids @> ARRAY[caller_scope_id]))
        OR o.customer_id = ANY (ARRAY(
            SELECT cm.customer_id FROM customer_members cm
            WHERE cm.org_id = caller_org_id AND cm.has_opportunity
              AND cm.member_id = ANY (ARRAY(SELECT m.id FROM members m WHERE m.org_id = caller_org_id AND m.scope_ids @> ARRAY[caller_scope_id])))))
$$;

-- An opportunity as lists show it. scope_ids are its owner's.
CREATE VIEW opportunity_summaries AS
SELECT o.org_id, o.id, o.customer_id, o.customer_name, o.archived, o.title, o.stage, o.amount_minor, o.owner_id,
       m.name AS owner_name, m.scope_ids, o.expected_close_date, o.follow_up_date, o.lost_reason, o.project_id, o.updated_at
FROM opportunities o
JOIN members m ON m.org_id = o.org_id AND m.id = o.owner_id;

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
CREATE INDEX activities_customer_idx ON activities (org_id, customer_id, at, id);
