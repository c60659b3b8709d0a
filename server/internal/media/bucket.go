package media

import (
	"context"

	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	"gocloud.dev/blob/s3blob"
)

// OpenBucket opens a file:// or s3:// URL.
func OpenBucket(ctx context.Context, bucketURL string) (*blob.Bucket, error) {
	var schemes blob.URLMux
	schemes.RegisterBucket(s3blob.Scheme, blob.DefaultURLMux())
	// By default a write is renamed from the system's temporary directory, which fails when the
	// bucket is on another file system.
	schemes.RegisterBucket(fileblob.Scheme, &fileblob.URLOpener{
		Options: fileblob.Options{NoTempDir: true, Metadata: fileblob.MetadataDontWrite},
	})
	return schemes.OpenBucket(ctx, bucketURL)
}
