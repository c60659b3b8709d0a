// Package catalog holds the course book lists and what the campus knows about each ISBN.
package catalog

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/coursecode"
	"dogear/server/internal/database"
	"dogear/server/internal/isbn"
	"dogear/server/internal/listing"
	"dogear/server/internal/text"
)

// minPriceGuideCopyCount is the fewest copies whose prices say something about the book.
const minPriceGuideCopyCount = 3

var coursePrefixPattern = regexp.MustCompile(`^([A-Za-z]{0,4}) ?([0-9]{0,3})$`)

// Service answers questions about books and courses from the book list and the listings.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// GetBook describes an ISBN from the book list, or else from the newest listing that viewerID can see.
func (s *Service) GetBook(ctx context.Context, viewerID uuid.UUID, input string) (apitypes.Book, error) {
	parsed, isValid := isbn.Parse(input)
	if !isValid {
		return apitypes.Book{}, apperror.NewFieldError("isbn", isbn.InvalidMessage)
	}
	book := apitypes.Book{ISBN: parsed.To13()}
	var guide apitypes.PriceGuide
	err := s.db.WithContext(ctx).Raw(`
		WITH copies AS (
			SELECT title, authors, edition, course_codes, price_dollars, status, created_at FROM listings l
			WHERE isbn13 = @isbn AND status <> 'removed' AND `+listing.VisibleCondition+`
		), entries AS (
			SELECT *, row_number() OVER (ORDER BY is_required IS NOT TRUE, course_code) AS rank
			FROM catalog_books WHERE isbn13 = @isbn
		), descriptions AS (
			SELECT 1 AS priority, title, authors, edition,
				ARRAY(SELECT course_code FROM entries ORDER BY rank LIMIT 3) AS course_codes
			FROM entries WHERE rank = 1
			UNION ALL
			(SELECT 2, title, authors, edition, course_codes FROM copies ORDER BY created_at DESC LIMIT 1)
		)
		SELECT title, authors, edition, course_codes, prices.* FROM descriptions, (
			SELECT count(*), count(*) FILTER (WHERE status = 'sold'),
				coalesce(min(price_dollars), 0), coalesce(max(price_dollars), 0)
			FROM copies) prices
		ORDER BY priority LIMIT 1`, map[string]any{"viewer": viewerID, "isbn": book.ISBN}).
		Row().Scan(&book.Title, &book.Authors, &book.Edition, (*database.TextArray)(&book.CourseCodes),
		&guide.CopyCount, &guide.SoldCount, &guide.MinPriceDollars, &guide.MaxPriceDollars)
	if errors.Is(err, sql.ErrNoRows) {
		return apitypes.Book{}, apperror.ErrNotFound
	}
	if err != nil {
		return apitypes.Book{}, fmt.Errorf("read book: %w", err)
	}
	if guide.CopyCount >= minPriceGuideCopyCount {
		book.PriceGuide = &guide
	}
	return book, nil
}

// ListCourseBooks returns a course's book list with the open copies that viewerID can see.
func (s *Service) ListCourseBooks(ctx context.Context, viewerID uuid.UUID, input string) ([]apitypes.CourseBook, error) {
	code, isValid := coursecode.Parse(input)
	if !isValid {
		return nil, apperror.NewFieldError("code", coursecode.InvalidMessage)
	}
	books := []apitypes.CourseBook{}
	err := s.db.WithContext(ctx).Raw(`
		SELECT book.isbn13 AS isbn, book.title, book.authors, book.edition, book.is_required, copies.*
		FROM catalog_books book, LATERAL (
			SELECT count(*) AS copy_count, min(l.price_dollars) AS lowest_price_dollars FROM listings l
			WHERE l.isbn13 = book.isbn13 AND `+listing.OpenCondition+` AND `+listing.VisibleCondition+`) copies
		WHERE book.course_code = @course
		ORDER BY book.is_required IS NOT TRUE, book.title, book.isbn13`,
		map[string]any{"viewer": viewerID, "course": code}).Scan(&books).Error
	return books, err
}

// SuggestCourses returns up to 8 codes with a prefix such as "chm1", from the book list and from
// the open listings that viewerID can see.
func (s *Service) SuggestCourses(ctx context.Context, viewerID uuid.UUID, input *string) ([]string, error) {
	codes, prefix := []string{}, ""
	if input != nil {
		match := coursePrefixPattern.FindStringSubmatch(text.ToSingleLine(*input))
		if match == nil {
			return codes, nil
		}
		prefix = strings.TrimSuffix(strings.ToUpper(match[1])+" "+match[2], " ")
	}
	// The recursion jumps from one code to the next, past the other listings of a course.
	err := s.db.WithContext(ctx).Raw(`
		WITH RECURSIVE listed (course_code) AS (
			SELECT min(course_code) FROM listing_courses WHERE course_code >= @prefix
			UNION ALL
			SELECT (SELECT min(course_code) FROM listing_courses WHERE course_code > listed.course_code)
			FROM listed WHERE course_code < @end
		)
		(SELECT course_code FROM listed WHERE course_code < @end AND (
			SELECT true FROM listing_courses c JOIN listings l ON l.id = c.listing_id
			WHERE c.course_code = listed.course_code AND `+listing.VisibleCondition+` LIMIT 1) LIMIT 8)
		UNION
		(SELECT DISTINCT course_code FROM catalog_books
			WHERE course_code >= @prefix AND course_code < @end ORDER BY course_code LIMIT 8)
		ORDER BY course_code LIMIT 8`,
		map[string]any{"viewer": viewerID, "prefix": prefix, "end": prefix + "~"}).Scan(&codes).Error
	return codes, err
}
