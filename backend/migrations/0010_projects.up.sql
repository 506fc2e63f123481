CREATE TABLE projects (
    org_id      uuid NOT NULL,
    id          uuid NOT NULL,
    name        text NOT NULL,
    description text NOT NULL,
    state       text NOT NULL CHECK (state IN ('active', 'archived')),
    owner_id    uuid NOT NULL,
    thread_id   uuid,
    created_by  uuid NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, owner_id) REFERENCES members,
    FOREIGN KEY (org_id, thread_id) REFERENCES threads,
    FOREIGN KEY (org_id, created_by) REFERENCES members
);

-- The owner has a row too.
CREATE TABLE project_members (
    org_id     uuid NOT NULL,
    project_id uuid NOT NULL,
    member_id  uuid NOT NULL,
    PRIMARY KEY (org_id, project_id, member_id),
    FOREIGN KEY (org_id, project_id) REFERENCES projects,
    FOREIGN KEY (org_id, member_id) REFERENCES members
);

CREATE TABLE tasks (
    org_id      uuid NOT NULL,
    id          uuid NOT NULL,
    project_id  uuid,
    title       text NOT NULL,
    description text NOT NULL,
    assignee_id uuid,
    due         date,
    state       text NOT NULL CHECK (state IN ('todo', 'doing', 'done')),
    done_at     timestamptz,
    thread_id   uuid,
    request_id  uuid,
    created_by  uuid NOT NULL,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, project_id) REFERENCES projects,
    FOREIGN KEY (org_id, assignee_id) REFERENCES members,
    FOREIGN KEY (org_id, thread_id) REFERENCES threads,
    FOREIGN KEY (org_id, request_id) REFERENCES requests,
    FOREIGN KEY (org_id, created_by) REFERENCES members
);

CREATE TABLE task_comments (
    org_id    uuid NOT NULL,
    id        uuid NOT NULL,
    task_id   uuid NOT NULL,
    author_id uuid NOT NULL,
    body      text NOT NULL,
    at        timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, task_id) REFERENCES tasks ON DELETE CASCADE,
    FOREIGN KEY (org_id, author_id) REFERENCES members
);
