package media

import (
	"context"
	"crypto/rand"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gorm.io/gorm"

	"dogear/server/internal/apperror"
	"dogear/server/internal/jobs"
	"dogear/server/internal/ratelimit"
)

const (
	// MaxFileBytes limits the size of an uploaded photo.
	MaxFileBytes = 15 << 20
	// orphanDeletionDelay is longer than an upload request can last.
	orphanDeletionDelay = 10 * time.Minute
)

// uploadLimit fits 30 listings of four photos, with retries.
var uploadLimit = ratelimit.Rule{Name: "upload", Limit: 200, Window: time.Hour}

// Upload converts and stores a photo, and returns its key.
func (s *Service) Upload(ctx context.Context, uploaderID uuid.UUID, source io.Reader) (string, error) {
	if err := uploadLimit.Consume(s.db.WithContext(ctx), uploaderID.String()); err != nil {
		return "", err
	}
	file, err := bufferToFile(source)
	if err != nil {
		return "", err
	}
	defer file.Close()
	jpegs, err := s.converter.convertFile(ctx, file)
	if err != nil {
		return "", err
	}
	return s.storePhoto(ctx, uploaderID, jpegs)
}

// bufferToFile keeps slow and waiting uploads out of memory. The file is unlinked at once, so
// nothing is left after a crash.
func bufferToFile(source io.Reader) (*os.File, error) {
	file, err := os.CreateTemp("", "dogear-upload-")
	if err != nil {
		return nil, fmt.Errorf("create upload buffer: %w", err)
	}
	if err := errors.Join(os.Remove(file.Name()), copyUpload(file, source)); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return file, nil
}

func copyUpload(file *os.File, source io.Reader) error {
	byteCount, err := io.Copy(file, io.LimitReader(source, MaxFileBytes+1))
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return fmt.Errorf("write upload buffer: %w", err)
	}
	if err != nil {
		return errors.Join(errInvalidPhoto, err)
	}
	if byteCount > MaxFileBytes {
		return ErrFileTooLarge
	}
	return nil
}

// storePhoto schedules the files' deletion before it writes them, and cancels that in the
// transaction that inserts the row. A failure or crash in between therefore leaves no orphan.
func (s *Service) storePhoto(ctx context.Context, uploaderID uuid.UUID, jpegs map[Size][]byte) (string, error) {
	db, key := s.db.WithContext(ctx), generateKey()
	schedule := jobs.Schedule{RunAt: db.NowFunc().Add(orphanDeletionDelay), UniqueKey: "photo.orphan:" + key}
	if err := DeleteFiles.Schedule(db, Payload{Key: key}, schedule); err != nil {
		return "", err
	}
	for size, content := range jpegs {
		if err := s.bucket.WriteAll(ctx, getBlobKey(key, size), content, &blob.WriterOptions{ContentType: "image/jpeg"}); err != nil {
			return "", errors.Join(apperror.ErrUnavailable, fmt.Errorf("write %s photo: %w", size, err))
		}
	}
	return key, db.Transaction(func(tx *gorm.DB) error {
		// The lock keeps a concurrent account deletion from missing the new row.
		result := tx.Exec(`
			INSERT INTO uploads (key, uploader_id, created_at)
			SELECT ?, id, ? FROM users WHERE id = ? AND status = 'active' FOR SHARE`, key, tx.NowFunc(), uploaderID)
		if result.Error != nil {
			return fmt.Errorf("insert upload: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.ErrForbidden
		}
		return jobs.Cancel(tx, schedule.UniqueKey)
	})
}

func generateKey() string {
	random := make([]byte, keyByteCount)
	_, _ = rand.Read(random) // It is documented never to fail.
	return hex.EncodeToString(random)
}
