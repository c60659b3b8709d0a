package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"dogear/server/internal/catalogimport"
	"dogear/server/internal/clock"
	"dogear/server/internal/database"
)

// importCatalog needs DATABASE_URL only, so an operator can run it without the server's secrets.
func importCatalog(ctx context.Context, path string) error {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return errors.New("DATABASE_URL is not set")
	}
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()

	db, pool, err := database.Open(database.Options{URL: databaseURL, PoolSize: 2, Clock: clock.System{}})
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}

	result, err := catalogimport.Import(ctx, db, file)
	for _, problem := range result.Problems {
		fmt.Fprintln(os.Stderr, problem)
	}
	if err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}
	fmt.Printf("Rows imported: %d. Rows left out: %d.\n", result.BookCount, len(result.Problems))
	return nil
}
