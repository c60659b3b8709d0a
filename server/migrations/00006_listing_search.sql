-- +goose Up

-- One row per course of an open listing. An index on the array could not return a page in order.
CREATE TABLE listing_courses (
    listing_id    uuid             NOT NULL REFERENCES listings ON DELETE CASCADE,
    course_code   text COLLATE "C" NOT NULL,
    price_dollars integer          NOT NULL,
    created_at    timestamptz      NOT NULL,
    PRIMARY KEY (listing_id, course_code)
);
CREATE INDEX listing_courses_newest ON listing_courses (course_code, created_at DESC, listing_id DESC);
CREATE INDEX listing_courses_price_asc
    ON listing_courses (course_code, (-price_dollars) DESC, created_at DESC, listing_id DESC)
    INCLUDE (price_dollars);
CREATE INDEX listing_courses_price_desc
    ON listing_courses (course_code, price_dollars DESC, created_at DESC, listing_id DESC);

-- +goose StatementBegin
CREATE FUNCTION update_listing_courses() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' THEN
        DELETE FROM listing_courses WHERE listing_id = NEW.id;
    END IF;
    IF NEW.status IN ('active', 'reserved') THEN
        INSERT INTO listing_courses (listing_id, course_code, price_dollars, created_at)
        SELECT DISTINCT NEW.id, unnest(NEW.course_codes), NEW.price_dollars, NEW.created_at;
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER listings_courses_changed
    AFTER INSERT OR UPDATE OF course_codes, price_dollars, created_at, status ON listings
    FOR EACH ROW EXECUTE FUNCTION update_listing_courses();

-- The five characters from each position. Unlike trigrams, they keep punctuation, are rarely shared
-- by unrelated words, and find one or two characters too, as a prefix.
-- +goose StatementBegin
CREATE FUNCTION get_search_grams(search_text text) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 1000 AS $$
    SELECT array_to_tsvector(ARRAY(
        SELECT substr(search_text, start, 5) FROM generate_series(1, char_length(search_text)) AS start))
$$;
-- +goose StatementEnd

-- With fastupdate, every search would also scan the list of pending entries.
CREATE INDEX listings_open_grams ON listings USING gin (get_search_grams(search_text))
    WITH (fastupdate = off) WHERE status IN ('active', 'reserved');
CREATE INDEX listings_open_words ON listings USING gin (search_words)
    WITH (fastupdate = off) WHERE status IN ('active', 'reserved');

-- The words of open listings that a typo can be corrected to: those without a digit.
CREATE TABLE search_vocabulary (
    word          text PRIMARY KEY,
    listing_count integer NOT NULL
);

-- The word itself, and the word with each character replaced by _.
-- +goose StatementBegin
CREATE FUNCTION get_word_patterns(word text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 1000 AS $$
    SELECT word || ARRAY(
        SELECT overlay(word PLACING '_' FROM start) FROM generate_series(1, char_length(word)) AS start)
$$;
-- +goose StatementEnd

CREATE INDEX search_vocabulary_patterns ON search_vocabulary USING gin (get_word_patterns(word))
    WITH (fastupdate = off);

-- It runs once per statement and locks words in order, so concurrent writers cannot deadlock.
-- +goose StatementBegin
CREATE FUNCTION update_search_vocabulary() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    added   tsvector[];
    removed tsvector[];
    unused  text[];
BEGIN
    added := ARRAY(SELECT search_words FROM new_listings WHERE status IN ('active', 'reserved'));
    IF TG_OP = 'UPDATE' THEN
        removed := ARRAY(SELECT search_words FROM old_listings WHERE status IN ('active', 'reserved'));
    END IF;

    WITH changes (words, delta) AS (
        SELECT unnest(added), 1 UNION ALL SELECT unnest(removed), -1
    ), counted AS (
        INSERT INTO search_vocabulary AS stored (word, listing_count)
        SELECT word, sum(delta) FROM changes, unnest(tsvector_to_array(words)) AS word
        WHERE word !~ '[0-9]' GROUP BY word HAVING sum(delta) <> 0 ORDER BY word
        ON CONFLICT (word) DO UPDATE SET listing_count = stored.listing_count + excluded.listing_count
        RETURNING word, listing_count
    )
    SELECT array_agg(word) INTO unused FROM counted WHERE listing_count <= 0;
    DELETE FROM search_vocabulary WHERE word = ANY (unused);
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER listings_words_inserted AFTER INSERT ON listings
    REFERENCING NEW TABLE AS new_listings
    FOR EACH STATEMENT EXECUTE FUNCTION update_search_vocabulary();
CREATE TRIGGER listings_words_updated AFTER UPDATE ON listings
    REFERENCING OLD TABLE AS old_listings NEW TABLE AS new_listings
    FOR EACH STATEMENT EXECUTE FUNCTION update_search_vocabulary();
