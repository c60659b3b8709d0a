// Package mail renders account mail and sends it by SMTP.
package mail

import (
	"context"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	texttemplate "text/template"

	gomail "github.com/wneessen/go-mail"
)

// minPermanentReplyCode is the first SMTP reply code that a retry cannot change.
const minPermanentReplyCode = 500

// ErrRejected is wrapped by the error for a message that the SMTP server refused permanently.
var ErrRejected = errors.New("SMTP server rejected the message")

var (
	//go:embed templates
	templateFiles embed.FS
	htmlTemplate  = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/message.gohtml"))
	textTemplate  = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/message.txt"))
)

// Message is one mail with one link.
type Message struct {
	Content
	To          string
	DisplayName string
	Link        string
}

// Sender sends each message on its own connection. It is safe for concurrent use.
type Sender struct {
	client       *gomail.Client
	from         string
	supportEmail string
}

// NewSender returns a Sender for the server of smtpURL. It does not connect.
func NewSender(smtpURL, from, supportEmail string) (*Sender, error) {
	client, err := newClient(smtpURL)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP_URL: %w", err)
	}
	return &Sender{client: client, from: from, supportEmail: supportEmail}, nil
}

// Send delivers message. Its error is logged, so it holds neither the recipient nor the link.
func (s *Sender) Send(ctx context.Context, message Message) error {
	composed, err := s.composeMessage(message)
	if err != nil {
		return err
	}
	err = s.client.DialAndSendWithContext(ctx, composed)
	if composed.IsDelivered() {
		// Only closing the connection can have failed, and a retry would repeat the mail.
		return nil
	}
	sendError, ok := errors.AsType[*gomail.SendError](err)
	switch {
	case !ok:
		return err
	case sendError.ErrorCode() >= minPermanentReplyCode:
		return fmt.Errorf("%w: %s: reply code %d", ErrRejected, sendError.Reason, sendError.ErrorCode())
	default:
		return fmt.Errorf("%s: reply code %d", sendError.Reason, sendError.ErrorCode())
	}
}

func (s *Sender) composeMessage(message Message) (*gomail.Msg, error) {
	composed := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if composed.To(message.To) != nil {
		return nil, fmt.Errorf("%w: recipient address is malformed", ErrRejected)
	}
	composed.Subject(message.Subject)
	composed.SetGenHeader("Auto-Submitted", "auto-generated")
	data := struct {
		Message
		SupportEmail string
	}{message, s.supportEmail}
	err := errors.Join(
		composed.From(s.from),
		composed.ReplyTo(s.supportEmail),
		composed.SetBodyTextTemplate(textTemplate, data),
		composed.AddAlternativeHTMLTemplate(htmlTemplate, data),
	)
	if err != nil {
		return nil, fmt.Errorf("compose message: %w", err)
	}
	return composed, nil
}
