// Package text holds the rules for user-typed text that all features share.
package text

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

const (
	byteOrderMark     = '\uFEFF'
	maxClientIDLength = 64
)

// Trim removes leading and trailing white space, including the byte order mark as the app does.
func Trim(value string) string {
	return strings.TrimFunc(value, isSpace)
}

// ToSingleLine trims value and replaces each run of white space and control characters with one space.
func ToSingleLine(value string) string {
	return strings.Join(strings.FieldsFunc(value, func(character rune) bool {
		return isSpace(character) || unicode.IsControl(character)
	}), " ")
}

// ToOptionalLine is ToSingleLine that returns nil for a blank value.
func ToOptionalLine(value string) *string {
	if line := ToSingleLine(value); line != "" {
		return &line
	}
	return nil
}

// HasLength reports whether value has from minLength to maxLength Unicode code points.
func HasLength(value string, minLength, maxLength int) bool {
	length := utf8.RuneCountInString(value)
	return minLength <= length && length <= maxLength
}

// IsStorable reports whether PostgreSQL accepts value as text: valid UTF-8 without NUL.
func IsStorable(value string) bool {
	return utf8.ValidString(value) && !strings.ContainsRune(value, 0)
}

// IsClientID reports whether value can be the idempotency key of a listing or message.
func IsClientID(value string) bool {
	return HasLength(value, 1, maxClientIDLength) && IsStorable(value)
}

func isSpace(character rune) bool {
	return unicode.IsSpace(character) || character == byteOrderMark
}
