// Package isbn parses and converts International Standard Book Numbers.
package isbn

import (
	"regexp"
	"strings"
	"unicode"
)

// InvalidMessage is shown beside a field that holds an invalid ISBN.
const InvalidMessage = "That isn't a valid ISBN. Check the number above the barcode."

const convertiblePrefix = "978"

var (
	isbn10Pattern = regexp.MustCompile(`^[0-9]{9}[0-9X]$`)
	isbn13Pattern = regexp.MustCompile(`^97[89][0-9]{10}$`)
)

// ISBN is a valid ISBN-10 or ISBN-13 without separators.
type ISBN string

// Parse removes hyphens and spaces from input and verifies its check digit.
func Parse(input string) (parsed ISBN, isValid bool) {
	digits := strings.Map(normalizeCharacter, input)
	if isbn10Pattern.MatchString(digits) && digits == completeISBN10(digits[:9]) ||
		isbn13Pattern.MatchString(digits) && digits == completeISBN13(digits[:12]) {
		return ISBN(digits), true
	}
	return "", false
}

// To13 returns the ISBN-13 form, which identifies the book.
func (i ISBN) To13() string {
	if len(i) == 13 {
		return string(i)
	}
	return completeISBN13(convertiblePrefix + string(i[:9]))
}

// To10 returns the ISBN-10 form. An ISBN with the prefix 979 has none.
func (i ISBN) To10() (isbn10 string, exists bool) {
	body, exists := strings.CutPrefix(i.To13(), convertiblePrefix)
	if !exists {
		return "", false
	}
	return completeISBN10(body[:9]), true
}

func normalizeCharacter(character rune) rune {
	if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
		return -1
	}
	return unicode.ToUpper(character)
}

func completeISBN10(body string) string {
	sum := 0
	for index, digit := range body {
		sum += (index + 1) * int(digit-'0')
	}
	return body + string("0123456789X"[sum%11])
}

func completeISBN13(body string) string {
	sum := 0
	for index, digit := range body {
		sum += (1 + 2*(index%2)) * int(digit-'0')
	}
	return body + string("0123456789"[(10-sum%10)%10])
}
