package socket

import (
	"encoding/json"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"dogear/server/internal/account"
)

const (
	writeTimeout = 10 * time.Second
	// closeTimeout is how long a client has to answer the close frame.
	closeTimeout = time.Second
	// maxQueuedBytes bounds the frames that wait for a client that reads too slowly.
	maxQueuedBytes = 256 << 10
)

// The application's close codes, from openapi.yaml.
const (
	closeSessionEnded = 4401
	closeSuspended    = 4403
)

type connectionState int

const (
	stateOpening connectionState = iota
	stateReady
	stateClosing
)

// connection is one socket. It has a writer goroutine only while frames are queued.
type connection struct {
	socket  *websocket.Conn
	session account.Session

	mutex       sync.Mutex
	state       connectionState
	queue       [][]byte
	queuedBytes int
	isWriting   bool
}

// encodeFrame cannot fail on a ServerEvent, whose times all come from validated rows.
func encodeFrame(event any) []byte {
	frame, _ := json.Marshal(event)
	return frame
}

// markReady makes frame the connection's first.
func (c *connection) markReady(frame []byte) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.state == stateOpening {
		c.state = stateReady
		c.appendFrame(frame)
	}
}

// send never blocks. It drops a frame that precedes `ready`, because the app refetches after that.
func (c *connection) send(frame []byte) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	switch {
	case c.state != stateReady:
	case c.queuedBytes+len(frame) > maxQueuedBytes:
		c.beginClose(websocket.ClosePolicyViolation)
	default:
		c.appendFrame(frame)
	}
}

func (c *connection) appendFrame(frame []byte) {
	c.queue = append(c.queue, frame)
	c.queuedBytes += len(frame)
	if !c.isWriting {
		c.isWriting = true
		go c.writeQueue()
	}
}

func (c *connection) writeQueue() {
	for frames := c.takeQueue(); len(frames) > 0; frames = c.takeQueue() {
		_ = c.socket.SetWriteDeadline(time.Now().Add(writeTimeout))
		for _, frame := range frames {
			if err := c.socket.WriteMessage(websocket.TextMessage, frame); err != nil {
				c.close(websocket.CloseGoingAway)
				return
			}
		}
	}
}

func (c *connection) takeQueue() [][]byte {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	frames := c.queue
	c.queue, c.queuedBytes, c.isWriting = nil, 0, len(frames) > 0
	return frames
}

func (c *connection) isClosing() bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.state == stateClosing
}

// close starts the closing handshake without blocking. The first code wins.
func (c *connection) close(code int) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.beginClose(code)
}

// beginClose leaves the TCP connection open for the client's answer, because closing it with unread
// input sends a reset that can discard the close code.
func (c *connection) beginClose(code int) {
	if c.state == stateClosing {
		return
	}
	c.state, c.queue = stateClosing, nil
	time.AfterFunc(closeTimeout, func() { _ = c.socket.Close() })
	go func() {
		_ = c.socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(closeTimeout))
	}()
}

// release closes the TCP connection once the reader has finished.
func (c *connection) release() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.state, c.queue = stateClosing, nil
	_ = c.socket.Close()
}
