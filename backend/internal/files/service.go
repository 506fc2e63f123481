// Package files stores uploads on the server's disk.
package files

// Service implements the operations tagged `files`.
type Service struct{}
