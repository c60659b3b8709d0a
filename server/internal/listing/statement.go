package listing

import (
	"fmt"
	"strings"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/database"
)

// A term with minSampleMatchCount matches in the first sampleSize rows is likely to fill a page
// within scanWindowSize rows.
const (
	sampleSize          = 600
	minSampleMatchCount = 2
	scanWindowSize      = 5000
)

// textMatch is a search condition. Its arguments are subqueries, which hides their values from the
// planner: every term gets the same plan, so a prepared statement's plan is right for all of them.
type textMatch struct {
	// rowCondition tests one row.
	rowCondition string
	// indexCondition finds the same rows through a GIN index.
	indexCondition string
}

const (
	likeCondition = `l.search_text LIKE ANY (CAST((SELECT CAST(@patterns AS text[])) AS text[]))`
	wordCondition = `l.search_words @@ (SELECT CAST(@words AS tsquery))`
)

var (
	substringMatch = textMatch{
		rowCondition:   likeCondition,
		indexCondition: `get_search_grams(l.search_text) @@ (SELECT CAST(@grams AS tsquery)) AND ` + likeCondition,
	}
	closeMatch = textMatch{rowCondition: wordCondition, indexCondition: wordCondition}
)

func (f *filter) buildArguments() arguments {
	values := arguments{
		"viewer": f.viewerID, "course": f.courseCode, "isbn": f.isbn13, "seller": f.sellerID,
		"conditions": database.TextArray(f.conditions), "maxPrice": f.maxPriceDollars,
	}
	if f.after != nil {
		values["number"], values["time"], values["id"] = f.after.Number, f.after.Time, f.after.ID
	}
	return values
}

// buildStatement returns the statement for one page and one more row. match is nil without a query.
func (f *filter) buildStatement(match *textMatch) string {
	var page string
	// A course, book or seller has few enough listings to test each of them.
	if match == nil || f.courseCode != "" || f.isbn13 != "" || f.sellerID != nil {
		page = f.buildOrderedScan(match)
	} else {
		page = f.buildSearch(*match)
	}
	return `SELECT ` + listingColumns + ` FROM (` + page + `) l` + joinSeller + buildOrderBy(f.listSortKeys("l", "id"))
}

func (f *filter) buildOrderedScan(match *textMatch) string {
	source, sortKeys := `listings l`, f.listSortKeys("l", "id")
	if f.courseCode != "" {
		source = `listing_courses c JOIN listings l ON l.id = c.listing_id AND c.course_code = (SELECT CAST(@course AS text))`
		sortKeys = f.listSortKeys("c", "listing_id")
	}
	conditions := f.buildConditions(sortKeys) + ` AND ` + VisibleCondition
	if match != nil {
		conditions += ` AND ` + match.rowCondition
	}
	return fmt.Sprintf(`SELECT l.* FROM %s WHERE %s %s LIMIT %d`, source, conditions, buildOrderBy(sortKeys), pageSize+1)
}

// buildSearch reads a common term's page in sort order, and sorts all of a rare term's matches from
// the index. A sample tells them apart, which the planner's statistics do poorly for substrings.
// OFFSET 0 keeps the planner from replacing the index with another ordered scan.
func (f *filter) buildSearch(match textMatch) string {
	sortKeys := f.listSortKeys("l", "id")
	selectRows := fmt.Sprintf(`SELECT %s AS first_sort_key, %s, l.seller_id, l.search_text, l.search_words FROM listings l WHERE %s`,
		sortKeys[0], strings.Join(sortKeys[1:], ", "), f.buildConditions(sortKeys))
	selectMatchesAmongFirst := func(rowCount int) string {
		return fmt.Sprintf(`SELECT l.id FROM (%s %s LIMIT %d) l WHERE %s`,
			selectRows, buildOrderBy(sortKeys), rowCount, match.rowCondition)
	}
	isCommon := fmt.Sprintf(`EXISTS (%s OFFSET %d)`, selectMatchesAmongFirst(sampleSize), minSampleMatchCount-1)
	// The planner keeps a subquery's order only through its output columns, not through an expression.
	outerOrderBy := buildOrderBy(append([]string{"l.first_sort_key"}, sortKeys[1:]...))
	cutPage := fmt.Sprintf(`%s %s LIMIT %d`, VisibleCondition, outerOrderBy, pageSize+1)
	return fmt.Sprintf(`
		WITH scanned AS (%s AND %s AND %s),
			indexed AS (SELECT l.id FROM (%s AND %s OFFSET 0) l WHERE %s)
		SELECT * FROM listings WHERE id = ANY (
			CASE (SELECT count(*) FROM scanned) WHEN %d THEN ARRAY(TABLE scanned) ELSE ARRAY(TABLE indexed) END)`,
		selectMatchesAmongFirst(scanWindowSize), isCommon, cutPage, selectRows, match.indexCondition, cutPage, pageSize+1)
}

func (f *filter) buildConditions(sortKeys []string) string {
	conditions := []string{OpenCondition}
	if f.isbn13 != "" {
		conditions = append(conditions, `l.isbn13 = @isbn`)
	}
	if f.sellerID != nil {
		conditions = append(conditions, `l.seller_id = @seller`)
	}
	if f.conditions != nil {
		conditions = append(conditions, `l.condition = ANY (CAST(@conditions AS text[]))`)
	}
	if f.maxPriceDollars != nil {
		conditions = append(conditions, `l.price_dollars <= @maxPrice`)
	}
	if f.after != nil {
		position := []string{"@number", "@time", "@id"}
		conditions = append(conditions, fmt.Sprintf(`(%s) < (%s)`,
			strings.Join(sortKeys, ", "), strings.Join(position[len(position)-len(sortKeys):], ", ")))
	}
	return strings.Join(conditions, " AND ")
}

// listSortKeys returns keys that all sort in descending order, as the indexes of table do.
func (f *filter) listSortKeys(table, idColumn string) []string {
	newestKeys := []string{table + ".created_at", table + "." + idColumn}
	switch f.sort {
	case apitypes.ListingSortPriceAsc:
		return append([]string{"-" + table + ".price_dollars"}, newestKeys...)
	case apitypes.ListingSortPriceDesc:
		return append([]string{table + ".price_dollars"}, newestKeys...)
	default:
		return newestKeys
	}
}

func buildOrderBy(sortKeys []string) string {
	return "ORDER BY " + strings.Join(sortKeys, " DESC, ") + " DESC"
}
