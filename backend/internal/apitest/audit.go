package apitest

import (
	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/page"
)

// ListAuditSummaries returns the summaries of the audit entries of category, newest first.
func (c *Client) ListAuditSummaries(category api.AuditCategory) []string {
	c.Env.T.Helper()
	entries := Decode[api.AuditEntryPage](c.Get("/audit-entries?limit=200&category=" + string(category))).Items
	return page.Map(entries, func(entry api.AuditEntry) string { return entry.Summary })
}
