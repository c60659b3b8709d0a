package testenv

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP to PostgreSQL or Redis, so that one test can have an outage of a shared server.
type Proxy struct {
	// URL is the target's URL with the proxy's address.
	URL string

	mutex  sync.Mutex
	uptime context.Context
	cancel context.CancelFunc
}

// StartProxy starts an available proxy to the host and port of targetURL.
func StartProxy(t *testing.T, targetURL string) *Proxy {
	t.Helper()
	parsed, err := url.Parse(targetURL)
	require.NoError(t, err)
	listener, targetAddress := listenOnLoopback(t), parsed.Host
	parsed.Host = listener.Addr().String()

	proxy := &Proxy{URL: parsed.String()}
	proxy.Restore()
	t.Cleanup(func() {
		proxy.Interrupt()
		require.NoError(t, listener.Close())
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forward(client, targetAddress)
		}
	}()
	return proxy
}

// Interrupt closes every connection and refuses new ones.
func (p *Proxy) Interrupt() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cancel()
}

// Restore accepts connections again.
func (p *Proxy) Restore() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.uptime, p.cancel = context.WithCancel(context.Background())
}

func (p *Proxy) forward(client net.Conn, targetAddress string) {
	defer client.Close()
	p.mutex.Lock()
	ctx, cancel := context.WithCancel(p.uptime)
	p.mutex.Unlock()
	defer cancel()

	target, err := new(net.Dialer).DialContext(ctx, "tcp", targetAddress)
	if err != nil {
		return
	}
	defer target.Close()
	copyUntilClosed := func(destination, source net.Conn) {
		defer cancel()
		_, _ = io.Copy(destination, source)
	}
	go copyUntilClosed(client, target)
	go copyUntilClosed(target, client)
	<-ctx.Done()
}
