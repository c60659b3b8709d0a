package catalogimport

import (
	"context"
	"errors"
	"fmt"
	"io"

	"gorm.io/gorm"
)

const insertBatchSize = 2000

// ErrNoUsableRow is returned for a file that would leave the book list empty.
var ErrNoUsableRow = errors.New("the file has no usable row; the book list is unchanged")

// Result describes an import.
type Result struct {
	BookCount int
	Problems  []Problem
}

// Import replaces the book list with the usable rows of file, in one transaction.
// The result holds the problems even when the error is ErrNoUsableRow.
func Import(ctx context.Context, db *gorm.DB, file io.Reader) (Result, error) {
	books, problems, err := Parse(file)
	if err != nil {
		return Result{}, err
	}
	result := Result{BookCount: len(books), Problems: problems}
	if len(books) == 0 {
		return result, ErrNoUsableRow
	}

	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock orders concurrent imports and lets readers see the old list until the commit.
		if err := tx.Exec("LOCK TABLE catalog_books IN EXCLUSIVE MODE").Error; err != nil {
			return err
		}
		if err := tx.Exec("DELETE FROM catalog_books").Error; err != nil {
			return err
		}
		return tx.CreateInBatches(books, insertBatchSize).Error
	})
	if err != nil {
		return result, fmt.Errorf("replace the book list: %w", err)
	}
	return result, nil
}
