CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- Folds case and accents, and puts a space before each word: symbols and Chinese, Japanese and Korean characters become words of their own.
-- unaccent itself is not immutable, so an index cannot use it.
-- PL/pgSQL keeps its plan, whereas each statement would plan a SQL function again. A restore runs with an empty search_path.
CREATE FUNCTION search_text(value text) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT SET search_path FROM CURRENT
AS $$
DECLARE
    symbol_or_cjk CONSTANT text := '[^[:alnum:] ]|[\u2E80-\u9FFF\uAC00-\uD7FF\uF900-\uFAFF\uFF66-\uFFDC\U00020000-\U0003FFFF]';
    folded_value text := lower(unaccent('unaccent'::regdictionary, value));
BEGIN
    RETURN ' ' || replace(regexp_replace(folded_value, symbol_or_cjk, ' \& ', 'g'), '  ', ' ');
END $$;

-- The text that the search_text of a match contains. One or two letters have a trigram only at the start of a word, so they keep
-- the leading space. That excludes the scripts from U+0E00 on, some of which, such as Thai, do not separate words.
CREATE FUNCTION search_term(term text) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT
AS $$
DECLARE
    folded_term text := search_text(term);
BEGIN
    RETURN CASE WHEN folded_term ~ '^ [\u0021-\u0DFF]{1,2}$' THEN folded_term ELSE substr(folded_term, 2) END;
END $$;

