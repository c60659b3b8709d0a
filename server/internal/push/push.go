// Package push sends notifications to students' phones.
package push

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"dogear/server/internal/account"
	"dogear/server/internal/apitypes"
)

// Sender is the boundary to the push service.
type Sender interface {
	// Register records that the device with token belongs to the user of session.
	Register(ctx context.Context, session account.Session, token string, platform apitypes.DevicePlatform) error
	// Send delivers notification to the devices of userID. An error means that a retry can succeed.
	Send(ctx context.Context, userID uuid.UUID, notification Notification) error
}

// Channel is an Android notification channel that the app creates.
type Channel string

// The channels.
const (
	ChannelMessages     Channel = "messages"
	ChannelMeetups      Channel = "meetups"
	ChannelCourseAlerts Channel = "course-alerts"
	ChannelPriceDrops   Channel = "price-drops"
)

// Target names the screen that a tap opens. One of its IDs is set.
type Target struct {
	ConversationID uuid.UUID `json:"conversationId,omitzero"`
	ListingID      uuid.UUID `json:"listingId,omitzero"`
}

func (t Target) getID() uuid.UUID {
	return cmp.Or(t.ConversationID, t.ListingID)
}

// Notification is one push.
type Notification struct {
	Target
	Title string
	Body  string
	// CollapseID makes a repeated delivery replace the first one on the phone. At most 64 bytes.
	CollapseID string
	Channel    Channel
}
