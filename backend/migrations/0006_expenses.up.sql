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
CREATE INDEX requests_claim_status_idx ON requests (org_id, claim_status, updated_at, id) WHERE claim_status IS NOT NULL;
CREATE INDEX requests_paid_idx ON requests (org_id, paid_on) WHERE paid_on IS NOT NULL;
