// Package notification decides who is notified of what. Each push is its own job, which checks at
// the time of sending that it still applies.
package notification

import (
	"time"

	"gorm.io/gorm"

	"dogear/server/internal/push"
)

// Service holds the job handlers that send pushes.
type Service struct {
	db             *gorm.DB
	sender         push.Sender
	campusTimezone *time.Location
}

// NewService returns a Service that writes times in campusTimezone.
func NewService(db *gorm.DB, sender push.Sender, campusTimezone *time.Location) *Service {
	return &Service{db: db, sender: sender, campusTimezone: campusTimezone}
}
