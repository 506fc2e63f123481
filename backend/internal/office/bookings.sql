-- name: ListResources :many
SELECT * FROM resources
WHERE org_id = @org_id AND NOT archived AND (name, id) > (@after_name::text, @after_id::uuid)
ORDER BY name, id
LIMIT @row_limit::integer;

-- name: CreateResource :one
-- A repeated id returns the stored row to its creator, and no row to anyone else.
INSERT INTO resources (org_id, id, name, type, description, created_by)
VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (org_id, id) DO UPDATE SET created_by = resources.created_by WHERE resources.created_by = excluded.created_by
RETURNING *;

-- name: UpdateResource :one
UPDATE resources SET name = $3, type = $4, description = $5 WHERE org_id = $1 AND id = $2 AND NOT archived RETURNING *;

-- name: ArchiveResource :one
UPDATE resources SET archived = true WHERE org_id = @org_id AND id = @id RETURNING name;

-- name: LockResource :one
SELECT name FROM resources WHERE org_id = @org_id AND id = @id AND NOT archived FOR NO KEY UPDATE;

-- name: LockActiveHolder :one
-- Delays the member's deactivation, so that it finds the booking or loan. Take it before a resource's or an asset's lock.
SELECT id FROM members WHERE org_id = @org_id AND id = @id AND active FOR SHARE;

-- name: ListBookings :many
SELECT sqlc.embed(b), m.name AS member_name
FROM bookings b
JOIN members m ON m.org_id = b.org_id AND m.id = b.member_id
WHERE b.org_id = @org_id AND b.ends_at > @from_instant AND b.starts_at < @to_instant
  AND (b.starts_at, b.id) > (@after_starts_at::timestamptz, @after_id::uuid)
ORDER BY b.starts_at, b.id
LIMIT @row_limit::integer;

-- name: GetBooking :one
SELECT * FROM bookings WHERE org_id = @org_id AND id = @id;

-- name: CreateBooking :one
INSERT INTO bookings (org_id, id, resource_id, member_id, title, starts_at, ends_at) VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING *;

-- name: DeleteBooking :one
DELETE FROM bookings WHERE org_id = @org_id AND id = @id RETURNING id;

-- name: DeleteFutureResourceBookings :many
DELETE FROM bookings WHERE org_id = @org_id AND resource_id = @resource_id AND ends_at > @now AND starts_at > @now RETURNING *;

-- name: DeleteFutureMemberBookings :exec
DELETE FROM bookings WHERE org_id = @org_id AND member_id = @member_id AND ends_at > @now AND starts_at > @now;
