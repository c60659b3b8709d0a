package socket

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/listing"
	"dogear/server/internal/realtime"
)

// The realtime events that no conversation causes.
const (
	eventSessionEnded   = "session.ended"
	eventUserSuspended  = "user.suspended"
	eventUserDeleted    = "user.deleted"
	eventUserVisibility = string(apitypes.UserVisibilityEventTypeUserVisibility)
	eventListingNew     = listing.EventNew
	eventListingUpdated = string(apitypes.ListingUpdatedEventTypeListingUpdated)
)

const maxBatchSize = 128

// routeEvent runs on the listener's goroutine. It ends sessions at once, and queues an event that
// needs a query only if one of its recipients has a socket on this instance.
func (h *Hub) routeEvent(event realtime.Event) {
	switch event.Type {
	// A suspension publishes this before session.ended, so its close code wins.
	case eventUserSuspended:
		h.registry.closeUsers(event.UserIDs, closeSuspended)
	case eventUserDeleted:
		h.registry.closeUsers(event.UserIDs, closeSessionEnded)
	case eventSessionEnded:
		h.closeSession(event)
	case eventListingNew, eventListingUpdated:
		if !h.registry.isEmpty() && !tryEnqueue(h.broadcasts, event) {
			h.registry.closeAll(websocket.CloseTryAgainLater)
		}
	case eventUserVisibility:
		h.enqueueUserEvent(event)
	default:
		if event.ConversationID != uuid.Nil {
			event.UserIDs = slices.DeleteFunc(slices.Clone(event.UserIDs), func(id uuid.UUID) bool { return !h.hasSocket(id) })
			h.enqueueUserEvent(event)
		}
	}
}

func (h *Hub) closeSession(event realtime.Event) {
	for _, userID := range event.UserIDs {
		for _, c := range h.registry.listByUser(userID) {
			if c.session.ID == event.SessionID {
				c.close(closeSessionEnded)
			}
		}
	}
}

func (h *Hub) hasSocket(userID uuid.UUID) bool {
	return len(h.registry.listByUser(userID)) > 0
}

func (h *Hub) enqueueUserEvent(event realtime.Event) {
	if slices.ContainsFunc(event.UserIDs, h.hasSocket) && !tryEnqueue(h.userEvents, event) {
		h.registry.closeUsers(event.UserIDs, websocket.CloseTryAgainLater)
	}
}

func tryEnqueue(queue chan<- realtime.Event, event realtime.Event) bool {
	select {
	case queue <- event:
		return true
	default:
		return false
	}
}

// deliverUserEvents loads all waiting events together, so a backlog takes few statements.
func (h *Hub) deliverUserEvents(ctx context.Context) {
	for {
		var batch []realtime.Event
		select {
		case <-ctx.Done():
			return
		case event := <-h.userEvents:
			batch = append(batch, event)
		}
		for len(h.userEvents) > 0 && len(batch) < maxBatchSize {
			batch = append(batch, <-h.userEvents)
		}
		if err := h.deliverBatch(ctx, batch); err != nil && ctx.Err() == nil {
			h.options.Logger.Error("socket events were not delivered", "event_count", len(batch), "error", err)
			for _, event := range batch {
				h.registry.closeUsers(event.UserIDs, websocket.CloseTryAgainLater)
			}
		}
	}
}

func (h *Hub) deliverBatch(ctx context.Context, batch []realtime.Event) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	for len(batch) > 0 {
		var err error
		eventCount := slices.IndexFunc(batch, func(event realtime.Event) bool { return event.Type == eventUserVisibility })
		switch eventCount {
		case -1:
			return h.deliverConversationEvents(ctx, batch)
		case 0:
			eventCount, err = 1, h.deliverVisibility(ctx, batch[0].UserIDs[0], batch[0].UserIDs[1])
		default:
			err = h.deliverConversationEvents(ctx, batch[:eventCount])
		}
		if err != nil {
			return err
		}
		batch = batch[eventCount:]
	}
	return nil
}

func (h *Hub) deliverConversationEvents(ctx context.Context, events []realtime.Event) error {
	deliveries, err := h.options.Chat.LoadDeliveries(ctx, events)
	for _, delivery := range deliveries {
		h.registry.sendToUser(delivery.UserID, delivery.Frame)
	}
	return err
}

func (h *Hub) deliverVisibility(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	isBlocked, err := h.options.Chat.IsBlocked(ctx, blockerID, blockedID)
	if err != nil {
		return err
	}
	for recipientID, otherID := range map[uuid.UUID]uuid.UUID{blockerID: blockedID, blockedID: blockerID} {
		h.registry.sendToUser(recipientID, apitypes.UserVisibilityEvent{
			Type:      apitypes.UserVisibilityEventTypeUserVisibility,
			UserID:    otherID,
			IsVisible: !isBlocked,
		})
	}
	return nil
}
