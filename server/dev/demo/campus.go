package demo

import (
	"encoding/json"
	"fmt"
	"io/fs"

	"dogear/server/internal/apitypes"
)

// campus is the content of campus.json.
type campus struct {
	Students map[string]struct {
		DisplayName   string
		JoinedDaysAgo int
		SavedCourses  []string
	}
	// Books is keyed by the name of the book's photo.
	Books map[string]apitypes.ListingRequest
	// Listings are ordered newest first.
	Listings []demoListing
}

type demoListing struct {
	Book, Seller  string
	PriceDollars  int
	Condition     apitypes.Condition
	AccessCode    *apitypes.AccessCode
	Notes         *string
	AgeMinutes    int
	PhotoCount    int
	SavedBy       []string
	Conversations []demoConversation
	// Edit is applied after the conversations, to lower the price or change the status.
	Edit map[string]any
}

type demoConversation struct {
	Buyer string
	// UnreadBy names the participant who has not read the last message.
	UnreadBy string
	Messages []demoMessage
}

type demoMessage struct {
	Sender, Body, MeetupSpot string
	MeetupInHours            int
	IsAccepted               bool
}

func readCampus(files fs.FS) (campus, error) {
	var data campus
	content, err := fs.ReadFile(files, "campus.json")
	if err != nil {
		return data, err
	}
	if err := json.Unmarshal(content, &data); err != nil {
		return data, fmt.Errorf("decode campus.json: %w", err)
	}
	return data, nil
}
