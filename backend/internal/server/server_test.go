package server_test

import (
	"context"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/apitest"
)

func TestShutdownFinishesRequestsInFlight(t *testing.T) {
	env := apitest.NewIsolated(t)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, beginShutdown := context.WithCancel(t.Context())
	defer beginShutdown()
	closed := make(chan struct{})
	apiHandler := env.Server.Handler
	env.Server.Handler = http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		beginShutdown()
		<-closed
		apiHandler.ServeHTTP(w, r)
	})
	serveErrors := make(chan error)
	go func() { serveErrors <- env.Server.Serve(ctx, closeSignallingListener{listener, closed}) }()

	response, err := http.Get("http://" + listener.Addr().String() + "/healthz")

	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, http.StatusOK, response.StatusCode)
	require.NoError(t, <-serveErrors)
}

type closeSignallingListener struct {
	net.Listener
	closed chan struct{}
}

func (l closeSignallingListener) Close() error {
	defer close(l.closed)
	return l.Listener.Close()
}

func TestLargeResponseIsCompressedOnRequest(t *testing.T) {
	admin := apitest.New(t).Register()
	for range 5 {
		admin.AddMember("Ben", nil)
	}
	request := httptest.NewRequest(http.MethodGet, "/members", nil)
	request.Header.Set("Accept-Encoding", "gzip")

	require.Equal(t, "gzip", admin.SendRequest(request).Header.Get("Content-Encoding"))
}