-- The LIKE pattern for search_text values that match term. Wildcards in term match only themselves.
CREATE FUNCTION search_pattern(term text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN '%' || replace(replace(replace(search_term(term), '\', '\\'), '%', '\%'), '_', '\_') || '%';

CREATE TABLE organisations (
    id                uuid PRIMARY KEY,
    name              text NOT NULL,
    timezone          text NOT NULL,
    currency          text NOT NULL,
    currency_exponent integer NOT NULL,
    created_at        timestamptz NOT NULL
);

CREATE TABLE users (
    id            uuid PRIMARY KEY,
    email         text NOT NULL UNIQUE, -- trimmed and lower case
    password_hash text NOT NULL
);

CREATE TABLE departments (
    org_id   uuid NOT NULL REFERENCES organisations,
    id       uuid NOT NULL,
    name     text NOT NULL,
    archived boolean NOT NULL DEFAULT false,
    created_by uuid NOT NULL,
    PRIMARY KEY (org_id, id)
);
CREATE UNIQUE INDEX departments_name_key ON departments (org_id, lower(name)) WHERE NOT archived;

CREATE TABLE members (
    org_id      uuid NOT NULL REFERENCES organisations,
    id          uuid NOT NULL,
    user_id     uuid REFERENCES users, -- null before an imported member joins, and after account deletion
    name        text NOT NULL,
    role        text NOT NULL CHECK (role IN ('employee', 'manager', 'admin')),
    permissions text[] NOT NULL DEFAULT '{}' CHECK (permissions <@ ARRAY['hr', 'finance']),
    manager_id  uuid,
    -- The organisation's id, the ids of the manager chain from the top down, and the member's own id.
    -- A caller may see a member's records when this array contains the caller's scope id.
    scope_ids   uuid[] NOT NULL,
    is_field    boolean NOT NULL,
    active      boolean NOT NULL,
    created_at  timestamptz NOT NULL,

    invited_email      text, -- set from the import until the member joins
    title              text NOT NULL DEFAULT '',
    phone              text NOT NULL DEFAULT '',
    employee_number    text NOT NULL DEFAULT '',
    department_id      uuid,
    hire_date          date,
    photo_file_id      uuid,
    opening_leave_days double precision, -- the last imported value, which makes a repeated import a no-op
    shortcut_keys      text[] NOT NULL DEFAULT '{}',
    search_profile     text NOT NULL, -- set by members_search_trigger
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, manager_id) REFERENCES members,
    FOREIGN KEY (org_id, department_id) REFERENCES departments,
    CONSTRAINT members_user_key UNIQUE (org_id, user_id)
);
CREATE UNIQUE INDEX members_active_user_key ON members (user_id) WHERE active;
CREATE INDEX members_user_idx ON members (user_id);
CREATE UNIQUE INDEX members_invited_email_key ON members (org_id, invited_email) WHERE invited_email IS NOT NULL;
CREATE INDEX members_department_idx ON members (org_id, department_id, active);
CREATE INDEX members_name_idx ON members (org_id, name, id);
CREATE INDEX members_manager_name_idx ON members (org_id, name, id) WHERE role <> 'employee';
CREATE INDEX members_manager_idx ON members (org_id, manager_id, active);
CREATE INDEX members_scope_idx ON members USING gin (scope_ids) WITH (fastupdate = off);
CREATE INDEX members_search_idx ON members USING gin (search_profile gin_trgm_ops) WITH (fastupdate = off);

-- A generated column cannot read other tables. A user's email never changes; renaming a department updates its members.
CREATE FUNCTION set_search_profile() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.search_profile := search_text(concat_ws(' ',
        NEW.name, coalesce((SELECT email FROM users WHERE id = NEW.user_id), NEW.invited_email), NEW.title,
        (SELECT name FROM departments WHERE org_id = NEW.org_id AND id = NEW.department_id), NEW.employee_number));
    RETURN NEW;
END $$;
CREATE TRIGGER members_search_trigger BEFORE INSERT OR UPDATE OF name, user_id, invited_email, title, department_id, employee_number
ON members FOR EACH ROW EXECUTE FUNCTION set_search_profile();

CREATE VIEW member_profiles AS
SELECT m.org_id, m.id, m.user_id, m.name, coalesce(u.email, m.invited_email, '')::text AS email, m.role, m.permissions,
       m.manager_id, manager.name AS manager_name, m.scope_ids, m.is_field, m.active,
       m.title, m.phone, m.employee_number, m.department_id, d.name AS department_name, m.hire_date, m.photo_file_id, m.shortcut_keys,
       m.search_profile,
       (SELECT count(*) FROM members r WHERE r.org_id = m.org_id AND r.manager_id = m.id AND r.active)::integer AS report_count
FROM members m
LEFT JOIN users u ON u.id = m.user_id
LEFT JOIN members manager ON manager.org_id = m.org_id AND manager.id = m.manager_id
LEFT JOIN departments d ON d.org_id = m.org_id AND d.id = m.department_id;

CREATE TABLE sites (
    org_id     uuid NOT NULL REFERENCES organisations,
    id         uuid NOT NULL,
    name       text NOT NULL,
    lat        double precision NOT NULL,
    lng        double precision NOT NULL,
    radius_m   integer NOT NULL CHECK (radius_m BETWEEN 50 AND 1000),
    archived   boolean NOT NULL DEFAULT false,
    created_by uuid NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES members
);

CREATE TABLE auth_sessions (
    org_id     uuid NOT NULL,
    id         uuid NOT NULL,
    member_id  uuid NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES members
);
CREATE INDEX auth_sessions_member_idx ON auth_sessions (org_id, member_id);

-- A code belongs to a membership, so that a former employer's admin cannot reset the user's password.
CREATE TABLE reset_codes (
    org_id     uuid NOT NULL,
    member_id  uuid NOT NULL,
    code_hash  bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, member_id),
    FOREIGN KEY (org_id, member_id) REFERENCES members
);

CREATE TABLE invites (
    org_id     uuid NOT NULL,
    id         uuid NOT NULL,
    code       text NOT NULL UNIQUE,
    role       text NOT NULL CHECK (role IN ('employee', 'manager', 'admin')),
    email      text,
    is_field   boolean NOT NULL,
    manager_id uuid,
    expires_at timestamptz NOT NULL,
    used_by    uuid,
    member_id  uuid, -- the imported member that the code joins as
    created_by uuid NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, manager_id) REFERENCES members,
    FOREIGN KEY (org_id, member_id) REFERENCES members,
    FOREIGN KEY (org_id, used_by) REFERENCES members,
    FOREIGN KEY (org_id, created_by) REFERENCES members
);
CREATE INDEX invites_unused_idx ON invites (org_id, expires_at, id) WHERE used_by IS NULL;
CREATE UNIQUE INDEX invites_member_key ON invites (org_id, member_id) WHERE member_id IS NOT NULL;
