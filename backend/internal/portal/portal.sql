-- name: GetSetupProgress :one
SELECT EXISTS (SELECT FROM sites s WHERE s.org_id = @org_id AND NOT s.archived) AS has_site,
       (EXISTS (SELECT FROM invites i WHERE i.org_id = @org_id)
           OR EXISTS (SELECT FROM members m WHERE m.org_id = @org_id AND m.id <> @member_id))::boolean AS has_team,
       EXISTS (SELECT FROM shifts s WHERE s.org_id = @org_id) AS has_shift;

-- name: ListPortalSites :many
SELECT * FROM sites WHERE org_id = @org_id AND NOT archived ORDER BY name, id;

-- name: GetPortalCounts :one
SELECT (SELECT count(*) FROM request_approvers a WHERE a.org_id = @org_id AND a.member_id = @member_id AND a.is_current)::integer AS pending_approval_count,
       (SELECT count(*) FROM notifications n WHERE n.org_id = @org_id AND n.member_id = @member_id AND NOT n.is_read)::integer AS unread_notification_count,
       (SELECT coalesce(sum(t.unread_count), 0) FROM thread_summaries t WHERE t.org_id = @org_id AND t.member_id = @member_id AND NOT t.is_muted)::integer AS unread_chat_count;
