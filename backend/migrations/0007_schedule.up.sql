CREATE TABLE schedule_settings (
    org_id         uuid PRIMARY KEY REFERENCES organisations,
    min_rest_hours integer NOT NULL
);

-- One run of auto-fill or of copying a week.
CREATE TABLE schedule_batches (
    org_id     uuid NOT NULL,
    id         uuid NOT NULL,
    created_by uuid NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES members
);
