package apitest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/push"
	"dogear/server/internal/testenv"
)

type deviceFixture struct {
	*testenv.Env
	t        *testing.T
	maya     *testenv.Student
	registry *push.Registry
}

func startWithDevice(t *testing.T) *deviceFixture {
	env := testenv.Start(t)
	f := &deviceFixture{Env: env, t: t, maya: env.CreateStudent("Maya"), registry: push.NewRegistry(env.DB)}
	registerDevice(f.maya, "phone", "ios").RequireStatus(http.StatusNoContent)
	return f
}

func registerDevice(student *testenv.Student, deviceToken, platform string) testenv.Response {
	return student.Post("/me/devices", testenv.Object{"deviceToken": deviceToken, "platform": platform})
}

func (f *deviceFixture) listDeliveries(student *testenv.Student, channel push.Channel) []push.Delivery {
	f.t.Helper()
	notification := push.Notification{Target: push.Target{ConversationID: uuid.Max}, Title: "Alex", Body: "Tuesday?", Channel: channel}
	deliveries, err := f.registry.ListDeliveries(f.t.Context(), student.ID, notification)
	require.NoError(f.t, err)
	return deliveries
}

func TestEachSessionHasItsOwnDevice(t *testing.T) {
	f := startWithDevice(t)

	registerDevice(f.maya, "phone", "ios").RequireStatus(http.StatusNoContent)
	registerDevice(f.CreateSession(f.maya, f.Instance), "tablet", "android").RequireStatus(http.StatusNoContent)

	assert.Len(t, f.listDeliveries(f.maya, push.ChannelPriceDrops), 2)
}

func TestARotatedTokenReplacesTheOldOne(t *testing.T) {
	f := startWithDevice(t)

	registerDevice(f.maya, "rotated", "ios").RequireStatus(http.StatusNoContent)

	deliveries := f.listDeliveries(f.maya, push.ChannelMessages)
	require.Len(t, deliveries, 1)
	assert.Equal(t, "rotated", deliveries[0].DeviceToken)
}

func TestAnotherAccountsSignInTakesOverTheDevice(t *testing.T) {
	f := startWithDevice(t)
	alex := f.CreateStudent("Alex")

	registerDevice(alex, "phone", "ios").RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listDeliveries(f.maya, push.ChannelMessages))
	assert.Len(t, f.listDeliveries(alex, push.ChannelMessages), 1)
}

func TestAnInvalidDeviceIsRefused(t *testing.T) {
	f := startWithDevice(t)

	registerDevice(f.maya, "", "ios").RequireFieldError("deviceToken")
	registerDevice(f.maya, strings.Repeat("a", 1001), "ios").RequireFieldError("deviceToken")
	registerDevice(f.maya, "phone", "web").RequireFieldError("platform")
}

func TestASignedOutDeviceGetsMessagePushesWithoutNameOrText(t *testing.T) {
	f := startWithDevice(t)

	f.Exec("UPDATE sessions SET ended_at = now()")

	assert.Equal(t, []push.Delivery{{
		DeviceToken: "phone",
		Platform:    apitypes.DevicePlatformIos,
		Notification: push.Notification{
			Target:  push.Target{ConversationID: uuid.Max},
			Title:   "New message",
			Body:    "Sign in to Dogear to read it.",
			Channel: push.ChannelMessages,
		},
	}}, f.listDeliveries(f.maya, push.ChannelMessages))
}

func TestASignedOutDeviceGetsNoOtherPush(t *testing.T) {
	f := startWithDevice(t)

	f.Exec("UPDATE sessions SET expires_at = now()")

	for _, channel := range []push.Channel{push.ChannelMeetups, push.ChannelCourseAlerts, push.ChannelPriceDrops} {
		assert.Empty(t, f.listDeliveries(f.maya, channel), channel)
	}
}

func TestASignedOutDeviceGetsPushesFor30Days(t *testing.T) {
	f := startWithDevice(t)

	f.Exec("UPDATE sessions SET ended_at = now() - interval '29 days'")
	assert.Len(t, f.listDeliveries(f.maya, push.ChannelMessages), 1)

	f.Exec("UPDATE sessions SET ended_at = now() - interval '721 hours'")
	assert.Empty(t, f.listDeliveries(f.maya, push.ChannelMessages))
}

func TestASuspendedUsersDeviceGetsNoPush(t *testing.T) {
	f := startWithDevice(t)

	f.Exec("UPDATE users SET status = 'suspended'")

	assert.Empty(t, f.listDeliveries(f.maya, push.ChannelMessages))
}
