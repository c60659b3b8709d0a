package socket

import (
	"context"
	"fmt"
	"runtime/debug"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"golang.org/x/time/rate"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
)

const (
	maxFrameBytes = 16 << 10
	pingInterval  = 25 * time.Second
	// maxMissedPongs is the number of ping intervals after which a silent client is dropped.
	maxMissedPongs = 3
)

var pongFrame = encodeFrame(apitypes.PongEvent{Type: apitypes.PongEventTypePong})

// serveConnection handles frames one at a time, and removes the connection when the socket ends.
func (h *Hub) serveConnection(c *connection, frameLimiter *rate.Limiter) {
	defer h.registry.remove(c)
	defer c.release()
	admitFrame := func() bool {
		if !frameLimiter.Allow() {
			c.close(websocket.ClosePolicyViolation)
		}
		return !c.isClosing()
	}
	// Only a pong extends the deadline, since it proves that the client reads.
	extendDeadline := func() error { return c.socket.SetReadDeadline(time.Now().Add(maxMissedPongs * pingInterval)) }
	answerPing := c.socket.PingHandler()
	c.socket.SetPingHandler(func(data string) error {
		if !admitFrame() {
			return nil
		}
		return answerPing(data)
	})
	c.socket.SetPongHandler(func(string) error {
		admitFrame()
		return extendDeadline()
	})
	c.socket.SetReadLimit(maxFrameBytes)
	h.schedulePing(c)

	for err := extendDeadline(); err == nil; {
		var frame []byte
		if _, frame, err = c.socket.ReadMessage(); err == nil && admitFrame() {
			// Decoding and queries grow a stack, which this long-lived goroutine would keep.
			var handler sync.WaitGroup
			handler.Go(func() { h.handleFrame(c, frame) })
			handler.Wait()
		}
	}
}

func (h *Hub) schedulePing(c *connection) {
	time.AfterFunc(pingInterval, func() {
		h.closeIfExpired(c)
		if !c.isClosing() {
			// A failed ping needs no handling: the read deadline ends the socket.
			_ = c.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
			h.schedulePing(c)
		}
	})
}

// closeIfExpired covers the one end of a session that publishes no event.
func (h *Hub) closeIfExpired(c *connection) {
	if !c.session.ExpiresAt.After(h.options.Clock.Now()) {
		c.close(closeSessionEnded)
	}
}

func (h *Hub) handleFrame(c *connection, frame []byte) {
	if h.closeIfExpired(c); c.isClosing() {
		return
	}
	request, err := parseFrame(frame)
	if err == nil {
		err = h.answerRequest(c, request)
	}
	if err == nil {
		return
	}
	response := apperror.From(err).ToResponse()
	if response.Code == apitypes.ErrorCodeInternal || response.Code == apitypes.ErrorCodeUnavailable {
		h.options.Logger.Error("socket frame failed", "error", err)
	}
	c.send(encodeFrame(apitypes.ErrorEvent{
		Type:              apitypes.ErrorEventTypeError,
		Code:              response.Code,
		Message:           response.Message,
		ClientID:          request.clientID,
		RetryAfterSeconds: response.RetryAfterSeconds,
	}))
}

func (h *Hub) answerRequest(c *connection, request clientRequest) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	if request.isPing {
		c.send(pongFrame)
		return nil
	}
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	message, err := h.options.Chat.Send(ctx, c.session.UserID, request.send)
	if err != nil {
		return err
	}
	c.send(encodeFrame(apitypes.MessageAckEvent{
		Type:     apitypes.MessageAckEventTypeMessageAck,
		ClientID: message.ClientID,
		ID:       message.ID,
		Message:  message,
	}))
	return nil
}
