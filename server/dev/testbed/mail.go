package testbed

import (
	"cmp"
	"context"
	"strings"

	"dogear/server/dev/inbox"
)

// MailServer is an SMTP server that keeps its address and its mail when it is stopped and started.
// Its methods must not be called concurrently with Start.
type MailServer struct {
	address string
	inboxes []*inbox.Inbox
}

// Start begins to accept mail.
func (m *MailServer) Start(ctx context.Context) error {
	started, err := inbox.Start(ctx, cmp.Or(m.address, "127.0.0.1:0"))
	if err != nil {
		return err
	}
	_, m.address, _ = strings.Cut(started.URL(), "://")
	m.inboxes = append(m.inboxes, started)
	return nil
}

// Stop closes the listener and every connection.
func (m *MailServer) Stop() {
	if len(m.inboxes) > 0 {
		_ = m.inboxes[len(m.inboxes)-1].Close()
	}
}

// ListMessages returns all mail received so far, oldest first.
func (m *MailServer) ListMessages() (messages []inbox.Message) {
	for _, started := range m.inboxes {
		messages = append(messages, started.ListMessages()...)
	}
	return messages
}
