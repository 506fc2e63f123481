-- name: LockOpeningBalanceMembers :exec
SELECT id FROM members WHERE org_id = @org_id AND id = ANY (@member_ids::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: ListDefaultLeaveAccounts :many
SELECT * FROM leave_accounts WHERE org_id = @org_id AND member_id = ANY (@member_ids::uuid[]) AND is_default;

-- name: InsertOpeningAdjustments :exec
INSERT INTO leave_entries (org_id, member_id, id, leave_type_id, year, type, days, note, created_by, at)
SELECT @org_id, unnest(@member_ids::uuid[]), gen_random_uuid(), @leave_type_id, @year, 'adjustment', unnest(@days::float8[]),
       @note, @created_by, @at;
