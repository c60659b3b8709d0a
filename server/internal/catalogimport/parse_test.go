package catalogimport_test

import (
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
	"pgregory.net/rapid"

	"dogear/server/internal/catalogimport"
	"dogear/server/internal/isbn"
	"dogear/server/internal/propertytest"
)

const (
	headerLine = "course,isbn,title\n"
	bookLine   = "CHM 113,9780134042282,Química orgánica\n"
)

var expectedBook = catalogimport.Book{CourseCode: "CHM 113", ISBN13: "9780134042282", Title: "Química orgánica"}

func TestParseReadsFilesAsSpreadsheetsSaveThem(t *testing.T) {
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(headerLine + bookLine)
	require.NoError(t, err)

	for name, content := range map[string]string{
		"clean":               headerLine + bookLine,
		"semicolons":          strings.ReplaceAll(headerLine+bookLine, ",", ";"),
		"tabs and empty cell": "course\tedition\tisbn\ttitle\nCHM 113\t\t9780134042282\tQuímica orgánica",
		"UTF-8 BOM":           "\uFEFF" + headerLine + bookLine,
		"UTF-16 BOM":          utf16,
		"CRLF":                strings.ReplaceAll(headerLine+bookLine, "\n", "\r\n"),
		"CR":                  strings.ReplaceAll(headerLine+bookLine, "\n", "\r"),
		"title rows":          "Campus bookstore; spring term,,\n\n" + headerLine + bookLine,
		"empty rows":          headerLine + "\n,,\n" + bookLine + " , ,\n",
		"order and case":      "Title,Price, ISBN-13 ,COURSE CODE\nQuímica orgánica,90,9780134042282,chm113\n",
		"hyphenated ISBN":     headerLine + "CHM 113,978-0-13-404228-2,Química orgánica\n",
		"ISBN-10":             headerLine + "CHM 113,013404228x,Química orgánica\n",
		"joined files":        headerLine + bookLine + headerLine + bookLine,
	} {
		t.Run(name, func(t *testing.T) {
			books, problems, err := catalogimport.Parse(strings.NewReader(content))

			require.NoError(t, err)
			assert.Empty(t, problems)
			assert.Equal(t, []catalogimport.Book{expectedBook}, books)
		})
	}
}

func TestParseReadsOptionalColumns(t *testing.T) {
	content := "course,isbn,title,Author(s),edition,required\nCHM 113,9780134042282,Chemistry,\"Bruice, P.\",8th,No\n"

	books, _, err := catalogimport.Parse(strings.NewReader(content))

	require.NoError(t, err)
	assert.Equal(t, []catalogimport.Book{{
		CourseCode: "CHM 113", ISBN13: "9780134042282", Title: "Chemistry",
		Authors: new("Bruice, P."), Edition: new("8th"), IsRequired: new(false),
	}}, books)
}

func TestParseReportsAnUnusableRowWithLineAndCause(t *testing.T) {
	for row, expectedCause := range map[string]string{
		"MAT 265,9.78013E+12,Calculus":         `a spreadsheet rounded isbn "9.78013E+12"`,
		"MAT 265,9780134042282.0,Calculus":     "formatted as a number",
		"MAT 265,321982384,Calculus":           "leading zeros",
		"MAT 265,9780134042283,Calculus":       "check digit",
		"MAT 265,,Calculus":                    "isbn is empty",
		"MAT 2650,9780134042282,Calculus":      `course "MAT 2650"`,
		"MAT 265,9780134042282":                "title",
		"MAT 265,9780134042282,Calculus,maybe": `required "maybe"`,
		"MAT 265,9780134042282,Sets, Logic,no": "5 cells",
		"MAT 265,9780134042282,\"Calculus":     "quotation mark",
		"CHM 113,9780134042282,Another title":  "line 2 has the same course and ISBN",
	} {
		t.Run(row, func(t *testing.T) {
			books, problems, err := catalogimport.Parse(strings.NewReader("course,isbn,title,required\n" + bookLine + "\n" + row))

			require.NoError(t, err)
			assert.Equal(t, []catalogimport.Book{expectedBook}, books)
			require.Len(t, problems, 1)
			assert.Equal(t, 4, problems[0].Line)
			assert.Contains(t, problems[0].Cause, expectedCause)
		})
	}
}

func TestParseNamesWhyAFileCannotBeRead(t *testing.T) {
	for expectedCause, content := range map[string]string{
		"missing: course, isbn, title": "",
		"missing: isbn":                "course;title\nCHM 113;Chemistry\n",
		"columns 2 and 3":              "course,isbn10,isbn13,title\n",
		"CSV UTF-8":                    headerLine + "CHM 113,9780134042282,Qu\xedmica\n",
		"larger than 10 MB":            strings.Repeat("x", catalogimport.MaxFileBytes+1),
	} {
		t.Run(expectedCause, func(t *testing.T) {
			_, _, err := catalogimport.Parse(strings.NewReader(content))

			assert.ErrorContains(t, err, expectedCause)
		})
	}
}

func TestParseReadsBackAnyTitleInAnyColumnOrder(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		title := rapid.StringMatching(`[a-zé",;']{3,20}( [a-z",;]{1,9}){0,3}`).Draw(t, "title")
		cells := map[string]string{"course": "CHM 113", "isbn": "9780134042282", "title": title}
		names := rapid.Permutation([]string{"course", "isbn", "title"}).Draw(t, "names")
		var content strings.Builder
		writer := csv.NewWriter(&content)
		writer.Comma = rapid.SampledFrom([]rune{',', ';', '\t'}).Draw(t, "separator")
		require.NoError(t, writer.WriteAll([][]string{names, {cells[names[0]], cells[names[1]], cells[names[2]]}}))

		books, _, err := catalogimport.Parse(strings.NewReader(content.String()))

		require.NoError(t, err)
		assert.Equal(t, []catalogimport.Book{{CourseCode: "CHM 113", ISBN13: "9780134042282", Title: title}}, books)
	})
}

func FuzzParse(f *testing.F) {
	f.Add(headerLine + bookLine)
	f.Add("\uFEFFISBN;Title;Course;required\r\n013404228X;\"A \"\"B\"\"\";chm113;y\r\n")
	f.Fuzz(func(t *testing.T, content string) {
		books, _, _ := catalogimport.Parse(strings.NewReader(content))

		for _, book := range books {
			_, isValid := isbn.Parse(book.ISBN13)
			assert.True(t, isValid)
			assert.Regexp(t, `^[A-Z]{2,4} [0-9]{3}$`, book.CourseCode)
		}
	})
}
