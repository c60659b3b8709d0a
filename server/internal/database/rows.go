package database

import (
	"database/sql"

	"gorm.io/gorm"
)

// CollectRows runs query and scans each row with scanRow, which on a hot path is several times
// cheaper than GORM's reflection.
func CollectRows[Row any](query *gorm.DB, scanRow func(*sql.Rows, *Row) error) ([]Row, error) {
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	var collected []Row
	for rows.Next() {
		var row Row
		collected = append(collected, row)
		if err := scanRow(rows, &collected[len(collected)-1]); err != nil {
			return nil, err
		}
	}
	return collected, rows.Err()
}
