package catalogimport

import (
	"cmp"
	"errors"
	"fmt"
	"regexp"
	"strings"

	"dogear/server/internal/coursecode"
	"dogear/server/internal/isbn"
	"dogear/server/internal/listing"
	"dogear/server/internal/text"
)

var (
	scientificNotation = regexp.MustCompile(`(?i)^[0-9][.,]?[0-9]*e\+?[0-9]+$`)
	formattedNumber    = regexp.MustCompile(`^[0-9]+([.,][0-9]+)+$`)
	shortenedISBN10    = regexp.MustCompile(`(?i)^[0-9]{6,8}[0-9x]$`)

	requiredValues = map[string]bool{
		"yes": true, "y": true, "true": true, "1": true, "x": true, "required": true,
		"no": false, "n": false, "false": false, "0": false, "optional": false, "recommended": false,
	}
)

// Book is one row of the book list.
type Book struct {
	CourseCode string
	ISBN13     string `gorm:"column:isbn13"`
	Title      string
	Authors    *string
	Edition    *string
	IsRequired *bool
}

// TableName tells GORM where books are stored.
func (Book) TableName() string {
	return "catalog_books"
}

func parseBook(columns header, cells []string) (Book, error) {
	if len(cells) > len(columns) && text.Trim(strings.Join(cells[len(columns):], "")) != "" {
		return Book{}, fmt.Errorf("the row has %d cells and the header has %d; quote text that contains the separator",
			len(cells), len(columns))
	}

	courseCode, courseErr := parseCourse(columns.getCell(cells, "course"))
	isbn13, isbnErr := parseISBN(columns.getCell(cells, "isbn"))
	isRequired, requiredErr := parseRequired(columns.getCell(cells, "required"))
	title, authors, edition := columns.getCell(cells, "title"), columns.getCell(cells, "authors"), columns.getCell(cells, "edition")

	// These cells fill a listing's form, so they have a listing's limits.
	err := cmp.Or(courseErr, isbnErr, requiredErr,
		checkLength("title", title, listing.MinTitleLength, listing.MaxTitleLength),
		checkLength("authors", authors, 0, listing.MaxAuthorsLength),
		checkLength("edition", edition, 0, listing.MaxEditionLength))
	if err != nil {
		return Book{}, err
	}
	return Book{courseCode, isbn13, title, text.ToOptionalLine(authors), text.ToOptionalLine(edition), isRequired}, nil
}

func parseCourse(cell string) (string, error) {
	code, isValid := coursecode.Parse(cell)
	if !isValid {
		return "", fmt.Errorf("course %.40q is not 2 to 4 letters and 3 digits, such as CHM 113", cell)
	}
	return code, nil
}

func parseISBN(cell string) (string, error) {
	parsed, isValid := isbn.Parse(cell)
	switch {
	case isValid:
		return parsed.To13(), nil
	case cell == "":
		return "", errors.New("isbn is empty")
	case scientificNotation.MatchString(cell):
		return "", fmt.Errorf("a spreadsheet rounded isbn %.40q; format the column as text and enter it again", cell)
	case formattedNumber.MatchString(cell):
		return "", fmt.Errorf("isbn %.40q is formatted as a number; format the column as text", cell)
	case shortenedISBN10.MatchString(cell):
		return "", fmt.Errorf("isbn %q is too short; if a spreadsheet dropped leading zeros, format the column as text", cell)
	default:
		return "", fmt.Errorf("isbn %.40q is not an ISBN-10 or ISBN-13 with a valid check digit", cell)
	}
}

func parseRequired(cell string) (*bool, error) {
	if cell == "" {
		return nil, nil
	}
	isRequired, isKnown := requiredValues[strings.ToLower(cell)]
	if !isKnown {
		return nil, fmt.Errorf("required %.40q is neither yes nor no", cell)
	}
	return &isRequired, nil
}

func checkLength(column, cell string, minLength, maxLength int) error {
	if !text.HasLength(cell, minLength, maxLength) {
		return fmt.Errorf("%s %.40q must have %d to %d characters", column, cell, minLength, maxLength)
	}
	return nil
}
