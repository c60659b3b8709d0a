package account

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/ratelimit"
)

// signUpForm is a valid sign-up.
type signUpForm struct {
	email       string
	displayName string
	// passwordHash is empty when the address awaits activation with a different password.
	passwordHash string
}

// SignUp creates an account and mails its link. The result is the same for a known address.
func (s *Service) SignUp(ctx context.Context, request apitypes.SignUpRequest, clientIP string) error {
	form, err := s.parseSignUp(request)
	if err != nil {
		return err
	}
	db := s.db.WithContext(ctx)
	if err := mailPerIP.Consume(db, clientIP); err != nil {
		return err
	}
	if form.passwordHash, err = s.hashSignUpPassword(ctx, form.email, request.Password); err != nil {
		return err
	}
	// This commits before the mail limits apply, so that a stranger who exhausts them cannot keep
	// their own password on the account.
	if err := db.Transaction(func(tx *gorm.DB) error { return s.storeSignUp(tx, form) }); err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error { return enqueueSignUpMail(tx, form.email) })
}

// Activate uses an activation token and returns the account's address.
func (s *Service) Activate(ctx context.Context, token string) (email string, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, err := lockTokenOwner(tx, token, purposeActivation)
		if err != nil {
			return err
		}
		email = owner.Email
		if err := tx.Model(&owner).Update("activated_at", tx.NowFunc()).Error; err != nil {
			return fmt.Errorf("activate user: %w", err)
		}
		return markTokensUsed(tx, owner.ID, purposeActivation)
	})
	return email, err
}

func (s *Service) parseSignUp(request apitypes.SignUpRequest) (signUpForm, error) {
	fields := apperror.Fields{}
	email, isValid := parseEmail(request.Email, s.config.UniversityDomain)
	if !isValid {
		fields["email"] = invalidEmailMessage
	}
	displayName, isValid := parseDisplayName(request.DisplayName)
	if !isValid {
		fields["displayName"] = invalidDisplayNameMessage
	}
	if message := getPasswordError(request.Password, email); message != "" {
		fields["password"] = message
	}
	return signUpForm{email: email, displayName: displayName}, fields.Err()
}

// hashSignUpPassword runs bcrypt exactly once, whatever the state of the address. It returns the
// stored hash when a sign-up is repeated with the same password, as after a lost reply.
func (s *Service) hashSignUpPassword(ctx context.Context, email, password string) (string, error) {
	pending, err := findUser(s.db.WithContext(ctx), "email = ? AND activated_at IS NULL", email)
	if errors.Is(err, errUserNotFound) {
		return s.passwords.hashPassword(ctx, password)
	}
	if err != nil {
		return "", err
	}
	isMatch, err := s.passwords.verifyPassword(ctx, pending.PasswordHash, password)
	if !isMatch {
		return "", err
	}
	return pending.PasswordHash, nil
}

func (s *Service) storeSignUp(tx *gorm.DB, form signUpForm) error {
	stored, err := lockUser(tx, "email = ?", form.email)
	if errors.Is(err, errUserNotFound) {
		stored, err = s.createUser(tx, form)
	}
	switch {
	case errors.Is(err, errUserNotFound): // The address is banned.
		return nil
	case err != nil || stored.isActivated():
		return err
	case stored.PasswordHash == form.passwordHash:
		return tx.Model(&stored).Update("display_name", form.displayName).Error
	}
	// Either sign-up can be a stranger's, so only the owner of the inbox can now set a password.
	if err := tx.Model(&stored).Updates(map[string]any{"display_name": form.displayName, "password_hash": nil}).Error; err != nil {
		return fmt.Errorf("clear password: %w", err)
	}
	return expireTokens(tx, stored.ID, purposeActivation)
}

// createUser returns the locked row, which is a concurrent sign-up's if that one was first.
func (s *Service) createUser(tx *gorm.DB, form signUpForm) (user, error) {
	err := tx.Exec(`
		INSERT INTO users (email, password_hash, display_name, created_at)
		SELECT ?, NULLIF(?, ''), ?, ? WHERE NOT EXISTS (SELECT FROM banned_emails WHERE email_hash = ?)
		ON CONFLICT (email) DO NOTHING`,
		form.email, form.passwordHash, form.displayName, tx.NowFunc(), s.hashBannedEmail(form.email)).Error
	if err != nil {
		return user{}, fmt.Errorf("insert user: %w", err)
	}
	return lockUser(tx, "email = ?", form.email)
}

// enqueueSignUpMail starts the cooldown for Resend. Within the cooldown a sign-up still succeeds,
// and is mailed only if its message differs from the previous one.
func enqueueSignUpMail(tx *gorm.DB, email string) error {
	if err := requestActivation.getCooldown().Consume(tx, email); err != nil && !ratelimit.IsExceeded(err) {
		return err
	}
	if err := requestActivation.getHourlyLimit().Consume(tx, email); err != nil {
		return err
	}
	recipient, err := findUser(tx, "email = ?", email)
	if err == nil {
		err = repeatedSignUpMail.Consume(tx, recipient.ID.String()+selectLink(recipient, requestActivation).content.Subject)
	}
	if errors.Is(err, errUserNotFound) || ratelimit.IsExceeded(err) {
		return nil
	}
	if err != nil {
		return err
	}
	return SendMailJob.Enqueue(tx, MailPayload{UserID: recipient.ID, Request: requestActivation})
}
