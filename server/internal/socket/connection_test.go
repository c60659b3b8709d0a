package socket

import (
	"bytes"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/realtime"
)

func TestReadyIsTheFirstFrame(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *Hub) {
		client, c := connectClient(t, hub)

		c.send(pongFrame)
		c.markReady(readyFrame)

		assert.Equal(t, readyFrame, readFrame(t, client))
	})
}

func TestNoSocketIsAcceptedWhileEventsAreLost(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *Hub) {
		hub.Subscriber().OnConnectionChange(false)

		_, isAdded := hub.registry.add(&connection{})

		assert.False(t, isAdded)
	})
}

func TestAClientThatNeverReadsIsDroppedWithoutAffectingOthers(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *Hub) {
		_, stalled := connectClient(t, hub)
		client, other := connectClient(t, hub)
		stalled.markReady(readyFrame)
		other.markReady(readyFrame)
		readFrame(t, client)
		synctest.Wait()

		frame := bytes.Repeat([]byte("a"), maxFrameBytes)
		for range maxQueuedBytes/maxFrameBytes + 1 {
			stalled.send(frame)
			other.send(frame)
			require.Equal(t, frame, readFrame(t, client))
		}
		advanceClock(closeTimeout)

		assert.Equal(t, []*connection{other}, hub.registry.listAll())
	})
}

func TestAClientThatBlocksOneWriteIsDropped(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *Hub) {
		_, c := connectClient(t, hub)

		c.markReady(readyFrame)
		advanceClock(writeTimeout + closeTimeout)

		assert.True(t, hub.registry.isEmpty())
	})
}

func TestAClientThatAnswersNoPingIsDropped(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *Hub) {
		connectClient(t, hub)

		advanceClock(maxMissedPongs * pingInterval)

		assert.True(t, hub.registry.isEmpty())
	})
}

func TestAnIdleClientThatAnswersPingsStaysUntilItsSessionExpires(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *Hub) {
		client, c := connectClient(t, hub)

		assert.Equal(t, closeSessionEnded, readCloseCode(t, client))
		assert.WithinDuration(t, c.session.ExpiresAt, time.Now(), pingInterval)
	})
}

func TestAnEventIsQueuedOnlyForUsersWithASocket(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *Hub) {
		_, c := connectClient(t, hub)

		hub.routeEvent(buildMessageEvent(uuid.New()))
		hub.routeEvent(buildMessageEvent(uuid.New(), c.session.UserID))

		require.Len(t, hub.userEvents, 1)
		assert.Equal(t, []uuid.UUID{c.session.UserID}, (<-hub.userEvents).UserIDs)
	})
}

func TestAnEventThatOverflowsTheQueueClosesItsRecipientsSockets(t *testing.T) {
	runWithHub(t, func(t *testing.T, hub *Hub) {
		client, c := connectClient(t, hub)

		for range eventQueueSize + 1 {
			hub.routeEvent(buildMessageEvent(c.session.UserID))
		}

		assert.Equal(t, websocket.CloseTryAgainLater, readCloseCode(t, client))
	})
}

func buildMessageEvent(userIDs ...uuid.UUID) realtime.Event {
	return realtime.Event{Type: "message.new", ConversationID: uuid.Max, UserIDs: userIDs}
}
