package account

import (
	"crypto/hmac"
	"crypto/sha256"
)

// hashBannedEmail is keyed, because a plain hash of a university address is easy to guess.
func (s *Service) hashBannedEmail(email string) []byte {
	mac := hmac.New(sha256.New, []byte(s.config.JWTSecret))
	mac.Write([]byte("banned_email:" + email))
	return mac.Sum(nil)
}
