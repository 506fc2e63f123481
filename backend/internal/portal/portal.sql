-- name: GetSetupProgress :one
SELECT EXISTS (SELECT FROM sites s WHERE s.org_id = @org_id AND NOT s.archived) AS has_site,
       (EXISTS (SELECT FROM invites i WHERE i.org_id = @org_id)
           OR EXISTS (SELECT FROM members m WHERE m.org_id = @org_id AND m.id <> @member_id))::boolean AS has_team,
       EXISTS (SELECT FROM shifts s WHERE s.org_id = @org_id) AS has_shift;

-- name: ListPortalSites :many
SELECT * FROM sites WHERE org_id = @org_id AND NOT archived ORDER BY name, id;
