// Package account holds sign-up, sign-in, sessions and the profile.
package account

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
)

const sessionLifetime = 180 * 24 * time.Hour

// Errors of Authenticate.
var (
	ErrUnauthorized = apperror.New(apitypes.ErrorCodeUnauthorized, "Sign in to continue.")
	ErrSuspended    = apperror.New(apitypes.ErrorCodeAccountSuspended, "This account is suspended.")
)

// Session identifies a signed-in user on one device.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Sessions issues and checks session tokens. A token is a signed session ID; the row decides
// whether it is still valid.
type Sessions struct {
	db     *gorm.DB
	secret []byte
	parser *jwt.Parser
}

// NewSessions returns Sessions that sign tokens with secret.
func NewSessions(db *gorm.DB, secret string) *Sessions {
	parser := jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}))
	return &Sessions{db: db, secret: []byte(secret), parser: parser}
}

// Create stores a session for userID in tx and returns it with its token.
func (s *Sessions) Create(tx *gorm.DB, userID uuid.UUID) (Session, string, error) {
	session := Session{ID: uuid.New(), UserID: userID, ExpiresAt: tx.NowFunc().Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return Session{}, "", fmt.Errorf("insert session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String()}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return Session{}, "", fmt.Errorf("sign session token: %w", err)
	}
	return session, token, nil
}

// Authenticate returns the live session of token, in one statement.
func (s *Sessions) Authenticate(ctx context.Context, token string) (Session, error) {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return Session{}, ErrUnauthorized
	}
	session := Session{ID: sessionID}
	var isEnded bool
	var status apitypes.UserStatus
	err = s.db.WithContext(ctx).Raw(`
		SELECT s.user_id, s.expires_at, s.ended_at IS NOT NULL, u.status
		FROM sessions s JOIN users u ON u.id = s.user_id WHERE s.id = ?`, sessionID).
		Row().Scan(&session.UserID, &session.ExpiresAt, &isEnded, &status)

	switch {
	case errors.Is(err, sql.ErrNoRows):
		return Session{}, ErrUnauthorized
	case err != nil:
		return Session{}, fmt.Errorf("read session: %w", err)
	// Suspension also ends the session, so it is checked first to tell the student why.
	case status == apitypes.UserStatusSuspended:
		return Session{}, ErrSuspended
	case status != apitypes.UserStatusActive || isEnded || !session.ExpiresAt.After(s.db.NowFunc()):
		return Session{}, ErrUnauthorized
	}
	return session, nil
}

func (s *Sessions) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	if _, err := s.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil }); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
