package account

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/database"
)

var errUserNotFound = errors.New("user not found")

// user is a row of users. A NULL email or password_hash reads as the empty string.
type user struct {
	ID                 uuid.UUID
	Email              string
	PasswordHash       string
	DisplayName        string
	Status             apitypes.UserStatus
	SavedCourses       database.TextArray
	NotifyMessages     bool
	NotifyCourseAlerts bool
	NotifyPriceDrops   bool
	ActivatedAt        *time.Time
	CreatedAt          time.Time
}

func (u user) isActivated() bool {
	return u.ActivatedAt != nil
}

func (u user) toResponse() apitypes.User {
	return apitypes.User{
		ID:                 u.ID,
		Email:              u.Email,
		DisplayName:        u.DisplayName,
		Status:             u.Status,
		SavedCourses:       u.SavedCourses,
		NotifyMessages:     u.NotifyMessages,
		NotifyCourseAlerts: u.NotifyCourseAlerts,
		NotifyPriceDrops:   u.NotifyPriceDrops,
		CreatedAt:          u.CreatedAt,
	}
}

// findUser returns the user that matches condition, or errUserNotFound.
func findUser(db *gorm.DB, condition string, value any) (user, error) {
	var found user
	err := db.Where(condition, value).Take(&found).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user{}, errUserNotFound
	}
	if err != nil {
		return user{}, fmt.Errorf("read user: %w", err)
	}
	return found, nil
}

// lockUser is findUser with a row lock, which serializes sign-in, links, suspension and deletion.
func lockUser(tx *gorm.DB, condition string, value any) (user, error) {
	return findUser(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), condition, value)
}
