package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
)

// RequestPasswordReset mails a reset link. The result is the same for an unknown address.
func (s *Service) RequestPasswordReset(ctx context.Context, email, clientIP string) error {
	return s.requestMail(ctx, requestPasswordReset, email, clientIP)
}

// ResetPassword sets the password, activates the account, ends its sessions and returns its address.
func (s *Service) ResetPassword(ctx context.Context, request apitypes.PasswordResetRequest) (email string, err error) {
	db := s.db.WithContext(ctx)
	// Outside a transaction the lock ends with its statement, so bcrypt runs without it.
	owner, err := lockTokenOwner(db, request.Token, purposePasswordReset)
	if err != nil {
		return "", err
	}
	if message := getPasswordError(request.Password, owner.Email); message != "" {
		return "", apperror.NewFieldError("password", message)
	}
	passwordHash, err := s.passwords.hashPassword(ctx, request.Password)
	if err != nil {
		return "", err
	}
	return owner.Email, db.Transaction(func(tx *gorm.DB) error {
		if _, err := lockTokenOwner(tx, request.Token, purposePasswordReset); err != nil {
			return err
		}
		err := tx.Model(&owner).Updates(map[string]any{
			"password_hash": passwordHash,
			"activated_at":  gorm.Expr("coalesce(activated_at, ?)", tx.NowFunc()),
		}).Error
		if err != nil {
			return fmt.Errorf("update password: %w", err)
		}
		if err := revokeAccess(tx, owner.ID); err != nil {
			return err
		}
		return signInPerEmail.Reset(tx, owner.Email)
	})
}

// revokeAccess invalidates everything that a previous holder of the account can still have.
func revokeAccess(tx *gorm.DB, userID uuid.UUID) error {
	if err := markTokensUsed(tx, userID, purposeActivation, purposePasswordReset, purposeDeletion); err != nil {
		return fmt.Errorf("invalidate e-mail tokens: %w", err)
	}
	if err := endSessions(tx, "user_id = ?", userID); err != nil {
		return err
	}
	return tx.Exec("DELETE FROM push_devices WHERE user_id = ?", userID).Error
}
