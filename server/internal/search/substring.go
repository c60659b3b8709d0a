package search

import (
	"regexp"
	"strings"
)

// gramLength must equal the length in the SQL function get_search_grams.
const gramLength = 5

var (
	isbnFragmentPattern  = regexp.MustCompile(`^[0-9][0-9 -]{5,}[0-9x]$`)
	isbnSeparatorRemover = strings.NewReplacer("-", "", " ", "")
	likeEscaper          = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
	lexemeEscaper        = strings.NewReplacer(`\`, `\\`, `'`, `''`)
)

// SubstringQuery finds the listings whose search_text contains a query.
type SubstringQuery struct {
	// LikePatterns decide the match: search_text is LIKE any of them.
	LikePatterns []string
	// GramQuery is a tsquery over get_search_grams(search_text) that every match satisfies.
	GramQuery string
}

// BuildSubstringQuery takes a normalized, non-empty query. One that can be part of an ISBN also
// matches without its separators.
func BuildSubstringQuery(query string) SubstringQuery {
	substrings := []string{query}
	if compact := isbnSeparatorRemover.Replace(query); compact != query && isbnFragmentPattern.MatchString(query) {
		substrings = append(substrings, compact)
	}
	var likePatterns, gramQueries []string
	for _, substring := range substrings {
		likePatterns = append(likePatterns, "%"+likeEscaper.Replace(substring)+"%")
		gramQueries = append(gramQueries, buildGramQuery([]rune(substring)))
	}
	return SubstringQuery{LikePatterns: likePatterns, GramQuery: strings.Join(gramQueries, " | ")}
}

// buildGramQuery covers substring with the fewest grams. A gram starts at every character of the
// indexed text, so a shorter substring is the prefix of one.
func buildGramQuery(substring []rune) string {
	if len(substring) < gramLength {
		return quotePrefix(string(substring))
	}
	var grams []string
	for offset := 0; offset < len(substring); offset += gramLength {
		start := min(offset, len(substring)-gramLength)
		grams = append(grams, quoteLexeme(string(substring[start:start+gramLength])))
	}
	return strings.Join(grams, " & ")
}

func quoteLexeme(lexeme string) string {
	return "'" + lexemeEscaper.Replace(lexeme) + "'"
}

func quotePrefix(prefix string) string {
	return quoteLexeme(prefix) + ":*"
}
