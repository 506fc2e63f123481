-- name: ListAnnouncements :many
SELECT * FROM announcement_details
WHERE org_id = @org_id AND viewer_id = @viewer_id AND (@includes_all::boolean OR created_by = @viewer_id OR is_addressed)
  AND contains_text(title, @search::text)
  AND (is_pinned, at, id) < (@before_is_pinned::boolean, @before_at::timestamptz, @before_id::uuid)
ORDER BY is_pinned DESC, at DESC, id DESC
LIMIT @row_limit::integer;

-- name: GetAnnouncement :one
SELECT * FROM announcement_details WHERE org_id = @org_id AND id = @id AND viewer_id = @viewer_id;

-- name: CountAnnouncementAudience :one
SELECT count(*)::integer AS audience_count, (count(*) FILTER (WHERE is_acknowledged))::integer AS acknowledged_count
FROM announcement_audiences
WHERE org_id = @org_id AND announcement_id = @announcement_id;

-- name: CountOrganisationAudience :one
-- CountAnnouncementAudience for an announcement to everyone. Subtracting those outside the audience saves a join of every member.
WITH outsiders AS (
    SELECT m.id FROM members m WHERE m.org_id = @org_id AND NOT m.active
    UNION
    SELECT @author_id::uuid
)
SELECT ((SELECT count(*) FROM members m WHERE m.org_id = @org_id) - (SELECT count(*) FROM outsiders))::integer AS audience_count,
       (SELECT count(*) FROM acknowledgements k
        WHERE k.org_id = @org_id AND k.announcement_id = @announcement_id AND k.member_id NOT IN (SELECT id FROM outsiders))::integer AS acknowledged_count;

-- name: ListAnnouncementAudienceIDs :many
SELECT member_id FROM announcement_audiences WHERE org_id = @org_id AND announcement_id = @announcement_id;

-- name: ListUnacknowledgedMembers :many
SELECT /* custom_plan */ member_id AS id, name FROM announcement_audiences
WHERE org_id = @org_id AND announcement_id = @announcement_id AND NOT is_acknowledged
  AND (name, member_id) > (@after_name::text, @after_id::uuid)
ORDER BY name, member_id
LIMIT @row_limit::integer;

-- name: IsAudienceDepartment :one
SELECT EXISTS (SELECT FROM departments WHERE org_id = @org_id AND id = @id AND NOT archived);

-- name: CreateAnnouncement :execrows
INSERT INTO announcements (org_id, id, title, body, is_pinned, department_id, manager_id, created_by, at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
ON CONFLICT (org_id, id) DO NOTHING;

-- name: LockAnnouncement :one
SELECT * FROM announcements WHERE org_id = @org_id AND id = @id FOR NO KEY UPDATE;

-- name: UpdateAnnouncement :exec
UPDATE announcements SET title = $3, body = $4, is_pinned = $5, department_id = $6, manager_id = $7 WHERE org_id = $1 AND id = $2;

-- name: DeleteAnnouncement :exec
DELETE FROM announcements WHERE org_id = @org_id AND id = @id;

-- name: AcknowledgeAnnouncement :exec
-- The lock makes a concurrent deletion store nothing, where it would otherwise violate the foreign key.
INSERT INTO acknowledgements (org_id, announcement_id, member_id, at)
SELECT a.org_id, a.id, @member_id::uuid, @at::timestamptz FROM announcements a WHERE a.org_id = @org_id AND a.id = @id FOR KEY SHARE
ON CONFLICT DO NOTHING;
