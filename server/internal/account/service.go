package account

import "gorm.io/gorm"

// Service implements the account operations.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
