package catalogimport_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dogear/server/internal/catalogimport"
	"dogear/server/internal/testenv"
)

func createBookList(t *testing.T) *gorm.DB {
	t.Helper()
	db := testenv.CreateDatabase(t).DB
	_, err := catalogimport.Import(t.Context(), db, strings.NewReader(headerLine+bookLine))
	require.NoError(t, err)
	return db
}

func listTitles(t *testing.T, db *gorm.DB) (titles []string) {
	t.Helper()
	require.NoError(t, db.Model(&catalogimport.Book{}).Pluck("title", &titles).Error)
	return titles
}

func TestImportReplacesTheBookList(t *testing.T) {
	db := createBookList(t)

	_, err := catalogimport.Import(t.Context(), db, strings.NewReader(headerLine+"MAT 265,2253002690,Calculus\n"))

	require.NoError(t, err)
	assert.Equal(t, []string{"Calculus"}, listTitles(t, db))
}

func TestImportWithoutAUsableRowChangesNothing(t *testing.T) {
	db := createBookList(t)

	result, err := catalogimport.Import(t.Context(), db, strings.NewReader(headerLine+"MAT 265,9.78013E+12,Calculus\n"))

	require.ErrorIs(t, err, catalogimport.ErrNoUsableRow)
	assert.Len(t, result.Problems, 1)
	assert.Equal(t, []string{expectedBook.Title}, listTitles(t, db))
}

func TestImportThatFailsMidwayChangesNothing(t *testing.T) {
	db := createBookList(t)
	require.NoError(t, db.Exec("ALTER TABLE catalog_books ADD CHECK (title <> 'Calculus')").Error)

	_, err := catalogimport.Import(t.Context(), db, strings.NewReader(headerLine+"MAT 265,2253002690,Calculus\n"))

	require.Error(t, err)
	assert.Equal(t, []string{expectedBook.Title}, listTitles(t, db))
}
