-- An organisation without a row has no limit.
CREATE TABLE subscriptions (
    org_id       uuid PRIMARY KEY REFERENCES organisations,
    plan         text NOT NULL,
    seat_limit   integer CHECK (seat_limit > 0),
    paid_through date
);
