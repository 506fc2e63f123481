// Package jobs runs background work from a queue in PostgreSQL, so a job commits with the change that caused it.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/robfig/cron/v3"

	"daymark/backend/internal/platform/postgres"
)

// Each external service has a queue with its own workers, so one that hangs delays no other job.
const (
	PushQueue = "push"
	MailQueue = "mail"
)

const (
	workerCount     = 8
	pushWorkerCount = 16
	mailWorkerCount = 8
	jobTimeout      = 5 * time.Minute
)

// Queue stores and runs jobs. A failed job is retried with exponential back-off, so every job must be idempotent.
type Queue struct {
	client        *river.Client[pgx.Tx]
	workers       *river.Workers
	scheduledJobs map[string]func(context.Context) error
}

type scheduledArgs struct {
	Name string `json:"name"`
}

func (scheduledArgs) Kind() string { return "scheduled" }

// NewQueue returns a queue that accepts jobs at once and runs them after Start.
func NewQueue(database *postgres.Database, logger *slog.Logger) (*Queue, error) {
	workers := river.NewWorkers()
	client, err := river.NewClient(riverpgxv5.New(database.Pool), &river.Config{
		Logger:  logger,
		Workers: workers,
		Queues: map[string]river.QueueConfig{
			river.QueueDefault: {MaxWorkers: workerCount},
			PushQueue:          {MaxWorkers: pushWorkerCount},
			MailQueue:          {MaxWorkers: mailWorkerCount},
		},
		JobTimeout:           jobTimeout,
		RescueStuckJobsAfter: jobTimeout + time.Minute,
	})
	if err != nil {
		return nil, fmt.Errorf("create job queue: %w", err)
	}
	queue := &Queue{client: client, workers: workers, scheduledJobs: map[string]func(context.Context) error{}}
	Handle(queue, func(ctx context.Context, args scheduledArgs) error { return queue.RunScheduled(ctx, args.Name) })
	return queue, nil
}

// Handle registers the handler of one job kind. Arguments stay in the database for days: pass ids, never text or codes.
func Handle[Args river.JobArgs](queue *Queue, handler func(context.Context, Args) error) {
	river.AddWorker(queue.workers, river.WorkFunc(func(ctx context.Context, job *river.Job[Args]) error {
		return handler(ctx, job.Args)
	}))
}

// Enqueue inserts a job that runs if and when tx commits.
func (q *Queue) Enqueue(ctx context.Context, tx *postgres.Tx, args river.JobArgs) error {
	return q.EnqueueMany(ctx, tx, []river.JobArgs{args})
}

// EnqueueMany is Enqueue for several jobs in one statement.
func (q *Queue) EnqueueMany(ctx context.Context, tx *postgres.Tx, argsList []river.JobArgs) error {
	if len(argsList) == 0 {
		return nil
	}
	params := make([]river.InsertManyParams, len(argsList))
	for index, args := range argsList {
		params[index].Args = args
	}
	driverTx, err := tx.GetDriverTx(ctx)
	if err != nil {
		return err
	}
	_, err = q.client.InsertManyTx(ctx, driverTx, params)
	return err
}

// Schedule runs job on one replica, at start-up and then by cronExpression. It panics on an invalid expression.
func (q *Queue) Schedule(name, cronExpression string, job func(context.Context) error) {
	schedule, err := cron.ParseStandard(cronExpression)
	if err != nil {
		panic(fmt.Sprintf("parse cron expression %q of job %s: %v", cronExpression, name, err))
	}
	q.scheduledJobs[name] = job
	buildJob := func() (river.JobArgs, *river.InsertOpts) {
		return scheduledArgs{Name: name}, &river.InsertOpts{MaxAttempts: 3}
	}
	q.client.PeriodicJobs().Add(river.NewPeriodicJob(schedule, buildJob, &river.PeriodicJobOpts{RunOnStart: true}))
}

// RunScheduled runs the named scheduled job now.
func (q *Queue) RunScheduled(ctx context.Context, name string) error {
	job, ok := q.scheduledJobs[name]
	if !ok {
		return fmt.Errorf("scheduled job %q is not registered", name)
	}
	return job(ctx)
}

// Start begins to run jobs.
func (q *Queue) Start(ctx context.Context) error {
	return q.client.Start(ctx)
}

// Stop cancels the running jobs, which are retried later, and waits for them to return.
func (q *Queue) Stop(ctx context.Context) error {
	return q.client.StopAndCancel(ctx)
}
