-- ListVisibleRequests applies the rule of loadVisibleRecord, and so do the three searches together.
-- viewer_kinds are the kinds that the caller's permissions open.

-- name: ListVisibleRequests :many
SELECT s.* FROM request_summaries s
JOIN members m ON m.org_id = s.org_id AND m.id = s.member_id
WHERE s.org_id = @org_id AND s.id = ANY ((SELECT @request_ids::uuid[])::uuid[])
  AND (s.member_id = @member_id OR (s.state <> 'draft' AND (
      m.scope_ids @> ARRAY[@scope_id::uuid] OR s.kind = ANY ((SELECT @viewer_kinds::text[])::text[])
      OR EXISTS (SELECT FROM request_approvers a WHERE a.org_id = s.org_id AND a.request_id = s.id AND a.member_id = (SELECT @member_id::uuid)))))
ORDER BY s.updated_at DESC, s.id DESC;

-- name: SearchPendingRequestIDs :many
-- A rare term uses requests_search_idx, and a frequent one reads the organisation's pending requests. The subqueries run once, and only after a match.
SELECT /* custom_plan */ r.id FROM requests r
WHERE r.org_id = @org_id AND r.state = 'pending' AND r.search_title LIKE search_pattern(@search::text)
  AND (r.kind = ANY ((SELECT @viewer_kinds::text[])::text[])
       OR r.member_id IN (SELECT m.id FROM members m WHERE m.org_id = @org_id AND m.scope_ids @> ARRAY[(SELECT @member_id::uuid)])
       OR r.id IN (SELECT * FROM list_approver_request_ids(@org_id, (SELECT @member_id::uuid))))
ORDER BY r.updated_at DESC, r.id DESC
LIMIT (SELECT @row_limit::integer);

-- name: SearchTeamRequestIDs :many
-- The requests that are not pending, of the member's team or with the member as an approver.
SELECT /* custom_plan */ r.id FROM requests r
WHERE r.org_id = @org_id AND r.state <> 'pending' AND r.search_title LIKE search_pattern(@search::text)
  AND (r.state <> 'draft' OR r.member_id = @member_id)
  AND (r.member_id = ANY (ARRAY(SELECT m.id FROM members m WHERE m.org_id = @org_id AND m.scope_ids @> ARRAY[@member_id::uuid]))
       OR r.id = ANY (ARRAY(SELECT * FROM list_approver_request_ids(@org_id, @member_id))))
ORDER BY r.updated_at DESC, r.id DESC
LIMIT @row_limit::integer;

-- name: SearchRequestIDsOfKinds :many
-- The requests of viewer_kinds that are not pending. A term that is frequent in a kind fills a page from the kind's latest 200 requests,
-- and otherwise its matches come from requests_search_idx. The planner has no statistics of terms by kind to make that choice.
WITH viewer AS (
    SELECT unnest((SELECT @viewer_kinds::text[])::text[]) AS kind
), recent_matches AS (
    SELECT viewer.kind, page.id FROM viewer
    CROSS JOIN LATERAL (
        SELECT r.id FROM (
            SELECT l.id, l.member_id, l.state, l.search_title, l.updated_at FROM requests l
            WHERE l.org_id = @org_id AND l.kind = viewer.kind AND l.state <> 'pending'
            ORDER BY l.updated_at DESC, l.id DESC
            LIMIT 200
        ) r
        WHERE r.search_title LIKE (SELECT search_pattern(@search::text)) AND (r.state <> 'draft' OR r.member_id = @member_id)
        ORDER BY r.updated_at DESC, r.id DESC
        LIMIT (SELECT @row_limit::integer)
    ) page
)
SELECT id FROM recent_matches
UNION
(SELECT matches.id FROM viewer
 CROSS JOIN LATERAL (
     -- OFFSET keeps kind in the index condition.
     SELECT r.id, r.updated_at FROM requests r
     WHERE r.org_id = @org_id AND r.kind = viewer.kind AND r.state <> 'pending'
       AND r.search_title LIKE (SELECT search_pattern(@search::text)) AND (r.state <> 'draft' OR r.member_id = @member_id)
     OFFSET 0
 ) matches
 WHERE (SELECT count(*) FROM recent_matches m WHERE m.kind = viewer.kind) < @row_limit::integer
 ORDER BY matches.updated_at DESC, matches.id DESC
 LIMIT (SELECT @row_limit::integer));
