package search

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"dogear/server/internal/propertytest"
	"dogear/server/internal/validationcases"
)

func TestNormalizeFoldsCaseAccentsPunctuationAndSpace(t *testing.T) {
	for _, testCase := range validationcases.Load(t, "searchText") {
		assert.Equal(t, testCase.Expected, Normalize(testCase.Input))
	}
}

func TestBuildTextHoldsBothISBNFormsAndBothCourseForms(t *testing.T) {
	document := Document{Title: "Química", Authors: "Bruice", ISBN: "013404228X", CourseCodes: []string{"CHM 113"}}

	assert.Equal(t, "quimica\nbruice\n9780134042282\n013404228x\nchm 113\nchm113", BuildText(document))
}

func TestANormalizedQueryNeverHoldsTheFieldSeparator(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		assert.NotContains(t, Normalize(rapid.String().Draw(t, "query")), fieldSeparator)
	})
}

func TestAGramQueryCoversTheWholeSubstring(t *testing.T) {
	for query, expected := range map[string]string{
		"c+": `'c+':*`, "logic": `'logic'`, "calculus": `'calcu' & 'culus'`, `'\`: `'''\\':*`,
		"978-0-13": `'978-0' & '-0-13' | '97801' & '78013'`,
	} {
		assert.Equal(t, expected, BuildSubstringQuery(query).GramQuery)
	}
}

func TestAQueryOfShortWordsHasNoCloseMatches(t *testing.T) {
	for _, query := range []string{"zq", "a b 1", "%"} {
		_, isUsable := ParseCloseQuery(query)
		assert.False(t, isUsable, query)
	}
}

func TestAWordWithOneTypoHasAPatternOfTheIntendedWord(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		word := rapid.StringMatching(`[a-eж]{4,9}`).Draw(t, "word")
		characters := strings.Split(word, "")
		index := rapid.IntRange(0, len(characters)-2).Draw(t, "index")
		replace := func(start, end int, replacement string) string {
			return strings.Join(slices.Replace(slices.Clone(characters), start, end, replacement), "")
		}
		storedPatterns := []string{word}
		for position := range characters {
			storedPatterns = append(storedPatterns, replace(position, position+1, wildcard))
		}

		for _, mistyped := range []string{
			replace(index, index, "x"), replace(index+1, index+2, ""), replace(index, index+1, "x"),
			replace(index, index+2, characters[index+1]+characters[index]),
		} {
			assert.True(t, slices.ContainsFunc(listTypoPatterns(mistyped), func(pattern string) bool {
				return slices.Contains(storedPatterns, pattern)
			}), mistyped)
		}
	})
}
