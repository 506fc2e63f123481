-- ListVisibleRequests applies the rule of loadVisibleRecord, and so do the two searches together.
-- viewer_kinds are the kinds that the caller's permissions open.

-- name: ListVisibleRequests :many
SELECT s.* FROM request_summaries s
JOIN members m ON m.org_id = s.org_id AND m.id = s.member_id
WHERE s.org_id = @org_id AND s.id = ANY ((SELECT @request_ids::uuid[])::uuid[])
  AND (s.member_id = @member_id OR (s.state <> 'draft' AND (
      m.scope_ids @> ARRAY[@scope_id::uuid] OR s.kind = ANY (@viewer_kinds::text[])
      OR EXISTS (SELECT FROM request_approvers a WHERE a.org_id = s.org_id AND a.request_id = s.id AND a.member_id = @member_id))))
ORDER BY s.updated_at DESC, s.id DESC;

-- name: SearchTeamRequestIDs :many
-- The requests of the member's team and those that the member is an approver of. Each branch of the UNION has a partial index.
SELECT /* custom_plan */ r.id FROM requests r
WHERE r.org_id = @org_id AND r.search_title LIKE search_pattern(@search::text) AND (r.state <> 'draft' OR r.member_id = @member_id)
  AND (r.member_id = ANY (ARRAY(SELECT m.id FROM members m WHERE m.org_id = @org_id AND m.scope_ids @> ARRAY[@member_id::uuid]))
       OR r.id = ANY (ARRAY(
           SELECT a.request_id FROM request_approvers a WHERE a.org_id = @org_id AND a.member_id = @member_id AND a.is_current
           UNION ALL
           SELECT a.request_id FROM request_approvers a WHERE a.org_id = @org_id AND a.member_id = @member_id AND NOT a.is_current)))
ORDER BY r.updated_at DESC, r.id DESC
LIMIT @row_limit::integer;

-- name: SearchRequestIDsOfKinds :many
-- It returns a page of pending requests and a page of the others, which a frequent term reads from the end of requests_recent_idx.
WITH matches AS NOT MATERIALIZED (
    SELECT r.id, r.state, r.updated_at FROM requests r
    WHERE r.org_id = @org_id AND r.search_title LIKE search_pattern(@search::text) AND (r.state <> 'draft' OR r.member_id = @member_id)
      AND r.kind = ANY (@viewer_kinds::text[])
)
SELECT /* custom_plan */ pages.id FROM (
    (SELECT m.id FROM matches m WHERE m.state = 'pending' ORDER BY m.updated_at DESC, m.id DESC LIMIT @row_limit::integer)
    UNION ALL
    (SELECT m.id FROM matches m WHERE m.state <> 'pending' ORDER BY m.updated_at DESC, m.id DESC LIMIT @row_limit::integer)
) pages;
