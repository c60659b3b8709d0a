package coursecode_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"dogear/server/internal/coursecode"
	"dogear/server/internal/propertytest"
	"dogear/server/internal/validationcases"
)

func TestParseAgreesWithTheSharedCases(t *testing.T) {
	for _, testCase := range validationcases.Load(t, "courseCode") {
		code, isValid := coursecode.Parse(testCase.Input)

		assert.Equal(t, testCase.Expected, code, testCase.Input)
		assert.Equal(t, testCase.Expected != "", isValid, testCase.Input)
	}
}

func TestParseIgnoresCaseAndSpacing(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		letters := rapid.StringMatching(`[a-zA-Z]{2,4}`).Draw(t, "letters")
		digits := rapid.StringMatching(`[0-9]{3}`).Draw(t, "digits")
		space := rapid.SampledFrom([]string{"", " "}).Draw(t, "space")

		code, _ := coursecode.Parse(space + letters + space + digits + space)

		assert.Equal(t, strings.ToUpper(letters)+" "+digits, code)
	})
}

func TestParseAllCollapsesDuplicates(t *testing.T) {
	codes, _ := coursecode.ParseAll([]string{"chm113", "bio 181", " Chm 113 "})

	assert.Equal(t, []string{"CHM 113", "BIO 181"}, codes)
}

func TestParseAllRefusesAListWithAnInvalidCode(t *testing.T) {
	_, isValid := coursecode.ParseAll([]string{"chm113", "C 113"})

	assert.False(t, isValid)
}

func FuzzParseReturnsTheStoredForm(f *testing.F) {
	for _, testCase := range validationcases.Load(f, "courseCode") {
		f.Add(testCase.Input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		if code, isValid := coursecode.Parse(input); isValid {
			assert.Regexp(t, `^[A-Z]{2,4} [0-9]{3}$`, code)
		}
	})
}
