package apitest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/app"
	"dogear/server/internal/config"
	"dogear/server/internal/testenv"
)

// gatewayStub answers as gorush does with core.sync: status 200, and failures in `logs`.
type gatewayStub struct {
	mutex sync.Mutex
	// tokenErrors maps a device token to the error that APNs or FCM reports for it.
	tokenErrors map[string]string
	// isDown makes every request fail; isDisabled drops notifications silently.
	isDown, isDisabled bool
	delivered          []json.RawMessage
}

func (g *gatewayStub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	var body struct{ Notifications []json.RawMessage }
	if g.isDown || request.URL.Path != "/api/push" || json.NewDecoder(request.Body).Decode(&body) != nil {
		writer.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	if g.isDisabled {
		body.Notifications = nil
	}
	logs := []testenv.Object{}
	for _, encoded := range body.Notifications {
		var notification struct {
			ID     string `json:"notif_id"`
			Tokens [1]string
		}
		_ = json.Unmarshal(encoded, &notification)
		if reason, isFailed := g.tokenErrors[notification.Tokens[0]]; isFailed {
			logs = append(logs, testenv.Object{"notif_id": notification.ID, "type": "failed-push", "error": reason})
		} else {
			g.delivered = append(g.delivered, encoded)
		}
	}
	_ = json.NewEncoder(writer).Encode(testenv.Object{"success": "ok", "counts": len(body.Notifications), "logs": logs})
}

func (g *gatewayStub) endOutage() {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.isDown, g.isDisabled, g.tokenErrors = false, false, nil
}

func (g *gatewayStub) listDelivered() []json.RawMessage {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.delivered)
}

// startWithGateway gives the seller the device "seller-phone".
func startWithGateway(t *testing.T, gateway *gatewayStub, platform string) *chatFixture {
	server := httptest.NewServer(gateway)
	t.Cleanup(server.Close)
	f := startChat(t, func(settings *config.Config, options *app.Options) {
		settings.PushGatewayURL, options.NewPushSender = server.URL, nil
	})
	registerDevice(f.seller, "seller-phone", platform).RequireStatus(http.StatusNoContent)
	return f
}

func TestTheGatewayGetsEachPlatformsFormat(t *testing.T) {
	for platform, expectedFields := range map[string]string{
		"ios": `"platform": 1, "topic": "app.dogear.mobile", "badge": 1, "sound": "default", "thread-id": "%[1]s",
			"collapse_id": "%[2]s", "data": {"body": {"conversationId": "%[1]s"}}`,
		"android": `"platform": 2, "data": {"conversationId": "%[1]s"},
			"android": {"priority": "high", "notification": {"channel_id": "messages", "tag": "%[1]s:%[2]s"}}`,
	} {
		t.Run(platform, func(t *testing.T) {
			gateway := &gatewayStub{}
			f := startWithGateway(t, gateway, platform)

			message := f.sendAsBuyer("Tuesday?")
			f.flushMessagePushes(f.seller)

			require.Len(t, gateway.listDelivered(), 1)
			assert.JSONEq(t, `{"notif_id": "0", "tokens": ["seller-phone"], "title": "Alex", "message": "Tuesday?", "priority": "high",`+
				fmt.Sprintf(expectedFields, f.conversationID, message.ID)+"}", string(gateway.listDelivered()[0]))
		})
	}
}

func TestARefusedTokenIsNotRetriedAndIsDeletedIfUnregistered(t *testing.T) {
	for reason, expectedDeviceCount := range map[string]int{
		"Unregistered": 0, "ExpiredToken": 0, "Requested entity was not found.": 0, "BadDeviceToken": 1,
	} {
		t.Run(reason, func(t *testing.T) {
			f := startWithGateway(t, &gatewayStub{tokenErrors: map[string]string{"seller-phone": reason}}, "ios")

			f.sendAsBuyer("Hello")
			f.flushMessagePushes(f.seller)

			assert.Equal(t, expectedDeviceCount, f.CountRows("push_devices"))
		})
	}
}

func TestAPushIsRetriedAfterAnOutage(t *testing.T) {
	for name, gateway := range map[string]*gatewayStub{
		"of the gateway":  {isDown: true},
		"of its platform": {isDisabled: true},
		"of APNs":         {tokenErrors: map[string]string{"seller-phone": `Post "/3/device/seller-phone": timeout`}},
	} {
		t.Run(name, func(t *testing.T) {
			f := startWithGateway(t, gateway, "ios")
			f.sendAsBuyer("Hello")
			f.Clock.Advance(2 * time.Second)
			testenv.WaitUntil(t, "the push has failed", func() bool { return strings.Contains(f.Logs.String(), "job failed") })

			gateway.endOutage()
			f.flushMessagePushes(f.seller)

			assert.Len(t, gateway.listDelivered(), 1)
			assert.NotContains(t, f.Logs.String(), "seller-phone")
		})
	}
}

func TestAFailingDeviceDoesNotRepeatThePushOnAWorkingOne(t *testing.T) {
	gateway := &gatewayStub{tokenErrors: map[string]string{"seller-phone": "InternalServerError"}}
	f := startWithGateway(t, gateway, "ios")
	registerDevice(f.CreateSession(f.seller, f.Instance), "seller-tablet", "android").RequireStatus(http.StatusNoContent)

	f.sendAsBuyer("Hello")
	f.flushMessagePushes(f.seller)

	assert.Len(t, gateway.listDelivered(), 1)
}
