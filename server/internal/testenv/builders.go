package testenv

import (
	"cmp"
	"encoding/hex"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"dogear/server/internal/account"
	"dogear/server/internal/apitypes"
	"dogear/server/internal/database"
	"dogear/server/internal/isbn"
	"dogear/server/internal/search"
)

// Password is the password of every student that CreateStudent makes.
const Password = "bookshelf-4-tests"

// Student is an activated user and a client with one of the user's sessions.
type Student struct {
	*Client
	ID          uuid.UUID
	SessionID   uuid.UUID
	Email       string
	DisplayName string
}

// CreateStudent inserts a signed-in student: "Maya" has the address maya@example.edu.
func (e *Env) CreateStudent(displayName string) *Student {
	e.t.Helper()
	localPart := strings.ToLower(strings.ReplaceAll(displayName, " ", "."))
	student := &Student{ID: uuid.New(), Email: localPart + "@" + e.Config.UniversityDomain, DisplayName: displayName}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
	require.NoError(e.t, err)
	e.Exec("INSERT INTO users (id, email, password_hash, display_name, activated_at) VALUES (?, ?, ?, ?, now())",
		student.ID, student.Email, string(passwordHash), displayName)
	return e.CreateSession(student, e.Instance)
}

// CreateSession returns student on another device, connected to instance.
func (e *Env) CreateSession(student *Student, instance *Instance) *Student {
	e.t.Helper()
	session, token, err := account.NewSessions(e.DB, e.Config.JWTSecret).Create(e.DB, student.ID)
	require.NoError(e.t, err)
	signedIn := *student
	signedIn.Client, signedIn.SessionID = instance.Anonymous.WithToken(token), session.ID
	return &signedIn
}

// SetUserStatus suspends or restores student, as a moderator does.
func (e *Env) SetUserStatus(student *Student, status apitypes.UserStatus) {
	e.t.Helper()
	e.Exec("UPDATE users SET status = ? WHERE id = ?", status, student.ID)
}

// CreateUpload inserts an unclaimed upload, without files in the bucket, and returns its key.
func (e *Env) CreateUpload(uploader *Student) string {
	e.t.Helper()
	random := uuid.New()
	key := hex.EncodeToString(random[:])
	e.Exec("INSERT INTO uploads (key, uploader_id, created_at) VALUES (?, ?, ?)", key, uploader.ID, e.Clock.Now())
	return key
}

// ListBucketFiles returns the paths of the files in the media bucket.
func (e *Env) ListBucketFiles() []string {
	e.t.Helper()
	var paths []string
	require.NoError(e.t, filepath.WalkDir(e.BucketDirectory, func(path string, entry os.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}

// Listing holds the columns that a test chooses; zero values get defaults.
type Listing struct {
	Title        string
	ISBN13       string
	CourseCodes  []string
	Condition    apitypes.Condition
	PriceDollars *int
	CreatedAt    time.Time
}

// CreateListing inserts an active listing with one upload. It publishes no event and no job.
func (e *Env) CreateListing(seller *Student, listing Listing) uuid.UUID {
	e.t.Helper()
	listingID, photoKey := uuid.New(), e.CreateUpload(seller)
	title := cmp.Or(listing.Title, "Organic Chemistry")
	if listing.CourseCodes == nil {
		listing.CourseCodes = []string{"CHM 113"}
	}
	searchText := search.BuildText(search.Document{Title: title, ISBN: isbn.ISBN(listing.ISBN13), CourseCodes: listing.CourseCodes})
	e.Exec(`
		INSERT INTO listings
			(id, seller_id, title, isbn, isbn13, course_codes, condition, price_dollars, photo_keys, search_text, created_at)
		VALUES (?, ?, ?, NULLIF(?, ''), NULLIF(?, ''), ?, ?, ?, ?, ?, ?)`,
		listingID, seller.ID, title, listing.ISBN13, listing.ISBN13, database.TextArray(listing.CourseCodes),
		cmp.Or(listing.Condition, apitypes.ConditionGood), cmp.Or(listing.PriceDollars, new(40)),
		database.TextArray{photoKey}, searchText, cmp.Or(listing.CreatedAt, e.Clock.Now()))
	e.Exec("UPDATE uploads SET listing_id = ? WHERE key = ?", listingID, photoKey)
	return listingID
}

// CreateConversation inserts a conversation without messages.
func (e *Env) CreateConversation(buyer *Student, listingID uuid.UUID) uuid.UUID {
	e.t.Helper()
	conversationID := uuid.New()
	e.Exec(`
		INSERT INTO conversations (id, listing_id, buyer_id, seller_id)
		SELECT ?, id, ?, seller_id FROM listings WHERE id = ?`, conversationID, buyer.ID, listingID)
	return conversationID
}

// CreateBlock inserts a block. It publishes no event.
func (e *Env) CreateBlock(blocker, blocked *Student) {
	e.t.Helper()
	e.Exec("INSERT INTO blocks (blocker_id, blocked_id) VALUES (?, ?)", blocker.ID, blocked.ID)
}
