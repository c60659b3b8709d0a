// Package realtime carries events from the transaction that causes them to every server instance.
package realtime

import (
	"encoding/json"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/database"
)

// channel is also named by the triggers in the migrations.
const channel = "dogear_events"

// Event names what changed, by ID only. PostgreSQL limits its JSON to 8,000 bytes, about 190 UserIDs.
type Event struct {
	Type string `json:"type"`
	// UserIDs are the recipients. Nil addresses every socket; an empty slice addresses none.
	UserIDs        []uuid.UUID `json:"userIds,omitzero"`
	SessionID      uuid.UUID   `json:"sessionId,omitzero"`
	MessageID      uuid.UUID   `json:"messageId,omitzero"`
	ConversationID uuid.UUID   `json:"conversationId,omitzero"`
	ListingID      uuid.UUID   `json:"listingId,omitzero"`
}

// Subscriber receives events in commit order. Its functions must not block.
type Subscriber struct {
	OnEvent func(Event)
	// OnConnectionChange reports false when events start being lost and true when they flow.
	OnConnectionChange func(isConnected bool)
}

// Publish delivers event to the subscribers of every instance if and when tx commits.
func Publish(tx *gorm.DB, event Event) error {
	payload, err := json.Marshal(event)
	if err != nil {
		return fmt.Errorf("encode %s event: %w", event.Type, err)
	}
	return tx.Exec("SELECT pg_notify(?, ?)", channel, string(payload)).Error
}

// Subscribe registers subscriber with a listener that is not running yet.
func Subscribe(listener *database.Listener, logger *slog.Logger, subscriber Subscriber) {
	listener.Subscribe(database.Subscription{
		Channel:            channel,
		OnConnectionChange: subscriber.OnConnectionChange,
		OnNotification: func(payload string) {
			var event Event
			if err := json.Unmarshal([]byte(payload), &event); err != nil {
				logger.Error("realtime event is malformed", "error", err)
				return
			}
			subscriber.OnEvent(event)
		},
	})
}
