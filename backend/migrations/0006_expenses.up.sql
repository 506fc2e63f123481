CREATE TABLE expense_categories (
    org_id           uuid NOT NULL,
    id               uuid NOT NULL,
    name             text NOT NULL,
    requires_receipt boolean NOT NULL,
    archived         boolean NOT NULL DEFAULT false,
    created_by       uuid NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES members
);
CREATE UNIQUE INDEX expense_categories_name_key ON expense_categories (org_id, lower(name)) WHERE NOT archived;

CREATE TABLE expense_items (
    org_id          uuid NOT NULL,
    request_id      uuid NOT NULL,
    index           integer NOT NULL,
    member_id       uuid NOT NULL,
    category        text NOT NULL,
    amount_minor    bigint NOT NULL,
    date            date NOT NULL,
    note            text,
    receipt_file_id uuid,
    PRIMARY KEY (org_id, request_id, index),
    FOREIGN KEY (org_id, request_id) REFERENCES requests ON DELETE CASCADE,
    FOREIGN KEY (org_id, member_id) REFERENCES members,
    FOREIGN KEY (org_id, receipt_file_id) REFERENCES files
);
CREATE INDEX expense_items_member_idx ON expense_items (org_id, member_id, date);

-- The key lets a claim be paid only once. The date is requests.paid_on.
CREATE TABLE claim_payments (
    org_id     uuid NOT NULL,
    request_id uuid NOT NULL,
    payment_id uuid NOT NULL,
    reference  text NOT NULL,
    created_by uuid NOT NULL,
    PRIMARY KEY (org_id, request_id),
    FOREIGN KEY (org_id, request_id) REFERENCES requests,
    FOREIGN KEY (org_id, created_by) REFERENCES members
);
CREATE INDEX claim_payments_payment_idx ON claim_payments (org_id, payment_id);

CREATE INDEX requests_claim_idx ON requests (org_id, updated_at, id) WHERE claim_status IS NOT NULL;
CREATE INDEX requests_claim_member_idx ON requests (org_id, member_id, updated_at, id) WHERE claim_status IS NOT NULL;
CREATE INDEX requests_claim_status_idx ON requests (org_id, claim_status, updated_at, id) INCLUDE (total_minor) WHERE claim_status IS NOT NULL;
CREATE INDEX requests_paid_idx ON requests (org_id, paid_on) INCLUDE (total_minor) WHERE paid_on IS NOT NULL;

-- The distance and rate behind a line. session_id has no foreign key, because a draft may hold an invalid one.
CREATE TABLE mileage_lines (
    org_id              uuid NOT NULL,
    request_id          uuid NOT NULL,
    index               integer NOT NULL,
    session_id          uuid NOT NULL,
    distance_m          double precision NOT NULL,
    recorded_distance_m double precision NOT NULL,
    unit                text NOT NULL,
    rate_minor          double precision NOT NULL,
    reason              text,
    is_claimed          boolean NOT NULL, -- the claim is pending or approved
    PRIMARY KEY (org_id, request_id, index),
    FOREIGN KEY (org_id, request_id, index) REFERENCES expense_items ON DELETE CASCADE
);
CREATE UNIQUE INDEX mileage_lines_session_key ON mileage_lines (org_id, session_id) WHERE is_claimed;

-- The project and the customer that a claim is a cost of. name is as the claimant saw it.
CREATE TABLE claim_targets (
    org_id     uuid NOT NULL,
    request_id uuid NOT NULL,
    data_key   text NOT NULL CHECK (data_key IN ('project_id', 'customer_id')),
    target_id  uuid NOT NULL,
    name       text NOT NULL,
    PRIMARY KEY (org_id, request_id, data_key),
    FOREIGN KEY (org_id, request_id) REFERENCES requests ON DELETE CASCADE
);

-- The approved claims of each target, copied at their final approval. An approved claim cannot be edited or cancelled.
CREATE TABLE target_costs (
    org_id       uuid NOT NULL,
    request_id   uuid NOT NULL,
    data_key     text NOT NULL,
    target_id    uuid NOT NULL,
    submitted_at timestamptz NOT NULL,
    total_minor  bigint NOT NULL,
    PRIMARY KEY (org_id, request_id, data_key),
    FOREIGN KEY (org_id, request_id, data_key) REFERENCES claim_targets
);
CREATE INDEX target_costs_target_idx ON target_costs (org_id, target_id, data_key, submitted_at, request_id) INCLUDE (total_minor);
