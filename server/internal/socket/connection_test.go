package socket

import (
	"bytes"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/account"
	"dogear/server/internal/clock"
	"dogear/server/internal/realtime"
)

const testTimeout = 20 * time.Second

func newTestHub() *Hub {
	hub := NewHub(Options{Clock: clock.System{}, Metrics: prometheus.NewRegistry()})
	hub.setListening(true)
	return hub
}

// connectClient returns both ends of a registered socket. readerDone is closed once it is removed.
func connectClient(t *testing.T, hub *Hub, interval time.Duration) (client *websocket.Conn, c *connection, readerDone chan struct{}) {
	t.Helper()
	accepted := make(chan *websocket.Conn, 1)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		socket, err := hub.upgrader.Upgrade(writer, request, nil)
		assert.NoError(t, err)
		accepted <- socket
	}))
	defer server.Close()
	client, response, err := websocket.DefaultDialer.DialContext(t.Context(), "ws"+strings.TrimPrefix(server.URL, "http"), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	t.Cleanup(func() { _ = client.Close() })
	require.NoError(t, client.SetReadDeadline(time.Now().Add(testTimeout)))

	c = &connection{socket: <-accepted, session: account.Session{UserID: uuid.New(), ExpiresAt: time.Now().Add(time.Hour)}}
	frameLimiter, isAdded := hub.registry.add(c)
	require.True(t, isAdded)
	readerDone = make(chan struct{})
	go func() {
		defer close(readerDone)
		hub.serveConnection(c, frameLimiter, interval)
	}()
	return client, c, readerDone
}

func waitForClose(t *testing.T, channel <-chan struct{}) {
	t.Helper()
	select {
	case <-channel:
	case <-time.After(testTimeout):
		t.Fatalf("channel was not closed within %s", testTimeout)
	}
}

func readFrame(t *testing.T, client *websocket.Conn) []byte {
	t.Helper()
	_, frame, err := client.ReadMessage()
	require.NoError(t, err)
	return frame
}

func TestReadyIsTheFirstFrame(t *testing.T) {
	client, c, _ := connectClient(t, newTestHub(), pingInterval)

	c.send(pongFrame)
	c.markReady(readyFrame)

	assert.Equal(t, readyFrame, readFrame(t, client))
}

func TestNoSocketIsAcceptedWhileEventsAreLost(t *testing.T) {
	hub := newTestHub()

	hub.Subscriber().OnConnectionChange(false)

	_, isAdded := hub.registry.add(&connection{})
	assert.False(t, isAdded)
}

func TestAClientThatNeverReadsIsDroppedWithoutAffectingOthers(t *testing.T) {
	hub := newTestHub()
	_, stalled, readerDone := connectClient(t, hub, pingInterval)
	client, other, _ := connectClient(t, hub, pingInterval)
	stalled.markReady(readyFrame)
	other.markReady(readyFrame)
	readFrame(t, client)

	for frame := bytes.Repeat([]byte("a"), maxFrameBytes); !stalled.isClosing(); {
		stalled.send(frame)
		other.send(frame)
		require.Len(t, readFrame(t, client), maxFrameBytes)
	}

	waitForClose(t, readerDone)
	assert.Equal(t, []*connection{other}, hub.registry.listAll())
}

func TestAClientThatAnswersNoPingIsDropped(t *testing.T) {
	hub := newTestHub()

	_, _, readerDone := connectClient(t, hub, time.Millisecond)

	waitForClose(t, readerDone)
	assert.True(t, hub.registry.isEmpty())
}

func TestAClientThatAnswersPingsStaysConnected(t *testing.T) {
	client, c, _ := connectClient(t, newTestHub(), 400*time.Millisecond)
	pingCount, answerPing := 0, client.PingHandler()
	client.SetPingHandler(func(data string) error {
		if pingCount++; pingCount > maxMissedPongs {
			c.markReady(readyFrame)
		}
		return answerPing(data)
	})

	assert.Equal(t, readyFrame, readFrame(t, client))
}

func TestAnEventIsQueuedOnlyForUsersWithASocket(t *testing.T) {
	hub := newTestHub()
	_, c, _ := connectClient(t, hub, pingInterval)

	hub.routeEvent(realtime.Event{Type: "message.new", ConversationID: uuid.New(), UserIDs: []uuid.UUID{uuid.New()}})
	hub.routeEvent(realtime.Event{Type: "message.new", ConversationID: uuid.New(), UserIDs: []uuid.UUID{uuid.New(), c.session.UserID}})

	require.Len(t, hub.userEvents, 1)
	assert.Equal(t, []uuid.UUID{c.session.UserID}, (<-hub.userEvents).UserIDs)
}

func TestAnEventThatOverflowsTheQueueClosesItsRecipientsSockets(t *testing.T) {
	hub := newTestHub()
	client, c, _ := connectClient(t, hub, pingInterval)

	for range eventQueueSize + 1 {
		hub.routeEvent(realtime.Event{Type: "message.new", ConversationID: uuid.Max, UserIDs: []uuid.UUID{c.session.UserID}})
	}

	_, _, err := client.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseTryAgainLater), err)
}
