package apitest

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
)

// JSON is a request body. A map can hold values that the generated types cannot.
type JSON = map[string]any

// Client calls the API as one member. The embedded Member is its state at sign-in.
type Client struct {
	api.Member
	Env   *Env
	Token string
}

// NewAnonymousClient returns a client without a token.
func (e *Env) NewAnonymousClient() *Client {
	return &Client{Env: e}
}

// On returns a client with the same token that calls replica.
func (c *Client) On(replica *Env) *Client {
	return &Client{Member: c.Member, Env: replica, Token: c.Token}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send encodes body as JSON, unless it is nil or a []byte.
func (c *Client) Send(method, path string, body any) *Response {
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(c.Env.T, err)
	}
	request := httptest.NewRequest(method, path, bytes.NewReader(content))
	request.Header.Set("Content-Type", "application/json")
	return c.SendRequest(request)
}

// SendRequest adds the token, and fails the test when the response does not match the OpenAPI file.
func (c *Client) SendRequest(request *http.Request) *Response {
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	recorder := httptest.NewRecorder()
	c.Env.Server.Handler.ServeHTTP(recorder, request)
	response := &Response{t: c.Env.T, Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes()}
	response.checkContract(request)
	return response
}

// SendConcurrently runs every sender at once and returns the responses in the senders' order.
func SendConcurrently(senders ...func() *Response) []*Response {
	responses := make([]*Response, len(senders))
	var group sync.WaitGroup
	for index, send := range senders {
		group.Go(func() { responses[index] = send() })
	}
	group.Wait()
	return responses
}
