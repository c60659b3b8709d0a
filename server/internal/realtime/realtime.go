// Package realtime carries events from the transaction that causes them to every server instance.
package realtime

import (
	"encoding/json"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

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

// Publish delivers events, in order, to the subscribers of every instance if and when tx commits.
func Publish(tx *gorm.DB, events ...Event) error {
	return tx.Exec("SELECT ?", BuildPublishExpression(events...)).Error
}

// BuildPublishExpression returns a scalar subquery that publishes events when it is evaluated, so
// that a statement can write and publish in one round trip.
func BuildPublishExpression(events ...Event) clause.Expr {
	payloads := make(database.TextArray, len(events))
	for index, event := range events {
		// Marshal cannot fail on strings and UUIDs.
		payload, _ := json.Marshal(event)
		payloads[index] = string(payload)
	}
	return gorm.Expr("(SELECT count(pg_notify(?, payload)) FROM unnest(?::text[]) payload)", channel, payloads)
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
