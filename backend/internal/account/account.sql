-- name: ListOrganisationPlans :many
SELECT o.id, o.name, o.timezone, s.plan, s.seat_limit, s.paid_through,
       (SELECT count(*) FROM members m WHERE m.org_id = o.id AND m.active)::integer AS member_count,
       ARRAY(SELECT p.email FROM member_profiles p WHERE p.org_id = o.id AND p.active AND p.role = 'admin' ORDER BY p.email)::text[] AS admin_emails
FROM organisations o
LEFT JOIN subscriptions s ON s.org_id = o.id
WHERE sqlc.narg(org_id)::uuid IS NULL OR o.id = sqlc.narg(org_id)::uuid
ORDER BY o.name, o.id;

-- name: SetSubscription :exec
INSERT INTO subscriptions (org_id, plan, seat_limit, paid_through) VALUES ($1, $2, $3, $4)
ON CONFLICT (org_id) DO UPDATE SET plan = excluded.plan, seat_limit = excluded.seat_limit, paid_through = excluded.paid_through;

-- name: ClearSubscription :exec
DELETE FROM subscriptions WHERE org_id = $1;

-- name: ListExportedFiles :many
-- Leaves out other members' unattached uploads, and the images of threads that the member is outside of.
SELECT f.* FROM files f
WHERE f.org_id = @org_id AND (f.owner_id IS NOT NULL OR f.created_by = @member_id)
  AND (f.owner_type IS DISTINCT FROM 'message' OR EXISTS (
      SELECT FROM messages m JOIN thread_members t ON t.org_id = m.org_id AND t.thread_id = m.thread_id
      WHERE m.org_id = f.org_id AND m.image_file_id = f.id AND t.member_id = @member_id))
ORDER BY f.id;

-- name: CloseOrganisation :many
-- Ends every way in, and returns the members with the users that they had.
WITH deleted_sessions AS (DELETE FROM auth_sessions s WHERE s.org_id = @org_id),
     deleted_invites AS (DELETE FROM invites i WHERE i.org_id = @org_id),
     closed AS (UPDATE members c SET active = false, user_id = NULL WHERE c.org_id = @org_id)
SELECT m.id, m.user_id FROM members m WHERE m.org_id = @org_id AND m.user_id IS NOT NULL;

-- name: DeleteUsersWithoutMembership :exec
DELETE FROM users u WHERE u.id = ANY (@ids::uuid[]) AND NOT EXISTS (SELECT FROM members m WHERE m.user_id = u.id);

-- name: DeleteOrganisation :exec
DELETE FROM organisations WHERE id = $1;

-- name: ListUserMemberships :many
SELECT * FROM members WHERE user_id = @user_id::uuid;

-- name: EraseMemberProfile :exec
WITH deleted_notifications AS (DELETE FROM notifications n WHERE n.org_id = @org_id AND n.member_id = @member_id),
     deleted_settings AS (DELETE FROM notification_settings s WHERE s.org_id = @org_id AND s.member_id = @member_id),
     deleted_invites AS (DELETE FROM invites i WHERE i.org_id = @org_id AND i.used_by = @member_id)
UPDATE members m
SET user_id = NULL, name = @neutral_name, title = '', phone = '', employee_number = '', department_id = NULL, hire_date = NULL,
    photo_file_id = NULL, shortcut_keys = '{}'
WHERE m.org_id = @org_id AND m.id = @member_id;

-- name: EraseMemberLocations :exec
WITH deleted_points AS (DELETE FROM track_points p WHERE p.org_id = @org_id AND p.member_id = @member_id),
     deleted_views AS (DELETE FROM route_views r WHERE r.org_id = @org_id AND r.member_id = @member_id),
     emptied_sessions AS (UPDATE track_sessions s SET points_deleted = true WHERE s.org_id = @org_id AND s.member_id = @member_id),
     erased_visits AS (UPDATE visits v SET lat = NULL, lng = NULL WHERE v.org_id = @org_id AND v.member_id = @member_id)
UPDATE clock_records c SET lat = NULL, lng = NULL, accuracy_m = NULL WHERE c.org_id = @org_id AND c.member_id = @member_id;

-- name: RenameMemberInRequests :exec
-- The copies of a name that are stored beside the member's id.
WITH renamed_swaps AS (
    UPDATE shift_swaps s SET context = jsonb_set(s.context, '{colleague,name}', to_jsonb(@neutral_name::text))
    WHERE s.org_id = @org_id AND s.context #>> '{colleague,id}' = @member_id::text
)
UPDATE requests r SET labels = jsonb_set(r.labels, ARRAY[@member_id::text], to_jsonb(@neutral_name::text))
WHERE r.org_id = @org_id AND r.labels ->> @member_id::text IS NOT NULL;

-- name: HasNamesake :one
SELECT EXISTS (SELECT FROM members WHERE org_id = @org_id AND id <> @member_id AND name ~ @name_pattern::text);

-- name: RenameMemberInText :exec
-- The sentences that the server wrote. What members typed stays as it is.
WITH renamed_notifications AS (
    UPDATE notifications n
    SET title = regexp_replace(n.title, @name_pattern::text, @neutral_name::text, 'g'),
        body = regexp_replace(n.body, @name_pattern::text, @neutral_name::text, 'g')
    WHERE n.org_id = @org_id AND (n.title ~ @name_pattern::text OR n.body ~ @name_pattern::text)
), renamed_events AS (
    UPDATE request_events e SET comment = regexp_replace(e.comment, @name_pattern::text, @neutral_name::text, 'g')
    WHERE e.org_id = @org_id AND e.type = 'reassign' AND e.comment ~ @name_pattern::text
), renamed_titles AS (
    UPDATE requests r SET title = regexp_replace(r.title, @name_pattern::text, @neutral_name::text, 'g')
    WHERE r.org_id = @org_id AND r.kind IN ('swap', 'correction') AND r.title ~ @name_pattern::text
)
UPDATE tasks t
SET title = regexp_replace(t.title, @name_pattern::text, @neutral_name::text, 'g'),
    description = regexp_replace(t.description, @name_pattern::text, @neutral_name::text, 'g')
WHERE t.org_id = @org_id AND t.request_id IS NOT NULL AND (t.title ~ @name_pattern::text OR t.description ~ @name_pattern::text);
