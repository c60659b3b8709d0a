package cursor_test

import (
	"encoding/base64"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dogear/server/internal/cursor"
	"dogear/server/internal/propertytest"
)

func getPosition(row int) cursor.Position {
	return cursor.Position{Number: row}
}

func TestDecodeRestoresTheEncodedPosition(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		expected := cursor.Position{
			Time:   time.UnixMicro(rapid.Int64Range(0, 1<<53).Draw(t, "microseconds")).UTC(),
			Number: int(rapid.Int32().Draw(t, "number")),
			ID:     uuid.UUID(rapid.SliceOfN(rapid.Byte(), 16, 16).Draw(t, "id")),
		}

		decoded, err := cursor.Decode(new(cursor.Encode(expected)))

		require.NoError(t, err)
		assert.Equal(t, expected, *decoded)
	})
}

func TestDecodeTreatsAnEmptyCursorAsTheFirstPage(t *testing.T) {
	position, err := cursor.Decode(new(""))

	require.NoError(t, err)
	assert.Nil(t, position)
}

func TestDecodeRefusesWhatEncodeDoesNotProduce(t *testing.T) {
	for _, content := range []string{"broken", "null", `{"x":1}`, `{"n":2147483648}`, `{"i":"1"}`} {
		_, err := cursor.Decode(new(base64.RawURLEncoding.EncodeToString([]byte(content))))

		assert.ErrorIs(t, err, cursor.ErrInvalid, content)
	}
}

func TestCutPagePointsAtItsLastRow(t *testing.T) {
	page, nextCursor := cursor.CutPage([]int{7, 8, 9}, 2, getPosition)

	assert.Equal(t, []int{7, 8}, page)
	assert.Equal(t, cursor.Encode(getPosition(8)), nextCursor.MustGet())
}

func TestCutPageEndsWithANullCursor(t *testing.T) {
	_, nextCursor := cursor.CutPage([]int{7, 8}, 2, getPosition)

	assert.True(t, nextCursor.IsNull())
}

func FuzzDecodeAcceptsOnlyCanonicalCursors(f *testing.F) {
	f.Add(cursor.Encode(cursor.Position{Time: time.Unix(1, 0).UTC(), Number: 40, ID: uuid.Max}))
	f.Fuzz(func(t *testing.T, input string) {
		if position, _ := cursor.Decode(&input); position != nil {
			assert.Equal(t, input, cursor.Encode(*position))
		}
	})
}
