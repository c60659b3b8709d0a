package account

import (
	"gorm.io/gorm"

	"dogear/server/internal/config"
	"dogear/server/internal/mail"
)

// Service implements the account operations.
type Service struct {
	db        *gorm.DB
	config    config.Config
	sessions  *Sessions
	mailer    *mail.Sender
	passwords passwordHasher
}

// NewService returns a Service.
func NewService(db *gorm.DB, settings config.Config, sessions *Sessions, mailer *mail.Sender) *Service {
	return &Service{db: db, config: settings, sessions: sessions, mailer: mailer, passwords: newPasswordHasher()}
}
