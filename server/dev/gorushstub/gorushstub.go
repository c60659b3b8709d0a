// Package gorushstub answers as gorush does with core.sync: status 200, and failures in `logs`.
package gorushstub

import (
	"encoding/json"
	"net/http"
	"slices"
	"sync"
	"time"
)

// Push is one notification that was delivered to one device.
type Push struct {
	DeviceToken string
	Body        string
	ReceivedAt  time.Time
	// JSON is the notification as the server sent it.
	JSON json.RawMessage
}

// Faults selects the failures to report. The zero value delivers everything.
type Faults struct {
	// IsDown makes every request fail.
	IsDown bool
	// IsDisabled drops notifications silently, as for a platform that is not enabled.
	IsDisabled bool
	// TokenErrors maps a device token to the error that APNs or FCM reports for it.
	TokenErrors map[string]string
}

// Handler serves POST /api/push. Its zero value is ready, and it is safe for concurrent use.
type Handler struct {
	mutex  sync.Mutex
	faults Faults
	pushes []Push
}

// SetFaults applies faults to later requests.
func (h *Handler) SetFaults(faults Faults) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.faults = faults
}

// ListPushes returns all pushes delivered so far, oldest first.
func (h *Handler) ListPushes() []Push {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Clone(h.pushes)
}

func (h *Handler) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	var body struct{ Notifications []json.RawMessage }
	err := json.NewDecoder(request.Body).Decode(&body)

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if err != nil || h.faults.IsDown || request.URL.Path != "/api/push" {
		writer.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	if h.faults.IsDisabled {
		body.Notifications = nil
	}
	logs := []map[string]string{}
	for _, encoded := range body.Notifications {
		var notification struct {
			ID      string `json:"notif_id"`
			Tokens  [1]string
			Message string
		}
		_ = json.Unmarshal(encoded, &notification)
		if reason, isFailed := h.faults.TokenErrors[notification.Tokens[0]]; isFailed {
			logs = append(logs, map[string]string{"notif_id": notification.ID, "type": "failed-push", "error": reason})
		} else {
			h.pushes = append(h.pushes, Push{notification.Tokens[0], notification.Message, time.Now(), encoded})
		}
	}
	_ = json.NewEncoder(writer).Encode(map[string]any{"success": "ok", "counts": len(body.Notifications), "logs": logs})
}
