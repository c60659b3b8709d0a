-- +goose Up
CREATE TABLE listings (
    id                     uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seller_id              uuid        NOT NULL REFERENCES users,
    client_id              text,
    title                  text        NOT NULL CHECK (char_length(title) BETWEEN 3 AND 120),
    authors                text CHECK (char_length(authors) <= 120),
    edition                text CHECK (char_length(edition) <= 30),
    isbn                   text,
    isbn13                 text,
    course_codes           text[]      NOT NULL CHECK (cardinality(course_codes) BETWEEN 1 AND 3),
    condition              text        NOT NULL
                                       CHECK (condition IN ('new', 'like_new', 'good', 'fair', 'poor')),
    access_code            text CHECK (access_code IN ('unused', 'used', 'none')),
    price_dollars          integer     NOT NULL CHECK (price_dollars BETWEEN 0 AND 500),
    previous_price_dollars integer CHECK (previous_price_dollars > price_dollars),
    notes                  text        NOT NULL DEFAULT '' CHECK (char_length(notes) <= 500),
    photo_keys             text[]      NOT NULL,
    status                 text        NOT NULL DEFAULT 'active'
                                       CHECK (status IN ('active', 'reserved', 'sold', 'removed')),
    reserved_for_id        uuid REFERENCES users,
    -- Written by search.BuildText.
    search_text            text        NOT NULL,
    -- Split as search.SplitWords does.
    search_words           tsvector GENERATED ALWAYS AS (array_to_tsvector(array_remove(
                               regexp_split_to_array(replace(search_text, '''', ''), '[^a-z0-9\u0080-\U0010ffff]+'),
                               ''))) STORED,
    created_at             timestamptz NOT NULL DEFAULT now(),
    updated_at             timestamptz NOT NULL DEFAULT now(),
    closed_at              timestamptz,
    UNIQUE (seller_id, client_id),
    CHECK (status = 'removed' OR cardinality(photo_keys) BETWEEN 1 AND 4)
);
-- Every sort is descending in all of its keys, so that one row comparison continues a page. The
-- included columns let a search test rows in sort order without reading the table.
CREATE INDEX listings_open_newest ON listings (created_at DESC, id DESC)
    INCLUDE (seller_id, search_text) WHERE status IN ('active', 'reserved');
CREATE INDEX listings_open_price_asc ON listings ((-price_dollars) DESC, created_at DESC, id DESC)
    INCLUDE (price_dollars, seller_id, search_text) WHERE status IN ('active', 'reserved');
CREATE INDEX listings_open_price_desc ON listings (price_dollars DESC, created_at DESC, id DESC)
    INCLUDE (seller_id, search_text) WHERE status IN ('active', 'reserved');
CREATE INDEX listings_isbn13 ON listings (isbn13, price_dollars) WHERE status <> 'removed';
CREATE INDEX listings_seller_status ON listings (seller_id, status, closed_at DESC, id DESC);

CREATE INDEX users_suspended ON users (id) WHERE status = 'suspended';

-- The sellers whose listings viewer_id cannot see. A deleted account has only removed listings.
-- +goose StatementBegin
CREATE FUNCTION get_hidden_seller_ids(viewer_id uuid) RETURNS SETOF uuid
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM get_blocked_user_ids(viewer_id)
    UNION ALL
    SELECT id FROM users WHERE status = 'suspended'
$$;
-- +goose StatementEnd

CREATE TABLE uploads (
    key         text PRIMARY KEY,
    uploader_id uuid        NOT NULL REFERENCES users,
    listing_id  uuid REFERENCES listings,
    created_at  timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX uploads_uploader_id ON uploads (uploader_id);
CREATE INDEX uploads_listing_id ON uploads (listing_id);

CREATE TABLE saved_listings (
    user_id    uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    listing_id uuid        NOT NULL REFERENCES listings,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, listing_id)
);
CREATE INDEX saved_listings_newest ON saved_listings (user_id, created_at DESC, listing_id DESC);
CREATE INDEX saved_listings_listing_id ON saved_listings (listing_id);

CREATE TABLE catalog_books (
    course_code text COLLATE "C" NOT NULL,
    isbn13      text NOT NULL,
    title       text NOT NULL,
    authors     text,
    edition     text,
    is_required boolean,
    PRIMARY KEY (course_code, isbn13)
);
CREATE INDEX catalog_books_isbn13 ON catalog_books (isbn13);

-- Deleting an uploads row is the only way to delete a photo.
-- +goose StatementBegin
CREATE FUNCTION enqueue_photo_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO job_outbox (kind, payload) VALUES ('photo.delete', jsonb_build_object('key', OLD.key));
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER uploads_deleted AFTER DELETE ON uploads
    FOR EACH ROW EXECUTE FUNCTION enqueue_photo_deletion();

-- The owner's status change and a moderator's UPDATE both take this path.
-- +goose StatementBegin
CREATE FUNCTION handle_listing_status_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.status = 'removed' OR (OLD.status = 'sold' AND NEW.status <> 'removed') THEN
        RAISE EXCEPTION 'listing status cannot change from % to %', OLD.status, NEW.status
            USING ERRCODE = 'check_violation', CONSTRAINT = 'listings_status_transition';
    END IF;

    NEW.updated_at := now();
    IF NEW.status IN ('active', 'removed') THEN
        NEW.reserved_for_id := NULL;
    END IF;
    IF NEW.status IN ('sold', 'removed') THEN
        NEW.closed_at := coalesce(OLD.closed_at, now());
    END IF;
    IF NEW.status = 'removed' THEN
        NEW.photo_keys := '{}';
        DELETE FROM uploads WHERE listing_id = NEW.id;
        DELETE FROM saved_listings WHERE listing_id = NEW.id;
    END IF;

    INSERT INTO job_outbox (kind, payload)
    VALUES ('listing.changed', jsonb_build_object('listingId', NEW.id, 'status', NEW.status));
    PERFORM pg_notify('dogear_events', json_build_object(
        'type', 'listing.updated', 'listingId', NEW.id)::text);
    RETURN NEW;
END $$;
-- +goose StatementEnd

CREATE TRIGGER listings_status_changed BEFORE UPDATE OF status ON listings
    FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION handle_listing_status_change();
