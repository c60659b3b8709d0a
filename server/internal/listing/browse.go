package listing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/cursor"
	"dogear/server/internal/database"
	"dogear/server/internal/search"
)

// Browse returns a page of open listings. When no listing under the filters contains the query, it
// returns close matches instead.
func (s *Service) Browse(ctx context.Context, viewerID uuid.UUID, params apitypes.ListListingsParams) (apitypes.ListingPage, error) {
	request, err := parseFilter(viewerID, params)
	if err != nil {
		return apitypes.ListingPage{}, err
	}
	db := s.db.WithContext(ctx)
	var listings []apitypes.Listing
	if !request.isApproximate {
		listings, err = findExactMatches(db, request)
		request.isApproximate = err == nil && len(listings) == 0 && request.after == nil && request.query != ""
	}
	if request.isApproximate {
		listings, err = findCloseMatches(db, request)
	}
	if err != nil {
		return apitypes.ListingPage{}, err
	}
	items, nextCursor := cursor.CutPage(listings, pageSize, request.getPosition)
	return apitypes.ListingPage{Items: items, NextCursor: nextCursor, IsApproximate: request.isApproximate && len(items) > 0}, nil
}

func findExactMatches(db *gorm.DB, request filter) ([]apitypes.Listing, error) {
	values := request.buildArguments()
	if request.query == "" {
		return queryListings(db, request.buildStatement(nil), values)
	}
	query := search.BuildSubstringQuery(request.query)
	values["patterns"], values["grams"] = database.TextArray(query.LikePatterns), query.GramQuery
	return queryListings(db, request.buildStatement(&substringMatch), values)
}

func findCloseMatches(db *gorm.DB, request filter) ([]apitypes.Listing, error) {
	query, isUsable := search.ParseCloseQuery(request.query)
	if !isUsable {
		return nil, nil
	}
	wordsByPattern, err := findVocabularyWords(db, query.ListPatterns())
	if err != nil {
		return nil, err
	}
	values := request.buildArguments()
	values["words"] = query.BuildWordQuery(wordsByPattern)
	return queryListings(db, request.buildStatement(&closeMatch), values)
}

func findVocabularyWords(db *gorm.DB, patterns []string) (map[string][]string, error) {
	var matches []struct{ Pattern, Word string }
	err := db.Raw(`
		SELECT pattern, word FROM unnest((SELECT CAST(@patterns AS text[]))) AS pattern,
			LATERAL (SELECT word FROM search_vocabulary WHERE get_word_patterns(word) @> ARRAY[pattern] OFFSET 0) found`,
		arguments{"patterns": database.TextArray(patterns)}).Scan(&matches).Error
	if err != nil {
		return nil, fmt.Errorf("read search vocabulary: %w", err)
	}
	wordsByPattern := map[string][]string{}
	for _, match := range matches {
		wordsByPattern[match.Pattern] = append(wordsByPattern[match.Pattern], match.Word)
	}
	return wordsByPattern, nil
}
