package apitest

import (
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/testenv"
)

func TestAPublishedListingIsNormalizedAndVisibleUnderItsCourse(t *testing.T) {
	market := startMarket(t)

	published := market.publishListing(testenv.Object{
		"title": " Organic\nChemistry ", "courseCodes": []string{"chm113", " Chm 113 ", "bio101"},
		"isbn": "0-13-404228-x", "authors": " ", "accessCode": "unused", "notes": " Clean.\r\nNo marks. ",
	})

	assert.Equal(t, "Organic Chemistry", published.Title)
	assert.Equal(t, []string{"CHM 113", "BIO 101"}, published.CourseCodes)
	assert.Equal(t, 40, published.PriceDollars)
	assert.Equal(t, new(chemistryISBN10), published.ISBN)
	assert.Nil(t, published.Authors)
	assert.Equal(t, new(apitypes.AccessCodeUnused), published.AccessCode)
	assert.Equal(t, "Clean.\nNo marks.", published.Notes)
	assert.Equal(t, []uuid.UUID{published.ID}, collectListingIDs(market.buyer, "/listings?course=CHM+113"))
}

func TestAnInvalidListingFieldIsRefused(t *testing.T) {
	market := startMarket(t)

	for field, values := range map[string][]any{
		"title":        {"ab", "     ", strings.Repeat("a", 121)},
		"authors":      {strings.Repeat("a", 121)},
		"edition":      {strings.Repeat("a", 31)},
		"notes":        {strings.Repeat("😀", 501)},
		"isbn":         {"9780134042283", "7501031311309"},
		"condition":    {"mint"},
		"accessCode":   {"maybe"},
		"clientId":     {"", strings.Repeat("a", 65)},
		"priceDollars": {-1, 501, 39.99, "40"},
		"courseCodes":  {[]string{}, []string{"CHM 1130"}, []string{"C 113"}, []string{"aa101", "bb101", "cc101", "dd101"}},
		"photoKeys":    {[]string{}, []string{"a", "a"}, []string{"a", "b", "c", "d", "e"}},
	} {
		for _, value := range values {
			market.seller.Post("/listings", market.buildRequest(testenv.Object{field: value})).RequireFieldError(field)
		}
	}

	assert.Zero(t, market.CountRows("listings"))
}

func TestAListingsInvalidCourseIsRefusedWithAnExample(t *testing.T) {
	market := startMarket(t)

	response := market.seller.Post("/listings", market.buildRequest(testenv.Object{"courseCodes": []string{"CHM 1130"}}))

	assert.Equal(t, "Use a course code like CHM 113.", response.RequireFieldError("courseCodes"))
}

func TestAListingAtEveryLimitIsAccepted(t *testing.T) {
	market := startMarket(t)

	published := market.publishListing(testenv.Object{
		"title": strings.Repeat("😀", 120), "authors": strings.Repeat("한", 120), "notes": strings.Repeat("😀", 500),
		"priceDollars": 500, "courseCodes": []string{"aa101", "bb101", "cc101"}, "isbn": "9791023500257",
	})

	assert.Equal(t, strings.Repeat("😀", 120), published.Title)
}

func TestRepeatedPublishesWithOneClientIDMakeOneListing(t *testing.T) {
	market := startMarket(t)
	request := market.buildRequest(testenv.Object{"clientId": "draft-1"})

	responses := make([]testenv.Response, 5)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = market.seller.Post("/listings", request) })
	}
	group.Wait()

	require.Equal(t, 1, market.CountRows("listings"))
	for _, response := range responses {
		assert.Equal(t, 1, market.CountRows("listings WHERE id = ?", testenv.Decode[apitypes.Listing](response).ID))
	}
}

func TestExactlyThirtyOfFortyConcurrentPublishesSucceed(t *testing.T) {
	market := startMarket(t)

	responses := make([]testenv.Response, 40)
	var group sync.WaitGroup
	for index := range responses {
		request := market.buildRequest(nil)
		group.Go(func() { responses[index] = market.seller.Post("/listings", request) })
	}
	group.Wait()

	refusals := slices.DeleteFunc(responses, func(response testenv.Response) bool { return response.Status == http.StatusCreated })
	assert.Len(t, refusals, 10)
	for _, refusal := range refusals {
		refusal.RequireError(apitypes.ErrorCodeListingLimit)
	}
	assert.Equal(t, 30, market.CountRows("listings"))
}

func TestReservedListingsCountTowardsTheLimitAndSoldOnesDoNot(t *testing.T) {
	market := startMarket(t)
	var listingID uuid.UUID
	for range 30 {
		listingID = market.CreateListing(market.seller, testenv.Listing{})
	}

	market.setListingStatus(listingID, "reserved")
	market.seller.Post("/listings", market.buildRequest(nil)).RequireError(apitypes.ErrorCodeListingLimit)
	market.setListingStatus(listingID, "sold")
	market.seller.Post("/listings", market.buildRequest(nil)).RequireStatus(http.StatusCreated)
}

func TestAPhotoOfAnotherUserOrListingIsRefused(t *testing.T) {
	market := startMarket(t)
	claimedKey, editedID := market.publishListing(nil).PhotoKeys[0], market.publishListing(nil).ID

	for _, key := range []string{market.CreateUpload(market.buyer), claimedKey, "unknown"} {
		photos := testenv.Object{"photoKeys": []string{market.CreateUpload(market.seller), key}}
		market.seller.Post("/listings", market.buildRequest(photos)).RequireError(apitypes.ErrorCodePhotoUnavailable)
		market.seller.Patch(getListingPath(editedID), photos).RequireError(apitypes.ErrorCodePhotoUnavailable)
	}

	assert.Equal(t, 2, market.CountRows("listings"))
	assert.Equal(t, 2, market.CountRows("uploads WHERE listing_id IS NOT NULL"))
}

func TestSellersPublishTheSameWordsInOppositeOrdersConcurrently(t *testing.T) {
	market := startMarket(t)

	var group sync.WaitGroup
	for seller, title := range map[*testenv.Student]string{market.seller: "Art Biology Calculus", market.buyer: "Calculus Biology Art"} {
		for range 10 {
			request := market.buildRequest(testenv.Object{"title": title, "photoKeys": []string{market.CreateUpload(seller)}})
			group.Go(func() { seller.Post("/listings", request) })
		}
	}
	group.Wait()

	assert.Equal(t, 1, market.CountRows("search_vocabulary WHERE word = 'calculus' AND listing_count = 20"))
}
