package main

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/google/uuid"

	"daymark/backend/dev/bench/data"
	"daymark/backend/internal/api"
)

const (
	// autofillWeekCount weeks are filled for each team, with six shifts for each member and the manager.
	autofillWeekCount  = 16
	autofillShiftCount = 6 * (data.TeamSize + 1)
	documentLineCount  = 10_000
)

// workload is a series of writes. sendOperation returns nil only once the server has acknowledged the write.
type workload struct {
	name string
	// operationCount is a multiple of faultCount.
	operationCount int
	sendOperation  func(ctx context.Context, index int) error
	// checkStored requires every operation's effect in the database exactly once.
	checkStored func(ctx context.Context) error
}

// buildWorkloads returns the workloads in dependency order: points need a clock-in, and an approval needs a request.
func buildWorkloads(env *environment) []workload {
	duty, count := newDutyRecords(env), len(env.employeeTokens)
	return []workload{
		{"clock-ins", count, duty.sendClockIn, func(ctx context.Context) error { return duty.checkClockIns(ctx, count) }},
		{
			"track batches", count,
			func(ctx context.Context, index int) error { return duty.sendBatch(ctx, index, 0) },
			func(ctx context.Context) error { return duty.checkPoints(ctx, count, 1) },
		},
		{"file uploads", count, env.uploadDocument, env.checkDocuments},
		{"auto-fills", len(env.managerTokens) * autofillWeekCount, env.fillWeek, env.checkFilledWeeks},
		{"leave requests", count, env.submitLeave, env.checkLeaveRequests},
		{"approvals", count, env.approveLeave, env.checkApprovals},
	}
}

func buildDocument(index int) []byte {
	return append([]byte("%PDF-1.4\n"), bytes.Repeat(fmt.Appendf(nil, "%% document %d\n", index), documentLineCount)...)
}

func (e *environment) uploadDocument(ctx context.Context, index int) error {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	if err := form.WriteField("id", deriveID("file", index).String()); err != nil {
		return err
	}
	part, err := form.CreateFormFile("file", "invoice.pdf")
	if err != nil {
		return err
	}
	_, err = part.Write(buildDocument(index))
	if err := errors.Join(err, form.Close()); err != nil {
		return err
	}
	_, err = e.sendRequest(ctx, request{
		token: e.employeeTokens[index], method: http.MethodPost, path: "/files", contentType: form.FormDataContentType(), body: body.Bytes(),
	})
	return err
}

func (e *environment) checkDocuments(ctx context.Context) error {
	err := runConcurrently(ctx, len(e.employeeTokens), func(ctx context.Context, index int) error {
		path := "/files/" + deriveID("file", index).String()
		content, err := e.sendRequest(ctx, request{token: e.employeeTokens[index], method: http.MethodGet, path: path})
		if err == nil && !bytes.Equal(content, buildDocument(index)) {
			return fmt.Errorf("the %d bytes of %s differ from the upload", len(content), path)
		}
		return err
	})
	return errors.Join(err, e.checkRowCount(ctx, len(e.employeeTokens), "files"))
}

func (e *environment) fillWeek(ctx context.Context, index int) error {
	managerIndex, weekIndex := index%len(e.managerTokens), index/len(e.managerTokens)
	// The zero time is a Monday, so this truncates to the start of the week in UTC.
	weekStart := time.Now().UTC().Truncate(7*24*time.Hour).AddDate(0, 0, 7*(2+weekIndex))
	content, err := e.postJSON(ctx, e.managerTokens[managerIndex], "/schedule/autofill", api.AutofillInput{
		ID: new(deriveID("batch", index)), WeekStart: api.Date{Time: weekStart}, TemplateIds: &[]uuid.UUID{deriveID("template", 0)},
	})
	if err != nil {
		return err
	}
	var batch api.ScheduleBatch
	if err := json.Unmarshal(content, &batch); err != nil {
		return err
	}
	if len(batch.Shifts) != autofillShiftCount {
		return fmt.Errorf("batch %s returned %d shifts; expected %d", batch.ID, len(batch.Shifts), autofillShiftCount)
	}
	return nil
}

func (e *environment) checkFilledWeeks(ctx context.Context) error {
	batchCount := len(e.managerTokens) * autofillWeekCount
	return errors.Join(
		e.checkRowCount(ctx, batchCount, "schedule_batches"),
		e.checkRowCount(ctx, batchCount, "(SELECT FROM shifts WHERE batch_id IS NOT NULL GROUP BY batch_id HAVING count(*) = $1) complete", autofillShiftCount))
}

// submitLeave asks for a day after the filled weeks, where every day is a working day.
func (e *environment) submitLeave(ctx context.Context, index int) error {
	date := time.Now().AddDate(0, 0, 7*(autofillWeekCount+4)).Format(time.DateOnly)
	_, err := e.postJSON(ctx, e.employeeTokens[index], "/requests", api.RequestInput{
		ID: new(deriveID("leave", index)), TemplateID: deriveID("leave form", 0), Data: &map[string]any{"start_date": date, "end_date": date},
	})
	return err
}

func (e *environment) checkLeaveRequests(ctx context.Context) error {
	count := len(e.employeeTokens)
	return errors.Join(
		e.checkRowCount(ctx, count, "requests WHERE kind = 'leave'"),
		e.checkRowCount(ctx, count, "leave_entries"),
		e.checkRowCount(ctx, count, "notifications WHERE kind = 'approval'"))
}

func (e *environment) approveLeave(ctx context.Context, index int) error {
	_, err := e.postJSON(ctx, e.managerTokens[index/data.TeamSize], "/requests/"+deriveID("leave", index).String()+"/actions",
		api.RequestActionInput{Action: api.ApprovalActionTypeApprove, Step: new(0), Revision: new(1)})
	// An action has no id. The retry of one whose response was lost is refused, because its step is decided.
	if refusal, ok := errors.AsType[*responseError](err); ok && refusal.isRetry && refusal.body.Code == "not_pending" {
		return nil
	}
	return err
}

func (e *environment) checkApprovals(ctx context.Context) error {
	count := len(e.employeeTokens)
	return errors.Join(
		e.checkRowCount(ctx, count, "requests WHERE kind = 'leave' AND state = 'approved'"),
		e.checkRowCount(ctx, count, "request_events WHERE type = 'approve'"),
		e.checkRowCount(ctx, count, "notifications WHERE kind = 'request_update'"))
}
