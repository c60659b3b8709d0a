package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/jobs"
)

const unclaimedLifetime = 24 * time.Hour

// DeleteFiles is the job that deletes a photo's files. The trigger on uploads also enqueues it.
const DeleteFiles jobs.Kind[Payload] = "photo.delete"

// Payload names the photo of a job.
type Payload struct {
	Key string `json:"key"`
}

var errPhotoUnavailable = apperror.New(apitypes.ErrorCodePhotoUnavailable, "A photo is no longer available. Add it again.")

// AssignToListing makes the distinct keys a listing's only photos, and deletes its other ones. Each
// must be an upload of uploaderID that no other listing has; on an error, tx must roll back.
func AssignToListing(tx *gorm.DB, uploaderID, listingID uuid.UUID, keys []string) error {
	result := tx.Model(&upload{}).
		Where("key IN ? AND uploader_id = ? AND (listing_id IS NULL OR listing_id = ?)", keys, uploaderID, listingID).
		Update("listing_id", listingID)
	if result.Error != nil {
		return fmt.Errorf("claim uploads: %w", result.Error)
	}
	if result.RowsAffected != int64(len(keys)) {
		return errPhotoUnavailable
	}
	return tx.Where("listing_id = ? AND key NOT IN ?", listingID, keys).Delete(&upload{}).Error
}

// DeleteAllOfUploader deletes every photo of a user.
func DeleteAllOfUploader(tx *gorm.DB, uploaderID uuid.UUID) error {
	return tx.Where("uploader_id = ?", uploaderID).Delete(&upload{}).Error
}

// DeleteUnclaimed deletes the uploads that no listing claimed within 24 hours.
func (s *Service) DeleteUnclaimed(ctx context.Context) error {
	return s.db.WithContext(ctx).
		Where("listing_id IS NULL AND created_at <= ?", s.db.NowFunc().Add(-unclaimedLifetime)).
		Delete(&upload{}).Error
}

// HandleDeleteFiles deletes by prefix, which includes the temporary file of an interrupted write.
func (s *Service) HandleDeleteFiles(ctx context.Context, payload Payload) error {
	if !keyPattern.MatchString(payload.Key) {
		return fmt.Errorf("%w: key is not 32 hexadecimal digits", jobs.ErrPermanent)
	}
	files := s.bucket.List(&blob.ListOptions{Prefix: getBlobPrefix(payload.Key)})
	for {
		file, err := files.Next(ctx)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("list photo files: %w", err)
		}
		if err := s.bucket.Delete(ctx, file.Key); err != nil {
			return fmt.Errorf("delete photo file: %w", err)
		}
	}
}
