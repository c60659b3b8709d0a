// Package demo fills an empty development database with students, listings and conversations.
package demo

import (
	"context"
	"fmt"
	"io/fs"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/dev/apiclient"
	"dogear/server/internal/apitypes"
	"dogear/server/internal/catalogimport"
	"dogear/server/internal/config"
	"dogear/server/internal/database"
)

// loader writes through the running API, so the demo data obeys every rule. Only dates use SQL.
type loader struct {
	db      *gorm.DB
	files   fs.FS
	campus  campus
	ids     map[string]uuid.UUID
	clients map[string]apiclient.Client
}

// Load adds the demo data in files unless the database already has a user.
func Load(ctx context.Context, db *gorm.DB, settings config.Config, files fs.FS) error {
	var userCount int64
	if err := db.WithContext(ctx).Table("users").Count(&userCount).Error; err != nil || userCount > 0 {
		return err
	}
	data, err := readCampus(files)
	if err != nil {
		return err
	}
	l := loader{db.WithContext(ctx), files, data, map[string]uuid.UUID{}, map[string]apiclient.Client{}}

	if err := l.importCatalog(ctx); err != nil {
		return err
	}
	if err := l.createStudents(ctx, settings); err != nil {
		return err
	}
	for _, listing := range slices.Backward(data.Listings) {
		if err := l.createListing(ctx, listing); err != nil {
			return fmt.Errorf("listing %s of %s: %w", listing.Book, listing.Seller, err)
		}
	}
	return l.completeProfiles()
}

func (l loader) importCatalog(ctx context.Context) error {
	file, err := l.files.Open("catalog.csv")
	if err != nil {
		return err
	}
	defer file.Close()
	_, err = catalogimport.Import(ctx, l.db, file)
	return err
}

func (l loader) createStudents(ctx context.Context, settings config.Config) error {
	students := NewStudents(l.db, settings)
	for username, profile := range l.campus.Students {
		student, err := students.SignIn(ctx, username, profile.DisplayName)
		if err != nil {
			return err
		}
		l.ids[username] = student.ID
		l.clients[username] = apiclient.Client{BaseURL: settings.PublicURL, Token: student.Token}
	}
	return nil
}

// completeProfiles runs last, so that the demo listings use up nobody's hourly course alert.
func (l loader) completeProfiles() error {
	for username, profile := range l.campus.Students {
		err := l.db.Exec("UPDATE users SET saved_courses = ?, created_at = now() - make_interval(days => ?) WHERE id = ?",
			database.TextArray(profile.SavedCourses), profile.JoinedDaysAgo, l.ids[username]).Error
		if err != nil {
			return err
		}
	}
	return nil
}

func (l loader) createListing(ctx context.Context, listing demoListing) error {
	listingID, err := l.publishListing(ctx, listing)
	if err != nil {
		return err
	}
	for _, username := range listing.SavedBy {
		if err := l.clients[username].Call(ctx, http.MethodPut, "/me/saved-listings/"+listingID.String(), nil, nil); err != nil {
			return err
		}
	}
	for _, conversation := range listing.Conversations {
		if err := l.createConversation(ctx, listingID, listing, conversation); err != nil {
			return err
		}
	}
	if listing.Edit != nil {
		if err := l.clients[listing.Seller].Call(ctx, http.MethodPatch, "/listings/"+listingID.String(), listing.Edit, nil); err != nil {
			return err
		}
	}
	return l.db.Exec(`
		UPDATE listings SET created_at = now() - make_interval(mins => @age), closed_at = closed_at - make_interval(mins => @age) / 3
		WHERE id = @id`, map[string]any{"age": listing.AgeMinutes, "id": listingID}).Error
}

func (l loader) publishListing(ctx context.Context, listing demoListing) (uuid.UUID, error) {
	seller := l.clients[listing.Seller]
	request := l.campus.Books[listing.Book]
	request.PriceDollars, request.Condition = listing.PriceDollars, listing.Condition
	request.AccessCode, request.Notes = listing.AccessCode, listing.Notes

	photo, err := fs.ReadFile(l.files, "photos/"+listing.Book+".jpg")
	if err != nil {
		return uuid.Nil, err
	}
	for range max(1, listing.PhotoCount) {
		key, err := seller.UploadPhoto(ctx, photo)
		if err != nil {
			return uuid.Nil, err
		}
		request.PhotoKeys = append(request.PhotoKeys, key)
	}
	var created apitypes.Listing
	err = seller.Call(ctx, http.MethodPost, "/listings", request, &created)
	return created.ID, err
}
