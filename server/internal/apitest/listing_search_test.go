package apitest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/database"
	"dogear/server/internal/search"
	"dogear/server/internal/testenv"
)

// fillScanWindow adds more new listings than a search reads in order, so older ones come from its index.
func fillScanWindow(market marketFixture) {
	market.Exec(`
		INSERT INTO listings (seller_id, title, course_codes, condition, price_dollars, photo_keys, search_text)
		SELECT ?, '...', '{ZZ 000}', 'good', 1, '{key}', '...' FROM generate_series(1, 2100)`, market.seller.ID)
}

func TestSearchFindsNormalizedAndLiteralSubstrings(t *testing.T) {
	market := startMarket(t)
	gracianID := market.publishListing(testenv.Object{"title": "The World’s Wisdom", "authors": "Gracián", "isbn": novelISBN13}).ID
	codeID := market.publishListing(testenv.Object{
		"title": `C++ 100% a_b c\d 1914–1945`, "courseCodes": []string{"cs240"}, "isbn": chemistryISBN10,
	}).ID
	market.publishListing(testenv.Object{"title": "C Primer 1000 axb", "courseCodes": []string{"art200"}})
	expectedByQuery := map[string]uuid.UUID{
		"gracian": gracianID, "GRACIÁN": gracianID, "world's": gracianID, " ld’s   wis ": gracianID, "w": gracianID,
		"chm113": gracianID, "chm 113": gracianID, "978-2-253-00269-7": gracianID, "2253002690": gracianID,
		"0-13-404228-X": codeID, chemistryISBN13: codeID, "978-0-13": codeID, "1914-1945": codeID,
		"%": codeID, "_": codeID, `\`: codeID, `a_b c\d`: codeID, "C++": codeID, "45": codeID,
	}
	assertMatches := func() {
		for query, expectedID := range expectedByQuery {
			page := market.searchListings(query)
			assert.Equal(t, []uuid.UUID{expectedID}, extractListingIDs(page.Items), query)
			assert.False(t, page.IsApproximate, query)
		}
	}

	assertMatches()
	fillScanWindow(market)
	assertMatches()
}

func TestASubstringNeverSpansTwoFields(t *testing.T) {
	market := startMarket(t)
	market.publishListing(testenv.Object{"title": "Biology", "authors": "Campbell"})

	for _, query := range []string{"gy ca", "gy\nca", "gyca"} {
		assert.Empty(t, market.searchListings(query).Items, query)
	}
}

func TestSearchSyntaxCharactersMatchNothingWithoutAnError(t *testing.T) {
	market := startMarket(t)
	market.publishListing(nil)

	for _, query := range []string{"'", `"`, "!a & (b | c):*", "@viewer ?", "$1", `xyz\'`, "<->", "😀😀😀", "'' xyz ''"} {
		page := market.searchListings(query)
		assert.Empty(t, page.Items, query)
		assert.False(t, page.IsApproximate, query)
	}
}

func TestCloseMatchesAllowAnyOrderAndOneTypoPerWord(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(testenv.Object{"title": "Organic Chemistry", "authors": "O’Brien"}).ID
	market.publishListing(testenv.Object{"title": "General Chemistry"})
	fillScanWindow(market)

	for _, query := range []string{
		"chemistry organic", "orgnic chemistry", "orgaanic chemistry", "orgenic chemistry", "ogranic cehmistry",
		"obrien chemistry", "chem organic", "organicchemistry", "organic 113",
	} {
		page := market.searchListings(query)
		assert.Equal(t, []uuid.UUID{listingID}, extractListingIDs(page.Items), query)
		assert.True(t, page.IsApproximate, query)
	}
}

func TestCloseMatchesAllowNoSecondTypoMissingWordOrOtherNumber(t *testing.T) {
	market := startMarket(t)
	market.publishListing(testenv.Object{"isbn": chemistryISBN13})

	for _, query := range []string{"orgenik", "organic biology", "chm114", "chm 114", "9780134042283"} {
		assert.Empty(t, market.searchListings(query).Items, query)
	}
}

func TestCloseMatchesAppearOnlyWhenTheFiltersLeaveNoSubstringMatch(t *testing.T) {
	market := startMarket(t)
	exactID := market.publishListing(testenv.Object{"title": "Statics", "priceDollars": 90}).ID
	closeID := market.publishListing(testenv.Object{"title": "Static Analysis", "priceDollars": 10}).ID

	unfiltered, filtered := market.searchListings("statics"), getListingPage(market.buyer, "/listings?q=statics&maxPrice=20")

	assert.Equal(t, []uuid.UUID{exactID}, extractListingIDs(unfiltered.Items))
	assert.Equal(t, []uuid.UUID{closeID}, extractListingIDs(filtered.Items))
	assert.True(t, filtered.IsApproximate)
}

func TestPagingThroughCloseMatchesSurvivesANewExactMatch(t *testing.T) {
	market := startMarket(t)
	createTiedListings(market)
	firstPage := market.searchListings("organik")

	market.CreateListing(market.buyer, testenv.Listing{Title: "Organik"})
	secondPage := getListingPage(market.buyer, "/listings?q=organik&cursor="+firstPage.NextCursor.MustGet())

	assert.Len(t, secondPage.Items, 20)
	assert.True(t, secondPage.IsApproximate)
}

func TestSearchPagesThroughMatchesInsideAndBeyondTheScanWindow(t *testing.T) {
	market := startMarket(t)
	olderIDs := extractListingIDs(createTiedListings(market))
	fillScanWindow(market)
	newestID := market.CreateListing(market.seller, testenv.Listing{})

	assert.Equal(t, append([]uuid.UUID{newestID}, olderIDs...), collectListingIDs(market.buyer, "/listings?q=organic"))
}

func TestTheVocabularyHoldsOnlyTheWordsOfOpenListings(t *testing.T) {
	market := startMarket(t)
	firstID, secondID := market.publishListing(nil).ID, market.publishListing(nil).ID

	market.setListingStatus(firstID, "sold")
	assert.Len(t, market.searchListings("orgnaic").Items, 1)
	market.setListingStatus(secondID, "removed")
	assert.Zero(t, market.CountRows("search_vocabulary"))
}

func TestTheDatabaseSplitsWordsAsTheSearchPackageDoes(t *testing.T) {
	market := startMarket(t)
	market.publishListing(testenv.Object{"title": `O’Neil's C++/CLI: a_b 数学、物理 Ж-2 😀 x\y`})
	var searchText string
	var words database.TextArray

	require.NoError(t, market.DB.Raw("SELECT search_text, tsvector_to_array(search_words) FROM listings").Row().Scan(&searchText, &words))

	assert.ElementsMatch(t, search.SplitWords(searchText), words)
}
