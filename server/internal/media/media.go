// Package media converts, stores and serves listing photos. A photo exists exactly while its
// uploads row does; deleting the row makes a trigger enqueue the deletion of its files.
package media

import (
	"context"
	"fmt"
	"regexp"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"
	"gorm.io/gorm"

	"dogear/server/internal/apperror"
)

// Size selects one of a photo's two files.
type Size string

// The sizes.
const (
	SizeFull      Size = "full"
	SizeThumbnail Size = "thumbnail"
)

const keyByteCount = 16

var keyPattern = regexp.MustCompile(`^[0-9a-f]{32}$`)

type upload struct {
	Key        string `gorm:"primaryKey"`
	UploaderID uuid.UUID
	ListingID  *uuid.UUID
	CreatedAt  time.Time
}

// Service runs the photo operations.
type Service struct {
	db        *gorm.DB
	bucket    *blob.Bucket
	converter *converter
}

// NewService returns a Service that keeps files in bucket.
func NewService(db *gorm.DB, bucket *blob.Bucket) *Service {
	return &Service{db: db, bucket: bucket, converter: newConverter()}
}

// Open returns a reader of the photo's JPEG, which the caller closes.
func (s *Service) Open(ctx context.Context, key string, size Size) (*blob.Reader, error) {
	if !keyPattern.MatchString(key) {
		return nil, apperror.ErrNotFound
	}
	// The row decides, because the files outlive it until their job has run.
	var uploadCount int64
	if err := s.db.WithContext(ctx).Model(&upload{}).Where("key = ?", key).Count(&uploadCount).Error; err != nil {
		return nil, fmt.Errorf("read upload: %w", err)
	}
	if uploadCount == 0 {
		return nil, apperror.ErrNotFound
	}
	reader, err := s.bucket.NewReader(ctx, getBlobKey(key, size), nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, apperror.ErrNotFound
	}
	return reader, err
}

// getBlobPrefix spreads the files of a file:// bucket over 256 directories.
func getBlobPrefix(key string) string {
	return key[:2] + "/" + key
}

func getBlobKey(key string, size Size) string {
	return getBlobPrefix(key) + "-" + string(size) + ".jpg"
}
