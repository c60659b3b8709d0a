// Command searchrecall measures how often a mistyped title finds its book on the first page.
//
//	DATABASE_URL=postgres://localhost/scratch go run ./dev/searchrecall -seed 1 titles.txt
//
// The file has one title per line. The database is migrated and must have no listings; the
// measurement's own rows are rolled back.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"math/rand/v2"
	"os"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/clock"
	"dogear/server/internal/database"
	"dogear/server/internal/listing"
	"dogear/server/internal/search"
	"dogear/server/internal/text"
)

func main() {
	seed := flag.Uint64("seed", 1, "seed of the sample and of the mistakes")
	titleCount := flag.Int("titles", 1000, "number of distinct titles to sample")
	flag.Parse()
	if flag.NArg() != 1 || *titleCount < 1 || os.Getenv("DATABASE_URL") == "" {
		fmt.Fprintln(os.Stderr, "usage: DATABASE_URL=… searchrecall [-seed N] [-titles N] FILE")
		os.Exit(2)
	}
	if err := measureFile(context.Background(), flag.Arg(0), *titleCount, rand.New(rand.NewPCG(*seed, 0))); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func measureFile(ctx context.Context, path string, titleCount int, random *rand.Rand) error {
	titles, err := sampleTitles(path, titleCount, random)
	if err != nil {
		return err
	}
	db, pool, err := database.Open(database.Options{URL: os.Getenv("DATABASE_URL"), PoolSize: 2, Clock: clock.System{}})
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}
	tx := db.WithContext(ctx).Begin()
	defer tx.Rollback()
	listings, err := insertListings(tx, titles)
	if err != nil {
		return err
	}
	for _, mistake := range mistakes {
		if err := measureMistake(ctx, listing.NewService(tx), listings, mistake, random); err != nil {
			return err
		}
	}
	return nil
}

// sampleTitles skips repeated titles and those that no listing could have.
func sampleTitles(path string, titleCount int, random *rand.Rand) ([]string, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var titles []string
	isSeen := map[string]bool{}
	for line := range strings.Lines(string(content)) {
		title := text.ToSingleLine(line)
		if normalized := search.Normalize(title); text.HasLength(title, 3, 119) && !isSeen[normalized] {
			isSeen[normalized] = true
			titles = append(titles, title)
		}
	}
	if len(titles) < titleCount {
		return nil, fmt.Errorf("%s has %d usable titles, fewer than -titles=%d", path, len(titles), titleCount)
	}
	random.Shuffle(len(titles), func(first, second int) { titles[first], titles[second] = titles[second], titles[first] })
	return titles[:titleCount], nil
}

func insertListings(tx *gorm.DB, titles []string) ([]listing.Listing, error) {
	var existingCount int64
	if err := tx.Model(&listing.Listing{}).Count(&existingCount).Error; err != nil {
		return nil, err
	}
	if existingCount > 0 {
		return nil, errors.New("DATABASE_URL must name a database without listings")
	}
	sellerID := uuid.New()
	if err := tx.Exec("INSERT INTO users (id, email, display_name) VALUES (?, 'seller@example.edu', 'Seller')", sellerID).Error; err != nil {
		return nil, err
	}
	listings := make([]listing.Listing, len(titles))
	for index, title := range titles {
		courseCodes := []string{"GEN 101"}
		listings[index] = listing.Listing{
			ID: uuid.New(), SellerID: sellerID, Title: title, CourseCodes: courseCodes, PhotoKeys: []string{"none"},
			Condition: apitypes.ConditionGood, Status: apitypes.ListingStatusActive, CreatedAt: tx.NowFunc(),
			SearchText: search.BuildText(search.Document{Title: title, CourseCodes: courseCodes}),
		}
	}
	const batchSize = 1000
	return listings, tx.CreateInBatches(listings, batchSize).Error
}

func measureMistake(ctx context.Context, service *listing.Service, listings []listing.Listing, mistake mistake, random *rand.Rand) error {
	queryCount, foundCount := 0, 0
	for _, expected := range listings {
		query := mistake.apply(expected.Title, random)
		if strings.EqualFold(query, expected.Title) {
			continue
		}
		page, err := service.Browse(ctx, expected.SellerID, apitypes.ListListingsParams{Q: &query})
		if err != nil {
			return fmt.Errorf("search for %q: %w", query, err)
		}
		queryCount++
		if slices.ContainsFunc(page.Items, func(item apitypes.Listing) bool { return item.ID == expected.ID }) {
			foundCount++
		}
	}
	fmt.Printf("%-24s %4d of %4d  %5.1f%%\n", mistake.name, foundCount, queryCount, 100*float64(foundCount)/float64(queryCount))
	return nil
}
