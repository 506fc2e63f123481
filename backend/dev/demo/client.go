package demo

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
)

// object is a JSON request body.
type object = map[string]any

// client calls the API in-process as one member.
type client struct {
	ctx     context.Context
	handler http.Handler
	token   string
}

type responseError struct {
	method, path, body string
	status             int
}

func (e *responseError) Error() string {
	return fmt.Sprintf("%s %s returned %d: %s", e.method, e.path, e.status, e.body)
}

// isRefusal reports whether err is a 4xx response.
func isRefusal(err error) bool {
	response, ok := errors.AsType[*responseError](err)
	return ok && response.status < http.StatusInternalServerError
}

// post sends a POST request and discards the response.
func (c *client) post(path string, body object) error {
	return c.send(http.MethodPost, path, body, nil)
}

// send decodes the response into result, unless result is nil.
func (c *client) send(method, path string, body object, result any) error {
	content, err := json.Marshal(body)
	if err != nil {
		return err
	}
	return c.sendContent(method, path, "application/json", content, result)
}

func (c *client) sendContent(method, path, contentType string, content []byte, result any) error {
	request := httptest.NewRequestWithContext(c.ctx, method, path, bytes.NewReader(content))
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("Authorization", "Bearer "+c.token)
	recorder := httptest.NewRecorder()
	c.handler.ServeHTTP(recorder, request)
	if recorder.Code >= http.StatusBadRequest {
		return &responseError{method: method, path: path, status: recorder.Code, body: recorder.Body.String()}
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(recorder.Body.Bytes(), result)
}
