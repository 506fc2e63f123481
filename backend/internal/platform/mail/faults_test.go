package mail

import (
	"context"
	"net"
	"net/textproto"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// startScriptedServer returns a sender whose one connection is handled by serve, and then closed.
func startScriptedServer(t *testing.T, serve func(*textproto.Conn)) Sender {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	go func() {
		if conn, err := listener.Accept(); err == nil {
			defer conn.Close()
			serve(textproto.NewConn(conn))
		}
	}()
	send, err := NewSMTPSender("smtp+insecure://"+listener.Addr().String(), "daymark@acme.test")
	require.NoError(t, err)
	return send
}

// receiveMessage answers commands up to the end of the message's content, which it leaves unanswered.
func receiveMessage(conn *textproto.Conn) {
	_ = conn.PrintfLine("220 ready")
	for {
		line, err := conn.ReadLine()
		if err != nil || strings.HasPrefix(line, "DATA") {
			break
		}
		_ = conn.PrintfLine("250 ok")
	}
	_ = conn.PrintfLine("354 continue")
	_, _ = conn.ReadDotBytes()
}

func TestSendToAHangingServerEndsWithItsContext(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	send := startScriptedServer(t, func(conn *textproto.Conn) {
		receiveMessage(conn)
		cancel()
		<-t.Context().Done()
	})

	require.ErrorIs(t, send(ctx, Message{To: "ben@acme.test"}), context.Canceled)
}

func TestDisconnectAfterAcceptanceIsNotAFailure(t *testing.T) {
	send := startScriptedServer(t, func(conn *textproto.Conn) {
		receiveMessage(conn)
		_ = conn.PrintfLine("250 queued")
	})

	require.NoError(t, send(t.Context(), Message{To: "ben@acme.test"}))
}

func TestDisconnectBeforeAcceptanceIsAFailure(t *testing.T) {
	send := startScriptedServer(t, receiveMessage)

	require.Error(t, send(t.Context(), Message{To: "ben@acme.test"}))
}
