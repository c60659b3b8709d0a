// Package listing holds the books for sale: publishing, editing, browsing, search and saving.
package listing

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/database"
)

const pageSize = 20

// Service runs the listing operations.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Listing is the part of a listings row that the seller writes. Triggers own the rest.
type Listing struct {
	ID                   uuid.UUID
	SellerID             uuid.UUID
	ClientID             *string
	Title                string
	Authors              *string
	Edition              *string
	ISBN                 *string `gorm:"column:isbn"`
	ISBN13               *string `gorm:"column:isbn13"`
	CourseCodes          database.TextArray
	Condition            apitypes.Condition
	AccessCode           *apitypes.AccessCode
	PriceDollars         int
	PreviousPriceDollars *int
	Notes                string
	PhotoKeys            database.TextArray
	Status               apitypes.ListingStatus
	ReservedForID        *uuid.UUID
	SearchText           string
	CreatedAt            time.Time
	UpdatedAt            time.Time
}
