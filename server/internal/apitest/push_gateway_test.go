package apitest

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/dev/gorushstub"
	"dogear/server/internal/app"
	"dogear/server/internal/config"
	"dogear/server/internal/testenv"
)

// startWithGateway gives the seller the device "seller-phone".
func startWithGateway(t *testing.T, faults gorushstub.Faults, platform string) (*chatFixture, *gorushstub.Handler) {
	gateway := &gorushstub.Handler{}
	gateway.SetFaults(faults)
	server := httptest.NewServer(gateway)
	t.Cleanup(server.Close)
	f := startChat(t, func(settings *config.Config, options *app.Options) {
		settings.PushGatewayURL, options.NewPushSender = server.URL, nil
	})
	registerDevice(f.seller, "seller-phone", platform).RequireStatus(http.StatusNoContent)
	return f, gateway
}

func TestTheGatewayGetsEachPlatformsFormat(t *testing.T) {
	for platform, expectedFields := range map[string]string{
		"ios": `"platform": 1, "topic": "app.dogear.mobile", "badge": 1, "sound": "default", "thread-id": "%[1]s",
			"collapse_id": "%[2]s", "data": {"body": {"conversationId": "%[1]s"}}`,
		"android": `"platform": 2, "data": {"conversationId": "%[1]s"},
			"android": {"priority": "high", "notification": {"channel_id": "messages", "tag": "%[1]s:%[2]s"}}`,
	} {
		t.Run(platform, func(t *testing.T) {
			f, gateway := startWithGateway(t, gorushstub.Faults{}, platform)

			message := f.sendAsBuyer("Tuesday?")
			f.flushMessagePushes(f.seller)

			require.Len(t, gateway.ListPushes(), 1)
			assert.JSONEq(t, `{"notif_id": "0", "tokens": ["seller-phone"], "title": "Alex", "message": "Tuesday?", "priority": "high",`+
				fmt.Sprintf(expectedFields, f.conversationID, message.ID)+"}", string(gateway.ListPushes()[0].JSON))
		})
	}
}

func TestARefusedTokenIsNotRetriedAndIsDeletedIfUnregistered(t *testing.T) {
	for reason, expectedDeviceCount := range map[string]int{
		"Unregistered": 0, "ExpiredToken": 0, "Requested entity was not found.": 0, "BadDeviceToken": 1,
	} {
		t.Run(reason, func(t *testing.T) {
			f, _ := startWithGateway(t, gorushstub.Faults{TokenErrors: map[string]string{"seller-phone": reason}}, "ios")

			f.sendAsBuyer("Hello")
			f.flushMessagePushes(f.seller)

			assert.Equal(t, expectedDeviceCount, f.CountRows("push_devices"))
		})
	}
}

func TestAPushIsRetriedAfterAnOutage(t *testing.T) {
	for name, faults := range map[string]gorushstub.Faults{
		"of the gateway":  {IsDown: true},
		"of its platform": {IsDisabled: true},
		"of APNs":         {TokenErrors: map[string]string{"seller-phone": `Post "/3/device/seller-phone": timeout`}},
	} {
		t.Run(name, func(t *testing.T) {
			f, gateway := startWithGateway(t, faults, "ios")
			f.sendAsBuyer("Hello")
			f.Clock.Advance(2 * time.Second)
			testenv.WaitUntil(t, "the push has failed", func() bool { return strings.Contains(f.Logs.String(), "job failed") })

			gateway.SetFaults(gorushstub.Faults{})
			f.flushMessagePushes(f.seller)

			assert.Len(t, gateway.ListPushes(), 1)
			assert.NotContains(t, f.Logs.String(), "seller-phone")
		})
	}
}

func TestAFailingDeviceDoesNotRepeatThePushOnAWorkingOne(t *testing.T) {
	faults := gorushstub.Faults{TokenErrors: map[string]string{"seller-phone": "InternalServerError"}}
	f, gateway := startWithGateway(t, faults, "ios")
	registerDevice(f.CreateSession(f.seller, f.Instance), "seller-tablet", "android").RequireStatus(http.StatusNoContent)

	f.sendAsBuyer("Hello")
	f.flushMessagePushes(f.seller)

	assert.Len(t, gateway.ListPushes(), 1)
}
