CREATE TABLE projects (
    org_id         uuid NOT NULL,
    id             uuid NOT NULL,
    name           text NOT NULL,
    description    text NOT NULL,
    state          text NOT NULL CHECK (state IN ('active', 'archived')),
    owner_id       uuid NOT NULL,
    thread_id      uuid,
    opportunity_id uuid, -- the origin; opportunities.project_id holds the foreign key
    created_by     uuid NOT NULL,
    done_count     integer NOT NULL DEFAULT 0, -- written only by update_done_counts
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, owner_id) REFERENCES members,
    FOREIGN KEY (org_id, thread_id) REFERENCES threads,
    FOREIGN KEY (org_id, created_by) REFERENCES members
);
CREATE INDEX projects_name_idx ON projects (org_id, state, name, id);
CREATE UNIQUE INDEX projects_thread_key ON projects (org_id, thread_id);

-- The owner has a row too.
CREATE TABLE project_members (
    org_id     uuid NOT NULL,
    project_id uuid NOT NULL,
    member_id  uuid NOT NULL,
    PRIMARY KEY (org_id, project_id, member_id),
    FOREIGN KEY (org_id, project_id) REFERENCES projects,
    FOREIGN KEY (org_id, member_id) REFERENCES members
);
CREATE INDEX project_members_member_idx ON project_members (org_id, member_id, project_id);

-- A caller may see a project when one of its rows here contains the caller's scope id.
CREATE VIEW project_scopes AS
SELECT p.org_id, p.project_id, m.scope_ids
FROM project_members p
JOIN members m ON m.org_id = p.org_id AND m.id = p.member_id;

-- The same rule for a list: it starts from the members in the caller's scope.
CREATE FUNCTION list_visible_project_ids(caller_org_id uuid, caller_scope_id uuid) RETURNS SETOF uuid
LANGUAGE sql STABLE PARALLEL SAFE
AS $$
    SELECT DISTINCT p.project_id FROM project_members p
    WHERE p.org_id = caller_org_id
      AND p.member_id = ANY (ARRAY(SELECT m.id FROM members m WHERE m.org_id = caller_org_id AND m.scope_ids @> ARRAY[caller_scope_id]))
$$;

CREATE VIEW project_details AS
SELECT p.org_id, p.id, p.name, p.description, p.state, p.owner_id, m.name AS owner_name, m.scope_ids AS owner_scope_ids,
       p.thread_id, p.opportunity_id, p.created_by
FROM projects p
JOIN members m ON m.org_id = p.org_id AND m.id = p.owner_id;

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
    is_reminded boolean NOT NULL DEFAULT false, -- whether this assignee has been reminded of this due date
    -- Open tasks have negative keys by due date, or 0 without one. Done tasks have positive keys, latest first.
    sort_key    bigint NOT NULL GENERATED ALWAYS AS (coalesce(
        (extract(epoch FROM '9999-12-31 00:00+00'::timestamptz - done_at) * 1000)::bigint, due - '9999-12-31'::date, 0)) STORED,
    search_body text GENERATED ALWAYS AS (search_text(title || ' ' || description)) STORED,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, project_id) REFERENCES projects,
    FOREIGN KEY (org_id, assignee_id) REFERENCES members,
    FOREIGN KEY (org_id, thread_id) REFERENCES threads,
    FOREIGN KEY (org_id, request_id) REFERENCES requests,
    FOREIGN KEY (org_id, created_by) REFERENCES members
);
CREATE INDEX tasks_assignee_idx ON tasks (org_id, assignee_id, sort_key, id);
CREATE INDEX tasks_project_idx ON tasks (org_id, project_id, sort_key, id);
CREATE INDEX tasks_author_idx ON tasks (org_id, created_by);
CREATE INDEX tasks_order_idx ON tasks (org_id, sort_key, id);
CREATE INDEX tasks_count_idx ON tasks (org_id, project_id, state, due) WHERE state <> 'done';
CREATE INDEX tasks_done_idx ON tasks (org_id, assignee_id, done_at);
CREATE INDEX tasks_reminder_idx ON tasks (due) WHERE NOT is_reminded AND state <> 'done';
CREATE UNIQUE INDEX tasks_request_key ON tasks (org_id, request_id) WHERE request_id IS NOT NULL;
CREATE INDEX tasks_search_idx ON tasks USING gin (search_body gin_trgm_ops);

-- Done tasks accumulate for the life of a project, so their count is stored. Open tasks are counted on read.
CREATE FUNCTION update_done_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP IN ('UPDATE', 'DELETE') THEN
        UPDATE projects p SET done_count = p.done_count - done.task_count
        FROM (SELECT org_id, project_id, count(*) AS task_count FROM old_rows WHERE state = 'done' GROUP BY org_id, project_id) done
        WHERE p.org_id = done.org_id AND p.id = done.project_id;
    END IF;
    IF TG_OP IN ('INSERT', 'UPDATE') THEN
        UPDATE projects p SET done_count = p.done_count + done.task_count
        FROM (SELECT org_id, project_id, count(*) AS task_count FROM new_rows WHERE state = 'done' GROUP BY org_id, project_id) done
        WHERE p.org_id = done.org_id AND p.id = done.project_id;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER tasks_insert_trigger AFTER INSERT ON tasks
REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION update_done_counts();
CREATE TRIGGER tasks_update_trigger AFTER UPDATE ON tasks
REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION update_done_counts();
CREATE TRIGGER tasks_delete_trigger AFTER DELETE ON tasks
REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION update_done_counts();

CREATE TABLE task_comments (
    org_id    uuid NOT NULL,
    id        uuid NOT NULL,
    task_id   uuid NOT NULL,
    author_id uuid NOT NULL,
    body      text NOT NULL,
    at        timestamptz NOT NULL,
    sequence  bigserial NOT NULL, -- orders the comments of one instant
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, task_id) REFERENCES tasks ON DELETE CASCADE,
    FOREIGN KEY (org_id, author_id) REFERENCES members
);
CREATE INDEX task_comments_task_idx ON task_comments (org_id, task_id, sequence);

CREATE VIEW task_details AS
SELECT t.org_id, t.id, t.project_id, p.name AS project_name, t.title, t.description, t.assignee_id, a.name AS assignee_name,
       t.due, t.state, t.done_at, t.thread_id, t.request_id, t.created_by, t.sort_key,
       coalesce(p.state = 'archived', false)::boolean AS is_archived,
       coalesce(o.scope_ids, ARRAY[t.org_id])::uuid[] AS owner_scope_ids, -- Without a project, the admins' scope.
       (SELECT count(*) FROM task_comments c WHERE c.org_id = t.org_id AND c.task_id = t.id)::integer AS comment_count
FROM tasks t
LEFT JOIN projects p ON p.org_id = t.org_id AND p.id = t.project_id
LEFT JOIN members o ON o.org_id = p.org_id AND o.id = p.owner_id
LEFT JOIN members a ON a.org_id = t.org_id AND a.id = t.assignee_id;
