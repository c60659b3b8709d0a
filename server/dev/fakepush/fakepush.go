// Package fakepush replaces the push gateway in development. The dev app polls it for its pushes.
package fakepush

import (
	"context"
	"encoding/json"
	"net/http"
	"strconv"
	"sync"
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/push"
)

const maxPushesPerDevice = 100

// Push is one recorded delivery.
type Push struct {
	push.Target
	// ID is at least the time in microseconds, so it grows across restarts and fits a JavaScript number.
	ID    int64  `json:"id"`
	Title string `json:"title"`
	Body  string `json:"body"`
}

// Recorder keeps deliveries per device token in memory. The zero value is ready to use.
type Recorder struct {
	mutex  sync.Mutex
	lastID int64
	pushes map[string][]Push
}

type sender struct {
	*push.Registry
	recorder *Recorder
}

// NewSender returns a push.Sender that records into r. It fits app.Options.NewPushSender.
func (r *Recorder) NewSender(registry *push.Registry) push.Sender {
	return sender{Registry: registry, recorder: r}
}

func (s sender) Send(ctx context.Context, userID uuid.UUID, notification push.Notification) error {
	deliveries, err := s.ListDeliveries(ctx, userID, notification)
	for _, delivery := range deliveries {
		s.recorder.recordDelivery(delivery)
	}
	return err
}

func (r *Recorder) recordDelivery(delivery push.Delivery) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.pushes == nil {
		r.pushes = map[string][]Push{}
	}
	r.lastID = max(r.lastID+1, time.Now().UnixMicro())
	pushes := r.pushes[delivery.DeviceToken]
	pushes = append(pushes, Push{Target: delivery.Target, ID: r.lastID, Title: delivery.Title, Body: delivery.Body})
	r.pushes[delivery.DeviceToken] = pushes[max(0, len(pushes)-maxPushesPerDevice):]
}

// ListPushes returns the pushes of deviceToken whose ID is above afterID, oldest first.
func (r *Recorder) ListPushes(deviceToken string, afterID int64) []Push {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	pushes := []Push{}
	for _, recorded := range r.pushes[deviceToken] {
		if recorded.ID > afterID {
			pushes = append(pushes, recorded)
		}
	}
	return pushes
}

// ServeHTTP answers GET /dev/pushes?deviceToken=T&after=ID. Without a valid `after` it lists all.
func (r *Recorder) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	query := request.URL.Query()
	afterID, _ := strconv.ParseInt(query.Get("after"), 10, 64)
	writer.Header().Set("Content-Type", "application/json")
	writer.Header().Set("Cache-Control", "no-store")
	_ = json.NewEncoder(writer).Encode(map[string][]Push{"items": r.ListPushes(query.Get("deviceToken"), afterID)})
}
