package push

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
)

const successBody = `{"success":"ok","counts":1,"logs":[]}`

func startGateway(t *testing.T, handler http.HandlerFunc) Sender {
	gateway := httptest.NewServer(handler)
	t.Cleanup(gateway.Close)
	send, err := NewGorushSender(gateway.URL, "app.daymark")
	require.NoError(t, err)
	return send
}

func captureRequest(t *testing.T, message Message) string {
	bodies := make(chan string, 1)
	send := startGateway(t, func(w http.ResponseWriter, r *http.Request) {
		assert.Equal(t, "/api/push", r.URL.Path)
		body, _ := io.ReadAll(r.Body)
		bodies <- string(body)
		_, _ = io.WriteString(w, successBody)
	})
	require.NoError(t, send(t.Context(), message))
	return <-bodies
}

func sendWithResponse(t *testing.T, status int, body string) error {
	return startGateway(t, func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(status)
		_, _ = io.WriteString(w, body)
	})(t.Context(), Message{})
}

func TestIOSRequestHasTheTopicAndTheLink(t *testing.T) {
	body := captureRequest(t, Message{Token: "t", Platform: api.DevicePlatformIos, Title: "A", Body: "B", Link: &api.Link{Type: api.LinkTypeClock}})

	require.JSONEq(t, `{"notifications":[{"notif_id":"00000000-0000-0000-0000-000000000000","platform":1,"tokens":["t"],
		"topic":"app.daymark","title":"A","message":"B","sound":"default","data":{"body":{"type":"clock"}}}]}`, body)
}

func TestAndroidRequestHasNoTopic(t *testing.T) {
	body := captureRequest(t, Message{Token: "t", Platform: api.DevicePlatformAndroid, Title: "A", Body: "B"})

	require.JSONEq(t, `{"notifications":[{"notif_id":"00000000-0000-0000-0000-000000000000","platform":2,"tokens":["t"],
		"priority":"high","title":"A","message":"B","android":{"notification":{"channel_id":"default"}}}]}`, body)
}

func TestLongTextFitsThePayloadLimit(t *testing.T) {
	require.Less(t, len(captureRequest(t, Message{Title: strings.Repeat("<", 200), Body: strings.Repeat("<", 4000)})), 4096)
}

func TestUnregisteredTokenIsRecognised(t *testing.T) {
	for _, reason := range []string{"Unregistered", "NotRegistered", "Requested entity was not found."} {
		require.ErrorIs(t, sendWithResponse(t, 200, `{"counts":1,"logs":[{"type":"failed-push","error":"`+reason+`"}]}`), ErrUnregistered)
	}
}

func TestOtherFailuresAreRetryable(t *testing.T) {
	for body, status := range map[string]int{
		`{"counts":1,"logs":[{"type":"failed-push","error":"BadDeviceToken"}]}`: 200,
		`{"counts":0,"logs":[]}`: 200,
		`<html>`:                 200,
		successBody:              502,
	} {
		err := sendWithResponse(t, status, body)

		require.Error(t, err, body)
		require.NotErrorIs(t, err, ErrUnregistered, body)
	}
}

func TestCallToAHangingGatewayEndsWithItsContext(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	send := startGateway(t, func(http.ResponseWriter, *http.Request) {
		cancel()
		<-t.Context().Done()
	})

	require.ErrorIs(t, send(ctx, Message{}), context.Canceled)
}

func TestInvalidURLIsRefused(t *testing.T) {
	_, err := NewGorushSender("gorush:8088", "app.daymark")

	require.ErrorContains(t, err, "PUSH_GATEWAY_URL")
}
