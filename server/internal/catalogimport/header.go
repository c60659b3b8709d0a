package catalogimport

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode"

	"dogear/server/internal/text"
)

// maxHeaderRow bounds the search for the header below title rows.
const maxHeaderRow = 50

var (
	separators      = []rune{',', ';', '\t'}
	requiredColumns = []string{"course", "isbn", "title"}
	// columnNames is keyed by a heading's lowercase letters, so "ISBN-13" is "isbn".
	columnNames = map[string]string{
		"course": "course", "coursecode": "course",
		"isbn":  "isbn",
		"title": "title", "booktitle": "title",
		"authors": "authors", "author": "authors",
		"edition":  "edition",
		"required": "required",
	}
)

// header holds the column name at each index, or "" for a column that the import ignores.
type header []string

// findHeader returns a reader positioned after the first row that names the required columns.
func findHeader(content string) (*csv.Reader, header, error) {
	fewestMissing := requiredColumns
	for _, separator := range separators {
		reader := newReader(content, separator)
		for range maxHeaderRow {
			cells, err := reader.Read()
			if errors.Is(err, io.EOF) {
				break
			}
			columns := parseHeader(cells)
			missing := columns.listMissing()
			if len(missing) == 0 {
				return reader, columns, columns.checkDuplicates()
			}
			if len(missing) < len(fewestMissing) {
				fewestMissing = missing
			}
		}
	}
	return nil, nil, fmt.Errorf(
		"no header row has the columns course, isbn and title, separated by commas, semicolons or tabs; missing: %s",
		strings.Join(fewestMissing, ", "))
}

func newReader(content string, separator rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(content))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	// Trimming would swallow the tab of an empty cell.
	reader.TrimLeadingSpace = separator != '\t'
	return reader
}

func parseHeader(cells []string) header {
	columns := make(header, len(cells))
	for index, cell := range cells {
		words := strings.FieldsFunc(cell, func(character rune) bool { return !unicode.IsLetter(character) })
		columns[index] = columnNames[strings.ToLower(strings.Join(words, ""))]
	}
	return columns
}

func (h header) listMissing() []string {
	return slices.DeleteFunc(slices.Clone(requiredColumns), func(name string) bool {
		return slices.Contains(h, name)
	})
}

func (h header) checkDuplicates() error {
	for index, name := range h {
		if first := slices.Index(h, name); name != "" && first != index {
			return fmt.Errorf("columns %d and %d are both %s; remove or rename one", first+1, index+1, name)
		}
	}
	return nil
}

// isRepeatedIn reports whether cells are the header again, as in files that were joined.
func (h header) isRepeatedIn(cells []string) bool {
	return slices.Equal(h, parseHeader(cells))
}

func (h header) getCell(cells []string, name string) string {
	index := slices.Index(h, name)
	if index < 0 || index >= len(cells) {
		return ""
	}
	return text.ToSingleLine(cells[index])
}
