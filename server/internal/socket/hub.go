// Package socket serves /ws. It takes messages from the app and turns realtime events into frames.
// A socket that could have missed an event is closed, which makes the app reconnect and refetch.
package socket

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"dogear/server/internal/account"
	"dogear/server/internal/chat"
	"dogear/server/internal/clock"
	"dogear/server/internal/listing"
	"dogear/server/internal/realtime"
)

const (
	eventQueueSize = 8192
	queryTimeout   = 10 * time.Second
)

// Options is what a Hub depends on.
type Options struct {
	Sessions *account.Sessions
	Chat     *chat.Service
	Listings *listing.Service
	Clock    clock.Clock
	Logger   *slog.Logger
	Metrics  prometheus.Registerer
	// Origins may open a socket, besides the origin that the request was sent to.
	Origins []string
}

// Hub holds the sockets of one server instance.
type Hub struct {
	options  Options
	upgrader *websocket.Upgrader
	registry registry
	// userEvents and broadcasts have one consumer each, which keeps their commit order.
	userEvents chan realtime.Event
	broadcasts chan realtime.Event
}

// NewHub returns a hub that accepts sockets once its Subscriber is connected.
func NewHub(options Options) *Hub {
	hub := &Hub{
		options:    options,
		upgrader:   newUpgrader(options.Origins),
		registry:   registry{users: map[uuid.UUID]*userSockets{}},
		userEvents: make(chan realtime.Event, eventQueueSize),
		broadcasts: make(chan realtime.Event, eventQueueSize),
	}
	promauto.With(options.Metrics).NewGaugeFunc(
		prometheus.GaugeOpts{Name: "dogear_open_sockets", Help: "WebSocket connections on this instance."},
		func() float64 { return float64(len(hub.registry.listAll())) })
	return hub
}

// Subscriber returns the hub's end of the realtime events.
func (h *Hub) Subscriber() realtime.Subscriber {
	return realtime.Subscriber{OnEvent: h.routeEvent, OnConnectionChange: h.setListening}
}

// Start begins to deliver events. The returned function closes every socket and waits for them.
func (h *Hub) Start() (stop func()) {
	ctx, cancel := context.WithCancel(context.Background())
	var group sync.WaitGroup
	group.Go(func() { h.deliverUserEvents(ctx) })
	group.Go(func() { h.deliverBroadcasts(ctx) })
	return func() {
		h.setListening(false)
		cancel()
		group.Wait()
		h.registry.connectionGroup.Wait()
	}
}

func (h *Hub) setListening(isListening bool) {
	h.registry.setAccepting(isListening)
	if !isListening {
		h.registry.closeAll(websocket.CloseServiceRestart)
	}
}
