package apitest

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/app"
	"dogear/server/internal/config"
	"dogear/server/internal/testenv"
)

const (
	closeSessionEnded = 4401
	closeSuspended    = 4403
)

func getHandshakeStatus(client *testenv.Client, header http.Header) int {
	_, status := client.DialSocket(header)
	return status
}

func TestTheHandshakeNeedsALiveSession(t *testing.T) {
	f := startChat(t)
	f.Exec("UPDATE sessions SET ended_at = now() WHERE id = ?", f.buyer.SessionID)
	f.SetUserStatus(f.seller, apitypes.UserStatusSuspended)

	f.Anonymous.Get("/ws").RequireError(apitypes.ErrorCodeUnauthorized)
	assert.Equal(t, http.StatusUnauthorized, getHandshakeStatus(f.buyer.WithToken("invalid"), nil))
	assert.Equal(t, http.StatusUnauthorized, getHandshakeStatus(f.buyer.Client, nil))
	assert.Equal(t, http.StatusForbidden, getHandshakeStatus(f.seller.Client, nil))
}

func TestTheHandshakeSelectsTheBearerProtocolAndNotTheToken(t *testing.T) {
	conn, _ := testenv.Start(t).CreateStudent("Maya").DialSocket(nil)

	assert.Equal(t, "bearer", conn.Subprotocol())
}

func TestTheHandshakeAcceptsOnlyThePhonesAndConfiguredOrigins(t *testing.T) {
	env := testenv.Start(t, func(settings *config.Config, options *app.Options) {
		settings.PublicURL, options.SocketOrigins = "https://books.example.edu", []string{"https://preview.example.edu"}
	})
	maya := env.CreateStudent("Maya")

	for _, header := range []http.Header{
		{"Origin": {env.BaseURL}},
		{"Origin": {"https://books.example.edu"}},
		{"Origin": {"https://api.example.edu:8443"}, "Host": {"api.example.edu"}},
		{"Origin": {"https://api.example.edu"}, "X-Forwarded-Host": {"api.example.edu"}},
		{"Origin": {"https://preview.example.edu"}},
	} {
		assert.Equal(t, http.StatusSwitchingProtocols, getHandshakeStatus(maya.Client, header), header)
	}
	for _, origin := range []string{"https://other.example.com", "null"} {
		assert.Equal(t, http.StatusForbidden, getHandshakeStatus(maya.Client, http.Header{"Origin": {origin}}), origin)
	}
}

func TestEndingASessionClosesOnlyItsSockets(t *testing.T) {
	f := startChat(t)
	otherDevice := f.CreateSession(f.buyer, f.Instance).OpenSocket()

	f.Exec("UPDATE sessions SET ended_at = now() WHERE id = ?", f.buyer.SessionID)

	assert.Equal(t, closeSessionEnded, f.buyerSocket.WaitForClose())
	assert.Empty(t, f.getSendError(otherDevice))
}

func TestAnExpiredSessionClosesItsSocket(t *testing.T) {
	f := startChat(t)
	f.Clock.Advance(365 * 24 * time.Hour)

	f.buyerSocket.WriteSend(f.conversationID, testenv.Object{"body": "Hello"})

	assert.Equal(t, closeSessionEnded, f.buyerSocket.WaitForClose())
	assert.Zero(t, f.CountRows("messages"))
}

func TestSuspensionClosesSocketsOnEveryInstanceWithItsOwnCode(t *testing.T) {
	f := startChat(t)
	remoteSocket := f.CreateSession(f.buyer, f.StartInstance()).OpenSocket()

	f.SetUserStatus(f.buyer, apitypes.UserStatusSuspended)

	assert.Equal(t, closeSuspended, f.buyerSocket.WaitForClose())
	assert.Equal(t, closeSuspended, remoteSocket.WaitForClose())
}

func TestAPingIsAnswered(t *testing.T) {
	socket := testenv.Start(t).CreateStudent("Maya").OpenSocket()

	socket.Write(`{"type":"ping"}`)

	assert.Equal(t, "pong", socket.WaitForFrame("pong", "error").Type)
}

