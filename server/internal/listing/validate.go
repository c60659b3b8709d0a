package listing

import (
	"cmp"
	"slices"
	"strings"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/coursecode"
	"dogear/server/internal/isbn"
	"dogear/server/internal/search"
	"dogear/server/internal/text"
)

// The lengths of the fields that the book list can fill, in code points.
const (
	MinTitleLength   = 3
	MaxTitleLength   = 120
	MaxAuthorsLength = 120
	MaxEditionLength = 30
)

const (
	maxNotesLength  = 500
	maxCourseCount  = 3
	maxPhotoCount   = 4
	maxPriceDollars = 500

	invalidPriceMessage     = "Use a price from $0 to $500."
	invalidConditionMessage = "Choose a condition."
)

// normalize puts the seller's input in its stored form and derives ISBN13 and SearchText. Its error
// names every invalid field.
func (l *Listing) normalize() error {
	fields := apperror.Fields{}
	l.normalizeText(fields)
	l.normalizeCourseCodes(fields)
	parsedISBN := l.normalizeISBN(fields)
	l.checkPhotoKeys(fields)
	if !l.Condition.Valid() {
		fields["condition"] = invalidConditionMessage
	}
	if l.AccessCode != nil && !l.AccessCode.Valid() {
		fields["accessCode"] = "Choose unused, used or none."
	}
	if l.PriceDollars < 0 || l.PriceDollars > maxPriceDollars {
		fields["priceDollars"] = invalidPriceMessage
	}
	if !l.Status.Valid() {
		fields["status"] = "Choose active, reserved or sold."
	}
	if l.ClientID != nil && !text.IsClientID(*l.ClientID) {
		fields["clientId"] = "Use 1 to 64 characters."
	}
	if err := fields.Err(); err != nil {
		return err
	}
	l.SearchText = search.BuildText(search.Document{
		Title: l.Title, Authors: getValue(l.Authors), ISBN: parsedISBN, CourseCodes: l.CourseCodes,
	})
	return nil
}

func (l *Listing) normalizeText(fields apperror.Fields) {
	l.Title = text.ToSingleLine(l.Title)
	if !text.HasLength(l.Title, MinTitleLength, MaxTitleLength) {
		fields["title"] = "Use a title of 3 to 120 characters."
	}
	l.Authors = text.ToOptionalLine(getValue(l.Authors))
	if !text.HasLength(getValue(l.Authors), 0, MaxAuthorsLength) {
		fields["authors"] = "Use at most 120 characters."
	}
	l.Edition = text.ToOptionalLine(getValue(l.Edition))
	if !text.HasLength(getValue(l.Edition), 0, MaxEditionLength) {
		fields["edition"] = "Use at most 30 characters."
	}
	l.Notes = text.Trim(strings.ReplaceAll(l.Notes, "\r\n", "\n"))
	if !text.HasLength(l.Notes, 0, maxNotesLength) {
		fields["notes"] = "Use at most 500 characters."
	}
}

func (l *Listing) normalizeCourseCodes(fields apperror.Fields) {
	codes, isValid := coursecode.ParseAll(l.CourseCodes)
	switch {
	case !isValid:
		fields["courseCodes"] = coursecode.InvalidMessage
	case len(codes) == 0 || len(codes) > maxCourseCount:
		fields["courseCodes"] = "Add 1 to 3 courses."
	}
	l.CourseCodes = codes
}

func (l *Listing) normalizeISBN(fields apperror.Fields) isbn.ISBN {
	l.ISBN, l.ISBN13 = text.ToOptionalLine(getValue(l.ISBN)), nil
	if l.ISBN == nil {
		return ""
	}
	parsed, isValid := isbn.Parse(*l.ISBN)
	if !isValid {
		fields["isbn"] = isbn.InvalidMessage
		return ""
	}
	l.ISBN, l.ISBN13 = new(string(parsed)), new(parsed.To13())
	return parsed
}

func (l *Listing) checkPhotoKeys(fields apperror.Fields) {
	switch photoCount := len(l.PhotoKeys); {
	case photoCount == 0 || photoCount > maxPhotoCount:
		fields["photoKeys"] = "Add 1 to 4 photos."
	case len(slices.Compact(slices.Sorted(slices.Values(l.PhotoKeys)))) < photoCount:
		fields["photoKeys"] = "Use each photo once."
	}
}

func (l *Listing) applyPatch(patch apitypes.ListingPatch) {
	assignIfSet(&l.Title, patch.Title)
	assignIfSet(&l.Condition, patch.Condition)
	assignIfSet(&l.PriceDollars, patch.PriceDollars)
	assignIfSet(&l.Notes, patch.Notes)
	assignIfSet(&l.Status, patch.Status)
	assignIfSet((*[]string)(&l.CourseCodes), patch.CourseCodes)
	assignIfSet((*[]string)(&l.PhotoKeys), patch.PhotoKeys)
	l.Authors = cmp.Or(patch.Authors, l.Authors)
	l.Edition = cmp.Or(patch.Edition, l.Edition)
	l.ISBN = cmp.Or(patch.ISBN, l.ISBN)
	l.ReservedForID = cmp.Or(patch.ReservedForID, l.ReservedForID)
	if patch.AccessCode.IsNull() {
		l.AccessCode = nil
	} else if patch.AccessCode.IsSpecified() {
		l.AccessCode = new(patch.AccessCode.MustGet())
	}
}

func assignIfSet[Value any](destination, source *Value) {
	if source != nil {
		*destination = *source
	}
}

// getValue returns the zero value for nil.
func getValue[Value any](pointer *Value) (value Value) {
	assignIfSet(&value, pointer)
	return value
}
