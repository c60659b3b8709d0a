package testbed

import (
	"cmp"
	"context"
	"encoding/json"
	"net"
	"net/http"
	"slices"
	"sync"
	"time"
)

// Push is one notification that the gateway accepted for one device.
type Push struct {
	DeviceToken string
	Body        string
	ReceivedAt  time.Time
}

// Gateway answers as gorush does when every delivery succeeds. It keeps its address and its
// record when it is stopped and started.
type Gateway struct {
	address string
	server  *http.Server

	mutex  sync.Mutex
	pushes []Push
}

// Start begins to accept pushes.
func (g *Gateway) Start(ctx context.Context) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", cmp.Or(g.address, "127.0.0.1:0"))
	if err != nil {
		return err
	}
	server := &http.Server{Handler: http.HandlerFunc(g.handlePush)}
	g.address, g.server = listener.Addr().String(), server
	go func() { _ = server.Serve(listener) }()
	return nil
}

// Stop closes the listener and every connection.
func (g *Gateway) Stop() {
	if g.server != nil {
		_ = g.server.Close()
	}
}

// ListPushes returns all pushes received so far, oldest first.
func (g *Gateway) ListPushes() []Push {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.pushes)
}

func (g *Gateway) handlePush(w http.ResponseWriter, r *http.Request) {
	var request struct {
		Notifications []struct {
			Tokens  []string
			Message string
		}
	}
	if err := json.NewDecoder(r.Body).Decode(&request); err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}

	var pushes []Push
	for _, notification := range request.Notifications {
		for _, token := range notification.Tokens {
			pushes = append(pushes, Push{token, notification.Message, time.Now()})
		}
	}
	g.mutex.Lock()
	g.pushes = append(g.pushes, pushes...)
	g.mutex.Unlock()
	_ = json.NewEncoder(w).Encode(map[string]any{"success": "ok", "counts": len(pushes), "logs": []any{}})
}
