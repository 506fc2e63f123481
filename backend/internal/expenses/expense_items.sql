-- name: DeleteExpenseItems :exec
DELETE FROM expense_items WHERE org_id = $1 AND request_id = $2;

-- name: CreateExpenseItems :exec
-- An empty note and the nil UUID stand for null.
INSERT INTO expense_items (org_id, request_id, member_id, index, category, amount_minor, date, note, receipt_file_id)
SELECT @org_id, @request_id, @member_id, generate_subscripts(@categories::text[], 1) - 1, unnest(@categories::text[]),
       unnest(@amounts_minor::bigint[]), unnest(@dates::date[]), nullif(unnest(@notes::text[]), ''),
       nullif(unnest(@receipt_file_ids::uuid[]), '00000000-0000-0000-0000-000000000000');

-- name: ListExpenseItems :many
SELECT * FROM expense_items WHERE org_id = $1 AND request_id = $2 ORDER BY index;

-- name: ListClaimedItems :many
-- The member's lines on these dates in other open or approved claims.
SELECT i.date, i.category, i.amount_minor
FROM expense_items i
JOIN requests r ON r.org_id = i.org_id AND r.id = i.request_id
WHERE i.org_id = @org_id AND i.member_id = @member_id AND i.date = ANY (@dates::date[]) AND i.request_id <> @request_id
  AND r.state IN ('pending', 'returned', 'approved');
