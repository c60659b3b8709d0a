package account

import (
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
)

type tokenPurpose string

const (
	purposeActivation    tokenPurpose = "activation"
	purposePasswordReset tokenPurpose = "password_reset"
	purposeDeletion      tokenPurpose = "deletion"
)

var (
	errTokenInvalid = apperror.New(apitypes.ErrorCodeTokenInvalid, "This link isn't valid.")
	errTokenExpired = apperror.New(apitypes.ErrorCodeTokenExpired, "This link has expired.")
	errTokenUsed    = apperror.New(apitypes.ErrorCodeTokenUsed, "This link has already been used.")
)

// emailToken is the stored form of the secret in an e-mailed link. Its user's row lock guards it.
type emailToken struct {
	TokenHash []byte
	UserID    uuid.UUID
	Purpose   tokenPurpose
	CreatedAt time.Time
	ExpiresAt time.Time
	UsedAt    *time.Time
}

func hashToken(token string) []byte {
	digest := sha256.Sum256([]byte(token))
	return digest[:]
}

func createToken(tx *gorm.DB, userID uuid.UUID, purpose tokenPurpose, lifetime time.Duration) (string, error) {
	token := rand.Text()
	row := emailToken{TokenHash: hashToken(token), UserID: userID, Purpose: purpose, ExpiresAt: tx.NowFunc().Add(lifetime)}
	if err := tx.Create(&row).Error; err != nil {
		return "", fmt.Errorf("insert e-mail token: %w", err)
	}
	return token, nil
}

// findToken returns the row of token, even if it is expired or used.
func findToken(db *gorm.DB, token string) (emailToken, error) {
	var row emailToken
	err := db.Where("token_hash = ?", hashToken(token)).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return emailToken{}, errTokenInvalid
	}
	if err != nil {
		return emailToken{}, fmt.Errorf("read e-mail token: %w", err)
	}
	return row, nil
}

// lockTokenOwner locks and returns the user of token, if token is usable for purpose.
func lockTokenOwner(tx *gorm.DB, token string, purpose tokenPurpose) (user, error) {
	owner, err := lockUser(tx, "id = (SELECT user_id FROM email_tokens WHERE token_hash = ?)", hashToken(token))
	if errors.Is(err, errUserNotFound) {
		return user{}, errTokenInvalid
	}
	if err != nil {
		return user{}, err
	}
	// Read after the lock, to see a concurrent request's use of the token.
	row, err := findToken(tx, token)
	switch {
	case err != nil:
		return user{}, err
	case row.Purpose != purpose:
		return user{}, errTokenInvalid
	case row.UsedAt != nil:
		return user{}, errTokenUsed
	case !row.ExpiresAt.After(tx.NowFunc()):
		return user{}, errTokenExpired
	}
	return owner, nil
}

func markTokensUsed(tx *gorm.DB, userID uuid.UUID, purposes ...tokenPurpose) error {
	return tx.Model(&emailToken{}).Where("user_id = ? AND purpose IN ? AND used_at IS NULL", userID, purposes).
		Update("used_at", tx.NowFunc()).Error
}

func expireTokens(tx *gorm.DB, userID uuid.UUID, purpose tokenPurpose) error {
	return tx.Model(&emailToken{}).Where("user_id = ? AND purpose = ?", userID, purpose).
		Update("expires_at", gorm.Expr("created_at")).Error
}
