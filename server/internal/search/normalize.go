// Package search defines the text that listings are found by, and turns a query into the values
// that the search indexes take. The indexes themselves are in the listings migration.
package search

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"dogear/server/internal/isbn"
	"dogear/server/internal/text"
)

// fieldSeparator cannot occur in a normalized query, so a match never spans two fields.
const fieldSeparator = "\n"

// asciiReplacer covers the characters that Unicode does not decompose.
var asciiReplacer = strings.NewReplacer(
	"‘", "'", "’", "'", "ʼ", "'", "“", `"`, "”", `"`, "…", "...",
	"æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ı", "i",
)

// Document holds the searchable fields of a listing. Authors and ISBN can be empty.
type Document struct {
	Title       string
	Authors     string
	ISBN        isbn.ISBN
	CourseCodes []string
}

// BuildText returns the value of listings.search_text. It holds both forms of the ISBN, and each
// course code with and without its space.
func BuildText(document Document) string {
	fields := []string{document.Title, document.Authors}
	if document.ISBN != "" {
		isbn10, _ := document.ISBN.To10()
		fields = append(fields, document.ISBN.To13(), isbn10)
	}
	for _, code := range document.CourseCodes {
		fields = append(fields, code, strings.ReplaceAll(code, " ", ""))
	}
	for index, field := range fields {
		fields[index] = Normalize(field)
	}
	return strings.Join(fields, fieldSeparator)
}

// Normalize folds case, accents, typographic punctuation and white space.
func Normalize(value string) string {
	decomposed := norm.NFD.String(cases.Fold().String(value))
	return text.ToSingleLine(asciiReplacer.Replace(norm.NFC.String(strings.Map(foldCharacter, decomposed))))
}

func foldCharacter(character rune) rune {
	switch {
	case unicode.In(character, unicode.Mn, unicode.Cf):
		return -1
	case unicode.Is(unicode.Dash, character):
		return '-'
	default:
		return character
	}
}
