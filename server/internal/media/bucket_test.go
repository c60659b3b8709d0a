package media

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestAFileBucketWritesWithoutTheSystemsTemporaryDirectory(t *testing.T) {
	directory := t.TempDir()
	t.Setenv("TMPDIR", filepath.Join(directory, "missing"))
	bucket, err := OpenBucket(t.Context(), "file://"+directory)
	require.NoError(t, err)
	defer bucket.Close()

	assert.NoError(t, bucket.WriteAll(t.Context(), "photo.jpg", []byte("content"), nil))
}
