package inbox

import (
	"fmt"
	"io"
	"mime"
	"mime/multipart"
	"mime/quotedprintable"
	"net/mail"
	"regexp"
	"strings"
	"time"
)

var linkPattern = regexp.MustCompile(`https?://[^\s<>"]+`)

// Message is one received mail with its bodies decoded.
type Message struct {
	// To is the envelope recipient.
	To         string      `json:"to"`
	Subject    string      `json:"subject"`
	Text       string      `json:"text"`
	HTML       string      `json:"html"`
	Links      []string    `json:"links"`
	ReceivedAt time.Time   `json:"receivedAt"`
	Header     mail.Header `json:"-"`
}

func parseMessage(reader io.Reader) (Message, error) {
	parsed, err := mail.ReadMessage(reader)
	if err != nil {
		return Message{}, fmt.Errorf("read message: %w", err)
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return Message{}, fmt.Errorf("decode subject: %w", err)
	}
	body := parsed.Body
	if parsed.Header.Get("Content-Transfer-Encoding") == "quoted-printable" {
		body = quotedprintable.NewReader(body)
	}
	message := Message{Subject: subject, Header: parsed.Header, ReceivedAt: time.Now()}
	if err := message.readPart(parsed.Header.Get("Content-Type"), body); err != nil {
		return Message{}, fmt.Errorf("read body: %w", err)
	}
	message.Links = linkPattern.FindAllString(message.Text, -1)
	return message, nil
}

func (m *Message) readPart(contentType string, body io.Reader) error {
	mediaType, parameters, err := mime.ParseMediaType(contentType)
	if err != nil {
		return err
	}
	if strings.HasPrefix(mediaType, "multipart/") {
		return m.readParts(multipart.NewReader(body, parameters["boundary"]))
	}
	content, err := io.ReadAll(body)
	switch mediaType {
	case "text/plain":
		m.Text = string(content)
	case "text/html":
		m.HTML = string(content)
	}
	return err
}

func (m *Message) readParts(parts *multipart.Reader) error {
	for {
		part, err := parts.NextPart()
		if err == io.EOF {
			return nil
		}
		if err != nil {
			return err
		}
		if err := m.readPart(part.Header.Get("Content-Type"), part); err != nil {
			return err
		}
	}
}
