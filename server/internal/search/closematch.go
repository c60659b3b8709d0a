package search

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

const (
	// wildcard stands for one character, as in the SQL function get_word_patterns.
	wildcard = "_"
	// minWordLength is the length below which one typo turns a word into almost any other.
	minWordLength = 3
)

// SplitWords splits normalized text as the generated column listings.search_words does.
func SplitWords(normalized string) []string {
	return strings.FieldsFunc(strings.ReplaceAll(normalized, "'", ""), func(character rune) bool {
		return character <= unicode.MaxASCII && !unicode.IsLower(character) && !unicode.IsDigit(character)
	})
}

// CloseQuery holds the words that a close match must have, in any order and with one typo each.
type CloseQuery struct {
	words []string
}

// ParseCloseQuery takes a normalized query. It ignores short words other than numbers, and reports
// false when no longer word is left.
func ParseCloseQuery(query string) (closeQuery CloseQuery, isUsable bool) {
	words := slices.DeleteFunc(SplitWords(query), func(word string) bool { return !isLong(word) && !hasDigit(word) })
	return CloseQuery{words: words}, slices.ContainsFunc(words, isLong)
}

// ListPatterns returns the patterns to look up in search_vocabulary.
func (q CloseQuery) ListPatterns() []string {
	var patterns []string
	for _, word := range q.words {
		patterns = append(patterns, listTypoPatterns(word)...)
		for _, pair := range listWordPairs(word) {
			patterns = append(patterns, pair[:]...)
		}
	}
	slices.Sort(patterns)
	return slices.Compact(patterns)
}

// BuildWordQuery returns a tsquery over listings.search_words, given the vocabulary words that
// each pattern of ListPatterns matches.
func (q CloseQuery) BuildWordQuery(wordsByPattern map[string][]string) string {
	groups := make([]string, len(q.words))
	for index, word := range q.words {
		groups[index] = "(" + strings.Join(listAlternatives(word, wordsByPattern), " | ") + ")"
	}
	return strings.Join(groups, " & ")
}

func listAlternatives(word string, wordsByPattern map[string][]string) []string {
	alternatives := []string{quoteLexeme(word)}
	for _, pattern := range listTypoPatterns(word) {
		for _, correction := range wordsByPattern[pattern] {
			alternatives = append(alternatives, quoteLexeme(correction))
		}
	}
	// An unknown word can also be unfinished, or two words with a mistyped space.
	if wordsByPattern[word] == nil && !hasDigit(word) {
		alternatives[0] = quotePrefix(word)
		for _, pair := range listWordPairs(word) {
			if wordsByPattern[pair[0]] != nil && wordsByPattern[pair[1]] != nil {
				alternatives = append(alternatives, quoteLexeme(pair[0])+" & "+quoteLexeme(pair[1]))
			}
		}
	}
	slices.Sort(alternatives)
	return slices.Compact(alternatives)
}

// listTypoPatterns matches every word within one insertion, deletion, substitution or transposition.
// A number has no typos: with another digit it is another course, edition or ISBN.
func listTypoPatterns(word string) []string {
	if !isLong(word) || !strings.ContainsFunc(word, unicode.IsLetter) {
		return nil
	}
	characters := []rune(word)
	patterns := []string{word, word + wildcard}
	for index, character := range characters {
		before, after := string(characters[:index]), string(characters[index+1:])
		patterns = append(patterns, before+after, before+wildcard+after, before+wildcard+string(character)+after)
		if index+1 < len(characters) {
			patterns = append(patterns, before+string(characters[index+1])+string(character)+string(characters[index+2:]))
		}
	}
	return patterns
}

// listWordPairs returns each way to read word as two words whose space is missing or replaced.
func listWordPairs(word string) [][2]string {
	if hasDigit(word) {
		return nil
	}
	characters := []rune(word)
	var pairs [][2]string
	for index := 1; index < len(characters)-1; index++ {
		for _, secondStart := range []int{index, index + 1} {
			if pair := [2]string{string(characters[:index]), string(characters[secondStart:])}; isLong(pair[0]) || isLong(pair[1]) {
				pairs = append(pairs, pair)
			}
		}
	}
	return pairs
}

func isLong(word string) bool {
	return utf8.RuneCountInString(word) >= minWordLength
}

func hasDigit(word string) bool {
	return strings.ContainsAny(word, "0123456789")
}
