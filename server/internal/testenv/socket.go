package testenv

import (
	"encoding/json"
	"errors"
	"maps"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
)

// Frame is any ServerEvent.
type Frame struct {
	Type                    string
	ID                      uuid.UUID
	ClientID                string
	Code                    apitypes.ErrorCode
	RetryAfterSeconds       int
	ConversationID          uuid.UUID
	ConversationUnreadCount int
	UnreadCount             int
	LastReadSequence        int
	Listing                 apitypes.Listing
	ListingID               uuid.UUID
	Status                  apitypes.ListingStatus
	UserID                  uuid.UUID
	IsVisible               bool
	// Message is empty in an error frame, whose message is text.
	Message apitypes.Message `json:"-"`
}

// Socket is a connection to /ws that keeps its frames until a test takes them. A frame that does
// not match openapi.yaml fails the test.
type Socket struct {
	t       *testing.T
	conn    *websocket.Conn
	secrets *secretRecorder

	mutex     sync.Mutex
	frames    []Frame
	closeCode int
}

// DialSocket makes the handshake and returns its HTTP status. The connection is nil if it failed.
func (c *Client) DialSocket(header http.Header) (*websocket.Conn, int) {
	c.t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", c.Token}, HandshakeTimeout: waitTimeout}
	conn, response, err := dialer.DialContext(c.t.Context(), "ws"+strings.TrimPrefix(c.BaseURL, "http")+"/ws", header)
	require.NotNil(c.t, response, "handshake: %v", err)
	defer response.Body.Close()
	if conn != nil {
		c.t.Cleanup(func() { _ = conn.Close() })
	}
	return conn, response.StatusCode
}

// OpenSocket connects and waits for `ready`.
func (c *Client) OpenSocket() *Socket {
	c.t.Helper()
	conn, status := c.DialSocket(nil)
	require.Equal(c.t, http.StatusSwitchingProtocols, status)
	socket := &Socket{t: c.t, conn: conn, secrets: c.secrets}
	var reader sync.WaitGroup
	reader.Go(socket.readFrames)
	c.t.Cleanup(func() {
		_ = conn.Close()
		reader.Wait()
	})
	socket.WaitForFrame("ready")
	return socket
}

func (s *Socket) readFrames() {
	for {
		_, encoded, err := s.conn.ReadMessage()
		if err != nil {
			s.recordClose(err)
			return
		}
		frame, err := decodeFrame(encoded)
		assert.NoError(s.t, err, "frame: %.500s", encoded)
		s.mutex.Lock()
		s.frames = append(s.frames, frame)
		s.mutex.Unlock()
	}
}

func (s *Socket) recordClose(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.closeCode = websocket.CloseAbnormalClosure
	if closeError, ok := errors.AsType[*websocket.CloseError](err); ok {
		s.closeCode = closeError.Code
	}
}

func decodeFrame(encoded []byte) (Frame, error) {
	contract, err := LoadContract()
	if err != nil {
		return Frame{}, err
	}
	var frame Frame
	var value any
	err = errors.Join(json.Unmarshal(encoded, &frame), json.Unmarshal(encoded, &value))
	if strings.HasPrefix(frame.Type, "message.") {
		err = errors.Join(err, json.Unmarshal(encoded, &struct{ Message *apitypes.Message }{&frame.Message}))
	}
	return frame, errors.Join(err, contract.Components.Schemas["ServerEvent"].Value.VisitJSON(value))
}

// Write sends one text frame as it is.
func (s *Socket) Write(frame string) {
	s.t.Helper()
	s.secrets.recordJSON([]byte(frame))
	require.NoError(s.t, s.conn.WriteMessage(websocket.TextMessage, []byte(frame)))
}

// WriteSend sends a message.send with fields, and with a new clientId unless fields has one.
func (s *Socket) WriteSend(conversationID uuid.UUID, fields Object) {
	s.t.Helper()
	event := Object{"type": "message.send", "conversationId": conversationID, "clientId": uuid.NewString()}
	maps.Copy(event, fields)
	encoded, err := json.Marshal(event)
	require.NoError(s.t, err)
	s.Write(string(encoded))
}

// Send is WriteSend that returns the ack or the error.
func (s *Socket) Send(conversationID uuid.UUID, fields Object) Frame {
	s.t.Helper()
	s.WriteSend(conversationID, fields)
	return s.WaitForFrame("message.ack", "error")
}

// SendText ends the test unless the message is acknowledged.
func (s *Socket) SendText(conversationID uuid.UUID, body string) apitypes.Message {
	s.t.Helper()
	reply := s.Send(conversationID, Object{"body": body})
	require.Empty(s.t, reply.Code)
	return reply.Message
}

// WaitForFrame removes and returns the oldest frame that has one of frameTypes.
func (s *Socket) WaitForFrame(frameTypes ...string) (frame Frame) {
	s.t.Helper()
	WaitUntil(s.t, "the socket has a frame of type "+strings.Join(frameTypes, " or "), func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		index := slices.IndexFunc(s.frames, func(frame Frame) bool { return slices.Contains(frameTypes, frame.Type) })
		if index >= 0 {
			frame = s.frames[index]
			s.frames = slices.Delete(s.frames, index, index+1)
		}
		return index >= 0
	})
	return frame
}

// ListFrames returns the frames that no wait has removed.
func (s *Socket) ListFrames() []Frame {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.frames)
}

// WaitForClose returns the close code.
func (s *Socket) WaitForClose() (closeCode int) {
	s.t.Helper()
	WaitUntil(s.t, "the socket is closed", func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		closeCode = s.closeCode
		return closeCode != 0
	})
	return closeCode
}
