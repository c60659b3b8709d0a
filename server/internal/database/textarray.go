package database

import (
	"database/sql/driver"

	"github.com/lib/pq"
)

// TextArray is a text[] column or parameter. GORM would expand a plain []string into a value list.
type TextArray []string

// GormDataType names the column type, so model fields need no tag.
func (TextArray) GormDataType() string {
	return "text[]"
}

// Value encodes the array; nil is the empty array, not NULL.
func (a TextArray) Value() (driver.Value, error) {
	if a == nil {
		return "{}", nil
	}
	return pq.StringArray(a).Value()
}

// Scan decodes the array; an empty one is not nil, so it is [] in JSON.
func (a *TextArray) Scan(source any) error {
	return (*pq.StringArray)(a).Scan(source)
}
