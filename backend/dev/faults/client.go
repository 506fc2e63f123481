package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"

	"daymark/backend/internal/api"
)

const (
	// requestTimeout equals the app's.
	requestTimeout  = 15 * time.Second
	retryDelay      = 100 * time.Millisecond
	maxAttemptCount = 600
)

// httpClient opens a connection for each request, as separate phones do, and uses no proxy.
var httpClient = &http.Client{Timeout: requestTimeout, Transport: &http.Transport{DisableKeepAlives: true}}

type request struct {
	token, method, path, contentType string
	body                             []byte
}

// responseError is a response with an error status.
type responseError struct {
	status int
	body   api.ErrorBody
	// isRetry says that an earlier attempt failed, and may have been committed.
	isRetry bool
}

func (e *responseError) Error() string {
	return fmt.Sprintf("status %d with body %+v", e.status, e.body)
}

// postJSON is sendRequest for a JSON body.
func (e *environment) postJSON(ctx context.Context, token, path string, input any) ([]byte, error) {
	body, err := json.Marshal(input)
	if err != nil {
		return nil, err
	}
	return e.sendRequest(ctx, request{token: token, method: http.MethodPost, path: path, contentType: "application/json", body: body})
}

// sendRequest returns the body of a successful response. After an expected failure it resends the same bytes, ids included.
func (e *environment) sendRequest(ctx context.Context, outgoing request) ([]byte, error) {
	for attemptCount := 1; ; attemptCount++ {
		content, err := sendAttempt(ctx, e.selectReplica().URL, outgoing, attemptCount > 1)
		if err == nil {
			return content, nil
		}
		if e.isExpectedFailure == nil || !e.isExpectedFailure(err) || attemptCount == maxAttemptCount {
			return nil, fmt.Errorf("%s %s, attempt %d: %w", outgoing.method, outgoing.path, attemptCount, err)
		}
		e.retryCount.Add(1)
		if err := sleepFor(ctx, retryDelay); err != nil {
			return nil, err
		}
	}
}

func sendAttempt(ctx context.Context, baseURL string, outgoing request, isRetry bool) ([]byte, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, outgoing.method, baseURL+outgoing.path, bytes.NewReader(outgoing.body))
	if err != nil {
		return nil, err
	}
	httpRequest.Header = http.Header{"Authorization": {"Bearer " + outgoing.token}, "Content-Type": {outgoing.contentType}}
	response, err := httpClient.Do(httpRequest)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	if err != nil || response.StatusCode < http.StatusMultipleChoices {
		return content, err
	}
	refusal := &responseError{status: response.StatusCode, isRetry: isRetry}
	if err := json.Unmarshal(content, &refusal.body); err != nil {
		return nil, fmt.Errorf("status %d with body %q: %w", response.StatusCode, content, err)
	}
	return nil, refusal
}

func sleepFor(ctx context.Context, duration time.Duration) error {
	select {
	case <-time.After(duration):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
