package listing

import (
	"github.com/google/uuid"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/jobs"
)

// EventNew is the type of the realtime event for a published listing.
const EventNew = "listing.new"

// The jobs that listings cause. Other features handle them.
const (
	Published    jobs.Kind[Payload]        = "listing.published"
	PriceDropped jobs.Kind[Payload]        = "listing.price_dropped"
	Changed      jobs.Kind[ChangedPayload] = "listing.changed"
)

// Payload names the listing of a job.
type Payload struct {
	ListingID uuid.UUID `json:"listingId"`
}

// ChangedPayload names a listing whose conversation header changed.
type ChangedPayload struct {
	ListingID uuid.UUID `json:"listingId"`
	// Status is the new status, set by the status trigger. It is empty after any other change.
	Status apitypes.ListingStatus `json:"status,omitempty"`
}
