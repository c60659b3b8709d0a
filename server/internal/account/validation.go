package account

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"dogear/server/internal/text"
)

const (
	// maxLocalPartLength is the limit of RFC 5321.
	maxLocalPartLength = 64
	minPasswordLength  = 10
	// maxPasswordBytes is the input limit of bcrypt.
	maxPasswordBytes     = 72
	minDisplayNameLength = 2
	maxDisplayNameLength = 30

	invalidEmailMessage       = "Use your university e-mail"
	invalidDisplayNameMessage = "Use 2 to 30 characters"
)

var emailPattern = regexp.MustCompile(`^([\w'-]+(?:\.[\w'-]+)*)(?:\+[\w'+.-]*)?@([^@]+)$`)

// parseEmail returns the stored form of input: lower case, on domain, and without a +tag.
func parseEmail(input, domain string) (email string, isValid bool) {
	match := emailPattern.FindStringSubmatch(strings.ToLower(text.Trim(input)))
	if match == nil || match[2] != domain || len(match[1]) > maxLocalPartLength {
		return "", false
	}
	return match[1] + "@" + domain, true
}

func parseDisplayName(input string) (displayName string, isValid bool) {
	displayName = text.ToSingleLine(input)
	if !text.HasLength(displayName, minDisplayNameLength, maxDisplayNameLength) {
		return "", false
	}
	return displayName, true
}

// getPasswordError returns the message of the first rule that password breaks, or "". email is
// the result of parseEmail.
func getPasswordError(password, email string) string {
	localPart, _, _ := strings.Cut(email, "@")
	switch {
	case len(password) > maxPasswordBytes:
		return "Use at most 72 characters, fewer with accents or emoji"
	case utf8.RuneCountInString(password) < minPasswordLength:
		return "Use at least 10 characters"
	case !strings.ContainsFunc(password, unicode.IsLetter) || !strings.ContainsFunc(password, unicode.IsDigit):
		return "Use at least one letter and one digit"
	case localPart != "" && strings.Contains(strings.ToLower(password), localPart):
		return "Leave your e-mail name out of your password"
	default:
		return ""
	}
}
