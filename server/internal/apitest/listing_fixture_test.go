package apitest

import (
	"maps"
	"net/url"
	"testing"

	"github.com/google/uuid"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/testenv"
)

const (
	chemistryISBN13 = "9780134042282"
	chemistryISBN10 = "013404228X"
	novelISBN13     = "9782253002697"
)

// marketFixture is an installation with a seller and a buyer.
type marketFixture struct {
	*testenv.Env
	seller, buyer *testenv.Student
}

func startMarket(t *testing.T) marketFixture {
	t.Helper()
	env := testenv.Start(t)
	return marketFixture{env, env.CreateStudent("Maya"), env.CreateStudent("Ben")}
}

func (m marketFixture) buildRequest(overrides testenv.Object) testenv.Object {
	request := testenv.Object{
		"title": "Organic Chemistry", "courseCodes": []string{"chm113"}, "condition": "good",
		"priceDollars": 40, "photoKeys": []string{m.CreateUpload(m.seller)},
	}
	maps.Copy(request, overrides)
	return request
}

func (m marketFixture) publishListing(overrides testenv.Object) apitypes.Listing {
	return testenv.Decode[apitypes.Listing](m.seller.Post("/listings", m.buildRequest(overrides)))
}

func (m marketFixture) patchListing(listingID uuid.UUID, patch testenv.Object) apitypes.Listing {
	return testenv.Decode[apitypes.Listing](m.seller.Patch(getListingPath(listingID), patch))
}

func (m marketFixture) setListingStatus(listingID uuid.UUID, status apitypes.ListingStatus) {
	m.Exec("UPDATE listings SET status = ? WHERE id = ?", status, listingID)
}

// createCopy inserts the seller's listing of chemistryISBN13.
func (m marketFixture) createCopy(priceDollars int, status apitypes.ListingStatus) uuid.UUID {
	listingID := m.CreateListing(m.seller, testenv.Listing{ISBN13: chemistryISBN13, PriceDollars: &priceDollars})
	m.setListingStatus(listingID, status)
	return listingID
}

func (m marketFixture) searchListings(query string) apitypes.ListingPage {
	return getListingPage(m.buyer, "/listings?q="+url.QueryEscape(query))
}

func getListingPath(listingID uuid.UUID) string {
	return "/listings/" + listingID.String()
}

func getListingDetail(viewer *testenv.Student, listingID uuid.UUID) apitypes.Listing {
	return testenv.Decode[apitypes.Listing](viewer.Get(getListingPath(listingID)))
}

func getListingPage(viewer *testenv.Student, path string) apitypes.ListingPage {
	return testenv.Decode[apitypes.ListingPage](viewer.Get(path))
}

// collectListingIDs follows nextCursor from path, which has a query string, to the last page.
func collectListingIDs(viewer *testenv.Student, path string) []uuid.UUID {
	page := getListingPage(viewer, path)
	listingIDs := extractListingIDs(page.Items)
	for !page.NextCursor.IsNull() {
		page = getListingPage(viewer, path+"&cursor="+page.NextCursor.MustGet())
		listingIDs = append(listingIDs, extractListingIDs(page.Items)...)
	}
	return listingIDs
}

func extractListingIDs(listings []apitypes.Listing) []uuid.UUID {
	var listingIDs []uuid.UUID
	for _, listing := range listings {
		listingIDs = append(listingIDs, listing.ID)
	}
	return listingIDs
}
