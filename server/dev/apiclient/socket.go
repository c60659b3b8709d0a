package apiclient

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/gorilla/websocket"

	"dogear/server/internal/apitypes"
)

// OpenSocket connects to /ws and waits for the ready event.
func (c Client) OpenSocket(ctx context.Context) (*websocket.Conn, error) {
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", c.Token}}
	socket, response, err := dialer.DialContext(ctx, strings.Replace(c.BaseURL, "http", "ws", 1)+"/ws", nil)
	if err != nil {
		return nil, fmt.Errorf("open socket: %w", err)
	}
	defer response.Body.Close()
	if _, _, err := socket.ReadMessage(); err != nil {
		_ = socket.Close()
		return nil, fmt.Errorf("read ready event: %w", err)
	}
	return socket, nil
}

// SendMessage sends one message on a socket of its own and returns it as acknowledged.
func (c Client) SendMessage(ctx context.Context, event apitypes.MessageSendEvent) (apitypes.Message, error) {
	socket, err := c.OpenSocket(ctx)
	if err != nil {
		return apitypes.Message{}, err
	}
	defer socket.Close()

	event.Type = "message.send"
	if err := socket.WriteJSON(event); err != nil {
		return apitypes.Message{}, err
	}
	for {
		_, frame, err := socket.ReadMessage()
		if err != nil {
			return apitypes.Message{}, err
		}
		var envelope struct{ Type string }
		if err := json.Unmarshal(frame, &envelope); err != nil {
			return apitypes.Message{}, err
		}
		switch envelope.Type {
		case "error":
			return apitypes.Message{}, fmt.Errorf("send refused: %s", frame)
		case "message.ack":
			var ack apitypes.MessageAckEvent
			err := json.Unmarshal(frame, &ack)
			return ack.Message, err
		}
	}
}
