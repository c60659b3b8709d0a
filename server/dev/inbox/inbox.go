// Package inbox is a local SMTP server that keeps mail in memory, for development and tests.
package inbox

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"
	"sync"

	"github.com/emersion/go-smtp"
)

// Inbox accepts every message over plain SMTP.
type Inbox struct {
	server   *smtp.Server
	listener net.Listener

	mutex    sync.Mutex
	messages []Message
	failure  error
}

// Start listens on address; port 0 picks a free port.
func Start(ctx context.Context, address string) (*Inbox, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP on %s: %w", address, err)
	}
	inbox := &Inbox{listener: listener}
	inbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{inbox: inbox}, nil
	}))
	inbox.server.Domain = "localhost"
	go func() { _ = inbox.server.Serve(listener) }()
	return inbox, nil
}

// URL is the SMTP_URL that delivers to this inbox.
func (i *Inbox) URL() string {
	return "smtp+insecure://" + i.listener.Addr().String()
}

// ListMessages returns the received messages, oldest first.
func (i *Inbox) ListMessages() []Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return slices.Clone(i.messages)
}

// SetFailure makes the inbox refuse mail with err until it is called with nil. An *smtp.SMTPError
// sets the reply code; any other error is a temporary failure.
func (i *Inbox) SetFailure(err error) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.failure = err
}

// Close stops the server.
func (i *Inbox) Close() error {
	// The server closes only a listener that Serve has already registered.
	if err := errors.Join(i.server.Close(), i.listener.Close()); !errors.Is(err, net.ErrClosed) {
		return err
	}
	return nil
}

type session struct {
	inbox      *Inbox
	recipients []string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Logout() error                        { return nil }
func (s *session) Reset()                               { s.recipients = nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	if s.inbox.failure != nil {
		return s.inbox.failure
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := parseMessage(reader)
	if err != nil {
		return err
	}
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	for _, recipient := range s.recipients {
		message.To = recipient
		s.inbox.messages = append(s.inbox.messages, message)
	}
	return nil
}
