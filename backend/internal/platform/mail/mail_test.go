package mail

import (
	"bytes"
	"io"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

type recordingSession struct{ messages chan *netmail.Message }

func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }
func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (recordingSession) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (s recordingSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	message, err := netmail.ReadMessage(bytes.NewReader(content))
	s.messages <- message
	return err
}

func startSMTPServer(t *testing.T, scheme string) (Sender, chan *netmail.Message) {
	session := recordingSession{messages: make(chan *netmail.Message, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })

	send, err := NewSMTPSender(scheme+"://"+listener.Addr().String(), "Daymark <daymark@acme.test>")
	require.NoError(t, err)
	return send, session.messages
}

func TestSenderDeliversOverSMTP(t *testing.T) {
	send, messages := startSMTPServer(t, "smtp+insecure")

	require.NoError(t, send(t.Context(), Message{To: "ben@acme.test", Subject: "Join Acme", Body: "Hello"}))

	require.Equal(t, "Join Acme", (<-messages).Header.Get("Subject"))
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	send, messages := startSMTPServer(t, "smtp+insecure")

	require.NoError(t, send(t.Context(), Message{To: "ben@acme.test", Subject: "Acme\r\nBcc: eve@acme.test"}))

	require.Empty(t, (<-messages).Header.Get("Bcc"))
}

func TestDefaultSchemeRefusesServerWithoutTLS(t *testing.T) {
	send, _ := startSMTPServer(t, "smtp")

	require.ErrorContains(t, send(t.Context(), Message{To: "ben@acme.test"}), "STARTTLS")
}
