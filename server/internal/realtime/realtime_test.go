package realtime_test

import (
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/database"
	"dogear/server/internal/realtime"
	"dogear/server/internal/testenv"
)

func subscribe(t *testing.T, databaseURL string) (chan realtime.Event, chan bool) {
	events, connectionStates := make(chan realtime.Event, 10), make(chan bool, 10)
	logger := slog.New(slog.DiscardHandler)
	listener := database.NewListener(databaseURL, logger)
	realtime.Subscribe(listener, logger, realtime.Subscriber{
		OnEvent:            func(event realtime.Event) { events <- event },
		OnConnectionChange: func(isConnected bool) { connectionStates <- isConnected },
	})
	stop, err := listener.Start(t.Context())
	require.NoError(t, err)
	t.Cleanup(stop)
	require.True(t, <-connectionStates)
	return events, connectionStates
}

func receive[Value any](t *testing.T, values chan Value) Value {
	testenv.WaitUntil(t, "a value arrives", func() bool { return len(values) > 0 })
	return <-values
}

func TestOnlyACommittedEventIsDelivered(t *testing.T) {
	instance := testenv.CreateDatabase(t)
	events, _ := subscribe(t, instance.URL)
	committed := realtime.Event{Type: "message.new", UserIDs: []uuid.UUID{uuid.New()}, MessageID: uuid.New()}

	tx := instance.DB.Begin()
	require.NoError(t, realtime.Publish(tx, realtime.Event{Type: "listing.new"}))
	require.NoError(t, tx.Rollback().Error)
	require.NoError(t, realtime.Publish(instance.DB, committed))

	assert.Equal(t, committed, receive(t, events))
}

func TestAnEmptyRecipientListDoesNotBecomeABroadcast(t *testing.T) {
	instance := testenv.CreateDatabase(t)
	events, _ := subscribe(t, instance.URL)

	require.NoError(t, realtime.Publish(instance.DB, realtime.Event{Type: "message.new", UserIDs: []uuid.UUID{}}))

	assert.NotNil(t, receive(t, events).UserIDs)
}

func TestSubscriberLearnsOfAnOutageAndGetsLaterEvents(t *testing.T) {
	instance := testenv.CreateDatabase(t)
	proxy := testenv.StartProxy(t, instance.URL)
	events, connectionStates := subscribe(t, proxy.URL)

	proxy.Interrupt()
	assert.False(t, receive(t, connectionStates))
	proxy.Restore()
	assert.True(t, receive(t, connectionStates))

	require.NoError(t, realtime.Publish(instance.DB, realtime.Event{Type: "listing.new"}))
	assert.Equal(t, "listing.new", receive(t, events).Type)
}
