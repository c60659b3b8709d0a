package chat

import (
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/account"
	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
)

// lockedConversation is a conversation whose row lock the transaction holds, as seen by the
// participant who acts on it.
type lockedConversation struct {
	id           uuid.UUID
	actorID      uuid.UUID
	otherID      uuid.UUID
	lastSequence int
}

// writeState is what decides a write. It is read after the locks, because the snapshot of the
// locking statement predates the transactions that it waited for.
type writeState struct {
	availability
	actorStatus apitypes.UserStatus
	// originalMessageID is the actor's earlier message with the same client ID.
	originalMessageID uuid.NullUUID
	// rateWindowStart is the time of the actor's maxMessagesPerWindow-th latest message.
	rateWindowStart sql.NullTime
}

// lockConversation also locks the actor, which serializes their sends across conversations.
func lockConversation(tx *gorm.DB, actorID, conversationID uuid.UUID) (lockedConversation, error) {
	locked := lockedConversation{id: conversationID, actorID: actorID}
	err := tx.Raw(`
		SELECT CASE actor.id WHEN c.buyer_id THEN c.seller_id ELSE c.buyer_id END, c.last_sequence
		FROM users actor, conversations c
		WHERE actor.id = ? AND c.id = ? AND (c.buyer_id = actor.id OR (c.seller_id = actor.id AND c.is_started))
		FOR NO KEY UPDATE OF actor, c`, actorID, conversationID).Row().Scan(&locked.otherID, &locked.lastSequence)
	if errors.Is(err, sql.ErrNoRows) {
		return locked, apperror.ErrNotFound
	}
	if err != nil {
		return locked, fmt.Errorf("lock conversation: %w", err)
	}
	return locked, nil
}

var writeStateQuery = fmt.Sprintf(`
	SELECT actor.status, other.status, l.closed_at,
		EXISTS (SELECT FROM get_blocked_user_ids(actor.id) blocked_id WHERE blocked_id = other.id),
		(SELECT id FROM messages WHERE sender_id = actor.id AND client_id = ?),
		(SELECT created_at FROM messages WHERE sender_id = actor.id AND created_at > ?
		 ORDER BY created_at DESC OFFSET %d LIMIT 1)
	FROM conversations c JOIN listings l ON l.id = c.listing_id, users actor, users other
	WHERE c.id = ? AND actor.id = ? AND other.id = ?`, maxMessagesPerWindow-1)

func (c lockedConversation) readWriteState(tx *gorm.DB, clientID string, now time.Time) (writeState, error) {
	var state writeState
	err := tx.Raw(writeStateQuery, clientID, now.Add(-rateWindow), c.id, c.actorID, c.otherID).Row().Scan(
		&state.actorStatus, &state.otherStatus, &state.listingClosedAt, &state.isBlocked,
		&state.originalMessageID, &state.rateWindowStart)
	if err != nil {
		return state, fmt.Errorf("read conversation state: %w", err)
	}
	return state, nil
}

func (s writeState) checkWritable(now time.Time) error {
	switch restriction := s.getRestriction(now); {
	case s.actorStatus == apitypes.UserStatusSuspended:
		return account.ErrSuspended
	case s.actorStatus != apitypes.UserStatusActive:
		return account.ErrUnauthorized
	case restriction != nil:
		return restrictionErrors[*restriction]
	default:
		return nil
	}
}
