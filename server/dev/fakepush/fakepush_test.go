package fakepush

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dogear/server/internal/push"
)

func recordPush(recorder *Recorder, deviceToken, title string) int64 {
	notification := push.Notification{Target: push.Target{ListingID: uuid.Max}, Title: title, Body: "Body"}
	recorder.recordDelivery(push.Delivery{Notification: notification, DeviceToken: deviceToken})
	return recorder.lastID
}

func TestTheHandlerListsADevicesLaterPushes(t *testing.T) {
	recorder := &Recorder{}
	firstID := recordPush(recorder, "phone", "First")
	secondID := recordPush(recorder, "phone", "Second")
	recordPush(recorder, "tablet", "Third")
	response := httptest.NewRecorder()

	target := fmt.Sprintf("/dev/pushes?deviceToken=phone&after=%d", firstID)
	recorder.ServeHTTP(response, httptest.NewRequestWithContext(t.Context(), http.MethodGet, target, nil))

	expected := fmt.Sprintf(`{"items": [{"id": %d, "title": "Second", "body": "Body", "listingId": "%s"}]}`, secondID, uuid.Max)
	assert.JSONEq(t, expected, response.Body.String())
}

func TestIDsFollowTheClockAndFitAJavaScriptNumber(t *testing.T) {
	startedAt := time.Now()

	id := recordPush(&Recorder{}, "phone", "First")

	assert.GreaterOrEqual(t, id, startedAt.UnixMicro())
	assert.Less(t, id, int64(1)<<53)
}
