-- name: SaveShiftSwap :exec
INSERT INTO shift_swaps (org_id, request_id, context) VALUES (@org_id, @request_id, @context)
ON CONFLICT (org_id, request_id) DO UPDATE SET context = excluded.context;

-- name: GetShiftSwap :one
SELECT context FROM shift_swaps WHERE org_id = @org_id AND request_id = @request_id;
