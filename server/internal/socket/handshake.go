package socket

import (
	"context"
	"errors"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"sync"

	"github.com/gorilla/websocket"

	"dogear/server/internal/account"
	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
)

const (
	bearerProtocol = "bearer"
	// readBufferSize is held by every idle socket; write buffers are pooled.
	readBufferSize  = 512
	writeBufferSize = 4096
)

var (
	errNotWebSocket = apperror.New(apitypes.ErrorCodeMalformedRequest, "This is not a WebSocket handshake.")
	readyFrame      = encodeFrame(apitypes.ReadyEvent{Type: apitypes.ReadyEventTypeReady})
)

func newUpgrader(origins []string) *websocket.Upgrader {
	return &websocket.Upgrader{
		HandshakeTimeout: writeTimeout,
		ReadBufferSize:   readBufferSize,
		WriteBufferSize:  writeBufferSize,
		WriteBufferPool:  &sync.Pool{},
		Subprotocols:     []string{bearerProtocol},
		CheckOrigin:      func(request *http.Request) bool { return isAllowedOrigin(request, origins) },
		// Accept returns the error, so that the caller writes it in the API's format.
		Error: func(http.ResponseWriter, *http.Request, int, error) {},
	}
}

// isAllowedOrigin accepts React Native, which sends no origin or the one that it connects to. Ports
// are ignored because proxies drop them. A web page cannot set X-Forwarded-Host on a handshake.
func isAllowedOrigin(request *http.Request, origins []string) bool {
	origin := request.Header.Get("Origin")
	if origin == "" || slices.Contains(origins, origin) {
		return true
	}
	parsed, err := url.Parse(origin)
	if err != nil || parsed.Host == "" {
		return false
	}
	hosts := append(strings.Split(request.Header.Get("X-Forwarded-Host"), ","), request.Host)
	return slices.ContainsFunc(hosts, func(host string) bool {
		return strings.EqualFold(parsed.Hostname(), (&url.URL{Host: strings.TrimSpace(host)}).Hostname())
	})
}

// Accept authenticates and upgrades request. It returns as soon as the socket is open, which frees
// the HTTP server's goroutine and buffers. On an error it has written no response.
func (h *Hub) Accept(writer http.ResponseWriter, request *http.Request) error {
	ctx, cancel := context.WithTimeout(request.Context(), queryTimeout)
	defer cancel()
	protocols := websocket.Subprotocols(request)
	if len(protocols) != 2 || protocols[0] != bearerProtocol {
		return account.ErrUnauthorized
	}
	token := protocols[1]
	session, err := h.options.Sessions.Authenticate(ctx, token)
	if err != nil {
		return err
	}
	if !h.upgrader.CheckOrigin(request) {
		return apperror.ErrForbidden
	}
	socket, err := h.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return errNotWebSocket
	}
	h.openConnection(ctx, &connection{socket: socket, session: session}, token)
	return nil
}

func (h *Hub) openConnection(ctx context.Context, c *connection, token string) {
	frameLimiter, isAdded := h.registry.add(c)
	if !isAdded {
		c.close(websocket.CloseTryAgainLater)
		return
	}
	// The session can have ended before the registration. From here on, an event reports its end.
	switch _, err := h.options.Sessions.Authenticate(ctx, token); {
	case err == nil:
		c.markReady(readyFrame)
	case errors.Is(err, account.ErrSuspended):
		c.close(closeSuspended)
	case errors.Is(err, account.ErrUnauthorized):
		c.close(closeSessionEnded)
	default:
		c.close(websocket.CloseTryAgainLater)
	}
	go h.serveConnection(c, frameLimiter)
}
