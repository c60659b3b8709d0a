package database

import (
	"fmt"
	"strings"
)

// CommaList scans array_to_string(values, ','), several times faster than TextArray parses an
// array. The values must be non-empty and hold no comma, as course codes and photo keys do.
type CommaList []string

// Scan decodes the list; an empty one is not nil, so it is [] in JSON.
func (l *CommaList) Scan(source any) error {
	joined, isText := source.(string)
	switch {
	case !isText:
		return fmt.Errorf("scan CommaList: source has type %T, expected string", source)
	case joined == "":
		*l = CommaList{}
	default:
		*l = strings.Split(joined, ",")
	}
	return nil
}
