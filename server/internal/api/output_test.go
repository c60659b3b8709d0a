package api

import (
	"bytes"
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dogear/server/internal/apitypes"
)

func generateListing(t *rapid.T) apitypes.Listing {
	createdAt := time.UnixMicro(rapid.Int64Range(0, 4e15).Draw(t, "microseconds")).UTC()
	return apitypes.Listing{
		ID:                   rapid.Make[uuid.UUID]().Draw(t, "id"),
		Title:                rapid.String().Draw(t, "title"),
		Authors:              rapid.Ptr(rapid.String(), true).Draw(t, "authors"),
		CourseCodes:          rapid.SliceOf(rapid.String()).Draw(t, "courseCodes"),
		PreviousPriceDollars: rapid.Ptr(rapid.IntRange(0, 500), true).Draw(t, "previousPrice"),
		CreatedAt:            createdAt,
		ClosedAt:             rapid.SampledFrom([]*time.Time{nil, &createdAt}).Draw(t, "closedAt"),
	}
}

func TestResponseCodecEncodesAsEncodingJSONDoes(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		listings := rapid.SliceOfN(rapid.Custom(generateListing), 1, 5).Draw(t, "listings")
		listings[0].Details = &apitypes.ListingDetails{OtherCopies: listings[1:]}
		cursors := []nullable.Nullable[string]{nullable.NewNullNullable[string](), nullable.NewNullableWithValue("next")}
		page := apitypes.ListingPage{Items: listings, NextCursor: rapid.SampledFrom(cursors).Draw(t, "nextCursor")}
		expected, err := json.Marshal(page)
		require.NoError(t, err)

		var actual bytes.Buffer
		require.NoError(t, responseCodec{}.MarshalWrite(&actual, page))

		require.JSONEq(t, string(expected), actual.String())
	})
}
