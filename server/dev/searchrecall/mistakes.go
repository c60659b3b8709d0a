package main

import (
	"math/rand/v2"
	"slices"
	"strings"
)

// mistake changes a title at a random position, which can be a space, a digit or punctuation.
type mistake struct {
	name  string
	apply func(title string, random *rand.Rand) string
}

var mistakes = []mistake{
	{"two words swapped", swapWords},
	{"character inserted", insertCharacter},
	{"character deleted", deleteCharacter},
	{"character replaced", replaceCharacter},
	{"characters transposed", transposeCharacters},
}

func swapWords(title string, random *rand.Rand) string {
	words := strings.Fields(title)
	if order := random.Perm(len(words)); len(order) > 1 {
		words[order[0]], words[order[1]] = words[order[1]], words[order[0]]
	}
	return strings.Join(words, " ")
}

func insertCharacter(title string, random *rand.Rand) string {
	characters := []rune(title)
	return string(slices.Insert(characters, random.IntN(len(characters)+1), pickLetter(random)))
}

func deleteCharacter(title string, random *rand.Rand) string {
	characters := []rune(title)
	index := random.IntN(len(characters))
	return string(slices.Delete(characters, index, index+1))
}

func replaceCharacter(title string, random *rand.Rand) string {
	characters := []rune(title)
	characters[random.IntN(len(characters))] = pickLetter(random)
	return string(characters)
}

func transposeCharacters(title string, random *rand.Rand) string {
	characters := []rune(title)
	index := random.IntN(len(characters) - 1)
	characters[index], characters[index+1] = characters[index+1], characters[index]
	return string(characters)
}

func pickLetter(random *rand.Rand) rune {
	return 'a' + random.Int32N('z'-'a'+1)
}
