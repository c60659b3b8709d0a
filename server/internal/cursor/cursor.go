// Package cursor encodes keyset positions as opaque strings.
package cursor

import (
	"encoding/base64"
	"encoding/json"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"dogear/server/internal/apperror"
)

// ErrInvalid is the error for a cursor that Encode did not produce.
var ErrInvalid = apperror.NewFieldError("cursor", "This list is out of date. Refresh it.")

// Position holds the sort keys of a page's last row. A list uses the fields that it sorts by.
type Position struct {
	Time time.Time `json:"t,omitzero"`
	// Number is a price, sequence or rank. Decode checks that it fits an integer column.
	Number int       `json:"n,omitzero"`
	ID     uuid.UUID `json:"i,omitzero"`
	// Variant tells apart the orderings of one list.
	Variant int `json:"v,omitzero"`
}

// Encode returns the cursor for position.
func Encode(position Position) string {
	// Marshal fails only for a year outside 0 to 9999, which no row has.
	encoded, _ := json.Marshal(position)
	return base64.RawURLEncoding.EncodeToString(encoded)
}

// Decode parses the `cursor` query parameter. It returns nil for the first page.
func Decode(parameter *string) (*Position, error) {
	if parameter == nil || *parameter == "" {
		return nil, nil
	}
	encoded, err := base64.RawURLEncoding.DecodeString(*parameter)
	var position Position
	if err != nil || json.Unmarshal(encoded, &position) != nil {
		return nil, ErrInvalid
	}
	if position.Number < math.MinInt32 || position.Number > math.MaxInt32 || Encode(position) != *parameter {
		return nil, ErrInvalid
	}
	return &position, nil
}

// CutPage takes the result of a query with LIMIT pageSize+1 and returns the page, which is never
// nil, and its nextCursor.
func CutPage[Row any](rows []Row, pageSize int, getPosition func(Row) Position) ([]Row, nullable.Nullable[string]) {
	if rows == nil {
		rows = []Row{}
	}
	if len(rows) <= pageSize {
		return rows, nullable.NewNullNullable[string]()
	}
	return rows[:pageSize], nullable.NewNullableWithValue(Encode(getPosition(rows[pageSize-1])))
}
