package isbn_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dogear/server/internal/isbn"
	"dogear/server/internal/propertytest"
	"dogear/server/internal/validationcases"
)

func listValidCompletions(body string) []isbn.ISBN {
	var completions []isbn.ISBN
	for _, checkDigit := range "0123456789X" {
		if parsed, isValid := isbn.Parse(body + string(checkDigit)); isValid {
			completions = append(completions, parsed)
		}
	}
	return completions
}

func TestParseAgreesWithTheSharedCases(t *testing.T) {
	for _, testCase := range validationcases.Load(t, "isbn") {
		parsed, isValid := isbn.Parse(testCase.Input)

		require.Equal(t, testCase.Expected != "", isValid, testCase.Input)
		if isValid {
			assert.Equal(t, testCase.Expected, string(parsed))
			assert.Equal(t, testCase.ISBN13, parsed.To13())
		}
	}
}

func TestEveryBodyHasExactlyOneCheckDigit(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		body := rapid.StringMatching(`(97[89])?[0-9]{9}`).Draw(t, "body")

		assert.Len(t, listValidCompletions(body), 1)
	})
}

func TestISBN10SurvivesConversionTo13AndBack(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		original := listValidCompletions(rapid.StringMatching(`[0-9]{9}`).Draw(t, "body"))[0]

		converted, isValid := isbn.Parse(original.To13())
		require.True(t, isValid)
		restored, _ := converted.To10()

		assert.Equal(t, string(original), restored)
	})
}

func TestPrefix979HasNoISBN10(t *testing.T) {
	parsed, _ := isbn.Parse("9791023500257")

	_, exists := parsed.To10()

	assert.False(t, exists)
}

func FuzzParseReturnsAConvertibleISBN(f *testing.F) {
	for _, testCase := range validationcases.Load(f, "isbn") {
		f.Add(testCase.Input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		if parsed, isValid := isbn.Parse(input); isValid {
			_, isValid = isbn.Parse(parsed.To13())
			assert.True(t, isValid)
		}
	})
}
