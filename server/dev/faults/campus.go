package main

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/png"
	"math/rand/v2"
	"net/http"
	"time"

	"github.com/google/uuid"

	"dogear/server/dev/apiclient"
	"dogear/server/dev/demo"
	"dogear/server/dev/testbed"
	"dogear/server/internal/apitypes"
)

const (
	conversationCount = 200
	// requestCount is the number of listings, and of sign-ups, made during the faults.
	requestCount = 100
	retryTimeout = time.Minute
)

// campus is the workload and what the servers acknowledged to it.
type campus struct {
	bed          *testbed.Testbed
	instances    []*testbed.Instance
	participants []*participant

	publishedIDs   []uuid.UUID
	signedUpEmails []string
}

// pickClient chooses an instance at random, as a load balancer without health checks would.
func (c *campus) pickClient(token string) apiclient.Client {
	return apiclient.Client{BaseURL: c.instances[rand.N(len(c.instances))].URL, Token: token}
}

// callWithRetry repeats a request until it succeeds.
func (c *campus) callWithRetry(ctx context.Context, token, method, path string, body, reply any) error {
	return testbed.WaitUntil(ctx, retryTimeout, func(ctx context.Context) error {
		return c.pickClient(token).Call(ctx, method, path, body, reply)
	})
}

func (c *campus) createConversations(ctx context.Context) error {
	for index := range conversationCount {
		seller, sellerErr := c.createParticipant(ctx, fmt.Sprint("seller", index))
		buyer, buyerErr := c.createParticipant(ctx, fmt.Sprint("buyer", index))
		if err := errors.Join(sellerErr, buyerErr); err != nil {
			return err
		}
		listingID, err := c.publishListing(ctx, seller.Student, "Organic Chemistry")
		if err != nil {
			return err
		}
		var conversation apitypes.Conversation
		request := apitypes.ConversationRequest{ListingID: listingID}
		if err := c.callWithRetry(ctx, buyer.Token, http.MethodPost, "/conversations", request, &conversation); err != nil {
			return err
		}
		seller.conversationID, seller.partner = conversation.ID, buyer
		buyer.conversationID, buyer.partner, buyer.isBuyer = conversation.ID, seller, true
		c.participants = append(c.participants, seller, buyer)
	}
	return nil
}

func (c *campus) createParticipant(ctx context.Context, username string) (*participant, error) {
	student, err := c.bed.Students.SignIn(ctx, username, username)
	if err != nil {
		return nil, err
	}
	device := apitypes.DeviceRequest{DeviceToken: student.ID.String(), Platform: apitypes.DevicePlatformAndroid}
	return newParticipant(c, student), c.callWithRetry(ctx, student.Token, http.MethodPost, "/me/devices", device, nil)
}

func (c *campus) publishListing(ctx context.Context, seller demo.Student, title string) (uuid.UUID, error) {
	var photo bytes.Buffer
	if err := png.Encode(&photo, image.NewGray(image.Rect(0, 0, 64, 64))); err != nil {
		return uuid.Nil, err
	}
	var photoKey string
	err := testbed.WaitUntil(ctx, retryTimeout, func(ctx context.Context) (err error) {
		photoKey, err = c.pickClient(seller.Token).UploadPhoto(ctx, photo.Bytes())
		return err
	})
	if err != nil {
		return uuid.Nil, err
	}

	var listing apitypes.Listing
	err = c.callWithRetry(ctx, seller.Token, http.MethodPost, "/listings", apitypes.ListingRequest{
		ClientID: new(uuid.NewString()), Title: title, CourseCodes: []string{"CHM 113"},
		Condition: apitypes.ConditionGood, PriceDollars: 40, PhotoKeys: []string{photoKey},
	}, &listing)
	return listing.ID, err
}

func (c *campus) publishListings(ctx context.Context) error {
	return repeatRequest(ctx, func(index int) error {
		listingID, err := c.publishListing(ctx, c.participants[index].Student, faultListingTitle)
		c.publishedIDs = append(c.publishedIDs, listingID)
		return err
	})
}

// signUpStudents tries each address once: only an accepted sign-up promises a mail.
func (c *campus) signUpStudents(ctx context.Context) error {
	return repeatRequest(ctx, func(index int) error {
		email := fmt.Sprintf("newcomer%d@%s", index, c.bed.Config.UniversityDomain)
		request := apitypes.SignUpRequest{Email: email, DisplayName: "Newcomer", Password: demo.Password}
		if c.pickClient("").Call(ctx, http.MethodPost, "/auth/signup", request, nil) == nil {
			c.signedUpEmails = append(c.signedUpEmails, email)
		}
		return nil
	})
}

func repeatRequest(ctx context.Context, sendRequest func(index int) error) error {
	for index := range requestCount {
		if err := errors.Join(sendRequest(index), testbed.Sleep(ctx, workloadDuration/requestCount)); err != nil {
			return err
		}
	}
	return nil
}
