package chat

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/cursor"
	"dogear/server/internal/database"
)

// buildConversationQuery joins after filter has limited visible_conversations to one page.
func buildConversationQuery(filter string) string {
	return `
		SELECT c.id, c.listing_id, c.buyer_id, c.seller_id, c.last_message_at, c.last_message_preview,
			c.last_message_sender_id, c.last_sequence, c.unread_buyer, c.unread_seller, c.other_read_sequence,
			l.title, l.price_dollars, array_to_string(l.course_codes, ','), l.status, l.photo_keys[1],
			l.reserved_for_id IS NOT DISTINCT FROM c.buyer_id, l.closed_at,
			other.id, other.display_name, other.created_at, other.status,
			meetup.id, meetup.meetup_spot, meetup.meetup_at
		FROM (SELECT * FROM visible_conversations WHERE ` + filter + `) c
		JOIN listings l ON l.id = c.listing_id
		JOIN users other ON other.id = c.other_id
		LEFT JOIN messages meetup ON meetup.id = c.accepted_meetup_id
		ORDER BY c.last_message_at DESC, c.id DESC`
}

var (
	conversationByIDQuery      = buildConversationQuery("viewer_id = ? AND id = ?")
	conversationByListingQuery = buildConversationQuery("viewer_id = ? AND viewer_id = buyer_id AND listing_id = ?")
	conversationPageQuery      = buildConversationQuery(fmt.Sprintf(
		"viewer_id = ? AND (last_message_at, id) < (?, ?) ORDER BY last_message_at DESC, id DESC LIMIT %d", pageSize+1))

	// firstPagePosition sorts after every conversation.
	firstPagePosition = cursor.Position{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}
)

// GetConversation returns a conversation that userID can see.
func (s *Service) GetConversation(ctx context.Context, userID, conversationID uuid.UUID) (apitypes.Conversation, error) {
	return s.findConversation(ctx, conversationByIDQuery, userID, conversationID)
}

// ListConversations returns one page of the conversations of userID, latest message first.
func (s *Service) ListConversations(ctx context.Context, userID uuid.UUID, pageCursor *string) (apitypes.ConversationPage, error) {
	position, err := cursor.Decode(pageCursor)
	if err != nil {
		return apitypes.ConversationPage{}, err
	}
	if position == nil {
		position = &firstPagePosition
	}
	rows, err := s.queryConversations(ctx, conversationPageQuery, userID, position.Time, position.ID)
	if err != nil {
		return apitypes.ConversationPage{}, err
	}
	items, nextCursor := cursor.CutPage(rows, pageSize, func(last apitypes.Conversation) cursor.Position {
		return cursor.Position{Time: last.LastMessageAt, ID: last.ID}
	})
	return apitypes.ConversationPage{Items: items, NextCursor: nextCursor}, nil
}

func (s *Service) findConversation(ctx context.Context, query string, values ...any) (apitypes.Conversation, error) {
	conversations, err := s.queryConversations(ctx, query, values...)
	if err != nil {
		return apitypes.Conversation{}, err
	}
	if len(conversations) == 0 {
		return apitypes.Conversation{}, apperror.ErrNotFound
	}
	return conversations[0], nil
}

func (s *Service) queryConversations(ctx context.Context, query string, values ...any) ([]apitypes.Conversation, error) {
	conversations, err := database.CollectRows(s.db.WithContext(ctx).Raw(query, values...), s.scanConversation)
	if err != nil {
		return nil, fmt.Errorf("read conversations: %w", err)
	}
	return conversations, nil
}

func (s *Service) scanConversation(rows *sql.Rows, c *apitypes.Conversation) error {
	var (
		state      availability
		meetupID   uuid.NullUUID
		meetupSpot sql.NullString
		meetupAt   sql.NullTime
	)
	err := rows.Scan(&c.ID, &c.ListingID, &c.BuyerID, &c.SellerID, &c.LastMessageAt, &c.LastMessagePreview,
		&c.LastMessageSenderID, &c.LastSequence, &c.UnreadBuyer, &c.UnreadSeller, &c.OtherLastReadSequence,
		&c.Listing.Title, &c.Listing.PriceDollars, (*database.CommaList)(&c.Listing.CourseCodes), &c.Listing.Status,
		&c.Listing.PhotoKey, &c.Listing.IsReservedForBuyer, &state.listingClosedAt,
		&c.OtherUser.ID, &c.OtherUser.DisplayName, &c.OtherUser.CreatedAt, &state.otherStatus,
		&meetupID, &meetupSpot, &meetupAt)
	if err != nil {
		return err
	}
	c.ClosesAt, c.SendRestriction = state.getClosesAt(), state.getRestriction(s.db.NowFunc())
	if meetupID.Valid {
		c.AcceptedMeetup = &apitypes.Meetup{MessageID: meetupID.UUID, MeetupSpot: meetupSpot.String, MeetupAt: meetupAt.Time}
	}
	return nil
}