func TestAMalformedFrameGetsAnErrorAndLeavesTheSocketOpen(t *testing.T) {
	f := startChat(t)

	for frame, expectedClientID := range map[string]string{
		`not JSON`:                         "",
		`{"type":"typing","clientId":"a"}`: "a",
		`{"type":7,"clientId":"b"}`:        "b",
		`{"type":"message.send","conversationId":"x","clientId":"c"}`:      "c",
		"{\"type\":\"message.send\",\"body\":\"\xff\",\"clientId\":\"d\"}": "d",
	} {
		f.buyerSocket.Write(frame)

		expected := testenv.Frame{Type: "error", Code: apitypes.ErrorCodeMalformedRequest, ClientID: expectedClientID}
		assert.Equal(t, expected, f.buyerSocket.WaitForFrame("error"))
	}
	assert.Empty(t, f.getSendError(f.buyerSocket))
}

func TestAFrameOver16KBClosesTheSocket(t *testing.T) {
	socket := testenv.Start(t).CreateStudent("Maya").OpenSocket()
	largestFrame := fmt.Sprintf("%-16384s", `{"type":"ping"}`)
	socket.Write(largestFrame)
	socket.WaitForFrame("pong")

	socket.Write(largestFrame + " ")

	assert.Equal(t, websocket.CloseMessageTooBig, socket.WaitForClose())
}

func TestAFloodOfFramesClosesOnlyThatUsersSocket(t *testing.T) {
	f := startChat(t)
	conn, _ := f.seller.DialSocket(nil)
	require.NoError(t, conn.SetReadDeadline(time.Now().Add(20*time.Second)))

	for range 1000 {
		require.NoError(t, conn.WriteJSON(testenv.Object{"type": "ping"}))
	}

	var err error
	for err == nil {
		_, _, err = conn.ReadMessage()
	}
	assert.True(t, websocket.IsCloseError(err, websocket.ClosePolicyViolation), err)
	assert.Empty(t, f.getSendError(f.buyerSocket))
}

func TestAnEleventhSocketClosesTheUsersOldest(t *testing.T) {
	f := startChat(t)
	second := f.buyer.OpenSocket()

	for range 9 {
		f.buyer.OpenSocket()
	}

	assert.Equal(t, websocket.ClosePolicyViolation, f.buyerSocket.WaitForClose())
	assert.Empty(t, f.getSendError(second))
}

func TestLosingTheListenerClosesSocketsAndLaterOnesWork(t *testing.T) {
	f := startChat(t)

	f.Exec("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'")

	assert.Equal(t, websocket.CloseServiceRestart, f.buyerSocket.WaitForClose())
	testenv.WaitUntil(t, "a new socket is ready", func() bool {
		conn, _ := f.buyer.DialSocket(nil)
		defer conn.Close()
		_, _, err := conn.ReadMessage()
		return err == nil
	})
	socket := f.buyer.OpenSocket()
	assert.Equal(t, socket.SendText(f.conversationID, "Hello"), socket.WaitForFrame("message.new").Message)
}

func TestShutdownClosesEverySocket(t *testing.T) {
	f := startChat(t)

	f.Stop()

	assert.Equal(t, websocket.CloseServiceRestart, f.buyerSocket.WaitForClose())
	assert.Equal(t, websocket.CloseServiceRestart, f.sellerSocket.WaitForClose())
}

func TestMetricsCountOpenSockets(t *testing.T) {
	f := startChat(t, enableMetrics)
	assert.Contains(t, scrapeMetrics(f.Env), "\ndogear_open_sockets 2\n")

	f.SetUserStatus(f.buyer, apitypes.UserStatusSuspended)

	testenv.WaitUntil(t, "the gauge drops", func() bool { return strings.Contains(scrapeMetrics(f.Env), "\ndogear_open_sockets 1\n") })
}
