package text_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/text"
)

func TestTrimRemovesUnicodeSpace(t *testing.T) {
	assert.Equal(t, "a\nb", text.Trim("\uFEFF\u00a0 a\nb\r\n"))
}

func TestToSingleLineCollapsesBreaksAndControlCharacters(t *testing.T) {
	assert.Equal(t, "Maya O. K", text.ToSingleLine(" Maya\r\nO.\u2028\x1bK "))
}

func TestHasLengthCountsCodePoints(t *testing.T) {
	assert.True(t, text.HasLength(strings.Repeat("😀", 3), 3, 3))
	assert.False(t, text.HasLength("😀", 2, 30))
}

func TestIsStorableRefusesNULAndInvalidUTF8(t *testing.T) {
	assert.True(t, text.IsStorable("Gracián"))
	assert.False(t, text.IsStorable("a\x00"))
	assert.False(t, text.IsStorable("a\xff"))
}
