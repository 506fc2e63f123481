// Package mail sends plain-text mail.
package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

// Message is one mail to one recipient.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Sender delivers a message.
type Sender func(ctx context.Context, message Message) error

// NewSMTPSender returns a sender for smtpURL. Its scheme selects the transport security:
// smtp requires STARTTLS, smtps uses implicit TLS, and smtp+insecure uses none, for a local relay.
func NewSMTPSender(smtpURL, from string) (Sender, error) {
	if _, err := netmail.ParseAddress(from); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM %q: %w", from, err)
	}
	client, err := newClient(smtpURL)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_URL: %w", err)
	}
	return func(ctx context.Context, message Message) error {
		outgoing := gomail.NewMsg()
		if err := errors.Join(outgoing.From(from), outgoing.To(message.To)); err != nil {
			return fmt.Errorf("set mail addresses: %w", err)
		}
		outgoing.Subject(message.Subject)
		outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)
		return deliverMessage(ctx, client, outgoing)
	}, nil
}

// deliverMessage returns when ctx ends. go-mail observes ctx only while it dials,
// so the abandoned session runs on until the library's 15-second socket deadline.
func deliverMessage(ctx context.Context, client *gomail.Client, outgoing *gomail.Msg) error {
	results := make(chan error, 1)
	go func() { results <- client.DialAndSendWithContext(ctx, outgoing) }()
	select {
	case err := <-results:
		if outgoing.IsDelivered() {
			return nil // RSET or QUIT may have failed, but a retry would send the message twice.
		}
		return err
	case <-ctx.Done():
		return ctx.Err()
	}
}

func newClient(smtpURL string) (*gomail.Client, error) {
	address, err := url.Parse(smtpURL)
	if err != nil {
		return nil, errors.New("value is not a URL") // The parse error would quote the password.
	}
	var options []gomail.Option
	switch address.Scheme {
	case "smtp":
		options = append(options, gomail.WithPort(gomail.DefaultPortTLS))
	case "smtps":
		options = append(options, gomail.WithSSL(), gomail.WithPort(gomail.DefaultPortSSL))
	case "smtp+insecure":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("scheme %q is not smtp, smtps or smtp+insecure", address.Scheme)
	}
	if port, err := strconv.Atoi(address.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	if password, ok := address.User.Password(); ok {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(address.User.Username()), gomail.WithPassword(password))
	}
	return gomail.NewClient(address.Hostname(), options...)
}
