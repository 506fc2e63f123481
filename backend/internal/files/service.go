// Package files stores uploads on the server's disk.
package files

import (
	"time"

	"golang.org/x/sync/semaphore"

	"daymark/backend/internal/platform/jobs"
	"daymark/backend/internal/platform/postgres"
)

// Service implements the operations tagged `files`.
type Service struct {
	database *postgres.Database
	now      func() time.Time
	queue    *jobs.Queue
	storage  storage
	// decodingPixels bounds the memory of the photos that are decoded at once.
	decodingPixels    *semaphore.Weighted
	checksByOwnerType map[string]AccessCheck
}

// NewService returns the service and registers its jobs.
func NewService(database *postgres.Database, now func() time.Time, queue *jobs.Queue, uploadDirectory string) *Service {
	service := &Service{
		database: database, now: now, queue: queue, storage: storage{directory: uploadDirectory},
		decodingPixels: semaphore.NewWeighted(maxPhotoPixels), checksByOwnerType: map[string]AccessCheck{},
	}
	jobs.Handle(queue, service.removeContent)
	queue.Schedule("delete_unowned_files", "@daily", service.deleteUnownedFiles)
	return service
}
