package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
)

var (
	errInvalidCredentials = apperror.New(apitypes.ErrorCodeInvalidCredentials, "The e-mail or password is wrong.")
	errNotActivated       = apperror.New(apitypes.ErrorCodeAccountNotActivated, "Open the link we e-mailed you to activate your account.")
)

// SignIn creates a session. Only the right password reveals a suspended or unactivated account.
func (s *Service) SignIn(ctx context.Context, request apitypes.SignInRequest, clientIP string) (apitypes.Session, error) {
	verified, err := s.verifyCredentials(ctx, request, clientIP)
	if err != nil {
		return apitypes.Session{}, err
	}
	var session apitypes.Session
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A reset, suspension or deletion either commits before this lock and is seen here, or waits
		// for it and ends the new session.
		current, err := lockUser(tx, "id = ?", verified.ID)
		switch {
		case err != nil:
			return err
		case current.PasswordHash != verified.PasswordHash:
			return errInvalidCredentials
		case current.Status == apitypes.UserStatusSuspended:
			return ErrSuspended
		case !current.isActivated():
			return errNotActivated
		}
		session.User = current.toResponse()
		_, session.Token, err = s.sessions.Create(tx, current.ID)
		return err
	})
	return session, err
}

// SignOut ends one session. Its device stays registered for pushes without name or text.
func (s *Service) SignOut(ctx context.Context, sessionID uuid.UUID) error {
	return endSessions(s.db.WithContext(ctx), "id = ?", sessionID)
}

func (s *Service) verifyCredentials(ctx context.Context, request apitypes.SignInRequest, clientIP string) (user, error) {
	email, isValid := parseEmail(request.Email, s.config.UniversityDomain)
	if !isValid {
		return user{}, errInvalidCredentials
	}
	db := s.db.WithContext(ctx)
	// The IP limit comes first, so that a client past it cannot lock more addresses.
	if err := signInPerIP.Consume(db, clientIP); err != nil {
		return user{}, err
	}
	if err := signInPerEmail.Consume(db, email); err != nil {
		return user{}, err
	}
	found, err := findUser(db, "email = ?", email)
	if err != nil && !errors.Is(err, errUserNotFound) {
		return user{}, err
	}
	isMatch, err := s.passwords.verifyPassword(ctx, found.PasswordHash, request.Password)
	if err != nil {
		return user{}, err
	}
	if !isMatch {
		return user{}, errInvalidCredentials
	}
	return found, signInPerEmail.Reset(db, email)
}

func endSessions(db *gorm.DB, condition string, id uuid.UUID) error {
	err := db.Table("sessions").Where(condition, id).Where("ended_at IS NULL").Update("ended_at", db.NowFunc()).Error
	if err != nil {
		return fmt.Errorf("end sessions: %w", err)
	}
	return nil
}
