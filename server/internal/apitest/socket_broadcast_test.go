package apitest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/listing"
	"dogear/server/internal/realtime"
	"dogear/server/internal/testenv"
)

func announceListing(f *chatFixture, listingID uuid.UUID) {
	f.t.Helper()
	require.NoError(f.t, realtime.Publish(f.DB, realtime.Event{Type: listing.EventNew, ListingID: listingID}))
}

func TestAPublishedListingReachesSocketsOnOtherInstances(t *testing.T) {
	f := startChat(t)
	remoteSocket := f.CreateSession(f.buyer, f.StartInstance()).OpenSocket()

	listingID := publishForCourses(f.Env, f.seller, "CHM 113")

	received := remoteSocket.WaitForFrame("listing.new").Listing
	assert.Equal(t, listingID, received.ID)
	assert.Nil(t, received.OwnerDetails)
}

func TestAListingsNewStatusReachesEverySocket(t *testing.T) {
	f := startChat(t)
	socket := f.CreateStudent("Sam").OpenSocket()

	f.setListingStatus(apitypes.ListingStatusRemoved)

	expected := testenv.Frame{Type: "listing.updated", ListingID: f.listingID, Status: apitypes.ListingStatusRemoved}
	assert.Equal(t, expected, socket.WaitForFrame("listing.updated"))
}

func TestAHiddenListingIsNotBroadcast(t *testing.T) {
	changes := map[string]func(*chatFixture){
		"of a blocked seller":   func(f *chatFixture) { f.CreateBlock(f.buyer, f.seller) },
		"of a blocking seller":  func(f *chatFixture) { f.CreateBlock(f.seller, f.buyer) },
		"of a suspended seller": func(f *chatFixture) { f.SetUserStatus(f.seller, apitypes.UserStatusSuspended) },
		"that was removed":      func(f *chatFixture) { f.setListingStatus(apitypes.ListingStatusRemoved) },
	}
	for name, applyChange := range changes {
		t.Run(name, func(t *testing.T) {
			f := startChat(t)
			visibleID := f.CreateListing(f.CreateStudent("Sam"), testenv.Listing{})
			applyChange(f)

			announceListing(f, f.listingID)
			announceListing(f, visibleID)

			assert.Equal(t, visibleID, f.buyerSocket.WaitForFrame("listing.new").Listing.ID)
		})
	}
}
