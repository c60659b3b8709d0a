package socket

import (
	"bufio"
	"context"
	"net"
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/account"
	"dogear/server/internal/clock"
)

const sessionLifetime = time.Hour

// runWithHub runs test on a fake clock, with a hub that has no database and delivers no events.
func runWithHub(t *testing.T, test func(*testing.T, *Hub)) {
	synctest.Test(t, func(t *testing.T) {
		hub := NewHub(Options{Clock: clock.System{}, Metrics: prometheus.NewRegistry()})
		hub.setListening(true)
		test(t, hub)
	})
}

// pipeResponse lets the upgrader take over one end of a net.Pipe.
type pipeResponse struct {
	http.ResponseWriter
	conn net.Conn
}

func (r pipeResponse) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return r.conn, bufio.NewReadWriter(bufio.NewReader(r.conn), bufio.NewWriter(r.conn)), nil
}

// connectClient returns both ends of a registered in-memory socket, before `ready`.
func connectClient(t *testing.T, hub *Hub) (*websocket.Conn, *connection) {
	t.Helper()
	clientEnd, serverEnd := net.Pipe()
	accepted := make(chan *websocket.Conn)
	go func() {
		request, err := http.ReadRequest(bufio.NewReader(serverEnd))
		assert.NoError(t, err)
		socket, err := hub.upgrader.Upgrade(pipeResponse{conn: serverEnd}, request, nil)
		assert.NoError(t, err)
		accepted <- socket
	}()
	dialer := websocket.Dialer{NetDialContext: func(context.Context, string, string) (net.Conn, error) { return clientEnd, nil }}
	client, response, err := dialer.DialContext(t.Context(), "ws://localhost/ws", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = client.Close() })

	session := account.Session{UserID: uuid.New(), ExpiresAt: time.Now().Add(sessionLifetime)}
	c := &connection{socket: <-accepted, session: session}
	frameLimiter, isAdded := hub.registry.add(c)
	require.True(t, isAdded)
	go hub.serveConnection(c, frameLimiter)
	return client, c
}

// advanceClock moves the fake clock and waits until every goroutine is idle.
func advanceClock(duration time.Duration) {
	time.Sleep(duration)
	synctest.Wait()
}

func readFrame(t *testing.T, client *websocket.Conn) []byte {
	t.Helper()
	_, frame, err := client.ReadMessage()
	require.NoError(t, err)
	return frame
}

// readCloseCode answers pings until the server closes the socket.
func readCloseCode(t *testing.T, client *websocket.Conn) int {
	t.Helper()
	_, _, err := client.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code
}
