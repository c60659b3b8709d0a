package account

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
)

// mailRequest is what a student asked for. The account's state at send time selects the message.
type mailRequest string

const (
	requestActivation    mailRequest = "activation"
	requestPasswordReset mailRequest = "password_reset"
	requestDeletion      mailRequest = "deletion"
)

// ResendLink mails a new link, for an address or for the token of an expired or used link.
func (s *Service) ResendLink(ctx context.Context, request apitypes.ResendRequest, clientIP string) error {
	if request.Token == nil {
		if request.Email == nil {
			return apperror.NewFieldError("email", invalidEmailMessage)
		}
		return s.requestMail(ctx, requestActivation, *request.Email, clientIP)
	}

	db := s.db.WithContext(ctx)
	token, err := findToken(db, *request.Token)
	if err != nil {
		return err
	}
	owner, err := findUser(db, "id = ?", token.UserID)
	switch {
	case err != nil:
		return err
	case token.Purpose == purposeDeletion:
		return errTokenInvalid
	case token.Purpose == purposePasswordReset && owner.isActivated():
		return s.requestMail(ctx, requestPasswordReset, owner.Email, clientIP)
	default:
		return s.requestMail(ctx, requestActivation, owner.Email, clientIP)
	}
}

// requestMail applies the mail limits to every address, and enqueues a job for a known one.
func (s *Service) requestMail(ctx context.Context, request mailRequest, emailInput, clientIP string) error {
	email, isValid := parseEmail(emailInput, s.config.UniversityDomain)
	if !isValid {
		return apperror.NewFieldError("email", invalidEmailMessage)
	}
	db := s.db.WithContext(ctx)
	if err := mailPerIP.Consume(db, clientIP); err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		if err := request.getCooldown().Consume(tx, email); err != nil {
			return err
		}
		if err := request.getHourlyLimit().Consume(tx, email); err != nil {
			return err
		}
		recipient, err := findUser(tx, "email = ?", email)
		if errors.Is(err, errUserNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
		return SendMailJob.Enqueue(tx, MailPayload{UserID: recipient.ID, Request: request})
	})
}
