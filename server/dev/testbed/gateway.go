package testbed

import (
	"cmp"
	"context"
	"net"
	"net/http"

	"dogear/server/dev/gorushstub"
)

// Gateway serves the gorush stub. It keeps its address and its record when it is stopped and started.
type Gateway struct {
	gorushstub.Handler

	address string
	server  *http.Server
}

// Start begins to accept pushes.
func (g *Gateway) Start(ctx context.Context) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", cmp.Or(g.address, "127.0.0.1:0"))
	if err != nil {
		return err
	}
	server := &http.Server{Handler: g}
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
