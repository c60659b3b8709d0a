// Package coursecode parses course codes such as "CHM 113".
package coursecode

import (
	"regexp"
	"slices"
	"strings"

	"dogear/server/internal/text"
)

// InvalidMessage is shown beside a field that holds an invalid code.
const InvalidMessage = "Use a course code like CHM 113."

// The case is folded after matching, because some non-ASCII letters have ASCII capitals.
var pattern = regexp.MustCompile(`^([A-Za-z]{2,4}) ?([0-9]{3})$`)

// Parse returns the stored form of input: upper case, with one space.
func Parse(input string) (code string, isValid bool) {
	match := pattern.FindStringSubmatch(text.ToSingleLine(input))
	if match == nil {
		return "", false
	}
	return strings.ToUpper(match[1]) + " " + match[2], true
}

// ParseAll parses every input and collapses duplicates, keeping the order.
func ParseAll(inputs []string) (codes []string, isValid bool) {
	codes = []string{}
	for _, input := range inputs {
		code, ok := Parse(input)
		if !ok {
			return nil, false
		}
		if !slices.Contains(codes, code) {
			codes = append(codes, code)
		}
	}
	return codes, true
}
