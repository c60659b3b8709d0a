package socket

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/gorilla/websocket"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/realtime"
)

// A broadcast is paced, because thousands of runnable writers would queue ahead of chat messages.
const (
	broadcastChunkSize  = 64
	broadcastChunkDelay = time.Millisecond
)

func (h *Hub) deliverBroadcasts(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case event := <-h.broadcasts:
			if err := h.broadcastListing(ctx, event); err != nil && ctx.Err() == nil {
				h.options.Logger.Error("listing event was not delivered", "error", err)
				h.registry.closeAll(websocket.CloseTryAgainLater)
			}
		}
	}
}

func (h *Hub) broadcastListing(ctx context.Context, event realtime.Event) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	broadcast, err := h.options.Listings.GetBroadcast(ctx, event.ListingID)
	if errors.Is(err, apperror.ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	frame := encodeFrame(buildListingFrame(event.Type, broadcast.Listing))
	for index, c := range h.registry.listAll() {
		if index > 0 && index%broadcastChunkSize == 0 {
			time.Sleep(broadcastChunkDelay)
		}
		if !slices.Contains(broadcast.ExcludedUserIDs, c.session.UserID) {
			c.send(frame)
		}
	}
	return nil
}

// buildListingFrame sends only the status of a new listing that was removed before its broadcast.
func buildListingFrame(eventType string, listing apitypes.Listing) any {
	if eventType == eventListingNew && listing.Status != apitypes.ListingStatusRemoved {
		return apitypes.ListingNewEvent{Type: apitypes.ListingNewEventTypeListingNew, Listing: listing}
	}
	return apitypes.ListingUpdatedEvent{
		Type:      apitypes.ListingUpdatedEventTypeListingUpdated,
		ListingID: listing.ID,
		Status:    listing.Status,
	}
}
