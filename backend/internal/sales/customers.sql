-- name: ListAllCustomers :many
SELECT /* custom_plan */ c.* FROM customer_summaries c
WHERE c.org_id = @org_id AND c.archived = false AND (c.name, c.id) > (@after_name::text, @after_id::uuid)
  AND (@search::text = '' OR c.search_name LIKE search_pattern(@search::text))
ORDER BY c.name, c.id
LIMIT @row_limit::integer;

-- name: ListMemberCustomers :many
-- The array keeps the planner on the primary key; a join would scan every customer.
SELECT c.* FROM customer_summaries c
WHERE c.org_id = @org_id AND c.id = ANY (ARRAY(
    SELECT cm.customer_id FROM customer_members cm
    WHERE cm.org_id = @org_id AND cm.member_id = @member_id AND cm.archived = false
      AND (cm.name, cm.customer_id) > (@after_name::text, @after_id::uuid)
    ORDER BY cm.name, cm.customer_id
    LIMIT @row_limit::integer
))
ORDER BY c.name, c.id;

-- name: ListTeamCustomers :many
-- Reads at most one page for each member of the team, however many customers they have.
SELECT c.* FROM customer_summaries c
WHERE c.org_id = @org_id AND c.id = ANY (ARRAY(
    SELECT DISTINCT ON (own.name, own.customer_id) own.customer_id
    FROM members m
    JOIN LATERAL (
        SELECT cm.name, cm.customer_id FROM customer_members cm
        WHERE cm.org_id = @org_id AND cm.member_id = m.id AND cm.archived = false
          AND (cm.name, cm.customer_id) > (@after_name::text, @after_id::uuid)
        ORDER BY cm.name, cm.customer_id
        LIMIT @row_limit::integer
    ) own ON true
    WHERE m.org_id = @org_id AND m.scope_ids @> ARRAY[@scope_id::uuid]
    ORDER BY own.name, own.customer_id
    LIMIT @row_limit::integer
))
ORDER BY c.name, c.id;

-- name: SearchTeamCustomers :many
-- It matches and sorts rows of customer_members, so that only the page's customers are read.
SELECT /* custom_plan */ c.* FROM customer_summaries c
WHERE c.org_id = @org_id AND c.id = ANY (ARRAY(
    SELECT DISTINCT ON (cm.name, cm.customer_id) cm.customer_id
    FROM customer_members cm
    JOIN members m ON m.org_id = cm.org_id AND m.id = cm.member_id
    WHERE cm.org_id = @org_id AND NOT cm.archived AND cm.search_name LIKE search_pattern(@search::text)
      AND m.scope_ids @> ARRAY[@member_id::uuid] AND (NOT @mine_only::boolean OR cm.member_id = @member_id)
      AND (cm.name, cm.customer_id) > (@after_name::text, @after_id::uuid)
    ORDER BY cm.name, cm.customer_id
    LIMIT @row_limit::integer
))
ORDER BY c.name, c.id;

-- name: GetCustomer :one
SELECT sqlc.embed(c), stored.contacts,
       EXISTS (SELECT FROM customer_viewers w WHERE w.org_id = c.org_id AND w.customer_id = c.id AND @scope_id::uuid = ANY (w.scope_ids)) AS is_visible
FROM customer_summaries c
JOIN customers stored ON stored.org_id = c.org_id AND stored.id = c.id
WHERE c.org_id = @org_id AND c.id = @id;

-- name: ListCustomerNames :many
SELECT c.id, c.name FROM customers c
WHERE c.org_id = @org_id AND c.id = ANY (@ids::uuid[]) AND NOT c.archived
  AND EXISTS (SELECT FROM customer_viewers w WHERE w.org_id = c.org_id AND w.customer_id = c.id AND @scope_id::uuid = ANY (w.scope_ids));

-- name: LockCustomer :one
SELECT created_by FROM customers WHERE org_id = $1 AND id = $2 FOR UPDATE;

-- name: CreateCustomer :execrows
INSERT INTO customers (org_id, id, name, address, owner_id, contacts, created_by) VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT DO NOTHING;

-- name: UpdateCustomer :exec
UPDATE customers SET name = @name, address = @address, owner_id = @owner_id, contacts = @contacts WHERE org_id = @org_id AND id = @id;

-- name: SetCustomerPosition :exec
UPDATE customers SET lat = @lat, lng = @lng, radius_m = @radius_m WHERE org_id = @org_id AND id = @id;

-- name: ArchiveCustomer :exec
UPDATE customers SET archived = true WHERE org_id = $1 AND id = $2;

-- name: ListCustomerMembers :many
-- The members that a customer is shared with, without its owner.
SELECT m.id, m.name FROM customer_members cm
JOIN customers c ON c.org_id = cm.org_id AND c.id = cm.customer_id AND c.owner_id <> cm.member_id
JOIN members m ON m.org_id = cm.org_id AND m.id = cm.member_id
WHERE cm.org_id = $1 AND cm.customer_id = $2
ORDER BY m.name, m.id;

-- name: ReplaceCustomerMembers :exec
WITH deleted AS (
    DELETE FROM customer_members cm WHERE cm.org_id = @org_id AND cm.customer_id = @customer_id AND cm.member_id <> ALL (@member_ids::uuid[])
)
INSERT INTO customer_members (org_id, customer_id, member_id, archived, name, has_opportunity)
SELECT c.org_id, c.id, unnest(@member_ids::uuid[]), c.archived, c.name, c.has_opportunity
FROM customers c WHERE c.org_id = @org_id AND c.id = @customer_id
ON CONFLICT DO NOTHING;

-- name: ListCustomerAudience :many
-- Everyone who sees the customer or one of its opportunities.
SELECT m.id FROM members m WHERE m.org_id = @org_id AND m.active AND m.role = 'admin'
UNION
SELECT unnest(w.scope_ids[2:]) FROM customer_viewers w WHERE w.org_id = @org_id AND w.customer_id = @customer_id
UNION
SELECT unnest(o.scope_ids[2:]) FROM opportunity_summaries o WHERE o.org_id = @org_id AND o.customer_id = @customer_id;

-- name: HandOverCustomers :execrows
WITH handed AS (
    UPDATE customers c SET owner_id = @successor_id WHERE c.org_id = @org_id AND c.owner_id = @member_id
    RETURNING c.org_id, c.id, c.archived, c.name, c.has_opportunity
), unshared AS (
    DELETE FROM customer_members cm WHERE cm.org_id = @org_id AND cm.member_id = @member_id
)
INSERT INTO customer_members (org_id, customer_id, member_id, archived, name, has_opportunity)
SELECT handed.org_id, handed.id, @successor_id, handed.archived, handed.name, handed.has_opportunity FROM handed
ON CONFLICT (org_id, customer_id, member_id) DO UPDATE SET name = excluded.name;
