package api

import (
	"bufio"
	"io"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const healthRequest = "GET /healthz HTTP/1.1\r\nHost: dogear.test\r\n\r\n"

// pipeListener accepts unbuffered in-memory connections, whose deadlines follow synctest's clock.
type pipeListener chan net.Conn

func (l pipeListener) Accept() (net.Conn, error) {
	if conn, isOpen := <-l; isOpen {
		return conn, nil
	}
	return nil, net.ErrClosed
}

func (l pipeListener) Close() error {
	close(l)
	return nil
}

func (pipeListener) Addr() net.Addr { return &net.TCPAddr{} }

// sendBytes opens a connection and writes content, which the server need not read.
func (l pipeListener) sendBytes(t *testing.T, content string) net.Conn {
	client, server := net.Pipe()
	t.Cleanup(func() { _ = client.Close() })
	l <- server
	go func() { _, _ = io.WriteString(client, content) }()
	return client
}

func startServer(t *testing.T, handler http.Handler) pipeListener {
	listener, server := make(pipeListener), NewServer(handler)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { assert.NoError(t, server.Close()) })
	return listener
}

// startRouter has no services, so it serves only the requests that end before a feature is called.
func startRouter(t *testing.T) pipeListener {
	router, err := NewRouter(Dependencies{Logger: slog.New(slog.DiscardHandler), Metrics: prometheus.NewRegistry()})
	require.NoError(t, err)
	return startServer(t, router)
}

func readStatus(t *testing.T, conn net.Conn) int {
	response, err := http.ReadResponse(bufio.NewReader(conn), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func measureTimeUntilClose(t *testing.T, conn net.Conn) time.Duration {
	startedAt := time.Now()
	_, err := io.Copy(io.Discard, conn)
	require.NoError(t, err)
	return time.Since(startedAt)
}

func TestASlowClientIsDisconnectedWhileOthersAreServed(t *testing.T) {
	for name, testCase := range map[string]struct {
		content         string
		expectedTimeout time.Duration
	}{
		"no request":         {"", 10 * time.Second},
		"unfinished headers": {"GET /healthz HTTP/1.1\r\n", 10 * time.Second},
		"unfinished body":    {"POST /auth/login HTTP/1.1\r\nHost: dogear.test\r\nContent-Length: 100\r\n\r\n{", 15 * time.Second},
		"no second request":  {healthRequest, 2 * time.Minute},
	} {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				listener := startRouter(t)
				startedAt := time.Now()

				slowClient := listener.sendBytes(t, testCase.content)

				assert.Equal(t, http.StatusOK, readStatus(t, listener.sendBytes(t, healthRequest)))
				assert.Zero(t, time.Since(startedAt))
				assert.InDelta(t, testCase.expectedTimeout, measureTimeUntilClose(t, slowClient), float64(time.Second))
			})
		})
	}
}

func TestAClientThatNeverReadsItsReplyIsDisconnectedWhileOthersAreServed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		listener := startRouter(t)
		slowClient := listener.sendBytes(t, healthRequest)
		require.Equal(t, http.StatusOK, readStatus(t, listener.sendBytes(t, healthRequest)))

		// This advances synctest's clock.
		time.Sleep(31 * time.Second)

		reply, err := io.ReadAll(slowClient)
		require.NoError(t, err)
		assert.Empty(t, reply)
	})
}

func TestASlowUploadIsDisconnectedAfterThreeMinutes(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		operations, err := loadOperations()
		require.NoError(t, err)
		router := gin.New()
		router.POST("/media", checkBody(operations), func(c *gin.Context) { _, _ = c.GetRawData() })

		slowClient := startServer(t, router).sendBytes(t, "POST /media HTTP/1.1\r\nHost: dogear.test\r\nContent-Length: 100\r\n\r\n-")

		assert.InDelta(t, 3*time.Minute, measureTimeUntilClose(t, slowClient), float64(time.Second))
	})
}

func TestAnOversizedRequestIsRefusedBeforeItEnds(t *testing.T) {
	const start = "POST /auth/login HTTP/1.1\r\nHost: dogear.test\r\n"
	for name, testCase := range map[string]struct {
		content        string
		expectedStatus int
	}{
		"headers":       {start + "Cookie: " + strings.Repeat("a", 40<<10), http.StatusRequestHeaderFieldsTooLarge},
		"declared body": {start + "Content-Length: 1000000000\r\n\r\n", http.StatusRequestEntityTooLarge},
		"chunked body":  {start + "Transfer-Encoding: chunked\r\n\r\n3b9aca00\r\n" + strings.Repeat("a", 1<<20), http.StatusRequestEntityTooLarge},
	} {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				startedAt := time.Now()

				client := startRouter(t).sendBytes(t, testCase.content)

				assert.Equal(t, testCase.expectedStatus, readStatus(t, client))
				measureTimeUntilClose(t, client)
				assert.Less(t, time.Since(startedAt), time.Second)
			})
		})
	}
}
