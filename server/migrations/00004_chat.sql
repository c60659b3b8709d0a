-- +goose Up
CREATE TABLE conversations (
    id                     uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    listing_id             uuid        NOT NULL REFERENCES listings,
    buyer_id               uuid        NOT NULL REFERENCES users,
    seller_id              uuid        NOT NULL REFERENCES users,
    -- True from the first message by a user; the seller sees the conversation only then.
    is_started             boolean     NOT NULL DEFAULT false,
    last_sequence          integer     NOT NULL DEFAULT 0,
    last_message_at        timestamptz NOT NULL DEFAULT now(),
    last_message_preview   text        NOT NULL DEFAULT '',
    last_message_sender_id uuid,
    buyer_read_sequence    integer     NOT NULL DEFAULT 0,
    seller_read_sequence   integer     NOT NULL DEFAULT 0,
    unread_buyer           integer     NOT NULL DEFAULT 0 CHECK (unread_buyer >= 0),
    unread_seller          integer     NOT NULL DEFAULT 0 CHECK (unread_seller >= 0),
    accepted_meetup_id     uuid,
    created_at             timestamptz NOT NULL DEFAULT now(),
    UNIQUE (listing_id, buyer_id),
    CHECK (buyer_id <> seller_id)
);
CREATE INDEX conversations_buyer_id ON conversations (buyer_id);
CREATE INDEX conversations_seller_id ON conversations (seller_id);

CREATE TABLE messages (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    conversation_id uuid        NOT NULL REFERENCES conversations,
    sender_id       uuid REFERENCES users,
    -- For a system message, the name of the event that caused it.
    client_id       text        NOT NULL,
    sequence        integer     NOT NULL,
    kind            text        NOT NULL CHECK (kind IN ('text', 'meetup', 'system')),
    body            text        NOT NULL CHECK (char_length(body) BETWEEN 1 AND 1000),
    meetup_spot     text,
    meetup_at       timestamptz,
    meetup_state    text CHECK (meetup_state IN ('proposed', 'accepted', 'declined', 'superseded')),
    created_at      timestamptz NOT NULL DEFAULT now(),
    UNIQUE (conversation_id, sequence),
    UNIQUE (sender_id, client_id),
    CHECK ((kind = 'system') = (sender_id IS NULL)),
    CHECK (num_nonnulls(meetup_spot, meetup_at, meetup_state) = CASE kind WHEN 'meetup' THEN 3 ELSE 0 END)
);
CREATE UNIQUE INDEX messages_system_event ON messages (conversation_id, client_id)
    WHERE kind = 'system';
CREATE UNIQUE INDEX messages_open_meetup ON messages (conversation_id)
    WHERE meetup_state = 'proposed';

ALTER TABLE conversations ADD FOREIGN KEY (accepted_meetup_id) REFERENCES messages;
