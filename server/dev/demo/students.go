package demo

import (
	"context"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"dogear/server/internal/account"
	"dogear/server/internal/config"
)

// Password is the password of every test login.
const Password = "textbooks2go"

var getPasswordHash = sync.OnceValues(func() ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
})

// Student is a test login with a live session.
type Student struct {
	ID          uuid.UUID `json:"id"`
	Email       string    `json:"email"`
	DisplayName string    `json:"displayName"`
	Password    string    `json:"password"`
	Token       string    `json:"token"`
}

// Students creates test logins without the activation mail.
type Students struct {
	db       *gorm.DB
	sessions *account.Sessions
	domain   string
}

// NewStudents returns Students for the campus of settings.
func NewStudents(db *gorm.DB, settings config.Config) *Students {
	return &Students{db: db, sessions: account.NewSessions(db, settings.JWTSecret), domain: settings.UniversityDomain}
}

// SignIn starts a session for username, and creates the account with displayName if it is new.
func (s *Students) SignIn(ctx context.Context, username, displayName string) (Student, error) {
	passwordHash, err := getPasswordHash()
	if err != nil {
		return Student{}, err
	}
	db := s.db.WithContext(ctx)
	student := Student{Email: username + "@" + s.domain, Password: Password}
	err = db.Raw(`
		INSERT INTO users (email, password_hash, display_name, activated_at) VALUES (?, ?, ?, now())
		ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id, display_name`,
		student.Email, string(passwordHash), displayName).Row().Scan(&student.ID, &student.DisplayName)
	if err != nil {
		return Student{}, fmt.Errorf("insert student %s: %w", username, err)
	}
	_, student.Token, err = s.sessions.Create(db, student.ID)
	return student, err
}
