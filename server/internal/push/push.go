// Package push sends notifications to students' phones.
package push

import (
	"context"

	"github.com/google/uuid"
)

// Sender is the boundary to the push service.
type Sender interface {
	// Register records that the device with token belongs to userID. platform is ios or android.
	Register(ctx context.Context, userID uuid.UUID, token, platform string) error
	// Send delivers notification to the devices of userID. An error means that a retry can succeed.
	Send(ctx context.Context, userID uuid.UUID, notification Notification) error
}

// Notification is one push. Either ConversationID or ListingID names the screen that a tap opens.
type Notification struct {
	ConversationID uuid.UUID `json:"conversationId,omitzero"`
	ListingID      uuid.UUID `json:"listingId,omitzero"`
	Title          string    `json:"title"`
	Body           string    `json:"body"`
	// CollapseID makes a repeated delivery replace the first one on the phone.
	CollapseID string `json:"collapseId"`
	// Channel is the Android notification channel.
	Channel string `json:"channel"`
}
