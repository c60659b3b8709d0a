// Package validationcases reads the test cases that the server and the app must both pass.
package validationcases

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

// casesPath is relative to a package directly under server/internal.
const casesPath = "../../../lib/validation-cases.json"

// Case is one input. Each section uses some of the fields.
type Case struct {
	Input string
	// Expected is the normalized input, and empty when the input is invalid.
	Expected    string
	IsValid     bool
	Email       string
	ISBN13      string
	RepeatCount int
}

// Load returns the cases of one section, such as "courseCode".
func Load(t testing.TB, section string) []Case {
	t.Helper()
	content, err := os.ReadFile(casesPath)
	require.NoError(t, err)
	var sections map[string]json.RawMessage
	require.NoError(t, json.Unmarshal(content, &sections))
	var cases []Case
	require.NoError(t, json.Unmarshal(sections[section], &cases))
	require.NotEmpty(t, cases)
	return cases
}
