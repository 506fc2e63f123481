// Package migrations embeds the golang-migrate SQL files. They only migrate up; a rollback restores a backup.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
