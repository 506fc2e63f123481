-- Both queries apply the rule of loadVisibleRecord. viewer_kinds are the kinds that the caller's permissions open.

-- name: ListVisibleRequests :many
SELECT s.* FROM request_summaries s
JOIN members m ON m.org_id = s.org_id AND m.id = s.member_id
WHERE s.org_id = @org_id AND s.id = ANY (@request_ids::uuid[])
  AND (s.member_id = @member_id OR (s.state <> 'draft' AND (
      m.scope_ids @> ARRAY[@scope_id::uuid] OR s.kind = ANY (@viewer_kinds::text[])
      OR EXISTS (SELECT FROM request_approvers a WHERE a.org_id = s.org_id AND a.request_id = s.id AND a.member_id = @member_id))));

-- name: SearchRequests :many
SELECT /* custom_plan */ s.* FROM request_summaries s
JOIN members m ON m.org_id = s.org_id AND m.id = s.member_id
WHERE s.org_id = @org_id AND search_text(s.title || ' ' || s.template_name) LIKE search_pattern(@search::text)
  AND (s.member_id = @member_id OR (s.state <> 'draft' AND (
      m.scope_ids @> ARRAY[@scope_id::uuid] OR s.kind = ANY (@viewer_kinds::text[])
      OR EXISTS (SELECT FROM request_approvers a WHERE a.org_id = s.org_id AND a.request_id = s.id AND a.member_id = @member_id))))
ORDER BY s.updated_at DESC, s.id
LIMIT @row_limit::integer;
