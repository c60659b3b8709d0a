// Package catalogimport reads the bookstore's course book list and stores it.
package catalogimport

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"reflect"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"dogear/server/internal/text"
)

// MaxFileBytes limits the size of a book list.
const MaxFileBytes = 10 << 20

var (
	errTooLarge = fmt.Errorf("the file is larger than %d MB", MaxFileBytes>>20)
	errEncoding = errors.New(`the file is not UTF-8 text; save it as "CSV UTF-8"`)
	lineEndings = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// Problem says why a row was left out.
type Problem struct {
	Line  int
	Cause string
}

func (p Problem) String() string {
	return fmt.Sprintf("line %d: %s", p.Line, p.Cause)
}

// Parse returns the usable rows of a file and a problem for each other row.
// An error means that the file as a whole cannot be read.
func Parse(file io.Reader) ([]Book, []Problem, error) {
	content, err := io.ReadAll(io.LimitReader(file, MaxFileBytes+1))
	if err != nil {
		return nil, nil, fmt.Errorf("read file: %w", err)
	}
	if len(content) > MaxFileBytes {
		return nil, nil, errTooLarge
	}
	decoded, _, err := transform.String(unicode.BOMOverride(transform.Nop), string(content))
	if err != nil || !text.IsStorable(decoded) {
		return nil, nil, errEncoding
	}

	reader, columns, err := findHeader(lineEndings.Replace(decoded))
	if err != nil {
		return nil, nil, err
	}
	books, problems := readRows(reader, columns)
	return books, problems, nil
}

func readRows(reader *csv.Reader, columns header) (books []Book, problems []Problem) {
	type key struct{ courseCode, isbn13 string }
	type firstRow struct {
		line int
		book Book
	}
	firstRows := map[key]firstRow{}

	for {
		cells, err := reader.Read()
		if parseError, isMalformed := errors.AsType[*csv.ParseError](err); isMalformed {
			problems = append(problems, describeQuoteError(parseError))
			continue
		}
		if err != nil {
			return books, problems
		}
		if text.Trim(strings.Join(cells, "")) == "" || columns.isRepeatedIn(cells) {
			continue
		}

		line, _ := reader.FieldPos(0)
		book, err := parseBook(columns, cells)
		bookKey := key{book.CourseCode, book.ISBN13}
		first, isRepeated := firstRows[bookKey]
		switch {
		case err != nil:
			problems = append(problems, Problem{line, err.Error()})
		case !isRepeated:
			firstRows[bookKey] = firstRow{line, book}
			books = append(books, book)
		case !reflect.DeepEqual(first.book, book):
			cause := fmt.Sprintf("line %d has the same course and ISBN with other details", first.line)
			problems = append(problems, Problem{line, cause})
		}
	}
}

func describeQuoteError(parseError *csv.ParseError) Problem {
	cause := "a quotation mark is misplaced or not closed"
	if parseError.Line > parseError.StartLine {
		cause += fmt.Sprintf(", so lines %d to %d were left out", parseError.StartLine, parseError.Line)
	}
	return Problem{parseError.StartLine, cause}
}
