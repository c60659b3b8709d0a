package account

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"dogear/server/internal/propertytest"
	"dogear/server/internal/validationcases"
)

const domain = "example.edu"

func TestEmailsAgreeWithTheSharedCases(t *testing.T) {
	for _, testCase := range validationcases.Load(t, "email") {
		email, isValid := parseEmail(testCase.Input, domain)

		assert.Equal(t, testCase.Expected, email, testCase.Input)
		assert.Equal(t, testCase.Expected != "", isValid, testCase.Input)
	}
}

func TestPasswordsAgreeWithTheSharedCases(t *testing.T) {
	for _, testCase := range validationcases.Load(t, "password") {
		email, _ := parseEmail(testCase.Email, domain)

		assert.Equal(t, testCase.IsValid, getPasswordError(testCase.Input, email) == "", testCase.Input)
	}
}

func TestDisplayNamesAgreeWithTheSharedCases(t *testing.T) {
	for _, testCase := range validationcases.Load(t, "displayName") {
		displayName, isValid := parseDisplayName(testCase.Input)

		assert.Equal(t, testCase.Expected, displayName, testCase.Input)
		assert.Equal(t, testCase.Expected != "", isValid, testCase.Input)
	}
}

func TestALocalPartOver64CharactersIsRefused(t *testing.T) {
	_, isValid := parseEmail(strings.Repeat("a", 65)+"@"+domain, domain)

	assert.False(t, isValid)
}

func TestCaseTagAndSpacesNeverChangeTheStoredAddress(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		localPart := rapid.StringMatching(`[a-z0-9_'-]{1,12}(\.[a-z0-9]{1,12})?`).Draw(t, "localPart")
		tag := rapid.StringMatching(`(\+[a-z0-9+.]{0,8})?`).Draw(t, "tag")

		email, _ := parseEmail(" "+strings.ToUpper(localPart+tag+"@"+domain)+"\n", domain)

		assert.Equal(t, localPart+"@"+domain, email)
	})
}
