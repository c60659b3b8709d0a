package apitest

import (
	"fmt"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/testenv"
)

func (m marketFixture) addCatalogBook(courseCode, isbn13 string, isRequired bool) {
	m.Exec("INSERT INTO catalog_books (course_code, isbn13, title, edition, is_required) VALUES (?, ?, 'Listed Title', '8th', ?)",
		courseCode, isbn13, isRequired)
}

func (m marketFixture) listCourseBooks(courseCode string) []apitypes.CourseBook {
	return testenv.Decode[apitypes.CourseBookList](m.buyer.Get("/courses/" + courseCode + "/books")).Items
}

func (m marketFixture) suggestCourses(prefix string) []string {
	return testenv.Decode[apitypes.CourseList](m.buyer.Get("/courses?q=" + url.QueryEscape(prefix))).Items
}

func (m marketFixture) getBook(isbn string) apitypes.Book {
	return testenv.Decode[apitypes.Book](m.buyer.Get("/books/" + isbn))
}

func TestAnISBNIsFilledFromTheBookListBeforeListings(t *testing.T) {
	market := startMarket(t)
	market.createCopy(40, "active")
	for _, courseCode := range []string{"AA 101", "BB 101", "CC 101", "DD 101"} {
		market.addCatalogBook(courseCode, chemistryISBN13, courseCode == "DD 101")
	}

	assert.Equal(t, apitypes.Book{
		ISBN: chemistryISBN13, Title: "Listed Title", Edition: new("8th"), CourseCodes: []string{"DD 101", "AA 101", "BB 101"},
	}, market.getBook("0-13-404228-x"))
}

func TestAnISBNIsFilledFromTheNewestListingThatIsNotRemoved(t *testing.T) {
	market := startMarket(t)
	market.publishListing(testenv.Object{"isbn": chemistryISBN13, "title": "Older"})
	soldID := market.publishListing(testenv.Object{"isbn": chemistryISBN10, "title": "Newer", "authors": "Bruice"}).ID
	market.setListingStatus(soldID, "sold")
	market.createCopy(40, "removed")

	assert.Equal(t, apitypes.Book{
		ISBN: chemistryISBN13, Title: "Newer", Authors: new("Bruice"), CourseCodes: []string{"CHM 113"},
	}, market.getBook(chemistryISBN13))
}

func TestAnUnknownOrInvalidBookOrCourseIsRefused(t *testing.T) {
	market := startMarket(t)

	market.buyer.Get("/books/" + chemistryISBN13).RequireError(apitypes.ErrorCodeNotFound)
	market.buyer.Get("/books/7501031311309").RequireFieldError("isbn")
	market.buyer.Get("/courses/chm1130/books").RequireFieldError("code")
}

func TestThePriceGuideNeedsThreeSoldOrOpenCopies(t *testing.T) {
	market := startMarket(t)
	market.createCopy(1, "removed")
	market.createCopy(25, "sold")
	market.createCopy(60, "reserved")
	assert.Nil(t, market.getBook(chemistryISBN13).PriceGuide)

	market.createCopy(40, "active")

	assert.Equal(t, &apitypes.PriceGuide{CopyCount: 3, SoldCount: 1, MinPriceDollars: 25, MaxPriceDollars: 60},
		market.getBook(chemistryISBN13).PriceGuide)
}

func TestOtherCopiesAreOpenAndCheapestFirst(t *testing.T) {
	market := startMarket(t)
	cheapID := market.publishListing(testenv.Object{"isbn": chemistryISBN10, "priceDollars": 20}).ID
	viewedID, expensiveID := market.createCopy(40, "active"), market.createCopy(60, "active")
	market.createCopy(5, "sold")

	otherCopies := getListingDetail(market.buyer, viewedID).Details.OtherCopies

	assert.Equal(t, []uuid.UUID{cheapID, expensiveID}, extractListingIDs(otherCopies))
}

func TestAListingSaysWhetherItIsOnEachExistingBookList(t *testing.T) {
	market := startMarket(t)
	market.addCatalogBook("CHM 113", chemistryISBN13, true)
	market.addCatalogBook("BIO 101", novelISBN13, true)

	withISBN := market.publishListing(testenv.Object{"isbn": chemistryISBN10, "courseCodes": []string{"chm113", "art200", "bio101"}})

	assert.Equal(t, []apitypes.BookListMatch{{CourseCode: "CHM 113", IsOnList: true}, {CourseCode: "BIO 101"}},
		withISBN.Details.BookListMatches)
	assert.Empty(t, market.publishListing(nil).Details.BookListMatches)
}

func TestACourseBookListHasRequiredBooksFirstWithTheirOpenCopies(t *testing.T) {
	market := startMarket(t)
	market.addCatalogBook("BIO 101", chemistryISBN13, false)
	market.addCatalogBook("BIO 101", novelISBN13, true)
	market.createCopy(5, "sold")
	market.createCopy(25, "reserved")
	market.createCopy(40, "active")

	assert.Equal(t, []apitypes.CourseBook{
		{ISBN: novelISBN13, Title: "Listed Title", Edition: new("8th"), IsRequired: new(true)},
		{ISBN: chemistryISBN13, Title: "Listed Title", Edition: new("8th"), IsRequired: new(false), CopyCount: 2, LowestPriceDollars: new(25)},
	}, market.listCourseBooks("bio101"))
	assert.Empty(t, market.listCourseBooks("art200"))
}

func TestCourseSuggestionsComeFromTheBookListAndListings(t *testing.T) {
	market := startMarket(t)
	market.addCatalogBook("CHM 233", chemistryISBN13, true)
	market.addCatalogBook("CHM 113", chemistryISBN13, true)
	market.publishListing(testenv.Object{"courseCodes": []string{"chm113", "che101", "dan101"}})

	for prefix, expected := range map[string][]string{
		"": {"CHE 101", "CHM 113", "CHM 233", "DAN 101"}, "ch": {"CHE 101", "CHM 113", "CHM 233"},
		"chm2": {"CHM 233"}, "Chm 113": {"CHM 113"}, "%": {}, "zz": {},
	} {
		assert.Equal(t, expected, market.suggestCourses(prefix), prefix)
	}
}

func TestAtMostEightCoursesAreSuggested(t *testing.T) {
	market := startMarket(t)
	for number := 100; number < 110; number++ {
		market.CreateListing(market.seller, testenv.Listing{CourseCodes: []string{fmt.Sprintf("CHM %d", number)}})
	}

	assert.Len(t, market.suggestCourses("chm"), 8)
}
